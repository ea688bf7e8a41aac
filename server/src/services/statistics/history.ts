import { LEAST_COVERAGE } from '@roomtide/core/contract';
import { roundTo } from '@roomtide/core/rounding';
import type {
  ActiveTotal,
  HistoryQuery,
  Reading,
  ReadingStep,
  RoomHistory,
} from '@roomtide/core/contract';
import {
  periodAround,
  sameStretchBefore,
  spanOf,
  STEP_LENGTH,
  type Span,
} from '@roomtide/core/statistics';
import { DAY, localDate, toIso } from '@roomtide/core/time';
import { eq, sql } from 'drizzle-orm';
import { prepared, type Queries } from '../../database/connection';
import type { Context } from '../../foundation/context';
import { homes } from '../../models/homes';
import { homeGone } from '../../refusal';
import { readActivity, readSteps, type RunTime, type StepRow } from './queries';

const zoneQuery = prepared((db) =>
  db
    .select({ zone: homes.timezone })
    .from(homes)
    .where(eq(homes.id, sql.placeholder('homeId')))
    .prepare('zone_of_home'),
);

async function zoneOfHome(db: Queries, homeId: string): Promise<string> {
  const [home] = await zoneQuery(db).execute({ homeId });
  if (!home) throw homeGone();
  return home.zone;
}

export function stepFor({ range, thin }: HistoryQuery): ReadingStep {
  return thin ?? (range === 'day' || range === 'last24h' ? '5min' : 'hour');
}

export const hundredths = (value: number | null): number | null =>
  value === null ? null : roundTo(value, 2);

function toReading(row: StepRow): Reading {
  return {
    at: toIso(row.at),
    temp: hundredths(row.temp),
    target: hundredths(row.target),
    humidity: hundredths(row.humidity),
    outdoorTemp: hundredths(row.outdoor),
    activeMinutes: Math.round((row.heatingSeconds + row.coolingSeconds) / 60),
    activity: row.known === 0 ? 'unknown' : row.estimated > 0 ? 'estimated' : 'measured',
    systemMode: row.cooling ? 'cooling' : 'heating',
  };
}

function totalOf(parts: RunTime[], elapsed: number): ActiveTotal {
  const sum = (field: keyof RunTime): number => parts.reduce((all, part) => all + part[field], 0);
  return {
    heatingMinutes: Math.round(sum('heatingSeconds') / 60),
    coolingMinutes: Math.round(sum('coolingSeconds') / 60),
    coverage: elapsed > 0 ? Math.min(1, (sum('known') * STEP_LENGTH['5min']) / elapsed) : 0,
    estimated: sum('estimated') > 0,
  };
}

/** The span asked for, and as much of the period before as has passed of this one. */
function spansFor({ range, date }: HistoryQuery, zone: string, now: number): [Span, Span | null] {
  if (range === 'last24h') return [{ from: now - DAY, to: now }, null];
  const period = periodAround(range, date ?? localDate(now, zone));
  const span = spanOf(period, zone);
  return [span, now > span.from ? sameStretchBefore(period, now, zone) : null];
}

export async function readHistory(
  { db, clock }: Context,
  { homeId, roomId }: { homeId: string; roomId: string },
  query: HistoryQuery,
): Promise<RoomHistory> {
  const now = clock.now();
  const zone = await zoneOfHome(db, homeId);
  const step = stepFor(query);
  const [span, before] = spansFor(query, zone, now);
  const [rows, earlier] = await Promise.all([
    readSteps(db, { roomId, zone, ...span }, step),
    before ? readActivity(db, { roomId, zone, ...before }) : [],
  ]);

  const total = totalOf(rows, Math.min(now, span.to) - span.from);
  const previous = totalOf(earlier, before ? before.to - before.from : 0);
  return {
    roomId,
    from: toIso(span.from),
    to: toIso(span.to),
    step,
    readings: rows.map(toReading),
    total,
    previous: Math.min(total.coverage, previous.coverage) >= LEAST_COVERAGE ? previous : null,
  };
}
