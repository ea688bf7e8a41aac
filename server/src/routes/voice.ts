import type { voiceRoutes } from '@roomtide/core/contract';
import type { Handlers } from './handler';

export const voiceHandlers: Partial<Handlers<typeof voiceRoutes>> = {};
