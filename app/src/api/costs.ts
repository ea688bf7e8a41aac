import type { Costs, NewMeterEntry, SystemMode } from '@roomtide/core/contract';
import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { request, type Body } from './client';
import { useInsightsChange } from './insights';
import { homeKey } from './keys';

type Change<Input> = UseMutationResult<unknown, Error, Input>;

export function useCosts(id: string, season: SystemMode): UseQueryResult<Costs> {
  return useQuery({
    queryKey: homeKey(id, 'insights', 'costs', season),
    queryFn: ({ signal }) => request('getCosts', { params: { id }, query: { season }, signal }),
  });
}

export function useChangeCostSettings(id: string): Change<Body<'changeCostSettings'>> {
  return useInsightsChange(id, (body) => request('changeCostSettings', { params: { id }, body }));
}

export function useSetEnergyUse(id: string): Change<Body<'setEnergyUse'>> {
  return useInsightsChange(id, (body) => request('setEnergyUse', { params: { id }, body }));
}

export function useSetRoomSizes(id: string): Change<Body<'setRoomSizes'>> {
  return useInsightsChange(id, (body) => request('setRoomSizes', { params: { id }, body }));
}

/** Corrects the reading with that id, or adds one. */
export function useSaveMeterReading(id: string, readingId?: string): Change<NewMeterEntry> {
  return useInsightsChange<NewMeterEntry, unknown>(id, (body) =>
    readingId
      ? request('correctMeterReading', { params: { id, readingId }, body })
      : request('addMeterReading', { params: { id }, body }),
  );
}

export function useDeleteMeterReading(id: string): Change<string> {
  return useInsightsChange(id, (readingId) =>
    request('deleteMeterReading', { params: { id, readingId } }),
  );
}
