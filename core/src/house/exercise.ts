import { MINUTE, WEEK } from '../time';

/** Long enough for a wax actuator to open fully. */
const EXERCISE_TIME = 5 * MINUTE;

/** Opens each valve that has stood shut for a week, so that it does not seize. */
export class Exercise {
  private readonly startedAt = new Map<string, number>();

  /** `lastOpen` is by device id, and is kept up to date. */
  constructor(private readonly lastOpen: Record<string, number>) {}

  /** Whether the valve is to be open now. An exercise that `allowed` cuts short begins again later. */
  isDue(id: string, open: boolean, allowed: boolean, now: number): boolean {
    const { lastOpen } = this;
    const startedAt = this.startedAt.get(id);
    if (startedAt === undefined) {
      const last = open ? now : Math.min(lastOpen[id] ?? now, now);
      lastOpen[id] = last;
      if (!allowed || now - last < WEEK) return false;
      this.startedAt.set(id, now);
      return true;
    }
    const done = Math.abs(now - startedAt) >= EXERCISE_TIME;
    if (done) lastOpen[id] = now;
    // Until it has shut again, its being open is no sign of use.
    if (done || (!allowed && !open)) this.startedAt.delete(id);
    return allowed && !done;
  }
}
