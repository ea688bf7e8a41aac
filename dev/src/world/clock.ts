import type { Clock } from '@roomtide/core/time';

/** Runs at the speed of real time, some way ahead of it or behind. */
export class MovableClock implements Clock {
  constructor(public offset: number) {}

  now(): number {
    return Date.now() + this.offset;
  }
}
