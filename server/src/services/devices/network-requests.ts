import { BRIEF_TEST_SECONDS, PAIRING_MINUTES, RELAY_TEST_MINUTES } from '@roomtide/core/contract';
import { MINUTE, SECOND } from '@roomtide/core/time';
import type { HomeChange } from '../../foundation/home-change';
import { isStationReachable } from '../../foundation/home-view';
import type { HomeRow } from '../../models/homes';
import { conflict } from '../../refusal';
import { deviceIn, type KnownDevice, loadAllDevices, loadNetwork } from './store';

/** Requests travel in the plan, so any server process can make one, and a restart loses none. */
export function askOfNetwork(change: HomeChange, requests: HomeRow['networkRequests']): void {
  change.updateHome({ networkRequests: { ...change.home.networkRequests, ...requests } });
}

/** Someone is standing by for the result, so it cannot wait for the station's return. */
function requireStation({ home }: HomeChange): void {
  if (!isStationReachable(home)) throw conflict('station_offline', 'The base station is offline');
}

export async function setPairing(change: HomeChange, open: boolean): Promise<void> {
  if (!open) return askOfNetwork(change, { pairingUntil: null });
  requireStation(change);
  if (!(await loadNetwork(change.tx, change.station.serial))) {
    throw conflict('no_network', 'The base station has not listed its Zigbee network yet');
  }
  askOfNetwork(change, { pairingUntil: change.now + PAIRING_MINUTES * MINUTE });
}

export async function startRelayTest(
  change: HomeChange,
  deviceId: string,
  notBoiler: boolean,
): Promise<KnownDevice> {
  const device = deviceIn(await loadAllDevices(change), deviceId);
  if (device.kind !== 'relay') throw conflict('device_unfit', 'Only a relay can be tested');
  if (device.role === 'boiler') {
    const message = 'The boiler runs only while a valve is open. Turn a room up to try it.';
    throw conflict('device_unfit', message);
  }
  requireStation(change);
  const mayBeBoiler = device.channel === null && !notBoiler;
  const length = mayBeBoiler ? BRIEF_TEST_SECONDS * SECOND : RELAY_TEST_MINUTES * MINUTE;
  askOfNetwork(change, { test: { deviceId, until: change.now + length } });
  return device;
}
