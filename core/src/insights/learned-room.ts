import type { SystemMode, ThermalModel } from '../contract';
import { driveOf } from '../thermal/model';
import { MINUTES_PER_DAY } from '../time';
import type { DemandFit } from './demand';
import { fitCounts } from './energy-star';
import type { RoomHistory } from './history';
import { meanOfKnown } from './numbers';
import type { RoomDay } from './room-day';
import type { RoomSavings } from './savings';
import { typicalWeather, type TypicalWeather } from './what-if';

/** A warm room that also heats its neighbours fits below zero, and still follows the weather. */
const MIN_OFFSET = -5;

/** A room that is known well enough to try other settings on it. */
export interface LearnedRoom {
  room: RoomHistory;
  model: ThermalModel;
  fit: DemandFit;
  /** The usable days of the last 12 months, and their weather. */
  seasonDays: RoomDay[];
  weather: TypicalWeather;
}

/**
 * A fortnight shows well how fast a room answers, but poorly how its needs follow the weather.
 * So the model keeps its dynamics and takes its energy balance from the whole season's fit.
 */
function balancedForSeason(model: ThermalModel, fit: DemandFit, days: RoomDay[]): ThermalModel {
  const usualTemp = meanOfKnown(days.map(({ indoor }) => meanOfKnown(indoor))) ?? model.state.temp;
  const dutyPerDegree = fit.minutesPerDegree / MINUTES_PER_DAY;
  const loss = Math.abs(model.power) * driveOf(dutyPerDegree, usualTemp, model.systemMode);
  return { ...model, loss, gains: [loss * fit.offset] };
}

export function learnRoom(
  room: RoomHistory,
  { attempt }: RoomSavings,
  season: SystemMode,
): LearnedRoom | null {
  const model = room.thermal[season];
  if (!model || !attempt || !fitCounts(attempt.fit, MIN_OFFSET)) return null;
  const { fit, days } = attempt;
  const weather = typicalWeather(days);
  return { room, model: balancedForSeason(model, fit, days), fit, seasonDays: days, weather };
}
