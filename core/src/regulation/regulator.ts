import { z } from 'zod';
import { activeStateSchema } from '../contract';
import {
  USUAL_OUTDOOR,
  copyOfModel,
  isNews,
  learn,
  newRoomModel,
  outsideAt,
  roomModelSchema,
  weatherAhead,
  type RoomModel,
} from '../room-model';
import { clamp } from '../rounding';
import { MINUTE } from '../time';
import { REST, decide, type Decision } from './decision';
import type { Situation } from './situation';
import { decideWithoutSensor } from './without-sensor';

/** Water that takes longer to come is a fault, and no habit of the house. */
const LONGEST_DELAY = 10 * MINUTE;
const DELAY_LEARNING_RATE = 0.2;

/** Plain JSON, to be kept on disk: it holds all that has been learned about the room. */
export const regulationSchema = z.object({
  demand: activeStateSchema,
  /** Why the room rests although its target alone would have it run. */
  easing: z.enum(['coasting', 'sun']).nullable(),
  /** When `demand` began, and when it is next thought over. */
  since: z.number(),
  until: z.number(),
  /** What `demand` was decided for. */
  target: z.number().nullable(),
  thermometer: z.string().nullable(),
  othersCalling: z.boolean(),
  steppedAt: z.number(),
  /** Since the model last learned: the time at full flow, and whether any of it is unfit to learn from. */
  flowed: z.number(),
  disturbed: z.boolean(),
  /** How long water usually takes to follow a demand, and whether it has yet to. */
  delay: z.number(),
  awaitingFlow: z.boolean(),
  model: roomModelSchema.nullable(),
  otherSeason: roomModelSchema.nullable(),
});
type Regulation = z.infer<typeof regulationSchema>;

export const AT_REST: Regulation = {
  demand: 'idle',
  easing: null,
  since: 0,
  until: 0,
  target: null,
  thermometer: null,
  othersCalling: false,
  steppedAt: 0,
  flowed: 0,
  disturbed: false,
  delay: 0,
  awaitingFlow: false,
  model: null,
  otherSeason: null,
};

/** Adds the time since the last step. */
function tallied(
  previous: Regulation,
  { now, delivered, windowOpen, othersCalling }: Situation,
): Regulation {
  const next = { ...previous };
  next.steppedAt = now;
  next.othersCalling = othersCalling;
  next.flowed += (delivered ?? Number(previous.demand !== 'idle')) * (now - previous.steppedAt);
  next.disturbed ||= windowOpen || delivered === null;
  if (next.awaitingFlow && delivered) {
    const waited = clamp(previous.steppedAt - previous.since, 0, LONGEST_DELAY);
    next.delay += DELAY_LEARNING_RATE * (waited - next.delay);
    next.awaitingFlow = false;
  }
  return next;
}

function stillStands(previous: Regulation, situation: Situation): boolean {
  const { model } = previous;
  return (
    model?.course.systemMode === situation.systemMode &&
    situation.now >= previous.steppedAt &&
    situation.now < previous.until &&
    situation.target === previous.target &&
    situation.thermometer === previous.thermometer &&
    !isNews(model.sensor, situation.temp) &&
    !(situation.othersCalling && !previous.othersCalling && previous.demand === 'idle')
  );
}

/** A copy of the season's model, brought up to now. */
function updatedModel(state: Regulation, situation: Situation, outdoor: number): RoomModel {
  const { now, systemMode, outlook } = situation;
  const known = state.model?.course.systemMode === systemMode ? state.model : state.otherSeason;
  const model = known
    ? copyOfModel(known)
    : newRoomModel(systemMode, situation.emitter, now, outdoor);
  if (situation.thermometer !== state.thermometer)
    model.sensor = { ...model.sensor, reading: null };
  const elapsed = now - model.course.at;
  learn(model, {
    at: now,
    flow: known === state.model && elapsed > 0 ? Math.min(1, state.flowed / elapsed) : 0,
    outside: { tempC: outdoor, sunWm2: outsideAt(outlook, now - elapsed / 2)?.sunWm2 ?? 0 },
    reading: situation.temp,
    disturbed: state.disturbed,
  });
  return model;
}

function decideFor(
  state: Regulation,
  situation: Situation,
  { course }: RoomModel,
  outdoor: number,
): Decision {
  const { now, target, coming, othersCalling } = situation;
  if (target === null) return REST;
  // What was begun blind, while a thermometer was still waking, need not be seen through.
  const firstReading = state.thermometer === null && situation.thermometer !== null;
  const phase = {
    running: state.demand === situation.systemMode,
    // A clock that was set back must not prolong a run or a rest.
    elapsed: now < state.since ? Infinity : now - state.since,
    delay: state.delay,
    newTarget:
      firstReading ||
      target !== state.target ||
      state.model?.course.systemMode !== course.systemMode,
  };
  if (situation.temp === null) return decideWithoutSensor(course, target, outdoor, phase);
  const weather = weatherAhead(situation.outlook, now, outdoor);
  return decide(course, { target, coming, weather, othersCalling }, phase);
}

/** One step of a room's regulator. Call it at least once a minute, and whenever something changes. */
export function regulate(previous: Regulation, situation: Situation): Regulation {
  const next = tallied(previous, situation);
  if (stillStands(previous, situation)) return next;

  const { now, systemMode } = situation;
  const outdoor =
    situation.outdoor ??
    outsideAt(situation.outlook, now)?.tempC ??
    previous.model?.course.outdoor ??
    USUAL_OUTDOOR[systemMode];
  const model = updatedModel(next, situation, outdoor);
  const { run, standsFor, easing } = decideFor(next, situation, model, outdoor);

  if (previous.model?.course.systemMode !== systemMode) next.otherSeason = previous.model;
  next.model = model;
  next.flowed = 0;
  next.disturbed = false;
  next.target = situation.target;
  next.thermometer = situation.thermometer;
  next.demand = run ? systemMode : 'idle';
  next.easing = easing;
  next.until = now + standsFor;
  if (next.demand !== previous.demand) {
    next.since = now;
    next.awaitingFlow = run;
  }
  return next;
}
