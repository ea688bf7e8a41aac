import { copyOf, effectAfter, glide, timeStepOf, type Course, type Outside } from '../room-model';
import { energySign } from '../schedule';
import { MINUTE } from '../time';
import { SWING } from './cycle';
import type { Situation } from './situation';

/** A prospect reaches one and a half cycles ahead. */
const STEPS = { count: 12, perCycle: 8 };
/** A room may end its comfort this far short of it. */
const COASTING_ALLOWANCE = 0.05;
/** No run is made for the sake of fewer degrees than this. */
const WORTH_RUNNING = 0.03;
/** That much more for each degree by which sun or stored heat is about to carry the room too far. */
const OVERSHOOT_WEIGHT = 0.04;
/** A quick room's dips are brief, so it may dip by this share of what a quarter of an hour's flow gives. */
const DIP = { share: 0.03, of: 15 * MINUTE };

/** What a room is to do, and in which weather. */
export interface Task extends Pick<Situation, 'coming' | 'othersCalling'> {
  target: number;
  weather(at: number): Outside;
}

/** A coming moment of a room that gets no more flow. */
export interface Checkpoint {
  after: number;
  /** The degrees by which it is past its present target. */
  surplus: number;
  /** The degrees by which less is asked of it then. */
  relief: number;
}

function allowCoasting(checkpoints: Checkpoint[], until: number, length: number): void {
  for (const point of checkpoints) {
    point.relief += COASTING_ALLOWANCE * Math.max(0, 1 - (until - point.after) / length);
  }
}

/**
 * Where the room goes without flow, at even steps and at each change of target. A target that asks
 * for more does not count, since starting early is the plan's to decide.
 */
export function prospectOf(
  room: Course,
  { target, coming, weather }: Task,
  cycle: number,
): Checkpoint[] {
  const direction = energySign(room.systemMode);
  const course = copyOf(room);
  const step = Math.ceil(cycle / STEPS.perCycle / MINUTE) * MINUTE;
  const span = timeStepOf(step);
  const checkpoints: Checkpoint[] = [];
  let relief = 0;
  let next = 0;
  while ((coming[next]?.[0] ?? Infinity) <= room.at) next++;

  for (let count = 0; count < STEPS.count; count++) {
    const { at: from, temp: before } = course;
    glide(course, span, 0, weather(from + step / 2));
    for (let change = coming[next]; change && change[0] <= course.at; change = coming[++next]) {
      const [at, then] = change;
      const temp = before + ((course.temp - before) * (at - from)) / step;
      checkpoints.push({ after: at - room.at, surplus: direction * (temp - target), relief });
      const reliefThen = then === null ? Infinity : Math.max(0, direction * (target - then));
      if (reliefThen > relief) allowCoasting(checkpoints, at - room.at, cycle / 2);
      relief = reliefThen;
    }
    checkpoints.push({
      after: course.at - room.at,
      surplus: direction * (course.temp - target),
      relief,
    });
  }
  return checkpoints;
}

/** Above zero if a room that pauses its flow would miss its target where flow could have helped. */
export function shortfall(
  room: Course,
  prospect: Checkpoint[],
  pauseFrom: number,
  pauseUntil: number,
): number {
  let overshoot = 0;
  for (const { surplus } of prospect) overshoot = Math.max(overshoot, surplus - SWING);
  const worthRunning = WORTH_RUNNING + OVERSHOOT_WEIGHT * overshoot;

  let worst = -Infinity;
  for (const { after, surplus, relief } of prospect) {
    const forgone = effectAfter(room, after - pauseFrom);
    if (forgone < worthRunning) continue;
    const given = effectAfter(room, after) - forgone + effectAfter(room, after - pauseUntil);
    worst = Math.max(worst, -(surplus + relief + given));
  }
  return worst - DIP.share * effectAfter(room, DIP.of);
}
