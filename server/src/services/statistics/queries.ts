import { READING_SPAN, type ReadingStep, type SystemMode } from '@roomtide/core/contract';
import type { Span } from '@roomtide/core/statistics';
import { instantOnDay, localDayNumber, localHourStart, SECOND, toIso } from '@roomtide/core/time';
import { type Queries, runNamed } from '../../database/connection';

export interface RoomSpan extends Span {
  roomId: string;
  zone: string;
}

export interface RunTime {
  heatingSeconds: number;
  coolingSeconds: number;
  /** How many 5-minute readings told of them, and how many of those only estimated. */
  known: number;
  estimated: number;
}

export interface StepRow extends RunTime {
  at: number;
  temp: number | null;
  target: number | null;
  humidity: number | null;
  outdoor: number | null;
  cooling: boolean;
}

const IN_SPAN = 'room_id = $1 and at >= $2 and at < $3';

const KNOWN_READING = '(active_seconds is not null)::int';
const ESTIMATED_READING = '(estimated and active_seconds is not null)::int';
const KNOWN_IN_HOUR = 'reading_count - unknown_count';
const ESTIMATED_IN_HOUR = `${KNOWN_IN_HOUR} - measured_count`;
const secondsOf = (season: SystemMode): string =>
  `case system_mode when '${season}' then coalesce(active_seconds, 0) else 0 end`;

const STEP_QUERIES: Record<ReadingStep, string> = {
  '5min': `
    select date_part('epoch', at) * 1000 as at, temp, target, humidity, outdoor,
      ${KNOWN_READING} as known, ${ESTIMATED_READING} as estimated,
      ${secondsOf('heating')} as "heatingSeconds", ${secondsOf('cooling')} as "coolingSeconds",
      system_mode = 'cooling' as cooling
    from readings where ${IN_SPAN} order by readings.at`,
  hour: `
    select date_part('epoch', at) * 1000 as at, temp, target, humidity, outdoor,
      ${KNOWN_IN_HOUR} as known, ${ESTIMATED_IN_HOUR} as estimated,
      heating_seconds as "heatingSeconds", cooling_seconds as "coolingSeconds",
      cooling_mode_count * 2 > reading_count as cooling
    from hourly_readings where ${IN_SPAN} order by hourly_readings.at`,
  // Searching a list of midnights is cheaper than converting every hour to the home's zone.
  day: `
    select ($4::float8[])[day] * 1000 as at,
      avg(temp) as temp, avg(target) as target, avg(humidity) as humidity, avg(outdoor) as outdoor,
      sum(${KNOWN_IN_HOUR})::int as known, sum(${ESTIMATED_IN_HOUR})::int as estimated,
      sum(heating_seconds)::int as "heatingSeconds", sum(cooling_seconds)::int as "coolingSeconds",
      sum(cooling_mode_count) * 2 > sum(reading_count) as cooling
    from (
      select *, width_bucket(date_part('epoch', at), $4::float8[]) as day
      from hourly_readings where ${IN_SPAN}
    ) as hours
    group by day order by day`,
};

function midnightsInSeconds({ from, to, zone }: RoomSpan): number[] {
  const firstDay = localDayNumber(from, zone);
  return Array.from(
    { length: localDayNumber(to - 1, zone) - firstDay + 1 },
    (_, index) => instantOnDay(firstDay + index, 0, zone) / 1000,
  );
}

export async function readSteps(
  db: Queries,
  span: RoomSpan,
  step: ReadingStep,
): Promise<StepRow[]> {
  const values = [span.roomId, toIso(span.from), toIso(span.to)];
  const { rows } = await runNamed<StepRow>(db, {
    name: `readings_by_${step}`,
    text: STEP_QUERIES[step],
    values: step === 'day' ? [...values, midnightsInSeconds(span)] : values,
  });
  return rows;
}

const SUM_ACTIVITY = `
  select coalesce(sum(heating_seconds), 0)::float8 as "heatingSeconds",
    coalesce(sum(cooling_seconds), 0)::float8 as "coolingSeconds",
    coalesce(sum(${KNOWN_IN_HOUR}), 0)::float8 as known,
    coalesce(sum(${ESTIMATED_IN_HOUR}), 0)::float8 as estimated
  from hourly_readings where ${IN_SPAN}
  union all
  select ${secondsOf('heating')} * share, ${secondsOf('cooling')} * share,
    ${KNOWN_READING} * share, ${ESTIMATED_READING} * share
  from readings, least(1, date_part('epoch', $4::timestamptz - at) / ${READING_SPAN / SECOND}) as share
  where room_id = $1 and at >= $3 and at < $4`;

/** The parts of a span that may end at any instant: its whole hours, then the readings after them. */
export async function readActivity(db: Queries, span: RoomSpan): Promise<RunTime[]> {
  const { roomId, from, to, zone } = span;
  const { rows } = await runNamed<RunTime>(db, {
    name: 'sum_activity',
    text: SUM_ACTIVITY,
    values: [roomId, toIso(from), toIso(localHourStart(to, zone)), toIso(to)],
  });
  return rows;
}
