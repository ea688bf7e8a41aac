import {
  DAMP_HUMIDITY,
  DEFAULT_HUMIDITY_LIMIT,
  ON_TARGET_DEGREES,
  READING_SPAN,
} from '../contract';
import type { Reason, SystemMode } from '../contract';
import type { FoldedReading } from '../readings';
import { roundTo } from '../rounding';
import { energySign } from '../schedule';
import { MINUTE, SECOND, dateOfDayNumber, localDayNumber, localMinutes } from '../time';
import { meanBy, sumBy } from './numbers';
import { packHours, type HourlyMeasure } from './packed-hours';

const READING_MINUTES = READING_SPAN / MINUTE;
/** These follow the weather or a window, so they say nothing about what the household chose. */
const UNCHOSEN: Reason[] = ['window', 'earlyStart', 'warmOnTime'];
const STOPPED: Reason[] = ['window', 'off'];
const COMFORT: Reason[] = ['comfort', 'party', 'manual'];

/** Cooling stays paused until the air is somewhat under the limit. */
const TOO_HUMID = DEFAULT_HUMIDITY_LIMIT - 2;

export type InsightReading = Omit<FoldedReading, 'roomId' | 'samples'>;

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

/** All that insights need of one room's local day. */
export interface RoomDay {
  date: string;
  season: SystemMode;
  hours: Uint8Array;
  heatingMinutes: number;
  coolingMinutes: number;
  recordedMinutes: number;
  /** Recorded, but the devices did not say whether they ran. */
  unknownMinutes: number;
  /** The part of the heating and cooling minutes that is an estimate. */
  estimatedMinutes: number;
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

function meanOf(
  readings: InsightReading[],
  valueOf: (reading: InsightReading) => number | null,
): number {
  const known = readings.map(valueOf).filter((value) => value !== null);
  return meanBy(known, Number);
}

function openShare({ openSeconds, activeSeconds, systemMode }: InsightReading): number | null {
  const seconds = openSeconds ?? activeSeconds;
  return seconds === null ? null : (energySign(systemMode) * seconds * SECOND) / READING_SPAN;
}

function isStopped({ reason, systemMode, humidity, activeSeconds }: InsightReading): boolean {
  const wouldSweat = systemMode === 'cooling' && (humidity ?? 0) >= TOO_HUMID && !activeSeconds;
  return wouldSweat || STOPPED.includes(reason);
}

function summariseHour(readings: InsightReading[]): Record<HourlyMeasure, number> {
  const wasStopped = readings.some(isStopped);
  return {
    indoor: meanOf(readings, ({ temp }) => temp),
    outdoor: meanOf(readings, ({ outdoor }) => outdoor),
    sun: meanOf(readings, ({ sun }) => sun),
    target: wasStopped ? NaN : meanOf(readings, ({ target }) => target),
    comfort: readings.findLast(({ reason }) => COMFORT.includes(reason))?.target ?? NaN,
    open: meanOf(readings, openShare),
  };
}

function hoursOf(readings: InsightReading[], timezone: string): Uint8Array {
  const hours = Array.from({ length: 24 }, (): InsightReading[] => []);
  let chosen: number | null = null;
  for (const reading of readings) {
    const isChosen = !UNCHOSEN.includes(reading.reason);
    if (isChosen) chosen = reading.target;
    const hour = Math.floor(localMinutes(reading.at, timezone) / 60);
    hours[hour]?.push(isChosen ? reading : { ...reading, target: chosen ?? reading.target });
  }
  return packHours(hours.map(summariseHour));
}

function summariseDay(
  readings: InsightReading[],
  timezone: string,
): Omit<RoomDay, 'date' | 'season'> {
  const minutesWhere = (holds: (reading: InsightReading) => boolean): number =>
    readings.filter(holds).length * READING_MINUTES;
  const activeWhere = (holds: (reading: InsightReading) => boolean): number =>
    Math.round(sumBy(readings.filter(holds), (one) => one.activeSeconds ?? 0) / 60);
  const shortfalls = readings.flatMap(({ temp, target, reason, systemMode }) =>
    COMFORT.includes(reason) && temp !== null && target !== null
      ? energySign(systemMode) * (target - temp)
      : [],
  );
  const onTarget = shortfalls.filter((degrees) => degrees <= ON_TARGET_DEGREES);

  return {
    hours: hoursOf(readings, timezone),
    heatingMinutes: activeWhere(({ systemMode }) => systemMode === 'heating'),
    coolingMinutes: activeWhere(({ systemMode }) => systemMode === 'cooling'),
    recordedMinutes: readings.length * READING_MINUTES,
    unknownMinutes: minutesWhere(({ activeSeconds }) => activeSeconds === null),
    estimatedMinutes: activeWhere(({ estimated }) => estimated),
    comfortMinutes: shortfalls.length * READING_MINUTES,
    onTargetMinutes: onTarget.length * READING_MINUTES,
    dampMinutes: minutesWhere(({ humidity }) => (humidity ?? 0) > DAMP_HUMIDITY),
    absentMinutes: minutesWhere(({ reason }) => reason === 'away' || reason === 'holiday'),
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
