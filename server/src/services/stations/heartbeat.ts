import { MINUTE } from '@roomtide/core/time';
import type { Context } from '../../foundation/context';
import type { Duty } from '../../foundation/duty';
import type { HomeChange } from '../../foundation/home-change';
import { changeHomeOfStation } from '../../foundation/run-change';
import { recordStation } from '../faults/record';

export const OFFLINE_AFTER = 10 * MINUTE;
/** After the server's own outage every station looks silent, until it has had time to reconnect. */
const OWN_UPTIME_NEEDED = 2 * MINUTE;
/** Moving the indexed deadline with every report would bloat the index, so it moves when it is near. */
const DEADLINE_MARGIN = 3 * MINUTE;

export async function heardFromStation(change: HomeChange): Promise<void> {
  const { home, now } = change;
  change.updateStation({ lastSeen: now });
  change.updateHome({ stationConnected: true });
  if (!home.stationOnline) await recordStation(change, true);
  if ((home.deadlines.heartbeat ?? 0) < now + DEADLINE_MARGIN)
    change.setDeadline('heartbeat', now + OFFLINE_AFTER);
}

/** If it has already connected anew to another process, its next report puts this right. */
export async function stationLeft(context: Context, serial: string): Promise<void> {
  await changeHomeOfStation(context, serial, (change) =>
    change.updateHome({ stationConnected: false }),
  );
}

export const heartbeatDuty: Duty = {
  // A station must not be called offline by the very message that shows it is back.
  background: true,
  async settle(change) {
    const { station, now } = change;
    const offlineAt = Math.max(
      (station.lastSeen ?? 0) + OFFLINE_AFTER,
      (change.context.signals.connectedSince ?? now) + OWN_UPTIME_NEEDED,
    );
    if (offlineAt > now) return offlineAt;
    await recordStation(change, false);
    return null;
  },
};
