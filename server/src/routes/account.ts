import type { accountRoutes } from '@roomtide/core/contract';
import type { Handlers } from './handler';

export const accountHandlers: Partial<Handlers<typeof accountRoutes>> = {};
