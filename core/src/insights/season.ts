import type { SystemMode } from '../contract';
import type { RoomDay } from './room-day';

const MIN_RUNTIME_MINUTES = 30;

/** +1 where a warmer room takes more energy, −1 where a cooler one does. */
export function energySign(season: SystemMode): 1 | -1 {
  return season === 'heating' ? 1 : -1;
}

export function otherSeason(season: SystemMode): SystemMode {
  return season === 'heating' ? 'cooling' : 'heating';
}

export function runtimeOf(day: RoomDay, season: SystemMode): number {
  return season === 'heating' ? day.heatingMinutes : day.coolingMinutes;
}

export function daysOfSeason(days: RoomDay[], season: SystemMode): RoomDay[] {
  return days.filter((day) => runtimeOf(day, season) >= MIN_RUNTIME_MINUTES);
}
