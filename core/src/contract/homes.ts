import { z } from 'zod';
import {
  dateTimeSchema,
  doneSchema,
  idSchema,
  locationSchema,
  nameSchema,
  pairingCodeSchema,
  serialSchema,
  systemModeSchema,
  timezoneSchema,
} from './fields';
import { roomSchema } from './rooms';
import { defineRoutes } from './route';
import { boilerStateSchema } from './station-report';

export const roleSchema = z.enum(['owner', 'member']);
export type Role = z.infer<typeof roleSchema>;

export const stationStatusSchema = z.object({
  stationOnline: z.boolean(),
  /** False from the moment its link drops, ten minutes before it counts as offline. */
  stationConnected: z.boolean().default(true),
  stationLastSeen: dateTimeSchema.nullable(),
  /** Changes are stored that the station has not received. */
  waitingForStation: z.boolean(),
  /** The station's program is too old for the home's plan, and keeps to the last one that it got. */
  stationOutdated: z.boolean().default(false),
  /** Null where the house has no relay for a boiler or pump. */
  boiler: boilerStateSchema.nullable().default(null),
  /** By the house's own sensor. */
  outdoorTemp: z.number().nullable().default(null),
});
export type StationStatus = z.infer<typeof stationStatusSchema>;

export const homeSchema = stationStatusSchema.extend({
  id: idSchema,
  name: z.string(),
  stationSerial: z.string(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  timezone: z.string(),
  systemMode: systemModeSchema,
  predictionEnabled: z.boolean(),
  geofenceEnabled: z.boolean(),
  geofenceRadiusM: z.int(),
  voiceLinked: z.boolean(),
  /** The caller's role in this home. */
  role: roleSchema,
});
export type Home = z.infer<typeof homeSchema>;

export const claimHomeSchema = z.object({
  name: nameSchema,
  serial: serialSchema,
  pairingCode: pairingCodeSchema,
  timezone: timezoneSchema,
});
export type ClaimHome = z.output<typeof claimHomeSchema>;

export const homeDetailsSchema = z
  .object({ name: nameSchema, timezone: timezoneSchema, location: locationSchema.nullable() })
  .partial();
export type HomeDetails = z.output<typeof homeDetailsSchema>;

export const homeRoutes = defineRoutes({
  listHomes: {
    method: 'get',
    path: '/homes',
    access: 'signedIn',
    summary: 'The homes that the user belongs to',
    response: z.array(homeSchema),
  },
  claimHome: {
    method: 'post',
    path: '/homes/claim',
    access: 'signedIn',
    summary: 'Claim a base station as a new home',
    body: claimHomeSchema,
    response: z.object({ home: homeSchema, rooms: z.array(roomSchema) }),
  },
  updateHome: {
    method: 'patch',
    path: '/homes/:id',
    access: 'owner',
    summary: "Change the home's name, time zone or location",
    body: homeDetailsSchema,
    response: homeSchema,
  },
  awaitDelivery: {
    method: 'get',
    path: '/homes/:id/delivery',
    access: 'household',
    summary: 'Whether the station has every stored change. Waits up to 5 s for it to say so',
    response: z.object({ delivered: z.boolean() }),
  },
  deleteHome: {
    method: 'delete',
    path: '/homes/:id',
    access: 'owner',
    summary: 'Delete everything about the home and free its station',
    response: doneSchema,
  },
});
