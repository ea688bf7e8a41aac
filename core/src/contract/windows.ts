import { z } from 'zod';
import { dateTimeSchema } from './fields';
import { defineRoutes } from './route';

/** `drop` is the five-minute rule, `drift` the second detector, `airing` a tap on "Air the room". */
const episodeCauseSchema = z.enum(['drop', 'drift', 'contact', 'airing']);
export type EpisodeCause = z.infer<typeof episodeCauseSchema>;

/** `turnedBack`: the temperature did. `closed`: the contact did. `dismissed`: "Not a window". */
const episodeEndingSchema = z.enum(['turnedBack', 'closed', 'timeUp', 'resumed', 'dismissed']);
export type EpisodeEnding = z.infer<typeof episodeEndingSchema>;

const runningEpisodeSchema = z.object({
  startAt: dateTimeSchema,
  cause: episodeCauseSchema,
  /** What raised it, where temperature did. A fall is a negative `change`. */
  seen: z
    .object({ at: dateTimeSchema, change: z.number(), minutes: z.int(), humidity: z.boolean() })
    .nullable(),
  until: dateTimeSchema,
  /** What ends it: the contact closing, the temperature turning back or `until`, or `until` alone. */
  endsBy: z.enum(['contact', 'warming', 'cooling', 'time']),
});
export type RunningEpisode = z.infer<typeof runningEpisodeSchema>;

/** What a room shows about its windows and its heating alerts, beside `windowOpen`. */
export const roomWatchSchema = z.object({
  windowSuspected: z.boolean(),
  notWarming: z.boolean(),
  frost: z.boolean(),
  /** Present while a window is open or suspected. */
  episode: runningEpisodeSchema.optional(),
});
export type RoomWatch = z.infer<typeof roomWatchSchema>;

export const windowRoutes = defineRoutes({});
