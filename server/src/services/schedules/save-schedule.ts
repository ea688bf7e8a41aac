import { randomUUID } from 'node:crypto';
import {
  LIMITS,
  TOO_MANY_SCHEDULES,
  nameKey,
  type SaveSchedule,
  type Schedule,
  type ScheduleDraft,
  type ScheduleException,
} from '@roomtide/core/contract';
import { comingExceptions } from '@roomtide/core/schedule';
import { localDate } from '@roomtide/core/time';
import type { HomeChange } from '../../foundation/home-change';
import { type HomeFacts, loadHomeFacts } from '../../foundation/snapshot';
import { type ScheduleRow, schedules } from '../../models/schedules';
import { conflict, invalid } from '../../refusal';
import { markRoomsChanged, moveRoom } from './assign-rooms';
import { scheduleIn, scheduleView } from './schedule-view';

function exceptionsToKeep(
  { home, schedules }: HomeFacts,
  { id, exceptions }: Pick<ScheduleRow, 'id' | 'exceptions'>,
  now: number,
): ScheduleException[] {
  return comingExceptions(exceptions, localDate(now, home.timezone)).map((exception) => {
    const { scheduleId } = exception;
    if (scheduleId === null || scheduleId === id) return { ...exception, scheduleId: null };
    if (schedules.some((other) => other.id === scheduleId)) return exception;
    const field = `exceptions.${exceptions.indexOf(exception)}.scheduleId`;
    throw invalid({ [field]: 'An exception follows a schedule that no longer exists' });
  });
}

/** Schedules that already share a name can still be saved under it. */
function requireOwnName(
  { schedules }: HomeFacts,
  { id, name }: Pick<Schedule, 'id' | 'name'>,
): void {
  const bearers = schedules.filter((other) => nameKey(other.name) === nameKey(name));
  if (bearers.length > 0 && !bearers.some((bearer) => bearer.id === id)) {
    throw invalid({ name: 'Another schedule has this name' });
  }
}

async function store(
  change: HomeChange,
  home: HomeFacts,
  { roomIds, leaving: destinations = [], ...schedule }: SaveSchedule & { id: string },
): Promise<Schedule> {
  const { id } = schedule;
  requireOwnName(home, schedule);
  const exceptions = exceptionsToKeep(home, schedule, change.now);
  const row: ScheduleRow = { ...schedule, homeId: change.home.id, exceptions };
  await change.tx
    .insert(schedules)
    .values(row)
    .onConflictDoUpdate({ target: schedules.id, set: row });

  const leaving = change.rooms.filter(
    (room) => room.scheduleId === id && !roomIds.includes(room.id),
  );
  const joining = roomIds
    .map((roomId) => change.room(roomId))
    .filter((room) => room.scheduleId !== id);
  for (const room of leaving) {
    const destination = destinations.find(
      ({ roomId, scheduleId }) => roomId === room.id && scheduleId !== id,
    );
    moveRoom(change, home, room, destination ?? { scheduleId: null });
  }
  await markRoomsChanged(
    change,
    [...leaving, ...joining].map(({ scheduleId }) => scheduleId),
  );
  for (const room of joining) change.updateRoom(room, { scheduleId: id });

  return scheduleView(row, change.rooms);
}

export async function createSchedule(change: HomeChange, draft: ScheduleDraft): Promise<Schedule> {
  const home = await loadHomeFacts(change.tx, change.home);
  if (home.schedules.length >= LIMITS.schedulesPerHome) {
    throw conflict('too_many_schedules', TOO_MANY_SCHEDULES);
  }
  return store(change, home, { ...draft, id: randomUUID(), revision: 1 });
}

/** Replaces a schedule and its rooms, unless it has changed since the revision that was edited. */
export async function saveSchedule(
  change: HomeChange,
  id: string,
  edited: SaveSchedule,
): Promise<Schedule> {
  const home = await loadHomeFacts(change.tx, change.home);
  if (scheduleIn(home, id).revision !== edited.revision) {
    throw conflict('schedule_changed', 'This schedule was changed while you were editing it');
  }
  return store(change, home, { ...edited, id, revision: edited.revision + 1 });
}
