import type { RouteDefinition } from '@roomtide/core/contract';
import type { Request } from 'express';
import { runNamed } from '../database/connection';
import { checkRole, type HomeCaller, type Session } from '../foundation/caller';
import type { Context } from '../foundation/context';
import { notFound, Refusal } from '../refusal';
import { findSession } from '../services/auth/sessions';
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
  if (!session) throw new Refusal(401, 'signed_out', 'Sign in again');
  return session;
}

async function findStanding(
  { db }: Context,
  path: string,
  id: string | undefined,
  userId: string,
): Promise<Pick<HomeCaller, 'homeId' | 'role'> | undefined> {
  const table = path.split('/')[1] as keyof typeof HOME_COLUMN;
  const homeId = `found.${HOME_COLUMN[table]}`;
  const { rows } = await runNamed<Pick<HomeCaller, 'homeId' | 'role'>>(db, {
    name: `standing_in_${table}`,
    text: `select ${homeId} as "homeId", memberships.role from ${table} as found
      left join memberships on memberships.home_id = ${homeId} and memberships.user_id = $2
      where found.id = $1`,
    values: [id, userId],
  });
  return rows[0];
}

/** Enforces a route's access rule, and returns who is calling. */
export async function admit(
  context: Context,
  route: RouteDefinition,
  request: Request,
  id: string | undefined,
): Promise<Session | HomeCaller | Speaker | undefined> {
  if (route.access === 'public') return undefined;
  if (route.access === 'assistant') return requireSpeaker(context, request);
  const session = await requireSession(context, request);
  if (route.access === 'signedIn') return session;
  const standing = await findStanding(context, route.path, id, session.user.id);
  if (!standing) throw notFound();
  const caller = { ...session, ...standing };
  if (
    route.access === 'installer' ||
    (route.access === 'ownerOrInstaller' && caller.role !== 'owner')
  )
    await requireInstallerMode(context.db, caller, context.clock.now());
  else checkRole(route.access, caller);
  return caller;
}
