import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import { connectDatabase, migrateDatabase } from '@roomtide/server';
import pg from 'pg';

/** The address of another database on the server that DATABASE_URL names. */
export function databaseUrl(name) {
  const url = new URL(process.env.DATABASE_URL ?? `postgresql://${userInfo().username}@localhost`);
  url.pathname = `/${name}`;
  return url.href;
}

export async function administer(statement) {
  const client = new pg.Client(databaseUrl('postgres'));
  await client.connect();
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

/** An empty database of its own, migrated unless told otherwise. */
export async function createTestDatabase({ migrated = true } = {}) {
  const name = `roomtide_test_${randomUUID().slice(0, 8)}`;
  await administer(`create database ${name}`);
  const url = databaseUrl(name);
  const db = connectDatabase(url);
  if (migrated) await migrateDatabase(db);
  return {
    name,
    url,
    db,
    async drop() {
      await db.$client.end();
      await administer(`drop database ${name} with (force)`);
    },
  };
}
