import {
  mailedTypeSchema,
  mutableTypeSchema,
  type notificationRoutes,
} from '@roomtide/core/contract';
import { changeUser } from '../foundation/change-user';
import { countUnread, loadInboxPage, markRead, setDeleted } from '../services/notifications/inbox';
import { setSwitch, switchesOf } from '../services/notifications/settings';
import { done, type Handlers } from './handler';

export const notificationHandlers: Handlers<typeof notificationRoutes> = {
  listNotifications: ({ db }, { user, query }) => loadInboxPage(db, user.id, query),
  countUnread: async ({ db }, { user }) => ({ count: await countUnread(db, user.id) }),
  markRead: ({ db }, { user, body }) =>
    done(changeUser(db, user.id, (tx) => markRead(tx, user.id, body.id))),
  deleteNotification: ({ db, clock }, { user, params }) =>
    done(changeUser(db, user.id, (tx) => setDeleted(tx, user.id, params.id, clock.now()))),
  restoreNotification: ({ db }, { user, params }) =>
    done(changeUser(db, user.id, (tx) => setDeleted(tx, user.id, params.id, null))),
  getNotificationSettings: (_context, { user }) =>
    switchesOf(mutableTypeSchema.options, user.mutedTypes),
  setNotificationSetting: async ({ db }, { user, body }) =>
    switchesOf(mutableTypeSchema.options, await setSwitch(db, user.id, 'mutedTypes', body)),
  getMailSettings: (_context, { user }) => switchesOf(mailedTypeSchema.options, user.unmailedTypes),
  setMailSetting: async ({ db }, { user, body }) =>
    switchesOf(mailedTypeSchema.options, await setSwitch(db, user.id, 'unmailedTypes', body)),
};
