import { effectAfter, type Course } from '../room-model';
import { MINUTE } from '../time';

/** The swing that a cycle is chosen for, in °C. */
export const SWING = 0.25;
export const SHORTEST_PHASE = 5 * MINUTE;
const SHORTEST_CYCLE = 22 * MINUTE;
const LONGEST_CYCLE = 180 * MINUTE;

/** The run or rest that a room is in. */
export interface Phase {
  running: boolean;
  elapsed: number;
  /** From a demand until water flows: the valve has to open and the boiler to fire. */
  delay: number;
  /** The shortest runs and rests spare the valve, but never keep a new target waiting. */
  newTarget: boolean;
}

/** The time from one start to the next: as long as the room allows without swinging. */
export function cycleOf(room: Course, { delay }: Phase): number {
  let cycle = SHORTEST_CYCLE + 2 * delay;
  // At half load a room rises for half a cycle, by half of what full flow does in that time.
  while (cycle < LONGEST_CYCLE && effectAfter(room, cycle / 2) / 2 < SWING) cycle += 4 * MINUTE;
  return cycle;
}

/** A shorter run would warm the pipes and little else, and a shorter rest save nothing. */
export function shortestPhase(cycle: number): number {
  return Math.max(SHORTEST_PHASE, cycle / 6);
}
