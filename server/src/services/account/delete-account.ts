import { formatList } from '@roomtide/core/words';
import { eq, inArray } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { type Queries, transaction } from '../../database/connection';
import type { Context } from '../../foundation/context';
import { listHomes } from '../../foundation/home-view';
import { changeHomeIn } from '../../foundation/run-change';
import { homes, memberships } from '../../models/homes';
import { supportGrants } from '../../models/installer';
import { invitations } from '../../models/invitations';
import { signInCodes, type UserRow, users } from '../../models/users';
import { conflict } from '../../refusal';
import { sendSignals } from '../../signals/signal';
import { dropInvitation } from '../household/invitations';
import { leaveHome } from '../household/membership';
import { unname } from '../notifications/named-people';
import { endGrants } from '../support/end-grants';

/**
 * Locks the homes that know the user as a member, invitee or installer, and then the user. Joining
 * a home takes its locks in the same order, so the two cannot deadlock.
 */
async function lockAccount(tx: Queries, { id, email }: UserRow): Promise<string[]> {
  const tiedHomeIds = union(
    tx.select({ id: memberships.homeId }).from(memberships).where(eq(memberships.userId, id)),
    tx.select({ id: invitations.homeId }).from(invitations).where(eq(invitations.email, email)),
    tx
      .select({ id: supportGrants.homeId })
      .from(supportGrants)
      .where(eq(supportGrants.installerUserId, id)),
  );
  const locked = await tx
    .select({ id: homes.id })
    .from(homes)
    .where(inArray(homes.id, tiedHomeIds))
    .orderBy(homes.id)
    .for('no key update');
  await tx.select({ id: users.id }).from(users).where(eq(users.id, id)).for('update');
  return locked.map((home) => home.id);
}

export function deleteAccount(context: Context, user: UserRow): Promise<void> {
  return transaction(context.db, async (tx) => {
    const lockedIds = await lockAccount(tx, user);
    const joined = await listHomes(tx, user.id);
    const owned = joined.filter(({ role }) => role === 'owner').map(({ name }) => name);
    if (owned.length > 0) {
      const names = formatList(owned);
      throw conflict('owns_home', `First transfer or delete ${names}`);
    }
    if (joined.some(({ id }) => !lockedIds.includes(id))) {
      throw conflict('homes_changed', 'You joined a home just now. Try again.');
    }

    for (const homeId of lockedIds) {
      await changeHomeIn(context, tx, homeId, async (change) => {
        await dropInvitation(change, eq(invitations.email, user.email));
        await endGrants(change, eq(supportGrants.installerUserId, user.id), 'revoked');
        if (joined.some(({ id }) => id === homeId)) await leaveHome(change, user);
      });
    }
    await unname(tx, user);
    await tx.delete(signInCodes).where(eq(signInCodes.email, user.email));
    await tx.delete(users).where(eq(users.id, user.id));
    await sendSignals(tx, [{ kind: 'access', userId: user.id }]);
  });
}
