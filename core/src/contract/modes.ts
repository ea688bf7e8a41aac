import { z } from 'zod';
import { dateTimeSchema, idSchema, localDateSchema, targetTempSchema } from './fields';
import { defineRoutes } from './route';
import { modeTypeSchema } from './timeline';

export const MAX_HOLIDAY_DAYS = 365;
export const MAX_BOOKED_HOLIDAYS = 20;
export const MAX_PARTY_MINUTES = 24 * 60;
/** What the holiday sheet proposes, and what a holiday gets in a season that it has no value for. */
export const PROPOSED_SETBACK = { heating: 16, cooling: 28 } as const;

export const modeSourceSchema = z.enum(['app', 'geofence', 'voice']);
export type ModeSource = z.infer<typeof modeSourceSchema>;

export const modeSchema = z.object({
  id: idSchema,
  homeId: idSchema,
  type: modeTypeSchema,
  startAt: dateTimeSchema,
  endAt: dateTimeSchema.nullable(),
  setbackTemp: z.number().nullable(),
  /** The rooms are at their scheduled temperature by its end. */
  warmOnReturn: z.boolean().default(true),
  /** Null once that account is deleted. */
  createdBy: idSchema.nullable(),
  author: z.string().nullable(),
  source: modeSourceSchema,
  state: z.enum(['scheduled', 'active', 'ended', 'cancelled']),
});
export type Mode = z.infer<typeof modeSchema>;

/** A date and time on the home's clock, wherever the phone is. */
const homeTimeSchema = z.object({
  date: localDateSchema,
  time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time like 08:30'),
});

const holidayEdgeSchema = z.union([homeTimeSchema, dateTimeSchema], 'Enter a date and time');
export type HolidayEdge = z.infer<typeof holidayEdgeSchema>;

const minutesSchema = z.int('Enter whole minutes').min(1, 'Choose at least 1 minute');
const modeChoices = {
  /** Without it, a running holiday answers 409 `holiday_running`. */
  replaceHoliday: z.boolean().optional(),
  /** Ends the room holds that would outrank the mode, once it starts. */
  endHolds: z.boolean().optional(),
};

/** "Warm when we're back", for a holiday or a timed Away. On unless false. */
const warmOnReturnSchema = z.boolean().optional();

const holidaySchema = z.object({
  startAt: holidayEdgeSchema,
  endAt: holidayEdgeSchema,
  setbackTemp: targetTempSchema,
  warmOnReturn: warmOnReturnSchema,
  ...modeChoices,
});

const changeHolidaySchema = holidaySchema.partial();
export type ChangeHoliday = z.output<typeof changeHolidaySchema>;

export const startModeSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum(['home', 'away']),
    /** Null is "until I change it". */
    durationMinutes: minutesSchema
      .max(MAX_HOLIDAY_DAYS * 24 * 60, `Choose at most ${MAX_HOLIDAY_DAYS} days`)
      .nullable()
      .default(null),
    warmOnReturn: warmOnReturnSchema,
    ...modeChoices,
  }),
  z.object({
    type: z.literal('party'),
    durationMinutes: minutesSchema.max(MAX_PARTY_MINUTES, 'A party lasts at most 24 hours'),
    /** "Someone's home" until the party ends. On unless false. */
    pauseGeofence: z.boolean().optional(),
    ...modeChoices,
  }),
  holidaySchema.extend({ type: z.literal('holiday') }),
]);
export type StartMode = z.output<typeof startModeSchema>;

export const homeModesSchema = z.object({
  active: modeSchema.nullable(),
  booked: z.array(modeSchema),
});
export type HomeModes = z.infer<typeof homeModesSchema>;

export const modeRoutes = defineRoutes({
  getModes: {
    method: 'get',
    path: '/homes/:id/modes',
    access: 'household',
    summary: 'The active mode and booked holidays',
    response: homeModesSchema,
  },
  startMode: {
    method: 'post',
    path: '/homes/:id/modes',
    access: 'household',
    summary: 'Start a mode or book a holiday',
    body: startModeSchema,
    response: modeSchema,
  },
  changeHoliday: {
    method: 'patch',
    path: '/homes/:id/modes/:modeId',
    access: 'household',
    summary: 'Change or extend a booked or running holiday. A running one keeps its start',
    body: changeHolidaySchema,
    response: modeSchema,
  },
  cancelMode: {
    method: 'delete',
    path: '/homes/:id/modes/:modeId',
    access: 'household',
    summary: 'Cancel the active mode or a booked holiday',
    response: homeModesSchema,
  },
});
