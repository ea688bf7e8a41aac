import { z } from 'zod';
import { deviceIdSchema } from './devices';
import { faultSchema } from './faults';
import {
  channelNumberSchema,
  channelTypeSchema,
  dateTimeSchema,
  doneSchema,
  idSchema,
  installerPinSchema,
  nameSchema,
  systemModeSchema,
  targetTempSchema,
} from './fields';
import { roomLabelSchema, roomSchema } from './rooms';
import { defineRoutes } from './route';
import { windowSensitivitySchema } from './windows';
import { deviceRoleSchema, equipmentSchema } from './setup';
import { emitterSchema } from './station-plan';

export const INSTALLER_IDLE_MINUTES = 30;
/** Of a PIN before it locks, and of a support code before it is void. */
export const MAX_INSTALLER_TRIES = 5;
export const MAX_SENSOR_OFFSET = 5;
export const HUMIDITY_LIMITS = { min: 50, max: 90 };

const OFFSET_RANGE = `Choose an offset between −${MAX_SENSOR_OFFSET} and ${MAX_SENSOR_OFFSET} °C`;
const HUMIDITY_RANGE = `Choose between ${HUMIDITY_LIMITS.min} and ${HUMIDITY_LIMITS.max}%`;

const roomSettingsSchema = z.object({
  allowHeating: z.boolean(),
  allowCooling: z.boolean(),
  minTarget: targetTempSchema,
  maxTarget: targetTempSchema,
  windowSensitivity: windowSensitivitySchema,
  childLock: z.boolean(),
  emitter: emitterSchema.nullable(),
  /** Cooling pauses from this humidity on. */
  humidityLimit: z
    .int(HUMIDITY_RANGE)
    .min(HUMIDITY_LIMITS.min, HUMIDITY_RANGE)
    .max(HUMIDITY_LIMITS.max, HUMIDITY_RANGE),
});
export type RoomSettings = z.infer<typeof roomSettingsSchema>;

const installedRoomSchema = roomSchema
  .pick({ id: true, name: true, named: true, icon: true, currentTemp: true, activeState: true })
  .extend(roomSettingsSchema.shape);
export type InstalledRoom = z.infer<typeof installedRoomSchema>;

/** Its state is that of its weakest device. */
const channelSchema = z.object({
  id: idSchema,
  homeId: idSchema,
  number: channelNumberSchema,
  roomId: idSchema.nullable(),
  type: channelTypeSchema,
  online: z.boolean(),
  batteryLow: z.boolean(),
  signalPct: z.int(),
  lastSeen: dateTimeSchema.nullable(),
});
export type Channel = z.infer<typeof channelSchema>;

/** All that installer mode shows. It has no targets, since they would tell when nobody is home. */
export const installationSchema = equipmentSchema.extend({
  homeName: z.string(),
  stationSerial: z.string(),
  systemMode: systemModeSchema,
  /** Null when entered by PIN. */
  grant: z.object({ id: idSchema, expiresAt: dateTimeSchema }).nullable(),
  isOwner: z.boolean(),
  rooms: z.array(installedRoomSchema),
  channels: z.array(channelSchema),
  faults: z.array(faultSchema),
});
export type Installation = z.infer<typeof installationSchema>;

const deviceEditSchema = z
  .object({
    place: z.union(
      [
        z.strictObject({ roomId: idSchema }),
        z.strictObject({ newRoom: roomLabelSchema }),
        z.strictObject({ role: deviceRoleSchema }),
      ],
      'Choose one room, new room or role',
    ),
    name: nameSchema,
    offset: z
      .number(OFFSET_RANGE)
      .min(-MAX_SENSOR_OFFSET, OFFSET_RANGE)
      .max(MAX_SENSOR_OFFSET, OFFSET_RANGE)
      .multipleOf(0.1, 'Use steps of 0.1 °C'),
    normallyOpen: z.boolean(),
    dialOnly: z.boolean(),
  })
  .partial();
export type DeviceEdit = z.output<typeof deviceEditSchema>;

const pinSchema = z.object({ pin: installerPinSchema });

export const installerRoutes = defineRoutes({
  enterInstallerMode: {
    method: 'post',
    path: '/homes/:id/installer/session',
    access: 'owner',
    summary: 'Enter installer mode on this phone by PIN. Five misses lock it for 15 minutes',
    body: pinSchema,
    creates: false,
    response: installationSchema,
  },
  stayInInstallerMode: {
    method: 'put',
    path: '/homes/:id/installer/session',
    access: 'installer',
    summary: 'Start the 30 idle minutes afresh, as every change does and no read does',
    response: doneSchema,
  },
  exitInstallerMode: {
    method: 'delete',
    path: '/installer/session',
    access: 'signedIn',
    summary: 'Leave installer mode on this phone',
    response: doneSchema,
  },
  getInstallation: {
    method: 'get',
    path: '/homes/:id/installer',
    access: 'installer',
    summary: "The station, its channels and the rooms' settings",
    response: installationSchema,
  },
  assignChannel: {
    method: 'put',
    path: '/homes/:id/installer/channels/:channelId',
    access: 'installer',
    summary: 'Move a channel to a room, or to none. History stays with the rooms',
    body: z.object({ roomId: idSchema.nullable() }),
    response: installationSchema,
  },
  changeDevice: {
    method: 'patch',
    path: '/homes/:id/installer/devices/:deviceId',
    access: 'installer',
    summary: 'Move a device, or change its name or settings. History stays with the rooms',
    body: deviceEditSchema,
    response: installationSchema,
  },
  replaceDevice: {
    method: 'post',
    path: '/homes/:id/installer/devices/:deviceId/replacement',
    access: 'installer',
    summary: 'Give its place to a device that is not in use',
    body: z.object({ successorId: deviceIdSchema }),
    response: installationSchema,
  },
  removeDevice: {
    method: 'delete',
    path: '/homes/:id/installer/devices/:deviceId',
    access: 'installer',
    summary: 'Take a device out of the home and off the network',
    response: installationSchema,
  },
  addRoom: {
    method: 'post',
    path: '/homes/:id/installer/rooms',
    access: 'installer',
    summary: 'Add a room, and move its first channel into it',
    body: roomLabelSchema.extend({ channelId: idSchema }),
    response: installationSchema,
  },
  removeRoom: {
    method: 'delete',
    path: '/rooms/:id',
    access: 'owner',
    summary: 'Remove a room that has no channels, with its history',
    response: doneSchema,
  },
  setRoomSettings: {
    method: 'patch',
    path: '/rooms/:id/installer-settings',
    access: 'installer',
    summary: "Change a room's seasons, this season's limits or window sensitivity",
    body: roomSettingsSchema.partial(),
    response: installationSchema,
  },
  changeOver: {
    method: 'put',
    path: '/homes/:id/installer/system-mode',
    access: 'installer',
    summary:
      "Change between heating and cooling. Ends all holds and gives holidays that season's setback",
    body: z.object({ systemMode: systemModeSchema }),
    response: installationSchema,
  },
  changeInstallerPin: {
    method: 'put',
    path: '/homes/:id/installer/pin',
    access: 'installer',
    summary: 'Change the installer PIN. Only the owner may',
    body: pinSchema,
    response: doneSchema,
  },
});
