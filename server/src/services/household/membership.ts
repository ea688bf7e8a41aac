import type { Role } from '@roomtide/core/contract';
import { and, eq } from 'drizzle-orm';
import type { Queries } from '../../database/connection';
import type { HomeChange } from '../../foundation/home-change';
import { loadMembers } from '../../foundation/members';
import { checkRole, type HomeCaller } from '../../middleware/access';
import { memberships } from '../../models/homes';
import { installerPins, supportGrants } from '../../models/installer';
import { notifications } from '../../models/notifications';
import type { UserRow } from '../../models/users';
import { conflict, notFound } from '../../refusal';
import type { Signal } from '../../signals/signal';
import { reviewPresence } from '../geofence/review';
import { notify } from '../notifications/notify';
import { cancelUnsentMail } from '../notifications/outbox';
import { endGrants } from '../support/end-grants';

/** Call under the home's lock: the home may have changed hands since the request was let in. */
export async function requireStillOwner(tx: Queries, caller: HomeCaller): Promise<void> {
  const members = await loadMembers(tx, caller.homeId);
  const role = members.find(({ user }) => user.id === caller.user.id)?.role ?? null;
  checkRole('owner', { ...caller, role });
}

/** Has phones refetch every part of the home that names its members. */
export function memberSignals(homeId: string): Signal[] {
  const topics = ['household', 'rooms', 'geofence'] as const;
  return [
    ...topics.map((topic): Signal => ({ kind: 'topic', homeId, topic })),
    { kind: 'modes', homeId },
  ];
}

async function requireMember(
  { tx, home }: HomeChange,
  userId: string,
): Promise<{ user: UserRow; role: Role }> {
  const member = (await loadMembers(tx, home.id)).find(({ user }) => user.id === userId);
  if (!member) throw notFound('This person no longer belongs to the home');
  return member;
}

/** The one way out of a home: removal, leaving and deleting an account all end here. */
export async function dropMember(change: HomeChange, userId: string): Promise<void> {
  const { tx, home } = change;
  const { user, role } = await requireMember(change, userId);
  if (role === 'owner') {
    throw conflict('owns_home', 'Make someone else the owner first, or delete the home');
  }
  await tx
    .delete(memberships)
    .where(and(eq(memberships.homeId, home.id), eq(memberships.userId, userId)));
  await tx
    .delete(notifications)
    .where(and(eq(notifications.homeId, home.id), eq(notifications.userId, userId)));
  await cancelUnsentMail(change, user.email);
  for (const room of change.rooms) {
    const { hold } = room;
    if (hold?.authorId === userId) change.updateRoom(room, { hold: { ...hold, authorId: null } });
  }
  await reviewPresence(change);
  // Their voice link went with the membership, and may have been the home's last.
  change.announce('voice');
  change.announce('home');
  change.signal({ kind: 'access', userId });
  for (const signal of memberSignals(home.id)) change.signal(signal);
}

export async function leaveHome(change: HomeChange, user: UserRow): Promise<void> {
  await dropMember(change, user.id);
  await notify(change, {
    type: 'household',
    to: 'owner',
    title: `${user.displayName} left`,
    body: `${user.displayName} is no longer a member of ${change.home.name}.`,
  });
}

/** The old owner knows the support codes and their own PIN, and the new one does not. */
async function resetInstallerAccess(change: HomeChange): Promise<void> {
  const { tx, home } = change;
  await endGrants(change, eq(supportGrants.homeId, home.id), 'revoked');
  await tx.delete(installerPins).where(eq(installerPins.homeId, home.id));
  change.announce('installer');
}

async function setRole(change: HomeChange, userId: string, role: Role): Promise<void> {
  await change.tx
    .update(memberships)
    .set({ role })
    .where(and(eq(memberships.homeId, change.home.id), eq(memberships.userId, userId)));
  change.signal({ kind: 'access', userId });
}

export async function transferHome(
  change: HomeChange,
  owner: UserRow,
  successorId: string,
): Promise<void> {
  const { role } = await requireMember(change, successorId);
  if (role === 'owner') throw conflict('owns_home', 'You already own this home');
  await setRole(change, owner.id, 'member');
  await setRole(change, successorId, 'owner');
  await resetInstallerAccess(change);
  change.announce('household');
  await notify(change, {
    type: 'household',
    to: 'owner',
    title: 'You are now the owner',
    body: `${owner.displayName} handed ${change.home.name} over to you. The installer PIN is the one printed on the base station.`,
  });
}
