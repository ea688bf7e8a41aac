import type { Level, RoomFacts, ScheduleTemps, SystemMode } from '../contract';
import { DEFAULT_SCHEDULE } from './defaults';

export const FROST_FLOOR = 7;
const BOOST_DEGREES = 2;

export function levelTemp(
  schedule: ScheduleTemps | null,
  systemMode: SystemMode,
  level: Level,
): number {
  const temps = schedule ?? DEFAULT_SCHEDULE;
  if (systemMode === 'heating') return level === 'comfort' ? temps.comfortHeat : temps.ecoHeat;
  return level === 'comfort' ? temps.comfortCool : temps.ecoCool;
}

export function clampTarget(
  temp: number,
  { minTarget, maxTarget }: Pick<RoomFacts, 'minTarget' | 'maxTarget'>,
): number {
  return Math.min(maxTarget, Math.max(minTarget, temp));
}

export function boostTarget(facts: RoomFacts): number {
  const comfort = levelTemp(facts.schedule, facts.systemMode, 'comfort');
  const past = facts.systemMode === 'heating' ? BOOST_DEGREES : -BOOST_DEGREES;
  return clampTarget(comfort + past, facts);
}

/** Sets one temperature of a season, and takes the other along so that eco never uses more energy. */
export function withLevelTemp(
  { comfortHeat, ecoHeat, comfortCool, ecoCool }: ScheduleTemps,
  systemMode: SystemMode,
  level: Level,
  temp: number,
): Partial<ScheduleTemps> {
  if (systemMode === 'heating') {
    return level === 'comfort'
      ? { comfortHeat: temp, ecoHeat: Math.min(ecoHeat, temp) }
      : { comfortHeat: Math.max(comfortHeat, temp), ecoHeat: temp };
  }
  return level === 'comfort'
    ? { comfortCool: temp, ecoCool: Math.max(ecoCool, temp) }
    : { comfortCool: Math.min(comfortCool, temp), ecoCool: temp };
}
