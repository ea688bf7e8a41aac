import { MAX_INSTALLER_TRIES } from '@roomtide/core/contract';
import { DAY } from '@roomtide/core/time';
import { and, eq, isNull, lte, type SQL } from 'drizzle-orm';
import { type Duty, earliest } from '../../foundation/duty';
import type { HomeChange } from '../../foundation/home-change';
import { identify } from '../../foundation/identify';
import { supportGrants } from '../../models/installer';
import { users } from '../../models/users';
import { notFound } from '../../refusal';
import { notify } from '../notifications/notify';

const KEEP_ENDED = 90 * DAY;

const CAUSES = {
  expired: 'has expired.',
  revoked: 'was revoked.',
  voided: `was cancelled after ${MAX_INSTALLER_TRIES} wrong codes. You can create a new one.`,
};

export function isOpenIn(homeId: string): SQL | undefined {
  return and(eq(supportGrants.homeId, homeId), isNull(supportGrants.endedAt));
}

/** Ends those of the home's open grants that match, and tells the owner and their installers. */
export async function endGrants(
  change: HomeChange,
  which: SQL,
  cause: keyof typeof CAUSES,
): Promise<void> {
  const { tx, home, now } = change;
  const ending = await tx
    .select({ grant: supportGrants, installer: users })
    .from(supportGrants)
    .leftJoin(users, eq(users.id, supportGrants.installerUserId))
    .where(and(isOpenIn(home.id), which));
  for (const { grant, installer } of ending) {
    await tx
      .update(supportGrants)
      .set({
        state: cause === 'expired' ? cause : 'revoked',
        voided: cause === 'voided',
        endedAt: Math.min(now, grant.expiresAt),
      })
      .where(eq(supportGrants.id, grant.id));
    if (installer) {
      const userId = installer.id;
      change.signal({ kind: 'grantRevoked', userId, homeId: home.id, grantId: grant.id });
    }
    const subject = installer
      ? `Access to ${home.name} for ${identify(installer)}`
      : `A support code for ${home.name}`;
    await notify(change, {
      type: 'supportRequest',
      to: 'owner',
      names: installer ?? undefined,
      title: 'Remote support ended',
      body: `${subject} ${CAUSES[cause]}`,
    });
  }
}

/** Revoking one that has just ended is no error: the owner has what they wanted. */
export async function revokeGrant(change: HomeChange, grantId: string): Promise<void> {
  const isGrant = eq(supportGrants.id, grantId);
  const ofHome = eq(supportGrants.homeId, change.home.id);
  if ((await change.tx.$count(supportGrants, and(isGrant, ofHome))) === 0)
    throw notFound('This support code no longer exists');
  await endGrants(change, isGrant, 'revoked');
}

export const supportDuty: Duty = {
  async settle(change) {
    const { tx, home, now } = change;
    const ofHome = eq(supportGrants.homeId, home.id);
    await endGrants(change, lte(supportGrants.expiresAt, now), 'expired');
    await tx.delete(supportGrants).where(and(ofHome, lte(supportGrants.endedAt, now - KEEP_ENDED)));
    const kept = await tx.select().from(supportGrants).where(ofHome);
    return earliest(
      kept.map(({ expiresAt, endedAt }) => (endedAt === null ? expiresAt : endedAt + KEEP_ENDED)),
    );
  },
};
