import { z } from 'zod';
import { MINUTE } from '../time';

/** The last half hour of a room, one entry every five minutes, oldest first. */
export const trailSchema = z.object({
  /** Hundredths of a degree. */
  temps: z.array(z.number()),
  /** Vapour pressure in pascals. Empty without a humidity sensor. */
  moistures: z.array(z.number()),
  enteredAt: z.number(),
  /** When the temperature last differed from the sample before. */
  changedAt: z.number(),
  latest: z.object({ at: z.number(), temp: z.number(), moisture: z.number().nullable() }),
});
export type Trail = z.infer<typeof trailSchema>;
type Air = Trail['latest'];

export const TRAIL_STEP = 5 * MINUTE;
const ENTRIES = 6;
/** A change that took longer than this to be reported counts only in proportion. */
const RECENT = 20 * MINUTE;

/** Magnus's formula. Unlike relative humidity, it stays put when a closed room only cools. */
export function vapourPressure(temp: number, relativeHumidity: number): number {
  return Math.round(6.112 * relativeHumidity * Math.exp((17.62 * temp) / (243.12 + temp)));
}

function startTrail(air: Air): Trail {
  const moistures = air.moisture === null ? [] : [air.moisture];
  return { temps: [air.temp], moistures, enteredAt: air.at, changedAt: air.at, latest: air };
}

/** A sensor that slept for hours reports those hours' change in one step, which looks sudden. */
function backdateChange(trail: Trail, air: Air): Trail {
  const { latest } = trail;
  if (air.temp === latest.temp) return trail;
  const oldShare = 1 - RECENT / (air.at - trail.changedAt);
  if (oldShare <= 0) return { ...trail, changedAt: air.at };
  const shift = (values: number[], change: number): number[] =>
    values.map((value) => value + Math.round(change * oldShare));
  return {
    ...trail,
    changedAt: air.at,
    temps: shift(trail.temps, air.temp - latest.temp),
    moistures: shift(trail.moistures, (air.moisture ?? 0) - (latest.moisture ?? 0)),
  };
}

export function extendTrail(before: Trail | undefined, air: Air): Trail {
  if (!before || air.at - before.latest.at > ENTRIES * TRAIL_STEP) return startTrail(air);
  const { temps, moistures, enteredAt, changedAt, latest } = backdateChange(before, air);
  const trail = { temps, moistures, enteredAt, changedAt, latest: air };
  if (air.at - enteredAt >= TRAIL_STEP) {
    trail.enteredAt = air.at;
    trail.temps = [...temps, air.temp].slice(-ENTRIES);
    if (air.moisture !== null) trail.moistures = [...moistures, air.moisture].slice(-ENTRIES);
  }
  if (air.moisture === null && latest.moisture !== null) trail.moistures = [];
  return trail;
}
