import { deletionObstacle } from '@roomtide/core/schedule';
import { localDate } from '@roomtide/core/time';
import { eq } from 'drizzle-orm';
import type { HomeChange } from '../../foundation/home-change';
import { loadHomeFacts } from '../../foundation/snapshot';
import { schedules } from '../../models/schedules';
import { conflict } from '../../refusal';
import { scheduleIn, scheduleView } from './schedule-view';

export async function deleteSchedule(change: HomeChange, id: string): Promise<void> {
  const home = await loadHomeFacts(change.tx, change.home);
  const schedule = scheduleView(scheduleIn(home, id), change.rooms);
  const today = localDate(change.now, change.home.timezone);
  const obstacle = deletionObstacle(schedule, home.schedules, today);
  if (obstacle) throw conflict('schedule_in_use', obstacle);
  await change.tx.delete(schedules).where(eq(schedules.id, id));
}
