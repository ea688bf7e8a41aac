import type { scheduleRoutes } from '@roomtide/core/contract';
import type { Handlers } from './handler';

export const scheduleHandlers: Partial<Handlers<typeof scheduleRoutes>> = {};
