import { DAY, localDate } from '@roomtide/core/time';
import { and, eq, inArray, lt } from 'drizzle-orm';
import { nextStaggered, type Duty } from '../../foundation/duty';
import { roomDays, suggestionAnswers } from '../../models/insights';
import { retentionStart } from '../readings/partitions';
import { closeFinishedDays } from './room-days';

/** Once a day, so that a request never has more than one day to catch up on. */
export const insightsDuty: Duty = {
  background: true,
  async settle(change) {
    const { tx, home, now } = change;
    await closeFinishedDays(tx, home);

    const cutoff = retentionStart(now);
    const roomIds = change.rooms.map(({ id }) => id);
    await tx
      .delete(roomDays)
      .where(
        and(inArray(roomDays.roomId, roomIds), lt(roomDays.date, localDate(cutoff, home.timezone))),
      );
    await tx
      .delete(suggestionAnswers)
      .where(and(eq(suggestionAnswers.homeId, home.id), lt(suggestionAnswers.at, cutoff)));
    return nextStaggered(home.id, DAY, now);
  },
};
