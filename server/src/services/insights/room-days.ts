import { summariseDays, type InsightReading } from '@roomtide/core/insights';
import { addDays, instantOf, localDate, toIso } from '@roomtide/core/time';
import { runNamed, type Queries } from '../../database/connection';
import { giveWay } from '../../foundation/right-of-way';
import type { HomeRow } from '../../models/homes';
import { roomDays } from '../../models/insights';

/** Keeps each piece of work short, also where two years have to be caught up on. */
const DAYS_AT_A_TIME = 10;

const PROGRESS = `
  select id as "roomId",
    (select max(date)::text from room_days where room_id = rooms.id) as "lastDay",
    (select date_part('epoch', max(at)) * 1000 from hourly_readings where room_id = rooms.id) as "lastHour"
  from rooms where home_id = $1`;

const NEXT_READING = `
  select date_part('epoch', min(at)) * 1000 as at from readings where room_id = $1 and at >= $2`;

const READINGS = `
  select date_part('epoch', at) * 1000 as at, temp, humidity, target, outdoor, sun, reason, estimated,
    active_seconds as "activeSeconds", open_seconds as "openSeconds", system_mode as "systemMode"
  from readings
  where room_id = $1 and at >= $2 and at < $3
  order by readings.at`;

interface Progress {
  roomId: string;
  lastDay: string | null;
  lastHour: number | null;
}

/**
 * Reports arrive oldest first, so a day is finished once a later one has a reading, and not before:
 * the clock alone would close days whose readings an offline station still holds.
 */
async function closeNextDays(
  queries: Queries,
  timezone: string,
  { roomId, lastDay, lastHour }: Progress,
): Promise<'done' | 'more'> {
  const startOf = (date: string): number => instantOf(date, '00:00', timezone);
  const from = lastDay === null ? 0 : startOf(addDays(lastDay, 1));
  const finished = lastHour === null ? 0 : startOf(localDate(lastHour, timezone));
  if (finished <= from) return 'done';

  const values = [roomId, toIso(from)];
  const next = { name: 'next_reading', text: NEXT_READING, values };
  const first = (await runNamed<{ at: number | null }>(queries, next)).rows[0]?.at ?? finished;
  const until = Math.min(finished, startOf(addDays(localDate(first, timezone), DAYS_AT_A_TIME)));
  await giveWay();
  const { rows } = await runNamed<InsightReading>(queries, {
    name: 'day_readings',
    text: READINGS,
    values: [...values, toIso(until)],
  });
  if (rows.length === 0) return 'done';
  await giveWay();
  await queries
    .insert(roomDays)
    .values(summariseDays(rows, timezone).map((day) => ({ ...day, roomId })))
    .onConflictDoNothing();
  return until < finished ? 'more' : 'done';
}

type HomeInZone = Pick<HomeRow, 'id' | 'timezone'>;

/** Summarises each room's next few finished days. */
export async function closeSomeDays(queries: Queries, home: HomeInZone): Promise<'done' | 'more'> {
  const progress = { name: 'room_day_progress', text: PROGRESS, values: [home.id] };
  let outcome: 'done' | 'more' = 'done';
  for (const room of (await runNamed<Progress>(queries, progress)).rows) {
    if ((await closeNextDays(queries, home.timezone, room)) === 'more') outcome = 'more';
  }
  return outcome;
}

export async function closeFinishedDays(queries: Queries, home: HomeInZone): Promise<void> {
  while ((await closeSomeDays(queries, home)) === 'more');
}
