import { z } from 'zod';
import type { SystemMode } from '../contract';
import { clamp } from '../rounding';
import { energySign } from '../schedule';
import { DAY, HOUR } from '../time';
import type { Moment } from './moment';

/**
 * How a room answers its valve. A level is a temperature in hundredths, negated in cooling, so that
 * it always rises toward the target.
 */
export const responseSchema = z.object({
  /** How long it has called, well short of its target, without gaining on `lowest`. */
  stall: z.object({ lasted: z.number(), lowest: z.number() }).nullable(),
  /** The longest that it has lately taken to answer: minutes for a radiator, hours for a floor. */
  slowest: z.number(),
  /** It is deaf to its valve until it shows otherwise. A lower target shows nothing. */
  failure: z
    .object({
      missed: z.number(),
      strainedAt: z.number(),
      climb: z.object({ at: z.number(), from: z.number() }).nullable(),
    })
    .nullable(),
});
type ValveResponse = z.infer<typeof responseSchema>;
type Failure = NonNullable<ValveResponse['failure']>;

/** A room that has not been seen to answer yet may have a slow floor. */
export const UNKNOWN_RESPONSE: ValveResponse = { stall: null, slowest: 2 * HOUR, failure: null };

/** A cooled floor is weak, and rightly falls behind through a sunny afternoon. */
const STALL_LIMITS: Record<SystemMode, { shortfall: number; patience: number }> = {
  heating: { shortfall: 150, patience: 2 * HOUR },
  cooling: { shortfall: 200, patience: 7 * HOUR },
};
const MOST_PATIENCE = 7 * HOUR;
const GAIN = 30;
const FORGETTING = 0.99;
const NEAR_ENOUGH = 50;
/** Faster than the sun alone warms a room. */
const CLIMB = { size: 200, within: 2 * HOUR };
/** After this long with nothing asked of the room, nobody can say whether the fault is still there. */
const UNTESTED_FOR = 2 * DAY;

function followFailure(failure: Failure, level: number, { at, wanted }: Moment): Failure | null {
  const { climb, missed, strainedAt } = failure;
  const climbing = climb && level > climb.from && at - climb.at <= CLIMB.within;
  const mended = level >= missed - NEAR_ENOUGH || (climbing && level - climb.from >= CLIMB.size);
  if (mended || at - strainedAt >= UNTESTED_FOR) return null;
  if (!wanted) return { ...failure, climb: null };
  return climbing ? failure : { ...failure, climb: { at, from: level } };
}

/** `excused`: something else is known to keep heat or cold from the room. */
export function followResponse(
  before: ValveResponse,
  moment: Moment,
  excused: boolean,
): ValveResponse {
  const { at, elapsed, temp, target, wanted, systemMode } = moment;
  const toLevel = (degrees: number): number => Math.round(degrees * 100 * energySign(systemMode));
  const level = toLevel(temp);
  const limits = STALL_LIMITS[systemMode];
  const failure = before.failure && followFailure(before.failure, level, moment);
  if (excused || !wanted || target === null || toLevel(target) - level < limits.shortfall) {
    return { ...before, stall: null, failure };
  }

  const lasted = before.stall && elapsed !== null ? before.stall.lasted + elapsed : 0;
  const lowest = Math.min(level, before.stall?.lowest ?? level);
  const gained = level - lowest >= GAIN;
  const stall = gained ? { lasted: 0, lowest: level } : { lasted, lowest };
  if (failure) return { ...before, stall, failure: { ...failure, strainedAt: at } };
  if (gained) return { stall, failure, slowest: Math.max(lasted, before.slowest * FORGETTING) };

  const patience = clamp(2 * before.slowest, limits.patience, MOST_PATIENCE);
  if (lasted < patience) return { ...before, stall, failure };
  return { ...before, stall, failure: { missed: toLevel(target), strainedAt: at, climb: null } };
}
