import { SECOND } from '@roomtide/core/time';
import { eq, lt } from 'drizzle-orm';
import type { Queries } from '../../database/connection';
import { socketTickets } from '../../models/users';
import { hashToken, randomToken } from './secrets';

/** In real time. A socket's address may reach a proxy's log, so what it carries must not last. */
const LIFETIME = 30 * SECOND;
const PREFIX = 'ticket.';

export function isTicket(token: string): boolean {
  return token.startsWith(PREFIX);
}

export async function issueTicket(queries: Queries, sessionId: string): Promise<string> {
  const ticket = PREFIX + randomToken();
  await queries
    .insert(socketTickets)
    .values({ ticketHash: hashToken(ticket), sessionId, expiresAt: Date.now() + LIFETIME });
  return ticket;
}

/** Returns the id of the ticket's session, once. */
export async function spendTicket(queries: Queries, ticket: string): Promise<string | undefined> {
  const [spent] = await queries
    .delete(socketTickets)
    .where(eq(socketTickets.ticketHash, hashToken(ticket)))
    .returning();
  return spent && spent.expiresAt > Date.now() ? spent.sessionId : undefined;
}

export async function dropExpiredTickets(queries: Queries): Promise<void> {
  await queries.delete(socketTickets).where(lt(socketTickets.expiresAt, Date.now()));
}
