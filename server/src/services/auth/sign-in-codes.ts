import type { ErrorCode } from '@roomtide/core/contract';
import { MINUTE } from '@roomtide/core/time';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Context } from '../../foundation/context';
import { composeMail } from '../../mail/letter';
import { signInCodes } from '../../models/users';
import { Refusal } from '../../refusal';
import { codeMatches, hashCode, randomCode } from './secrets';
import { throttle } from './throttle';

const CODE_MINUTES = 10;
const MAX_TRIES = 5;

export async function mailSignInCode(
  context: Context,
  email: string,
  client: string,
): Promise<void> {
  await throttle(context, { name: 'code-client', tries: 30, minutes: 15 }, client);
  const refunds = [
    await throttle(context, { name: 'code-address', tries: 5, minutes: 15 }, email),
    await throttle(context, { name: 'code-address-day', tries: 30, minutes: 24 * 60 }, email),
  ];
  const code = randomCode(6);
  const fresh = {
    codeHash: await hashCode(code),
    tries: 0,
    expiresAt: context.clock.now() + CODE_MINUTES * MINUTE,
  };
  const letter = {
    to: email,
    subject: `${code} is your Roomtide code`,
    heading: 'Your sign-in code',
    paragraphs: [
      `Enter this code to sign in to Roomtide. It works once, for ${CODE_MINUTES} minutes.`,
    ],
    code,
    footer: 'If you did not ask for it, ignore this mail. Nobody can sign in without the code.',
  };
  try {
    await context.mailer.send(composeMail(letter, context.options.publicUrl));
  } catch (err) {
    context.log.error({ err }, 'sign-in code not mailed');
    for (const refund of refunds) await refund();
    throw new Refusal(
      503,
      'mail_unavailable',
      'We could not send the mail. Try again in a few minutes.',
    );
  }
  // Only now, so that a mail that failed voids no code that arrived.
  await context.db
    .insert(signInCodes)
    .values({ email, ...fresh })
    .onConflictDoUpdate({ target: signInCodes.email, set: fresh });
}

function refuseCode(code: ErrorCode, message: string): Refusal {
  return new Refusal(400, code, message, { code: message });
}

export async function spendSignInCode(
  context: Context,
  { email, code }: { email: string; code: string },
  client: string,
): Promise<void> {
  const { db, clock } = context;
  await throttle(context, { name: 'verify-client', tries: 100, minutes: 15 }, client);
  const expired = refuseCode('code_expired', 'This code no longer works. Ask for a new one.');
  // The try is counted before the comparison, so guesses sent at once each use one up.
  const [stored] = await db
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(
      and(
        eq(signInCodes.email, email),
        lt(signInCodes.tries, MAX_TRIES),
        gt(signInCodes.expiresAt, clock.now()),
      ),
    )
    .returning();
  if (!stored) throw expired;
  if (!(await codeMatches(code, stored.codeHash))) {
    throw stored.tries < MAX_TRIES
      ? refuseCode('wrong_code', 'That code is not right. Check the newest e-mail.')
      : refuseCode('code_expired', 'That was the last try. Ask for a new code.');
  }
  const spent = await db
    .delete(signInCodes)
    .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, stored.codeHash)))
    .returning();
  if (spent.length === 0) throw expired;
}
