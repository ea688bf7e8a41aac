import { nameKey } from '@roomtide/core/contract';
import type { RoomRow } from '../models/rooms';
import { invalid } from '../refusal';

export function roomName({ name, number }: Pick<RoomRow, 'name' | 'number'>): string {
  return name ?? `Room ${number}`;
}

/** Above every room's, and not one that somebody has typed as a name. */
export function nextRoomNumber(rooms: RoomRow[]): number {
  const taken = new Set(rooms.map((room) => nameKey(roomName(room))));
  let number = Math.max(0, ...rooms.map((room) => room.number)) + 1;
  while (taken.has(nameKey(roomName({ name: null, number })))) number += 1;
  return number;
}

/** Schedules, alerts and voice commands know a room only by its name. */
export function requireOwnName(rooms: RoomRow[], room: RoomRow, field: string): void {
  const name = nameKey(roomName(room));
  if (rooms.some((other) => other.id !== room.id && nameKey(roomName(other)) === name)) {
    throw invalid({ [field]: 'Another room has this name' });
  }
}
