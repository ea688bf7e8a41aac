import { READING_SPAN, type Emitter, type SystemMode } from '../contract';
import type { FoldedReading } from '../readings';
import { USUAL_OUTDOOR, copyOfModel, learn, newRoomModel, type RoomModel } from '../room-model';
import { DAY, SECOND } from '../time';

export type Lesson = Pick<
  FoldedReading,
  'at' | 'temp' | 'outdoor' | 'sun' | 'activeSeconds' | 'openSeconds' | 'systemMode' | 'reason'
>;

/** Older readings are not worth catching up on. */
const LEARNING_SPAN = 14 * DAY;
/** A reading's temperature is that of its middle, and a model that has taken it in stands there. */
const MIDDLE = READING_SPAN / 2;
/** Learning pauses after this many, so that a server can do other work in between. */
const READINGS_PER_STEP = 1000;

/** Where the finished readings start that a model has not seen: from the first through the second. */
export function unseenReadings(model: RoomModel | null, now: number): [number, number] {
  return [Math.max(now - LEARNING_SPAN, model?.course.at ?? -Infinity), now - READING_SPAN];
}

function flowOf({ openSeconds, activeSeconds }: Lesson): number {
  return ((openSeconds ?? activeSeconds ?? 0) * SECOND) / READING_SPAN;
}

/** The reading in which a slow sensor spoke averages its stale value with the true one that follows. */
function freshTemp(readings: readonly Lesson[], index: number): number | null {
  const [earlier, before, own = null, after, later] = [-2, -1, 0, 1, 2].map(
    (by) => readings[index + by]?.temp ?? null,
  );
  const isSeam = own !== null && own !== before && before === earlier && after === later;
  return isSeam ? (after ?? own) : own;
}

/** The model after these readings, oldest first, by the learner that the station's regulator uses. */
export function* learnFromReadings(
  known: RoomModel | null,
  readings: readonly Lesson[],
  room: { systemMode: SystemMode; emitter: Emitter | null },
): Generator<void, RoomModel | null> {
  const { systemMode, emitter } = room;
  let model = known && copyOfModel(known);
  for (const [index, reading] of readings.entries()) {
    if (index > 0 && index % READINGS_PER_STEP === 0) yield;
    if (reading.systemMode !== systemMode) continue;
    const at = reading.at + MIDDLE;
    const tempC = reading.outdoor ?? model?.course.outdoor ?? USUAL_OUTDOOR[systemMode];
    model ??= newRoomModel(systemMode, emitter, at, tempC);
    learn(model, {
      at,
      flow: (flowOf(readings[index - 1] ?? reading) + flowOf(reading)) / 2,
      outside: { tempC, sunWm2: reading.sun ?? 0 },
      reading: freshTemp(readings, index),
      disturbed: reading.reason === 'window' || reading.activeSeconds === null,
    });
  }
  return model;
}
