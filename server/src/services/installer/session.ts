import { ACCESS_ENDED_MESSAGE, INSTALLER_IDLE_MINUTES } from '@roomtide/core/contract';
import { MINUTE } from '@roomtide/core/time';
import { and, eq } from 'drizzle-orm';
import type { Queries } from '../../database/connection';
import type { HomeCaller } from '../../foundation/caller';
import type { HomeChange } from '../../foundation/home-change';
import { type GrantRow, installerSessions, supportGrants } from '../../models/installer';
import { notFound, Refusal } from '../../refusal';

/** A phone is in installer mode for one home at a time. */
export async function openInstallerMode(
  { tx, home, now }: HomeChange,
  sessionId: string,
  grantId: string | null,
): Promise<void> {
  const opened = { homeId: home.id, grantId, lastActiveAt: now };
  await tx
    .insert(installerSessions)
    .values({ sessionId, ...opened })
    .onConflictDoUpdate({ target: installerSessions.sessionId, set: opened });
}

export async function closeInstallerMode(queries: Queries, sessionId: string): Promise<void> {
  await queries.delete(installerSessions).where(eq(installerSessions.sessionId, sessionId));
}

export async function noteActivity(
  queries: Queries,
  sessionId: string,
  now: number,
): Promise<void> {
  await queries
    .update(installerSessions)
    .set({ lastActiveAt: now })
    .where(eq(installerSessions.sessionId, sessionId));
}

/** Refuses unless the caller is in installer mode. Returns their grant, or null after a PIN. */
export async function requireInstallerMode(
  queries: Queries,
  { sessionId, homeId, role }: HomeCaller,
  now: number,
): Promise<GrantRow | null> {
  const [found] = await queries
    .select({ lastActiveAt: installerSessions.lastActiveAt, grant: supportGrants })
    .from(installerSessions)
    .leftJoin(supportGrants, eq(supportGrants.id, installerSessions.grantId))
    .where(and(eq(installerSessions.sessionId, sessionId), eq(installerSessions.homeId, homeId)));
  if (!found) {
    throw role ? new Refusal(403, 'installer_only', 'Enter installer mode first') : notFound();
  }
  const { grant, lastActiveAt } = found;
  const holds = grant ? grant.state === 'accepted' && grant.expiresAt > now : role === 'owner';
  if (!holds) throw new Refusal(403, 'access_ended', ACCESS_ENDED_MESSAGE);
  if (now - lastActiveAt >= INSTALLER_IDLE_MINUTES * MINUTE) {
    const message = `Installer mode closed after ${INSTALLER_IDLE_MINUTES} idle minutes`;
    throw new Refusal(403, 'installer_idle', message);
  }
  return grant;
}
