import { DAY } from '@roomtide/core/time';
import { eq } from 'drizzle-orm';
import { nextStaggered, type Duty } from '../../foundation/duty';
import type { HomeChange } from '../../foundation/home-change';
import { weatherCache } from '../../models/weather';
import { loadWeather } from './cache';
import { keepEarlyStartsCurrent } from './early-starts';
import { fitRoomModels } from './room-models';

/** Returns when the next fit is due. */
async function refitIfDue(change: HomeChange): Promise<number | null> {
  const { tx, home, now } = change;
  const dueAt = (await loadWeather(tx, home.id))?.refitAt ?? null;
  if (dueAt === null || dueAt > now) return dueAt;
  await fitRoomModels(change);
  const refitAt = nextStaggered(home.id, DAY, now);
  await tx.update(weatherCache).set({ refitAt }).where(eq(weatherCache.homeId, home.id));
  return refitAt;
}

export const weatherDuty: Duty = {
  background: true,
  async settle(change) {
    const refitAt = await refitIfDue(change);
    await keepEarlyStartsCurrent(change);
    return refitAt;
  },
};
