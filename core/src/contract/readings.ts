import { defineRoutes } from './route';

export const readingRoutes = defineRoutes({});
