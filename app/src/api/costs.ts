import type { Costs, NewMeterEntry, SystemMode } from '@roomtide/core/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { request, type Body } from './client';
import { type InsightsChange, useInsightsChange } from './insights';
import { homeKey } from './keys';

export function useCosts(id: string, season: SystemMode): UseQueryResult<Costs> {
  return useQuery({
    queryKey: homeKey(id, 'insights', 'costs', season),
    queryFn: ({ signal }) => request('getCosts', { params: { id }, query: { season }, signal }),
  });
}

export function useChangeCostSettings(id: string): InsightsChange<Body<'changeCostSettings'>> {
  return useInsightsChange(id, (body) => request('changeCostSettings', { params: { id }, body }));
}

export function useSetEnergyUse(id: string): InsightsChange<Body<'setEnergyUse'>> {
  return useInsightsChange(id, (body) => request('setEnergyUse', { params: { id }, body }));
}

export function useSetRoomSizes(id: string): InsightsChange<Body<'setRoomSizes'>> {
  return useInsightsChange(id, (body) => request('setRoomSizes', { params: { id }, body }));
}

/** Corrects the reading with that id, or adds one. */
export function useSaveMeterReading(id: string, readingId?: string): InsightsChange<NewMeterEntry> {
  return useInsightsChange<NewMeterEntry, unknown>(id, (body) =>
    readingId
      ? request('correctMeterReading', { params: { id, readingId }, body })
      : request('addMeterReading', { params: { id }, body }),
  );
}

export function useDeleteMeterReading(id: string): InsightsChange<string> {
  return useInsightsChange(id, (readingId) =>
    request('deleteMeterReading', { params: { id, readingId } }),
  );
}
