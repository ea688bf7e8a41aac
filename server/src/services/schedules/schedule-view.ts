import type { Schedule } from '@roomtide/core/contract';
import type { Queries } from '../../database/connection';
import { type HomeFacts, requireSnapshot } from '../../foundation/snapshot';
import type { RoomRow } from '../../models/rooms';
import type { ScheduleRow } from '../../models/schedules';
import { notFound } from '../../refusal';

export function scheduleView(schedule: ScheduleRow, rooms: RoomRow[]): Schedule {
  const followers = rooms.filter(({ scheduleId }) => scheduleId === schedule.id);
  return { ...schedule, roomIds: followers.map(({ id }) => id) };
}

export function scheduleIn({ schedules }: HomeFacts, scheduleId: string): ScheduleRow {
  const schedule = schedules.find(({ id }) => id === scheduleId);
  if (!schedule) throw notFound('This schedule no longer exists');
  return schedule;
}

/** The most used first, then by name. */
export async function listSchedules(queries: Queries, homeId: string): Promise<Schedule[]> {
  const { schedules, rooms } = await requireSnapshot(queries, homeId);
  return schedules
    .map((schedule) => scheduleView(schedule, rooms))
    .sort(
      (a, b) =>
        b.roomIds.length - a.roomIds.length ||
        a.name.localeCompare(b.name) ||
        a.id.localeCompare(b.id),
    );
}
