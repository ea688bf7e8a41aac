import type { ScreenList } from '../../navigation/types';

export type NotificationParams = { Notifications: undefined };

export const notificationScreens: ScreenList<NotificationParams> = {};
