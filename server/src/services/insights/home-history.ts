import type { Schedule } from '@roomtide/core/contract';
import { PERIOD_DAYS, USUAL_AREA_M2, daysBefore, type RecordedRoom } from '@roomtide/core/insights';
import { localDate } from '@roomtide/core/time';
import type { Queries } from '../../database/connection';
import type { Context } from '../../foundation/context';
import type { HomeChange } from '../../foundation/home-change';
import { loadHomeFacts, requireSnapshot } from '../../foundation/snapshot';
import type { HomeRow } from '../../models/homes';
import type { RoomRow } from '../../models/rooms';
import { scheduleView } from '../schedules/schedule-view';
import { loadDays } from './load-days';
import { closeFinishedDays } from './room-days';

/** Twelve months are compared with the twelve before, and so is the meter. */
export const BOTH_YEARS = 2 * PERIOD_DAYS.year;

export interface HomeHistory {
  home: HomeRow;
  today: string;
  rooms: (RecordedRoom & { row: RoomRow })[];
  schedules: Schedule[];
}

export async function loadRecordedRooms(
  queries: Queries,
  rows: RoomRow[],
  today: string,
  dayCount: number,
): Promise<HomeHistory['rooms']> {
  const rooms: HomeHistory['rooms'] = [];
  for (const row of rows) {
    const days = await loadDays(queries, row.id, daysBefore(today, dayCount));
    rooms.push({ ...row, row, days, areaM2: row.areaM2 ?? USUAL_AREA_M2[row.icon] });
  }
  return rooms;
}

export async function loadSchedules({ tx, home, rooms }: HomeChange): Promise<Schedule[]> {
  return (await loadHomeFacts(tx, home)).schedules.map((schedule) => scheduleView(schedule, rooms));
}

export async function loadHistory(
  { db, clock }: Context,
  homeId: string,
  dayCount: number = PERIOD_DAYS.year,
): Promise<HomeHistory> {
  const { home, rooms, schedules } = await requireSnapshot(db, homeId);
  const today = localDate(clock.now(), home.timezone);
  await closeFinishedDays(db, home);
  // In two halves at once, so that one is parsed while PostgreSQL gathers the other.
  const half = Math.ceil(rooms.length / 2);
  const loaded = await Promise.all(
    [rooms.slice(0, half), rooms.slice(half)].map((rows) =>
      loadRecordedRooms(db, rows, today, dayCount),
    ),
  );
  return {
    home,
    today,
    rooms: loaded.flat(),
    schedules: schedules.map((schedule) => scheduleView(schedule, rooms)),
  };
}
