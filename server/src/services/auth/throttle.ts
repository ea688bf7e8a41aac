import { MINUTE } from '@roomtide/core/time';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../../foundation/context';
import { Refusal } from '../../refusal';
import { hashToken } from './secrets';

export interface Allowance {
  name: string;
  tries: number;
  minutes: number;
}

/**
 * Counts one try for `subject` (an address, a user, a client), across all server processes.
 * Returns the way to give it back.
 */
export async function throttle(
  { db }: Context,
  allowance: Allowance,
  subject: string,
): Promise<() => Promise<unknown>> {
  const limiter = new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: allowance.name,
    points: allowance.tries,
    duration: allowance.minutes * 60,
  });
  try {
    await limiter.consume(hashToken(subject));
    return () => limiter.reward(hashToken(subject));
  } catch (outcome) {
    if (!(outcome instanceof RateLimiterRes)) throw outcome;
    const minutes = Math.max(1, Math.ceil(outcome.msBeforeNext / MINUTE));
    const wait = minutes > 90 ? `${Math.ceil(minutes / 60)} hours` : `${minutes} min`;
    throw new Refusal(429, 'too_many_tries', `Too many tries. Try again in ${wait}.`);
  }
}
