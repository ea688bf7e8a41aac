import { defineRoutes } from './route';

export const installerRoutes = defineRoutes({});
