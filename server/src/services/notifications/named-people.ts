import { eq } from 'drizzle-orm';
import type { Queries } from '../../database/connection';
import { identify } from '../../foundation/identify';
import { type NotificationRow, notifications } from '../../models/notifications';
import type { UserRow } from '../../models/users';
import { sendSignals } from '../../signals/signal';

const NOBODY = 'A deleted account';

type Naming = Pick<NotificationRow, 'namedUserId' | 'namedAs'>;

export function namingOf(user: UserRow | undefined, text: string): Naming | null {
  const isNamed = user && (text.includes(user.displayName) || text.includes(user.email));
  return isNamed ? { namedUserId: user.id, namedAs: user.displayName } : null;
}

/** Takes a user's name and address out of other people's inboxes. What they did stays on record. */
export async function unname(tx: Queries, { id, email }: UserRow): Promise<void> {
  const rows = await tx.select().from(notifications).where(eq(notifications.namedUserId, id));
  for (const row of rows) {
    const displayName = row.namedAs ?? email;
    const without = (text: string): string => {
      const full = [identify({ displayName, email }), email].find((form) => text.includes(form));
      if (full) return text.replace(full, text.startsWith(full) ? NOBODY : NOBODY.toLowerCase());
      // A bare name leads its sentence. Further on, the same word would be a room's or a home's.
      return text.startsWith(`${displayName} `) ? NOBODY + text.slice(displayName.length) : text;
    };
    await tx
      .update(notifications)
      .set({ title: without(row.title), body: without(row.body), namedUserId: null, namedAs: null })
      .where(eq(notifications.id, row.id));
  }
  const readers = [...new Set(rows.map(({ userId }) => userId))];
  await sendSignals(
    tx,
    readers.map((userId) => ({ kind: 'inbox', userId })),
  );
}
