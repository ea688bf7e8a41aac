import { z } from 'zod';
import { MINUTE } from '../time';
import { dateTimeSchema, idSchema, localDateSchema, systemModeSchema } from './fields';
import { roomSchema } from './rooms';
import { defineRoutes } from './route';

export const READING_SPAN = 5 * MINUTE;
export const MAX_COMPARED_ROOMS = 4;
/** Two periods are compared only where readings cover this share of each. */
export const LEAST_COVERAGE = 0.8;

const RANGES = ['day', 'week', 'month', 'year'] as const;
const RANGE_MESSAGE = 'Choose day, week, month or year';
/** A period of the home's calendar. Weeks start on Monday. */
export type ReadingRange = (typeof RANGES)[number];

/** Averages from `at` until the next step. */
const readingSchema = z.object({
  at: dateTimeSchema,
  temp: z.number().nullable(),
  target: z.number().nullable(),
  humidity: z.number().nullable(),
  outdoorTemp: z.number().nullable(),
  /** A sum, not an average. */
  activeMinutes: z.int(),
  /** `unknown` is a gap in `activeMinutes`, and `estimated` holds if any part of it is. */
  activity: roomSchema.shape.activity,
  systemMode: systemModeSchema,
});
export type Reading = z.infer<typeof readingSchema>;

const activeTotalSchema = z.object({
  heatingMinutes: z.int(),
  coolingMinutes: z.int(),
  /** The share of the time for which they are known, from 0 to 1. Time still to come is left out. */
  coverage: z.number(),
  /** Some of it comes from devices that cannot say when they run. */
  estimated: z.boolean(),
});
export type ActiveTotal = z.infer<typeof activeTotalSchema>;

const roomHistorySchema = z.object({
  roomId: idSchema,
  from: dateTimeSchema,
  to: dateTimeSchema,
  step: z.enum(['5min', 'hour', 'day']),
  /** Oldest first. A step without readings is left out, never filled in. */
  readings: z.array(readingSchema),
  total: activeTotalSchema,
  /** The period before, up to the same day and time. Null unless both have enough coverage. */
  previous: activeTotalSchema.nullable(),
});
export type RoomHistory = z.infer<typeof roomHistorySchema>;
export type ReadingStep = RoomHistory['step'];

const historyQuerySchema = z.object({
  range: z.enum([...RANGES, 'last24h'], RANGE_MESSAGE),
  /** A date in the period, or in the last of a year's twelve months. Today unless given. */
  date: localDateSchema.optional(),
  /** Daily averages, for a chart that has no room for more. */
  thin: z.literal('day', 'Readings can be thinned to one a day').optional(),
});
export type HistoryQuery = z.output<typeof historyQuerySchema>;

const exportQuerySchema = z.object({
  range: z.enum(RANGES, RANGE_MESSAGE),
  date: localDateSchema.optional(),
  /** Room ids, joined by commas. */
  rooms: z
    .string('Choose a room')
    .transform((ids) => ids.split(','))
    .pipe(z.array(idSchema).max(MAX_COMPARED_ROOMS, `Choose at most ${MAX_COMPARED_ROOMS} rooms`)),
});
export type ExportQuery = z.output<typeof exportQuerySchema>;

export const readingRoutes = defineRoutes({
  getReadings: {
    method: 'get',
    path: '/rooms/:id/readings',
    access: 'household',
    summary: "A period's readings and totals: every 5 minutes for a day, hourly from a week up",
    query: historyQuerySchema,
    heavy: true,
    response: roomHistorySchema,
  },
  exportReadings: {
    method: 'get',
    path: '/homes/:id/readings/export',
    access: 'household',
    summary: "Some rooms' readings of a period, as a CSV file",
    query: exportQuerySchema,
    heavy: true,
    response: z.object({ name: z.string(), contents: z.string() }),
  },
});
