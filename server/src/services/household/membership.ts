import type { Role } from '@roomtide/core/contract';
import { and, eq } from 'drizzle-orm';
import type { HomeChange } from '../../foundation/home-change';
import { isMembership, loadMembers } from '../../foundation/members';
import { memberships } from '../../models/homes';
import { installerPins, supportGrants } from '../../models/installer';
import { notifications } from '../../models/notifications';
import type { UserRow } from '../../models/users';
import { conflict, notFound } from '../../refusal';
import { reviewPresence } from '../geofence/review';
import { bidFarewell } from '../notifications/farewell';
import { notify } from '../notifications/notify';
import { cancelUnsentMail } from '../notifications/outbox';
import { endGrants } from '../support/end-grants';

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
  await tx.delete(memberships).where(isMembership(home.id, userId));
  await tx
    .delete(notifications)
    .where(and(eq(notifications.homeId, home.id), eq(notifications.userId, userId)));
  await cancelUnsentMail(change, user.email);
  for (const room of change.rooms) {
    const { hold } = room;
    if (hold?.authorId === userId) change.updateRoom(room, { hold: { ...hold, authorId: null } });
  }
  await reviewPresence(change);
  change.signal({ kind: 'access', userId });
}

export async function removeMember(change: HomeChange, userId: string): Promise<void> {
  const { tx, home, now } = change;
  await dropMember(change, userId);
  await bidFarewell(tx, [userId], {
    title: `You were removed from ${home.name}`,
    body: 'You can no longer see or change its rooms. Its owner can invite you again.',
    createdAt: now,
  });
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
}

async function setRole(change: HomeChange, userId: string, role: Role): Promise<void> {
  await change.tx.update(memberships).set({ role }).where(isMembership(change.home.id, userId));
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
  await notify(change, {
    type: 'household',
    to: 'owner',
    title: 'You are now the owner',
    body: `${owner.displayName} handed ${change.home.name} over to you. The installer PIN is the one printed on the base station.`,
  });
}
