import type { RoomRow } from '../models/rooms';
import { invalid } from '../refusal';

export function roomName({ name, position }: Pick<RoomRow, 'name' | 'position'>): string {
  return name ?? `Room ${position}`;
}

/** Schedules, alerts and voice commands know a room only by its name. */
export function requireOwnName(rooms: RoomRow[], room: RoomRow, field: string): void {
  const name = room.name?.toLowerCase();
  if (rooms.some((other) => other.id !== room.id && other.name?.toLowerCase() === name)) {
    throw invalid({ [field]: 'Another room has this name' });
  }
}
