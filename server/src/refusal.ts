import type { ErrorCode } from '@roomtide/core/contract';

/** An answer that a person can act on. Anything else that is thrown is the server's own fault. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export function invalid(fields: Record<string, string>): Refusal {
  return new Refusal(400, 'invalid', Object.values(fields)[0] ?? 'Check what you entered', fields);
}

export function signedOut(): Refusal {
  return new Refusal(401, 'signed_out', 'Sign in again');
}

export function notFound(message = 'This no longer exists'): Refusal {
  return new Refusal(404, 'not_found', message);
}

export function homeGone(): Refusal {
  return notFound('This home no longer exists');
}

export function conflict(code: ErrorCode, message: string): Refusal {
  return new Refusal(409, code, message);
}
