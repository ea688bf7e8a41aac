import { accountScreens } from '../screens/account/screens';
import { geofenceScreens } from '../screens/geofence/screens';
import { roomScreens } from '../screens/room/screens';
import { householdScreens } from '../screens/household/screens';
import { insightScreens } from '../screens/insights/screens';
import { installerScreens } from '../screens/installer/screens';
import { notificationScreens } from '../screens/notifications/screens';
import { scheduleScreens } from '../screens/schedules/screens';
import { settingsScreens } from '../screens/settings/screens';
import { setupScreens } from '../screens/setup/screens';
import { statisticsScreens } from '../screens/statistics/screens';
import { supportScreens } from '../screens/support/screens';
import { voiceScreens } from '../screens/voice/screens';
import { weatherScreens } from '../screens/weather/screens';
import { windowScreens } from '../screens/windows/screens';

export const stackScreens = {
  ...accountScreens,
  ...geofenceScreens,
  ...roomScreens,
  ...householdScreens,
  ...insightScreens,
  ...installerScreens,
  ...notificationScreens,
  ...scheduleScreens,
  ...settingsScreens,
  ...setupScreens,
  ...statisticsScreens,
  ...supportScreens,
  ...voiceScreens,
  ...weatherScreens,
  ...windowScreens,
};
