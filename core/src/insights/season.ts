import type { SystemMode } from '../contract';
import type { RoomDay } from './room-day';

const MIN_RUNTIME_MINUTES = 30;

export function otherSeason(season: SystemMode): SystemMode {
  return season === 'heating' ? 'cooling' : 'heating';
}

export function runtimeOf(day: RoomDay, season: SystemMode): number {
  return season === 'heating' ? day.heatingMinutes : day.coolingMinutes;
}

export function daysOfSeason(days: RoomDay[], season: SystemMode): RoomDay[] {
  return days.filter((day) => runtimeOf(day, season) >= MIN_RUNTIME_MINUTES);
}
