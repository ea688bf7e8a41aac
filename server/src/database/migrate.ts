import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MIGRATIONS_FOLDER } from '../paths';
import type { Database } from './connection';

/** Safe to run from several processes at once: the others wait, then find nothing to do. */
export async function migrateDatabase(db: Database): Promise<void> {
  // Not from the pool, whose query time limit would cut a long migration short.
  const client = new pg.Client({
    connectionString: db.$client.options.connectionString,
    connectionTimeoutMillis: 5000,
  });
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('roomtide migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER });
  } finally {
    await client.end();
  }
}
