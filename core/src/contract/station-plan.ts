import { z } from 'zod';
import { deviceIdSchema } from './devices';
import { channelNumberSchema, idSchema, instantSchema, systemModeSchema } from './fields';
import type { Reason } from './timeline';
import { windowSensitivitySchema, windowTapSchema } from './windows';

/** A station only echoes a reason, so it also takes one that is newer than its own program. */
export const echoedReasonSchema = z.custom<Reason>(
  (reason) => typeof reason === 'string' && reason.length <= 40,
);

/** `[at, target, reason]`. */
const segmentSchema = z.tuple([instantSchema, z.number().nullable(), echoedReasonSchema]);
export type Segment = z.infer<typeof segmentSchema>;

const roomProgramSchema = z.object({
  /** In order. The first also covers the time before it. */
  segments: z.array(segmentSchema).min(1),
  fallbackFrom: instantSchema,
  /** Repeats from `fallbackFrom`; its times are offsets into the week, the first being 0. */
  fallbackWeek: z.array(segmentSchema).min(1),
  /** The schedule's changes that a hold or a mode hides in `segments`. A dial's turn ends at one. */
  turnEnds: z.array(instantSchema).optional(),
  /** What runs in place of the hold's segments once a dial's turn has replaced that hold. */
  beneathHold: z.array(segmentSchema).optional(),
});
export type RoomProgram = z.infer<typeof roomProgramSchema>;

export const emitterSchema = z.enum(['radiator', 'floor']);
export type Emitter = z.infer<typeof emitterSchema>;

/** From this humidity on a cooled floor would sweat. */
export const DEFAULT_HUMIDITY_LIMIT = 75;

const roomPlanSchema = roomProgramSchema.extend({
  roomId: idSchema,
  channels: z.array(channelNumberSchema),
  /** For clamping a turn of a wall dial. */
  minTarget: z.number(),
  maxTarget: z.number(),
  emitter: emitterSchema.nullish().catch(null),
  /** Left as it is on each device unless given. */
  childLock: z.boolean().optional(),
  humidityLimit: z.number().optional(),
  /** Lets the station pause the room by itself. Without it nothing could lift such a pause. */
  window: z
    .object({ sensitivity: windowSensitivitySchema, tap: windowTapSchema.nullable().catch(null) })
    .optional(),
  /** The program holds a command that is not committed. From `at` on, this one runs instead. */
  unlessCommitted: roomProgramSchema.extend({ at: instantSchema }).optional(),
});
export type RoomPlan = z.infer<typeof roomPlanSchema>;

export const DEFAULT_WINDOW_PLAN: RoomPlan['window'] = { sensitivity: 'medium', tap: null };

const placedDeviceSchema = z.object({
  id: deviceIdSchema,
  /** A channel's number, or what it does for the whole house. */
  place: z.union([channelNumberSchema, z.enum(['boiler', 'outdoor'])]),
  /** Added to its temperature. */
  offset: z.number().optional(),
  /** For a relay whose actuator shuts when powered. */
  normallyOpen: z.boolean().optional(),
  /** For a thermostat: it switches nothing itself. So it is, unless told, beside a valve or relay. */
  dialOnly: z.boolean().optional(),
});
export type PlacedDevice = z.infer<typeof placedDeviceSchema>;

export const planSchema = z.object({
  /** Grows by a random step, so that no two plans share one, even across a restored backup. */
  version: z.int().min(1),
  /** The last report taken into account. A dial turn reported later still stands over this plan. */
  afterSeq: z.int().min(0),
  systemMode: systemModeSchema,
  rooms: z.array(roomPlanSchema),
  /** The only devices that are driven. Without it, the settings file's channels place them. */
  layout: z.array(placedDeviceSchema).optional(),
  /** The hourly forecast, oldest first. */
  outlook: z
    .array(z.object({ at: instantSchema, tempC: z.number(), sunWm2: z.number().optional() }))
    .optional(),
  /** The network is to be open to new devices until then. */
  pairingUntil: instantSchema.nullish(),
  /** Devices to take off the network. */
  removeDevices: z.array(deviceIdSchema).optional(),
  /** An actuator to open for a moment, without the boiler, so that a person can tell which it is. */
  test: z.object({ deviceId: deviceIdSchema, until: instantSchema }).nullish(),
});
export type Plan = z.infer<typeof planSchema>;
