import type { HomeChange } from './home-change';

export type DutyName =
  | 'modes'
  | 'holds'
  | 'commands'
  | 'delivery'
  | 'heartbeat'
  | 'windows'
  | 'geofence'
  | 'support'
  | 'weather'
  | 'insights'
  | 'upkeep';

/** Work that a home owes at a deadline. `HomeChange.wake` sets the deadline. */
export interface Duty {
  /** Does whatever is due at `change.now`, and returns its next deadline if it has one. */
  settle(change: HomeChange): Promise<number | null> | number | null;
  /** Slow or optional work, which only the ticker runs: never a request or a report. */
  background?: boolean;
}

export function earliest(instants: (number | null | undefined)[]): number | null {
  const known = instants.filter((instant) => typeof instant === 'number');
  return known.length > 0 ? Math.min(...known) : null;
}

/** The next of a home's own moments, one per `period`, so that homes do not all fall due together. */
export function nextStaggered(homeId: string, period: number, now: number): number {
  const offset = Number.parseInt(homeId.slice(-12), 16) % period;
  return (Math.floor((now - offset) / period) + 1) * period + offset;
}
