import { useRooms } from '../../api/rooms';
import { formatNames } from '../../format';

/** Names one room, or several as "Kitchen and Hall". */
export function useRoomNames(homeId: string): (...roomIds: string[]) => string {
  const rooms = useRooms(homeId).data ?? [];
  return (...roomIds) =>
    formatNames(rooms.filter(({ id }) => roomIds.includes(id)).map(({ name }) => name));
}
