import type { User } from '@roomtide/core/contract';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { setSession } from '../store/session';
import { updateCached } from './cache';
import { request, type Body } from './client';
import { accessKey } from './keys';

export function useUpdateProfile(): UseMutationResult<User, Error, Body<'updateProfile'>> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body) => request('updateProfile', { body }),
    onSuccess: (user) => updateCached(client, accessKey('me'), () => user),
  });
}

export function useDeleteAccount(): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => request('deleteAccount'),
    onSuccess: () => setSession(null),
  });
}
