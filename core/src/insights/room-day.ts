import { DAMP_HUMIDITY, ON_TARGET_DEGREES, type Reason, type SystemMode } from '../contract';
import { THERMAL_STEP, type ThermalReading } from '../thermal';
import { MINUTE, dateOfDayNumber, localDayNumber, localMinutes } from '../time';
import { energySign } from './demand';
import type { HourlyTemps, RuntimeDay } from './fill-gaps';
import { roundTo } from '../rounding';
import { meanOfKnown, sumBy } from './numbers';

export const READING_MINUTES = THERMAL_STEP / MINUTE;
/** These follow the weather or a window, so they say nothing about what the household chose. */
const UNCHOSEN: Reason[] = ['window', 'earlyStart', 'warmOnTime'];
const COMFORT: Reason[] = ['comfort', 'party', 'manual'];

export interface InsightReading extends Omit<ThermalReading, 'temp'> {
  temp: number | null;
  target: number | null;
  humidity: number | null;
}

export interface Airing {
  minutes: number;
  /** How far the temperature fell, in °C. Negative where it rose. */
  fall: number;
}

/** `start` and `end` are minutes after midnight. */
export interface HeldSpan {
  start: number;
  end: number;
  temp: number;
}

/** All that insights need of one room's local day. Hourly values go by the clock: always 24. */
export interface RoomDay extends RuntimeDay {
  season: SystemMode;
  target: HourlyTemps;
  recordedMinutes: number;
  comfortMinutes: number;
  onTargetMinutes: number;
  dampMinutes: number;
  /** In Away or Holiday. */
  absentMinutes: number;
  airings: Airing[];
  holds: HeldSpan[];
}

interface Run {
  first: InsightReading;
  last: InsightReading;
  /** The index of `first`. */
  from: number;
  length: number;
}

/** Cuts readings wherever the key changes. */
function runsOf(readings: InsightReading[], keyOf: (reading: InsightReading) => unknown): Run[] {
  const runs: Run[] = [];
  let run: Run | undefined;
  let runKey: unknown;
  readings.forEach((reading, from) => {
    const key = keyOf(reading);
    if (!run || key !== runKey)
      runs.push((run = { first: reading, last: reading, from, length: 0 }));
    runKey = key;
    run.last = reading;
    run.length += 1;
  });
  return runs;
}

function airingsIn(readings: InsightReading[]): Airing[] {
  return runsOf(readings, ({ reason }) => reason === 'window')
    .filter(({ first }) => first.reason === 'window')
    .map(({ first, last, from, length }) => {
      // A window is noticed some minutes after it was opened.
      const before = (readings[from - 2] ?? first).temp;
      const fall = before === null || last.temp === null ? 0 : roundTo(before - last.temp, 1);
      return { minutes: length * READING_MINUTES, fall };
    });
}

function holdsIn(readings: InsightReading[], timezone: string): HeldSpan[] {
  const unpaused = readings.filter(({ reason }) => reason !== 'window');
  return runsOf(unpaused, ({ reason, target }) => reason === 'hold' && target).flatMap(
    ({ first, last }) => {
      if (first.reason !== 'hold' || first.target === null) return [];
      const end = localMinutes(last.at, timezone) + READING_MINUTES;
      return { start: localMinutes(first.at, timezone), end, temp: first.target };
    },
  );
}

function summariseDay(
  readings: InsightReading[],
  timezone: string,
): Omit<RoomDay, 'date' | 'season'> {
  const hours = Array.from({ length: 24 }, (): InsightReading[] => []);
  let chosen: number | null = null;
  for (const reading of readings) {
    const isChosen = !UNCHOSEN.includes(reading.reason);
    if (isChosen) chosen = reading.target;
    const hour = Math.floor(localMinutes(reading.at, timezone) / 60);
    hours[hour]?.push(isChosen ? reading : { ...reading, target: chosen });
  }
  const hourly = (field: 'temp' | 'outdoor' | 'target', decimals: number): HourlyTemps =>
    hours.map((hour) => {
      const mean = meanOfKnown(hour.map((reading) => reading[field]));
      return mean === null ? null : roundTo(mean, decimals);
    });
  const activeMinutes = (season: SystemMode): number =>
    Math.round(sumBy(readings, (one) => (one.systemMode === season ? one.activeSeconds : 0)) / 60);
  const shortfalls = readings.flatMap(({ temp, target, reason, systemMode }) =>
    COMFORT.includes(reason) && temp !== null && target !== null
      ? energySign(systemMode) * (target - temp)
      : [],
  );
  const onTarget = shortfalls.filter((degrees) => degrees <= ON_TARGET_DEGREES);
  const absent = readings.filter(({ reason }) => reason === 'away' || reason === 'holiday');
  const damp = readings.filter(({ humidity }) => (humidity ?? 0) > DAMP_HUMIDITY);

  return {
    heatingMinutes: activeMinutes('heating'),
    coolingMinutes: activeMinutes('cooling'),
    indoor: hourly('temp', 2),
    outdoor: hourly('outdoor', 1),
    target: hourly('target', 1),
    recordedMinutes: readings.length * READING_MINUTES,
    comfortMinutes: shortfalls.length * READING_MINUTES,
    onTargetMinutes: onTarget.length * READING_MINUTES,
    dampMinutes: damp.length * READING_MINUTES,
    absentMinutes: absent.length * READING_MINUTES,
    airings: airingsIn(readings),
    holds: holdsIn(readings, timezone),
  };
}

/** Folds one room's readings, oldest first, into the local days that have any. */
export function summariseDays(readings: InsightReading[], timezone: string): RoomDay[] {
  return runsOf(readings, ({ at }) => localDayNumber(at, timezone)).map(
    ({ last, from, length }) => ({
      date: dateOfDayNumber(localDayNumber(last.at, timezone)),
      season: last.systemMode,
      ...summariseDay(readings.slice(from, from + length), timezone),
    }),
  );
}
