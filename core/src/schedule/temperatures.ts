import {
  type DayBlock,
  type Level,
  LIMITS,
  type RoomFacts,
  type ScheduleTemps,
  type SystemMode,
} from '../contract';
import { clamp } from '../rounding';
import { DEFAULT_SCHEDULE } from './defaults';

export const FROST_FLOOR = 7;

/** The field that holds a season's comfort temperature, in a schedule and in a block. */
export const COMFORT_FIELD = { heating: 'comfortHeat', cooling: 'comfortCool' } as const;

/** The target of a room that is paused or switched off, before its limits. */
export function restingTemp(systemMode: SystemMode): number | null {
  return systemMode === 'heating' ? FROST_FLOOR : null;
}

export function levelTemp(
  schedule: ScheduleTemps | null,
  systemMode: SystemMode,
  level: Level,
): number {
  const temps = schedule ?? DEFAULT_SCHEDULE;
  if (systemMode === 'heating') return level === 'comfort' ? temps.comfortHeat : temps.ecoHeat;
  return level === 'comfort' ? temps.comfortCool : temps.ecoCool;
}

/** A comfort block's own temperature where it has one, and otherwise its level's. */
export function blockTemp(
  schedule: ScheduleTemps,
  systemMode: SystemMode,
  block: DayBlock,
): number {
  return block[COMFORT_FIELD[systemMode]] ?? levelTemp(schedule, systemMode, block.level);
}

export function clampTarget(
  temp: number,
  { minTarget, maxTarget }: Pick<RoomFacts, 'minTarget' | 'maxTarget'>,
): number {
  return clamp(temp, minTarget, maxTarget);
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

/** +1 where a warmer room takes more energy, −1 where a cooler one does. */
export function energySign(season: SystemMode): 1 | -1 {
  return season === 'heating' ? 1 : -1;
}

/** Whether the first temperature takes more energy than the second. */
export function asksMore(systemMode: SystemMode, temp: number, than: number): boolean {
  return systemMode === 'heating' ? temp > than : temp < than;
}

export function mostAsking(systemMode: SystemMode, temps: number[]): number {
  return systemMode === 'heating' ? Math.max(...temps) : Math.min(...temps);
}

export function leastAsking(systemMode: SystemMode, temps: number[]): number {
  return systemMode === 'heating' ? Math.min(...temps) : Math.max(...temps);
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

/** Takes along the blocks whose own temperature eco has passed. */
export function blocksPastEco<Block extends DayBlock>(
  blocks: readonly Block[],
  { ecoHeat, ecoCool }: Pick<ScheduleTemps, 'ecoHeat' | 'ecoCool'>,
): Block[] {
  return blocks.map((block) => ({
    ...block,
    ...((block.comfortHeat ?? ecoHeat) < ecoHeat && { comfortHeat: ecoHeat }),
    ...((block.comfortCool ?? ecoCool) > ecoCool && { comfortCool: ecoCool }),
  }));
}
