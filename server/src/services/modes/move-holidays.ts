import { instantOf, localDate, localTime } from '@roomtide/core/time';
import { eq } from 'drizzle-orm';
import type { HomeChange } from '../../foundation/home-change';
import { loadOpenModes } from '../../foundation/snapshot';
import { modes } from '../../models/modes';

/**
 * Holidays are booked on the home's clock, so they keep their times on it when its zone changes.
 * One that would then be over stays as it is.
 */
export async function moveHolidays(change: HomeChange, oldZone: string): Promise<void> {
  const { tx, home, now } = change;
  const onNewClock = (instant: number): number =>
    instantOf(localDate(instant, oldZone), localTime(instant, oldZone), home.timezone);

  let freeFrom = now;
  for (const mode of await loadOpenModes(tx, home.id)) {
    if (mode.type !== 'holiday' || mode.endAt === null) continue;
    const startAt =
      mode.state === 'active' ? mode.startAt : Math.max(onNewClock(mode.startAt), freeFrom);
    const endAt = onNewClock(mode.endAt);
    const moves = endAt > Math.max(startAt, now);
    freeFrom = moves ? endAt : mode.endAt;
    if (moves) await tx.update(modes).set({ startAt, endAt }).where(eq(modes.id, mode.id));
  }
  change.wake('modes', now);
}
