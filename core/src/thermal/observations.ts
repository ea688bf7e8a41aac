/* eslint-disable @typescript-eslint/no-non-null-assertion -- parallel columns of one length */
import type { SystemMode } from '../contract';
import { HOUR } from '../time';
import { STEP_HOURS, THERMAL_STEP, driveOf, dutyOf, lagShare, type ThermalReading } from './model';

/** Over half an hour a room's real change stands clear of sensor noise; over one step it does not. */
export const SPAN_STEPS = 6;
/** Air that was swapped through a window takes this long to fall in with the walls again. */
const WINDOW_RECOVERY = HOUR;

/** Readings cut into undisturbed spans. Each column holds one value per span. */
export interface Observations {
  /** The index of each span's first reading. */
  starts: number[];
  /** What the walls are taken to have been before the first reading. */
  firstMassTemp: number;
  /** The change of temperature over the span. */
  change: Float64Array;
  /** Hours for which the valve was open, at rated power. */
  valveHours: Float64Array;
  /** Degree-hours of `outdoor − temp`. */
  outdoorPull: Float64Array;
  /** Hours at full output of an emitter that follows its valve with a lag. */
  output(lagHours: number): Float64Array;
  /** Degree-hours of `store − temp`, for a store of heat that follows the air with a lag. */
  storePull(lagHours: number): Float64Array;
}

function spanStarts(readings: readonly ThermalReading[], systemMode: SystemMode): number[] {
  const starts: number[] = [];
  let start = 0;
  let disturbedUntil = -Infinity;
  let previousAt = -Infinity;
  readings.forEach((reading, index) => {
    if (reading.reason === 'window') {
      disturbedUntil = reading.at + WINDOW_RECOVERY;
      // A window is noticed some minutes after it was opened.
      if (index - (starts.at(-1) ?? -Infinity) <= SPAN_STEPS + 2) starts.pop();
    }
    const usable =
      reading.outdoor !== null && reading.systemMode === systemMode && reading.at > disturbedUntil;
    if (!usable) start = index + 1;
    else if (reading.at - previousAt !== THERMAL_STEP) start = index;
    else if (index - start === SPAN_STEPS) {
      starts.push(start);
      start = index;
    }
    previousAt = reading.at;
  });
  return starts;
}

/** The integral over each span, in hours, from the middle of its first reading to that of its last. */
function integrate(values: Float64Array, starts: readonly number[]): Float64Array {
  const column = new Float64Array(starts.length);
  for (let span = 0; span < starts.length; span++) {
    const start = starts[span]!;
    let sum = (values[start]! + values[start + SPAN_STEPS]!) / 2;
    for (let index = start + 1; index < start + SPAN_STEPS; index++) sum += values[index]!;
    column[span] = sum * STEP_HOURS;
  }
  return column;
}

/** Writes how far a lag that began at `level` is from its input, averaged over each step. */
function trail(
  input: Float64Array,
  level: number,
  hours: number,
  into: Float64Array,
): Float64Array {
  const share = lagShare(hours);
  for (let index = 0; index < input.length; index++) {
    const distance = level - input[index]!;
    into[index] = distance * (1 - share / 2);
    level -= share * distance;
  }
  return into;
}

export function observe(readings: readonly ThermalReading[], systemMode: SystemMode): Observations {
  const starts = spanStarts(readings, systemMode);
  const temps = new Float64Array(readings.length);
  const drives = new Float64Array(readings.length);
  const scratch = new Float64Array(readings.length);
  readings.forEach((reading, index) => {
    temps[index] = reading.temp;
    drives[index] = driveOf(dutyOf(reading, systemMode), reading.temp, systemMode);
    scratch[index] = (reading.outdoor ?? reading.temp) - reading.temp;
  });
  const firstDay = temps.subarray(0, 24 / STEP_HOURS);
  const firstMassTemp = firstDay.reduce((sum, temp) => sum + temp, 0) / firstDay.length;
  const valveHours = integrate(drives, starts);
  return {
    starts,
    firstMassTemp,
    valveHours,
    change: new Float64Array(starts.map((start) => temps[start + SPAN_STEPS]! - temps[start]!)),
    outdoorPull: integrate(scratch, starts),
    output: (hours) =>
      integrate(trail(drives, 0, hours, scratch), starts).map(
        (behind, span) => valveHours[span]! + behind,
      ),
    storePull: (hours) => integrate(trail(temps, firstMassTemp, hours, scratch), starts),
  };
}
