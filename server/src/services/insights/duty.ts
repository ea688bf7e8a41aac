import { DAY, SECOND, localDate } from '@roomtide/core/time';
import { and, inArray, lt } from 'drizzle-orm';
import { nextStaggered, type Duty } from '../../foundation/duty';
import { roomDays } from '../../models/insights';
import { retentionStart } from '../readings/partitions';
import { forgetLapsedSuggestions } from './answered';
import { sendMonthSummary } from './month-summary';
import { closeSomeDays } from './room-days';

const CATCH_UP_PAUSE = 10 * SECOND;

/** Once a day, so that a request never has more than one day to catch up on. */
export const insightsDuty: Duty = {
  background: true,
  async settle(change) {
    const { tx, home, now } = change;
    if ((await closeSomeDays(tx, home)) === 'more') return now + CATCH_UP_PAUSE;

    const cutoff = localDate(retentionStart(now), home.timezone);
    const roomIds = change.rooms.map(({ id }) => id);
    await tx
      .delete(roomDays)
      .where(and(inArray(roomDays.roomId, roomIds), lt(roomDays.date, cutoff)));
    await forgetLapsedSuggestions(change);
    await sendMonthSummary(change);
    return nextStaggered(home.id, DAY, now);
  },
};
