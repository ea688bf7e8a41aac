import type {
  Insights,
  InsightsView,
  ScheduleDraft,
  SuggestionChoice,
} from '@roomtide/core/contract';
import { MINUTE } from '@roomtide/core/time';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { request, type Answer } from './client';
import { homeKey } from './keys';

export type InsightsChange<Input, Result = unknown> = UseMutationResult<Result, Error, Input>;

/** What `view` leaves open, the server chooses. */
export function useInsights(homeId: string, view: InsightsView): UseQueryResult<Insights> {
  return useQuery({
    queryKey: homeKey(homeId, 'insights', view),
    queryFn: ({ signal }) =>
      request('getInsights', { params: { id: homeId }, query: view, signal }),
  });
}

export function useScheduleEstimate(
  homeId: string,
  draft: ScheduleDraft,
): UseQueryResult<Answer<'estimateSchedule'>> {
  return useQuery({
    queryKey: homeKey(homeId, 'insights', 'estimate', draft),
    queryFn: ({ signal }) =>
      request('estimateSchedule', { params: { id: homeId }, body: draft, signal }),
    placeholderData: keepPreviousData,
    gcTime: MINUTE,
    meta: { persist: false },
  });
}

/** Refetches after a refusal too, since that means the screen was out of date. */
export function useInsightsChange<Input, Result>(
  homeId: string,
  mutationFn: (input: Input) => Promise<Result>,
): InsightsChange<Input, Result> {
  const client = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () => client.invalidateQueries({ queryKey: homeKey(homeId, 'insights') }),
  });
}

export function useApplySuggestion(
  id: string,
): InsightsChange<SuggestionChoice, Answer<'applySuggestion'>> {
  return useInsightsChange(id, ({ key, season }) =>
    request('applySuggestion', { params: { id }, body: { key, season } }),
  );
}

export function useDismissSuggestion(id: string): InsightsChange<SuggestionChoice> {
  return useInsightsChange(id, ({ key, season }) =>
    request('dismissSuggestion', { params: { id }, body: { key, season } }),
  );
}

export function useUndoSuggestion(id: string): InsightsChange<string> {
  return useInsightsChange(id, (appliedId) =>
    request('undoSuggestion', { params: { id, appliedId } }),
  );
}
