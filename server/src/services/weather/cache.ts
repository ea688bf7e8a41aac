import { roundTo } from '@roomtide/core/rounding';
import { FORECAST_MAX_AGE, type Forecast, type OutdoorPoint } from '@roomtide/core/thermal';
import { DAY, HOUR, WEEK } from '@roomtide/core/time';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { prepared, type Queries } from '../../database/connection';
import { nextStaggered } from '../../foundation/duty';
import type { HomeChange } from '../../foundation/home-change';
import { weatherCache, type WeatherRow } from '../../models/weather';

export type ForecastPlace = Pick<WeatherRow, 'homeId' | 'lat' | 'lon'>;

interface CachedWeather extends Pick<WeatherRow, 'lat' | 'lon' | 'failed'> {
  forecast: Forecast | null;
}

const weatherOfHome = prepared((queries) => {
  const { lat, lon, fetchedAt, hourly, failed } = weatherCache;
  return queries
    .select({ lat, lon, fetchedAt, hourly, failed })
    .from(weatherCache)
    .where(eq(weatherCache.homeId, sql.placeholder('homeId')))
    .prepare('weather_of_home');
});

/** Undefined for a home without a location. */
export async function loadWeather(
  queries: Queries,
  homeId: string,
): Promise<CachedWeather | undefined> {
  const [row] = await weatherOfHome(queries).execute({ homeId });
  if (!row) return undefined;
  const { fetchedAt, hourly, ...rest } = row;
  return { ...rest, forecast: fetchedAt === null ? null : { fetchedAt, hourly } };
}

export async function loadForecast(queries: Queries, homeId: string): Promise<Forecast | null> {
  return (await loadWeather(queries, homeId))?.forecast ?? null;
}

/** Matches nothing if the home was moved while the feed was being asked. */
function stillAt({ homeId, lat, lon }: ForecastPlace): SQL | undefined {
  return and(eq(weatherCache.homeId, homeId), eq(weatherCache.lat, lat), eq(weatherCache.lon, lon));
}

export async function storeForecast(
  change: HomeChange,
  place: ForecastPlace,
  answer: OutdoorPoint[],
): Promise<void> {
  const { tx, home, now } = change;
  const [row] = await tx
    .select({ past: weatherCache.past })
    .from(weatherCache)
    .where(stillAt(place));
  if (!row) return;
  const trustedUntil = now + FORECAST_MAX_AGE;
  const hourly = answer.filter(({ at }) => at > now - HOUR && at <= trustedUntil + DAY);
  const firstAt = hourly[0]?.at ?? now;
  const past = [...row.past, ...home.outdoor].filter(
    ({ at }) => at < firstAt && at >= firstAt - WEEK,
  );
  const refreshAt = nextStaggered(home.id, HOUR, now);
  await tx
    .update(weatherCache)
    .set({ fetchedAt: now, hourly, past, failed: false, refreshAt })
    .where(stillAt(place));
  change.updateHome({ outdoor: hourly.filter(({ at }) => at <= trustedUntil) });
  change.renewPlan();
}

export async function noteFeedFailure(change: HomeChange, place: ForecastPlace): Promise<void> {
  await change.tx.update(weatherCache).set({ failed: true }).where(stillAt(place));
}

/** Drops the old place's forecast, and puts the home first in line for a new one. */
export async function locationChanged(change: HomeChange): Promise<void> {
  const { tx, home } = change;
  // About a kilometre: enough for weather, too little to find the house.
  const [lat, lon] = [home.lat, home.lon].map((degrees) =>
    degrees === null ? undefined : roundTo(degrees, 2),
  );
  const cached = await loadWeather(tx, home.id);
  if (cached?.lat === lat && cached?.lon === lon) return;

  await tx.delete(weatherCache).where(eq(weatherCache.homeId, home.id));
  if (lat !== undefined && lon !== undefined) {
    await tx.insert(weatherCache).values({ homeId: home.id, lat, lon, refreshAt: 0 });
  }
  change.updateHome({ outdoor: [] });
  if (cached?.forecast) change.renewPlan();
}
