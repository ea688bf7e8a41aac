import type { Home } from '@roomtide/core/contract';
import { MINUTE } from '@roomtide/core/time';
import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../../foundation/context';
import { listHomes } from '../../foundation/home-view';
import { homeIdsOf } from '../../foundation/members';
import { users } from '../../models/users';
import { voiceTickets } from '../../models/voice';
import { Refusal } from '../../refusal';
import { hashToken, randomToken } from '../auth/secrets';
import { spendSignInCode } from '../auth/sign-in-codes';
import { linksOf, type OwnLink, type Speaker } from './links';

const TICKET_LIFETIME = 10 * MINUTE;

export interface ConsentOffer {
  ticket: string;
  homes: Home[];
  links: OwnLink[];
}

/** Opens no session and no account: the browser gets a ticket that is good only for consenting. */
export async function signInToConsent(
  context: Context,
  proof: { email: string; code: string },
  client: string,
): Promise<ConsentOffer> {
  const { db, clock } = context;
  await spendSignInCode(context, proof, client);
  const [user] = await db.select().from(users).where(eq(users.email, proof.email));
  const homes = user ? await listHomes(db, user.id) : [];
  if (!user || homes.length === 0) {
    const message = 'This address has no home. Use the one that you sign in with in the app.';
    throw new Refusal(400, 'no_home', message);
  }
  const ticket = randomToken();
  await db.insert(voiceTickets).values({
    ticketHash: hashToken(ticket),
    userId: user.id,
    expiresAt: clock.now() + TICKET_LIFETIME,
  });
  return { ticket, homes, links: await linksOf(db, user.id) };
}

/** A ticket lasts until the link is made, so that agreeing twice does no harm. */
export async function readTicket(
  { db, clock }: Context,
  { ticket, homeId }: { ticket: string; homeId: string },
): Promise<Speaker> {
  const [found] = await db
    .select()
    .from(voiceTickets)
    .where(
      and(eq(voiceTickets.ticketHash, hashToken(ticket)), gt(voiceTickets.expiresAt, clock.now())),
    );
  if (!found || !(await homeIdsOf(db, found.userId)).includes(homeId)) {
    throw new Refusal(400, 'ticket_expired', 'That page is out of date. Sign in again.');
  }
  return { homeId, userId: found.userId };
}
