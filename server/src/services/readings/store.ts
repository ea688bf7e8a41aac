import { READING_SPAN } from '@roomtide/core/contract';
import type { FoldedReading } from '@roomtide/core/readings';
import { HOUR, localHourStart, SECOND, toIso } from '@roomtide/core/time';
import { type Queries, runNamed } from '../../database/connection';

function mergedMean(column: string): string {
  return `${column} = coalesce(
    (readings.${column}::float8 * readings.samples + excluded.${column}::float8 * excluded.samples)
      / nullif(readings.samples + excluded.samples, 0),
    excluded.${column}, readings.${column})`;
}

/** Null only where both are. Time that comes without an opening counts in full. */
function mergedSeconds(column: string): string {
  const [stored, added] = ['readings', 'excluded'].map(
    (row) => `coalesce(${row}.${column}, ${row}.active_seconds, 0)`,
  );
  return `${column} = case when coalesce(readings.${column}, excluded.${column}) is not null
    then least(${stored} + ${added}, ${READING_SPAN / SECOND}) end`;
}

export const INSERT_READINGS = `
  insert into readings (room_id, at, temp, humidity, target, outdoor, sun, samples,
    active_seconds, open_seconds, estimated, system_mode, reason)
  select "roomId", to_timestamp(at / 1000), temp, humidity, target, outdoor, sun, samples,
    "activeSeconds", "openSeconds", estimated, "systemMode", reason
  from json_to_recordset($1) as added(
    "roomId" uuid, at bigint, temp real, humidity real, target real, outdoor real, sun real,
    samples integer, "activeSeconds" smallint, "openSeconds" real, estimated boolean,
    "systemMode" text, reason text)`;

const MERGE_READINGS = `${INSERT_READINGS}
  on conflict (room_id, at) do update set
    ${mergedMean('temp')},
    ${mergedMean('humidity')},
    outdoor = coalesce(readings.outdoor, excluded.outdoor),
    samples = readings.samples + excluded.samples,
    sun = coalesce(readings.sun, excluded.sun),
    estimated = readings.estimated or excluded.estimated,
    ${mergedSeconds('active_seconds')},
    ${mergedSeconds('open_seconds')}`;

const HOURLY_COLUMNS = {
  temp: 'avg(temp)',
  humidity: 'avg(humidity)',
  target: "avg(target) filter (where reason <> 'window')",
  outdoor: 'avg(outdoor)',
  heating_seconds: "coalesce(sum(active_seconds) filter (where system_mode = 'heating'), 0)",
  cooling_seconds: "coalesce(sum(active_seconds) filter (where system_mode = 'cooling'), 0)",
  reading_count: 'count(*)',
  cooling_mode_count: "count(*) filter (where system_mode = 'cooling')",
  unknown_count: 'count(*) filter (where active_seconds is null)',
  measured_count: 'count(active_seconds) filter (where not estimated)',
};
const hourlyNames = Object.keys(HOURLY_COLUMNS);

// Whole hours are worked out afresh from their readings, so late reports need no special case.
// PostgreSQL is told no zone: it refuses or misreads some of the names that phones use.
const ROLL_UP_HOURS = `
  insert into hourly_readings (room_id, at, ${hourlyNames.join(', ')})
  select room_id, date_bin('1 hour', at, $2::timestamptz), ${Object.values(HOURLY_COLUMNS).join(', ')}
  from readings
  where room_id = any($1::uuid[]) and at >= $2 and at < $3
  group by 1, 2
  on conflict (room_id, at) do update set ${hourlyNames.map((name) => `${name} = excluded.${name}`).join(', ')}`;

export async function rollUpHours(
  queries: Queries,
  timezone: string,
  added: Pick<FoldedReading, 'roomId' | 'at'>[],
): Promise<void> {
  const hours = added.map(({ at }) => localHourStart(at, timezone));
  const roomIds = [...new Set(added.map(({ roomId }) => roomId))];
  await runNamed(queries, {
    name: 'roll_up_hours',
    text: ROLL_UP_HOURS,
    values: [roomIds, toIso(Math.min(...hours)), toIso(Math.max(...hours) + HOUR)],
  });
}

/** Adds to the 5-minute readings, and brings their hours up to date. */
export async function storeReadings(
  queries: Queries,
  timezone: string,
  added: FoldedReading[],
): Promise<void> {
  if (added.length === 0) return;
  await runNamed(queries, {
    name: 'merge_readings',
    text: MERGE_READINGS,
    values: [JSON.stringify(added)],
  });
  await rollUpHours(queries, timezone, added);
}
