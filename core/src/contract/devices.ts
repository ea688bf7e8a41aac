import { z } from 'zod';
import {
  channelNumberSchema,
  instantSchema,
  type ActiveState,
  type SystemMode,
  wiredRoomSchema,
} from './fields';

/** A network holds lamps and buttons too. Past this many, usable devices are listed first. */
export const MAX_FOUND_DEVICES = 256;
/** The longest that a Zigbee network stays open to new devices. */
export const MAX_PAIRING_SECONDS = 254;
export const DEVICE_TEXT_LENGTH = 100;

/** The IEEE address, and the output where a unit has several: `0x00124b0001a2b3c4:l2`. */
export const deviceIdSchema = z.string().regex(/^[\w:-]{1,64}$/, 'This is not a valid device');

/** The id of what a settings file names on a channel, for as long as its address is unknown. */
export function wiredDeviceId(channel: number): string {
  return `channel-${channel}`;
}

/** Outputs of one unit share this. They join and leave the network together. */
export function unitOf(deviceId: string): string {
  return deviceId.replace(/:.*/, '');
}

export const deviceKindSchema = z.enum([
  'valve',
  'thermostat',
  'relay',
  'sensor',
  'contact',
  'unusable',
]);
export type DeviceKind = z.infer<typeof deviceKindSchema>;

const unusableReasonSchema = z.enum([
  /** It has joined, and has not yet said what it is. */
  'pairing',
  /** It never said what it is, and has to be paired again. */
  'pairing_failed',
  /** Zigbee2MQTT has no definition of this model. */
  'unknown_model',
  /** It is disabled in Zigbee2MQTT. */
  'disabled',
  /** A valve or thermostat without a setpoint that can turn it up and down. */
  'no_setpoint',
  /** A lamp, a button or the like. */
  'not_climate',
]);
export type UnusableReason = z.infer<typeof unusableReasonSchema>;

export const deviceAbilitySchema = z.enum([
  'temperature',
  'humidity',
  'contact',
  'battery',
  'heat',
  'cool',
  /** It says whether it is heating or cooling. */
  'activity',
  /** It says how far it is open. */
  'opening',
  /** It takes the room's temperature in place of its own. */
  'room_sensor',
  'child_lock',
  /** Its ON is sent with an expiry. */
  'timed_on',
]);
export type DeviceAbility = z.infer<typeof deviceAbilitySchema>;

const deviceTextSchema = z
  .string()
  .max(DEVICE_TEXT_LENGTH)
  // PostgreSQL stores neither NUL nor half a surrogate pair.
  .overwrite((text) => text.replace(/[\p{Cc}\p{Cs}]/gu, ''));

export const foundDeviceSchema = z.object({
  id: deviceIdSchema,
  /** As Zigbee2MQTT shows it, with the output where a unit has several. */
  name: deviceTextSchema,
  vendor: deviceTextSchema.nullable(),
  model: deviceTextSchema.nullable(),
  kind: deviceKindSchema,
  /** Null unless the kind is `unusable`. */
  unusableReason: unusableReasonSchema.nullable(),
  abilities: z.array(deviceAbilitySchema),
  /** Where the `channels` of the settings file put it. */
  wired: z
    .object({
      channel: channelNumberSchema,
      room: wiredRoomSchema,
      normallyOpen: z.boolean(),
    })
    .nullable(),
});
export type FoundDevice = z.infer<typeof foundDeviceSchema>;

/** What a device last said. Null is "it has none" or "not known". */
export const deviceStatusSchema = z.object({
  id: deviceIdSchema,
  online: z.boolean(),
  batteryPct: z.int().min(0).max(100).nullable(),
  batteryLow: z.boolean(),
  signalPct: z.int().min(0).max(100).nullable(),
  lastSeen: instantSchema.nullable(),
  /** By its own thermometer, without an offset. */
  temp: z.number().nullable(),
  /** Moves only with a new measurement, never with a value repeated from a cache. */
  measuredAt: instantSchema.nullable(),
  humidity: z.number().nullable(),
  contactOpen: z.boolean().nullable(),
  /** What its own dial shows, which on a valve may be shifted from the room's target. */
  setpoint: z.number().nullable(),
  /** Whether, by its own word, it lets heat or cold through. */
  active: z.boolean().nullable(),
  /** How far it says that it is open. */
  opening: z.number().min(0).max(1).nullable(),
  /** When the first of the commands that it has ignored or rejected since was sent. */
  unansweredSince: instantSchema.nullable(),
  /** It reports a fault of its own, such as `valve_alarm`. */
  alarm: z.boolean(),
});
export type DeviceStatus = z.infer<typeof deviceStatusSchema>;

/** A status, with what only the station needs. */
export interface DeviceReading extends DeviceStatus {
  /** A thermometer that has said nothing since the station started, and is not overdue yet. */
  asleep: boolean;
  /** How long after `measuredAt` it last measured the same again. */
  heldFor?: number;
  /** Where `active` is null: an estimate from its own setpoint and thermometer, if it has both. */
  likelyActive: boolean | null;
}

/** What is asked of a valve, a thermostat or a relay. */
export interface DeviceDemand {
  systemMode: SystemMode;
  /** The room's target. Null is off. */
  target: number | null;
  /** Whether heat or cold is wanted now. A relay lets it through unless this is `idle`. */
  state: ActiveState;
  /** The room rests although its target alone would have it run, so a valve is to shut. */
  easing?: boolean;
  /** For a thermostat that switches nothing, and so shows the plain target. */
  dialOnly?: boolean;
  /** What the room is regulated by, with its offset. Null leaves a valve to its own thermometer. */
  roomTemp: number | null;
  /** The device that `roomTemp` comes from, so that no valve is fed a valve's reading. */
  thermometer?: string | null;
  /** Taking it away lifts only a lock that the station has set. */
  childLock?: boolean;
  /** Opens a valve or relay fully in either season, so that it does not seize. */
  exercise?: boolean;
  /** For a relay whose actuator shuts when powered. The default is the settings file's. */
  normallyOpen?: boolean;
}
