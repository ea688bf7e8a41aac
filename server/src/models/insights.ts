import { suggestionSchema, type MeterKind, type SystemMode } from '@roomtide/core/contract';
import { USUAL_KWH_PER_M3 } from '@roomtide/core/contract';
import {
  boolean,
  customType,
  date,
  doublePrecision,
  index,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { instant, parsedJson } from './columns';
import { affects } from './effects';
import { homes } from './homes';
import { rooms } from './rooms';

const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });
export const airingsSchema = z.array(z.object({ minutes: z.number(), fall: z.number() }));
export const holdsSchema = z.array(
  z.object({ start: z.number(), end: z.number(), temp: z.number() }),
);
const storedTariffSchema = z.object({
  currency: z.string(),
  prices: z.array(z.object({ from: z.string(), pricePerKwh: z.number() })),
});

/** A finished local day of one room, so that a year is 365 rows instead of 105,000. */
export const roomDays = pgTable(
  'room_days',
  {
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    date: date().notNull(),
    season: text().$type<SystemMode>().notNull(),
    hours: bytes().notNull(),
    heatingMinutes: smallint().notNull(),
    coolingMinutes: smallint().notNull(),
    recordedMinutes: smallint().notNull(),
    unknownMinutes: smallint().notNull(),
    estimatedMinutes: smallint().notNull(),
    comfortMinutes: smallint().notNull(),
    onTargetMinutes: smallint().notNull(),
    dampMinutes: smallint().notNull(),
    absentMinutes: smallint().notNull(),
    airings: parsedJson(airingsSchema).notNull(),
    holds: parsedJson(holdsSchema).notNull(),
  },
  (table) => [primaryKey({ columns: [table.roomId, table.date] })],
);
affects(roomDays, ['insights']);

export const costSettings = pgTable(
  'cost_settings',
  {
    homeId: uuid()
      .notNull()
      .references(() => homes.id, { onDelete: 'cascade' }),
    season: text().$type<SystemMode>().notNull(),
    meter: text().$type<MeterKind>(),
    kwhPerM3: doublePrecision('kwh_per_m3').notNull().default(USUAL_KWH_PER_M3),
    yearlyKwh: doublePrecision(),
    tariff: parsedJson(storedTariffSchema),
  },
  (table) => [primaryKey({ columns: [table.homeId, table.season] })],
);
affects(costSettings, ['insights']);

export const meterReadings = pgTable(
  'meter_readings',
  {
    id: uuid().primaryKey().defaultRandom(),
    homeId: uuid()
      .notNull()
      .references(() => homes.id, { onDelete: 'cascade' }),
    meter: text().$type<MeterKind>().notNull(),
    at: instant().notNull(),
    value: doublePrecision().notNull(),
    newMeter: boolean().notNull(),
  },
  (table) => [unique().on(table.homeId, table.meter, table.at)],
);
affects(meterReadings, ['insights']);

/** The first day of the last month that a home's inbox has been told about. */
export const monthSummaries = pgTable('month_summaries', {
  homeId: uuid()
    .primaryKey()
    .references(() => homes.id, { onDelete: 'cascade' }),
  month: date().notNull(),
});
affects(monthSummaries, []);

/** A suggestion as it stood when the owner applied it or put it aside. Undoing deletes the row. */
export const suggestionAnswers = pgTable(
  'suggestion_answers',
  {
    id: uuid().primaryKey().defaultRandom(),
    homeId: uuid()
      .notNull()
      .references(() => homes.id, { onDelete: 'cascade' }),
    answer: text().$type<'applied' | 'dismissed'>().notNull(),
    at: instant().notNull(),
    suggestion: parsedJson(suggestionSchema.omit({ dismissed: true })).notNull(),
  },
  (table) => [index().on(table.homeId)],
);
affects(suggestionAnswers, ['insights']);
export type SuggestionAnswerRow = typeof suggestionAnswers.$inferSelect;
