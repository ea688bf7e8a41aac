import { type DeviceEdit, unitOf } from '@roomtide/core/contract';
import { canReplace, isInUse, isThermometer } from '@roomtide/core/layout';
import { formatList } from '@roomtide/core/words';
import type { HomeChange } from '../../foundation/home-change';
import { requireOwnName } from '../../foundation/room-name';
import { type DeviceRow, devices } from '../../models/devices';
import { conflict } from '../../refusal';
import { addRoom } from '../devices/add-room';
import { dropEmptyChannels } from '../devices/channels';
import { isKnownByName } from '../devices/network';
import { askOfNetwork } from '../devices/network-requests';
import { isAt, inferSettings, type Place, placeDevices, placeInWords } from '../devices/place';
import {
  areDevices,
  deviceIn,
  type KnownDevice,
  loadAllDevices,
  updateDevices,
} from '../devices/store';
import type { LogEntry } from './installer-change';

const UNUSED: Place = { roomId: null, role: 'unused' };

async function forget(change: HomeChange, gone: KnownDevice[]): Promise<void> {
  await change.tx.delete(devices).where(areDevices(change, gone));
  await dropEmptyChannels(change);
}

function setAside(change: HomeChange, device: KnownDevice): Promise<void> {
  return device.inNetwork ? placeDevices(change, [device], UNUSED) : forget(change, [device]);
}

async function destination(
  change: HomeChange,
  device: KnownDevice,
  place: NonNullable<DeviceEdit['place']>,
): Promise<Place> {
  if ('role' in place) return { roomId: null, role: place.role };
  if ('roomId' in place) return { roomId: change.room(place.roomId).id, role: null };
  // A repeat of a request whose answer was lost.
  if (device.roomId && change.room(device.roomId).name === place.newRoom.name) return device;
  const room = await addRoom(change, place.newRoom);
  requireOwnName(change.rooms, room, 'name');
  return { roomId: room.id, role: null };
}

/** Returns what it did, in the words of the log. */
async function move(
  change: HomeChange,
  all: KnownDevice[],
  device: KnownDevice,
  to: Place,
): Promise<string[]> {
  if (isAt(device, to)) return [];
  const ousted = to.role && isInUse(to) ? all.find(({ role }) => role === to.role) : undefined;
  if (ousted) await setAside(change, ousted);
  await (isInUse(to) ? placeDevices(change, [device], to) : setAside(change, device));
  const instead = ousted ? `, in place of ${ousted.name}` : '';
  return [
    `its place from ${placeInWords(change, device)} to ${placeInWords(change, to)}${instead}`,
  ];
}

async function adjust(
  change: HomeChange,
  device: KnownDevice,
  edit: DeviceEdit,
): Promise<string[]> {
  const { name, offset, normallyOpen, dialOnly } = edit;
  const actuator = (open: boolean): string => `normally ${open ? 'open' : 'closed'}`;
  const job = (dial: boolean): string => (dial ? 'only a dial' : 'switching the heating');
  const differences: string[] = [];

  async function set(
    patch: Partial<DeviceRow>,
    applies: boolean,
    difference: string,
  ): Promise<void> {
    if (!applies) throw conflict('device_unfit', `${device.name} has no such setting`);
    await updateDevices(change, [device], patch);
    differences.push(difference);
  }

  if (name !== undefined && name !== device.name) {
    await set({ label: name }, device.kind !== 'unusable', `its name to ${name}`);
  }
  if (offset !== undefined && offset !== device.offset) {
    await set(
      { offset },
      isThermometer(device),
      `its offset from ${device.offset} °C to ${offset} °C`,
    );
  }
  if (normallyOpen === !device.normallyOpen) {
    const applies = device.kind === 'relay' && device.role !== 'boiler';
    await set(
      { normallyOpen },
      applies,
      `its actuator from ${actuator(!normallyOpen)} to ${actuator(normallyOpen)}`,
    );
  }
  if (dialOnly === !device.dialOnly) {
    await set(
      { dialOnly },
      device.kind === 'thermostat',
      `its job from ${job(!dialOnly)} to ${job(dialOnly)}`,
    );
  }
  return differences;
}

export async function changeDevice(
  change: HomeChange,
  deviceId: string,
  edit: DeviceEdit,
): Promise<LogEntry | null> {
  const all = await loadAllDevices(change);
  const device = deviceIn(all, deviceId);
  const to = edit.place ? await destination(change, device, edit.place) : device;
  const differences = [
    ...(await adjust(change, device, edit)),
    ...(await move(change, all, device, to)),
  ];
  if (differences.length === 0) return null;
  return {
    title: `${device.name} ${isAt(device, to) ? 'changed' : 'moved'}`,
    did: `changed ${device.name}: ${formatList(differences)}.`,
    roomId: to.roomId ?? device.roomId ?? undefined,
  };
}

/** The successor takes the place and the actuator. An offset is one thermometer's own error. */
export async function replaceDevice(
  change: HomeChange,
  deviceId: string,
  successorId: string,
): Promise<LogEntry> {
  const all = await loadAllDevices(change);
  const [device, successor] = [deviceIn(all, deviceId), deviceIn(all, successorId)];
  if (!isInUse(device)) throw conflict('device_unfit', `${device.name} is not in use`);
  if (isInUse(successor)) throw conflict('device_in_use', `${successor.name} is in use already`);
  if (!canReplace(device, successor)) {
    throw conflict('device_unfit', `${successor.name} cannot do the job of ${device.name}`);
  }
  const { channelId, role, normallyOpen, dialOnly } = device;
  await placeDevices(change, [successor], UNUSED);
  await updateDevices(change, [successor], { channelId, role, normallyOpen, dialOnly });
  await inferSettings(change);
  await setAside(change, device);
  return {
    title: `${device.name} replaced`,
    did: `replaced ${device.name} with ${successor.name} (${placeInWords(change, device)}).`,
    roomId: device.roomId ?? undefined,
  };
}

/** The outputs of one unit can only leave the network together. */
export async function removeDevice(change: HomeChange, deviceId: string): Promise<LogEntry> {
  const all = await loadAllDevices(change);
  const device = deviceIn(all, deviceId);
  if (device.unusableReason === 'not_climate') {
    throw conflict('device_unfit', `${device.name} is no part of the heating`);
  }
  const leaving = device.inNetwork
    ? all.filter(({ id }) => unitOf(id) === unitOf(deviceId))
    : [device];
  const needed = leaving.find((output) => output !== device && isInUse(output));
  if (needed) {
    throw conflict('device_in_use', `${needed.name} is part of the same unit, and is in use`);
  }
  if (device.inNetwork && isKnownByName(device.found)) {
    throw conflict('device_unfit', `Take ${device.name} out of the station's settings file first`);
  }
  await forget(change, leaving);
  const { removeDevices = [] } = change.home.networkRequests;
  if (device.inNetwork)
    askOfNetwork(change, { removeDevices: [...new Set([...removeDevices, deviceId])] });
  return {
    title: `${device.name} removed`,
    did: `removed ${device.name} (${placeInWords(change, device)}) from the network.`,
    roomId: device.roomId ?? undefined,
  };
}
