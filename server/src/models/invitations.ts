import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { affects } from './effects';
import { homes } from './homes';

/** Bound to an address, which need not have an account yet. Answering deletes the row. */
export const invitations = pgTable(
  'invitations',
  {
    id: uuid().primaryKey().defaultRandom(),
    homeId: uuid()
      .notNull()
      .references(() => homes.id, { onDelete: 'cascade' }),
    email: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    unique('invitations_email_unique').on(table.homeId, table.email),
    index().on(table.email),
  ],
);
affects(invitations, ['household']);
