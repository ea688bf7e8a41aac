import type { NotificationType } from '@roomtide/core/contract';
import { bigserial, boolean, index, integer, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Mail } from '../mail/mailer';
import { instant } from './columns';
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
    homeId: uuid()
      .notNull()
      .references(() => homes.id, { onDelete: 'cascade' }),
    roomId: uuid(),
    type: text().$type<NotificationType>().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    createdAt: instant().notNull(),
    read: boolean().notNull().default(false),
    /** A deleted one stays for a short while, so that it can be brought back. */
    deletedAt: instant(),
  },
  (table) => [index().on(table.userId, table.sequence), index().on(table.homeId)],
);
affects(notifications, ['inbox']);
export type NotificationRow = typeof notifications.$inferSelect;

export const mailOutbox = pgTable(
  'mail_outbox',
  {
    id: uuid().primaryKey().defaultRandom(),
    homeId: uuid()
      .notNull()
      .references(() => homes.id, { onDelete: 'cascade' }),
    mail: json().$type<Mail>().notNull(),
    attempts: integer().notNull().default(0),
    nextAttemptAt: instant().notNull(),
  },
  (table) => [index().on(table.nextAttemptAt)],
);
affects(mailOutbox, []);
