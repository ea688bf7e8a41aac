import { copyOf, directionOf, glide, spanOf, type Course, type Outside } from '../room-model';
import type { Situation } from './situation';

export const C = {
  steps: 12,
  swing: 0.3,
  minCycle: 32,
  maxCycle: 176,
  worth: 0.03,
  dip: 0.02,
  join: 0.25,
  minRun: 0.15,
  minRest: 0.2,
  over: 0.05,
  coast: 0.1,
  patience: 0.06,
};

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
  /** The degrees by which the target then asks for less. */
  relief: number;
}

/**
 * Where the room goes without flow, at even steps and at each change of target. A target that asks
 * for more does not count, since starting early is the plan's to decide.
 */
export function prospectOf(
  room: Course,
  { target, coming, weather }: Task,
  step: number,
): Checkpoint[] {
  const direction = directionOf(room.systemMode);
  const course = copyOf(room);
  const span = spanOf(step);
  const checkpoints: Checkpoint[] = [];
  let relief = 0;
  let next = 0;
  while ((coming[next]?.[0] ?? Infinity) <= room.at) next++;

  for (let count = 0; count < C.steps; count++) {
    const { at: from, temp: before } = course;
    glide(course, span, 0, weather(from + step / 2));
    for (let change = coming[next]; change && change[0] <= course.at; change = coming[++next]) {
      const [at, newTarget] = change;
      const temp = before + ((course.temp - before) * (at - from)) / step;
      const newRelief =
        newTarget === null ? Infinity : Math.max(0, direction * (target - newTarget));
      checkpoints.push({ after: at - room.at, surplus: direction * (temp - target), relief });
      if (newRelief > relief)
        for (const point of checkpoints)
          point.relief += C.coast * Math.max(0, 1 - (at - room.at - point.after) / (4 * step));
      relief = newRelief;
    }
    checkpoints.push({
      after: course.at - room.at,
      surplus: direction * (course.temp - target),
      relief,
    });
  }
  return checkpoints;
}
