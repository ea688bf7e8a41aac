import { z } from 'zod';
import { dateTimeSchema, doneSchema, idSchema, localDateSchema, systemModeSchema } from './fields';
import { LIMITS } from './limits';
import { defineRoutes } from './route';

export const MAX_METER_READINGS = 1000;
const MAX_PRICES = 100;
export const USUAL_KWH_PER_M3 = 10.5;

export const meterKindSchema = z.enum(
  ['gas', 'electricity', 'heat'],
  'Choose gas, electricity or heat',
);
export type MeterKind = z.infer<typeof meterKindSchema>;
export const METER_UNITS = { gas: 'm³', electricity: 'kWh', heat: 'kWh' } as const;

function between(least: number, most: number, message: string): z.ZodNumber {
  return z.number(message).min(least, message).max(most, message);
}

const CURRENCY_SIGNS = new Map([
  ['€', 'EUR'],
  ['£', 'GBP'],
  ['$', 'USD'],
]);
const BILLED_IN_CENTS = ['EUR', 'GBP', 'USD', 'CHF', 'CAD', 'AUD'];
const IN_CENTS = 'That looks like cents or pence: enter 12 as 0.12';

const currencySchema = z
  .string('Enter a currency')
  .trim()
  .overwrite((text) => CURRENCY_SIGNS.get(text) ?? text.toUpperCase())
  .regex(/^[A-Z]{3}$/, 'Enter a currency code like EUR or GBP');
const PRICE = 'Enter the price of one kWh, like 0.12';
const pricePerKwhSchema = z.number(PRICE).positive(PRICE).max(10_000, PRICE);

function isInCents(pricePerKwh: number, currency: string): boolean {
  return pricePerKwh >= 3 && BILLED_IN_CENTS.includes(currency);
}

export const quotedPriceSchema = z
  .object({ pricePerKwh: pricePerKwhSchema, currency: currencySchema })
  .refine(({ pricePerKwh, currency }) => !isInCents(pricePerKwh, currency), {
    path: ['pricePerKwh'],
    error: IN_CENTS,
  });

/** Two figures from a bill. */
export const energyUseSchema = quotedPriceSchema.safeExtend({
  yearlyKwh: between(50, 200_000, 'Enter between 50 and 200,000 kWh'),
});
export type EnergyUse = z.output<typeof energyUseSchema>;

/** From a local date until the next price. The first also stands for the time before it. */
const priceSchema = z.object({ from: localDateSchema, pricePerKwh: pricePerKwhSchema });
export type Price = z.infer<typeof priceSchema>;

const tariffSchema = z
  .object({
    currency: currencySchema,
    prices: z
      .array(priceSchema, 'List the prices')
      .min(1, 'Give at least one price')
      .max(MAX_PRICES, { error: `Keep at most ${MAX_PRICES} prices`, abort: true }),
  })
  .superRefine(({ currency, prices }, context) => {
    prices.forEach(({ from, pricePerKwh }, index) => {
      const refuse = (field: keyof Price, message: string): void =>
        context.addIssue({ code: 'custom', path: ['prices', index, field], message });
      if (isInCents(pricePerKwh, currency)) refuse('pricePerKwh', IN_CENTS);
      if (prices.slice(0, index).some((other) => other.from === from))
        refuse('from', 'Another price starts on that day');
    });
  });
export type Tariff = z.output<typeof tariffSchema>;

export function priceOn(tariff: Tariff | null, date: string): Price | undefined {
  return tariff?.prices.findLast(({ from }) => from <= date) ?? tariff?.prices[0];
}

export const kwhPerM3Schema = between(7, 35, 'Enter between 7 and 35 kWh, as on your bill');

const costSettingsSchema = z.object({
  /** The meter that this season's energy goes through. Both seasons may share one. */
  meter: meterKindSchema.nullable(),
  kwhPerM3: kwhPerM3Schema,
  /** Oldest price first. */
  tariff: tariffSchema.nullable(),
  yearlyKwh: z.number().nullable(),
});
export type CostSettings = z.output<typeof costSettingsSchema>;

const costSettingsChangeSchema = costSettingsSchema
  .omit({ yearlyKwh: true })
  .partial()
  .extend({ season: systemModeSchema });
export type CostSettingsChange = z.output<typeof costSettingsChangeSchema>;

export const meterValueSchema = between(0, 999_999_999, 'Enter the number on the meter');

const meterEntrySchema = z.object({
  /** In m³ for gas, otherwise in kWh. */
  value: meterValueSchema,
  /** A new reading is of now unless this is given, and a corrected one keeps its time. */
  at: dateTimeSchema.optional(),
  /** The first reading of a meter that was replaced, or that has gone round to zero. */
  newMeter: z.boolean().default(false),
  /** Saves a reading that was refused as `reading_unlikely`. */
  confirmed: z.boolean().default(false),
});
export type MeterEntry = z.output<typeof meterEntrySchema>;

const newMeterEntrySchema = meterEntrySchema.extend({
  meter: meterKindSchema,
  /** A season that has no meter yet gets this one. */
  season: systemModeSchema,
});
export type NewMeterEntry = z.output<typeof newMeterEntrySchema>;

const meterReadingSchema = z.object({
  id: idSchema,
  at: dateTimeSchema,
  value: z.number(),
  newMeter: z.boolean(),
  /** Since the reading before that counts. */
  kwhPerDay: z.number().nullable(),
  /** It does not fit the readings on either side, and is left out. */
  doubtful: z.boolean(),
});
export type MeterReading = z.infer<typeof meterReadingSchema>;

/** `cost` is null without a price. */
const amountSchema = z.object({ kwh: z.number(), cost: z.number().nullable() });
export type Amount = z.infer<typeof amountSchema>;

/** Heating or cooling alone, in the calendar month that today is in. */
const monthCostSchema = z.object({
  first: localDateSchema,
  /** The whole days before today, which `soFar` and `rooms` cover. */
  daysSoFar: z.int(),
  days: z.int(),
  /** Those of them that were not recorded. They are missing from `soFar`, but not from `likely`. */
  unknownDays: z.int(),
  soFar: amountSchema,
  likely: amountSchema,
  /** How far the weather may take it either way. */
  margin: amountSchema,
  /** Dearest first. They add up to `soFar`. */
  rooms: z.array(amountSchema.extend({ roomId: idSchema })),
});
export type MonthCost = z.infer<typeof monthCostSchema>;

/** All that went through the meter between two readings, and on the same dates a year before. */
const yearOnYearSchema = z.object({
  from: localDateSchema,
  to: localDateSchema,
  kwh: z.number(),
  lastYearKwh: z.number(),
  /** What last year would have taken more in this year's weather. */
  weatherKwh: z.number(),
  /** Percent less than last year in this year's weather. Negative is more. */
  percent: z.number(),
});
export type YearOnYear = z.infer<typeof yearOnYearSchema>;

export const areaSchema = between(1, 500, 'Enter between 1 and 500 m²');
const roomSizeSchema = z.object({ roomId: idSchema, areaM2: areaSchema.nullable() });
export type RoomSize = z.infer<typeof roomSizeSchema>;

const costsSchema = z.object({
  season: systemModeSchema,
  /** The current season, and the other one if it ran in the last 12 months. */
  seasons: z.array(systemModeSchema),
  settings: costSettingsSchema,
  /** Null until two readings a week apart, or the yearly figure, say what an hour takes. */
  rate: z
    .object({
      source: z.enum(['meter', 'yearly']),
      /** One hour of heating or cooling, in an average room, at today's price. */
      hour: amountSchema,
      /** What else the meter counts in a day, such as hot water and cooking. */
      otherPerDay: amountSchema.nullable(),
    })
    .nullable(),
  month: monthCostSchema.nullable(),
  yearOnYear: yearOnYearSchema.nullable(),
  /** Newest first. */
  readings: z.array(meterReadingSchema),
  /** A room without a size counts as `usualM2`, which goes by its icon. */
  roomSizes: z.array(roomSizeSchema.extend({ usualM2: z.number() })),
});
export type Costs = z.infer<typeof costsSchema>;

export const costRoutes = defineRoutes({
  getCosts: {
    method: 'get',
    path: '/homes/:id/costs',
    access: 'household',
    summary:
      "This month's cost, the meter's readings and the prices; by default for the current season",
    heavy: true,
    query: z.object({ season: systemModeSchema.optional() }),
    response: costsSchema,
  },
  changeCostSettings: {
    method: 'patch',
    path: '/homes/:id/cost-settings',
    access: 'owner',
    summary: "Change a season's meter, its kWh per m³ of gas, or its prices",
    body: costSettingsChangeSchema,
    response: doneSchema,
  },
  setEnergyUse: {
    method: 'put',
    path: '/homes/:id/energy-use',
    access: 'owner',
    summary: "Set a season's yearly energy use and today's price, or clear the yearly use",
    body: z.object({ season: systemModeSchema, energyUse: energyUseSchema.nullable() }),
    response: doneSchema,
  },
  setRoomSizes: {
    method: 'put',
    path: '/homes/:id/room-sizes',
    access: 'owner',
    summary: 'Set or clear the floor area of the listed rooms',
    body: z.object({ rooms: z.array(roomSizeSchema, 'List the rooms').max(LIMITS.roomsPerHome) }),
    response: doneSchema,
  },
  addMeterReading: {
    method: 'post',
    path: '/homes/:id/meter-readings',
    access: 'household',
    summary: 'Add a reading, or 409 if it looks mistyped and is not confirmed',
    heavy: true,
    body: newMeterEntrySchema,
    response: z.object({ id: idSchema }),
  },
  correctMeterReading: {
    method: 'put',
    path: '/homes/:id/meter-readings/:readingId',
    access: 'household',
    summary: 'Correct a reading, with the same checks',
    heavy: true,
    body: meterEntrySchema,
    response: doneSchema,
  },
  deleteMeterReading: {
    method: 'delete',
    path: '/homes/:id/meter-readings/:readingId',
    access: 'household',
    summary: 'Delete a reading',
    response: doneSchema,
  },
});
