import type { User } from '@roomtide/core/contract';
import { eq } from 'drizzle-orm';
import { type Database } from '../../database/connection';
import { changeUser } from '../../foundation/change-user';
import { users } from '../../models/users';
import { notFound } from '../../refusal';
import { userView } from '../auth/sessions';

export function renameUser(db: Database, userId: string, displayName: string): Promise<User> {
  return changeUser(db, userId, async (tx) => {
    const [user] = await tx
      .update(users)
      .set({ displayName })
      .where(eq(users.id, userId))
      .returning();
    if (!user) throw notFound('This account no longer exists');
    return userView(user);
  });
}
