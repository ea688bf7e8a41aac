import { weatherLookups, type WeatherLookups } from '@roomtide/core/thermal';
import { eq } from 'drizzle-orm';
import type { HomeChange } from '../../foundation/home-change';
import { weatherCache } from '../../models/weather';

/** The outdoor temperature and the sun for reports made from `since` on, or null where no forecast was fresh. */
export async function outdoorLookup(
  { tx, home }: HomeChange,
  since: number,
): Promise<WeatherLookups> {
  const isBacklog = since < (home.outdoor[0]?.at ?? -Infinity);
  const [cached] = isBacklog
    ? await tx
        .select({ past: weatherCache.past })
        .from(weatherCache)
        .where(eq(weatherCache.homeId, home.id))
    : [];
  const hours = [...(cached?.past ?? []), ...home.outdoor];
  return weatherLookups(() => hours);
}
