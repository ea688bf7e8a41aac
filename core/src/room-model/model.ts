import { z } from 'zod';
import type { Emitter, SystemMode } from '../contract';
import { DOUBT_LENGTH, addDoubt } from './belief';
import { copyOf, courseSchema, putAt } from './course';
import { firstGuess } from './first-guess';
import { UNKNOWN_SENSOR, sensorSchema } from './sensor';
import { HEAT_LAGS, TERM } from './terms';

const ROOM_TEMP = 20;

/** What is known of a room in one season. Plain JSON. */
export const roomModelSchema = z.object({
  course: courseSchema,
  /** The covariance of the course's weights: its lower triangle, row by row. */
  doubt: z.array(z.number()).length(DOUBT_LENGTH),
  sensor: sensorSchema,
  /** How much has lately happened unexplained, against a usual room's 1. */
  unrest: z.number().positive(),
  /** Until then the room is not itself, and teaches nothing. */
  disturbedUntil: z.number(),
  /** The hours of full flow that have been learned from. */
  flowHours: z.number(),
});
export type RoomModel = z.infer<typeof roomModelSchema>;

export function newRoomModel(
  systemMode: SystemMode,
  emitter: Emitter | null,
  at: number,
  outdoor: number,
): RoomModel {
  const guesses = firstGuess(systemMode, emitter);
  const weights = guesses.map(({ usual }) => usual);
  const heat = HEAT_LAGS.map(() => 0);
  const course = { systemMode, at, weights, heat, outdoor, sun: 0, slowSun: 0, temp: 0 };
  putAt(course, TERM.level, ROOM_TEMP);
  const doubt = Array.from({ length: DOUBT_LENGTH }, () => 0);
  guesses.forEach(({ spread }, term) => addDoubt(doubt, term, spread ** 2));
  return { course, doubt, sensor: UNKNOWN_SENSOR, unrest: 1, disturbedUntil: 0, flowHours: 0 };
}

export function copyOfModel(model: RoomModel): RoomModel {
  return { ...model, course: copyOf(model.course), doubt: model.doubt.slice() };
}
