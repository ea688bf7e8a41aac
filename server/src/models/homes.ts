import { type BoilerState, planSchema, type Role, type SystemMode } from '@roomtide/core/contract';
import { faultEpisodeSchema } from '@roomtide/core/faults';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  real,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { instant, outdoorPointSchema, parsedJson } from './columns';
import { affects, type ColumnEffects } from './effects';
import { stations } from './stations';
import { users } from './users';

/** The kinds of timed work that a home can owe. */
export type DutyName =
  | 'modes'
  | 'holds'
  | 'commands'
  | 'delivery'
  | 'heartbeat'
  | 'windows'
  | 'geofence'
  | 'support'
  | 'weather'
  | 'insights'
  | 'upkeep'
  | 'recut';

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
    /** Hourly readings before this still follow an earlier time zone. */
    recutBefore: instant(),
    systemMode: text().$type<SystemMode>().notNull().default('heating'),
    predictionEnabled: boolean().notNull().default(false),
    coldLeadMinutes: integer().notNull().default(0),
    coldLeadUntil: instant(),
    /** The next few hours of forecast, kept here so that a report needs no further query. */
    outdoor: parsedJson(z.array(outdoorPointSchema)).notNull().default([]),
    geofenceEnabled: boolean().notNull().default(false),
    geofenceRadiusM: integer().notNull().default(500),
    stationOnline: boolean().notNull(),
    /** Its socket is open. It counts as online for ten minutes after that has closed. */
    stationConnected: boolean().notNull().default(true),
    waitingForStation: boolean().notNull().default(false),
    stationOutdated: boolean().notNull().default(false),
    boiler: text().$type<BoilerState>(),
    /** The latest word of the house's own sensor. */
    outdoorTemp: real(),
    faults: parsedJson(z.array(faultEpisodeSchema)).notNull().default([]),
    networkRequests: parsedJson(
      planSchema.pick({ pairingUntil: true, removeDevices: true, test: true }),
    )
      .notNull()
      .default({}),
    deadlines: parsedJson<Partial<Record<DutyName, number>>>(z.record(z.string(), z.number()))
      .notNull()
      .default({}),
    /** The earliest of `deadlines`, or later while the home backs off after a failure. */
    nextDeadlineAt: instant(),
    settleFailures: integer().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.nextDeadlineAt)],
);
affects(homes, []);
export type HomeRow = typeof homes.$inferSelect;

export const HOME_EFFECTS: ColumnEffects<HomeRow> = {
  id: [],
  name: ['home', 'installer'],
  stationSerial: ['plan', 'home', 'installer'],
  lat: ['home', 'geofence'],
  lon: ['home', 'geofence'],
  timezone: ['plan', 'everyRoom', 'home'],
  systemMode: [
    'plan',
    'everyRoom',
    'modes',
    'home',
    'schedules',
    'weather',
    'windows',
    'insights',
    'installer',
  ],
  predictionEnabled: ['plan', 'home', 'weather'],
  coldLeadMinutes: ['plan', 'everyRoom', 'weather'],
  coldLeadUntil: ['plan', 'everyRoom', 'weather'],
  outdoor: [],
  geofenceEnabled: ['home', 'geofence'],
  geofenceRadiusM: ['home', 'geofence'],
  stationOnline: ['station'],
  stationConnected: ['station'],
  waitingForStation: ['station'],
  stationOutdated: ['station'],
  boiler: ['station'],
  outdoorTemp: ['station'],
  faults: ['everyRoom', 'health', 'installer'],
  networkRequests: ['plan', 'installer'],
  recutBefore: [],
  deadlines: [],
  nextDeadlineAt: [],
  settleFailures: [],
  createdAt: [],
};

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
    declinedGeofence: boolean().notNull().default(false),
    updatedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.homeId, table.userId] }), index().on(table.userId)],
);
affects(memberships, ['household', 'geofence', 'voice', 'home', 'rooms', 'modes', 'installer']);
