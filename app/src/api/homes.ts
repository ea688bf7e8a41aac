import type { ClaimHome, Home, HomeDetails } from '@roomtide/core/contract';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryFunctionContext,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { selectHome } from '../store/preferences';
import { updateCached } from './cache';
import { request, type Answer } from './client';
import { accessKey } from './keys';
import { forgetNotificationsOf } from './notifications';
import { roomsKey } from './rooms';

export const homesKey = accessKey('homes');

export function cacheHome(client: QueryClient, homeId: string, change: Partial<Home>): void {
  updateCached<Home[]>(client, homesKey, (homes) =>
    homes.map((home) => (home.id === homeId ? { ...home, ...change } : home)),
  );
}

/** Adds a home that was just claimed or joined, and switches to it. */
export function showNewHome(client: QueryClient, home: Home): void {
  updateCached<Home[]>(client, homesKey, (homes) =>
    homes.some(({ id }) => id === home.id) ? homes : [...homes, home],
  );
  void client.invalidateQueries({ queryKey: homesKey });
  selectHome(home.id);
}

function clearCacheOf(client: QueryClient, homeId: string): void {
  client.removeQueries({ queryKey: [homeId] });
  forgetNotificationsOf(client, homeId);
}

/** Drops a home that was just left or deleted. */
export function forgetHome(client: QueryClient, homeId: string): void {
  updateCached<Home[]>(client, homesKey, (homes) => homes.filter(({ id }) => id !== homeId));
  clearCacheOf(client, homeId);
}

/** Also forgets everything about a home that the user no longer belongs to. */
async function fetchHomes({ client, signal }: QueryFunctionContext): Promise<Home[]> {
  const homes = await request('listHomes', { signal });
  for (const known of client.getQueryData<Home[]>(homesKey) ?? []) {
    if (!homes.some(({ id }) => id === known.id)) clearCacheOf(client, known.id);
  }
  return homes;
}

export function useHomes<Selected = Home[]>(
  select?: (homes: Home[]) => Selected,
): UseQueryResult<Selected> {
  return useQuery({ queryKey: homesKey, queryFn: fetchHomes, select });
}

export function useClaimHome(): UseMutationResult<Answer<'claimHome'>, Error, ClaimHome> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body) => request('claimHome', { body }),
    onSuccess({ home, rooms }) {
      // Marked as old: the station may have reported before this answer arrived.
      client.setQueryData(roomsKey(home.id), rooms, { updatedAt: 0 });
      showNewHome(client, home);
    },
  });
}

export function useUpdateHome(homeId: string): UseMutationResult<Home, Error, HomeDetails> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body) => request('updateHome', { params: { id: homeId }, body }),
    onSuccess(home) {
      cacheHome(client, homeId, home);
      void client.invalidateQueries({ queryKey: [homeId] });
    },
  });
}

export function useDeleteHome(homeId: string): UseMutationResult<unknown, Error, void> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => request('deleteHome', { params: { id: homeId } }),
    onSuccess: () => forgetHome(client, homeId),
  });
}
