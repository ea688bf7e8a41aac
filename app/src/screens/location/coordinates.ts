import { locationSchema, parseTypedNumber, type Coordinates } from '@roomtide/core/contract';
import { z } from 'zod';

/** Degrees as people type them: "52,52", "−33.9" or "33.9° S". */
function typedDegrees(positive: string, negative: string): z.ZodType<number, string> {
  const compass = new RegExp(`^[${positive}${negative}]|[${positive}${negative}]$`);
  return z.string().transform((typed) => {
    const text = typed.trim().toUpperCase();
    const degrees = parseTypedNumber(text.replace(compass, ''));
    return text.includes(negative) ? -Math.abs(degrees) : degrees;
  });
}

export const typedLocationSchema = z.object({
  lat: typedDegrees('N', 'S').pipe(locationSchema.shape.lat),
  lon: typedDegrees('E', 'W').pipe(locationSchema.shape.lon),
});
export type TypedLocation = z.input<typeof typedLocationSchema>;

/** Both coordinates, as a map app copies them: "52.52, 13.41" or "52,52° N, 13,41° E". */
export function splitPastedPair(text: string): TypedLocation | null {
  const [, lat, lon] =
    /^[\s(]*([-−]?\d+[.,]\d+°?(?:\s?[NS])?)[,;\s]+([-−]?\d+[.,]\d+°?(?:\s?[EW])?)[\s)]*$/i.exec(
      text,
    ) ?? [];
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
