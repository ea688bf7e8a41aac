import { type DeviceRole, LIMITS, unitOf } from '@roomtide/core/contract';
import { channelTypeOf, likelyEmitter, suitsRole } from '@roomtide/core/layout';
import type { HomeChange } from '../../foundation/home-change';
import { roomName } from '../../foundation/room-name';
import { conflict } from '../../refusal';
import { channelOf, dropEmptyChannels } from './channels';
import { askOfNetwork } from './network-requests';
import { layoutOf } from './plan-layout';
import { type KnownDevice, loadPlacedDevices, updateDevices } from './store';

/** One of the two is null. */
export type Place = Pick<KnownDevice, 'roomId' | 'role'>;

const ROLE_WORDS: Record<DeviceRole, string> = {
  boiler: 'the boiler',
  outdoor: 'outdoors',
  unused: 'no room',
};

export function placeInWords(change: HomeChange, { roomId, role }: Place): string {
  return roomId ? roomName(change.room(roomId)) : ROLE_WORDS[role ?? 'unused'];
}

export function isAt(device: Place, place: Place): boolean {
  return device.roomId === place.roomId && device.role === place.role;
}

function requireFit(device: KnownDevice, { role }: Place): void {
  if (device.kind === 'unusable') {
    throw conflict('device_unfit', `Roomtide cannot use ${device.name}`);
  }
  if (role && !suitsRole(device, role)) {
    const need = role === 'boiler' ? 'The boiler needs a relay' : 'Outdoors needs a thermometer';
    throw conflict('device_unfit', `${need}, and ${device.name} is not one`);
  }
}

/** Fills in the settings that nobody has chosen and that a room's devices give away. */
export async function inferSettings(change: HomeChange): Promise<void> {
  const placed = await loadPlacedDevices(change.tx, change.home.id);
  for (const room of change.rooms) {
    const own = placed.filter(({ roomId }) => roomId === room.id);
    change.updateRoom(room, { emitter: room.emitter ?? likelyEmitter(own) });
    // A thermostat beside a valve or relay is its dial, and stays one if that is moved away.
    const dials = own.filter(({ kind, dialOnly }) => kind === 'thermostat' && dialOnly === null);
    if (dials.length > 0 && own.some(({ kind }) => kind === 'valve' || kind === 'relay')) {
      await updateDevices(change, dials, { dialOnly: true });
    }
  }
}

/** The one way that devices get or change their place. */
export async function placeDevices(
  change: HomeChange,
  chosen: KnownDevice[],
  place: Place,
): Promise<void> {
  const moving = chosen.filter((device) => !isAt(device, place));
  if (moving.length === 0) return;
  for (const device of moving) requireFit(device, place);

  await updateDevices(change, moving, {
    channelId: null,
    role: place.role,
    dialOnly: null,
    // Inverted, it would fire the boiler whenever every valve is shut.
    ...(place.role === 'boiler' && { normallyOpen: false }),
  });
  await dropEmptyChannels(change);
  if (place.roomId) {
    const channel = await channelOf(change, change.room(place.roomId).id, channelTypeOf(moving));
    await updateDevices(change, moving, { channelId: channel.id });
    await inferSettings(change);
  }
  if (layoutOf(await loadPlacedDevices(change.tx, change.home.id)).length > LIMITS.devicesPerHome) {
    throw conflict('limit', `A home can use at most ${LIMITS.devicesPerHome} devices`);
  }

  const { test, removeDevices = [] } = change.home.networkRequests;
  askOfNetwork(change, {
    // A test that went on would keep a boiler running against shut valves.
    test: moving.some(({ id }) => id === test?.deviceId) ? null : test,
    removeDevices: removeDevices.filter((gone) =>
      moving.every(({ id }) => unitOf(id) !== unitOf(gone)),
    ),
  });
}
