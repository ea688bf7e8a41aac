import { DAY } from '@roomtide/core/time';
import { and, isNull, lt } from 'drizzle-orm';
import type { Queries } from '../../database/connection';
import type { Context } from '../../foundation/context';
import { notifications } from '../../models/notifications';
import { sendSignals } from '../../signals/signal';

const KEPT_FOR = 365 * DAY;

/** Tells people of a home that is theirs no longer. It belongs to no home, and so outlasts this one. */
export async function bidFarewell(
  tx: Queries,
  userIds: string[],
  notice: { title: string; body: string; createdAt: number },
): Promise<void> {
  if (userIds.length === 0) return;
  const stored = await tx
    .insert(notifications)
    .values(userIds.map((userId) => ({ ...notice, userId, type: 'household' as const })))
    .returning({ notificationId: notifications.id, userId: notifications.userId });
  await sendSignals(
    tx,
    stored.map((ids) => ({ kind: 'notification', ...ids })),
  );
}

export async function forgetOldFarewells({ db, clock }: Context): Promise<void> {
  const { homeId, createdAt } = notifications;
  await db.delete(notifications).where(and(isNull(homeId), lt(createdAt, clock.now() - KEPT_FOR)));
}
