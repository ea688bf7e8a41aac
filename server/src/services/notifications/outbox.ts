import { HOUR, MINUTE } from '@roomtide/core/time';
import { and, eq, lte, sql } from 'drizzle-orm';
import { transaction } from '../../database/connection';
import type { Context } from '../../foundation/context';
import type { HomeChange } from '../../foundation/home-change';
import { composeMail, type Letter } from '../../mail/letter';
import { mailOutbox } from '../../models/notifications';

/** With waits that double up to an hour, this keeps trying for about a day. */
const MAX_ATTEMPTS = 30;

/** The mail goes out after the change commits, and is retried until the mail server takes it. */
export async function queueMail(change: HomeChange, letters: Letter[]): Promise<void> {
  if (letters.length === 0) return;
  const { home, now } = change;
  await change.tx
    .insert(mailOutbox)
    .values(
      letters.map((letter) => ({
        homeId: home.id,
        mail: composeMail(letter, change.context.options.publicUrl),
        nextAttemptAt: now,
      })),
    );
}

/** Retries last a day, and must not reach someone whom the home no longer concerns. */
export async function cancelUnsentMail({ tx, home }: HomeChange, email: string): Promise<void> {
  await tx
    .delete(mailOutbox)
    .where(and(eq(mailOutbox.homeId, home.id), sql`${mailOutbox.mail} ->> 'to' = ${email}`));
}

/** Books the retry before sending, so that no lock is held while the mail server answers. */
function takeDueMail({ db, clock }: Context): Promise<typeof mailOutbox.$inferSelect | undefined> {
  return transaction(db, async (tx) => {
    const [due] = await tx
      .select()
      .from(mailOutbox)
      .where(lte(mailOutbox.nextAttemptAt, clock.now()))
      .orderBy(mailOutbox.nextAttemptAt)
      .limit(1)
      .for('update', { skipLocked: true });
    if (!due) return undefined;
    const retry = {
      attempts: due.attempts + 1,
      nextAttemptAt: clock.now() + Math.min(MINUTE * 2 ** due.attempts, HOUR),
    };
    await tx.update(mailOutbox).set(retry).where(eq(mailOutbox.id, due.id));
    return { ...due, ...retry };
  });
}

export async function deliverMail(context: Context, stopping: AbortSignal): Promise<void> {
  while (!stopping.aborted) {
    const due = await takeDueMail(context);
    if (!due) return;
    try {
      await context.mailer.send(due.mail);
    } catch (err) {
      context.log.warn({ err, attempts: due.attempts }, 'mail not delivered');
      if (due.attempts < MAX_ATTEMPTS) continue;
    }
    await context.db.delete(mailOutbox).where(eq(mailOutbox.id, due.id));
  }
}
