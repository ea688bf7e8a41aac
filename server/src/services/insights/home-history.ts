import type { Schedule } from '@roomtide/core/contract';
import { PERIOD_DAYS, daysBefore, type RoomHistory } from '@roomtide/core/insights';
import { localDate } from '@roomtide/core/time';
import type { Context } from '../../foundation/context';
import { requireSnapshot } from '../../foundation/snapshot';
import type { HomeRow } from '../../models/homes';
import { scheduleView } from '../schedules/schedule-view';
import { loadRoomModels } from '../weather/room-models';
import { closeFinishedDays, loadDays } from './room-days';

export interface HomeHistory {
  home: HomeRow;
  today: string;
  rooms: RoomHistory[];
  schedules: Schedule[];
}

/** The last 12 months. */
export async function loadHistory({ db, clock }: Context, homeId: string): Promise<HomeHistory> {
  const { home, rooms, schedules } = await requireSnapshot(db, homeId);
  const today = localDate(clock.now(), home.timezone);
  const year = daysBefore(today, PERIOD_DAYS.year);
  const [heating, cooling] = await Promise.all([
    loadRoomModels(db, rooms, 'heating'),
    loadRoomModels(db, rooms, 'cooling'),
    closeFinishedDays(db, home),
  ]);
  const days = await loadDays(db, rooms, year);
  return {
    home,
    today,
    rooms: rooms.map((room) => ({
      ...room,
      ...room.limits[home.systemMode],
      days: days.get(room.id) ?? [],
      thermal: { heating: heating.get(room.id), cooling: cooling.get(room.id) },
    })),
    schedules: schedules.map((schedule) => scheduleView(schedule, rooms)),
  };
}

export async function addYearBefore({ db }: Context, { rooms, today }: HomeHistory): Promise<void> {
  const yearBefore = daysBefore(daysBefore(today, PERIOD_DAYS.year).from, PERIOD_DAYS.year);
  const days = await loadDays(db, rooms, yearBefore);
  for (const room of rooms) room.days.unshift(...(days.get(room.id) ?? []));
}
