import type { HistoryQuery, Home, RoomHistory } from '@roomtide/core/contract';
import type { CalendarPeriod } from '@roomtide/core/statistics';
import { MINUTE } from '@roomtide/core/time';
import { useMutation, useQueries, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryOptions, UseQueryResult } from '@tanstack/react-query';
import type { QueryState } from '../components';
import { useServices } from '../services';
import { request } from './client';
import { homeKey } from './keys';

function historyOptions(home: Home, id: string, query: HistoryQuery): UseQueryOptions<RoomHistory> {
  return {
    // Under "home", since a new time zone moves every period.
    queryKey: homeKey(home.id, 'home', 'readings', id, query),
    queryFn: ({ signal }) => request('getReadings', { params: { id }, query, signal }),
    refetchInterval: query.range === 'last24h' ? MINUTE : 5 * MINUTE,
    meta: { persist: false },
  };
}

export function useLastDay(home: Home, roomId: string): UseQueryResult<RoomHistory> {
  return useQuery(historyOptions(home, roomId, { range: 'last24h' }));
}

function allOrNothing(results: UseQueryResult<RoomHistory>[]): QueryState<RoomHistory[]> {
  const missing = results.filter(({ data }) => !data);
  const worst = missing.find(({ error }) => error) ?? missing[0];
  return {
    data: worst ? undefined : results.flatMap(({ data }) => data ?? []),
    error: worst?.error ?? null,
    fetchStatus: worst?.fetchStatus ?? 'idle',
    refetch: () => Promise.all(missing.map(({ refetch }) => refetch())),
  };
}

/** The rooms' histories in the order given. A year comes as daily averages. */
export function useHistories(
  home: Home,
  roomIds: string[],
  { range, last }: CalendarPeriod,
): QueryState<RoomHistory[]> {
  const query: HistoryQuery = { range, date: last, thin: range === 'year' ? 'day' : undefined };
  return useQueries({
    queries: roomIds.map((id) => historyOptions(home, id, query)),
    combine: allOrNothing,
  });
}

/** Fetches the period as a CSV file, and opens the share sheet with it. */
export function useShareReadings(
  { id }: Home,
  roomIds: string[],
  { range, last }: CalendarPeriod,
): UseMutationResult<void, Error, void> {
  const { sharing } = useServices();
  return useMutation({
    async mutationFn() {
      const query = { range, date: last, rooms: roomIds.join(',') };
      const file = await request('exportReadings', { params: { id }, query });
      await sharing.shareFile({ ...file, mimeType: 'text/csv' });
    },
  });
}
