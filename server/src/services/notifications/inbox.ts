import type { Notification, NotificationPage } from '@roomtide/core/contract';
import { MINUTE, toIso } from '@roomtide/core/time';
import { and, desc, eq, isNull, lt, not, type SQL } from 'drizzle-orm';
import type { Queries } from '../../database/connection';
import { type NotificationRow, notifications } from '../../models/notifications';
import { notFound } from '../../refusal';

const UNDO_TIME = 10 * MINUTE;

function notificationView({
  sequence,
  namedUserId,
  namedAs,
  deletedAt,
  createdAt,
  ...row
}: NotificationRow): Notification {
  return { ...row, createdAt: toIso(createdAt) };
}

function inboxOf(userId: string): SQL | undefined {
  return and(eq(notifications.userId, userId), isNull(notifications.deletedAt));
}

function unreadOf(userId: string): SQL | undefined {
  return and(inboxOf(userId), not(notifications.read));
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
    .where(and(inboxOf(userId), before ? lt(notifications.sequence, before) : undefined))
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

/** Null undoes the deletion. */
export async function setDeleted(
  queries: Queries,
  userId: string,
  id: string,
  deletedAt: number | null,
): Promise<void> {
  const among = deletedAt === null ? eq(notifications.userId, userId) : inboxOf(userId);
  const { rowCount } = await queries
    .update(notifications)
    .set({ deletedAt })
    .where(and(among, eq(notifications.id, id)));
  if (rowCount === 0) throw notFound('This notification no longer exists');
}

export async function dropDeletedNotifications(queries: Queries, now: number): Promise<void> {
  await queries.delete(notifications).where(lt(notifications.deletedAt, now - UNDO_TIME));
}
