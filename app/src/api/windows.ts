import type { Room, WindowEpisode, WindowSettings } from '@roomtide/core/contract';
import {
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { request, type Answer, type Body } from './client';
import { homeKey } from './keys';
import { roomsKey } from './rooms';

type RoomRef = Pick<Room, 'id' | 'homeId'>;

const settingsKey = ({ id, homeId }: RoomRef): QueryKey =>
  homeKey(homeId, 'windows', id, 'settings');

export type WindowAction =
  { route: 'pauseRoom'; minutes: number } | { route: 'resumeRoom' | 'dismissWindow' };

export function useWindowAction({
  id,
  homeId,
}: RoomRef): UseMutationResult<unknown, Error, WindowAction> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (action) =>
      action.route === 'pauseRoom'
        ? request('pauseRoom', { params: { id }, body: { minutes: action.minutes } })
        : request(action.route, { params: { id } }),
    onSettled: () => void client.invalidateQueries({ queryKey: roomsKey(homeId), exact: true }),
  });
}

export function useWindowSettings(room: RoomRef): UseQueryResult<WindowSettings> {
  return useQuery({
    queryKey: settingsKey(room),
    queryFn: () => request('getWindowSettings', { params: { id: room.id } }),
  });
}

export function useSetWindowSettings(
  room: RoomRef,
): UseMutationResult<WindowSettings, Error, Body<'setWindowSettings'>> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body) => request('setWindowSettings', { params: { id: room.id }, body }),
    onSuccess: (settings) => client.setQueryData(settingsKey(room), settings),
  });
}

export function useEpisodeHistory({
  id,
  homeId,
}: RoomRef): UseInfiniteQueryResult<WindowEpisode[]> {
  return useInfiniteQuery({
    queryKey: homeKey(homeId, 'windows', id, 'history'),
    queryFn: ({ pageParam }) =>
      request('listWindowEpisodes', { params: { id }, query: { before: pageParam } }),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    meta: { persist: false },
  });
}

/** Enough to shade a week's chart. Nothing is fetched without a room. */
export function useLatestEpisodes(
  homeId: string,
  id: string | undefined,
  before?: number,
): UseQueryResult<Answer<'listWindowEpisodes'>> {
  return useQuery({
    queryKey: homeKey(homeId, 'windows', id, 'latest', before),
    queryFn: id
      ? () => request('listWindowEpisodes', { params: { id }, query: { before, limit: 200 } })
      : skipToken,
    meta: { persist: false },
  });
}

export function useEpisodeCurve(
  room: Pick<Room, 'id' | 'homeId' | 'lastSeen'>,
  startAt: string,
): UseQueryResult<Answer<'getWindowCurve'>> {
  return useQuery({
    // Each new measurement extends the curve.
    queryKey: homeKey(room.homeId, 'windows', room.id, 'curve', startAt, room.lastSeen),
    queryFn: () =>
      request('getWindowCurve', {
        params: { id: room.id },
        query: { startAt: Date.parse(startAt) },
      }),
    placeholderData: (previous) => previous,
    gcTime: 0,
    meta: { persist: false },
  });
}
