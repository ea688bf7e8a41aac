import { z } from 'zod';
import { systemModeSchema, type RoomSample, type SystemMode } from '../contract';
import { HOUR } from '../time';
import type { Moment } from './moment';
import {
  followOverheating,
  NOT_OVERHEATING,
  overheatingSchema,
  type HeatSources,
} from './overheating';
import { followResponse, responseSchema, UNKNOWN_RESPONSE } from './valve-response';
import { followStillness, NEVER_HEARD, stillnessSchema } from './stillness';

/** All that is remembered of a room's samples to find its faults: plain JSON of a fixed size. */
export const vitalsSchema = z.object({
  systemMode: systemModeSchema,
  /** When its temperature was last known. */
  measuredAt: z.number().default(0),
  calledAt: z.number().default(0),
  thermometer: z.string().nullable().default(null),
  frost: z.boolean().default(false),
  noValve: z.boolean().default(false),
  noSensor: z.boolean().default(false),
  sensorLost: z.boolean().default(false),
  batteryLow: z.boolean().default(false),
  distrusted: z.array(z.string()).default([]),
  response: responseSchema.default(UNKNOWN_RESPONSE),
  overheating: overheatingSchema.default(NOT_OVERHEATING),
  stillness: stillnessSchema.default(NEVER_HEARD),
});
export type Vitals = z.infer<typeof vitalsSchema>;

const FROST_BELOW = 5;
/** Higher than `FROST_BELOW`, so that the warning stays on a room that hovers around 5 °C. */
const THAWED_AT = 6;
const LONGEST_GAP = HOUR / 2;

interface Circumstances extends HeatSources {
  at: number;
  systemMode: SystemMode;
  /** A known fault keeps heat and cold from the room. */
  cutOff: boolean;
}

/** Nothing that a room did in one season says how it does in the other. */
function inSeason(before: Vitals | null, { at, systemMode }: Circumstances): Vitals {
  if (before?.systemMode === systemMode) return before;
  return vitalsSchema.parse({ systemMode, calledAt: at, frost: before?.frost });
}

export function followVitals(
  stored: Vitals | null,
  sample: RoomSample,
  now: Circumstances,
): Vitals {
  const before = inSeason(stored, now);
  const { at, systemMode } = now;
  const { temp, target, sensorLost, batteryLow, distrusted = [] } = sample;
  const { noValve = false, noSensor = false } = sample;
  const wanted = (sample.wanted ?? sample.state === systemMode) && sample.restraint !== 'humid';
  const calledAt = wanted ? at : before.calledAt;
  const reported = { ...before, calledAt, noValve, noSensor, sensorLost, batteryLow, distrusted };
  // A lost sensor neither thaws a room nor mends its valve.
  if (temp === null) return reported;

  const gap = at - before.measuredAt;
  const elapsed = gap >= 0 && gap <= LONGEST_GAP ? gap : null;
  const moment: Moment = { at, elapsed, systemMode, temp, target, wanted };
  const isAiring = sample.reason === 'window';
  const thermometer = sample.thermometer ?? null;
  const stillness = thermometer === before.thermometer ? before.stillness : NEVER_HEARD;
  return {
    ...reported,
    measuredAt: at,
    thermometer,
    frost: temp < (before.frost ? THAWED_AT : FROST_BELOW),
    response: followResponse(before.response, moment, now.cutOff || noValve || isAiring),
    overheating: followOverheating(before.overheating, moment, now),
    stillness: followStillness(stillness, moment),
  };
}
