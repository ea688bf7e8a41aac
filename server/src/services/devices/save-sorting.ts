import { type DeviceRole, nameKey, type Sorting } from '@roomtide/core/contract';
import { isInUse } from '@roomtide/core/layout';
import type { HomeChange } from '../../foundation/home-change';
import { requireOwnName } from '../../foundation/room-name';
import type { RoomRow } from '../../models/rooms';
import { conflict, invalid } from '../../refusal';
import { addRoom } from './add-room';
import { isAt, type Place, placeDevices } from './place';
import { deviceIn, type KnownDevice, loadAllDevices } from './store';

type SortedRoom = Sorting['rooms'][number];

function requireEachOnce(all: KnownDevice[], ids: string[]): void {
  const twice = ids.find((id, index) => ids.indexOf(id) !== index);
  if (twice) throw invalid({ rooms: `${deviceIn(all, twice).name} can be in one place only` });
}

/** Going by the name makes the request safe to repeat after a lost answer. */
async function roomFor(change: HomeChange, { id, name, icon }: SortedRoom): Promise<RoomRow> {
  if (id) return change.room(id);
  const namesake = change.rooms.find((room) => nameKey(room.name ?? '') === nameKey(name));
  return namesake ?? addRoom(change, { name, icon });
}

async function saveRooms(
  change: HomeChange,
  sorted: SortedRoom[],
): Promise<Map<RoomRow, SortedRoom>> {
  // All at once, so that two rooms can swap their names.
  for (const { id, name, icon } of sorted)
    if (id) change.updateRoom(change.room(id), { name, icon });
  const saved = new Map<RoomRow, SortedRoom>();
  for (const [index, entry] of sorted.entries()) {
    const room = await roomFor(change, entry);
    const field = `rooms.${index}.name`;
    if (saved.has(room)) throw invalid({ [field]: 'Another room has this name' });
    requireOwnName(change.rooms, room, field);
    saved.set(room, entry);
  }
  return saved;
}

/** What the owner may do without the PIN: add to an installation, and undo nothing of it. */
export async function saveSorting(change: HomeChange, sorting: Sorting): Promise<void> {
  const all = await loadAllDevices(change);
  const roles: [DeviceRole, string[]][] = [
    ['boiler', sorting.boilerId ? [sorting.boilerId] : []],
    ['outdoor', sorting.outdoorId ? [sorting.outdoorId] : []],
    ['unused', sorting.unusedIds],
  ];
  requireEachOnce(all, [
    ...sorting.rooms.flatMap(({ deviceIds }) => deviceIds),
    ...roles.flatMap(([, ids]) => ids),
  ]);

  function place(ids: string[], to: Place): Promise<void> {
    const moving = ids.map((id) => deviceIn(all, id)).filter((device) => !isAt(device, to));
    const ousted = to.role && moving.length > 0 ? all.filter(({ role }) => role === to.role) : [];
    const busy = [...moving, ...ousted].find(isInUse);
    if (busy)
      throw conflict('device_in_use', `${busy.name} is in use. Installer mode can change that.`);
    return placeDevices(change, moving, to);
  }

  for (const [room, { deviceIds, emitter }] of await saveRooms(change, sorting.rooms)) {
    const gains = deviceIds.some((id) => deviceIn(all, id).roomId !== room.id);
    change.updateRoom(room, {
      emitter: gains ? emitter : undefined,
      warmOnTime: sorting.warmOnTime,
    });
    await place(deviceIds, { roomId: room.id, role: null });
  }
  for (const [role, ids] of roles) await place(ids, { roomId: null, role });
}
