import { createScratchDatabase } from '@roomtide/dev/world/database';
import { connectDatabase, migrateDatabase } from '@roomtide/server';

/** An empty database of its own, migrated unless told otherwise. */
export async function createTestDatabase({ migrated = true } = {}) {
  const scratch = await createScratchDatabase();
  const db = connectDatabase(scratch.url);
  if (migrated) await migrateDatabase(db);
  return { ...scratch, db, drop: () => db.$client.end().then(scratch.drop) };
}
