import type { Duty } from '../../foundation/duty';
import type { HomeChange } from '../../foundation/home-change';

function setWaiting(change: HomeChange, waitingForStation: boolean): void {
  if (change.home.waitingForStation === waitingForStation) return;
  change.updateHome({ waitingForStation });
  change.signal({ kind: 'station', homeId: change.home.id });
}

/** A station that is online gets a moment to answer, so "Waiting" does not flash at every edit. */
export function awaitDelivery(change: HomeChange): void {
  if (change.home.stationOnline)
    change.wake('delivery', change.now + change.context.options.commandTimeoutMs);
  else setWaiting(change, true);
}

export function markDelivered(change: HomeChange): void {
  change.setDeadline('delivery', null);
  setWaiting(change, false);
}

export const deliveryDuty: Duty = {
  settle(change) {
    setWaiting(change, change.station.ackedVersion < change.station.planVersion);
    return null;
  },
};
