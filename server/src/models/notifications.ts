import type { NotificationType } from '@roomtide/core/contract';
import { sql } from 'drizzle-orm';
import { bigserial, boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Mail } from '../mail/mailer';
import { instant, parsedJson } from './columns';
import { affects } from './effects';
import { homes } from './homes';
import { users } from './users';

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders the inbox, also among notifications of the same instant. */
    sequence: bigserial({ mode: 'number' }).notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Null for word that a home was deleted, or the user removed from it. */
    homeId: uuid().references(() => homes.id, { onDelete: 'cascade' }),
    roomId: uuid(),
    type: text().$type<NotificationType>().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    /** The person whom the text names, and by what name, so that it can go with their account. */
    namedUserId: uuid(),
    namedAs: text(),
    createdAt: instant().notNull(),
    read: boolean().notNull().default(false),
    /** A deleted one stays for a short while, so that it can be brought back. */
    deletedAt: instant(),
  },
  (table) => [
    index().on(table.userId, table.sequence),
    index().on(table.homeId),
    index()
      .on(table.namedUserId)
      .where(sql`${table.namedUserId} is not null`),
  ],
);
affects(notifications, ['inbox']);
export type NotificationRow = typeof notifications.$inferSelect;

const mailSchema = z.object({
  to: z.string(),
  subject: z.string(),
  text: z.string(),
  html: z.string(),
});

export const mailOutbox = pgTable(
  'mail_outbox',
  {
    id: uuid().primaryKey().defaultRandom(),
    homeId: uuid()
      .notNull()
      .references(() => homes.id, { onDelete: 'cascade' }),
    mail: parsedJson<Mail>(mailSchema).notNull(),
    /** The fault that it tells of. */
    faultKey: text(),
    urgent: boolean().notNull().default(false),
    /** Its fault is gone for the moment, so it would not be true. */
    held: boolean().notNull().default(false),
    attempts: integer().notNull().default(0),
    nextAttemptAt: instant().notNull(),
  },
  (table) => [
    index().on(table.urgent.desc().nullsFirst(), table.nextAttemptAt),
    index().on(table.homeId),
  ],
);
affects(mailOutbox, []);
