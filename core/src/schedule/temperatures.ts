import {
  type Level,
  LIMITS,
  type RoomFacts,
  type ScheduleTemps,
  type SystemMode,
} from '../contract';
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

export function roundTarget(temp: number): number {
  return Math.round(temp / LIMITS.targetStep) * LIMITS.targetStep;
}

export function mayRun(
  room: Pick<RoomFacts, 'allowHeating' | 'allowCooling'>,
  systemMode: SystemMode,
): boolean {
  return systemMode === 'heating' ? room.allowHeating : room.allowCooling;
}

/** Without a schedule it counts from the manual target, where that asks for more than comfort. */
export function boostTarget(facts: RoomFacts): number {
  const { schedule, systemMode, manualTarget } = facts;
  const comfort = levelTemp(schedule, systemMode, 'comfort');
  const usual = schedule ? comfort : manualTarget;
  const boosted =
    systemMode === 'heating'
      ? Math.max(comfort, usual) + BOOST_DEGREES
      : Math.min(comfort, usual) - BOOST_DEGREES;
  return clampTarget(boosted, facts);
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
