import type { Room, Schedule } from '@roomtide/core/contract';
import { useRooms } from '../../api/rooms';
import { useSchedules } from '../../api/schedules';
import type { QueryState } from '../../components';

export interface SchedulesAndRooms {
  schedules: Schedule[];
  rooms: Room[];
}

/** Both lists as one query, since no schedule is shown without the names of its rooms. */
export function useSchedulesAndRooms(
  homeId: string,
): { refetch: () => Promise<unknown> } & QueryState<SchedulesAndRooms> {
  const schedules = useSchedules(homeId);
  const rooms = useRooms(homeId);
  const { error, fetchStatus } = schedules.data ? rooms : schedules;
  return {
    data: schedules.data && rooms.data && { schedules: schedules.data, rooms: rooms.data },
    error,
    fetchStatus,
    refetch: () => Promise.all([schedules.refetch(), rooms.refetch()]),
  };
}
