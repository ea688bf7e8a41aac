import {
  summariseDays,
  type DateSpan,
  type InsightReading,
  type RoomDay,
} from '@roomtide/core/insights';
import { addDays, instantOf, localDate, toIso } from '@roomtide/core/time';
import { and, gte, inArray, lt } from 'drizzle-orm';
import { runNamed, type Queries } from '../../database/connection';
import type { HomeRow } from '../../models/homes';
import { roomDays } from '../../models/insights';

const PROGRESS = `
  select id as "roomId",
    (select max(date)::text from room_days where room_id = rooms.id) as "lastDay",
    (select date_part('epoch', max(at)) * 1000 from hourly_readings where room_id = rooms.id) as "lastHour"
  from rooms where home_id = $1`;

const READINGS = `
  select date_part('epoch', at) * 1000 as at, temp, humidity, target, outdoor, reason,
    active_seconds as "activeSeconds", system_mode as "systemMode"
  from readings
  where room_id = $1 and at >= $2 and at < $3
  order by readings.at`;

interface Progress {
  roomId: string;
  lastDay: string | null;
  lastHour: number | null;
}

/**
 * Summarises the days that have finished since last time.
 * Reports arrive oldest first, so a day is finished once a later one has a reading, and not before:
 * the clock alone would close days whose readings an offline station still holds.
 */
export async function closeFinishedDays(
  queries: Queries,
  { id, timezone }: Pick<HomeRow, 'id' | 'timezone'>,
): Promise<void> {
  const startOf = (date: string): number => instantOf(date, '00:00', timezone);
  const progress = { name: 'room_day_progress', text: PROGRESS, values: [id] };
  for (const { roomId, lastDay, lastHour } of (await runNamed<Progress>(queries, progress)).rows) {
    const from = lastDay === null ? 0 : startOf(addDays(lastDay, 1));
    const until = lastHour === null ? 0 : startOf(localDate(lastHour, timezone));
    if (until <= from) continue;
    const values = [roomId, toIso(from), toIso(until)];
    const { rows } = await runNamed<InsightReading>(queries, {
      name: 'day_readings',
      text: READINGS,
      values,
    });
    if (rows.length === 0) continue;
    await queries
      .insert(roomDays)
      .values(
        summariseDays(rows, timezone).map((summary) => ({ roomId, date: summary.date, summary })),
      )
      .onConflictDoNothing();
  }
}

/** By room id, oldest first. */
export async function loadDays(
  queries: Queries,
  rooms: { id: string }[],
  { from, until }: DateSpan,
): Promise<Map<string, RoomDay[]>> {
  const days = new Map(rooms.map(({ id }): [string, RoomDay[]] => [id, []]));
  const { roomId, date, summary } = roomDays;
  const rows = await queries
    .select({ roomId, summary })
    .from(roomDays)
    .where(and(inArray(roomId, [...days.keys()]), gte(date, from), lt(date, until)))
    .orderBy(roomId, date);
  for (const row of rows) days.get(row.roomId)?.push(row.summary);
  return days;
}
