import { z } from 'zod';
import { HOUR, localMinutes } from '../time';
import type { Moment } from './moment';

export const overheatingSchema = z.object({
  /** The highest recent target, sinking as slowly as the best-insulated room cools. */
  askedFor: z.number(),
  /** How long it has been far above that with no good reason. */
  lasted: z.number(),
  /** Set once that is too long, and moved on for as long as the room stays hot. */
  failingAt: z.number().nullable(),
});
type Overheating = z.infer<typeof overheatingSchema>;

export const NOT_OVERHEATING: Overheating = { askedFor: 0, lasted: 0, failingAt: null };

export interface HeatSources {
  timezone: string;
  outdoor: number | null;
  /** Some room has lately called for heat, so there is hot water to leak through a valve. */
  isHeatingWeather: boolean;
  /** The temperature of the coolest other room. */
  coolest: number | null;
}

const COOLING_PER_HOUR = 0.15;
const HOT = 23.5;
const EXCESS = 2.5;
const WARM_OUTSIDE = 15;
const PATIENCE = 6 * HOUR;
/** Between these hours it may be the sun, so they count for little. */
const SUN = { from: 9, until: 19, weight: 0.25 };
/** The boiler may rest all night, so that the room calls for heat each morning with nothing mended. */
const MENDED_AFTER = { calling: 18 * HOUR, idle: 36 * HOUR };

function isUnexplained(temp: number, around: HeatSources): boolean {
  const { isHeatingWeather, outdoor, coolest } = around;
  const standsOut = coolest === null || temp - coolest >= EXCESS;
  return isHeatingWeather && standsOut && (outdoor === null || outdoor < WARM_OUTSIDE);
}

export function followOverheating(
  before: Overheating,
  { at, elapsed, temp, target, wanted, systemMode }: Moment,
  around: HeatSources,
): Overheating {
  if (systemMode !== 'heating') return NOT_OVERHEATING;
  const sunk = before.askedFor - (COOLING_PER_HOUR * (elapsed ?? 0)) / HOUR;
  const askedFor = Math.max(target ?? 0, sunk);
  const isHot = temp >= Math.max(HOT, askedFor + EXCESS);

  if (before.failingAt !== null) {
    const mended = !isHot && at - before.failingAt >= MENDED_AFTER[wanted ? 'calling' : 'idle'];
    return { askedFor, lasted: 0, failingAt: mended ? null : isHot ? at : before.failingAt };
  }
  if (!isHot || !isUnexplained(temp, around)) return { ...NOT_OVERHEATING, askedFor };
  const hour = localMinutes(at, around.timezone) / 60;
  const weight = hour >= SUN.from && hour < SUN.until ? SUN.weight : 1;
  const lasted = before.lasted + weight * (elapsed ?? 0);
  return { askedFor, lasted, failingAt: lasted >= PATIENCE ? at : null };
}
