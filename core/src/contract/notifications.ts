import { z } from 'zod';
import { dateTimeSchema, doneSchema, idSchema } from './fields';
import { mailedTypeSchema, mutableTypeSchema, notificationTypeSchema } from './notification-kinds';
import { defineRoutes } from './route';

export * from './notification-kinds';

export const notificationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  /** Null for word that the user no longer has a home. */
  homeId: idSchema.nullable(),
  roomId: idSchema.nullable(),
  type: notificationTypeSchema,
  title: z.string(),
  body: z.string(),
  createdAt: dateTimeSchema,
  read: z.boolean(),
});
export type Notification = z.infer<typeof notificationSchema>;

const notificationPageSchema = z.object({
  items: z.array(notificationSchema),
  /** Pass as `before` for the next page. */
  nextCursor: z.int().nullable(),
});
export type NotificationPage = z.infer<typeof notificationPageSchema>;

const notificationSettingsSchema = z.record(mutableTypeSchema, z.boolean().default(true));
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

const mailSettingsSchema = z.record(mailedTypeSchema, z.boolean());

export const notificationRoutes = defineRoutes({
  listNotifications: {
    method: 'get',
    path: '/notifications',
    access: 'signedIn',
    summary: 'A page of the inbox, newest first',
    query: z.object({
      before: z.coerce.number<number>().int().min(1).optional(),
      limit: z.coerce.number<number>().int().min(1).max(200).default(50),
    }),
    response: notificationPageSchema,
  },
  countUnread: {
    method: 'get',
    path: '/notifications/unread',
    access: 'signedIn',
    summary: 'How many notifications are unread',
    response: z.object({ count: z.int() }),
  },
  markRead: {
    method: 'post',
    path: '/notifications/read',
    access: 'signedIn',
    summary: 'Mark one notification as read, or all without an id',
    body: z.object({ id: idSchema.optional() }),
    creates: false,
    response: doneSchema,
  },
  deleteNotification: {
    method: 'delete',
    path: '/notifications/:id',
    access: 'signedIn',
    summary: 'Delete a notification',
    response: doneSchema,
  },
  restoreNotification: {
    method: 'post',
    path: '/notifications/:id/restore',
    access: 'signedIn',
    summary: 'Bring back a notification that was deleted in the last few minutes',
    creates: false,
    response: doneSchema,
  },
  getNotificationSettings: {
    method: 'get',
    path: '/me/notification-settings',
    access: 'signedIn',
    summary: 'Which types the user gets',
    response: notificationSettingsSchema,
  },
  setNotificationSetting: {
    method: 'patch',
    path: '/me/notification-settings',
    access: 'signedIn',
    summary: 'Turn one type on or off',
    body: z.object({ type: mutableTypeSchema, enabled: z.boolean() }),
    response: notificationSettingsSchema,
  },
  getMailSettings: {
    method: 'get',
    path: '/me/mail-settings',
    access: 'signedIn',
    summary: 'Which of the types that the user gets also come by e-mail',
    response: mailSettingsSchema,
  },
  setMailSetting: {
    method: 'patch',
    path: '/me/mail-settings',
    access: 'signedIn',
    summary: 'Turn the e-mail of one type on or off',
    body: z.object({ type: mailedTypeSchema, enabled: z.boolean() }),
    response: mailSettingsSchema,
  },
});
