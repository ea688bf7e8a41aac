import type { Room, RoomSample } from '@roomtide/core/contract';
import type { RoomRow } from '../../models/rooms';
import type { HomeChange } from '../home/home-change';

export type StoredWatch = Record<string, never>;

/** Sees each live sample of a room, in order. */
export async function watchRoom(
  _change: HomeChange,
  _room: RoomRow,
  _sample: RoomSample & { at: number; outdoor: number | null },
): Promise<void> {}

export function watchView(room: RoomRow, now: number): Pick<Room, 'windowOpen' | 'watch'> {
  return {
    windowOpen: (room.windowOpenUntil ?? 0) > now,
    watch: { windowSuspected: false, notWarming: false, frost: false },
  };
}
