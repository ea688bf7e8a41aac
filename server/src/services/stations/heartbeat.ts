import { MINUTE } from '@roomtide/core/time';
import type { Duty } from '../../foundation/duty';
import type { HomeChange } from '../../foundation/home-change';
import { notify } from '../notifications/notify';

export const OFFLINE_AFTER = 10 * MINUTE;
/** After the server's own outage every station looks silent, until it has had time to reconnect. */
const OWN_UPTIME_NEEDED = 2 * MINUTE;
/** Moving the indexed deadline with every report would bloat the index, so it moves when it is near. */
const DEADLINE_MARGIN = 3 * MINUTE;

function setOnline(change: HomeChange, stationOnline: boolean): void {
  change.updateHome({ stationOnline });
  change.signal({ kind: 'station', homeId: change.home.id });
}

export function heardFromStation(change: HomeChange): void {
  const { home, now } = change;
  change.updateStation({ lastSeen: now });
  if (!home.stationOnline) setOnline(change, true);
  if ((home.deadlines.heartbeat ?? 0) < now + DEADLINE_MARGIN)
    change.setDeadline('heartbeat', now + OFFLINE_AFTER);
}

export const heartbeatDuty: Duty = {
  // A station must not be called offline by the very message that shows it is back.
  background: true,
  async settle(change) {
    const { home, station, now } = change;
    const offlineAt = Math.max(
      (station.lastSeen ?? 0) + OFFLINE_AFTER,
      (change.context.signals.connectedSince ?? now) + OWN_UPTIME_NEEDED,
    );
    if (offlineAt > now) return offlineAt;
    setOnline(change, false);
    await notify(change, {
      type: 'stationOffline',
      title: 'Base station offline',
      body: `Nothing has been heard from ${home.name} for 10 minutes. If the station has power, rooms keep following their schedules. Check its plug and the internet connection.`,
    });
    return null;
  },
};
