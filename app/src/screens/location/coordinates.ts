import { locationSchema, parseTypedNumber, type Coordinates } from '@roomtide/core/contract';
import { z } from 'zod';

const SIXTIETHS = String.raw`[0-5]?\d(?:[.,]\d+)?`;
const MINUTES_AND_SECONDS = new RegExp(
  String.raw`^([-−]?)(\d+)[°º:\s]+(${SIXTIETHS})(?:['′’:\s]+(${SIXTIETHS}))?['′’"″”\s]*$`,
);

function parseDegrees(text: string): number {
  const [, minus, degrees, minutes, seconds = '0'] = MINUTES_AND_SECONDS.exec(text.trim()) ?? [];
  if (!minutes) return parseTypedNumber(text);
  const size = Number(degrees) + parseTypedNumber(minutes) / 60 + parseTypedNumber(seconds) / 3600;
  return minus ? -size : size;
}

/** Degrees as people type them: 52,52 or −33.9 or 33.9° S or 52°31'12.0"N. */
function typedDegrees(positive: string, negative: string): z.ZodType<number, string> {
  const compass = new RegExp(`^[${positive}${negative}]|[${positive}${negative}]$`);
  return z.string().transform((typed) => {
    const text = typed.trim().toUpperCase();
    const degrees = parseDegrees(text.replace(compass, ''));
    return text.includes(negative) ? -Math.abs(degrees) : degrees;
  });
}

export const typedLocationSchema = z.object({
  lat: typedDegrees('N', 'S').pipe(locationSchema.shape.lat),
  lon: typedDegrees('E', 'W').pipe(locationSchema.shape.lon),
});
export type TypedLocation = z.input<typeof typedLocationSchema>;

const COORDINATE = String.raw`[-−]?\d+(?:[.,]\d+°?|[°º][\d.,\s]+['′’](?:[\d.,\s]+(?:["″”]|''))?)`;
const PAIR = new RegExp(
  String.raw`^[\s(]*(${COORDINATE}(?:\s?[NS])?)[,;\s]+(${COORDINATE}(?:\s?[EW])?)[\s)]*$`,
  'i',
);

/** Both coordinates, as a map app copies them: 52.52, 13.41 or 52°31'12.0"N 13°24'18.0"E. */
export function splitPastedPair(text: string): TypedLocation | null {
  const [, lat, lon] = PAIR.exec(text) ?? [];
  return lat && lon ? { lat, lon } : null;
}

export function toTypedDegrees(degrees: number | null): string {
  return degrees === null ? '' : String(Number(degrees.toFixed(5)));
}

/** "52.520° N, 13.405° E". */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  const size = (degrees: number): string => `${Math.abs(degrees).toFixed(3)}°`;
  return `${size(lat)} ${lat < 0 ? 'S' : 'N'}, ${size(lon)} ${lon < 0 ? 'W' : 'E'}`;
}
