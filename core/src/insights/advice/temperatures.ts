import type { Schedule } from '../../contract';
import { minutesOf } from '../../time';
import { energySign } from '../demand';
import { sumBy } from '../numbers';
import type { Idea, ScheduleInUse } from './idea';

const HOURS_PER_WEEK = 7 * 24;
/** Past these a home stops being comfortable, or its walls get cold enough for mould. */
const LEVELS = {
  heating: { comfort: 'comfortHeat', eco: 'ecoHeat', comfortLimit: 19, ecoLimit: 16 },
  cooling: { comfort: 'comfortCool', eco: 'ecoCool', comfortLimit: 26, ecoLimit: 29 },
} as const;
const STEP = { comfort: 1, eco: 2 };

function comfortHours({ blocks }: Schedule): number {
  const comfort = blocks.filter(({ level }) => level === 'comfort');
  return sumBy(comfort, ({ start, end }) => minutesOf(end) - minutesOf(start)) / 60;
}

/** One step towards less energy, but not past the limit. Null if it is there already. */
function eased(temp: number, step: number, limit: number, sign: number): number | null {
  const leeway = sign * (temp - limit);
  return leeway > 0 ? temp - sign * Math.min(step, leeway) : null;
}

export function lowerComfort({ schedule, season }: ScheduleInUse): Idea | null {
  const { comfort, eco, comfortLimit } = LEVELS[season];
  const sign = energySign(season);
  const from = schedule[comfort];
  const to = eased(from, STEP.comfort, comfortLimit, sign);
  if (to === null) return null;
  // Eco may not use more energy than comfort.
  const ecoTemp = sign * (schedule[eco] - to) > 0 ? to : schedule[eco];
  return {
    advice: { kind: 'lowerComfort', from, to, hoursPerWeek: comfortHours(schedule) },
    after: { ...schedule, [comfort]: to, [eco]: ecoTemp },
  };
}

export function deepenEco({ schedule, season }: ScheduleInUse): Idea | null {
  const { eco, ecoLimit } = LEVELS[season];
  const from = schedule[eco];
  const to = eased(from, STEP.eco, ecoLimit, energySign(season));
  if (to === null) return null;
  return {
    advice: { kind: 'deepenEco', from, to, hoursPerWeek: HOURS_PER_WEEK - comfortHours(schedule) },
    after: { ...schedule, [eco]: to },
  };
}
