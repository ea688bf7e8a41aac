import { LIMITS, type Role } from '@roomtide/core/contract';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Queries } from '../database/connection';
import { memberships } from '../models/homes';
import { type UserRow, users } from '../models/users';
import { conflict, notFound } from '../refusal';
import type { HomeChange } from './home-change';

export function isMembership(homeId: string, userId: string): SQL | undefined {
  return and(eq(memberships.homeId, homeId), eq(memberships.userId, userId));
}

export function loadMembers(
  queries: Queries,
  homeId: string,
): Promise<{ user: UserRow; role: Role; declinedGeofence: boolean }[]> {
  return queries
    .select({ user: users, role: memberships.role, declinedGeofence: memberships.declinedGeofence })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.homeId, homeId))
    .orderBy(users.displayName);
}

export async function homeIdsOf(queries: Queries, userId: string): Promise<string[]> {
  const rows = await queries
    .select({ homeId: memberships.homeId })
    .from(memberships)
    .where(eq(memberships.userId, userId));
  return rows.map(({ homeId }) => homeId);
}

export async function addMember(change: HomeChange, userId: string, role: Role): Promise<void> {
  const { tx, home, now } = change;
  // Two homes joined at once must not both count the other as not there yet.
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
  if (!user) throw notFound('This account no longer exists');
  if ((await homeIdsOf(tx, userId)).length >= LIMITS.homesPerUser) {
    throw conflict('limit', `An account can have at most ${LIMITS.homesPerUser} homes`);
  }
  if ((await tx.$count(memberships, eq(memberships.homeId, home.id))) >= LIMITS.membersPerHome) {
    throw conflict('limit', `A home can have at most ${LIMITS.membersPerHome} members`);
  }
  await tx.insert(memberships).values({ homeId: home.id, userId, role, updatedAt: now });
  change.signal({ kind: 'access', userId });
}
