import { NOTIFICATION_KINDS, type NotificationType } from '@roomtide/core/contract';
import type { HomeChange } from '../../foundation/home-change';
import { loadMembers } from '../../foundation/members';
import { notifications } from '../../models/notifications';
import type { UserRow } from '../../models/users';
import { namingOf } from './named-people';
import { queueMail } from './outbox';

interface Notice {
  type: NotificationType;
  title: string;
  body: string;
  roomId?: string | null;
  /** Its mail goes out only while this fault lasts. */
  faultKey?: string;
  /** The person whom the text names, unless that is whoever made the request. */
  names?: UserRow;
  /** The whole household unless given. */
  to?: 'owner' | { userId: string };
}

export async function notify(
  change: HomeChange,
  { to, faultKey, names = change.context.actor, ...notice }: Notice,
): Promise<void> {
  const { tx, home, now } = change;
  const recipients = (await loadMembers(tx, home.id))
    .filter(({ user, role }) => !to || (to === 'owner' ? role === to : user.id === to.userId))
    .map(({ user }) => user)
    .filter(({ mutedTypes }) => !mutedTypes.some((type) => type === notice.type));
  if (recipients.length === 0) return;

  const naming = namingOf(names, `${notice.title} ${notice.body}`);
  const stored = await tx
    .insert(notifications)
    .values(
      recipients.map(({ id }) => ({
        ...notice,
        ...naming,
        userId: id,
        homeId: home.id,
        createdAt: now,
      })),
    )
    .returning({ notificationId: notifications.id, userId: notifications.userId });
  for (const ids of stored) change.signal({ kind: 'notification', ...ids });

  const { mailed, mutable } = NOTIFICATION_KINDS[notice.type];
  if (!mailed) return;
  const wayOut = mutable ? ' You can turn it off under More, Notifications.' : '';
  const letters = recipients
    .filter(({ unmailedTypes }) => !unmailedTypes.some((type) => type === notice.type))
    .map(({ email }) => ({
      to: email,
      subject: `${home.name}: ${notice.title}`,
      heading: notice.title,
      paragraphs: [notice.body],
      footer: `You get this mail because you belong to ${home.name} in Roomtide.${wayOut}`,
    }));
  // A room that has been near freezing is worth a look even after it has thawed.
  await queueMail(change, letters, mailed === 'first' ? { urgent: true } : { faultKey });
}
