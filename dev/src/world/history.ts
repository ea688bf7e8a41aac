import { loadHomeFacts } from '@roomtide/server/services/home/snapshot';
import { retentionStart } from '@roomtide/server/services/readings/partitions';
import { importReadings } from '@roomtide/server/services/readings/store';
import { roomFacts } from '@roomtide/server/services/rooms/room-facts';
import { READING_STEP } from '../house';
import { findClaimedHome } from './claimed-home';
import type { SavedHouse } from './house';
import { relive, type Diary } from './past';
import type { World } from './world';

/** Gives a home the history from `since` until now that its station would have reported. */
export async function fillHistory(
  { db, clock, sky }: World,
  house: SavedHouse,
  since: number,
  diary?: Diary,
): Promise<void> {
  const from =
    Math.ceil(Math.max(since, retentionStart(clock.now())) / READING_STEP) * READING_STEP;
  const to = Math.floor(clock.now() / READING_STEP) * READING_STEP;
  const claimed = await findClaimedHome(db, house);
  if (!claimed || from >= to) return;

  const { timezone, predictionEnabled } = claimed.home;
  const facts = await loadHomeFacts(db, claimed.home);
  const span = { from, to, weather: sky, predictionEnabled, diary };
  let storing = Promise.resolve();
  for (const [index, saved] of house.rooms.entries()) {
    const room = claimed.rooms[index];
    if (!room) continue;
    const [past] = await Promise.all([relive(saved, roomFacts(facts, room), span), storing]);
    const readings = past.readings.map((reading) => ({ ...reading, roomId: room.id }));
    storing = importReadings(db, timezone, readings);
  }
  await storing;
}
