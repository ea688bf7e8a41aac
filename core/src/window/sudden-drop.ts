import { z } from 'zod';
import type { WindowSensitivity } from '../contract';
import { MINUTE, SECOND } from '../time';
import { toHundredths, type WindowContext } from './sample';

/** When it was measured, and hundredths of a degree. */
export const measurementSchema = z.tuple([z.number(), z.number()]);
export type Measurement = z.infer<typeof measurementSchema>;

const SPAN = 5 * MINUTE + 30 * SECOND;
const THRESHOLDS: Record<WindowSensitivity, number> = { high: 100, medium: 150, low: 200 };
const GLITCH_JUMP = 100;
const GLITCH_UNDERSHOOT = 30;

/** In degrees. */
export function suddenDropSize(sensitivity: WindowSensitivity): number {
  return (THRESHOLDS[sensitivity] ?? THRESHOLDS.medium) / 100;
}

/** How far the latest measurement jumped up, if that may be a glitch. Otherwise 0. */
function suspectJump(recent: Measurement[]): number {
  const jump = (recent[recent.length - 1]?.[1] ?? 0) - (recent[recent.length - 2]?.[1] ?? Infinity);
  return jump >= GLITCH_JUMP ? jump : 0;
}

/**
 * Keeps only what a later drop could be measured against: the last two measurements, which
 * tell a glitch, and those of the last five minutes that no later one has reached.
 */
export function addMeasurement(recent: Measurement[], next: Measurement): Measurement[] {
  const latest = recent[recent.length - 1];
  if (!latest) return [next];
  const [jump, fall] = [suspectJump(recent), latest[1] - next[1]];
  // A sleeping sensor's one measurement comes with every report, and a glitch said twice is still one.
  if (fall === 0 && next[0] <= latest[0] + (jump ? SPAN : 0)) return recent;
  // Only a clock that was set back does this.
  if (next[0] < latest[0]) return [next];
  const wasGlitch = jump > 0 && fall >= GLITCH_JUMP / 2 && fall <= jump + GLITCH_UNDERSHOOT;
  const trusted = wasGlitch ? recent.slice(0, -1) : recent;
  const previous = trusted[trusted.length - 1] ?? latest;
  const kept = trusted.filter(([at, temp]) => next[0] - at <= SPAN && temp > previous[1]);
  kept.push(previous, next);
  return kept;
}

/** The temperature that the room moved away from, and how long that took. */
export interface Evidence {
  from: number;
  minutes: number;
  /** The air's moisture moved too, as it does when outside air comes in. */
  humidity: boolean;
}

export function minutesBetween(from: number, to: number): number {
  return Math.max(1, Math.round((to - from) / MINUTE));
}

export function findSuddenDrop(
  recent: Measurement[],
  now: number,
  { sensitivity, systemMode, outdoor }: WindowContext,
): Evidence | null {
  const latest = recent[recent.length - 1];
  if (!latest || now - latest[0] > SPAN) return null;
  // All but the latest are in falling order, so the first within the span is the highest.
  const highest = recent.find(([at]) => latest[0] - at <= SPAN) ?? latest;
  if (highest[1] - latest[1] < THRESHOLDS[sensitivity]) return null;
  // Warmer air cannot have cooled the room.
  if (systemMode === 'cooling' && outdoor !== null && toHundredths(outdoor) > latest[1])
    return null;
  return { from: highest[1], minutes: minutesBetween(highest[0], latest[0]), humidity: false };
}
