import type { Schedule } from '@roomtide/core/contract';
import { PERIOD_DAYS, type RoomHistory } from '@roomtide/core/insights';
import { addDays, localDate } from '@roomtide/core/time';
import type { Context } from '../../context';
import type { HomeRow } from '../../models/homes';
import { requireSnapshot } from '../home/snapshot';
import { scheduleView } from '../schedules/schedule-view';
import { loadRoomModels } from '../weather/room-models';
import { closeFinishedDays, loadDays } from './room-days';

export interface HomeHistory {
  home: HomeRow;
  today: string;
  rooms: RoomHistory[];
  schedules: Schedule[];
}

export async function loadHistory(
  { db, clock }: Context,
  homeId: string,
  years = 1,
): Promise<HomeHistory> {
  const { home, rooms, schedules } = await requireSnapshot(db, homeId);
  const today = localDate(clock.now(), home.timezone);
  const from = addDays(today, -years * PERIOD_DAYS.year);
  const [heating, cooling] = await Promise.all([
    loadRoomModels(db, rooms, 'heating'),
    loadRoomModels(db, rooms, 'cooling'),
    closeFinishedDays(db, home),
  ]);
  const histories: RoomHistory[] = [];
  // One at a time, or a single request would take most of the pool.
  for (const room of rooms) {
    const thermal = { heating: heating.get(room.id), cooling: cooling.get(room.id) };
    histories.push({ ...room, thermal, days: await loadDays(db, room.id, from) });
  }
  return {
    home,
    today,
    rooms: histories,
    schedules: schedules.map((schedule) => scheduleView(schedule, rooms)),
  };
}
