import type { MutableNotificationType } from '@roomtide/core/contract';
import { eq } from 'drizzle-orm';
import { type Database, only, transaction } from '../../database/connection';
import { users } from '../../models/users';

export function switchesOf<Type extends MutableNotificationType>(
  types: readonly Type[],
  turnedOff: MutableNotificationType[],
): Record<Type, boolean> {
  const entries = types.map((type) => [type, !turnedOff.includes(type)]);
  return Object.fromEntries(entries) as Record<Type, boolean>;
}

/** Returns the types that are off afterwards. */
export function setSwitch(
  db: Database,
  userId: string,
  list: 'mutedTypes' | 'unmailedTypes',
  { type, enabled }: { type: MutableNotificationType; enabled: boolean },
): Promise<MutableNotificationType[]> {
  return transaction(db, async (tx) => {
    const user = only(
      await tx.select().from(users).where(eq(users.id, userId)).for('no key update'),
    );
    const others = user[list].filter((off) => off !== type);
    const turnedOff = enabled ? others : [...others, type];
    await tx
      .update(users)
      .set({ [list]: turnedOff })
      .where(eq(users.id, userId));
    return turnedOff;
  });
}
