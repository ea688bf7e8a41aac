import { z } from 'zod';
import { clamp } from '../rounding';
import { MINUTE } from '../time';

export const sensorSchema = z.object({
  /** What it last said, and since when. */
  reading: z.number().nullable(),
  changedAt: z.number(),
  /** When that was last taken for the room's present temperature. */
  believedAt: z.number(),
  /** The change that it takes for it to speak. */
  step: z.number(),
});
type Sensor = z.infer<typeof sensorSchema>;

export const UNKNOWN_SENSOR: Sensor = { reading: null, changedAt: 0, believedAt: 0, step: 1 };

export interface Observation {
  temp: number;
  variance: number;
}

/** Of a fresh reading in tenths of a degree. */
const VARIANCE = 0.035 ** 2;
/** A sensor with a step below this is as good as always fresh. */
const FINE_STEP = 0.15;
/** Sensors also speak about once an hour, and the same value again cannot be told from silence. */
const HEARTBEAT = 65 * MINUTE;
const QUICK_SUCCESSION = 20 * MINUTE;

function nextStep(
  { step, changedAt }: Sensor,
  change: number,
  at: number,
  wasSilent: boolean,
): number {
  // A large change may only be a fast room, and a small one may only be the hourly report.
  if (change > step) return wasSilent ? (step + change) / 2 : step;
  return step + (change - step) * (at - changedAt <= QUICK_SUCCESSION ? 0.2 : 0.005);
}

/**
 * What a sensor's reading at `at` says of a room that was expected at `expected`. Silence says
 * something too: the room is still within a step of the last reading.
 */
export function listen(
  sensor: Sensor,
  reading: number,
  expected: number,
  [lastAskedAt, at]: [number, number],
): { sensor: Sensor; evidence: Observation | null } {
  if (reading !== sensor.reading) {
    const change = Math.abs(reading - (sensor.reading ?? reading));
    const step = nextStep(sensor, change, at, sensor.changedAt < lastAskedAt);
    return {
      sensor: { reading, changedAt: at, believedAt: at, step },
      evidence: { temp: reading, variance: VARIANCE },
    };
  }
  const variance = VARIANCE + (Math.min(0.5, sensor.step) / 4) ** 2;
  if (sensor.step < FINE_STEP || at - sensor.believedAt >= HEARTBEAT) {
    return { sensor: { ...sensor, believedAt: at }, evidence: { temp: reading, variance } };
  }
  const temp = clamp(expected, reading - sensor.step, reading + sensor.step);
  return { sensor, evidence: temp === expected ? null : { temp, variance } };
}

/** Whether a reading should be heard at once. The flicker of a fine sensor's last digit can wait. */
export function isNews({ reading: last, step }: Sensor, reading: number | null): boolean {
  if (reading === null || last === null || step >= FINE_STEP) return reading !== last;
  return Math.abs(reading - last) >= FINE_STEP;
}
