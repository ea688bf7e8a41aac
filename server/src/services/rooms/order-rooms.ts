import type { HomeChange } from '../../foundation/home-change';

/** Rooms that are not listed, such as one added meanwhile, follow in the order that they had. */
export function orderRooms(change: HomeChange, roomIds: string[]): void {
  const ordered = new Set([...roomIds.map((id) => change.room(id)), ...change.rooms]);
  [...ordered].forEach((room, index) => change.updateRoom(room, { position: index + 1 }));
}
