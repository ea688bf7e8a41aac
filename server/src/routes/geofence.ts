import type { geofenceRoutes } from '@roomtide/core/contract';
import type { Handlers } from './handler';

export const geofenceHandlers: Partial<Handlers<typeof geofenceRoutes>> = {};
