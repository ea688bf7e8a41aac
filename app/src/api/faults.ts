import type { DeviceHealth, Fault } from '@roomtide/core/contract';
import { SECOND } from '@roomtide/core/time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { request } from './client';
import { homeKey } from './keys';

/** A station that is offline has a notice of its own wherever faults show. */
export function besideTheStation(faults: Fault[]): Fault[] {
  return faults.filter(({ kind }) => kind !== 'stationOffline');
}

export function useFaults(homeId: string): UseQueryResult<Fault[]> {
  return useQuery({
    queryKey: homeKey(homeId, 'health', 'faults'),
    queryFn: () => request('listFaults', { params: { id: homeId } }),
    select: besideTheStation,
  });
}

/** Polled, since a battery's or a signal's level is no news. */
export function useDeviceHealth(homeId: string): UseQueryResult<DeviceHealth[]> {
  return useQuery({
    queryKey: homeKey(homeId, 'health', 'devices'),
    queryFn: () => request('listDeviceHealth', { params: { id: homeId } }),
    staleTime: 0,
    refetchInterval: 30 * SECOND,
  });
}
