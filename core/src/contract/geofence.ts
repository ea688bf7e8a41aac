import { defineRoutes } from './route';

export const geofenceRoutes = defineRoutes({});
