import { SECOND } from '@roomtide/core/time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { homesKey } from '../api/homes';
import { useServices } from '../services';
import type { Obstacle } from '../services/geofencing';
import { recordFailure, syncPresence } from './reporter';

/** Keeps the watched circles current while the app is open, and tells what hinders watching. */
export function usePresenceSync(): UseQueryResult<Obstacle | null> {
  const services = useServices();
  return useQuery({
    // Filed under the homes, so that it runs on reconnecting and whenever one of them changes.
    queryKey: [...homesKey, 'presence'],
    queryFn: () =>
      syncPresence(services).catch((error: unknown) => {
        recordFailure(services, error);
        throw error;
      }),
    // The permission may have been withdrawn at any time.
    staleTime: 0,
    refetchInterval: ({ state }) => state.status === 'error' && 30 * SECOND,
    meta: { persist: false },
  });
}
