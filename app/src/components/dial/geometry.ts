import { LIMITS } from '@roomtide/core/contract';

export const DIAL_SIZE = 272;
export const CENTRE = DIAL_SIZE / 2;
export const RING_RADIUS = 116;

// Every room has the same scale, so that a position means the same whatever the room's limits.
const { minTarget: SCALE_MIN, maxTarget: SCALE_MAX, targetStep: STEP } = LIMITS;
const SWEEP = 1.5 * Math.PI;

export interface Point {
  x: number;
  y: number;
}

export function snap(temp: number): number {
  'worklet';
  return Math.round(temp / STEP) * STEP;
}

/** How far along the scale a temperature lies, from 0 to 1. */
function shareOf(temp: number): number {
  'worklet';
  return Math.min(1, Math.max(0, (temp - SCALE_MIN) / (SCALE_MAX - SCALE_MIN)));
}

export function pointAt(temp: number, radius: number): Point {
  'worklet';
  const fromTop = (shareOf(temp) - 0.5) * SWEEP;
  return { x: CENTRE + radius * Math.sin(fromTop), y: CENTRE - radius * Math.cos(fromTop) };
}

/**
 * The temperature in a point's direction, which may lie past the scale's ends. Of the values a
 * full turn apart it is the one nearest to `near`, so dragging through the gap never jumps 30 to 5.
 */
export function tempAt({ x, y }: Point, near?: number): number {
  'worklet';
  const perRadian = (SCALE_MAX - SCALE_MIN) / SWEEP;
  const fullTurn = 2 * Math.PI * perRadian;
  const temp = (SCALE_MIN + SCALE_MAX) / 2 + Math.atan2(x - CENTRE, CENTRE - y) * perRadian;
  return temp + Math.round(((near ?? temp) - temp) / fullTurn) * fullTurn;
}

/** The length of the ring from the scale's start to a temperature. */
export function lengthTo(temp: number): number {
  'worklet';
  return shareOf(temp) * SWEEP * RING_RADIUS;
}

export function arcPath(from: number, to: number): string {
  const [start, end] = [pointAt(from, RING_RADIUS), pointAt(to, RING_RADIUS)];
  const longWay = (shareOf(to) - shareOf(from)) * SWEEP > Math.PI ? 1 : 0;
  return `M${start.x} ${start.y}A${RING_RADIUS} ${RING_RADIUS} 0 ${longWay} 1 ${end.x} ${end.y}`;
}

/** A mark for each step, and a longer one every five degrees. */
export function ticksPath(from: number, to: number): string {
  return Array.from({ length: (to - from) / STEP + 1 }, (_, index) => {
    const temp = from + index * STEP;
    const outer = pointAt(temp, RING_RADIUS - 18);
    const inner = pointAt(temp, RING_RADIUS - (temp % 5 === 0 ? 26 : 22));
    return `M${outer.x} ${outer.y}L${inner.x} ${inner.y}`;
  }).join('');
}
