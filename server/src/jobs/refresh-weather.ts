import { outlookAt, type OutdoorPoint } from '@roomtide/core/thermal';
import { MINUTE } from '@roomtide/core/time';
import { eq, lte } from 'drizzle-orm';
import { isDatabaseOutage } from '../database/failures';
import type { WeatherFeed } from '../feeds/weather-feed';
import type { Context } from '../foundation/context';
import { settleDuty } from '../foundation/duty';
import { changeHome } from '../foundation/run-change';
import { weatherCache } from '../models/weather';
import { Refusal } from '../refusal';
import { noteFeedFailure, storeForecast, type ForecastPlace } from '../services/weather/cache';

const AT_ONCE = 16;
const RETRY_AFTER = 10 * MINUTE;

type DueHome = ForecastPlace & { failed: boolean };

/** Claiming books the retry, so no other process asks too, and one that dies loses nothing. */
function claimDueHomes({ db, clock }: Context): Promise<DueHome[]> {
  const { homeId, lat, lon, failed, refreshAt } = weatherCache;
  const due = db
    .$with('due')
    .as(
      db
        .select({ homeId })
        .from(weatherCache)
        .where(lte(refreshAt, clock.now()))
        .orderBy(refreshAt)
        .limit(AT_ONCE)
        .for('update', { skipLocked: true }),
    );
  return db
    .with(due)
    .update(weatherCache)
    .set({ refreshAt: clock.now() + RETRY_AFTER })
    .from(due)
    .where(eq(homeId, due.homeId))
    .returning({ homeId, lat, lon, failed });
}

async function askFeed(
  { clock, log }: Context,
  feed: WeatherFeed,
  { homeId, lat, lon, failed }: DueHome,
): Promise<OutdoorPoint[] | null> {
  try {
    const hourly = await feed.forecast({ lat, lon });
    const now = clock.now();
    if (!outlookAt({ fetchedAt: now, hourly }, now)) {
      throw new Error('The weather feed’s answer does not cover the next 12 hours');
    }
    return hourly;
  } catch (err) {
    log[failed ? 'debug' : 'warn']({ err, homeId }, 'no forecast');
    return null;
  }
}

async function record(
  context: Context,
  home: DueHome,
  hourly: OutdoorPoint[] | null,
): Promise<void> {
  if (!hourly && home.failed) return;
  try {
    await changeHome(context, home.homeId, async (change) => {
      if (!hourly) return noteFeedFailure(change, home);
      await storeForecast(change, home, hourly);
      // In the same transaction, so that nobody sees a forecast without the starts that follow from it.
      await settleDuty(change, 'weather');
    });
  } catch (err) {
    if (isDatabaseOutage(err)) throw err;
    const deletedMeanwhile = err instanceof Refusal && err.status === 404;
    if (!deletedMeanwhile) context.log.error({ err, homeId: home.homeId }, 'forecast not stored');
  }
}

/** Fetches the forecasts that are due, outside any home's transaction. */
export async function refreshWeather(context: Context, stopping: AbortSignal): Promise<void> {
  const feed = context.weather;
  while (feed && !stopping.aborted) {
    const due = await claimDueHomes(context);
    const asked = due.map((home) => ({ home, answer: askFeed(context, feed, home) }));
    for (const { home, answer } of asked) await record(context, home, await answer);
    if (due.length < AT_ONCE) return;
  }
}
