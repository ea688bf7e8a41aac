import { defineRoutes } from './route';

export const voiceRoutes = defineRoutes({});
