import type { Fault, FaultKind } from '@roomtide/core/contract';
import { FAULT_KINDS, type FaultEpisode, faultKey, ongoingFaults } from '@roomtide/core/faults';
import { toIso } from '@roomtide/core/time';
import { roomName } from './room-name';
import type { HomeRow } from '../models/homes';
import type { RoomRow } from '../models/rooms';

interface HomeWithRooms {
  home: HomeRow;
  rooms: RoomRow[];
}

export function faultView({ home, rooms }: HomeWithRooms, episode: FaultEpisode): Fault {
  const { kind, roomId, device, cause } = episode;
  const room = rooms.find(({ id }) => id === roomId);
  const subject = {
    home: home.name,
    room: room ? roomName(room) : null,
    device: device?.name ?? null,
    systemMode: home.systemMode,
  };
  const remedy = FAULT_KINDS[cause ?? kind];
  return {
    key: faultKey(episode),
    kind,
    roomId,
    deviceId: device?.id ?? null,
    label: FAULT_KINDS[kind].label,
    title: FAULT_KINDS[kind].title(subject),
    advice: remedy.advice(subject),
    needsInstaller: remedy.needsInstaller ?? false,
    since: toIso(episode.since),
  };
}

/** A removed room's faults end only with the next report. */
export function faultsWhere(
  found: HomeWithRooms,
  isWanted: (episode: FaultEpisode) => boolean,
): Fault[] {
  return ongoingFaults(found.home.faults)
    .filter(isWanted)
    .filter(({ roomId }) => roomId === null || found.rooms.some(({ id }) => id === roomId))
    .map((episode) => faultView(found, episode));
}

export function homeFaults(found: HomeWithRooms): Fault[] {
  return faultsWhere(found, ({ cause }) => cause === null);
}

export function hasFault(faults: Fault[], kind: FaultKind): boolean {
  return faults.some((fault) => fault.kind === kind);
}
