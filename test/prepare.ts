import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { requireScratchDatabases } from '@roomtide/dev/preflight';

export const build = (workspace) =>
  promisify(execFile)(process.execPath, [join(import.meta.dirname, '..', workspace, 'build.js')]);

/** Runs once before the tests that need PostgreSQL or a production build. */
export default async function prepare() {
  await requireScratchDatabases().catch((obstacle) => {
    console.error(obstacle.message);
    process.exit(1);
  });
  await Promise.all([build('server'), build('station')]);
}
