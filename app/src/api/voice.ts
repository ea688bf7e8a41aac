import type { VoiceStatus } from '@roomtide/core/contract';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '../services';
import { updateCached } from './cache';
import { request } from './client';
import { homeKey } from './keys';

export type LinkOutcome = 'linked' | 'linkedElsewhere' | 'unfinished' | 'notSetUp';

const fetchVoice = (id: string): Promise<VoiceStatus> => request('getVoice', { params: { id } });

export function useVoice(homeId: string): UseQueryResult<VoiceStatus> {
  return useQuery({ queryKey: homeKey(homeId, 'voice'), queryFn: () => fetchVoice(homeId) });
}

/** The browser does not say how linking went, so the server is asked afterwards. */
export function useLinkVoice(homeId: string): UseMutationResult<LinkOutcome, Error, void> {
  const client = useQueryClient();
  const { webBrowser } = useServices();

  async function refresh(): Promise<VoiceStatus> {
    const status = await fetchVoice(homeId);
    updateCached(client, homeKey(homeId, 'voice'), () => status);
    return status;
  }

  return useMutation({
    async mutationFn() {
      const { assistant, elsewhere: before } = await refresh();
      if (!assistant) return 'notSetUp';
      await webBrowser.open(assistant.linkUrl).catch((cause: unknown) => {
        throw new Error('Your phone’s browser could not be opened.', { cause });
      });
      const { mine, elsewhere } = await refresh();
      if (mine) return 'linked';
      const isNew = elsewhere.some(({ linkedAt }) => linkedAt > (before[0]?.linkedAt ?? ''));
      return isNew ? 'linkedElsewhere' : 'unfinished';
    },
  });
}

export function useUnlinkVoice(homeId: string): UseMutationResult<unknown, Error, void> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => request('unlinkVoice', { params: { id: homeId } }),
    onSuccess: () => client.invalidateQueries({ queryKey: homeKey(homeId, 'voice') }),
  });
}
