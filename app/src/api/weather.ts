import type { Prediction } from '@roomtide/core/contract';
import { MINUTE } from '@roomtide/core/time';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { updateCached } from './cache';
import { request } from './client';
import { factsKey } from './keys';

// Filed with the facts, since schedules and modes move early starts as much as the weather does.
const predictionKey = (homeId: string): QueryKey => factsKey(homeId, 'prediction');

export function usePrediction(homeId: string): UseQueryResult<Prediction> {
  return useQuery({
    queryKey: predictionKey(homeId),
    queryFn: () => request('getPrediction', { params: { id: homeId } }),
    // No event tells that a forecast has aged or that a warm-up is over.
    staleTime: 0,
    refetchInterval: 10 * MINUTE,
  });
}

/** Switches prediction for the home, or "Warm on time" for one of its rooms. */
export function useSwitchPrediction(
  homeId: string,
  roomId?: string,
): UseMutationResult<Prediction, Error, boolean> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (enabled) =>
      request(roomId ? 'setWarmOnTime' : 'setPrediction', {
        params: { id: roomId ?? homeId },
        body: { enabled },
      }),
    onSuccess: (prediction) => updateCached(client, predictionKey(homeId), () => prediction),
    // Quick taps reach the server in their order.
    scope: { id: `prediction-${homeId}` },
  });
}
