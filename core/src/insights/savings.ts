import { standardDeviation } from 'simple-statistics';
import { MIN_USABLE_DAYS, type Savings, type SystemMode } from '../contract';
import { demandOf, runtimeOf } from './demand';
import {
  energyStarSavings,
  fitCounts,
  savingsAtOffset,
  type EnergyStarResult,
} from './energy-star';
import { withRange } from './estimate';
import { sumBy } from './numbers';
import type { RoomDay } from './room-day';

/**
 * What the method misses however many days it has. Sunny days are also mild ones, which skews the
 * offset; and a room that the sun or its thermostat carries past the target looks like a saving.
 */
const METHOD_ERROR = { offset: 1, points: 2.5, shareOfSavings: 0.1 };
/**
 * The method sees only days that were cooled, but a room kept at its coolest would need cooling on
 * many others. So the range reaches further up, by this share of the way to 100%.
 */
const UNSEEN_SHARE = { heating: 0, cooling: 0.25 };
/** Weather comes in spells, so only about every third day is news. */
const DAYS_PER_SPELL = 3;
/** The home has a figure once the rooms that have one make up this much of its runtime. */
const MIN_COUNTED_SHARE = 0.6;

export interface RoomSavings {
  savings: Savings;
  /** All of the period's runtime, usable or not. */
  minutes: number;
  /** Null where `savings` has no figure. */
  result: EnergyStarResult<RoomDay> | null;
  /** Made from enough days, whether or not its fit counts. */
  attempt?: EnergyStarResult<RoomDay>;
}

function halfWidthOf(result: EnergyStarResult<RoomDay>, season: SystemMode): number {
  const { days, fit, baselineTemp, savingsPercent } = result;
  const demands = days.map((day) => demandOf(day, season, fit.offset));
  const meanDemand = sumBy(demands, Number) / days.length;
  // The standard error of where a fitted line reaches zero: large when all days were alike.
  const fitError =
    ((fit.scatter * meanDemand) / Math.sqrt(days.length / DAYS_PER_SPELL)) *
    Math.hypot(1, meanDemand / Math.max(0.1, standardDeviation(demands)));
  const offsetError = Math.min(meanDemand / 2, Math.hypot(fitError, METHOD_ERROR.offset));
  const shifted = (by: number): number =>
    savingsAtOffset(days, season, fit.offset + by, baselineTemp);
  return Math.hypot(
    (shifted(offsetError) - shifted(-offsetError)) / 2,
    METHOD_ERROR.points,
    METHOD_ERROR.shareOfSavings * savingsPercent,
  );
}

function figureOf(percent: number, halfWidth: number, season: SystemMode): Savings {
  const above = halfWidth + UNSEEN_SHARE[season] * (100 - percent);
  return { status: 'ready', ...withRange(percent, halfWidth, above) };
}

export function roomSavings(days: RoomDay[], season: SystemMode): RoomSavings {
  const minutes = sumBy(days, (day) => runtimeOf(day, season));
  const without = (savings: Savings): RoomSavings => ({ savings, minutes, result: null });
  const result = energyStarSavings(days, season);
  if (!result || result.days.length < MIN_USABLE_DAYS) {
    return days.at(-1)?.outdoor.every((temp) => temp === null)
      ? without({ status: 'noOutdoor' })
      : without({ status: 'fewDays', usableDays: result?.days.length ?? 0 });
  }
  if (!fitCounts(result.fit)) return { ...without({ status: 'poorFit' }), attempt: result };
  const savings = figureOf(result.savingsPercent, halfWidthOf(result, season), season);
  return { savings, minutes, result, attempt: result };
}

/** The minutes saved on each usable day. They add up to the room's figure. */
export function savedByDay(
  { days, fit, baselineTemp }: EnergyStarResult<RoomDay>,
  season: SystemMode,
): { date: string; minutes: number }[] {
  return days.map((day) => ({
    date: day.date,
    minutes:
      fit.minutesPerDegree *
      (demandOf(day, season, fit.offset, baselineTemp) - demandOf(day, season, fit.offset)),
  }));
}

export function homeSavings(rooms: RoomSavings[], season: SystemMode): Savings {
  const counted = rooms.flatMap(({ savings, result, minutes }) => {
    if (savings.status !== 'ready' || !result) return [];
    const { days, savingsPercent } = result;
    const baseline = sumBy(days, (day) => runtimeOf(day, season)) / (1 - savingsPercent / 100);
    return { minutes, baseline, savingsPercent, halfWidth: savings.percent - savings.low };
  });
  const share = sumBy(counted, (room) => room.minutes) / sumBy(rooms, (room) => room.minutes);
  if (!(share >= MIN_COUNTED_SHARE)) {
    const [busiest] = rooms.filter(({ result }) => !result).sort((a, b) => b.minutes - a.minutes);
    return busiest?.savings ?? { status: 'fewDays', usableDays: 0 };
  }
  const baseline = sumBy(counted, (room) => room.baseline);
  const percent = sumBy(counted, (room) => room.baseline * room.savingsPercent) / baseline;
  // Rooms share their weather and the method's faults, so their errors add instead of cancelling.
  const halfWidth = sumBy(counted, (room) => room.baseline * room.halfWidth) / baseline;
  return figureOf(percent, halfWidth, season);
}
