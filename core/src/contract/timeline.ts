import { z } from 'zod';
import { instantSchema, systemModeSchema } from './fields';

export const levelSchema = z.enum(['comfort', 'eco']);
export type Level = z.infer<typeof levelSchema>;

export const modeTypeSchema = z.enum(['home', 'away', 'party', 'holiday']);
export type ModeType = z.infer<typeof modeTypeSchema>;

export const holdKindSchema = z.enum(['nextSchedule', 'hours', 'boost']);

/** Why a target is what it is. `off`: the room may not heat or cool in this season. */
export const reasonSchema = z.enum([
  'off',
  'window',
  'hold',
  'holiday',
  'away',
  'party',
  'earlyStart',
  'warmOnTime',
  'comfort',
  'eco',
  'manual',
]);
export type Reason = z.infer<typeof reasonSchema>;

/** A target and its reason, from `at` until the next stretch. A null target is off. */
export interface Stretch {
  at: number;
  target: number | null;
  reason: Reason;
  /** The value that was asked for, where the room's limits changed it. */
  limitedFrom?: number;
}

const dayBlockSchema = z.object({
  start: z.string(),
  end: z.string(),
  level: levelSchema,
  /** A comfort block's own temperatures, in place of its schedule's. */
  comfortHeat: z.number().optional(),
  comfortCool: z.number().optional(),
});
export type DayBlock = z.infer<typeof dayBlockSchema>;
export const storedBlockSchema = z.object({ weekday: z.int(), ...dayBlockSchema.shape });

export const plannedStartSchema = z.object({
  startAt: instantSchema,
  /** The start of comfort or the homecoming that this is for. Ignored once there is none then. */
  comfortAt: instantSchema,
  reason: z.enum(['earlyStart', 'warmOnTime']),
  /** It can start no sooner, and the room is not expected to make it. */
  late: z.boolean().optional(),
  /** Its lead also serves that time of the following days, until they are planned themselves. */
  daily: z.boolean().optional(),
});
export type PlannedStart = z.infer<typeof plannedStartSchema>;

/** Everything that a room's targets are derived from. */
export const roomFactsSchema = z.object({
  timezone: z.string(),
  systemMode: systemModeSchema,
  minTarget: z.number(),
  maxTarget: z.number(),
  allowHeating: z.boolean(),
  allowCooling: z.boolean(),
  schedule: z
    .object({
      comfortHeat: z.number(),
      ecoHeat: z.number(),
      comfortCool: z.number(),
      ecoCool: z.number(),
      blocks: z.array(storedBlockSchema),
      /**
       * On the local dates `from` to `to`, both included, these blocks replace those that start on
       * the weekday. One that ends before its start runs overnight; one with a weekday, only then.
       */
      exceptions: z.array(
        z.object({
          from: z.string(),
          to: z.string(),
          blocks: z.array(dayBlockSchema.extend({ weekday: z.int().optional() })),
        }),
      ),
    })
    .nullable(),
  /** Applies while the room has no schedule. */
  manualTarget: z.number(),
  /** The active mode and booked ones. Each cancels the one before when it starts. */
  modes: z.array(
    z.object({
      type: modeTypeSchema,
      startAt: instantSchema,
      endAt: instantSchema.nullable(),
      setbackTemp: z.number().nullable(),
      /** "Warm when we're back": the rooms are ready by its end. */
      warmOnReturn: z.boolean().optional(),
    }),
  ),
  hold: z
    .object({
      temp: z.number(),
      until: instantSchema,
      kind: holdKindSchema.optional(),
      setAt: instantSchema.optional(),
    })
    .nullable(),
  windowOpenUntil: instantSchema.nullable(),
  /** The earlier of the two starts applies, never their sum. */
  earlyStart: z.object({
    coldLeadMinutes: z.int(),
    /** The cold-weather lead applies to comfort that is scheduled to start before this. */
    coldLeadUntil: instantSchema,
    /** Starts fixed for single comfort periods: learned ones, and ones that have begun. */
    planned: z.array(plannedStartSchema),
  }),
});
export type RoomFacts = z.infer<typeof roomFactsSchema>;
export type EarlyStart = RoomFacts['earlyStart'];
export type ScheduleFacts = NonNullable<RoomFacts['schedule']>;
export type ScheduleBlock = ScheduleFacts['blocks'][number];
