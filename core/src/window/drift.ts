import { z } from 'zod';
import type { WindowSensitivity } from '../contract';
import { clamp, roundTo } from '../rounding';
import { DAY, HOUR, MINUTE } from '../time';
import {
  QUICK,
  SLOW,
  extendTrace,
  quickChangeAt,
  startTrace,
  traceSchema,
  type Trace,
} from './fading';
import { seasonDirection, toHundredths, type WatchSample, type WindowContext } from './sample';
import { measurementSchema, minutesBetween, type Evidence } from './sudden-drop';

/**
 * The second detector, for tilted windows and slow sensors. It is worded for heating, and
 * mirrored in cooling. Temperatures are hundredths of a degree.
 */
export const driftSchema = z.object({
  /** The last two temperatures that differed. */
  previous: traceSchema,
  latest: traceSchema,
  /** The last one before the room began to fall. */
  crest: measurementSchema,
  humidity: z.number().nullable(),
  moisture: traceSchema.nullable(),
  /** The usual time between two temperatures. */
  pace: z.number(),
  /** The mean size of the quick change with the window closed, over about a day. */
  unrest: z.number(),
  /** The quick fall that the heating alone would cause at `latest`. Negative while it warms the room. */
  expected: z.number(),
});
type Drift = z.infer<typeof driftSchema>;

const FACTORS: Record<WindowSensitivity, number> = { high: 0.8, medium: 1, low: 1.4 };
const FACTOR_PER_CAUTION = 0.25;
const LEAST_OUTDOOR_GAP = 3;

/** A quiet room's rare dips are many times its usual ones, whereas a swinging room's are all alike. */
const LIMIT = { least: 10, timesUnrest: 6, plain: 35, timesSwing: 3 };
/** Losing 1% of the air's moisture weighs as much as this fall. */
const DRYING_WEIGHT = 2;
/** At least this share of the limit must be a fall that was really measured. */
const MEASURED_SHARE = 1 / 3;
/** A sensor that speaks this often is worth waiting for: no lone reading of it is believed. */
const BRISK = 15 * MINUTE;

/**
 * The logarithm of the vapour pressure by Magnus's formula, so that 1 is 1%. Unlike relative
 * humidity, it stays put when a closed room only cools.
 */
function moistureOf(temp: number, humidity: number): number {
  return roundTo(100 * (Math.log(Math.max(1, humidity)) + (17.62 * temp) / (243.12 + temp)), 2);
}

function startDrift(at: number, temp: number): Drift {
  const trace = startTrace(at, temp);
  return {
    previous: trace,
    latest: trace,
    crest: [at, temp],
    humidity: null,
    moisture: null,
    pace: 0,
    unrest: LIMIT.plain / LIMIT.timesSwing,
    expected: 0,
  };
}

/** Without the word of its model, a room above its target is taken to be on its way there. */
function expectedFall(sample: WatchSample, temp: number, direction: number): number {
  const { expectedRate, target } = sample;
  if (expectedRate !== undefined) return toHundredths((expectedRate * direction * QUICK) / HOUR);
  const surplus = target === null ? 0 : (toHundredths(target) - temp) * direction;
  return Math.round((Math.max(0, surplus) * QUICK) / SLOW);
}

/** What neither the heating nor the room's course of the last hours explains of a quick fall. */
function unexplained(fall: number, { previous, expected }: Drift, direction: number): number {
  return fall - Math.max(0, expected, (previous.slow * direction * QUICK) / SLOW);
}

function limitOf({ unrest }: Drift): number {
  const quiet = clamp(LIMIT.timesUnrest * unrest, LIMIT.least, LIMIT.plain);
  return Math.max(quiet, LIMIT.timesSwing * unrest);
}

/** Takes back a reading that stands out from both of its neighbours. */
function withoutSpike({ previous, latest, pace }: Drift, at: number, next: number): Trace {
  if (pace >= BRISK || at - latest.at >= BRISK) return latest;
  const value = clamp(latest.value, Math.min(previous.value, next), Math.max(previous.value, next));
  return value === latest.value ? latest : extendTrace(previous, latest.at, value);
}

function withTemp(
  before: Drift,
  sample: WatchSample,
  temp: number,
  direction: number,
  windowClosed: boolean,
): Drift {
  const at = sample.measuredAt ?? sample.at;
  const silence = clamp(at - before.latest.at, 0, HOUR);
  const previous = withoutSpike(before, at, temp);
  const drift = {
    ...before,
    previous,
    latest: extendTrace(previous, at, temp),
    pace: Math.round(before.pace + (silence - before.pace) / 10),
    expected: expectedFall(sample, temp, direction),
  };
  const fall = unexplained(believedFall(drift, at, direction), drift, direction);
  const limit = limitOf(drift);
  if (
    unexplained(drift.latest.quick * direction, drift, direction) <
    LIMIT.least * MEASURED_SHARE
  ) {
    drift.crest = [at, temp];
  }
  if (windowClosed) {
    const size = Math.min(Math.abs(fall), limit);
    drift.unrest = roundTo(before.unrest + ((size - before.unrest) * silence) / DAY, 5);
  }
  return drift;
}

function believedFall({ previous, latest, pace }: Drift, now: number, direction: number): number {
  const fall = quickChangeAt(latest, now) * direction;
  return pace < BRISK ? Math.min(fall, previous.quick * direction) : fall;
}

/** The same object unless the sample holds a new value: a repeat is no evidence. */
export function followDrift(
  before: Drift | null,
  sample: WatchSample,
  { systemMode }: WindowContext,
  windowClosed: boolean,
): Drift | null {
  const { at, humidity } = sample;
  if (sample.temp === null) return before;
  const temp = toHundredths(sample.temp);
  let drift = before ?? startDrift(sample.measuredAt ?? at, temp);
  if (temp !== drift.latest.value) {
    drift = withTemp(drift, sample, temp, seasonDirection(systemMode), windowClosed);
  }
  if (humidity === null || humidity === drift.humidity || systemMode === 'cooling') return drift;
  const level = moistureOf(sample.temp, humidity);
  const moisture = drift.moisture ? extendTrace(drift.moisture, at, level) : startTrace(at, level);
  return { ...drift, humidity, moisture };
}

export function findDrift(
  drift: Drift,
  now: number,
  { systemMode, sensitivity, outdoor }: WindowContext,
  caution: number,
): Evidence | null {
  const { latest, moisture, crest, expected } = drift;
  const direction = seasonDirection(systemMode);
  // Sun and cooking warm a room too, so a rise counts only if it is known to be warmer outside.
  const outdoorFits =
    outdoor === null
      ? systemMode === 'heating'
      : (outdoor - latest.value / 100) * direction >= LEAST_OUTDOOR_GAP;
  if (!outdoorFits || (latest.value - crest[1]) * direction <= 0) return null;

  const fall = unexplained(believedFall(drift, now, direction), drift, direction);
  // Cold outside air is dry.
  const drying = moisture ? DRYING_WEIGHT * Math.max(0, -quickChangeAt(moisture, now)) : 0;
  const missingRise = Math.max(0, -expected);
  const limit = limitOf(drift) * FACTORS[sensitivity] * (1 + caution * FACTOR_PER_CAUTION);
  if (fall < limit * MEASURED_SHARE || fall + drying + missingRise < limit) return null;
  return {
    from: crest[1],
    minutes: minutesBetween(crest[0], latest.at),
    humidity: drying >= limit * MEASURED_SHARE,
  };
}
