import type { User } from '@roomtide/core/contract';
import { SECOND } from '@roomtide/core/time';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { setSession, useSession, type Session } from '../store/session';
import { request, type Body } from './client';
import { accessKey } from './keys';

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

/** The phone forgets the session even when the server cannot be told. */
export function useSignOut(): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => request('signOut', { timeout: 5 * SECOND }),
    onSettled: () => setSession(null),
  });
}
