import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { affects } from './effects';

/** What a request with an idempotency key was answered, for when it is sent again. */
export const firstAnswers = pgTable('first_answers', {
  requestHash: text().primaryKey(),
  /** Null while the request is being worked on. */
  sealed: text(),
  expiresAt: instant().notNull(),
});
affects(firstAnswers, []);
