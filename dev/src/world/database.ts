import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';

/** What DATABASE_URL names or, given a name, another database on the same server. */
export function databaseUrl(name?: string): string {
  const user = encodeURIComponent(userInfo().username);
  const url = new URL(process.env.DATABASE_URL || `postgresql://${user}@localhost/roomtide_dev`);
  if (name) url.pathname = `/${name}`;
  return url.href;
}

async function runOnce(url: string, statement: string): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

export function administer(statement: string): Promise<pg.QueryResult> {
  return runOnce(databaseUrl('postgres'), statement);
}

export async function createDatabaseIfMissing(): Promise<void> {
  try {
    await runOnce(databaseUrl(), 'select');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== NO_SUCH_DATABASE) throw error;
    const name = decodeURIComponent(new URL(databaseUrl()).pathname.slice(1));
    await administer(`create database ${pg.escapeIdentifier(name)}`);
  }
}

/** Rejects where the database is read-only, or not this user's to change. */
export async function tryWriting(): Promise<void> {
  await runOnce(
    databaseUrl(),
    'begin; create schema trial; create table public.trial (); rollback',
  );
}

interface ScratchDatabase {
  name: string;
  url: string;
  drop(): Promise<unknown>;
}

export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `roomtide_test_${randomUUID().slice(0, 8)}`;
  await administer(`create database ${name}`);
  return {
    name,
    url: databaseUrl(name),
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
