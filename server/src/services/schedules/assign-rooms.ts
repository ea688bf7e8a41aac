import type { RoomDestination, SystemMode } from '@roomtide/core/contract';
import { scheduledTemp } from '@roomtide/core/schedule';
import { inArray, sql } from 'drizzle-orm';
import type { HomeChange } from '../../foundation/home-change';
import { roomFacts } from '../../foundation/room-facts';
import { type HomeFacts, loadHomeFacts } from '../../foundation/snapshot';
import type { RoomRow } from '../../models/rooms';
import { schedules } from '../../models/schedules';
import { scheduleIn } from './schedule-view';

/**
 * Puts a room on a schedule, or on none. Unless a temperature is chosen for that, the room stays at
 * its schedule's present one, not at a passing hold's or window's.
 */
export function moveRoom(
  change: HomeChange,
  home: HomeFacts,
  room: RoomRow,
  { scheduleId, manualTarget }: RoomDestination,
): void {
  if (scheduleId !== null)
    return change.updateRoom(room, { scheduleId: scheduleIn(home, scheduleId).id });
  const facts = roomFacts(home, room);
  const manual = (systemMode: SystemMode, kept: number): number => {
    if (manualTarget !== undefined && systemMode === facts.systemMode) return manualTarget;
    return facts.schedule ? scheduledTemp({ ...facts, systemMode }, change.now) : kept;
  };
  change.updateRoom(room, {
    scheduleId,
    manualHeat: manual('heating', room.manualHeat),
    manualCool: manual('cooling', room.manualCool),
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
  destination: RoomDestination,
): Promise<void> {
  const { scheduleId } = destination;
  const room = change.room(roomId);
  const previousId = room.scheduleId;
  if (previousId === scheduleId && destination.manualTarget === undefined) return;
  const home = await loadHomeFacts(change.tx, change.home);
  moveRoom(change, home, room, destination);
  await markRoomsChanged(change, [previousId, scheduleId]);
}
