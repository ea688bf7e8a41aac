import { READING_SPAN, type Stretch } from '../contract';
import { simulate } from '../regulation';
import {
  copyOf,
  glide,
  timeStepOf,
  type Course,
  type Outside,
  type RoomModel,
} from '../room-model';
import { energySign } from '../schedule';
import { MINUTE } from '../time';

/** The room is to be this near its target, and to be able to stay there for this long. */
const AIM = { within: 0.05, for: 30 * MINUTE };
const LATE_BY = 0.5;
/** The share that is added to a lead: always, and while nothing is known of the room. */
const CAUTION = { lasting: 0.03, atFirst: 0.5 };
/** The share of the forecast's sun that a warm-up relies on. */
const SUN_TRUST = 0.8;
/** Starts lie on this grid before the time that they are for. */
const GRID = READING_SPAN;
const STRIDE = 15 * MINUTE;
/** With so many hours of flow behind it, a room counts as learned, and its caution has halved. */
const LEARNED_AFTER = 6;

export function isLearned(model: RoomModel | null | undefined): boolean {
  return (model?.flowHours ?? 0) >= LEARNED_AFTER;
}

interface WarmUpGoal {
  /** The targets until the room is to be warm, without this early start. */
  timeline: readonly Stretch[];
  weather(at: number): Outside;
  earliest: number;
  comfortAt: number;
  comfortTemp: number;
}

function runFlatOut(course: Course, until: number, weather: WarmUpGoal['weather']): number {
  while (course.at < until) {
    const length = Math.min(STRIDE, until - course.at);
    glide(course, timeStepOf(length), 1, weather(course.at + length / 2));
  }
  return course.temp;
}

/** The lead that has the room warm in time, or else the longest, which is then `late`. */
export function warmUpLead(model: RoomModel, warmUp: WarmUpGoal): { lead: number; late: boolean } {
  const { earliest, comfortAt, comfortTemp } = warmUp;
  const direction = energySign(model.course.systemMode);
  const targets = warmUp.timeline.map(({ at, target }) => [at, target] as const);
  const weather = (at: number): Outside => {
    const { tempC, sunWm2 } = warmUp.weather(at);
    return { tempC, sunWm2: sunWm2 * (direction > 0 ? SUN_TRUST : 1) };
  };
  const longest = Math.ceil((comfortAt - earliest) / GRID);
  let before = simulate(model.course, targets, weather, comfortAt - longest * GRID);

  function shortfallFrom(start: Course): number {
    const course = copyOf(start);
    // A floor that the sun has warmed may be on its way down just then.
    const temps = [comfortAt, comfortAt + AIM.for].map((at) => runFlatOut(course, at, weather));
    return Math.max(...temps.map((temp) => direction * (comfortTemp - temp)));
  }

  const unavoidable = shortfallFrom(before);
  let [tooShort, enough] = [unavoidable > AIM.within ? longest - 1 : -1, longest];
  while (enough - tooShort > 1) {
    const middle = Math.floor((tooShort + enough) / 2);
    const start = simulate(before, targets, weather, comfortAt - middle * GRID);
    if (shortfallFrom(start) > AIM.within) tooShort = middle;
    else [enough, before] = [middle, start];
  }
  const caution = CAUTION.lasting + CAUTION.atFirst / (1 + model.flowHours / LEARNED_AFTER);
  return {
    lead: Math.min(longest, Math.ceil(enough * (1 + caution))) * GRID,
    late: unavoidable > LATE_BY,
  };
}
