import type { Routes } from '@roomtide/core/contract';
import type { Handlers } from './handler';
import { accountHandlers } from './account';
import { authHandlers } from './auth';
import { costHandlers } from './costs';
import { faultHandlers } from './faults';
import { geofenceHandlers } from './geofence';
import { homeHandlers } from './homes';
import { householdHandlers } from './household';
import { insightHandlers } from './insights';
import { installerHandlers } from './installer';
import { modeHandlers } from './modes';
import { notificationHandlers } from './notifications';
import { readingHandlers } from './readings';
import { roomHandlers } from './rooms';
import { scheduleHandlers } from './schedules';
import { setupHandlers } from './setup';
import { supportHandlers } from './support';
import { voiceHandlers } from './voice';
import { weatherHandlers } from './weather';
import { windowHandlers } from './windows';

export const handlers: Handlers<Routes> = {
  ...accountHandlers,
  ...authHandlers,
  ...costHandlers,
  ...faultHandlers,
  ...geofenceHandlers,
  ...homeHandlers,
  ...householdHandlers,
  ...insightHandlers,
  ...installerHandlers,
  ...modeHandlers,
  ...notificationHandlers,
  ...readingHandlers,
  ...roomHandlers,
  ...scheduleHandlers,
  ...setupHandlers,
  ...supportHandlers,
  ...voiceHandlers,
  ...weatherHandlers,
  ...windowHandlers,
};
