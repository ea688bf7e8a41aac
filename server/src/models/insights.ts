import type { EnergyUse, SystemMode } from '@roomtide/core/contract';
import type { OpenSuggestion, RoomDay } from '@roomtide/core/insights';
import { date, index, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { affects } from './effects';
import { homes } from './homes';
import { rooms } from './rooms';

/** A finished local day of one room, so that a year is 365 rows instead of 105,000. */
export const roomDays = pgTable(
  'room_days',
  {
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    date: date().notNull(),
    summary: json().$type<RoomDay>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.roomId, table.date] })],
);
affects(roomDays, ['insights']);

export const energyUses = pgTable(
  'energy_uses',
  {
    homeId: uuid()
      .notNull()
      .references(() => homes.id, { onDelete: 'cascade' }),
    season: text().$type<SystemMode>().notNull(),
    energyUse: json().$type<EnergyUse>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.homeId, table.season] })],
);
affects(energyUses, ['insights']);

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
    suggestion: json().$type<OpenSuggestion>().notNull(),
  },
  (table) => [index().on(table.homeId)],
);
affects(suggestionAnswers, ['insights']);
export type SuggestionAnswerRow = typeof suggestionAnswers.$inferSelect;
