import type { HomeModes, Mode, StartMode } from '@roomtide/core/contract';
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

const modesKey = (homeId: string): QueryKey => homeKey(homeId, 'home', 'modes');

export function cacheModes(client: QueryClient, homeId: string, modes: HomeModes): void {
  updateCached(client, modesKey(homeId), () => modes);
  void client.invalidateQueries({ queryKey: factsKey(homeId) });
}

export function useModes(homeId: string): UseQueryResult<HomeModes> {
  return useQuery({
    queryKey: modesKey(homeId),
    queryFn: () => request('getModes', { params: { id: homeId } }),
  });
}

/** With `holidayId`, it changes that holiday instead of adding one. */
export function useStartMode(
  homeId: string,
  holidayId?: string,
): UseMutationResult<Mode, Error, StartMode> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body) =>
      holidayId && body.type === 'holiday'
        ? request('changeHoliday', { params: { id: homeId, modeId: holidayId }, body })
        : request('startMode', { params: { id: homeId }, body }),
    onSettled: () => void client.invalidateQueries({ queryKey: modesKey(homeId) }),
  });
}

export function useCancelMode(homeId: string): UseMutationResult<HomeModes, Error, string> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (modeId) => request('cancelMode', { params: { id: homeId, modeId } }),
    onSuccess: (modes) => cacheModes(client, homeId, modes),
  });
}
