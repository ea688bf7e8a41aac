import { MINUTE, SECOND, toIso } from '@roomtide/core/time';
import { eq, lte, sql } from 'drizzle-orm';
import { prepared, transaction } from '../database/connection';
import { isDatabaseOutage } from '../database/failures';
import type { Context } from '../foundation/context';
import { dueDuties, settleDuty } from '../foundation/duty';
import { changeHome, changeHomeIn } from '../foundation/run-change';
import { type DutyName, homes } from '../models/homes';

interface DueHome {
  id: string;
  failures: number;
}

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

/** Puts off the duty that failed, or else the whole home. */
async function backOff(
  context: Context,
  { id, failures }: DueHome,
  duty?: DutyName,
): Promise<void> {
  const retryAt = context.clock.now() + Math.min(5 * SECOND * 2 ** failures, 10 * MINUTE);
  await context.db
    .update(homes)
    .set({ nextDeadlineAt: retryAt, settleFailures: failures + 1 })
    .where(eq(homes.id, id));
  if (duty) await changeHome(context, id, (change) => change.setDeadline(duty, retryAt));
}

/**
 * Takes one background duty at a time, so that one that fails holds up no other. Returns false
 * once no home is due.
 */
async function settleNextHome(context: Context): Promise<boolean> {
  const { db, clock, log } = context;
  let due: DueHome | undefined;
  let duty: DutyName | undefined;
  try {
    await transaction(db, async (tx) => {
      [due] = await nextDueHome(tx).execute({ now: toIso(clock.now()) });
      if (!due) return;
      await changeHomeIn(context, tx, due.id, async (change) => {
        [duty] = dueDuties(change, 'background');
        if (duty) await settleDuty(change, duty);
        change.updateHome({ settleFailures: 0 });
      });
    });
  } catch (err) {
    if (!due || isDatabaseOutage(err)) throw err;
    log.error({ err, homeId: due.id, duty }, 'home not settled');
    await backOff(context, due, duty);
  }
  return due !== undefined;
}

export async function settleHomes(context: Context, stopping: AbortSignal): Promise<void> {
  while (!stopping.aborted && (await settleNextHome(context)));
}

export async function anyHomeDue({ db, clock }: Context): Promise<boolean> {
  return (await db.$count(homes, lte(homes.nextDeadlineAt, clock.now()))) > 0;
}
