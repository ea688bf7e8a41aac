import { z } from 'zod';
import { idSchema, instantSchema } from './fields';
import { stationStatusSchema } from './homes';
import { homeModesSchema } from './modes';
import { notificationSchema } from './notifications';
import { roomSchema } from './rooms';

/** The parts of a home that an app refetches when told to. */
export const topicSchema = z.enum([
  'home',
  'rooms',
  'schedules',
  'weather',
  'windows',
  'insights',
  'household',
  'geofence',
  'voice',
  'support',
  'installer',
  'health',
]);
export type Topic = z.infer<typeof topicSchema>;

/** What the server sends on `/ws?token=`. */
export const appEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('room.update'), homeId: idSchema, room: roomSchema }),
  z.object({ type: z.literal('mode.changed'), homeId: idSchema, modes: homeModesSchema }),
  z.object({ type: z.literal('station.status'), homeId: idSchema, status: stationStatusSchema }),
  z.object({ type: z.literal('notification.new'), notification: notificationSchema }),
  z.object({ type: z.literal('grant.revoked'), homeId: idSchema, grantId: idSchema }),
  z.object({ type: z.literal('home.changed'), homeId: idSchema, topic: topicSchema }),
  /** The user's list of homes or invitations changed. */
  z.object({ type: z.literal('access.changed') }),
  /** Notifications were read or deleted, perhaps on another phone. */
  z.object({ type: z.literal('inbox.changed') }),
  /** Sent on connecting and as a heartbeat; the app corrects its clock by it. */
  z.object({ type: z.literal('server.time'), now: instantSchema }),
]);
export type AppEvent = z.infer<typeof appEventSchema>;

/** The server speaks at least this often on both sockets, so silence means a dead link. */
export const HEARTBEAT_MS = 25_000;

export const CLOSE_CODES = {
  badMessage: 4400,
  /** The token or secret is not valid; trying it again will not help. */
  unauthorized: 4401,
  /** The same station signed in on a newer connection. */
  replaced: 4409,
} as const;
