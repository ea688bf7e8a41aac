import { z } from 'zod';
import { defineRoutes } from './route';

/** What a room shows about its windows and its heating alerts, beside `windowOpen`. */
export const roomWatchSchema = z.object({
  windowSuspected: z.boolean(),
  notWarming: z.boolean(),
  frost: z.boolean(),
});
export type RoomWatch = z.infer<typeof roomWatchSchema>;

export const windowRoutes = defineRoutes({});
