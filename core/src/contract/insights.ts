import { z } from 'zod';
import { energyUseSchema } from './costs';
import { dateTimeSchema, doneSchema, idSchema, localDateSchema, systemModeSchema } from './fields';
import { defineRoutes } from './route';
import { scheduleDraftSchema, scheduleSchema } from './schedules';
import { levelSchema } from './timeline';

export const MIN_USABLE_DAYS = 14;
/** A room is on target within this many degrees, or anywhere on the comfortable side of it. */
export const ON_TARGET_DEGREES = 0.5;
export const DAMP_HUMIDITY = 65;
export const ADVISED_AIRING_MINUTES = 10;

/** Percent less energy, with its likely range. Negative is more. */
const estimateSchema = z.object({ percent: z.number(), low: z.number(), high: z.number() });
export type Estimate = z.infer<typeof estimateSchema>;

export function isTooSmallToTell({ low, high }: Estimate): boolean {
  return low <= 0 && high >= 0;
}

const readySchema = estimateSchema.extend({ status: z.literal('ready') });

const savingsSchema = z.discriminatedUnion('status', [
  readySchema,
  z.object({ status: z.literal('fewDays'), usableDays: z.int() }),
  /** `poorFit` is a room whose temperature is not known, or one cooled room among several. */
  z.object({ status: z.enum(['noOutdoor', 'poorFit']) }),
]);
export type Savings = z.infer<typeof savingsSchema>;

/** The last 30 or 365 whole days. */
const periodSchema = z.enum(['month', 'year'], 'Choose month or year');
export type InsightPeriod = z.infer<typeof periodSchema>;

const roomInsightSchema = z.object({
  roomId: idSchema,
  hours: z.number(),
  /** Of the home's energy. */
  sharePercent: z.number(),
  savings: savingsSchema,
  /** The comfort setting that the savings are measured against; the commonest, if it changed. */
  baselineTemp: z.number().nullable(),
  /** °C an hour that the idle room drifts towards outdoor air 15 °C away. */
  driftPerHour: z.number().nullable(),
  /** The share of the time above `DAMP_HUMIDITY`. Null unless the room stays damp. */
  dampPercent: z.number().nullable(),
});
export type RoomInsight = z.infer<typeof roomInsightSchema>;

/** Hours more than in the period before. The three parts add up to the total. */
const periodChangeSchema = z.object({
  hoursBefore: z.int(),
  totalHours: z.int(),
  weatherHours: z.int(),
  settingsHours: z.int(),
  otherHours: z.int(),
  /** How much warmer it was outside, in °C. */
  outdoorChange: z.number(),
});
export type PeriodChange = z.infer<typeof periodChangeSchema>;

const weeklyHoldSchema = z.object({
  weekday: z.int(),
  start: z.string(),
  end: z.string(),
  temp: z.number(),
  /** The level that would take its place. */
  level: levelSchema,
  /** In how many of the last four weeks it was set. */
  weeks: z.int(),
});
export type WeeklyHold = z.infer<typeof weeklyHoldSchema>;

/** What is suggested, with its evidence. In cooling, "lower" and "deepen" raise the temperature. */
const adviceSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.enum(['lowerComfort', 'deepenEco']),
    from: z.number(),
    to: z.number(),
    hoursPerWeek: z.number(),
  }),
  z.object({ kind: z.literal('endEarlier'), minutes: z.int(), coastMinutes: z.int() }),
  z.object({ kind: z.literal('adoptHold'), roomId: idSchema, holds: z.array(weeklyHoldSchema) }),
  z.object({
    kind: z.literal('shortenAiring'),
    roomId: idSchema,
    timesPerWeek: z.number(),
    typicalMinutes: z.int(),
  }),
]);
export type Advice = z.infer<typeof adviceSchema>;

export const suggestionSchema = z.object({
  /** Changes with the suggestion and its schedule, so that only what was previewed gets applied. */
  key: z.string().max(2000),
  season: systemModeSchema,
  advice: adviceSchema,
  /** For the whole home, over a season. */
  estimate: estimateSchema,
  /** Every room that it affects. */
  roomIds: z.array(idSchema),
  schedule: z.object({ before: scheduleSchema, after: scheduleSchema }).nullable(),
  dismissed: z.boolean(),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

const suggestionChoiceSchema = suggestionSchema.pick({ key: true, season: true });
export type SuggestionChoice = z.infer<typeof suggestionChoiceSchema>;

const changeResultSchema = z.discriminatedUnion('status', [
  readySchema,
  z.object({ status: z.literal('waiting'), readyOn: localDateSchema }),
  z.object({ status: z.literal('fewDays') }),
]);
export type ChangeResult = z.infer<typeof changeResultSchema>;

const appliedSuggestionSchema = suggestionSchema
  .pick({ season: true, advice: true, estimate: true, roomIds: true })
  .extend({
    id: idSchema,
    appliedAt: dateTimeSchema,
    /** False once the same part of the schedule has been changed again. */
    canUndo: z.boolean(),
    result: changeResultSchema,
  });
export type AppliedSuggestion = z.infer<typeof appliedSuggestionSchema>;

const insightsSchema = z.object({
  period: periodSchema,
  season: systemModeSchema,
  /** The current season, and the other one if it ran in the last 12 months. */
  seasons: z.array(systemModeSchema),
  periodDays: z.int(),
  recordedDays: z.int(),
  savings: savingsSchema,
  /**
   * The period's room-hours, shared out over its days or calendar months by the energy that each
   * took. Null where nothing is known.
   */
  bars: z.array(
    z.object({ date: localDateSchema, hours: z.number().nullable(), savedHours: z.number() }),
  ),
  /** What one hour of `bars` and `change` takes, once a meter or a bill has told. */
  kwhPerHour: z.number().nullable(),
  /** The share of the recorded time in which devices did not say whether they ran. */
  unknownPercent: z.number(),
  /** The share of the hours that is estimated, since the devices cannot say when they run. */
  estimatedPercent: z.number(),
  /** The yearly figure, with today's price. */
  energyUse: energyUseSchema.nullable(),
  savedEnergy: z
    .object({
      kwh: z.number(),
      /** `year` is a whole year at this rate: too little is recorded to share the yearly figure out. */
      over: z.enum(['period', 'year']),
      /** At each day's price. */
      money: z.object({ cost: z.number(), currency: z.string() }).nullable(),
    })
    .nullable(),
  change: periodChangeSchema.nullable(),
  onTargetPercent: z.number().nullable(),
  windowPauseMinutes: z.int(),
  /** Largest share first. */
  rooms: z.array(roomInsightSchema),
  /** Largest saving first. */
  suggestions: z.array(suggestionSchema),
  /** Newest first. */
  applied: z.array(appliedSuggestionSchema),
});
export type Insights = z.infer<typeof insightsSchema>;

const insightsViewSchema = z.object({ period: periodSchema, season: systemModeSchema }).partial();
export type InsightsView = z.infer<typeof insightsViewSchema>;

export const insightRoutes = defineRoutes({
  getInsights: {
    method: 'get',
    path: '/homes/:id/insights',
    access: 'household',
    summary: 'Savings, comparisons and suggestions; by default the nearest view that has a figure',
    query: insightsViewSchema,
    heavy: true,
    response: insightsSchema,
  },
  applySuggestion: {
    method: 'post',
    path: '/homes/:id/applied-suggestions',
    access: 'owner',
    summary: 'Save a suggestion to its schedule, or 409 if it has changed since it was shown',
    body: suggestionChoiceSchema,
    heavy: true,
    response: z.object({ id: idSchema }),
  },
  undoSuggestion: {
    method: 'delete',
    path: '/homes/:id/applied-suggestions/:appliedId',
    access: 'owner',
    summary: 'Take back what a suggestion changed, keeping other edits',
    response: doneSchema,
  },
  dismissSuggestion: {
    method: 'post',
    path: '/homes/:id/dismissed-suggestions',
    access: 'owner',
    summary: 'Put a suggestion aside',
    body: suggestionChoiceSchema,
    heavy: true,
    response: doneSchema,
  },
  estimateSchedule: {
    method: 'post',
    path: '/homes/:id/schedule-estimate',
    access: 'household',
    summary: 'What a draft would save in its rooms; null while they are not learned. Saves nothing',
    creates: false,
    body: scheduleDraftSchema,
    heavy: true,
    response: z.object({ season: systemModeSchema, estimate: estimateSchema.nullable() }),
  },
});
