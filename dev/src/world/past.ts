import { setImmediate } from 'node:timers/promises';
import type { RoomFacts } from '@roomtide/core/contract';
import { COLD_LOOKAHEAD, coldLeadMinutes } from '@roomtide/core/thermal';
import { HOUR } from '@roomtide/core/time';
import { RoomRun, watchWindow, type WatchOptions, type Weather, type WindowWatch } from '../house';
import type { FittedRoom, SavedRoom } from './live-room';

/** Asked on every hour what the household changes in a room. */
export type Diary = (room: FittedRoom, at: number, facts: RoomFacts) => Partial<RoomFacts>;

interface Past {
  from: number;
  to: number;
  weather: Weather;
  predictionEnabled: boolean;
  diary?: Diary;
}

export type RoomPast = Pick<RoomRun, 'readings'> & Omit<WindowWatch, 'onSample'>;

function coldStart(weather: Weather, at: number): RoomFacts['earlyStart'] {
  const low = Math.min(...weather.forecast(at, COLD_LOOKAHEAD / HOUR).map(({ tempC }) => tempC));
  return { coldLeadMinutes: coldLeadMinutes(low), coldLeadUntil: at + COLD_LOOKAHEAD, planned: [] };
}

/** Lives through a span in memory, and leaves the room as it is at the end of it. */
export async function relive(
  saved: SavedRoom,
  facts: RoomFacts,
  watch: Omit<WatchOptions, 'hasContact'>,
  { from, to, weather, predictionEnabled, diary }: Past,
): Promise<RoomPast> {
  const room = saved.fitted;
  const { onSample, ...watched } = watchWindow({ ...watch, hasContact: room.hasContact });
  const leftOpen = { from, to, window: saved.controls.window ?? 'closed' };
  const run = new RoomRun({ room, weather, from, facts, onSample, once: [leftOpen] });
  Object.assign(run.state, saved.state);

  while (run.now < to) {
    const { now } = run;
    const earlyStart = predictionEnabled ? coldStart(weather, now) : facts.earlyStart;
    run.change({ earlyStart, ...diary?.(room, now, run.facts) });
    run.runUntil(Math.min(to, now - (now % HOUR) + HOUR));
    // The server shares this process, and is storing the previous room.
    await setImmediate();
  }

  Object.assign(saved, { state: run.state, at: run.now });
  return { readings: run.readings, ...watched };
}
