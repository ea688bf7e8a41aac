import { DAY, MINUTE, instantOnDay, weekdayOfDayNumber } from '@roomtide/core/time';
import type { Activity, WindowPosition } from './physics';
import { deriveSeed, noiseAt, randomAt } from './random';

/** Where the simulated weather is, and the clock that its people live by. */
export const HOUSE_TIMEZONE = 'Europe/Berlin';
export const WORKDAYS = [1, 2, 3, 4, 5];
export const WEEKEND = [0, 6];

/** Something that happens in a room at about the same time of day. */
export interface Habit extends Partial<Activity> {
  /** On the house's clock: 18.5 is 18:30. */
  hour: number;
  minutes: number;
  /** Sunday is 0. Every day if left out. */
  days?: number[];
  /** January is 1. All year if left out. */
  months?: number[];
  /** The share of those days on which it happens. */
  chance?: number;
  /** Standard deviation of the start, in minutes. With 0 the length is exact too. */
  jitter?: number;
}

export interface Happening extends Partial<Activity> {
  from: number;
  to: number;
}

const DEFAULT_JITTER = 20;
const OPENNESS: Record<WindowPosition, number> = { closed: 0, tilted: 1, wide: 2 };

function happeningsOn(habits: Habit[], seed: number, day: number): Happening[] {
  const month = new Date(day * DAY).getUTCMonth() + 1;
  return habits.flatMap((habit, index) => {
    const { hour, minutes, days, months, chance = 1, jitter = DEFAULT_JITTER, ...activity } = habit;
    const luck = deriveSeed(deriveSeed(seed, index), day);
    const due =
      (days?.includes(weekdayOfDayNumber(day)) ?? true) && (months?.includes(month) ?? true);
    if (!due || randomAt(luck, -1) >= chance) return [];
    const start = Math.round(hour * 60 + jitter * noiseAt(luck, 0));
    const from = instantOnDay(day, start, HOUSE_TIMEZONE);
    const stretch = jitter === 0 ? 1 : 0.8 + 0.4 * randomAt(luck, -2);
    return { ...activity, from, to: from + Math.round(minutes * stretch) * MINUTE };
  });
}

/** Tells what is going on in a room at any instant. `once` adds single events to the habits. */
export function createRoutine(
  habits: Habit[],
  seed: number,
  once: Happening[] = [],
): (at: number) => Activity {
  let day = NaN;
  let nearby: Happening[] = [];
  let current: Activity;
  let validFrom = Infinity;
  let validTo = -Infinity;

  return (at) => {
    if (at >= validFrom && at < validTo) return current;
    if (day !== Math.floor(at / DAY)) {
      day = Math.floor(at / DAY);
      nearby = [day - 1, day, day + 1]
        .flatMap((each) => happeningsOn(habits, seed, each))
        .concat(once)
        .filter(({ from, to }) => to > day * DAY && from < (day + 1) * DAY);
    }

    current = { heat: 0, moisture: 0, window: 'closed' };
    validFrom = at;
    validTo = (day + 1) * DAY;
    for (const { from, to, heat = 0, moisture = 0, window = 'closed' } of nearby) {
      if (to <= at) continue;
      validTo = Math.min(validTo, from > at ? from : to);
      if (from > at) continue;
      current.heat += heat;
      current.moisture += moisture;
      if (OPENNESS[window] > OPENNESS[current.window]) current.window = window;
    }
    return current;
  };
}
