import {
  COMMAND_TIMEOUT_MS,
  NOT_CONFIRMED_MESSAGE,
  type Room,
  type RoomFacts,
  type SetTarget,
} from '@roomtide/core/contract';
import { HOUR, SECOND, toIso } from '@roomtide/core/time';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { serverNow } from '../store/connection';
import { updateCached } from './cache';
import { request, type Body } from './client';
import { ApiError, hasErrorCode } from './errors';
import { noteCurrent } from './freshness';
import { factsKey, homeKey } from './keys';

export const roomsKey = (homeId: string): QueryKey => homeKey(homeId, 'rooms');

export function cacheRoom(client: QueryClient, room: Room): void {
  updateCached<Room[]>(client, roomsKey(room.homeId), (rooms) =>
    rooms.some(({ id }) => id === room.id)
      ? rooms.map((cached) => (cached.id === room.id ? room : cached))
      : [...rooms, room],
  );
  void client.invalidateQueries({ queryKey: factsKey(room.homeId, room.id) });
}

/** The server announces a scheduled change only with the station's next report, up to a minute late. */
function timeToNextChange(rooms: Room[]): number {
  const waits = rooms.map(({ next }) => (next ? Date.parse(next.at) - serverNow() : HOUR));
  return Math.max(0, Math.min(HOUR, ...waits)) + 3 * SECOND;
}

/** With `select`, the caller redraws only when the selected part changes. */
export function useRooms<Selected = Room[]>(
  homeId: string,
  select?: (rooms: Room[]) => Selected,
): UseQueryResult<Selected> {
  return useQuery({
    queryKey: roomsKey(homeId),
    async queryFn({ client }) {
      const rooms = await request('listRooms', { params: { id: homeId } });
      noteCurrent(client, homeId);
      return rooms;
    },
    refetchInterval: ({ state }) => timeToNextChange(state.data ?? []),
    select,
  });
}

/** The data is null when the home has no such room. */
export function useRoom(homeId: string, roomId: string): UseQueryResult<Room | null> {
  return useRooms(homeId, (rooms) => rooms.find(({ id }) => id === roomId) ?? null);
}

export function useRoomFacts(homeId: string, roomId: string): UseQueryResult<RoomFacts> {
  return useQuery({
    queryKey: factsKey(homeId, roomId),
    queryFn: () => request('getRoomFacts', { params: { id: roomId } }),
  });
}

export function useNameRooms(homeId: string): UseMutationResult<Room[], Error, Body<'nameRooms'>> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body) => request('nameRooms', { params: { id: homeId }, body }),
    onSuccess: (rooms) => rooms.forEach((room) => cacheRoom(client, room)),
  });
}

export function useOrderRooms(homeId: string): UseMutationResult<Room[], Error, string[]> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (roomIds) => request('orderRooms', { params: { id: homeId }, body: { roomIds } }),
    onSuccess: (rooms) => updateCached(client, roomsKey(homeId), () => rooms),
  });
}

export type RoomCommand =
  { route: 'setTarget'; body: SetTarget } | { route: 'boostRoom' | 'resumeSchedule' };

async function sendCommand(id: string, command: RoomCommand): Promise<Room> {
  // Lets the server refuse a request that arrives after we have given up, or after a newer one.
  const query = { madeAt: toIso(serverNow()) };
  // The server's verdict is due at the time-out; the margin lets it arrive.
  const input = { params: { id }, query, timeout: COMMAND_TIMEOUT_MS + 3 * SECOND };
  try {
    return await (command.route === 'setTarget'
      ? request('setTarget', { ...input, body: command.body })
      : request(command.route, input));
  } catch (error) {
    if (!hasErrorCode(error, 'timeout')) throw error;
    throw new ApiError(null, { code: 'not_confirmed', message: NOT_CONFIRMED_MESSAGE });
  }
}

/** Settles once the base station has confirmed the command, or has failed to. */
export function useRoomCommand({
  id,
  homeId,
}: Pick<Room, 'id' | 'homeId'>): UseMutationResult<Room, Error, RoomCommand> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (command) => sendCommand(id, command),
    onSuccess: (room) => cacheRoom(client, room),
    // The socket may have brought something newer than the answer, or the answer may be lost.
    onSettled: () => void client.invalidateQueries({ queryKey: roomsKey(homeId), exact: true }),
  });
}
