import { type ApiErrorBody, LIMITS } from '@roomtide/core/contract';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { codeOf, FOREIGN_KEY_VIOLATION, isDatabaseOutage } from '../database/failures';
import { notFound, Refusal } from '../refusal';

/** Express and its body parser mark what they refuse with a 4xx status. */
function clientStatus(error: unknown): number | undefined {
  const status = error instanceof Error && 'status' in error ? Number(error.status) : NaN;
  return status >= 400 && status < 500 ? status : undefined;
}

export function toRefusal(err: unknown, log: Logger): Refusal {
  if (err instanceof Refusal) return err;
  const status = clientStatus(err);
  if (status === 413)
    return new Refusal(
      413,
      'too_large',
      `A request can be at most ${LIMITS.messageBytes / 1024} kB`,
    );
  if (status) return new Refusal(status, 'malformed', 'The request could not be read');
  // What the request refers to was deleted while it ran.
  if (codeOf(err) === FOREIGN_KEY_VIOLATION) return notFound();
  if (isDatabaseOutage(err)) {
    log.warn({ err }, 'database unavailable');
    return new Refusal(
      503,
      'unavailable',
      'Roomtide is unavailable for a moment. Your rooms keep following their schedules.',
    );
  }
  log.error({ err }, 'request failed');
  return new Refusal(500, 'server_error', 'Something went wrong on our side. Try again.');
}

export function answerErrors(log: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const { status, code, message, fields } = toRefusal(error, log);
    response.status(status).json({ code, message, fields } satisfies ApiErrorBody);
  };
}
