import { z } from 'zod';
import { deviceIdSchema, deviceKindSchema } from './devices';
import { dateTimeSchema, idSchema } from './fields';
import { defineRoutes } from './route';

/** Most urgent first. */
export const faultKindSchema = z.enum([
  'frost',
  'stationOffline',
  'radioDown',
  'noHeat',
  'unresponsive',
  'alarm',
  'deviceMissing',
  'sensorLost',
  'noValve',
  'noSensor',
  'notWarming',
  'stuckOpen',
  'notCooling',
  'sensorErratic',
  'sensorStuck',
  'deviceOffline',
  'lowBattery',
]);
export type FaultKind = z.infer<typeof faultKindSchema>;

export const faultSchema = z.object({
  /** The same for as long as the fault lasts. */
  key: z.string(),
  kind: faultKindSchema,
  /** Null for a fault of the whole house. */
  roomId: idSchema.nullable(),
  deviceId: deviceIdSchema.nullable(),
  /** Two or three words, for a badge. */
  label: z.string(),
  title: z.string(),
  /** What it means for the household, and what to do. */
  advice: z.string(),
  /** What to do is done in installer mode. */
  needsInstaller: z.boolean(),
  since: dateTimeSchema,
});
export type Fault = z.infer<typeof faultSchema>;

const deviceHealthSchema = z.object({
  id: deviceIdSchema,
  name: z.string(),
  kind: deviceKindSchema,
  roomId: idSchema.nullable(),
  /** Its room's name, "Whole house" or "Outdoors". */
  place: z.string(),
  /** Null until the station has reported on it. */
  online: z.boolean().nullable(),
  batteryPct: z.int().nullable(),
  batteryLow: z.boolean(),
  signalPct: z.int().nullable(),
  lastSeen: dateTimeSchema.nullable(),
  faults: z.array(faultSchema),
});
export type DeviceHealth = z.infer<typeof deviceHealthSchema>;

export const faultRoutes = defineRoutes({
  listFaults: {
    method: 'get',
    path: '/homes/:id/faults',
    access: 'household',
    summary:
      'What needs attention, most urgent first, without what only follows from another fault',
    response: z.array(faultSchema),
  },
  listDeviceHealth: {
    method: 'get',
    path: '/homes/:id/device-health',
    access: 'household',
    summary: 'The devices in use, those with a fault first',
    response: z.array(deviceHealthSchema),
  },
});
