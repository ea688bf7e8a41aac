import { isDatabaseOutage, withoutQuery } from '../database/failures';

/** Runs an entry point, and turns a failure into a plain message and exit code 1. */
export async function runCommand(failure: string, command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (thrown) {
    const error = withoutQuery(thrown);
    const hint = isDatabaseOutage(error) ? 'PostgreSQL does not answer at DATABASE_URL. ' : '';
    console.error(`${failure}:\n${hint}${error instanceof Error ? error.message : String(error)}`);
    process.exit(1);
  }
}
