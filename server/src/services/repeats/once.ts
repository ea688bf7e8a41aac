import { createHash } from 'node:crypto';
import { DAY, MINUTE } from '@roomtide/core/time';
import { eq, lte } from 'drizzle-orm';
import type { Context } from '../../foundation/context';
import { poll } from '../../foundation/poll';
import { firstAnswers } from '../../models/first-answers';
import { Refusal } from '../../refusal';
import { seal, unseal } from './seal';

/** A request that is still unanswered after this went down with its process. */
const LONGEST_WORK = MINUTE;
const REMEMBERED_FOR = DAY;

/** The stored answer, null if the request is this caller's to do, or undefined while another does it. */
async function takeTurn(
  { db, clock }: Context,
  requestHash: string,
): Promise<string | null | undefined> {
  const working = { sealed: null, expiresAt: clock.now() + LONGEST_WORK };
  const { rowCount } = await db
    .insert(firstAnswers)
    .values({ requestHash, ...working })
    .onConflictDoUpdate({
      target: firstAnswers.requestHash,
      set: working,
      setWhere: lte(firstAnswers.expiresAt, clock.now()),
    });
  if (rowCount === 1) return null;
  const [row] = await db
    .select()
    .from(firstAnswers)
    .where(eq(firstAnswers.requestHash, requestHash));
  return row?.sealed ?? undefined;
}

/**
 * Does the work of a request once, however often it is sent, and gives each the same answer.
 * `request` includes the caller's token. An answer may hold a support code or outlive its home,
 * so it is stored under a key that only the same request yields.
 */
export async function once(
  context: Context,
  request: unknown,
  work: () => unknown,
): Promise<unknown> {
  const { db, clock, log, options } = context;
  const digest = createHash('sha512').update(JSON.stringify(request)).digest();
  const [requestHash, key] = [digest.toString('hex', 0, 32), digest.subarray(32)];
  const sealed = await poll(options.commandTimeoutMs, () => takeTurn(context, requestHash));
  if (sealed === undefined) {
    throw new Refusal(503, 'unavailable', 'This is still being saved. Try again in a moment.');
  }
  if (sealed !== null) return unseal(key, sealed);

  const thisRequest = eq(firstAnswers.requestHash, requestHash);
  const warn = (err: unknown): void => log.warn({ err }, 'outcome of a request not stored');
  try {
    const answer = await work();
    const done = { sealed: seal(key, answer), expiresAt: clock.now() + REMEMBERED_FOR };
    await db.update(firstAnswers).set(done).where(thisRequest).catch(warn);
    return answer;
  } catch (error) {
    await db.delete(firstAnswers).where(thisRequest).catch(warn);
    throw error;
  }
}

export async function forgetOldAnswers({ db, clock }: Context): Promise<void> {
  await db.delete(firstAnswers).where(lte(firstAnswers.expiresAt, clock.now()));
}
