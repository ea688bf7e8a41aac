import type { Geofence, GeofenceSettings } from '@roomtide/core/contract';
import {
  useMutation,
  useQueries,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { request } from './client';
import { homesKey, useHomes } from './homes';
import { homeKey } from './keys';

type GeofenceChange<Input = void> = UseMutationResult<Geofence, Error, Input>;

function geofenceQuery(homeId: string): UseQueryOptions<Geofence> {
  return {
    queryKey: homeKey(homeId, 'geofence'),
    queryFn: () => request('getGeofence', { params: { id: homeId } }),
  };
}

export function useGeofence(homeId: string): UseQueryResult<Geofence> {
  return useQuery(geofenceQuery(homeId));
}

/** The user's homes that have geofencing on, as far as they have loaded. */
export function useGeofencedHomes(): { name: string; geofence: Geofence }[] {
  const homes = useHomes().data?.filter(({ geofenceEnabled }) => geofenceEnabled) ?? [];
  const results = useQueries({ queries: homes.map(({ id }) => geofenceQuery(id)) });
  return homes.flatMap(({ name }, index) => {
    const geofence = results[index]?.data;
    return geofence ? { name, geofence } : [];
  });
}

function useGeofenceChange<Input>(
  homeId: string,
  send: (params: { id: string }, input: Input) => Promise<Geofence>,
): GeofenceChange<Input> {
  const client = useQueryClient();
  const queryKey = homeKey(homeId, 'geofence');
  return useMutation({
    mutationFn: (input) => send({ id: homeId }, input),
    onSuccess(geofence) {
      client.setQueryData(queryKey, geofence);
      // A phone may have reported since this answer was written.
      void client.invalidateQueries({ queryKey });
      void client.invalidateQueries({ queryKey: homesKey });
    },
    // Quick taps reach the server in their order.
    scope: { id: `geofence-${homeId}` },
  });
}

export function useUpdateGeofence(homeId: string): GeofenceChange<GeofenceSettings> {
  return useGeofenceChange(homeId, (params, body) => request('updateGeofence', { params, body }));
}

/** Opts in on this phone, or out on any. */
export function useCountMe(homeId: string): GeofenceChange<boolean> {
  return useGeofenceChange(homeId, (params, counted) =>
    request(counted ? 'joinGeofence' : 'leaveGeofence', { params }),
  );
}

/** Takes minutes, or null to resume. */
export function usePauseGeofence(homeId: string): GeofenceChange<number | null> {
  return useGeofenceChange(homeId, (params, durationMinutes) =>
    durationMinutes === null
      ? request('resumeGeofence', { params })
      : request('pauseGeofence', { params, body: { durationMinutes } }),
  );
}

export function useKeepHoliday(homeId: string): GeofenceChange {
  return useGeofenceChange(homeId, (params) => request('keepHoliday', { params }));
}
