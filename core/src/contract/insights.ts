import { z } from 'zod';
import { dateTimeSchema, doneSchema, idSchema, localDateSchema, systemModeSchema } from './fields';
import { defineRoutes } from './route';
import { scheduleDraftSchema, scheduleSchema } from './schedules';
import { levelSchema } from './timeline';

export const MIN_USABLE_DAYS = 14;
/** A room is on target within this many degrees, or anywhere on the comfortable side of it. */
export const ON_TARGET_DEGREES = 0.5;
export const DAMP_HUMIDITY = 65;
export const ADVISED_AIRING_MINUTES = 10;

/** Percent less heating or cooling time, with its likely range. Negative is more. */
const estimateSchema = z.object({ percent: z.number(), low: z.number(), high: z.number() });
export type Estimate = z.infer<typeof estimateSchema>;

const readySchema = estimateSchema.extend({ status: z.literal('ready') });

const savingsSchema = z.discriminatedUnion('status', [
  readySchema,
  z.object({ status: z.literal('fewDays'), usableDays: z.int() }),
  z.object({ status: z.enum(['noOutdoor', 'poorFit']) }),
]);
export type Savings = z.infer<typeof savingsSchema>;

/** The last 30 or 365 whole days. */
const periodSchema = z.enum(['month', 'year'], 'Choose month or year');
export type InsightPeriod = z.infer<typeof periodSchema>;

const roomInsightSchema = z.object({
  roomId: idSchema,
  hours: z.number(),
  sharePercent: z.number(),
  savings: savingsSchema,
  /** The constant temperature that the savings are measured against. */
  baselineTemp: z.number().nullable(),
  /** °C an hour that the idle room drifts towards outdoor air 15 °C away. */
  driftPerHour: z.number().nullable(),
  /** The share of the time above `DAMP_HUMIDITY`. Null unless the room stays damp. */
  dampPercent: z.number().nullable(),
});
export type RoomInsight = z.infer<typeof roomInsightSchema>;

/** Hours more than in the period before. The three parts add up to the total. */
const periodChangeSchema = z.object({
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

const suggestionSchema = z.object({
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

const CURRENCY_SIGNS = new Map([
  ['€', 'EUR'],
  ['£', 'GBP'],
  ['$', 'USD'],
]);
const BILLED_IN_CENTS = ['EUR', 'GBP', 'USD', 'CHF', 'CAD', 'AUD'];
const YEARLY_KWH = 'Enter between 50 and 200,000 kWh';
const PRICE = 'Enter the price of one kWh, like 0.12';

export const energyUseSchema = z
  .object({
    yearlyKwh: z.number(YEARLY_KWH).min(50, YEARLY_KWH).max(200_000, YEARLY_KWH),
    pricePerKwh: z.number(PRICE).positive(PRICE).max(10_000, PRICE),
    currency: z
      .string('Enter a currency')
      .trim()
      .overwrite((text) => CURRENCY_SIGNS.get(text) ?? text.toUpperCase())
      .regex(/^[A-Z]{3}$/, 'Enter a currency code like EUR or GBP'),
  })
  .refine(({ pricePerKwh, currency }) => pricePerKwh < 3 || !BILLED_IN_CENTS.includes(currency), {
    path: ['pricePerKwh'],
    error: 'That looks like cents or pence: enter 12 as 0.12',
  });
export type EnergyUse = z.output<typeof energyUseSchema>;

const insightsSchema = z.object({
  period: periodSchema,
  season: systemModeSchema,
  /** The current season, and the other one if it ran in the last 12 months. */
  seasons: z.array(systemModeSchema),
  periodDays: z.int(),
  recordedDays: z.int(),
  savings: savingsSchema,
  /** Room-hours for each day or calendar month. Null where nothing was recorded. */
  bars: z.array(
    z.object({ date: localDateSchema, hours: z.number().nullable(), savedHours: z.number() }),
  ),
  energyUse: energyUseSchema.nullable(),
  /** With under a year of history, only what a whole year at this rate would save is known. */
  savedEnergy: z.object({ kwh: z.number(), over: z.enum(['period', 'year']) }).nullable(),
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
    response: insightsSchema,
  },
  setEnergyUse: {
    method: 'put',
    path: '/homes/:id/energy-use',
    access: 'owner',
    summary: 'Set or clear the yearly energy use and price for heating or cooling',
    body: z.object({ season: systemModeSchema, energyUse: energyUseSchema.nullable() }),
    response: doneSchema,
  },
  applySuggestion: {
    method: 'post',
    path: '/homes/:id/applied-suggestions',
    access: 'owner',
    summary: 'Save a suggestion to its schedule, or 409 if it has changed since it was shown',
    body: suggestionChoiceSchema,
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
    response: doneSchema,
  },
  estimateSchedule: {
    method: 'post',
    path: '/homes/:id/schedule-estimate',
    access: 'household',
    summary: 'What a draft would save in its rooms; null while they are not learned. Saves nothing',
    body: scheduleDraftSchema,
    response: z.object({ season: systemModeSchema, estimate: estimateSchema.nullable() }),
  },
});
