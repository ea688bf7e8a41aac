import type { User } from '@roomtide/core/contract';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../services';
import { setSession, useSession, type Session } from '../store/session';
import { request, type Body } from './client';
import { accessKey } from './keys';
import { queueSignOut } from './sign-outs';

export function useMe(): User | undefined {
  const signedInAs = useSession((state) => state.session?.user);
  return (
    useQuery({ queryKey: accessKey('me'), queryFn: () => request('getMe') }).data ?? signedInAs
  );
}

export function useRequestCode(): UseMutationResult<unknown, Error, Body<'requestCode'>> {
  return useMutation({ mutationFn: (body) => request('requestCode', { body }) });
}

export function useVerifyCode(): UseMutationResult<Session, Error, Body<'verifyCode'>> {
  return useMutation({
    mutationFn: (body) => request('verifyCode', { body }),
    onSuccess: (session) => setSession(session),
  });
}

/** Signs out on this phone at once. The server is told as soon as it can be reached. */
export function useSignOut(): () => Promise<void> {
  const { crashReporter, secureStore } = useServices();
  return async () => {
    const token = useSession.getState().session?.token;
    if (token) await queueSignOut(secureStore, token).catch(crashReporter.record);
    setSession(null);
  };
}
