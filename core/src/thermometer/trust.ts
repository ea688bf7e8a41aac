import { z } from 'zod';
import { DAY, HOUR, MINUTE } from '../time';

const measuredTempSchema = z.object({ temp: z.number(), measuredAt: z.number() });
type MeasuredTemp = z.infer<typeof measuredTempSchema>;

/** What is remembered of one thermometer. */
export const trustSchema = z.object({
  believed: measuredTempSchema.nullable(),
  /** When it last stood by that. In a still room this is hours after it was measured. */
  heldAt: z.number(),
  /** What it has leapt to, until it either comes back or bears that out. */
  doubted: measuredTempSchema.nullable(),
  /** When its latest leaps began that were not borne out, oldest first. */
  leaps: z.array(z.number()),
});
export type Trust = z.infer<typeof trustSchema>;

export const UNTRIED: Trust = { believed: null, heldAt: 0, doubted: null, leaps: [] };

export interface Verdict {
  trust: Trust;
  /** The measurement to go by: this one, or for a while the last good one, and then none. */
  believed: MeasuredTemp | null;
  /** Its nonsense has lasted or keeps returning, so the household should hear of it. */
  faulty: boolean;
}

const COLDEST_ROOM = -30;
const HOTTEST_ROOM = 60;
/** Failing thermometers say exactly 0, so that is believed only of a room that was nearly there. */
const STEP_TO_ZERO = 1.5;
const BORNE_OUT_AFTER = 10 * MINUTE;
const LONGEST_SLEEP = HOUR;
/** Long enough for the sleepiest thermometer to correct itself. */
const LONGEST_DOUBT = LONGEST_SLEEP + 15 * MINUTE;
const LEAPS_A_DAY = 3;
const MENDED_AFTER = 6 * HOUR;

/** 6° in a minute and 12° in an hour. The steepest step in recordings of real rooms is 3.2°. */
function largestStep(elapsed: number): number {
  return 5 + 7 * Math.sqrt(elapsed / HOUR);
}

/** `unseenFor`: how long the room has gone without a temperature that could be believed. */
function couldFollow(earlier: MeasuredTemp | null, next: MeasuredTemp, unseenFor = 0): boolean {
  const { temp, measuredAt } = next;
  if (temp < COLDEST_ROOM || temp > HOTTEST_ROOM) return false;
  if (!earlier) return temp !== 0;
  const sleptFor = Math.min(measuredAt - earlier.measuredAt, LONGEST_SLEEP);
  const limit = temp === 0 ? STEP_TO_ZERO : largestStep(Math.max(0, sleptFor, unseenFor));
  return Math.abs(temp - earlier.temp) <= limit;
}

function isErratic(leaps: number[], now: number): boolean {
  if (leaps.length < LEAPS_A_DAY) return false;
  const recent = leaps.filter((at) => now - at < DAY);
  return recent.length >= LEAPS_A_DAY && now - Math.max(...recent) < MENDED_AFTER;
}

/** A thermometer that is really in a draught goes on measuring from where it landed. */
function bearsOut({ doubted, leaps }: Trust, next: MeasuredTemp, now: number): boolean {
  if (!doubted || !couldFollow(null, doubted) || !couldFollow(doubted, next)) return false;
  const movesOn = next.temp !== doubted.temp && !isErratic(leaps, now);
  return movesOn || next.measuredAt - doubted.measuredAt >= BORNE_OUT_AFTER;
}

function follow(before: Trust, next: MeasuredTemp, now: number): Trust {
  const { believed, heldAt, doubted, leaps } = before;
  const taken = { believed: next, heldAt: now, doubted: null, leaps };
  if (couldFollow(believed, next, now - heldAt)) return taken;
  if (bearsOut(before, next, now)) return { ...taken, leaps: leaps.slice(0, -1) };
  if (!doubted) return { ...before, doubted: next, leaps: [...leaps, now].slice(-LEAPS_A_DAY) };
  return doubted.temp === next.temp ? before : { ...before, doubted: next };
}

/** Judges what a thermometer says, before any offset. The same measurement may come many times. */
export function checkThermometer(
  before: Trust,
  { temp, measuredAt }: MeasuredTemp,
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
