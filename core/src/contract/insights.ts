import { defineRoutes } from './route';

export const insightRoutes = defineRoutes({});
