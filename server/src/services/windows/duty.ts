import { runningEpisode, settleWindow } from '@roomtide/core/window';
import { type Duty, earliest } from '../../foundation/duty';
import { stepWindow, watchOf } from './stored-watch';

/** Ends the episodes whose time is up, whether or not the station still reports. */
export const windowsDuty: Duty = {
  async settle(change) {
    for (const room of change.rooms) await stepWindow(change, room, settleWindow);
    return earliest(change.rooms.map((room) => runningEpisode(watchOf(room).window)?.until));
  },
};
