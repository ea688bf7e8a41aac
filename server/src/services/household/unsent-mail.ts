import { and, eq, sql } from 'drizzle-orm';
import { mailOutbox } from '../../models/notifications';
import type { HomeChange } from '../home/home-change';

/** Retries last a day, and must not reach someone whom the home no longer concerns. */
export async function cancelUnsentMail({ tx, home }: HomeChange, email: string): Promise<void> {
  await tx
    .delete(mailOutbox)
    .where(and(eq(mailOutbox.homeId, home.id), sql`${mailOutbox.mail} ->> 'to' = ${email}`));
}
