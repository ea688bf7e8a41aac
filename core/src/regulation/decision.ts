import { type Course } from '../room-model';
import { energySign } from '../schedule';
import { MINUTE } from '../time';
import { SHORTEST_PHASE, SWING, cycleOf, shortestPhase, type Phase } from './cycle';
import { prospectOf, shortfall, type Checkpoint, type Task } from './prospect';

export interface Decision {
  run: boolean;
  /** Unless something new is heard. */
  standsFor: number;
  easing: 'coasting' | 'sun' | null;
}

const LONGEST_STAND = 15 * MINUTE;
export const REST: Decision = { run: false, standsFor: LONGEST_STAND, easing: null };

/** So many degrees from its target, a room needs no looking ahead. */
const FAR = 1.5;
/** What a quarter of an hour may bring that the model does not expect, in °C. */
const UNFORESEEN = 0.1;
/** A room that would start within this share of its cycle starts with the boiler's present run. */
const JOINING = 0.25;
/** The rise in W/m² that a household would call the sun coming out. */
const SUN_COMING = 100;

/** One look ahead from a room's present state. */
class Look {
  private readonly cycle: number;
  private readonly prospect: Checkpoint[];

  constructor(
    private readonly room: Course,
    private readonly task: Task,
    private readonly phase: Phase,
  ) {
    this.cycle = cycleOf(room, phase);
    this.prospect = prospectOf(room, task, this.cycle);
  }

  /**
   * Below zero if the run or rest should be over after `wait`. A rest ends at the last moment that
   * keeps the room at its target, and a run once the room can rest for what is left of the cycle.
   */
  marginAfter(wait: number): number {
    const { room, cycle, prospect } = this;
    const { running, delay, newTarget } = this.phase;
    const elapsed = this.phase.elapsed + wait;
    const shortest = shortestPhase(cycle);
    if (!newTarget && elapsed < shortest + (running ? delay : 0)) return Infinity;
    if (running)
      return shortfall(room, prospect, wait, wait + Math.max(shortest, cycle - elapsed) + delay);
    const joining = this.task.othersCalling && elapsed > cycle / 3 ? JOINING * cycle : 0;
    return -shortfall(room, prospect, 0, wait + MINUTE + joining + delay);
  }

  easing(): Decision['easing'] {
    const { room, task, cycle, prospect } = this;
    if (energySign(room.systemMode) * (room.temp - task.target) > SWING || this.wouldRun(prospect))
      return null;
    if (this.wouldRun(prospect.map(({ after, surplus }) => ({ after, surplus, relief: 0 }))))
      return 'coasting';

    const rise = task.weather(room.at + cycle).sunWm2 - task.weather(room.at).sunWm2;
    if (rise < SUN_COMING) return null;
    const dull: Task = { ...task, weather: (at) => ({ ...task.weather(at), sunWm2: 0 }) };
    return this.wouldRun(prospectOf(room, dull, cycle)) ? 'sun' : null;
  }

  private wouldRun(prospect: Checkpoint[]): boolean {
    return shortfall(this.room, prospect, 0, this.phase.delay) > 0;
  }
}

export function decide(room: Course, task: Task, phase: Phase): Decision {
  const surplus = energySign(room.systemMode) * (room.temp - task.target);
  if (
    Math.abs(surplus) > FAR &&
    (phase.newTarget || phase.elapsed >= SHORTEST_PHASE + phase.delay)
  ) {
    return surplus > 0 ? REST : { run: true, standsFor: SHORTEST_PHASE, easing: null };
  }
  const look = new Look(room, task, phase);
  const switches = look.marginAfter(0) < 0;
  const run = phase.running !== switches;
  const easing = run ? null : look.easing();
  if (switches) return { run, standsFor: SHORTEST_PHASE, easing };
  if (look.marginAfter(LONGEST_STAND) > UNFORESEEN)
    return { run, standsFor: LONGEST_STAND, easing };
  let standsFor = SHORTEST_PHASE;
  while (standsFor > MINUTE && look.marginAfter(standsFor - MINUTE) < 0) standsFor -= MINUTE;
  return { run, standsFor, easing };
}
