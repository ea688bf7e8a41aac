import { LIMITS, type User } from '@roomtide/core/contract';
import { DAY, toIso } from '@roomtide/core/time';
import { capitalise } from '@roomtide/core/words';
import { eq, sql } from 'drizzle-orm';
import { only, prepared, type Queries } from '../../database/connection';
import type { Session } from '../../foundation/caller';
import { changeUser } from '../../foundation/change-user';
import type { Context } from '../../foundation/context';
import { sessions, type UserRow, users } from '../../models/users';
import { hashToken, randomToken } from './secrets';

/** Counted from the last use. It outlasts the longest holiday. */
const SESSION_LIFETIME = 400 * DAY;

export function userView({ id, email, displayName, createdAt }: UserRow): User {
  return { id, email, displayName, createdAt: toIso(createdAt) };
}

/** "anna.berg+home@…" becomes "Anna Berg", until the user picks a name. */
function nameFromAddress(email: string): string {
  const words = email
    .replace(/[+@].*/, '')
    .split(/[._-]+/)
    .filter(Boolean);
  const name = words.map(capitalise).join(' ');
  return name.slice(0, LIMITS.nameLength) || 'Someone';
}

/** Signs in whoever has proved to hold the address, creating their account the first time. */
export async function openSession(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  email: string,
): Promise<{ token: string; user: User }> {
  const user = only(
    await db
      .insert(users)
      .values({ email, displayName: nameFromAddress(email), createdAt: clock.now() })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning(),
  );
  const token = randomToken();
  await db.insert(sessions).values({
    userId: user.id,
    tokenHash: hashToken(token),
    expiresAt: clock.now() + SESSION_LIFETIME,
  });
  return { token, user: userView(user) };
}

const SESSION = { sessionId: sessions.id, expiresAt: sessions.expiresAt, user: users };

const sessionByToken = prepared((queries) =>
  queries
    .select(SESSION)
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('session_by_token'),
);

// The user first, as when an account is deleted, so that the two cannot deadlock.
const heldSession = prepared((queries) =>
  queries
    .select(SESSION)
    .from(users)
    .innerJoin(sessions, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .for('key share')
    .prepare('hold_session'),
);

/** Finds a session that has not been ended, and keeps it so for the rest of the transaction. */
export async function holdSession(
  queries: Queries,
  sessionId: string,
): Promise<Session | undefined> {
  return (await heldSession(queries).execute({ sessionId }))[0];
}

export async function findSession(
  { db, clock }: Context,
  token: string,
): Promise<Session | undefined> {
  const [session] = await sessionByToken(db).execute({ tokenHash: hashToken(token) });
  if (!session || session.expiresAt <= clock.now()) return undefined;
  const expiresAt = clock.now() + SESSION_LIFETIME;
  if (expiresAt - session.expiresAt < DAY) return session;
  await db.update(sessions).set({ expiresAt }).where(eq(sessions.id, session.sessionId));
  return { ...session, expiresAt };
}

export async function endSession({ db }: Context, { sessionId, user }: Session): Promise<void> {
  await changeUser(db, user.id, (tx) => tx.delete(sessions).where(eq(sessions.id, sessionId)));
}
