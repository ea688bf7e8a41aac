/* eslint-disable @typescript-eslint/no-non-null-assertion -- parallel series of one length */
import type { SystemMode } from '../contract';
import { energySign } from '../schedule';
import { dayNumber } from '../time';
import { meanOfKnown } from './numbers';
import { unpackHours, type HourlyMeasure } from './packed-hours';
import type { RoomDay } from './room-day';

/** Output goes with the gap between water and room. These lie between floors' and radiators'. */
const RATING = { heating: { water: 45, room: 21 }, cooling: { water: 16, room: 25 } };
/** A room that stays this far short for so many hours of a day without running cannot run. */
const UNABLE = { degrees: 1, hours: 3 };
/** A clear sky makes the afternoon warmer than the night: W/m² at noon per degree of that. */
const NOON_SUN_PER_DEGREE = 95;
const SUN_BY_HOUR = Array.from({ length: 24 }, (_, hour) =>
  Math.max(0, Math.cos(((hour - 12) * Math.PI) / 10)),
);

/** Places in a study's days: from `from` and before `until`. */
export interface DayRange {
  from: number;
  until: number;
}

type Series<Name extends string> = Record<Name, Float32Array>;
type Measured = 'indoor' | 'outdoor' | 'sun' | 'output';

/**
 * A room hour by hour, from a Sunday on. `output` is the share of its emitter's rated power.
 * For cooling, temperatures and sun are negated, so that every rule can be written for heating.
 */
export interface RoomHours extends Series<Measured | 'target' | 'comfort'> {
  /** Each day's means, where half of it is known. */
  daily: Series<Measured>;
}

function rateOutput(open: Float32Array, indoor: Float32Array, season: SystemMode): void {
  const sign = energySign(season);
  const [water, room] = [sign * RATING[season].water, sign * RATING[season].room];
  for (let hour = 0; hour < open.length; hour += 1) {
    const gap = Math.max(0, water - (indoor[hour] || room));
    open[hour] = open[hour]! < 0 ? 0 : (open[hour]! * gap) / (water - room);
  }
}

/** Between two comfort periods the thriftier of their settings stands. */
function spreadComfort(comfort: Float32Array): void {
  let last = -1;
  for (let hour = 0; hour < comfort.length; hour += 1) {
    const next = comfort[hour]!;
    if (Number.isNaN(next)) continue;
    if (hour > last + 1) comfort.fill(Math.min(next, comfort[last] ?? next), last + 1, hour);
    last = hour;
  }
  comfort.fill(comfort[last] ?? NaN, last + 1);
}

function guessSun({ sun, outdoor }: Series<'sun' | 'outdoor'>, start: number): void {
  if (!Number.isNaN(meanOfKnown(sun, start, start + 24, 24))) return;
  const night =
    (meanOfKnown(outdoor, start, start + 5) + meanOfKnown(outdoor, start + 22, start + 24)) / 2;
  const swing = Math.max(0, meanOfKnown(outdoor, start + 12, start + 17) - night) || 0;
  for (let hour = 0; hour < 24; hour += 1) {
    if (Number.isNaN(sun[start + hour]))
      sun[start + hour] = NOON_SUN_PER_DEGREE * swing * SUN_BY_HOUR[hour]!;
  }
}

function wasUnable(
  { indoor, target, output }: Series<'indoor' | 'target' | 'output'>,
  start: number,
): boolean {
  let shortHours = 0;
  for (let hour = start; hour < start + 24; hour += 1) {
    if (output[hour]! > 0) return false;
    if (target[hour]! - indoor[hour]! > UNABLE.degrees) shortHours += 1;
  }
  return shortHours >= UNABLE.hours;
}

function dailyMeans(hours: Float32Array): Float32Array {
  const means = new Float32Array(hours.length / 24);
  for (let day = 0; day < means.length; day += 1) {
    means[day] = meanOfKnown(hours, 24 * day, 24 * day + 24, 12);
  }
  return means;
}

/** Each day in its place from `firstDay` on, with holes where none was recorded. */
export function placeDays(
  days: RoomDay[],
  firstDay: number,
  count: number,
): (RoomDay | undefined)[] {
  const placed = new Array<RoomDay | undefined>(count).fill(undefined);
  for (const day of days) {
    const place = dayNumber(day.date) - firstDay;
    if (place < count) placed[place] = day;
  }
  return placed;
}

export function roomHours(days: (RoomDay | undefined)[], season: SystemMode): RoomHours {
  const packed = days.map((day) => day?.hours);
  const inSeason = days.map((day) => (day?.season === season ? day.hours : undefined));
  const unpack = (measure: HourlyMeasure, from = packed): Float32Array =>
    unpackHours(from, measure, energySign(season));
  const hours = {
    indoor: unpack('indoor'),
    outdoor: unpack('outdoor'),
    sun: unpack('sun'),
    output: unpack('open'),
    target: unpack('target', inSeason),
    comfort: unpack('comfort', inSeason),
  };
  rateOutput(hours.output, hours.indoor, season);
  spreadComfort(hours.comfort);
  for (let start = 0; start < 24 * days.length; start += 24) {
    guessSun(hours, start);
    // With the boiler off or no valve, no other setting would have used anything either.
    if (wasUnable(hours, start)) hours.target.fill(NaN, start, start + 24);
  }
  return {
    ...hours,
    daily: {
      indoor: dailyMeans(hours.indoor),
      outdoor: dailyMeans(hours.outdoor),
      sun: dailyMeans(hours.sun),
      output: dailyMeans(hours.output),
    },
  };
}
