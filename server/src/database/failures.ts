import { DrizzleQueryError } from 'drizzle-orm';

/** Drizzle's wrapper quotes the query's parameters, which must not reach a log. */
export function withoutQuery(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export const LOCK_NOT_AVAILABLE = '55P03';
export const FOREIGN_KEY_VIOLATION = '23503';
export const CHECK_VIOLATION = '23514';

/** PostgreSQL's SQLSTATE, or the socket's own code. */
export function codeOf(thrown: unknown): string {
  const error = withoutQuery(thrown);
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

// Classes 08 (connection), 53 (resources) and 57 (shutdown or time-out), and a lock's time-out.
const OUTAGE_CODE =
  /^(08|53|55P03|57|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)/;
// pg raises these without a code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client has encountered a connection error)/;

export function isDatabaseOutage(thrown: unknown): boolean {
  const error = withoutQuery(thrown);
  if (!(error instanceof Error)) return false;
  return OUTAGE_MESSAGE.test(error.message) || OUTAGE_CODE.test(codeOf(error));
}
