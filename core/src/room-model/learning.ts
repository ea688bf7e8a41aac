import { clamp } from '../rounding';
import { DAY, HOUR, MINUTE } from '../time';
import { addDoubt, correct, doubtOf, keepAtLeast, passDoubtToLevel, scaleDoubt } from './belief';
import { factors, glide, putAt, timeStepOf, tempOf, type TimeStep } from './course';
import { firstGuess } from './first-guess';
import type { RoomModel } from './model';
import type { Outside } from './outside';
import { listen, type Observation } from './sensor';
import { TERM } from './terms';

/** What a room went through, from its model's time until `at`. */
interface Experience {
  at: number;
  /** The share of full flow. */
  flow: number;
  outside: Outside;
  /** What the thermometer says at the end, be it news or not. */
  reading: number | null;
  /** A window is open, or the flow is a guess. */
  disturbed: boolean;
}

/** The variance that a usual room gains unexplained in an hour, and one that is disturbed. */
const WANDERING = { level: 0.006, passing: 0.01, drift: 0.0015 };
const UPSET = { level: 0.1, passing: 0.3 };
const UNREST = { least: 0.1, most: 30, learningRate: 0.03 };
/** Doubt in what is learned grows at a rate that would restore the first guess's in this time. */
const FORGETTING = 600 * DAY;
/** Air that was swapped through a window takes this long to fall in with the walls again. */
const RECOVERY = 45 * MINUTE;
/** Nothing is known of a longer time between two experiences. */
const LONGEST_SPAN = HOUR;

/** The weights that say how the room is built, rather than how it stands. */
const TRAITS = firstGuess('heating', null)
  .map((guess, term) => ({ ...guess, term }))
  .filter(({ term }) => term > TERM.passing && term !== TERM.drift);

function pass(
  { course, doubt, unrest }: RoomModel,
  span: TimeStep,
  { flow, outside }: Experience,
): void {
  glide(course, span, flow, outside);
  passDoubtToLevel(doubt, factors);
  scaleDoubt(doubt, TERM.passing, 1 - span.passing);
  scaleDoubt(doubt, TERM.drift, 1 - span.drift);
  addDoubt(doubt, TERM.level, WANDERING.level * unrest * span.hours);
  addDoubt(doubt, TERM.passing, WANDERING.passing * unrest * span.hours);
  addDoubt(doubt, TERM.drift, WANDERING.drift * unrest * span.hours);
  for (const { term, spread } of TRAITS) {
    const known = Math.max(0, spread ** 2 - doubtOf(doubt, term));
    addDoubt(doubt, term, (known * span.length) / FORGETTING);
  }
}

function takeLesson(model: RoomModel, { temp, variance }: Observation): void {
  const { course, doubt } = model;
  const surprise = correct(course.weights, doubt, factors, temp - course.temp, variance);
  for (const { term, least } of TRAITS) keepAtLeast(course.weights, doubt, term, least);
  course.temp = tempOf(course);
  const unrest = model.unrest * (1 + UNREST.learningRate * (surprise - 1));
  model.unrest = clamp(unrest, UNREST.least, UNREST.most);
}

/** Starts from a reading that has no known bearing on the one before. */
function takeBearings(model: RoomModel, reading: number): void {
  const { course, doubt } = model;
  model.sensor = { ...model.sensor, reading, changedAt: course.at, believedAt: course.at };
  putAt(course, TERM.level, reading);
  addDoubt(doubt, TERM.level, 1);
  correct(course.weights, doubt, factors, 0, (model.sensor.step / 3) ** 2);
}

/** Moves a model on in place, and learns from how the room differs from what it expected. */
export function learn(model: RoomModel, experience: Experience): void {
  const { course, doubt } = model;
  const { at, reading } = experience;
  const from = course.at;
  const isGap = at < from || at - from > LONGEST_SPAN;
  const span = timeStepOf(isGap ? LONGEST_SPAN : at - from);
  course.at = at - span.length;
  pass(model, span, experience);
  if (experience.disturbed || isGap) model.disturbedUntil = at + RECOVERY;

  if (reading === null) model.sensor = { ...model.sensor, reading };
  else if (isGap || model.sensor.reading === null) takeBearings(model, reading);
  else {
    const { sensor, evidence } = listen(model.sensor, reading, course.temp, [from, at]);
    if (at < model.disturbedUntil) {
      model.sensor = { ...sensor, step: model.sensor.step };
      if (evidence) putAt(course, TERM.passing, evidence.temp);
      addDoubt(doubt, TERM.passing, UPSET.passing * span.hours);
      addDoubt(doubt, TERM.level, UPSET.level * span.hours);
    } else {
      model.sensor = sensor;
      if (evidence) takeLesson(model, evidence);
      model.flowHours += experience.flow * span.hours;
    }
  }
}
