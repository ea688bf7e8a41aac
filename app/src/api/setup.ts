import type { Home, Setup } from '@roomtide/core/contract';
import { SECOND } from '@roomtide/core/time';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { request, type Body } from './client';
import { cacheHome } from './homes';
import { homeKey } from './keys';

const setupKey = (homeId: string): QueryKey => homeKey(homeId, 'installer', 'setup');

/** `live` polls, since the readings of devices that are in no room come with no event. */
export function useSetup(homeId: string, { live }: { live: boolean }): UseQueryResult<Setup> {
  return useQuery({
    queryKey: setupKey(homeId),
    queryFn: ({ signal }) => request('getSetup', { params: { id: homeId }, signal }),
    meta: { persist: false },
    ...(live && { staleTime: 0, refetchInterval: 2 * SECOND }),
  });
}

export function useSaveSetup(homeId: string): UseMutationResult<Setup, Error, Body<'saveSetup'>> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body) => request('saveSetup', { params: { id: homeId }, body }),
    onSuccess: () => client.invalidateQueries({ queryKey: [homeId] }),
  });
}

export function useMoveHome(homeId: string): UseMutationResult<Home, Error, Body<'moveHome'>> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body) => request('moveHome', { params: { id: homeId }, body }),
    onSuccess: (home) => cacheHome(client, homeId, home),
  });
}
