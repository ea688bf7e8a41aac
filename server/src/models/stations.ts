import { channelStatusSchema, wiredChannelSchema } from '@roomtide/core/contract';
import { bigint, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { instant, parsedJson } from './columns';
import { affects, type ColumnEffects } from './effects';

export const stations = pgTable('stations', {
  serial: text().primaryKey(),
  secretHash: text().notNull(),
  pairingCodeHash: text().notNull(),
  /** The PIN printed with the unit. */
  installerPinHash: text().notNull(),
  wiring: parsedJson(z.array(wiredChannelSchema)).notNull().default([]),
  channelStatus: parsedJson(z.array(channelStatusSchema)).notNull().default([]),
  protocol: integer().notNull().default(1),
  logId: uuid(),
  /** Until then another log told the history, so this one's older reports would count twice. */
  logSince: instant(),
  lastSeq: bigint({ mode: 'number' }).notNull().default(0),
  planVersion: bigint({ mode: 'number' }).notNull().default(0),
  ackedVersion: bigint({ mode: 'number' }).notNull().default(0),
  lastSeen: instant(),
});
affects(stations, []);
export type StationRow = typeof stations.$inferSelect;

export const STATION_EFFECTS: ColumnEffects<StationRow> = {
  serial: [],
  secretHash: [],
  pairingCodeHash: [],
  installerPinHash: [],
  wiring: [],
  channelStatus: [],
  protocol: [],
  logId: [],
  logSince: [],
  lastSeq: [],
  planVersion: [],
  ackedVersion: [],
  lastSeen: [],
};

/** Apart from `stations`, so that the row read with every report stays small. */
export const stationPlans = pgTable('station_plans', {
  serial: text()
    .primaryKey()
    .references(() => stations.serial, { onDelete: 'cascade' }),
  version: bigint({ mode: 'number' }).notNull(),
  /** The oldest protocol whose stations can follow it. */
  protocol: integer().notNull().default(1),
  /** The `plan` message as it is sent. */
  message: text().notNull(),
});
affects(stationPlans, []);
