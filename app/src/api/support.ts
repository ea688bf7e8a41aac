import type { SupportGrant } from '@roomtide/core/contract';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useKeepInstallerSecrets } from '../store/installer-secrets';
import { request } from './client';
import { homeKey } from './keys';

export function useGrants(homeId: string): UseQueryResult<SupportGrant[]> {
  return useQuery({
    queryKey: homeKey(homeId, 'support'),
    queryFn: () => request('listGrants', { params: { id: homeId } }),
  });
}

/** Takes the hours that the grant lasts. */
export function useCreateGrant(homeId: string): UseMutationResult<void, Error, number> {
  const client = useQueryClient();
  const keep = useKeepInstallerSecrets();
  return useMutation({
    async mutationFn(hours) {
      const { id, code, createdAt, expiresAt } = await request('createGrant', {
        params: { id: homeId },
        body: { hours },
      });
      await keep(({ codes }) => ({
        codes: [...codes.filter((kept) => kept.expiresAt > createdAt), { id, code, expiresAt }],
      }));
    },
    onSettled: () => client.invalidateQueries({ queryKey: homeKey(homeId, 'support') }),
  });
}

export function useRevokeGrant({
  id,
  homeId,
}: SupportGrant): UseMutationResult<unknown, Error, void> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => request('revokeGrant', { params: { id: homeId, grantId: id } }),
    onSuccess: () => client.invalidateQueries({ queryKey: homeKey(homeId, 'support') }),
  });
}
