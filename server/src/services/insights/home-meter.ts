import type { MeterKind } from '@roomtide/core/contract';
import type { CostFacts, StoredReading } from '@roomtide/core/costs';
import { otherSeason, studySeason, type SeasonStudy } from '@roomtide/core/insights';
import { and, eq } from 'drizzle-orm';
import type { Queries } from '../../database/connection';
import { inSlices } from '../../foundation/in-slices';
import { meterReadings } from '../../models/insights';
import { loadCostSettings } from './cost-settings';
import type { HomeHistory } from './home-history';

/** Oldest first. */
export function loadMeterReadings(
  queries: Queries,
  homeId: string,
  meter: MeterKind,
): Promise<StoredReading[]> {
  const { id, at, value, newMeter } = meterReadings;
  return queries
    .select({ id, at, value, newMeter })
    .from(meterReadings)
    .where(and(eq(meterReadings.homeId, homeId), eq(meterReadings.meter, meter)))
    .orderBy(at);
}

export async function loadCostFacts(
  queries: Queries,
  { home, rooms }: HomeHistory,
  { season, today }: SeasonStudy,
): Promise<CostFacts> {
  const both = await loadCostSettings(queries, home.id);
  const settings = both[season];
  const { meter } = settings;
  const isShared = meter !== null && both[otherSeason(season)].meter === meter;
  return {
    settings,
    timezone: home.timezone,
    lat: home.lat,
    readings: meter ? await loadMeterReadings(queries, home.id, meter) : [],
    sharing: isShared ? await inSlices(studySeason(rooms, otherSeason(season), today)) : undefined,
  };
}
