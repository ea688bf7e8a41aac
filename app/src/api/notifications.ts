import type { Notification, NotificationPage } from '@roomtide/core/contract';
import {
  useInfiniteQuery,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { updateCached } from './cache';
import { request, type Body } from './client';
import { hasErrorCode } from './errors';
import { accessKey } from './keys';

type Inbox = InfiniteData<NotificationPage>;

// Leaving a home takes its notifications along.
const inboxKey = accessKey('inbox');
const unreadKey = accessKey('unread');
const firstPageKey = ['inbox first page'];
const deleteKey = ['delete notification'];

function editInbox(
  client: QueryClient,
  edit: (items: Notification[], pageIndex: number) => Notification[],
): void {
  updateCached<Inbox>(client, inboxKey, (inbox) => ({
    ...inbox,
    pages: inbox.pages.map((page, index) => ({ ...page, items: edit(page.items, index) })),
  }));
  void client.invalidateQueries({ queryKey: unreadKey });
}

export function cacheNotification(client: QueryClient, notification: Notification): void {
  editInbox(client, (items, pageIndex) =>
    pageIndex > 0 || items.some(({ id }) => id === notification.id)
      ? items
      : [notification, ...items],
  );
}

export function refreshInbox(client: QueryClient): void {
  for (const queryKey of [inboxKey, unreadKey]) void client.invalidateQueries({ queryKey });
}

export function forgetNotificationsOf(client: QueryClient, homeId: string): void {
  const others = (items: Notification[]): Notification[] =>
    items.filter((item) => item.homeId !== homeId);
  editInbox(client, others);
  updateCached<NotificationPage>(client, firstPageKey, (page) => ({
    ...page,
    items: others(page.items),
  }));
}

/** Only the first page outlives the screen: thousands would slow every save and every refetch. */
export function useInbox(): UseInfiniteQueryResult<Inbox> {
  const client = useQueryClient();
  const inbox = useInfiniteQuery({
    queryKey: inboxKey,
    queryFn: ({ pageParam }) =>
      request('listNotifications', { query: { before: pageParam, limit: pageParam ? 200 : 50 } }),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => page.nextCursor,
    initialData() {
      const page = client.getQueryData<NotificationPage>(firstPageKey);
      return page && { pages: [page], pageParams: [undefined] };
    },
    initialDataUpdatedAt: 0,
    gcTime: 0,
    meta: { persist: false },
  });
  const firstPage = inbox.data?.pages[0];
  useEffect(() => void client.setQueryData(firstPageKey, firstPage), [client, firstPage]);
  return inbox;
}

export function useUnreadCount(): number {
  return useQuery({ queryKey: unreadKey, queryFn: () => request('countUnread') }).data?.count ?? 0;
}

/** Marks one as read, or all without an id. */
export function useMarkRead(): UseMutationResult<unknown, Error, Body<'markRead'>> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body) => request('markRead', { body }),
    onSuccess: (_, { id }) =>
      editInbox(client, (items) =>
        items.map((item) => (item.read || (id && item.id !== id) ? item : { ...item, read: true })),
      ),
  });
}

export function useDeleteNotification(): UseMutationResult<unknown, Error, string> {
  const client = useQueryClient();
  return useMutation({
    mutationKey: deleteKey,
    async mutationFn(id) {
      try {
        await request('deleteNotification', { params: { id } });
      } catch (error) {
        // Another phone got there first.
        if (!hasErrorCode(error, 'not_found')) throw error;
      }
    },
    onSuccess: (_, id) => editInbox(client, (items) => items.filter((item) => item.id !== id)),
  });
}

export function useRestoreNotification(): UseMutationResult<unknown, Error, string> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (id) => request('restoreNotification', { params: { id } }),
    onSuccess: () => refreshInbox(client),
  });
}

/** The ids whose deletion is under way. Hiding these brings one back by itself if that fails. */
export function useDeletingIds(): unknown[] {
  return useMutationState({
    filters: { mutationKey: deleteKey, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });
}
