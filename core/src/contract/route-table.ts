import { accountRoutes } from './account';
import { authRoutes } from './auth';
import { costRoutes } from './costs';
import { faultRoutes } from './faults';
import { geofenceRoutes } from './geofence';
import { homeRoutes } from './homes';
import { householdRoutes } from './household';
import { insightRoutes } from './insights';
import { installerRoutes } from './installer';
import { modeRoutes } from './modes';
import { notificationRoutes } from './notifications';
import { readingRoutes } from './readings';
import { roomRoutes } from './rooms';
import { scheduleRoutes } from './schedules';
import { setupRoutes } from './setup';
import { supportRoutes } from './support';
import { voiceRoutes } from './voice';
import { weatherRoutes } from './weather';
import { windowRoutes } from './windows';

/** Every route of the API, by name. */
export const routes = {
  ...accountRoutes,
  ...authRoutes,
  ...costRoutes,
  ...faultRoutes,
  ...geofenceRoutes,
  ...homeRoutes,
  ...householdRoutes,
  ...insightRoutes,
  ...installerRoutes,
  ...modeRoutes,
  ...notificationRoutes,
  ...readingRoutes,
  ...roomRoutes,
  ...scheduleRoutes,
  ...setupRoutes,
  ...supportRoutes,
  ...voiceRoutes,
  ...weatherRoutes,
  ...windowRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
