import type { weatherRoutes } from '@roomtide/core/contract';
import type { Handlers } from './handler';

export const weatherHandlers: Partial<Handlers<typeof weatherRoutes>> = {};
