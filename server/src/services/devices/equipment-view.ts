import {
  type DeviceStatus,
  type Equipment,
  type HomeDevice,
  type Setup,
  unitOf,
} from '@roomtide/core/contract';
import { proposeSorting } from '@roomtide/core/layout';
import { toIso } from '@roomtide/core/time';
import type { Context } from '../../foundation/context';
import { stationStatus } from '../../foundation/home-view';
import { roomName } from '../../foundation/room-name';
import { type HomeSnapshot, requireSnapshot } from '../../foundation/snapshot';
import type { RoomRow } from '../../models/rooms';
import { scheduleForNewRoom } from './add-room';
import { type KnownDevice, loadNetwork, loadPlacedDevices, withNewDevices } from './store';

const { compare } = new Intl.Collator('en-GB', { numeric: true });

function statusView(status: DeviceStatus): HomeDevice['status'] {
  return {
    online: status.online,
    batteryPct: status.batteryPct,
    batteryLow: status.batteryLow,
    signalPct: status.signalPct,
    temp: status.temp,
    humidity: status.humidity,
    setpoint: status.setpoint,
    contactOpen: status.contactOpen,
    active: status.active,
    lastSeen: toIso(status.lastSeen),
  };
}

function deviceView(
  device: KnownDevice,
  leavingUnits: string[],
  status?: DeviceStatus,
): HomeDevice {
  const joined = leavingUnits.includes(unitOf(device.id)) ? 'leaving' : 'joined';
  return {
    id: device.id,
    name: device.name,
    vendor: device.vendor,
    model: device.model,
    kind: device.kind,
    unusableReason: device.unusableReason,
    abilities: device.abilities,
    channel: device.channel,
    roomId: device.roomId,
    role: device.role,
    membership: device.inNetwork ? joined : 'missing',
    offset: device.offset,
    normallyOpen: device.normallyOpen,
    dialOnly: device.dialOnly ?? false,
    status: status && device.inNetwork ? statusView(status) : null,
  };
}

export async function loadEquipment(
  { db, clock }: Context,
  snapshot: HomeSnapshot,
): Promise<Equipment> {
  const { home } = snapshot;
  const now = clock.now();
  const [network, placed] = await Promise.all([
    loadNetwork(db, home.stationSerial),
    loadPlacedDevices(db, home.id),
  ]);
  const { pairingUntil, test, removeDevices = [] } = home.networkRequests;
  const statuses = new Map(network?.statuses.map((status) => [status.id, status]));
  const open = (network?.pairingUntil ?? 0) > now;
  return {
    homeId: home.id,
    ...stationStatus(home, snapshot.stationLastSeen),
    networkListed: network !== undefined,
    devices: withNewDevices(home.id, placed, network?.found)
      .map((device) => deviceView(device, removeDevices.map(unitOf), statuses.get(device.id)))
      .sort((a, b) => compare(a.name, b.name)),
    pairing: pairingUntil && pairingUntil > now ? { until: toIso(pairingUntil), open } : null,
    relayTest: test && test.until > now ? { ...test, until: toIso(test.until) } : null,
    newRoomSchedule: scheduleForNewRoom(snapshot.rooms, snapshot.schedules)?.name ?? null,
  };
}

export function equippedRoom(room: RoomRow): Setup['rooms'][number] {
  const { id, icon, emitter, live } = room;
  const currentTemp = live && !live.sensorLost ? live.temp : null;
  return { id, name: roomName(room), named: room.name !== null, icon, currentTemp, emitter };
}

export async function loadSetup(context: Context, homeId: string): Promise<Setup> {
  const snapshot = await requireSnapshot(context.db, homeId);
  const equipment = await loadEquipment(context, snapshot);
  const rooms = snapshot.rooms.map(equippedRoom);
  return { ...equipment, rooms, proposal: proposeSorting(equipment.devices, rooms) };
}
