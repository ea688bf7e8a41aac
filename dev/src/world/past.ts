import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { READING_SPAN, type RoomFacts } from '@roomtide/core/contract';
import { houseMemorySchema } from '@roomtide/core/house';
import { DAY, HOUR, MINUTE } from '@roomtide/core/time';
import { MEMORY_FILE } from '@roomtide/station/memory';
import { Installation } from '../devices';
import type { EnergyUse, Weather } from '../house';
import { HomeRun, type MemoryServer, type Reading } from '../run';
import type { SavedHouse } from './house';

/** To save time, what is older is lived in steps of five minutes, and without early starts. */
const IN_FULL = 3 * DAY;
const STORED_AT_ONCE = 10 * DAY;

/** What the house had really used by then. */
export interface MeterState extends EnergyUse {
  at: number;
}

/** Asked on every hour what the household changes in a room. */
export type Diary = (room: { name: string }, at: number, facts: RoomFacts) => Partial<RoomFacts>;

interface Past {
  to: number;
  weather: Weather;
  changesAt?(roomId: string, at: number, facts: RoomFacts): Partial<RoomFacts>;
  store(readings: Reading[]): Promise<void>;
}

/** Forgets the older ones, which are stored and have been learned from. */
function takeSince(readings: Reading[], since: number): Reading[] {
  readings.splice(
    0,
    readings.findIndex(({ at }) => at >= since),
  );
  return readings;
}

/** Lives through the time since the house stood still, in memory. Returns its meter, day by day. */
export async function relive(
  house: SavedHouse,
  server: MemoryServer,
  past: Past,
): Promise<MeterState[]> {
  const { to, weather, changesAt, store } = past;
  const run = new HomeRun({
    installation: new Installation(house.installation, weather),
    channels: house.channels,
    memory: houseMemorySchema.parse(JSON.parse(house.files[MEMORY_FILE] ?? '{}')),
    server,
    weather,
  });
  const meter: MeterState[] = [];
  let storing = Promise.resolve();
  let storedUntil = run.now - (run.now % READING_SPAN);

  while (run.now < to) {
    const { now } = run;
    const isRecent = to - now <= IN_FULL;
    server.plansEarlyStarts = isRecent;
    if (now % DAY === 0) meter.push({ at: now, ...run.plant.used });
    for (const room of server.rooms) {
      const facts = { ...room.facts, ...changesAt?.(room.id, now, room.facts) };
      if (!isDeepStrictEqual(facts, room.facts)) room.change(facts);
    }
    run.runUntil(Math.min(to, now - (now % HOUR) + HOUR), isRecent ? MINUTE : READING_SPAN);
    if (run.now >= Math.min(to, storedUntil + STORED_AT_ONCE)) {
      await storing;
      storing = store(server.rooms.flatMap(({ readings }) => takeSince(readings, storedUntil)));
      storedUntil = run.now;
    }
    // Lets the database take the last days while these are lived.
    await setImmediate();
  }
  await storing;
  house.files[MEMORY_FILE] = JSON.stringify(run.station.memory);
  return meter;
}
