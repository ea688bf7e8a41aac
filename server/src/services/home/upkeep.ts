import { DAY } from '@roomtide/core/time';
import { and, eq, inArray, lt } from 'drizzle-orm';
import { type Duty, nextStaggered } from '../../foundation/duty';
import { modes } from '../../models/modes';
import { notifications } from '../../models/notifications';
import { hourlyReadings } from '../../models/readings';
import { retentionStart } from '../readings/partitions';
import { forgetEpisodes } from '../windows/episodes';

/** Once a day: extend the station's plan, and forget what is too old to keep. */
export const upkeepDuty: Duty = {
  background: true,
  async settle(change) {
    const { tx, home, now } = change;
    const cutoff = retentionStart(now);
    const roomIds = change.rooms.map(({ id }) => id);
    await tx
      .delete(hourlyReadings)
      .where(and(inArray(hourlyReadings.roomId, roomIds), lt(hourlyReadings.at, cutoff)));
    await tx
      .delete(notifications)
      .where(and(eq(notifications.homeId, home.id), lt(notifications.createdAt, cutoff)));
    await forgetEpisodes(tx, roomIds, cutoff);
    // Past geofence modes would add up to a record of when the house stands empty.
    await tx
      .delete(modes)
      .where(
        and(
          eq(modes.homeId, home.id),
          inArray(modes.state, ['ended', 'cancelled']),
          lt(modes.startAt, now - 7 * DAY),
          eq(modes.source, 'geofence'),
        ),
      );
    change.renewPlan();
    return nextStaggered(home.id, DAY, now);
  },
};
