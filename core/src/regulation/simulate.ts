import { copyOf, glide, timeStepOf, type Course } from '../room-model';
import { REST, decide } from './decision';
import type { Task } from './prospect';

/** Where a room that does just what its model says stands at `until`, under the regulator. */
export function simulate(
  room: Course,
  targets: Task['coming'],
  weather: Task['weather'],
  until: number,
): Course {
  const course = copyOf(room);
  let running = false;
  let since = -Infinity;
  targets.forEach(([, target], index) => {
    const end = Math.min(until, targets[index + 1]?.[0] ?? until);
    for (let newTarget = true; course.at < end; newTarget = false) {
      const phase = { running, elapsed: course.at - since, delay: 0, newTarget };
      const { run, standsFor } =
        target === null
          ? REST
          : decide(course, { target, coming: targets, weather, othersCalling: false }, phase);
      if (run !== running) [running, since] = [run, course.at];
      const length = Math.min(standsFor, end - course.at);
      glide(course, timeStepOf(length), Number(run), weather(course.at + length / 2));
    }
  });
  return course;
}
