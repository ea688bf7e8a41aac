import type { DeviceRole, Emitter, HomeDevice, RoomLabel, Setup } from '@roomtide/core/contract';
import { hasDial, isActuator, isInUse, isThermometer } from '@roomtide/core/layout';
import type { Body } from '../../api/client';

export interface RoomEdit extends RoomLabel {
  emitter: Emitter | null;
}

/**
 * What the owner has changed, laid over the server's proposal, since devices go on arriving.
 * A place is a room's id or a role.
 */
export interface Edits {
  places: Record<string, string>;
  rooms: Record<string, RoomEdit>;
}

export interface DraftRoom extends RoomEdit {
  /** Made up until the room is saved. */
  id: string;
  saved: Setup['rooms'][number] | undefined;
  /** Its name, or what stands for one while it has none. */
  title: string;
  devices: HomeDevice[];
  /** Why it could not be heated as it is. */
  lack: string | undefined;
}

export interface Draft extends Record<DeviceRole | 'unsorted', HomeDevice[]> {
  rooms: DraftRoom[];
  placeOf(device: HomeDevice): string | undefined;
}

export const NO_EDITS: Edits = { places: {}, rooms: {} };

const idOf = ({ id, name }: { id?: string; name: string }): string => id ?? `proposed ${name}`;

function proposedPlaces({
  rooms,
  boilerId,
  outdoorId,
  unusedIds,
}: Setup['proposal']): Map<string | null, string> {
  return new Map([
    [boilerId, 'boiler'],
    [outdoorId, 'outdoor'],
    ...unusedIds.map((id) => [id, 'unused'] as const),
    ...rooms.flatMap((room) => room.deviceIds.map((id) => [id, idOf(room)] as const)),
  ]);
}

function lackOf(devices: HomeDevice[]): string | undefined {
  if (devices.length === 0) return 'It has no devices yet.';
  if (!devices.some(isActuator)) return 'Nothing heats it yet. It needs a valve or a relay.';
  return devices.some(isThermometer) ? undefined : 'Nothing measures it yet. It needs a sensor.';
}

export function draftOf(setup: Setup, edits: Edits): Draft {
  const proposed = proposedPlaces(setup.proposal);
  function placeOf(device: HomeDevice): string | undefined {
    const stored = device.roomId ?? device.role ?? (device.channel ? 'unused' : undefined);
    return isInUse(device)
      ? stored
      : (edits.places[device.id] ?? stored ?? proposed.get(device.id));
  }
  const usable = setup.devices.filter(
    ({ kind, membership }) => kind !== 'unusable' && membership !== 'leaving',
  );
  const at = (place?: string): HomeDevice[] => usable.filter((device) => placeOf(device) === place);

  const labels = new Map<string, RoomEdit>([
    ...setup.rooms.map(
      ({ id, name, named, icon, emitter }) =>
        [id, { name: named ? name : '', icon, emitter }] as const,
    ),
    ...setup.proposal.rooms
      .filter(({ id }) => !id)
      .map(({ name, icon }) => [idOf({ name }), { name, icon, emitter: null }] as const),
    ...Object.entries(edits.rooms),
  ]);
  const rooms = [...labels]
    .map(([id, label]) => {
      const saved = setup.rooms.find((room) => room.id === id);
      return {
        ...label,
        id,
        saved,
        title: label.name.trim() || (saved?.name ?? 'Unnamed room'),
        devices: at(id),
        lack: setup.networkListed ? lackOf(at(id)) : undefined,
      };
    })
    .filter(({ saved, devices }) => saved || devices.length > 0);

  return {
    rooms,
    placeOf,
    unsorted: at(),
    boiler: at('boiler'),
    outdoor: at('outdoor'),
    unused: at('unused'),
  };
}

export function withRoom(edits: Edits, id: string, { name, icon, emitter }: RoomEdit): Edits {
  return { ...edits, rooms: { ...edits.rooms, [id]: { name, icon, emitter } } };
}

export function withPlace(edits: Edits, draft: Draft, deviceId: string, place: string): Edits {
  const ousted = place === 'boiler' || place === 'outdoor' ? draft[place] : [];
  const room = draft.rooms.find(({ id }) => id === place);
  return {
    // A proposed room must stay, even if the next proposal does without it.
    ...(room ? withRoom(edits, place, room) : edits),
    places: {
      ...edits.places,
      ...Object.fromEntries(ousted.map(({ id }) => [id, 'unused'])),
      [deviceId]: place,
    },
  };
}

export function sortingOf({ rooms, boiler, outdoor, unused, unsorted }: Draft): Body<'saveSetup'> {
  const idsOf = (devices: HomeDevice[]): string[] => devices.map(({ id }) => id);
  // A valve without a room is surely unfinished work. A switch or a contact may be for anything.
  const setAside = [...unused, ...unsorted.filter((device) => !hasDial(device))];
  return {
    rooms: rooms.map(({ saved, name, icon, emitter, devices }) => ({
      id: saved?.id,
      name,
      icon,
      emitter: emitter ?? undefined,
      deviceIds: idsOf(devices),
    })),
    boilerId: boiler[0]?.id,
    outdoorId: outdoor[0]?.id,
    unusedIds: idsOf(setAside),
  };
}
