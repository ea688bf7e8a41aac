import { defineRoutes } from './route';

export const householdRoutes = defineRoutes({});
