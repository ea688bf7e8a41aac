import { z } from 'zod';
import { DAY, HOUR, MINUTE } from '../time';

const measurementSchema = z.object({ temp: z.number(), measuredAt: z.number() });
type Measurement = z.infer<typeof measurementSchema>;

/** What is remembered of one thermometer. */
export const trustSchema = z.object({
  believed: measurementSchema.nullable(),
  /** What it has leapt to, until it either comes back or bears that out. */
  doubted: measurementSchema.nullable(),
  /** When its latest leaps began that were not borne out, oldest first. */
  leaps: z.array(z.number()),
});
export type Trust = z.infer<typeof trustSchema>;

export const UNTRIED: Trust = { believed: null, doubted: null, leaps: [] };

export interface Verdict {
  trust: Trust;
  /** The measurement to go by: this one, or for a while the last good one, and then none. */
  believed: Measurement | null;
  /** Its nonsense has lasted or keeps returning, so the household should hear of it. */
  faulty: boolean;
}

const COLDEST_ROOM = -30;
const HOTTEST_ROOM = 60;
/** Failing thermometers say exactly 0, so that is believed only of a room that was nearly there. */
const STEP_TO_ZERO = 1.5;
const BORNE_OUT_AFTER = 10 * MINUTE;
/** Long enough for a thermometer that speaks hourly to correct itself. */
const LONGEST_DOUBT = 75 * MINUTE;
const LEAPS_A_DAY = 3;
const MENDED_AFTER = 6 * HOUR;

/** 6° in a minute and 12° in an hour. The steepest step in recordings of real rooms is 3.2°. */
function largestStep(elapsed: number): number {
  return 5 + 7 * Math.sqrt(Math.max(0, elapsed) / HOUR);
}

function couldFollow(earlier: Measurement | null, { temp, measuredAt }: Measurement): boolean {
  if (temp < COLDEST_ROOM || temp > HOTTEST_ROOM) return false;
  if (!earlier) return temp !== 0;
  const limit = temp === 0 ? STEP_TO_ZERO : largestStep(measuredAt - earlier.measuredAt);
  return Math.abs(temp - earlier.temp) <= limit;
}

function isErratic(leaps: number[], now: number): boolean {
  const recent = leaps.filter((at) => now - at < DAY);
  return recent.length >= LEAPS_A_DAY && now - Math.max(...recent) < MENDED_AFTER;
}

/** A thermometer that is really in a draught goes on measuring from where it landed. */
function bearsOut({ doubted, leaps }: Trust, next: Measurement, now: number): boolean {
  if (!doubted || !couldFollow(null, doubted) || !couldFollow(doubted, next)) return false;
  const movesOn = next.temp !== doubted.temp && !isErratic(leaps, now);
  return movesOn || next.measuredAt - doubted.measuredAt >= BORNE_OUT_AFTER;
}

function follow(before: Trust, next: Measurement, now: number): Trust {
  const { believed, doubted, leaps } = before;
  if (couldFollow(believed, next)) return { believed: next, doubted: null, leaps };
  if (bearsOut(before, next, now)) {
    return { believed: next, doubted: null, leaps: leaps.slice(0, -1) };
  }
  if (!doubted) return { believed, doubted: next, leaps: [...leaps, now].slice(-LEAPS_A_DAY) };
  return doubted.temp === next.temp ? before : { ...before, doubted: next };
}

/** Judges what a thermometer says, before any offset. The same measurement may come many times. */
export function checkThermometer(
  before: Trust,
  { temp, measuredAt }: Measurement,
  now: number,
): Verdict {
  const trust = follow(before, { temp, measuredAt }, now);
  const lasting = trust.doubted !== null && now - Math.max(...trust.leaps) >= LONGEST_DOUBT;
  return {
    trust,
    believed: lasting ? null : trust.believed,
    faulty: lasting || isErratic(trust.leaps, now),
  };
}
