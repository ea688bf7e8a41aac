import type { windowRoutes } from '@roomtide/core/contract';
import type { Handlers } from './handler';

export const windowHandlers: Partial<Handlers<typeof windowRoutes>> = {};
