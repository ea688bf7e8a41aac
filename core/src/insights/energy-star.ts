import { quantile, sum } from 'simple-statistics';
import type { SystemMode } from '../contract';
import { demandOf, fitDemand, usableDays, type DemandFit } from './demand';
import type { RuntimeDay } from './fill-gaps';

const BASELINE_QUANTILE = { heating: 0.9, cooling: 0.1 };
const MAX_OFFSET = 13.9;
const MAX_SCATTER = 0.6;

export interface EnergyStarResult<Day extends RuntimeDay> {
  days: Day[];
  fit: DemandFit;
  /** The comfort temperature that the room's own history shows. */
  baselineTemp: number;
  savingsPercent: number;
}

export function fitCounts({ offset, scatter }: DemandFit, minOffset = 0): boolean {
  return offset > minOffset && offset < MAX_OFFSET && scatter < MAX_SCATTER;
}

/** Runtime and baseline share the factor α, so their ratio is that of the two demands. */
export function savingsAtOffset(
  days: RuntimeDay[],
  season: SystemMode,
  offset: number,
  baselineTemp: number,
): number {
  const actual = sum(days.map((day) => demandOf(day, season, offset)));
  const baseline = sum(days.map((day) => demandOf(day, season, offset, baselineTemp)));
  return baseline > 0 ? 100 * (1 - actual / baseline) : 0;
}

function indoorTemps(days: RuntimeDay[]): number[] {
  const temps: number[] = [];
  for (const { indoor } of days) {
    // By index, since iterating boxes each of a year's numbers.
    for (let hour = 0; hour < indoor.length; hour += 1) {
      const temp = indoor[hour];
      if (typeof temp === 'number') temps.push(temp);
    }
  }
  return temps;
}

/** The ENERGY STAR method for connected thermostats. Null without a single usable day. */
export function energyStarSavings<Day extends RuntimeDay>(
  history: Day[],
  season: SystemMode,
): EnergyStarResult<Day> | null {
  const days = usableDays(history, season);
  if (days.length === 0) return null;
  const fit = fitDemand(days, season);
  const baselineTemp = quantile(indoorTemps(days), BASELINE_QUANTILE[season]);
  const savingsPercent = savingsAtOffset(days, season, fit.offset, baselineTemp);
  return { days, fit, baselineTemp, savingsPercent };
}
