import { defineRoutes } from './route';

export const supportRoutes = defineRoutes({});
