import { isAboutHome, type RouteDefinition } from '@roomtide/core/contract';
import type { Request } from 'express';
import { type Queries, runNamed } from '../database/connection';
import { checkRole, type HomeCaller, type Session } from '../foundation/caller';
import type { Context } from '../foundation/context';
import { homeIdsOf } from '../foundation/members';
import { notFound, Refusal, signedOut } from '../refusal';
import { findSession, holdSession } from '../services/auth/sessions';
import { requireInstallerMode } from '../services/installer/session';
import { findSpeaker, type Speaker } from '../services/voice/links';

/** The column that leads from a path's `:id` to its home, by the path's first word. */
const HOME_COLUMN = { homes: 'id', rooms: 'home_id', schedules: 'home_id' };

function bearerToken(request: Request): string | undefined {
  return /^Bearer (\S+)$/i.exec(request.get('authorization') ?? '')?.[1];
}

async function requireSpeaker(context: Context, request: Request): Promise<Speaker> {
  const token = bearerToken(request);
  const speaker = token && (await findSpeaker(context, token));
  if (!speaker) throw new Refusal(401, 'not_linked', 'This token has expired or was revoked');
  return speaker;
}

async function requireSession(context: Context, request: Request): Promise<Session> {
  const token = bearerToken(request);
  const session = token && (await findSession(context, token));
  if (!session) throw signedOut();
  return session;
}

async function findStanding(
  queries: Queries,
  path: string,
  id: string | undefined,
  userId: string,
): Promise<Pick<HomeCaller, 'homeId' | 'role'> | undefined> {
  const table = path.split('/')[1] as keyof typeof HOME_COLUMN;
  const homeId = `found.${HOME_COLUMN[table]}`;
  const { rows } = await runNamed<Pick<HomeCaller, 'homeId' | 'role'>>(queries, {
    name: `standing_in_${table}`,
    text: `select ${homeId} as "homeId", memberships.role from ${table} as found
      left join memberships on memberships.home_id = ${homeId} and memberships.user_id = $2
      where found.id = $1`,
    values: [id, userId],
  });
  return rows[0];
}

async function applyRule(
  queries: Queries,
  now: number,
  route: RouteDefinition,
  session: Session,
  id: string | undefined,
): Promise<Session | HomeCaller> {
  if (!isAboutHome(route)) return session;
  const standing = await findStanding(queries, route.path, id, session.user.id);
  if (!standing) throw notFound();
  const caller = { ...session, ...standing };
  if (
    route.access === 'installer' ||
    (route.access === 'ownerOrInstaller' && caller.role !== 'owner')
  )
    await requireInstallerMode(queries, caller, now);
  else checkRole(route.access, caller);
  return caller;
}

/**
 * Enforces a route's access rule. Returns who is calling, and a context that enforces the rule
 * again under a home's lock, since the caller may sign out or be removed before it is theirs.
 */
export async function admit(
  context: Context,
  route: RouteDefinition,
  request: Request,
  id: string | undefined,
): Promise<{ context: Context; caller?: Session | HomeCaller | Speaker }> {
  if (route.access === 'public') return { context };
  if (route.access === 'assistant') {
    const speaker = await requireSpeaker(context, request);
    const confirmAccess = async (tx: Queries): Promise<void> => {
      if (!(await homeIdsOf(tx, speaker.userId)).includes(speaker.homeId)) throw notFound();
    };
    return { context: { ...context, confirmAccess }, caller: speaker };
  }
  const session = await requireSession(context, request);
  const confirmAccess = async (tx: Queries): Promise<void> => {
    if (!(await holdSession(tx, session.sessionId))) throw signedOut();
    await applyRule(tx, context.clock.now(), route, session, id);
  };
  return {
    context: { ...context, actor: session.user, confirmAccess },
    caller: await applyRule(context.db, context.clock.now(), route, session, id),
  };
}
