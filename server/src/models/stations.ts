import type { ChannelStatus, WiredChannel } from '@roomtide/core/contract';
import { bigint, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { affects, type ColumnEffects } from './effects';

export const stations = pgTable('stations', {
  serial: text().primaryKey(),
  secretHash: text().notNull(),
  pairingCodeHash: text().notNull(),
  /** The PIN printed with the unit. */
  installerPinHash: text().notNull(),
  wiring: json().$type<WiredChannel[]>().notNull().default([]),
  channelStatus: json().$type<ChannelStatus[]>().notNull().default([]),
  logId: uuid(),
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
  logId: [],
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
  /** The `plan` message as it is sent. */
  message: text().notNull(),
});
affects(stationPlans, []);
