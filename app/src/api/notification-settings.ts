import type { MailedNotificationType, MutableNotificationType } from '@roomtide/core/contract';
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

interface Flip<Type> {
  type: Type;
  enabled: boolean;
}

/** A user's switches, one for each type of notification. */
export interface Switches<Type extends string> {
  queryKey: QueryKey;
  read(): Promise<Record<Type, boolean>>;
  flip(body: Flip<Type>): Promise<unknown>;
}

export const INBOX_SWITCHES: Switches<MutableNotificationType> = {
  queryKey: ['notification settings'],
  read: () => request('getNotificationSettings'),
  flip: (body) => request('setNotificationSetting', { body }),
};

export const MAIL_SWITCHES: Switches<MailedNotificationType> = {
  queryKey: ['mail settings'],
  read: () => request('getMailSettings'),
  flip: (body) => request('setMailSetting', { body }),
};

export function useSwitches<Type extends string>({
  queryKey,
  read,
}: Switches<Type>): UseQueryResult<Record<Type, boolean>> {
  return useQuery({ queryKey, queryFn: read });
}

export function useFlipSwitch<Type extends string>({
  queryKey,
  flip,
}: Switches<Type>): UseMutationResult<unknown, Error, Flip<Type>> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: flip,
    // Only this type: the answer may predate a switch that was flipped just after.
    onSuccess: (_, { type, enabled }) =>
      updateCached<Record<Type, boolean>>(client, queryKey, (all) => ({ ...all, [type]: enabled })),
  });
}
