import { DAY, HOUR, localHourStart } from '@roomtide/core/time';
import { and, gte, inArray, lt } from 'drizzle-orm';
import { type Duty, settleDuty } from '../../foundation/duty';
import type { HomeChange } from '../../foundation/home-change';
import { hourlyReadings } from '../../models/readings';
import { rollUpHours } from './store';

/** Short enough that the home's requests hardly wait for its lock. */
const SLICE = 4 * DAY;

/** Works back through the hourly history, a slice at a time. */
export const recutDuty: Duty = {
  background: true,
  async settle(change) {
    const { tx, home, now } = change;
    const { at, roomId } = hourlyReadings;
    const to = home.recutBefore ?? 0;
    const roomIds = change.rooms.map(({ id }) => id);
    const isUncut = and(inArray(roomId, roomIds), lt(at, to));
    const [left] = await tx.select({ at }).from(hourlyReadings).where(isUncut).limit(1);
    if (!left) {
      change.updateHome({ recutBefore: null });
      return null;
    }

    const from = localHourStart(to - SLICE, home.timezone);
    await tx.delete(hourlyReadings).where(and(isUncut, gte(at, from)));
    const edges = roomIds.flatMap((id) => [from, to - 1].map((edge) => ({ roomId: id, at: edge })));
    await rollUpHours(tx, home.timezone, edges);
    change.updateHome({ recutBefore: from });
    return now;
  },
};

/** For a home whose new time zone starts its hours at another minute. The latest days follow at once. */
export async function recutHours(change: HomeChange): Promise<void> {
  change.updateHome({ recutBefore: localHourStart(change.now + 2 * HOUR, change.home.timezone) });
  await settleDuty(change, 'recut');
}
