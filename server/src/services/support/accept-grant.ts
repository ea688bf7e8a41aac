import { type AcceptGrant, MAX_INSTALLER_TRIES } from '@roomtide/core/contract';
import { and, eq, gte, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { HomeCaller, Session } from '../../foundation/caller';
import type { Context } from '../../foundation/context';
import type { HomeChange } from '../../foundation/home-change';
import { identify } from '../../foundation/identify';
import { loadMembers } from '../../foundation/members';
import { changeHome, changeHomeOfStation } from '../../foundation/run-change';
import { type GrantRow, supportGrants } from '../../models/installer';
import { Refusal } from '../../refusal';
import { codeMatches } from '../auth/secrets';
import { openInstallerMode } from '../installer/session';
import { notify } from '../notifications/notify';
import { endGrants, isOpenIn } from './end-grants';

/** One answer for every cause, so that it tells nothing about a serial. */
function wrongCode(): Refusal {
  const message = 'This code does not work with this serial. Check both, or ask for a new code.';
  return new Refusal(400, 'wrong_code', message, { code: message });
}

function isOpenTo(homeId: string, userId: string): SQL | undefined {
  const { state, installerUserId } = supportGrants;
  return and(isOpenIn(homeId), or(eq(state, 'pending'), eq(installerUserId, userId)));
}

/** Commits before the comparison, so guesses sent at once each use one up. */
function countTry({ tx, home }: HomeChange, userId: string): Promise<GrantRow[]> {
  return tx
    .update(supportGrants)
    .set({ tries: sql`${supportGrants.tries} + 1` })
    .where(isOpenTo(home.id, userId))
    .returning();
}

async function findMatch(tried: GrantRow[], code: string): Promise<GrantRow | undefined> {
  const usable = tried.filter(({ tries }) => tries <= MAX_INSTALLER_TRIES);
  for (const grant of usable.length > 0 ? usable : [undefined]) {
    if (await codeMatches(code, grant?.codeHash)) return grant;
  }
  return undefined;
}

async function bind(change: HomeChange, { user }: Session, grantId: string): Promise<void> {
  const { tx, home } = change;
  const isGrant = and(eq(supportGrants.id, grantId), isOpenTo(home.id, user.id));
  // It may have ended, or gone to another account, during the comparison.
  const [grant] = await tx.select().from(supportGrants).where(isGrant);
  if (!grant) throw wrongCode();
  await tx
    .update(supportGrants)
    .set({ state: 'accepted', installerUserId: user.id, tries: 0 })
    .where(isGrant);
  if (grant.state !== 'pending') return;
  await notify(change, {
    type: 'supportRequest',
    to: 'owner',
    title: 'Remote support started',
    body: `${identify(user)} used your support code and can now change the installer settings of ${home.name}.`,
  });
}

/** A right code for one grant was no guess at the others. */
async function giveTryBack({ tx }: HomeChange, tried: GrantRow[]): Promise<void> {
  const ids = tried.map(({ id }) => id);
  await tx
    .update(supportGrants)
    .set({ tries: sql`greatest(${supportGrants.tries} - 1, 0)` })
    .where(inArray(supportGrants.id, ids));
}

/** Puts the session into installer mode, and returns its standing in that home. */
export async function acceptGrant(
  context: Context,
  session: Session,
  { serial, code }: AcceptGrant,
): Promise<HomeCaller> {
  const userId = session.user.id;
  const tried =
    (await changeHomeOfStation(context, serial, (change) => countTry(change, userId))) ?? [];
  const grant = await findMatch(tried, code);
  if (!grant) {
    await changeHomeOfStation(context, serial, (change) =>
      endGrants(change, gte(supportGrants.tries, MAX_INSTALLER_TRIES), 'voided'),
    );
    throw wrongCode();
  }
  const { homeId } = grant;
  return changeHome(context, homeId, async (change) => {
    await giveTryBack(change, tried);
    await bind(change, session, grant.id);
    await openInstallerMode(change, session.sessionId, grant.id);
    const member = (await loadMembers(change.tx, homeId)).find(({ user }) => user.id === userId);
    return { ...session, homeId, role: member?.role ?? null };
  });
}
