import type { Household, ReceivedInvitation } from '@roomtide/core/contract';
import { toIso } from '@roomtide/core/time';
import { and, eq, gt } from 'drizzle-orm';
import type { Queries } from '../../database/connection';
import type { Context } from '../../foundation/context';
import { loadMembers } from '../../foundation/members';
import { homes, memberships } from '../../models/homes';
import { invitations } from '../../models/invitations';
import { users } from '../../models/users';

export async function loadHousehold(queries: Queries, homeId: string): Promise<Household> {
  const members = await loadMembers(queries, homeId);
  const invited = await queries
    .select()
    .from(invitations)
    .where(eq(invitations.homeId, homeId))
    .orderBy(invitations.email);
  return {
    members: members
      .map(({ user: { id, displayName, email }, role }) => ({
        userId: id,
        displayName,
        email,
        role,
      }))
      .sort((one, other) => Number(other.role === 'owner') - Number(one.role === 'owner')),
    invitations: invited.map(({ id, email, expiresAt }) => ({
      id,
      email,
      expiresAt: toIso(expiresAt),
    })),
  };
}

export async function listInvitations(
  { db, clock }: Context,
  email: string,
): Promise<ReceivedInvitation[]> {
  const rows = await db
    .select({
      id: invitations.id,
      homeName: homes.name,
      owner: { displayName: users.displayName, email: users.email },
      expiresAt: invitations.expiresAt,
    })
    .from(invitations)
    .innerJoin(homes, eq(homes.id, invitations.homeId))
    .innerJoin(memberships, and(eq(memberships.homeId, homes.id), eq(memberships.role, 'owner')))
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(invitations.email, email), gt(invitations.expiresAt, clock.now())))
    .orderBy(invitations.expiresAt);
  return rows.map((row) => ({ ...row, expiresAt: toIso(row.expiresAt) }));
}
