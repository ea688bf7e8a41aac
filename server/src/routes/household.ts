import type { householdRoutes } from '@roomtide/core/contract';
import type { Handlers } from './handler';

export const householdHandlers: Partial<Handlers<typeof householdRoutes>> = {};
