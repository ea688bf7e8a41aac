import type { WindowSensitivity } from '../contract';
import { MINUTE, SECOND } from '../time';

/** When it was measured, and hundredths of a degree. */
export type Measurement = [at: number, temp: number];

const SPAN = 5 * MINUTE + 30 * SECOND;
const THRESHOLDS: Record<WindowSensitivity, number> = { high: 100, medium: 150, low: 200 };
const GLITCH_JUMP = 100;
const GLITCH_UNDERSHOOT = 30;

/** In degrees. */
export function suddenDropSize(sensitivity: WindowSensitivity): number {
  return THRESHOLDS[sensitivity] / 100;
}

function endsInGlitch(recent: Measurement[], next: number): boolean {
  const before = recent[recent.length - 2]?.[1];
  const spike = recent[recent.length - 1]?.[1];
  if (before === undefined || spike === undefined) return false;
  const fellBack = spike - next >= GLITCH_JUMP / 2;
  return spike - before >= GLITCH_JUMP && fellBack && next >= before - GLITCH_UNDERSHOOT;
}

/**
 * Keeps only what a later drop could be measured against: the last two measurements, which
 * tell a glitch, and those of the last five minutes that no later one has reached.
 */
export function addMeasurement(recent: Measurement[], next: Measurement): Measurement[] {
  const trusted = endsInGlitch(recent, next[1]) ? recent.slice(0, -1) : recent;
  const previous = trusted[trusted.length - 1];
  if (!previous) return [next];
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

export function findSuddenDrop(
  recent: Measurement[],
  sensitivity: WindowSensitivity,
  now: number,
): Evidence | null {
  const latest = recent[recent.length - 1];
  if (!latest || now - latest[0] > SPAN) return null;
  // All but the latest are in falling order, so the first within the span is the highest.
  const highest = recent.find(([at]) => latest[0] - at <= SPAN) ?? latest;
  if (highest[1] - latest[1] < THRESHOLDS[sensitivity]) return null;
  const minutes = Math.max(1, Math.round((latest[0] - highest[0]) / MINUTE));
  return { from: highest[1], minutes, humidity: false };
}
