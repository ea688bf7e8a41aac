import { z } from 'zod';
import { foundDeviceSchema, MAX_FOUND_DEVICES } from './devices';
import {
  channelNumberSchema,
  channelTypeSchema,
  idSchema,
  instantSchema,
  serialSchema,
  wiredRoomSchema,
} from './fields';
import { planSchema } from './station-plan';
import { reportSchema } from './station-report';

export const STATION_SOCKET_PATH = '/station';
/** Rises when plans gain something that a station must not ignore. */
export const STATION_PROTOCOL = 2;
export const MAX_REPORTS_PER_MESSAGE = 40;

export const wiredChannelSchema = z.object({
  number: channelNumberSchema,
  type: channelTypeSchema,
  room: wiredRoomSchema,
});
export type WiredChannel = z.infer<typeof wiredChannelSchema>;

const helloSchema = z.object({
  type: z.literal('hello'),
  protocol: z.int().min(1).max(1000).default(1),
  serial: serialSchema,
  secret: z.string().max(200),
  /** Names the run of sequence numbers. A station that lost its disk starts a new one. */
  logId: idSchema,
  /** The plan on the station's disk, or 0. */
  planVersion: z
    .int()
    .min(0)
    .max(2 ** 48),
  /** What protocol 1 sends in place of a `devices` message. */
  channels: z
    .array(wiredChannelSchema)
    .refine(
      (channels) => new Set(channels.map(({ number }) => number)).size === channels.length,
      'Each channel is named once',
    )
    .default([]),
});
export type Hello = z.infer<typeof helloSchema>;

/** The whole network, on signing in and at each change. Never sent before the network has listed it. */
const networkMessageSchema = z.object({
  type: z.literal('devices'),
  devices: z.array(foundDeviceSchema).max(MAX_FOUND_DEVICES),
  /** Until when the network is really open to new devices. */
  pairingUntil: instantSchema.nullable(),
});
export type NetworkMessage = z.infer<typeof networkMessageSchema>;

export const stationMessageSchema = z.discriminatedUnion('type', [
  helloSchema,
  networkMessageSchema,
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
