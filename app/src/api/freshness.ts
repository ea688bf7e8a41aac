import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { serverNow } from '../store/connection';
import { homeKey } from './keys';

/** In the cache, so that it is stored and forgotten together with what it dates. */
const currentAtKey = (homeId: string): QueryKey => [homeId, 'current at'];

export function noteCurrent(client: QueryClient, homeId: string): void {
  client.setQueryData(currentAtKey(homeId), serverNow());
}

/** No news is good news only for a home that has been fetched since the socket last missed any. */
export function noteNoNews(client: QueryClient, homeId: string): void {
  const rooms = client.getQueryState(homeKey(homeId, 'rooms'));
  if (rooms?.status === 'success' && !rooms.isInvalidated) noteCurrent(client, homeId);
}

/** When what is cached of a home was last known to be true, on the server's clock. */
export function lastUpdated(client: QueryClient, homeId: string): number | undefined {
  const fetchedAt = client.getQueryState(homeKey(homeId, 'rooms'))?.dataUpdatedAt || undefined;
  return client.getQueryData<number>(currentAtKey(homeId)) ?? fetchedAt;
}
