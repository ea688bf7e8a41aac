import { eq } from 'drizzle-orm';
import { transaction } from '../../database/connection';
import type { HomeCaller } from '../../foundation/caller';
import type { Context } from '../../foundation/context';
import { loadMembers } from '../../foundation/members';
import { lockHome } from '../../foundation/run-change';
import { homes } from '../../models/homes';
import { supportGrants } from '../../models/installer';
import { invitations } from '../../models/invitations';
import { users } from '../../models/users';
import { sendSignals, type Signal } from '../../signals/signal';
import { bidFarewell } from '../notifications/farewell';
import { issueDefaultPlan } from '../stations/default-plan';
import { isOpenIn } from '../support/end-grants';

/** Every table that refers to a home or its rooms cascades, so one DELETE leaves nothing behind. */
export function deleteHome(
  { db, clock, confirmAccess }: Context,
  caller: HomeCaller,
): Promise<void> {
  const { homeId } = caller;
  return transaction(db, async (tx) => {
    const { home, station } = await lockHome(tx, homeId);
    await confirmAccess?.(tx);
    const members = await loadMembers(tx, homeId);
    const invitees = await tx
      .select({ user: users })
      .from(invitations)
      .innerJoin(users, eq(users.email, invitations.email))
      .where(eq(invitations.homeId, homeId));
    const grants = await tx.select().from(supportGrants).where(isOpenIn(homeId));
    await tx.delete(homes).where(eq(homes.id, homeId));
    await issueDefaultPlan(tx, station, home.timezone, clock.now());
    const others = members.map(({ user }) => user.id).filter((id) => id !== caller.user.id);
    await bidFarewell(tx, others, {
      title: `${home.name} was deleted`,
      body: 'Its owner deleted it, with its rooms, schedules and history.',
      createdAt: clock.now(),
    });
    await sendSignals(tx, [
      ...[...members, ...invitees].map(({ user }): Signal => ({ kind: 'access', userId: user.id })),
      ...grants.flatMap(({ id: grantId, installerUserId: userId }): Signal[] =>
        userId ? [{ kind: 'grantRevoked', userId, homeId, grantId }] : [],
      ),
    ]);
  });
}
