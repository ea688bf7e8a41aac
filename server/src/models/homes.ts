import type { Role, SystemMode } from '@roomtide/core/contract';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { DutyName } from '../foundation/duty';
import { instant } from './columns';
import { stations } from './stations';
import { users } from './users';

export const homes = pgTable(
  'homes',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    stationSerial: text()
      .notNull()
      .unique('homes_station_serial_unique')
      .references(() => stations.serial),
    lat: doublePrecision(),
    lon: doublePrecision(),
    timezone: text().notNull(),
    systemMode: text().$type<SystemMode>().notNull().default('heating'),
    predictionEnabled: boolean().notNull().default(false),
    coldLeadMinutes: integer().notNull().default(0),
    coldLeadUntil: instant(),
    /** The next few hours of forecast, kept here so that a report needs no further query. */
    outdoor: json().$type<{ at: number; tempC: number }[]>().notNull().default([]),
    geofenceEnabled: boolean().notNull().default(false),
    geofenceRadiusM: integer().notNull().default(500),
    stationOnline: boolean().notNull(),
    waitingForStation: boolean().notNull().default(false),
    deadlines: json().$type<Partial<Record<DutyName, number>>>().notNull().default({}),
    /** The earliest of `deadlines`, or later while the home backs off after a failure. */
    nextDeadlineAt: instant(),
    settleFailures: integer().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.nextDeadlineAt)],
);
export type HomeRow = typeof homes.$inferSelect;

export const memberships = pgTable(
  'memberships',
  {
    homeId: uuid()
      .notNull()
      .references(() => homes.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    role: text().$type<Role>().notNull(),
    insideGeofence: boolean(),
    updatedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.homeId, table.userId] }), index().on(table.userId)],
);
