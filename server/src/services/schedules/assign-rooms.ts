import { levelTemp, scheduledLevel } from '@roomtide/core/schedule';
import { inArray, sql } from 'drizzle-orm';
import type { HomeChange } from '../../foundation/home-change';
import { roomFacts } from '../../foundation/room-facts';
import { type HomeFacts, loadHomeFacts } from '../../foundation/snapshot';
import type { RoomRow } from '../../models/rooms';
import { schedules } from '../../models/schedules';
import { scheduleIn } from './schedule-view';

/** The room stays at its schedule's present temperature, not at a passing hold's or window's. */
export function takeOffSchedule(change: HomeChange, home: HomeFacts, room: RoomRow): void {
  const facts = roomFacts(home, room);
  const level = scheduledLevel(facts, change.now);
  change.updateRoom(room, {
    scheduleId: null,
    manualHeat: levelTemp(facts.schedule, 'heating', level),
    manualCool: levelTemp(facts.schedule, 'cooling', level),
  });
}

/** A schedule's rooms are saved with it, so an editor that missed a move must not undo it unasked. */
export async function markRoomsChanged(
  change: HomeChange,
  scheduleIds: (string | null)[],
): Promise<void> {
  const ids = scheduleIds.filter((id) => id !== null);
  if (ids.length === 0) return;
  await change.tx
    .update(schedules)
    .set({ revision: sql`${schedules.revision} + 1` })
    .where(inArray(schedules.id, ids));
}

export async function assignSchedule(
  change: HomeChange,
  roomId: string,
  scheduleId: string | null,
): Promise<void> {
  const room = change.room(roomId);
  const previousId = room.scheduleId;
  if (previousId === scheduleId) return;
  const home = await loadHomeFacts(change.tx, change.home);
  if (scheduleId === null) takeOffSchedule(change, home, room);
  else change.updateRoom(room, { scheduleId: scheduleIn(home, scheduleId).id });
  await markRoomsChanged(change, [previousId, scheduleId]);
}
