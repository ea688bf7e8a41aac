import type { User } from '@roomtide/core/contract';
import { eq } from 'drizzle-orm';
import { type Database, transaction } from '../../database/connection';
import { homeIdsOf } from '../../foundation/members';
import { users } from '../../models/users';
import { notFound } from '../../refusal';
import { sendSignals } from '../../signals/signal';
import { userView } from '../auth/sessions';
import { memberSignals } from '../household/membership';

export function renameUser(db: Database, userId: string, displayName: string): Promise<User> {
  return transaction(db, async (tx) => {
    const [user] = await tx
      .update(users)
      .set({ displayName })
      .where(eq(users.id, userId))
      .returning();
    if (!user) throw notFound('This account no longer exists');
    const homeIds = await homeIdsOf(tx, userId);
    await sendSignals(tx, [{ kind: 'access', userId }, ...homeIds.flatMap(memberSignals)]);
    return userView(user);
  });
}
