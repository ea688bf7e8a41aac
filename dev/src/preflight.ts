import { createServer } from 'node:http';
import pg from 'pg';
import { closeNow, listenOnLoopback } from './listen';
import { Obstacle } from './obstacle';
import {
  createDatabaseIfMissing,
  createScratchDatabase,
  databaseUrl,
  tryWriting,
} from './world/database';

export async function requireFreePort(port: number): Promise<void> {
  const probe = createServer();
  await listenOnLoopback(probe, port).catch((cause: unknown) => {
    throw new Obstacle(
      `Port ${port} is taken. Set ROOMTIDE_PORT to the first of three free ports.`,
      {
        cause,
      },
    );
  });
  await closeNow(probe);
}

function nameTheSetting(cause: NodeJS.ErrnoException): never {
  const advice = 'DATABASE_URL, like postgresql://user:password@localhost/roomtide_dev';
  if (cause instanceof TypeError)
    throw new Obstacle(`Not a database address: set ${advice}`, { cause });
  const { host } = new URL(databaseUrl());
  const problem = `Cannot use PostgreSQL at ${host} (${cause.message || cause.code})`;
  const remedy = cause instanceof pg.DatabaseError ? 'Set' : 'Start it, or set';
  throw new Obstacle(`${problem}. ${remedy} ${advice}`, { cause });
}

export function requireDatabase(): Promise<void> {
  return createDatabaseIfMissing().then(tryWriting).catch(nameTheSetting);
}

export async function requireScratchDatabases(): Promise<void> {
  await createScratchDatabase()
    .then(({ drop }) => drop())
    .catch(nameTheSetting);
}
