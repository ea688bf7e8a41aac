import {
  type MutableNotificationType,
  mutableTypeSchema,
  type NotificationSettings,
} from '@roomtide/core/contract';
import { eq } from 'drizzle-orm';
import { type Database, only, transaction } from '../../database/connection';
import { users } from '../../models/users';

export function notificationSettings(mutedTypes: MutableNotificationType[]): NotificationSettings {
  const entries = mutableTypeSchema.options.map((type) => [type, !mutedTypes.includes(type)]);
  return Object.fromEntries(entries) as NotificationSettings;
}

export function setNotificationType(
  db: Database,
  userId: string,
  type: MutableNotificationType,
  enabled: boolean,
): Promise<NotificationSettings> {
  return transaction(db, async (tx) => {
    const user = only(
      await tx.select().from(users).where(eq(users.id, userId)).for('no key update'),
    );
    const others = user.mutedTypes.filter((muted) => muted !== type);
    const mutedTypes = enabled ? others : [...others, type];
    await tx.update(users).set({ mutedTypes }).where(eq(users.id, userId));
    return notificationSettings(mutedTypes);
  });
}
