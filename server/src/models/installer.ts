import type { SupportGrant } from '@roomtide/core/contract';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { affects } from './effects';
import { homes } from './homes';
import { sessions, users } from './users';

export const supportGrants = pgTable(
  'support_grants',
  {
    id: uuid().primaryKey().defaultRandom(),
    homeId: uuid()
      .notNull()
      .references(() => homes.id, { onDelete: 'cascade' }),
    codeHash: text().notNull(),
    /** Since the last right code. */
    tries: integer().notNull().default(0),
    state: text().$type<SupportGrant['state']>().notNull().default('pending'),
    voided: boolean().notNull().default(false),
    installerUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    endedAt: instant(),
  },
  (table) => [index().on(table.homeId), index().on(table.installerUserId)],
);
affects(supportGrants, ['support']);
export type GrantRow = typeof supportGrants.$inferSelect;

/** Kept with the home and not the station, so that the next owner starts with the printed PIN. */
export const installerPins = pgTable('installer_pins', {
  homeId: uuid()
    .primaryKey()
    .references(() => homes.id, { onDelete: 'cascade' }),
  /** Null while the printed PIN applies. */
  pinHash: text(),
  /** Since the last right PIN or the last lock. */
  tries: integer().notNull().default(0),
  lockedUntil: instant(),
});
affects(installerPins, []);
export type PinRow = typeof installerPins.$inferSelect;

/** A signed-in phone in installer mode. The row outlasts the access, to tell why that ended. */
export const installerSessions = pgTable(
  'installer_sessions',
  {
    sessionId: uuid()
      .primaryKey()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    homeId: uuid()
      .notNull()
      .references(() => homes.id, { onDelete: 'cascade' }),
    /** Null when entered by PIN. */
    grantId: uuid().references(() => supportGrants.id, { onDelete: 'cascade' }),
    lastActiveAt: instant().notNull(),
  },
  (table) => [index().on(table.homeId), index().on(table.grantId)],
);
affects(installerSessions, []);
