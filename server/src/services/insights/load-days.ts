import type { SystemMode } from '@roomtide/core/contract';
import type { DateSpan, RoomDay } from '@roomtide/core/insights';
import { runNamed, type Queries } from '../../database/connection';
import { airingsSchema, holdsSchema } from '../../models/insights';

const COUNTS = [
  'heating',
  'cooling',
  'recorded',
  'unknown',
  'estimated',
  'comfort',
  'on_target',
  'damp',
  'absent',
];

// One row for all of a room's days: row by row, two years take three times as long to arrive.
const DAYS = `
  select json_agg(date) as dates, json_agg(season) as seasons,
    json_agg(airings) as airings, json_agg(holds) as holds,
    string_agg(${COUNTS.map((name) => `int2send(${name}_minutes)`).join(' || ')} || hours, '') as bytes
  from (select * from room_days where room_id = $1 and date >= $2 and date < $3 order by date) as days
  having count(*) > 0`;

interface Columns {
  dates: string[];
  seasons: SystemMode[];
  airings: unknown[][];
  holds: unknown[][];
  bytes: Buffer;
}

/** Oldest first. */
export async function loadDays(
  queries: Queries,
  roomId: string,
  { from, until }: DateSpan,
): Promise<RoomDay[]> {
  const statement = { name: 'room_days', text: DAYS, values: [roomId, from, until] };
  const [columns] = (await runNamed<Columns>(queries, statement)).rows;
  if (!columns) return [];
  const { dates, seasons, airings, holds, bytes } = columns;
  const size = bytes.length / dates.length;
  return dates.map((date, index) => {
    const start = index * size;
    return {
      date,
      season: seasons[index] ?? 'heating',
      heatingMinutes: bytes.readInt16BE(start),
      coolingMinutes: bytes.readInt16BE(start + 2),
      recordedMinutes: bytes.readInt16BE(start + 4),
      unknownMinutes: bytes.readInt16BE(start + 6),
      estimatedMinutes: bytes.readInt16BE(start + 8),
      comfortMinutes: bytes.readInt16BE(start + 10),
      onTargetMinutes: bytes.readInt16BE(start + 12),
      dampMinutes: bytes.readInt16BE(start + 14),
      absentMinutes: bytes.readInt16BE(start + 16),
      hours: bytes.subarray(start + 2 * COUNTS.length, start + size),
      airings: airings[index]?.length ? airingsSchema.parse(airings[index]) : [],
      holds: holds[index]?.length ? holdsSchema.parse(holds[index]) : [],
    };
  });
}
