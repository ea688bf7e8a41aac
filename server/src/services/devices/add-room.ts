import { LIMITS } from '@roomtide/core/contract';
import { eq } from 'drizzle-orm';
import { only } from '../../database/connection';
import type { HomeChange } from '../../foundation/home-change';
import { nextRoomNumber } from '../../foundation/room-name';
import { type RoomRow, rooms } from '../../models/rooms';
import { type ScheduleRow, schedules } from '../../models/schedules';
import { conflict } from '../../refusal';
import { markRoomsChanged } from '../schedules/assign-rooms';

/** The first room's schedule, or else the first by name. */
export function scheduleForNewRoom(
  others: RoomRow[],
  ofHome: ScheduleRow[],
): ScheduleRow | undefined {
  const usedId = others.find((room) => room.scheduleId)?.scheduleId;
  return (
    ofHome.find(({ id }) => id === usedId) ??
    ofHome.toSorted((a, b) => a.name.localeCompare(b.name))[0]
  );
}

export async function addRoom(
  change: HomeChange,
  details: Partial<Pick<RoomRow, 'name' | 'icon' | 'wiredRoom'>>,
): Promise<RoomRow> {
  const { tx, home } = change;
  if (change.rooms.length >= LIMITS.roomsPerHome) {
    throw conflict('limit', `A home can have at most ${LIMITS.roomsPerHome} rooms`);
  }
  const ofHome = await tx.select().from(schedules).where(eq(schedules.homeId, home.id));
  const scheduleId = scheduleForNewRoom(change.rooms, ofHome)?.id;
  const position = change.rooms.length + 1;
  const room = only(
    await tx
      .insert(rooms)
      .values({
        ...details,
        homeId: home.id,
        position,
        number: nextRoomNumber(change.rooms),
        scheduleId,
      })
      .returning(),
  );
  change.rooms.push(room);
  await markRoomsChanged(change, [room.scheduleId]);
  return room;
}
