import type { insightRoutes } from '@roomtide/core/contract';
import type { Handlers } from './handler';

export const insightHandlers: Partial<Handlers<typeof insightRoutes>> = {};
