import { mutableTypeSchema } from '@roomtide/core/contract';
import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { instant, parsedJson } from './columns';
import { affects } from './effects';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  mutedTypes: parsedJson(z.array(mutableTypeSchema)).notNull().default([]),
  unmailedTypes: parsedJson(z.array(mutableTypeSchema)).notNull().default([]),
  createdAt: instant().notNull(),
});
affects(users, ['access', 'household', 'rooms', 'geofence', 'voice', 'support', 'modes']);
export type UserRow = typeof users.$inferSelect;

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: instant().notNull(),
});
affects(signInCodes, []);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
affects(sessions, ['access']);

export const socketTickets = pgTable('socket_tickets', {
  ticketHash: text().primaryKey(),
  sessionId: uuid()
    .notNull()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  expiresAt: instant().notNull(),
});
affects(socketTickets, []);

/** The layout that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
affects(rateLimits, []);
