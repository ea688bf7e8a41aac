import { sum } from 'simple-statistics';
import type { SystemMode } from '../contract';
import { fillGaps, type HourlyTemps, type RuntimeDay } from './fill-gaps';

const MIN_RUNTIME_MINUTES = 30;
const MAX_MISSING_HOURS = 2;
/** Wider than a fit that counts, so that a bad fit is seen as one instead of resting on a bound. */
const OFFSET_SEARCH = { from: -8, to: 22, step: 2, precision: 0.001 };

/** Minutes a day = `minutesPerDegree` × the day's demand at `offset`. ENERGY STAR's α and τ. */
export interface DemandFit {
  minutesPerDegree: number;
  /** How far sun, people and appliances lift the room above the outdoor temperature. */
  offset: number;
  /** The typical miss of one day, as a share of the mean runtime: CV(RMSE). */
  scatter: number;
}

/** +1 where a warmer room takes more energy, −1 where a cooler one does. */
export function energySign(season: SystemMode): 1 | -1 {
  return season === 'heating' ? 1 : -1;
}

export function runtimeOf(day: RuntimeDay, season: SystemMode): number {
  return (season === 'heating' ? day.heatingMinutes : day.coolingMinutes) ?? 0;
}

export function isNearlyComplete(temps: HourlyTemps): boolean {
  let missing = 0;
  for (const temp of temps) if (temp === null) missing += 1;
  return missing <= MAX_MISSING_HOURS;
}

/** The days that the method may use, with their short gaps filled. */
export function usableDays<Day extends RuntimeDay>(days: Day[], season: SystemMode): Day[] {
  return fillGaps(days).filter(
    (day) =>
      runtimeOf(day, season) >= MIN_RUNTIME_MINUTES &&
      (season === 'heating' ? day.coolingMinutes : day.heatingMinutes) === 0 &&
      isNearlyComplete(day.indoor) &&
      isNearlyComplete(day.outdoor),
  );
}

/** How much warmer the room was than the outdoors, in each hour where both are known. */
function leadsOf({ indoor, outdoor }: RuntimeDay, heldAt?: number): number[] {
  const leads: number[] = [];
  for (let hour = 0; hour < outdoor.length; hour += 1) {
    const inside = heldAt ?? indoor[hour];
    const outside = outdoor[hour];
    if (typeof inside === 'number' && typeof outside === 'number') leads.push(inside - outside);
  }
  return leads;
}

function degreeDays(leads: number[], sign: number, offset: number): number {
  let degreeHours = 0;
  for (let hour = 0; hour < leads.length; hour += 1) {
    const degrees = sign * ((leads[hour] ?? offset) - offset);
    if (degrees > 0) degreeHours += degrees;
  }
  return degreeHours / 24;
}

/** A day's demand in degree-days; with `heldAt`, as if the room had stayed at that temperature. */
export function demandOf(
  day: RuntimeDay,
  season: SystemMode,
  offset: number,
  heldAt?: number,
): number {
  return degreeDays(leadsOf(day, heldAt), energySign(season), offset);
}

export function fitDemand(days: RuntimeDay[], season: SystemMode): DemandFit {
  const runtimes = days.map((day) => runtimeOf(day, season));
  const total = sum(runtimes);
  const leads = days.map((day) => leadsOf(day));
  const sign = energySign(season);
  const demands = new Float64Array(days.length);
  const fitAt = (offset: number): DemandFit => {
    let totalDemand = 0;
    for (let day = 0; day < days.length; day += 1) {
      totalDemand += demands[day] = degreeDays(leads[day] ?? [], sign, offset);
    }
    const minutesPerDegree = totalDemand > 0 ? total / totalDemand : 0;
    let squaredMisses = 0;
    for (let day = 0; day < days.length; day += 1) {
      const miss = (runtimes[day] ?? 0) - minutesPerDegree * (demands[day] ?? 0);
      squaredMisses += miss * miss;
    }
    return { offset, minutesPerDegree, scatter: Math.sqrt(squaredMisses * days.length) / total };
  };
  const better = (a: DemandFit, b: DemandFit): DemandFit => (b.scatter < a.scatter ? b : a);

  const { from, to, step, precision } = OFFSET_SEARCH;
  let best = fitAt(from);
  for (let offset = from + step; offset <= to; offset += step) best = better(best, fitAt(offset));
  for (let reach = step / 2; reach > precision; reach /= 2) {
    best = [fitAt(best.offset - reach), fitAt(best.offset + reach)].reduce(better, best);
  }
  return best;
}
