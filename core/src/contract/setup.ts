import { z } from 'zod';
import {
  deviceIdSchema,
  deviceStatusSchema,
  foundDeviceSchema,
  MAX_FOUND_DEVICES,
} from './devices';
import { channelNumberSchema, dateTimeSchema, doneSchema, idSchema } from './fields';
import { claimHomeSchema, homeSchema, stationStatusSchema } from './homes';
import { LIMITS } from './limits';
import { roomLabelSchema, roomSchema } from './rooms';
import { defineRoutes } from './route';
import { emitterSchema } from './station-plan';

/** Within the 254 seconds that Zigbee allows. */
export const PAIRING_MINUTES = 4;
/** Long enough for a thermal actuator to open, and for someone to walk to it. */
export const RELAY_TEST_MINUTES = 10;
/** A relay without a place may be the boiler's. This is enough to hear that, and harms no pump. */
export const BRIEF_TEST_SECONDS = 30;

/** What a device is for, if not for a room. */
export const deviceRoleSchema = z.enum(['boiler', 'outdoor', 'unused']);
export type DeviceRole = z.infer<typeof deviceRoleSchema>;

/** With neither a channel nor a role it is new: nobody has said yet what it is for. */
const homeDeviceSchema = foundDeviceSchema.omit({ wired: true }).extend({
  channel: channelNumberSchema.nullable(),
  roomId: idSchema.nullable(),
  role: deviceRoleSchema.nullable(),
  /** `missing` keeps its place, and takes it up again once it is paired. */
  membership: z.enum(['joined', 'missing', 'leaving']),
  /** Added to its temperature. */
  offset: z.number(),
  /** For a relay whose actuator shuts when powered. */
  normallyOpen: z.boolean(),
  /** For a thermostat that switches nothing itself. */
  dialOnly: z.boolean(),
  /** Null until the station has reported on it. */
  status: deviceStatusSchema
    .pick({
      online: true,
      batteryPct: true,
      batteryLow: true,
      signalPct: true,
      temp: true,
      humidity: true,
      setpoint: true,
      contactOpen: true,
      active: true,
    })
    .extend({ lastSeen: dateTimeSchema.nullable() })
    .nullable(),
});
export type HomeDevice = z.infer<typeof homeDeviceSchema>;

/** What set-up and installer mode both show of a home's devices. */
export const equipmentSchema = stationStatusSchema.extend({
  homeId: idSchema,
  /** False until the station has listed its network. A 1.0 station never does. */
  networkListed: z.boolean(),
  devices: z.array(homeDeviceSchema),
  /** `open` is false until the station says that new devices can join. */
  pairing: z.object({ until: dateTimeSchema, open: z.boolean() }).nullable(),
  relayTest: z.object({ deviceId: deviceIdSchema, until: dateTimeSchema }).nullable(),
  /** The name of the schedule that a new room joins. */
  newRoomSchedule: z.string().nullable(),
});
export type Equipment = z.infer<typeof equipmentSchema>;

const deviceIdsSchema = z.array(deviceIdSchema).max(MAX_FOUND_DEVICES).default([]);

export const sortingSchema = z.object({
  rooms: z
    .array(
      roomLabelSchema.extend({
        /** Without one it is the room of this name, which is added if there is none. */
        id: idSchema.optional(),
        deviceIds: deviceIdsSchema,
        emitter: emitterSchema.optional(),
      }),
    )
    .max(LIMITS.roomsPerHome, `A home can have at most ${LIMITS.roomsPerHome} rooms`)
    .default([]),
  boilerId: deviceIdSchema.nullable().default(null),
  outdoorId: deviceIdSchema.nullable().default(null),
  unusedIds: deviceIdsSchema,
  /** For each of `rooms`. */
  warmOnTime: z.boolean().optional(),
});
export type Sorting = z.output<typeof sortingSchema>;

const setupSchema = equipmentSchema.extend({
  rooms: z.array(
    roomSchema
      .pick({ id: true, name: true, named: true, icon: true, currentTemp: true })
      .extend({ emitter: emitterSchema.nullable() }),
  ),
  /** Where the new devices belong, going by their names. It can be sent back as it is. */
  proposal: sortingSchema,
});
export type Setup = z.infer<typeof setupSchema>;

export const setupRoutes = defineRoutes({
  getSetup: {
    method: 'get',
    path: '/homes/:id/setup',
    access: 'owner',
    summary: 'The devices that the station has found, with a proposal for the new ones',
    response: setupSchema,
  },
  saveSetup: {
    method: 'put',
    path: '/homes/:id/setup',
    access: 'owner',
    summary: 'Name rooms and place devices that are not in use. Moving one takes installer mode',
    body: sortingSchema,
    response: setupSchema,
  },
  setPairing: {
    method: 'put',
    path: '/homes/:id/pairing',
    access: 'ownerOrInstaller',
    summary: 'Open the network to new devices for four minutes, or close it',
    body: z.object({ open: z.boolean() }),
    response: doneSchema,
  },
  testRelay: {
    method: 'put',
    path: '/homes/:id/relay-test',
    access: 'ownerOrInstaller',
    summary:
      'Switch a relay on to tell which it is: for 30 seconds, or ten minutes if it is on a channel or `notBoiler`. Null ends the test',
    body: z.object({ deviceId: deviceIdSchema.nullable(), notBoiler: z.boolean().default(false) }),
    response: doneSchema,
  },
  moveHome: {
    method: 'put',
    path: '/homes/:id/station',
    access: 'owner',
    summary: 'Move the home with all that it has to another base station, and free the old one',
    body: claimHomeSchema.pick({ serial: true, pairingCode: true }),
    response: homeSchema,
  },
});
