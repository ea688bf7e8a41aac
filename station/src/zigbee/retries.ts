import { MINUTE } from '@roomtide/core/time';

const FIRST_PAUSE = MINUTE;

/** Says when to try again: at once, after a minute, and then ever more slowly. */
export class Retries {
  private nextAt = -Infinity;
  private pause = FIRST_PAUSE;

  constructor(private readonly longestPause = 30 * MINUTE) {}

  /** Whether a try is due, which then counts as made. */
  take(now: number): boolean {
    if (now < this.nextAt) return false;
    this.nextAt = now + this.pause;
    this.pause = Math.min(2 * this.pause, this.longestPause);
    return true;
  }

  reset(): void {
    this.nextAt = -Infinity;
    this.pause = FIRST_PAUSE;
  }
}
