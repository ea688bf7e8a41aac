import type { Reason, SystemMode } from '@roomtide/core/contract';
import {
  boolean,
  integer,
  pgTable,
  primaryKey,
  real,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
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
    /** In W/m². */
    sun: real(),
    /** How many temperatures `temp` averages. */
    samples: integer().notNull(),
    /** Null where the devices told of none of this time. */
    activeSeconds: smallint(),
    /** `activeSeconds` weighted by how far the valves were open. Null where none said. */
    openSeconds: real(),
    /** True of all that release 1.0 stored, which counted the time that heat was wanted. */
    estimated: boolean().notNull().default(true),
    systemMode: text().$type<SystemMode>().notNull(),
    reason: text().$type<Reason>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.roomId, table.at] })],
);
affects(readings, []);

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
    /** Readings without `activeSeconds`. */
    unknownCount: smallint().notNull().default(0),
    /** Readings whose `activeSeconds` are the devices' own word. The rest are estimates. */
    measuredCount: smallint().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.roomId, table.at] })],
);
affects(hourlyReadings, []);
