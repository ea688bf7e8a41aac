import {
  type AnyPgColumn,
  boolean,
  foreignKey,
  type ForeignKeyBuilder,
  index,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { affects } from './effects';
import { memberships } from './homes';
import { users } from './users';

function endsWithMembership(
  name: string,
  { homeId, userId }: Record<'homeId' | 'userId', AnyPgColumn>,
): ForeignKeyBuilder {
  return foreignKey({
    name,
    columns: [homeId, userId],
    foreignColumns: [memberships.homeId, memberships.userId],
  }).onDelete('cascade');
}

/** Someone who has signed in on the linking page and has yet to consent. */
export const voiceTickets = pgTable('voice_tickets', {
  ticketHash: text().primaryKey(),
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  expiresAt: instant().notNull(),
});
affects(voiceTickets, []);

/** A consent that the assistant has yet to trade for tokens. */
export const voiceCodes = pgTable(
  'voice_codes',
  {
    codeHash: text().primaryKey(),
    homeId: uuid().notNull(),
    userId: uuid().notNull(),
    redirectUri: text().notNull(),
    codeChallenge: text(),
    keepsOtherLinks: boolean().notNull().default(false),
    expiresAt: instant().notNull(),
  },
  (table) => [endsWithMembership('voice_codes_membership_fk', table)],
);
affects(voiceCodes, []);

export const voiceLinks = pgTable(
  'voice_links',
  {
    id: uuid().primaryKey().defaultRandom(),
    homeId: uuid().notNull(),
    userId: uuid().notNull(),
    /** Whom the assistant files the devices under. No two links share it, and it never changes. */
    agentUserId: uuid().notNull().defaultRandom(),
    refreshHash: text().notNull().unique('voice_links_refresh_hash_unique'),
    linkedAt: instant().notNull(),
  },
  (table) => [
    endsWithMembership('voice_links_membership_fk', table),
    unique('voice_links_membership_unique').on(table.homeId, table.userId),
  ],
);
affects(voiceLinks, ['voice', 'home']);

export const voiceTokens = pgTable(
  'voice_tokens',
  {
    tokenHash: text().primaryKey(),
    linkId: uuid()
      .notNull()
      .references(() => voiceLinks.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.linkId)],
);
affects(voiceTokens, []);
