import type { notificationRoutes } from '@roomtide/core/contract';
import { changeUser } from '../foundation/change-user';
import {
  countUnread,
  deleteNotification,
  loadInboxPage,
  markRead,
} from '../services/notifications/inbox';
import { notificationSettings, setNotificationType } from '../services/notifications/settings';
import { done, type Handlers } from './handler';

export const notificationHandlers: Handlers<typeof notificationRoutes> = {
  listNotifications: ({ db }, { user, query }) => loadInboxPage(db, user.id, query),
  countUnread: async ({ db }, { user }) => ({ count: await countUnread(db, user.id) }),
  markRead: ({ db }, { user, body }) =>
    done(changeUser(db, user.id, (tx) => markRead(tx, user.id, body.id))),
  deleteNotification: ({ db }, { user, params }) =>
    done(changeUser(db, user.id, (tx) => deleteNotification(tx, user.id, params.id))),
  getNotificationSettings: (_context, { user }) => notificationSettings(user.mutedTypes),
  setNotificationSetting: ({ db }, { user, body }) =>
    setNotificationType(db, user.id, body.type, body.enabled),
};
