import type { Emitter, RoomFacts, SystemMode } from '@roomtide/core/contract';
import type { RoomModel } from '@roomtide/core/room-model';
import {
  learnFromReadings,
  needsModel,
  nextReplanAt,
  planEarlyStart,
  unseenReadings,
  type EarlyStartInputs,
  type Lesson,
} from '@roomtide/core/thermal';
import { atOnce } from './at-once';

interface Knowledge extends Omit<EarlyStartInputs, 'warmOnTime' | 'model'> {
  /** The finished ones so far, oldest first. */
  readings: Lesson[];
}

/** The server's learning of a room and its planning of early starts, without the database. */
export class RoomPlanner {
  readonly models: Partial<Record<SystemMode, RoomModel | null>> = {};
  dueAt = 0;

  constructor(
    private readonly warmOnTime: boolean,
    private readonly emitter: Emitter | null,
  ) {}

  revise(knowledge: Knowledge): RoomFacts['earlyStart'] {
    const wishes = { ...knowledge, warmOnTime: this.warmOnTime };
    const inputs = { ...wishes, model: needsModel(wishes) ? this.learn(knowledge) : null };
    const earlyStart = planEarlyStart(inputs);
    this.dueAt = nextReplanAt(inputs, earlyStart);
    return earlyStart;
  }

  private learn({ now, facts: { systemMode }, readings }: Knowledge): RoomModel | null {
    const known = this.models[systemMode] ?? null;
    const [from] = unseenReadings(known, now);
    const unseen = readings.slice(readings.findLastIndex(({ at }) => at < from) + 1);
    return (this.models[systemMode] = atOnce(
      learnFromReadings(known, unseen, {
        systemMode,
        emitter: this.emitter,
      }),
    ));
  }
}
