import type { Reason, SystemMode } from '@roomtide/core/contract';
import { integer, pgTable, primaryKey, real, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { affects } from './effects';
import { rooms } from './rooms';

/**
 * One row per room and 5 minutes, from `at` on. Partitioned by month, which drizzle-kit cannot
 * express: the migration adds the PARTITION BY clause.
 */
export const readings = pgTable(
  'readings',
  {
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    at: instant().notNull(),
    temp: real(),
    humidity: real(),
    target: real(),
    outdoor: real(),
    /** How many temperatures `temp` averages. */
    samples: integer().notNull(),
    activeSeconds: smallint().notNull(),
    systemMode: text().$type<SystemMode>().notNull(),
    reason: text().$type<Reason>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.roomId, table.at] })],
);
affects(readings, []);
export type ReadingRow = typeof readings.$inferSelect;

/** The readings of one hour of the home's clock, from `at` on. The counts are of readings, 0 to 12. */
export const hourlyReadings = pgTable(
  'hourly_readings',
  {
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    at: instant().notNull(),
    temp: real(),
    humidity: real(),
    target: real(),
    outdoor: real(),
    heatingSeconds: smallint().notNull(),
    coolingSeconds: smallint().notNull(),
    readingCount: smallint().notNull(),
    coolingModeCount: smallint().notNull(),
  },
  (table) => [primaryKey({ columns: [table.roomId, table.at] })],
);
affects(hourlyReadings, []);
