import type { DeviceHealth, DeviceStatus } from '@roomtide/core/contract';
import type { WatchedDevice } from '@roomtide/core/faults';
import { isInUse } from '@roomtide/core/layout';
import { toIso } from '@roomtide/core/time';
import type { Queries } from '../../database/connection';
import { roomName } from '../../foundation/room-name';
import { requireSnapshot } from '../../foundation/snapshot';
import type { HomeRow } from '../../models/homes';
import { type KnownDevice, loadNetwork, loadPlacedDevices } from '../devices/store';
import { faultsWhere } from '../../foundation/fault-view';

/** With the stored statuses, unless newer ones are at hand. */
export async function loadDevicesInUse(
  queries: Queries,
  home: HomeRow,
  reported?: DeviceStatus[],
): Promise<(KnownDevice & WatchedDevice)[]> {
  const statuses = reported ?? (await loadNetwork(queries, home.stationSerial))?.statuses ?? [];
  return (await loadPlacedDevices(queries, home.id))
    .filter(isInUse)
    .map((device) => ({ ...device, status: statuses.find(({ id }) => id === device.id) }));
}

export async function listDeviceHealth(queries: Queries, homeId: string): Promise<DeviceHealth[]> {
  const snapshot = await requireSnapshot(queries, homeId);
  const faults = faultsWhere(snapshot, ({ device }) => device !== null);
  const devices = (await loadDevicesInUse(queries, snapshot.home)).map(
    ({ id, name, kind, roomId, role, inNetwork, status }): DeviceHealth => {
      const room = snapshot.rooms.find((one) => one.id === roomId);
      return {
        id,
        name,
        kind,
        roomId,
        place: room ? roomName(room) : role === 'boiler' ? 'Whole house' : 'Outdoors',
        online: inNetwork && (status?.online ?? null),
        batteryPct: status?.batteryPct ?? null,
        batteryLow: status?.batteryLow ?? false,
        signalPct: status?.signalPct ?? null,
        lastSeen: toIso(status?.lastSeen ?? null),
        faults: faults.filter(({ deviceId }) => deviceId === id),
      };
    },
  );
  const urgency = ({ faults: [worst] }: DeviceHealth): number =>
    worst ? faults.indexOf(worst) : faults.length;
  const position = ({ roomId }: DeviceHealth): number =>
    snapshot.rooms.findIndex(({ id }) => id === roomId);
  return devices.sort(
    (a, b) => urgency(a) - urgency(b) || position(a) - position(b) || a.name.localeCompare(b.name),
  );
}
