import { useRooms } from '../../api/rooms';
import { formatList } from '../../format';

/** Names one room, or several as "Kitchen and Hall". */
export function useRoomNames(homeId: string): (...roomIds: string[]) => string {
  const rooms = useRooms(homeId).data ?? [];
  return (...roomIds) =>
    formatList(rooms.filter(({ id }) => roomIds.includes(id)).map(({ name }) => name));
}
