import type { readingRoutes } from '@roomtide/core/contract';
import type { Handlers } from './handler';

export const readingHandlers: Partial<Handlers<typeof readingRoutes>> = {};
