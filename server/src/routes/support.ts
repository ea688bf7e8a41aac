import type { supportRoutes } from '@roomtide/core/contract';
import type { Handlers } from './handler';

export const supportHandlers: Partial<Handlers<typeof supportRoutes>> = {};
