import { createServer } from 'node:http';
import { closeNow, listenOnLoopback } from './listen';
import { Obstacle } from './obstacle';
import { createDatabaseIfMissing, databaseUrl } from './world/database';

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

export async function requireDatabase(): Promise<void> {
  const advice = 'set DATABASE_URL, like postgresql://user:password@localhost/roomtide_dev';
  await createDatabaseIfMissing().catch((cause: NodeJS.ErrnoException) => {
    if (cause instanceof TypeError)
      throw new Obstacle(`Not a database address: ${advice}`, { cause });
    const { host } = new URL(databaseUrl());
    const problem = `Cannot use PostgreSQL at ${host} (${cause.message || cause.code})`;
    throw new Obstacle(`${problem}. Start it, or ${advice}`, { cause });
  });
}
