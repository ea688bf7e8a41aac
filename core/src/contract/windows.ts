import { z } from 'zod';
import { dateTimeSchema, doneSchema, instantSchema } from './fields';
import { defineRoutes } from './route';

export const windowSensitivitySchema = z.enum(['low', 'medium', 'high']);
export type WindowSensitivity = z.infer<typeof windowSensitivitySchema>;

/** `drop` is the five-minute rule, `drift` the second detector, `airing` a tap on "Air the room". */
const episodeCauseSchema = z.enum(['drop', 'drift', 'contact', 'airing']);
export type EpisodeCause = z.infer<typeof episodeCauseSchema>;

/** `turnedBack`: the temperature did. `closed`: the contact did. `dismissed`: "Not a window". */
const episodeEndingSchema = z.enum(['turnedBack', 'closed', 'timeUp', 'resumed', 'dismissed']);
export type EpisodeEnding = z.infer<typeof episodeEndingSchema>;

const hundredthsSchema = z.int().min(-30_000).max(30_000);

/** One opening of a window, seen or suspected. Temperatures are hundredths of a degree. */
export const episodeSchema = z.object({
  /** Names the episode within its room. */
  startAt: instantSchema,
  cause: episodeCauseSchema,
  /** −1 where outside air cools the room, 1 where it warms it. */
  direction: z.literal([-1, 1]),
  /** What raised it, where temperature did. */
  seen: z
    .object({
      at: instantSchema,
      temp: hundredthsSchema,
      change: hundredthsSchema,
      minutes: z.number(),
      humidity: z.boolean(),
    })
    .nullable(),
  startTemp: hundredthsSchema.nullable(),
  /** The furthest that the room moved in `direction`. */
  worstTemp: hundredthsSchema.nullable(),
  /** Null while the window is only suspected. */
  pausedAt: instantSchema.nullable(),
  /** Someone chose `until`, so temperature does not end it. */
  timed: z.boolean(),
  until: instantSchema,
  endAt: instantSchema.nullable(),
  ending: episodeEndingSchema.nullable(),
  recoveredAt: instantSchema.nullable(),
});
export type Episode = z.infer<typeof episodeSchema>;

/** What a person last said of a room's window: "Air the room" or "Keep paused", "Resume now", "Not a window". */
export const windowTapSchema = z.union([
  z.object({ at: instantSchema, minutes: z.number() }),
  z.object({ at: instantSchema, ending: episodeEndingSchema.extract(['resumed', 'dismissed']) }),
]);
export type WindowTap = z.infer<typeof windowTapSchema>;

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
  /** The last episode ran out at `since`, and the room is still `change` degrees from where it began. */
  leftOpen: z.object({ since: dateTimeSchema, change: z.number() }).optional(),
  /** A working contact ends any pause when it closes. */
  hasContact: z.boolean().optional(),
  /** While the room is paused, the target that it would otherwise have. */
  unpausedTarget: z.number().nullish(),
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
    summary:
      'End the pause, or say that the window is closed. Refused while a window contact is open',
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
