import { roundTo } from '@roomtide/core/rounding';
import { outdoorReader } from '@roomtide/core/thermal';
import { HOUR } from '@roomtide/core/time';
import { eq } from 'drizzle-orm';
import type { HomeChange } from '../../foundation/home-change';
import { weatherCache } from '../../models/weather';

type Lookup = (instant: number) => number | null;

/** The outdoor temperature and the sun for reports made from `since` on, or null where no forecast was fresh. */
export async function outdoorLookup(
  { tx, home }: HomeChange,
  since: number,
): Promise<{ outdoorAt: Lookup; sunAt: Lookup }> {
  const isBacklog = since < (home.outdoor[0]?.at ?? -Infinity);
  const [cached] = isBacklog
    ? await tx
        .select({ past: weatherCache.past })
        .from(weatherCache)
        .where(eq(weatherCache.homeId, home.id))
    : [];
  const hours = [...(cached?.past ?? []), ...home.outdoor];
  return {
    outdoorAt(instant) {
      const around = hours.filter(({ at }) => Math.abs(at - instant) < HOUR);
      return around.length === 0 ? null : roundTo(outdoorReader(around)(instant), 1);
    },
    sunAt: (instant) =>
      hours.findLast(({ at }) => at <= instant && instant < at + HOUR)?.sunWm2 ?? null,
  };
}
