import { z } from 'zod';
import { LIMITS } from './limits';

export const idSchema = z.uuid('This is not a valid id').toLowerCase();
export const dateTimeSchema = z.iso.datetime({ offset: true, error: 'Enter a date and time' });
/** Milliseconds since the epoch, up to the year 2200. */
export const instantSchema = z.int().min(0).max(7_258_118_400_000);
export const localDateSchema = z.iso
  .date('Enter a date')
  .refine((date) => date >= '2000' && date < '2200', 'Enter a date between 2000 and 2199');
export const doneSchema = z.object({ ok: z.literal(true) });

export const systemModeSchema = z.enum(['heating', 'cooling']);
export type SystemMode = z.infer<typeof systemModeSchema>;

export const activeStateSchema = z.enum(['idle', 'heating', 'cooling']);
export type ActiveState = z.infer<typeof activeStateSchema>;

export const channelTypeSchema = z.enum(['thermostat', 'sensor', 'actuator']);
export type ChannelType = z.infer<typeof channelTypeSchema>;
export const channelNumberSchema = z.int().min(1).max(LIMITS.channelsPerHome);
/** Channels with the same number start out in one room; null starts unassigned. */
export const wiredRoomSchema = z.int().min(1).max(LIMITS.roomsPerHome).nullable();

/** Joiners and the like draw nothing, but emoji and several scripts need them. */
const UNSEEN = /[\p{Default_Ignorable_Code_Point}\p{Cf}\u2800]/gu;
/** PostgreSQL stores neither NUL nor half a surrogate pair, and an override reverses what follows. */
const FORBIDDEN = /[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/u;

/** Equal for names that a person could not tell apart. */
export function nameKey(name: string): string {
  return name.replace(UNSEEN, '').normalize('NFKC').replace(/\s+/g, ' ').trim().toLowerCase();
}

export const nameSchema = z
  .string('Enter a name')
  .overwrite((text) => text.replace(/\s+/g, ' ').trim())
  .min(1, { error: 'Enter a name', abort: true })
  .refine((text) => /[^\s\p{M}]/u.test(nameKey(text)), 'Enter a name that can be seen')
  .refine(
    (text) => [...text].length <= LIMITS.nameLength,
    `Use at most ${LIMITS.nameLength} characters`,
  )
  .refine((text) => !FORBIDDEN.test(text), 'Remove the invisible characters');

export const emailSchema = z
  .string('Enter your e-mail address')
  .trim()
  .toLowerCase()
  .max(254, 'Use at most 254 characters')
  .pipe(z.email('Enter an e-mail address like name@example.com'));

/** Printed and mailed codes are typed in any case, with spaces or dashes. */
function typedCode(pattern: RegExp, message: string): z.ZodString {
  return z
    .string(message)
    .overwrite((text) => text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase())
    .regex(pattern, message);
}

export const serialSchema = typedCode(/^[A-Z0-9]{12}$/, 'The serial has 12 letters and digits');
export const pairingCodeSchema = typedCode(
  /^[A-Z0-9]{8}$/,
  'The pairing code has 8 letters and digits',
);
export const sixDigitCodeSchema = typedCode(/^\d{6}$/, 'The code has 6 digits');
export const installerPinSchema = typedCode(/^\d{6}$/, 'The PIN has 6 digits');

const TARGET_RANGE = `Choose between ${LIMITS.minTarget} and ${LIMITS.maxTarget} °C`;
export const targetTempSchema = z
  .number('Enter a temperature')
  .min(LIMITS.minTarget, TARGET_RANGE)
  .max(LIMITS.maxTarget, TARGET_RANGE)
  .multipleOf(LIMITS.targetStep, `Use steps of ${LIMITS.targetStep} °C`);

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    // Newer engines also take "+01:00", which would not follow clock changes.
    return /^[a-z]/i.test(timeZone);
  } catch {
    return false;
  }
}

function inProperCase(typed: string): string {
  const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: typed }).resolvedOptions();
  // The engine may know the zone by a former name, such as Asia/Calcutta.
  const isOtherName = timeZone.toLowerCase() !== typed.toLowerCase();
  return isOtherName && /^([A-Z][a-z]+[/_-]?)+$/.test(typed) ? typed : timeZone;
}

export const timezoneSchema = z
  .string('Choose a time zone')
  .trim()
  .max(64)
  .refine(isTimeZone, { error: 'Choose a time zone like Europe/Berlin', abort: true })
  .overwrite(inProperCase);

const LATITUDE = 'Enter a latitude between −90 and 90';
const LONGITUDE = 'Enter a longitude between −180 and 180';
export const locationSchema = z.object({
  lat: z.number(LATITUDE).min(-90, LATITUDE).max(90, LATITUDE),
  lon: z.number(LONGITUDE).min(-180, LONGITUDE).max(180, LONGITUDE),
});
export type Coordinates = z.infer<typeof locationSchema>;

/** Reads a number as people type it ("21,5", " −4 °C"). Anything else is NaN, which schemas refuse. */
export function parseTypedNumber(text: string): number {
  const cleaned = text
    .replace(/°c?|\s/gi, '')
    .replace('−', '-')
    .replace(',', '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(cleaned) ? Number(cleaned) : NaN;
}
