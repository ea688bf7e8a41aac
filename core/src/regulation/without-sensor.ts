import { heatBalance, type Course } from '../room-model';
import { FROST_FLOOR } from '../schedule';
import { MINUTE } from '../time';
import { cycleOf, shortestPhase, type Phase } from './cycle';
import { REST, type Decision } from './decision';

/** Nobody would notice such a room overheating, so it never runs flat out. */
const MOST_FLOW = 0.75;

/** Gives the heat that the target usually takes in this weather. It never cools. */
export function decideWithoutSensor(
  room: Course,
  target: number,
  outdoor: number,
  phase: Phase,
): Decision {
  const { lost, free } = heatBalance(room, target, outdoor);
  // An empty house has no free heat, so its pipes are not left to that.
  const againstFrost = heatBalance(room, Math.min(target, FROST_FLOOR), outdoor).lost;
  const share = Math.min(MOST_FLOW, Math.max(lost - free, againstFrost));
  if (room.systemMode === 'cooling' || share <= 0) return REST;

  const cycle = cycleOf(room, phase);
  const runFor = Math.max(shortestPhase(cycle), share * cycle);
  const restFor = runFor / share - runFor;
  const { running, elapsed, delay } = phase;
  const run = running ? elapsed < runFor + delay : elapsed >= restFor - delay;
  return { run, standsFor: MINUTE, easing: null };
}
