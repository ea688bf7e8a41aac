import { z } from 'zod';
import { deviceIdSchema, deviceStatusSchema, MAX_FOUND_DEVICES } from './devices';
import {
  activeStateSchema,
  channelNumberSchema,
  idSchema,
  instantSchema,
  systemModeSchema,
} from './fields';
import { LIMITS } from './limits';
import { echoedReasonSchema } from './station-plan';
import { episodeSchema } from './windows';

/** Why a room gets no heat or cold although its target alone would give it some. */
export const restraintSchema = z.enum([
  /** It will stay comfortable until its target drops. */
  'coasting',
  /** The coming sun will do the work. */
  'sun',
  /** A cooled floor would sweat. */
  'humid',
  /** Its valve is opening, or the boiler is resting. */
  'boiler',
]);
export type Restraint = z.infer<typeof restraintSchema>;

export const roomSampleSchema = z.object({
  roomId: idSchema,
  temp: z.number().nullable(),
  /** When `temp` was measured. It moves only with a new measurement. */
  measuredAt: instantSchema.nullable(),
  /** How long after that the same was last measured again. */
  heldFor: z.number().min(0).optional(),
  /** The device that `temp` is from, and what was added to its reading. */
  thermometer: deviceIdSchema.nullish(),
  offset: z.number().optional(),
  /** With a new `temp`: how the room's model had it moving, in °C an hour, from what its valves did. */
  expectedRate: z.number().min(-1000).max(1000).optional().catch(undefined),
  /** Thermometers of the room that still talk, and cannot be believed. */
  distrusted: z.array(deviceIdSchema).max(LIMITS.devicesPerHome).optional(),
  humidity: z.number().nullable(),
  /** Null without a working contact. */
  contactOpen: z.boolean().nullable(),
  /** The room has thermometers, and none gives a temperature. */
  sensorLost: z.boolean(),
  batteryLow: z.boolean(),
  /** No device of the room measures temperature. */
  noSensor: z.boolean().optional(),
  /** No device of the room can heat it, or cool it in that season. */
  noValve: z.boolean().optional(),
  target: z.number().min(LIMITS.minTarget).max(LIMITS.maxTarget).nullable(),
  reason: echoedReasonSchema,
  /** Whether the regulator calls for heat or cold. Protocol 1 tells only that, as `state`. */
  wanted: z.boolean().optional(),
  restraint: restraintSchema.optional().catch(undefined),
  /** What is really happening, by the word of the room's devices and the boiler. Null is unknown. */
  state: activeStateSchema.nullable(),
  /** How long the room has heated or cooled since the previous report, ending at this one. */
  activeSeconds: z.int().min(0).max(3600).nullable(),
  /** A device could not tell, so those two are inferred. So it always is in protocol 1. */
  estimated: z.boolean().default(true),
  /** How far the valves were open during `activeSeconds`, where they say so. */
  opening: z.number().min(0).max(1).optional(),
  /** The station's own pause for a window: while it lasts, and whenever it changes afterwards. */
  pause: episodeSchema.optional().catch(undefined),
  /** Present once, when a person turned a wall dial to this value. */
  dial: z.number().optional(),
  /** When that was, if not at this report. */
  dialAt: instantSchema.optional(),
});
export type RoomSample = z.infer<typeof roomSampleSchema>;

export const channelStatusSchema = z.object({
  number: channelNumberSchema,
  online: z.boolean(),
  batteryLow: z.boolean(),
  signalPct: z.int().min(0).max(100),
  lastSeen: instantSchema.nullable(),
});
export type ChannelStatus = z.infer<typeof channelStatusSchema>;

/** `waiting`: a room calls, and its valve is opening or the boiler is resting. */
export const boilerStateSchema = z.enum(['off', 'waiting', 'running', 'unknown']);
export type BoilerState = z.infer<typeof boilerStateSchema>;

export const reportSchema = z.object({
  seq: z.int().min(1),
  at: instantSchema,
  systemMode: systemModeSchema,
  rooms: z.array(roomSampleSchema).max(LIMITS.roomsPerHome),
  /** Absent where the house has no relay for a boiler or pump. */
  boiler: boilerStateSchema.optional().catch('unknown'),
  /** By the house's own sensor, while it has one that works. */
  outdoor: z.number().optional(),
  /** Every usable device, placed or not. It is no history, so only the newest report has it. */
  devices: z.array(deviceStatusSchema).max(MAX_FOUND_DEVICES).optional(),
  /** What protocol 1 sends in place of `devices`. */
  channels: z.array(channelStatusSchema).max(LIMITS.channelsPerHome).default([]),
});
export type Report = z.infer<typeof reportSchema>;
