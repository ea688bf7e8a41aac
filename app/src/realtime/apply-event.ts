import type { AppEvent, Home } from '@roomtide/core/contract';
import { MINUTE } from '@roomtide/core/time';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { noteNoNews } from '../api/freshness';
import { cacheHome, homesKey } from '../api/homes';
import { accessKey, factsKey, homeKey } from '../api/keys';
import { cacheModes } from '../api/modes';
import { cacheRoom } from '../api/rooms';
import { noteServerTime } from '../store/connection';

/** Cancels first: invalidating alone would let a first fetch that predates the news finish. */
export function refetch(client: QueryClient, queryKey?: QueryKey): void {
  void client.cancelQueries({ queryKey });
  void client.invalidateQueries({ queryKey });
}

/** Brings the cache up to date with an event. */
export function applyEvent(client: QueryClient, event: AppEvent): void {
  switch (event.type) {
    case 'room.update':
      return cacheRoom(client, event.room);
    case 'mode.changed':
      return cacheModes(client, event.homeId, event.modes);
    case 'station.status':
      return cacheHome(client, event.homeId, event.status);
    case 'home.changed':
      if (event.topic === 'home') refetch(client, homesKey);
      refetch(client, factsKey(event.homeId));
      return refetch(client, homeKey(event.homeId, event.topic));
    case 'access.changed':
      return refetch(client, accessKey());
    case 'server.time':
      if (noteServerTime(event.now) > MINUTE) refetch(client);
      for (const { id } of client.getQueryData<Home[]>(homesKey) ?? []) noteNoNews(client, id);
  }
}
