import { DAY, MINUTE } from '@roomtide/core/time';
import { QueryClient, type QueryKey } from '@tanstack/react-query';
import { ApiError, hasErrorCode } from './errors';

function isRefusal(error: Error): boolean {
  return error instanceof ApiError && error.status !== null && error.status < 500;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: MINUTE,
        // Long, because only what is in memory is stored for reading offline.
        gcTime: DAY,
        retry: (failures, error) =>
          hasErrorCode(error, 'too_busy') ? failures < 3 : failures < 1 && !isRefusal(error),
      },
      // A change fails at once when offline. Queued, it would surprise the household hours later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Writes news into a cached answer. A fetch under way may predate the news, so it starts again. */
export function updateCached<Data>(
  client: QueryClient,
  queryKey: QueryKey,
  update: (cached: Data) => Data,
): void {
  const filter = { queryKey, exact: true };
  const wasDue = client.isFetching(filter) > 0 || client.getQueryState(queryKey)?.isInvalidated;
  if (wasDue) void client.cancelQueries(filter);
  client.setQueryData<Data>(queryKey, (cached) => (cached === undefined ? cached : update(cached)));
  if (wasDue) void client.invalidateQueries(filter);
}
