import { HOUR, MINUTE } from '@roomtide/core/time';
import { and, desc, eq, isNotNull, lte, not, notInArray, sql } from 'drizzle-orm';
import { transaction } from '../../database/connection';
import type { Context } from '../../foundation/context';
import type { HomeChange } from '../../foundation/home-change';
import { composeMail, type Letter } from '../../mail/letter';
import { mailOutbox } from '../../models/notifications';

type OutboxRow = typeof mailOutbox.$inferSelect;

const KEEP_TRYING_FOR = 30 * HOUR;

/** Waits double up to this. Urgent mail must not still be waiting when the mail server is back. */
function longestWait({ urgent }: OutboxRow): number {
  return urgent ? MINUTE : HOUR;
}

/** The mail goes out after the change commits, and is retried until the mail server takes it. */
export async function queueMail(
  change: HomeChange,
  letters: Letter[],
  about: Partial<Pick<OutboxRow, 'faultKey' | 'urgent'>> = {},
): Promise<void> {
  if (letters.length === 0) return;
  const { home, now } = change;
  await change.tx.insert(mailOutbox).values(
    letters.map((letter) => ({
      ...about,
      homeId: home.id,
      mail: composeMail(letter, change.context.options.publicUrl),
      nextAttemptAt: now,
    })),
  );
}

/** Unsent mail waits while its fault is gone, and is dropped once the episode is over. */
export async function reviseFaultMail(
  { tx, home }: HomeChange,
  keys: { ongoing: string[]; remembered: string[] },
): Promise<void> {
  const { faultKey, homeId } = mailOutbox;
  const ofFaults = and(eq(homeId, home.id), isNotNull(faultKey));
  await tx.delete(mailOutbox).where(and(ofFaults, notInArray(faultKey, keys.remembered)));
  await tx
    .update(mailOutbox)
    .set({ held: notInArray(faultKey, keys.ongoing) })
    .where(ofFaults);
}

/** Retries last a day, and must not reach someone whom the home no longer concerns. */
export async function cancelUnsentMail({ tx, home }: HomeChange, email: string): Promise<void> {
  await tx
    .delete(mailOutbox)
    .where(and(eq(mailOutbox.homeId, home.id), sql`${mailOutbox.mail} ->> 'to' = ${email}`));
}

/** Books the retry before sending, so that no lock is held while the mail server answers. */
function takeDueMail({ db, clock }: Context): Promise<OutboxRow | undefined> {
  return transaction(db, async (tx) => {
    const [due] = await tx
      .select()
      .from(mailOutbox)
      .where(and(not(mailOutbox.held), lte(mailOutbox.nextAttemptAt, clock.now())))
      .orderBy(desc(mailOutbox.urgent), mailOutbox.nextAttemptAt)
      .limit(1)
      .for('update', { skipLocked: true });
    if (!due) return undefined;
    const retry = {
      attempts: due.attempts + 1,
      nextAttemptAt: clock.now() + Math.min(MINUTE * 2 ** due.attempts, longestWait(due)),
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
      if (due.attempts * longestWait(due) < KEEP_TRYING_FOR) continue;
    }
    await context.db.delete(mailOutbox).where(eq(mailOutbox.id, due.id));
  }
}
