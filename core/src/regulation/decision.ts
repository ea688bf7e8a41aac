import { directionOf, effectAfter, type Course } from '../room-model';
import { MINUTE } from '../time';
import { C, prospectOf, type Checkpoint, type Task } from './prospect';

/** The run or rest that a room is in. */
export interface Phase {
  running: boolean;
  elapsed: number;
  /** From a demand until water flows: the valve has to open and the boiler to fire. */
  delay: number;
  /** The shortest runs and rests spare the valve, but never keep a new target waiting. */
  newTarget: boolean;
}

export interface Decision {
  run: boolean;
  /** Unless something new is heard. */
  standsFor: number;
  easing: 'coasting' | 'sun' | null;
}

const SHORTEST_PHASE = 5 * MINUTE;
export const LONGEST_LOOK = 15 * MINUTE;
/** So far from its target, a room needs no looking ahead. */
const FAR = 1.5;
/** What the next quarter of an hour may bring that the model does not expect, in °C. */
const UNFORESEEN = 0.1;
const STEPS_PER_CYCLE = 8;

/** The time from one start to the next: as long as the room allows without swinging. */
export function cycleOf(room: Course): number {
  let cycle = C.minCycle * MINUTE;
  // At half load a room rises for half a cycle, by half of what full flow does in that time.
  while (cycle < C.maxCycle * MINUTE && effectAfter(room, cycle / 2) / 2 < C.swing) {
    cycle += STEPS_PER_CYCLE * MINUTE;
  }
  return cycle;
}

export function shortestRun(cycle: number): number {
  return Math.max(SHORTEST_PHASE, cycle * C.minRun);
}

/** By how much the room misses its target at worst if its flow pauses, where flow could help it. */
function shortfall(
  room: Course,
  prospect: Checkpoint[],
  pauseFrom: number,
  pauseUntil: number,
): number {
  let worst = -Infinity;
  let peak = 0;
  for (const { surplus } of prospect) peak = Math.max(peak, surplus);
  const worth = C.worth + C.over * Math.min(2, Math.max(0, peak - C.swing));
  for (const { after, surplus, relief } of prospect) {
    const forgone = effectAfter(room, after - pauseFrom);
    if (forgone < worth) continue;
    const given = effectAfter(room, after) - forgone + effectAfter(room, after - pauseUntil);
    worst = Math.max(worst, -(surplus + relief + given));
  }
  return worst - C.dip - C.patience * Math.min(2, effectAfter(room, 16 * MINUTE));
}

/**
 * Above zero if the room should be running after `wait`. A rest ends at the last moment that keeps
 * the room at its target, and a run once the room can rest for what is left of the cycle.
 */
function need(
  room: Course,
  prospect: Checkpoint[],
  task: Task,
  phase: Phase,
  cycle: number,
  wait: number,
): number {
  const { running, delay, newTarget } = phase;
  const elapsed = phase.elapsed + wait;
  const shortestRest = Math.max(SHORTEST_PHASE, cycle * C.minRest);
  if (running) {
    if (!newTarget && elapsed < delay + shortestRun(cycle)) return Infinity;
    return shortfall(room, prospect, wait, wait + delay + Math.max(shortestRest, cycle - elapsed));
  }
  if (!newTarget && elapsed < shortestRun(cycle)) return -Infinity;
  const joining = task.othersCalling && elapsed > cycle / 3 ? C.join * cycle : 0;
  return shortfall(room, prospect, 0, wait + MINUTE + delay + joining);
}

function easingOf(
  room: Course,
  prospect: Checkpoint[],
  task: Task,
  phase: Phase,
  cycle: number,
): Decision['easing'] {
  const wouldRun = (instead: Checkpoint[]): boolean => shortfall(room, instead, 0, phase.delay) > 0;
  if (wouldRun(prospect)) return null;
  if (
    prospect.some(({ relief }) => relief > 0) &&
    wouldRun(prospect.map((point) => ({ ...point, relief: 0 })))
  )
    return 'coasting';
  if (room.systemMode === 'cooling' || room.temp > task.target + C.swing) return null;
  const { sunWm2 } = task.weather(room.at);
  if (task.weather(room.at + cycle).sunWm2 < sunWm2 + 100) return null;
  const dull = { ...task, weather: (at: number) => ({ ...task.weather(at), sunWm2: 0 }) };
  return wouldRun(prospectOf(room, dull, cycle / STEPS_PER_CYCLE)) ? 'sun' : null;
}

export function decide(room: Course, task: Task, phase: Phase): Decision {
  const surplus = directionOf(room.systemMode) * (room.temp - task.target);
  if (phase.running ? surplus < -FAR : surplus > FAR) {
    return {
      run: phase.running,
      standsFor: phase.running ? SHORTEST_PHASE : LONGEST_LOOK,
      easing: null,
    };
  }
  const cycle = cycleOf(room);
  const prospect = prospectOf(room, task, cycle / STEPS_PER_CYCLE);
  const needAfter = (wait: number): number => need(room, prospect, task, phase, cycle, wait);
  const run = needAfter(0) > 0;
  const easing = run ? null : easingOf(room, prospect, task, phase, cycle);
  if (run !== phase.running) return { run, standsFor: SHORTEST_PHASE, easing };

  const lead = (wait: number): number => (run ? needAfter(wait) : -needAfter(wait));
  if (lead(LONGEST_LOOK) > UNFORESEEN) return { run, standsFor: LONGEST_LOOK, easing };
  let standsFor = SHORTEST_PHASE;
  while (standsFor > MINUTE && lead(standsFor - MINUTE) < 0) standsFor -= MINUTE;
  return { run, standsFor, easing };
}
