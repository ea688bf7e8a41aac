import type { installerRoutes } from '@roomtide/core/contract';
import type { Handlers } from './handler';

export const installerHandlers: Partial<Handlers<typeof installerRoutes>> = {};
