import type { SystemMode } from '@roomtide/core/contract';
import { roomModelSchema } from '@roomtide/core/room-model';
import {
  boolean,
  doublePrecision,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { instant, outdoorPointSchema, parsedJson } from './columns';
import { affects } from './effects';
import { homes } from './homes';
import { rooms } from './rooms';

/** One row for each home that has a location. */
export const weatherCache = pgTable(
  'weather_cache',
  {
    homeId: uuid()
      .primaryKey()
      .references(() => homes.id, { onDelete: 'cascade' }),
    /** The home's location as the feed is told it. */
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    fetchedAt: instant(),
    hourly: parsedJson(z.array(outdoorPointSchema)).notNull().default([]),
    /** The hours before `hourly`, for reports that a station has buffered. */
    past: parsedJson(z.array(outdoorPointSchema)).notNull().default([]),
    /** The last try brought no forecast. */
    failed: boolean().notNull().default(false),
    refreshAt: instant().notNull(),
  },
  (table) => [index().on(table.refreshAt)],
);
affects(weatherCache, ['weather']);
export type WeatherRow = typeof weatherCache.$inferSelect;

/** One for each season, so that autumn starts with what last winter taught. */
export const roomModels = pgTable(
  'room_models',
  {
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    systemMode: text().$type<SystemMode>().notNull(),
    model: parsedJson(roomModelSchema).notNull(),
  },
  (table) => [primaryKey({ columns: [table.roomId, table.systemMode] })],
);
affects(roomModels, ['weather']);
