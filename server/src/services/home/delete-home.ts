import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { transaction } from '../../database/connection';
import { homes } from '../../models/homes';
import { supportGrants } from '../../models/installer';
import { sendSignals, type Signal } from '../../realtime/signals';
import { issueDefaultPlan } from '../stations/default-plan';
import { isOpenIn } from '../support/end-grants';
import { lockHome } from './change-home';
import { loadMembers } from './members';

/** Every table that refers to a home or its rooms cascades, so one DELETE leaves nothing behind. */
export function deleteHome({ db, clock }: Context, homeId: string): Promise<void> {
  return transaction(db, async (tx) => {
    const { home, station } = await lockHome(tx, homeId);
    const members = await loadMembers(tx, homeId);
    const grants = await tx.select().from(supportGrants).where(isOpenIn(homeId));
    await tx.delete(homes).where(eq(homes.id, homeId));
    await issueDefaultPlan(tx, station, home.timezone, clock.now());
    await sendSignals(tx, [
      ...members.map(({ user }): Signal => ({ kind: 'access', userId: user.id })),
      ...grants.flatMap(({ id: grantId, installerUserId: userId }): Signal[] =>
        userId ? [{ kind: 'grantRevoked', userId, homeId, grantId }] : [],
      ),
    ]);
  });
}
