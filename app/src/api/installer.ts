import type { AcceptGrant, DeviceEdit, Installation } from '@roomtide/core/contract';
import { SECOND } from '@roomtide/core/time';
import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useInstallerSecrets, useKeepInstallerSecrets } from '../store/installer-secrets';
import { request } from './client';
import { ApiError } from './errors';
import { accessKey, homeKey } from './keys';

/** Someone else's home must not stay on an installer's phone. */
const FORGETFUL = { staleTime: 0, gcTime: 0, meta: { persist: false } };

export function isShutOut(error: unknown): error is ApiError {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}

/** Polled, since an installer's socket carries no news of the home. */
export function useInstallation(homeId: string, enabled: boolean): UseQueryResult<Installation> {
  return useQuery({
    ...FORGETFUL,
    queryKey: homeKey(homeId, 'installer'),
    queryFn: () => request('getInstallation', { params: { id: homeId } }),
    enabled: ({ state }) => enabled && !isShutOut(state.error),
    refetchInterval: ({ state }) => (state.data?.pairing ? 2 : 5) * SECOND,
  });
}

/** The installation that this phone was in when the app closed, if the server still admits it. */
export function useUnlockedInstallation(): Installation | undefined {
  const id = useInstallerSecrets()?.unlockedHomeId;
  const { data, error } = useQuery({
    ...FORGETFUL,
    queryKey: accessKey('installer', id),
    queryFn: id ? () => request('getInstallation', { params: { id } }) : skipToken,
  });
  return error ? undefined : data;
}

type Key = { homeId: string; pin: string } | AcceptGrant;

export function useEnterInstallerMode(): UseMutationResult<Installation, Error, Key> {
  const client = useQueryClient();
  const keep = useKeepInstallerSecrets();
  return useMutation({
    mutationFn: (key) =>
      'pin' in key
        ? request('enterInstallerMode', { params: { id: key.homeId }, body: { pin: key.pin } })
        : request('acceptGrant', { body: key }),
    async onSuccess(installation) {
      await keep(() => ({ unlockedHomeId: installation.homeId }));
      // Kept just long enough for the screen to open on it.
      await client.prefetchQuery({
        ...FORGETFUL,
        gcTime: SECOND,
        queryKey: homeKey(installation.homeId, 'installer'),
        queryFn: () => installation,
      });
    },
  });
}

/** The phone locks first. If the server cannot be told, its idle limit closes the mode there. */
export function useExitInstallerMode(): UseMutationResult<unknown, Error, void> {
  const keep = useKeepInstallerSecrets();
  return useMutation({
    onMutate: () => keep(() => ({ unlockedHomeId: null })),
    mutationFn: () => request('exitInstallerMode'),
  });
}

/** Any request from within installer mode. It settles once the screen shows what came of it. */
export function useInstallerAction<Input = void>(
  homeId: string,
  mutationFn: (input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  const client = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: (_, error) =>
      !error || isShutOut(error)
        ? client.invalidateQueries({ queryKey: homeKey(homeId, 'installer') })
        : undefined,
  });
}

export function useChangeDevice(
  id: string,
): UseMutationResult<unknown, Error, DeviceEdit & { deviceId: string }> {
  return useInstallerAction(id, ({ deviceId, ...body }) =>
    request('changeDevice', { params: { id, deviceId }, body }),
  );
}
