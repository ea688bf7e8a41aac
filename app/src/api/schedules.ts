import type {
  RoomDestination,
  SaveSchedule,
  Schedule,
  ScheduleDraft,
} from '@roomtide/core/contract';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { updateCached } from './cache';
import { request } from './client';
import { factsKey, homeKey } from './keys';
import { roomsKey } from './rooms';

const schedulesKey = (homeId: string): QueryKey => homeKey(homeId, 'schedules');

/** A change can move rooms between schedules, and a refusal means that the cache is behind. */
function refetchAffected(client: QueryClient, homeId: string): void {
  for (const queryKey of [schedulesKey(homeId), roomsKey(homeId), factsKey(homeId)]) {
    void client.invalidateQueries({ queryKey });
  }
}

export function useSchedules(homeId: string): UseQueryResult<Schedule[]> {
  return useQuery({
    queryKey: schedulesKey(homeId),
    queryFn: () => request('listSchedules', { params: { id: homeId } }),
  });
}

interface Saving extends Pick<SaveSchedule, 'leaving'> {
  draft: ScheduleDraft;
  /** Left out for a new schedule. */
  replaces?: Pick<Schedule, 'id' | 'revision'>;
}

export function useSaveSchedule(homeId: string): UseMutationResult<Schedule, Error, Saving> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: ({ draft, replaces, leaving }) =>
      replaces
        ? request('saveSchedule', {
            params: { id: replaces.id },
            body: { ...draft, revision: replaces.revision, leaving },
          })
        : request('createSchedule', { params: { id: homeId }, body: draft }),
    onSuccess: (saved) =>
      updateCached<Schedule[]>(client, schedulesKey(homeId), (schedules) =>
        schedules.map((cached) => (cached.id === saved.id ? saved : cached)),
      ),
    onSettled: () => refetchAffected(client, homeId),
  });
}

export function useDeleteSchedule(homeId: string): UseMutationResult<unknown, Error, string> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (id) => request('deleteSchedule', { params: { id } }),
    onSettled: () => refetchAffected(client, homeId),
  });
}

export function useAssignSchedule(
  homeId: string,
  roomId: string,
): UseMutationResult<unknown, Error, RoomDestination> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body) => request('assignSchedule', { params: { id: roomId }, body }),
    onSettled: () => refetchAffected(client, homeId),
  });
}
