import { z } from 'zod';
import { dateTimeSchema, doneSchema, instantSchema } from './fields';
import { defineRoutes } from './route';

/** `drop` is the five-minute rule, `drift` the second detector, `airing` a tap on "Air the room". */
export const episodeCauseSchema = z.enum(['drop', 'drift', 'contact', 'airing']);
export type EpisodeCause = z.infer<typeof episodeCauseSchema>;

/** `turnedBack`: the temperature did. `closed`: the contact did. `dismissed`: "Not a window". */
export const episodeEndingSchema = z.enum([
  'turnedBack',
  'closed',
  'timeUp',
  'resumed',
  'dismissed',
]);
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

const windowEpisodeSchema = z.object({
  startAt: dateTimeSchema,
  /** Null while it lasts. */
  endAt: dateTimeSchema.nullable(),
  cause: episodeCauseSchema,
  ending: episodeEndingSchema.nullable(),
  /** False where the window was only suspected, and the room went on heating or cooling. */
  paused: z.boolean(),
  /** The furthest that the temperature moved: negative where the room lost warmth. */
  change: z.number().nullable(),
  /** From `endAt` until the room was back. Null if that has not been seen. */
  recoveryMinutes: z.int().nullable(),
});
export type WindowEpisode = z.infer<typeof windowEpisodeSchema>;

const windowSettingsSchema = z.object({
  /** Whether "Window may be open" pauses the room by itself. */
  autoPause: z.boolean(),
  /** "Not a window" has made the second detector more careful here. */
  careful: z.boolean(),
});
export type WindowSettings = z.infer<typeof windowSettingsSchema>;

const instantParam = z.coerce.number<number>().pipe(instantSchema);
const PAUSE_RANGE = 'A pause lasts 5 minutes to 4 hours';

export const windowRoutes = defineRoutes({
  pauseRoom: {
    method: 'put',
    path: '/rooms/:id/window/pause',
    access: 'household',
    summary: 'Pause the room for a time, as if its window were open',
    body: z.object({ minutes: z.int(PAUSE_RANGE).min(5, PAUSE_RANGE).max(240, PAUSE_RANGE) }),
    response: doneSchema,
  },
  resumeRoom: {
    method: 'delete',
    path: '/rooms/:id/window/pause',
    access: 'household',
    summary: 'End the pause. Refused while a window contact is open',
    response: doneSchema,
  },
  dismissWindow: {
    method: 'post',
    path: '/rooms/:id/window/dismiss',
    access: 'household',
    summary: '"Not a window": end the episode, and be slower to suspect one in this room',
    response: doneSchema,
  },
  getWindowSettings: {
    method: 'get',
    path: '/rooms/:id/window/settings',
    access: 'household',
    summary: 'How the room treats a suspected window',
    response: windowSettingsSchema,
  },
  setWindowSettings: {
    method: 'patch',
    path: '/rooms/:id/window/settings',
    access: 'owner',
    summary: 'Switch the automatic pause, or forget every "Not a window"',
    body: z.object({ autoPause: z.boolean().optional(), careful: z.literal(false).optional() }),
    response: windowSettingsSchema,
  },
  listWindowEpisodes: {
    method: 'get',
    path: '/rooms/:id/window/episodes',
    access: 'household',
    summary: 'A page of the episodes that began before a time, newest first',
    query: z.object({
      before: instantParam.optional(),
      limit: z.coerce.number<number>().int().min(1).max(200).default(30),
    }),
    response: z.object({
      items: z.array(windowEpisodeSchema),
      /** Pass as `before` for the next page. */
      nextCursor: instantSchema.nullable(),
    }),
  },
  getWindowCurve: {
    method: 'get',
    path: '/rooms/:id/window/curve',
    access: 'household',
    summary: 'The temperature around the episode that began at a time',
    query: z.object({ startAt: instantParam }),
    response: z.object({
      from: instantSchema,
      to: instantSchema,
      /** A null value marks a gap. */
      points: z.array(z.object({ at: instantSchema, value: z.number().nullable() })),
    }),
  },
});
