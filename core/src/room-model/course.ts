/* eslint-disable @typescript-eslint/no-non-null-assertion -- vectors of fixed lengths */
import { z } from 'zod';
import { systemModeSchema } from '../contract';
import { energySign } from '../schedule';
import { DAY, HOUR, MINUTE } from '../time';
import type { Outside } from './outside';
import { HEAT_LAGS, HEAT_TERMS, HOURS, POWER_LAG, TERM, TERM_COUNT, inSeries } from './terms';

/** A room at one instant, with all that it takes to work out where it goes from there. */
export const courseSchema = z.object({
  systemMode: systemModeSchema,
  at: z.number(),
  weights: z.array(z.number()).length(TERM_COUNT),
  /** The flow, negative in cooling, as each of `HEAT_LAGS` has followed it. */
  heat: z.array(z.number()).length(HEAT_LAGS.length),
  /** The weather as the room has followed it. Sun is in kW/m². */
  outdoor: z.number(),
  sun: z.number(),
  slowSun: z.number(),
  /** The sum of the terms. */
  temp: z.number(),
});
export type Course = z.infer<typeof courseSchema>;

/** A length of time, with the share of the way that each lag covers in it. */
export interface TimeStep extends Record<keyof typeof HOURS, number> {
  length: number;
  hours: number;
  heat: number[];
}

function newTimeStep(length: number): TimeStep {
  const hours = length / HOUR;
  const share = (lag: number): number => 1 - Math.exp(-hours / lag);
  return {
    length,
    hours,
    heat: HEAT_LAGS.map(share),
    passing: share(HOURS.passing),
    drift: share(HOURS.drift),
    outdoor: share(HOURS.outdoor),
    sun: share(HOURS.sun),
    slowSun: share(HOURS.slowSun),
  };
}

const WHOLE_MINUTES = Array.from({ length: 31 }, (_, minutes) => newTimeStep(minutes * MINUTE));

export function timeStepOf(length: number): TimeStep {
  return (length % MINUTE === 0 && WHOLE_MINUTES[length / MINUTE]) || newTimeStep(length);
}

export function copyOf(course: Course): Course {
  const { systemMode, at, weights, heat, outdoor, sun, slowSun, temp } = course;
  return {
    systemMode,
    at,
    weights: weights.slice(),
    heat: heat.slice(),
    outdoor,
    sun,
    slowSun,
    temp,
  };
}

/** What each weight was multiplied by in the last `glide`. One array serves all, for speed. */
export const factors = new Float64Array(TERM_COUNT);

export function tempOf({ at, weights, heat, outdoor, sun, slowSun }: Course): number {
  const angle = 2 * Math.PI * (at / DAY - Math.floor(at / DAY));
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  factors[TERM.level] = factors[TERM.passing] = 1;
  for (let lag = 0; lag < HEAT_TERMS; lag++) {
    factors[TERM.heat + lag] = inSeries(heat[lag]!, heat[lag + 1]!);
  }
  factors[TERM.outdoor] = outdoor;
  factors[TERM.sun] = sun * cos;
  factors[TERM.sun + 1] = sun * sin;
  factors[TERM.sun + 2] = slowSun;
  factors[TERM.daily] = cos;
  factors[TERM.daily + 1] = sin;
  factors[TERM.daily + 2] = cos * cos - sin * sin;
  factors[TERM.daily + 3] = 2 * sin * cos;
  let temp = 0;
  for (let term = 0; term < TERM.drift; term++) temp += weights[term]! * factors[term]!;
  return temp;
}

/** Puts the room at `temp` by changing one term. */
export function putAt(course: Course, term: number, temp: number): void {
  course.weights[term]! += temp - tempOf(course);
  course.temp = temp;
}

/** Moves a course on in place, under a share of full flow and the weather of that span's middle. */
export function glide(course: Course, span: TimeStep, flow: number, outside: Outside): void {
  const { weights, heat } = course;
  const { hours } = span;
  const drive = flow * energySign(course.systemMode);
  const sun = outside.sunWm2 / 1000;
  const behind = (heat[POWER_LAG]! - drive) * span.heat[POWER_LAG]! * HEAT_LAGS[POWER_LAG]!;
  factors[TERM.drift] = span.drift * HOURS.drift;
  factors[TERM.gain] = hours;
  factors[TERM.power] = drive * hours + behind;
  factors[TERM.loss] = (outside.tempC - course.temp) * hours;
  factors[TERM.sunGain] = sun * hours;
  for (let term: number = TERM.drift; term < TERM_COUNT; term++) {
    weights[TERM.level]! += weights[term]! * factors[term]!;
  }
  weights[TERM.passing] = follow(weights[TERM.passing]!, 0, span.passing);
  weights[TERM.drift] = follow(weights[TERM.drift]!, 0, span.drift);
  for (let lag = 0; lag < heat.length; lag++)
    heat[lag] = follow(heat[lag]!, drive, span.heat[lag]!);
  course.outdoor = follow(course.outdoor, outside.tempC, span.outdoor);
  course.sun = follow(course.sun, sun, span.sun);
  course.slowSun = follow(course.slowSun, sun, span.slowSun);
  course.at += span.length;
  course.temp = tempOf(course);
}

/** In °C an hour: how heating and weather are moving the room, leaving out all that is unexplained. */
export function expectedRate(course: Course): number {
  const plain = copyOf(course);
  plain.weights[TERM.passing] = plain.weights[TERM.drift] = 0;
  const from = tempOf(plain);
  const span = timeStepOf(MINUTE);
  glide(plain, span, Math.abs(plain.heat[0]!), { tempC: plain.outdoor, sunWm2: plain.sun * 1000 });
  return (plain.temp - from) / span.hours;
}

function follow(value: number, goal: number, share: number): number {
  // Left to fade for weeks it would become a denormal number, which is slow to work with.
  return Math.abs(goal - value) < 1e-9 ? goal : value + share * (goal - value);
}
