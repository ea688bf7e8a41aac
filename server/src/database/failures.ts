import { DrizzleQueryError } from 'drizzle-orm';

/** Drizzle's wrapper quotes the query's parameters, which must not reach a log. */
export function withoutQuery(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

// SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown), and the socket's own codes.
const OUTAGE_CODE =
  /^(08|53|57|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)/;
// pg raises these without a code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client has encountered a connection error)/;

export function isDatabaseOutage(thrown: unknown): boolean {
  const error = withoutQuery(thrown);
  if (!(error instanceof Error)) return false;
  return (
    OUTAGE_MESSAGE.test(error.message) || ('code' in error && OUTAGE_CODE.test(String(error.code)))
  );
}
