import { z } from 'zod';
import {
  activeStateSchema,
  channelNumberSchema,
  channelTypeSchema,
  idSchema,
  instantSchema,
  serialSchema,
  systemModeSchema,
} from './fields';
import { LIMITS } from './limits';
import { reasonSchema } from './timeline';

export const STATION_SOCKET_PATH = '/station';
export const MAX_REPORTS_PER_MESSAGE = 40;

/** `[at, target, reason]`. The station only echoes the reason, so that history says what really ran. */
const segmentSchema = z.tuple([instantSchema, z.number().nullable(), reasonSchema]);
export type Segment = z.infer<typeof segmentSchema>;

const roomProgramSchema = z.object({
  /** In order. The first also covers the time before it. */
  segments: z.array(segmentSchema).min(1),
  fallbackFrom: instantSchema,
  /** Repeats from `fallbackFrom`; its times are offsets into the week, the first being 0. */
  fallbackWeek: z.array(segmentSchema).min(1),
});
export type RoomProgram = z.infer<typeof roomProgramSchema>;

const roomPlanSchema = roomProgramSchema.extend({
  roomId: idSchema,
  channels: z.array(channelNumberSchema),
  /** For clamping a turn of a wall dial. */
  minTarget: z.number(),
  maxTarget: z.number(),
});
export type RoomPlan = z.infer<typeof roomPlanSchema>;

export const planSchema = z.object({
  version: z.int().min(1),
  /** The last report taken into account. A dial turn reported later still stands over this plan. */
  afterSeq: z.int().min(0),
  systemMode: systemModeSchema,
  rooms: z.array(roomPlanSchema),
});
export type Plan = z.infer<typeof planSchema>;

const roomSampleSchema = z.object({
  roomId: idSchema,
  temp: z.number().nullable(),
  /** When `temp` was measured, which for a sleeping sensor is before the report. */
  measuredAt: instantSchema.nullable(),
  humidity: z.number().nullable(),
  /** Null without a working contact. */
  contactOpen: z.boolean().nullable(),
  sensorLost: z.boolean(),
  batteryLow: z.boolean(),
  target: z.number().min(LIMITS.minTarget).max(LIMITS.maxTarget).nullable(),
  reason: reasonSchema,
  state: activeStateSchema,
  /** How long the room has heated or cooled since the previous report, ending at this one. */
  activeSeconds: z.int().min(0).max(3600),
  /** Present once, when a person turned a wall dial to this value. */
  dial: z.number().optional(),
});
export type RoomSample = z.infer<typeof roomSampleSchema>;

const channelStatusSchema = z.object({
  number: channelNumberSchema,
  online: z.boolean(),
  batteryLow: z.boolean(),
  signalPct: z.int().min(0).max(100),
  lastSeen: instantSchema.nullable(),
});
export type ChannelStatus = z.infer<typeof channelStatusSchema>;

export const reportSchema = z.object({
  seq: z.int().min(1),
  at: instantSchema,
  systemMode: systemModeSchema,
  rooms: z.array(roomSampleSchema).max(LIMITS.roomsPerHome),
  channels: z.array(channelStatusSchema).max(LIMITS.channelsPerHome),
});
export type Report = z.infer<typeof reportSchema>;

const wiredChannelSchema = z.object({
  number: channelNumberSchema,
  type: channelTypeSchema,
  /** Channels with the same number start out in one room; null starts unassigned. */
  room: z.int().min(1).max(LIMITS.roomsPerHome).nullable(),
});
export type WiredChannel = z.infer<typeof wiredChannelSchema>;

const helloSchema = z.object({
  type: z.literal('hello'),
  serial: serialSchema,
  secret: z.string().max(200),
  /** Names the run of sequence numbers. A station that lost its disk starts a new one. */
  logId: idSchema,
  /** The plan on the station's disk, or 0. */
  planVersion: z
    .int()
    .min(0)
    .max(2 ** 48),
  channels: z
    .array(wiredChannelSchema)
    .refine(
      (channels) => new Set(channels.map(({ number }) => number)).size === channels.length,
      'Each channel is named once',
    ),
});
export type Hello = z.infer<typeof helloSchema>;

export const stationMessageSchema = z.discriminatedUnion('type', [
  helloSchema,
  /** Oldest first, and one message at a time: the next follows `reports.ack`. */
  z.object({
    type: z.literal('reports'),
    reports: z.array(reportSchema).min(1).max(MAX_REPORTS_PER_MESSAGE),
  }),
  /** Sent once the plan is on disk and in force. */
  z.object({ type: z.literal('plan.ack'), version: z.int().min(1) }),
]);
export type StationMessage = z.infer<typeof stationMessageSchema>;

export const serverMessageSchema = z.discriminatedUnion('type', [
  /** Answers `hello`. Reports up to `lastSeq` are stored already. */
  z.object({ type: z.literal('welcome'), now: instantSchema, lastSeq: z.int().min(0) }),
  z.object({ type: z.literal('plan'), plan: planSchema }),
  z.object({ type: z.literal('reports.ack'), seq: z.int().min(0) }),
  z.object({ type: z.literal('server.time'), now: instantSchema }),
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;
