import type { ScreenList } from '../../navigation/types';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { NotificationsScreen } from './NotificationsScreen';

export type NotificationParams = { Notifications: undefined; NotificationSettings: undefined };

export const notificationScreens: ScreenList<NotificationParams> = {
  Notifications: NotificationsScreen,
  NotificationSettings: NotificationSettingsScreen,
};
