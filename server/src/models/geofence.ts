import { bigint, boolean, foreignKey, index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { affects } from './effects';
import { homes, memberships } from './homes';
import { modes } from './modes';
import { sessions } from './users';

export const geofences = pgTable(
  'geofences',
  {
    homeId: uuid()
      .primaryKey()
      .references(() => homes.id, { onDelete: 'cascade' }),
    awayOnLastExit: boolean().notNull(),
    homeOnFirstEntry: boolean().notNull(),
    pausedUntil: instant(),
    /** Everyone left, and nobody has come back. It keeps one exit from acting twice. */
    leftEmpty: boolean().notNull(),
    /** Until then the last return is too fresh for an exit to act. */
    settledAt: instant(),
    earlyArrivalModeId: uuid().references(() => modes.id, { onDelete: 'set null' }),
  },
  (table) => [index().on(table.earlyArrivalModeId)],
);
affects(geofences, ['geofence']);
export type GeofenceRow = typeof geofences.$inferSelect;

/** The one phone that a member opted in on. What it last said is the membership's `insideGeofence`. */
export const geofencePhones = pgTable(
  'geofence_phones',
  {
    homeId: uuid().notNull(),
    userId: uuid().notNull(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    /** Renewed with the circle, so that reports about an earlier one match nothing. */
    regionId: uuid().notNull().defaultRandom(),
    sequence: bigint({ mode: 'number' }).notNull().default(0),
    reportedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.homeId, table.userId] }),
    foreignKey({
      name: 'geofence_phones_membership_fk',
      columns: [table.homeId, table.userId],
      foreignColumns: [memberships.homeId, memberships.userId],
    }).onDelete('cascade'),
    index().on(table.sessionId),
  ],
);
affects(geofencePhones, ['geofence']);
export type GeofencePhoneRow = typeof geofencePhones.$inferSelect;
