import type { Schedule } from '../../contract';
import { blocksPastEco, energySign, withLevelTemp } from '../../schedule';
import { minutesOf } from '../../time';
import { sumBy } from '../numbers';
import { HOURS_PER_WEEK } from '../target-series';
import type { Idea, ScheduleInUse } from './idea';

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

export function lowerComfort({ schedule, study: { season } }: ScheduleInUse): Idea | null {
  const { comfort, comfortLimit } = LEVELS[season];
  const sign = energySign(season);
  const from = schedule[comfort];
  const to = eased(from, STEP.comfort, comfortLimit, sign);
  if (to === null) return null;
  const temps = { ...schedule, ...withLevelTemp(schedule, season, 'comfort', to) };
  const blocks = schedule.blocks.map((block) => {
    const own = block[comfort];
    if (own === undefined) return block;
    return { ...block, [comfort]: eased(own, Math.abs(from - to), comfortLimit, sign) ?? own };
  });
  return {
    advice: { kind: 'lowerComfort', from, to, hoursPerWeek: comfortHours(schedule) },
    after: { ...temps, blocks: blocksPastEco(blocks, temps) },
  };
}

export function deepenEco({ schedule, study: { season } }: ScheduleInUse): Idea | null {
  const { eco, ecoLimit } = LEVELS[season];
  const from = schedule[eco];
  const to = eased(from, STEP.eco, ecoLimit, energySign(season));
  if (to === null) return null;
  return {
    advice: { kind: 'deepenEco', from, to, hoursPerWeek: HOURS_PER_WEEK - comfortHours(schedule) },
    after: { ...schedule, [eco]: to },
  };
}
