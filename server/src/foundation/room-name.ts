import type { RoomRow } from '../models/rooms';

export function roomName({ name, position }: Pick<RoomRow, 'name' | 'position'>): string {
  return name ?? `Room ${position}`;
}
