import { MAX_OPEN_GRANTS, type SupportGrant } from '@roomtide/core/contract';
import { HOUR, toIso } from '@roomtide/core/time';
import { desc, eq } from 'drizzle-orm';
import { only, type Queries } from '../../database/connection';
import type { Context } from '../../foundation/context';
import { changeHome } from '../../foundation/run-change';
import { type GrantRow, supportGrants } from '../../models/installer';
import { users } from '../../models/users';
import { conflict } from '../../refusal';
import { hashCode, randomCode } from '../auth/secrets';
import { isOpenIn } from './end-grants';

const LISTED = 20;

function grantView(grant: GrantRow, installer: SupportGrant['installer']): SupportGrant {
  return {
    id: grant.id,
    homeId: grant.homeId,
    state: grant.state,
    voided: grant.voided,
    createdAt: toIso(grant.createdAt),
    expiresAt: toIso(grant.expiresAt),
    endedAt: toIso(grant.endedAt),
    installerUserId: grant.installerUserId,
    installer,
  };
}

export async function listGrants(queries: Queries, homeId: string): Promise<SupportGrant[]> {
  const rows = await queries
    .select({
      grant: supportGrants,
      installer: { displayName: users.displayName, email: users.email },
    })
    .from(supportGrants)
    .leftJoin(users, eq(users.id, supportGrants.installerUserId))
    .where(eq(supportGrants.homeId, homeId))
    // Descending order puts nulls, the open grants, first.
    .orderBy(desc(supportGrants.endedAt), desc(supportGrants.createdAt))
    .limit(LISTED);
  return rows.map(({ grant, installer }) => grantView(grant, installer));
}

export async function createGrant(
  context: Context,
  homeId: string,
  hours: number,
): Promise<SupportGrant & { code: string }> {
  const code = randomCode(6);
  const codeHash = await hashCode(code);
  return changeHome(context, homeId, async (change) => {
    const { tx, now } = change;
    if ((await tx.$count(supportGrants, isOpenIn(homeId))) >= MAX_OPEN_GRANTS) {
      throw conflict('limit', `At most ${MAX_OPEN_GRANTS} codes can be active. Revoke one first.`);
    }
    const expiresAt = now + hours * HOUR;
    const values = { homeId, codeHash, createdAt: now, expiresAt };
    const grant = only(await tx.insert(supportGrants).values(values).returning());
    change.wake('support', expiresAt);
    return { ...grantView(grant, null), code };
  });
}
