import { defineRoutes } from './route';

export const weatherRoutes = defineRoutes({});
