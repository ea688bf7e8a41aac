import { MINUTE, SECOND, toIso } from '@roomtide/core/time';
import { eq, lte, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared, transaction } from '../database/connection';
import { isDatabaseOutage } from '../database/failures';
import { homes } from '../models/homes';
import { changeHomeIn, settleDuties } from '../services/home/change-home';

const nextDueHome = prepared((tx) =>
  tx
    .select({ id: homes.id, failures: homes.settleFailures })
    .from(homes)
    .where(sql`${homes.nextDeadlineAt} <= ${sql.placeholder('now')}`)
    .orderBy(homes.nextDeadlineAt)
    .limit(1)
    .for('no key update', { skipLocked: true })
    .prepare('next_due_home'),
);

/** Returns false once no home is due. */
async function settleNextHome(context: Context): Promise<boolean> {
  const { db, clock, log } = context;
  let due: { id: string; failures: number } | undefined;
  try {
    await transaction(db, async (tx) => {
      [due] = await nextDueHome(tx).execute({ now: toIso(clock.now()) });
      if (!due) return;
      await changeHomeIn(context, tx, due.id, async (change) => {
        await settleDuties(change, true);
        change.updateHome({ settleFailures: 0 });
      });
    });
  } catch (err) {
    if (!due || isDatabaseOutage(err)) throw err;
    log.error({ err, homeId: due.id }, 'home not settled');
    const nextDeadlineAt = clock.now() + Math.min(5 * SECOND * 2 ** due.failures, 10 * MINUTE);
    await db
      .update(homes)
      .set({ nextDeadlineAt, settleFailures: due.failures + 1 })
      .where(eq(homes.id, due.id));
  }
  return due !== undefined;
}

export async function settleHomes(context: Context, stopping: AbortSignal): Promise<void> {
  while (!stopping.aborted && (await settleNextHome(context)));
}

export async function anyHomeDue({ db, clock }: Context): Promise<boolean> {
  return (await db.$count(homes, lte(homes.nextDeadlineAt, clock.now()))) > 0;
}
