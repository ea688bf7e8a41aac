import type { Notification, NotificationPage } from '@roomtide/core/contract';
import { toIso } from '@roomtide/core/time';
import { and, desc, eq, lt, not, type SQL } from 'drizzle-orm';
import type { Queries } from '../../database/connection';
import { type NotificationRow, notifications } from '../../models/notifications';
import { notFound } from '../../refusal';

function notificationView({ sequence, createdAt, ...row }: NotificationRow): Notification {
  return { ...row, createdAt: toIso(createdAt) };
}

function unreadOf(userId: string): SQL | undefined {
  return and(eq(notifications.userId, userId), not(notifications.read));
}

export async function loadNotification(
  queries: Queries,
  id: string,
): Promise<Notification | undefined> {
  const [row] = await queries.select().from(notifications).where(eq(notifications.id, id));
  return row && notificationView(row);
}

export async function loadInboxPage(
  queries: Queries,
  userId: string,
  { before, limit }: { before?: number; limit: number },
): Promise<NotificationPage> {
  const rows = await queries
    .select()
    .from(notifications)
    .where(
      and(
        eq(notifications.userId, userId),
        before ? lt(notifications.sequence, before) : undefined,
      ),
    )
    .orderBy(desc(notifications.sequence))
    .limit(limit + 1);
  const page = rows.slice(0, limit);
  return {
    items: page.map(notificationView),
    nextCursor: rows.length > limit ? (page.at(-1)?.sequence ?? null) : null,
  };
}

export async function countUnread(queries: Queries, userId: string): Promise<number> {
  return queries.$count(notifications, unreadOf(userId));
}

export async function markRead(queries: Queries, userId: string, id?: string): Promise<void> {
  await queries
    .update(notifications)
    .set({ read: true })
    .where(and(unreadOf(userId), id ? eq(notifications.id, id) : undefined));
}

export async function deleteNotification(
  queries: Queries,
  userId: string,
  id: string,
): Promise<void> {
  const { rowCount } = await queries
    .delete(notifications)
    .where(and(eq(notifications.userId, userId), eq(notifications.id, id)));
  if (rowCount === 0) throw notFound('This notification no longer exists');
}
