import { z } from 'zod';
import { dateTimeSchema, idSchema, locationSchema } from './fields';
import { LIMITS } from './limits';
import { defineRoutes } from './route';

const MAX_PAUSE_DAYS = 30;
const RADIUS = 'Choose a radius between 200 and 5000 m';

const geofenceSettingsSchema = z
  .object({
    enabled: z.boolean(),
    /** The pin, which is the home's location. */
    location: locationSchema,
    radiusM: z.int(RADIUS).min(200, RADIUS).max(5000, RADIUS),
    awayOnLastExit: z.boolean(),
    homeOnFirstEntry: z.boolean(),
  })
  .partial();
export type GeofenceSettings = z.output<typeof geofenceSettingsSchema>;

export const geofencePauseSchema = z.object({
  durationMinutes: z
    .int('Enter how long, in numbers')
    .min(1, 'Choose at least 1 minute')
    .max(MAX_PAUSE_DAYS * 24 * 60, `Choose at most ${MAX_PAUSE_DAYS} days`),
});

const memberPresenceSchema = z.object({
  userId: idSchema,
  name: z.string(),
  /** The phone that the member opted in on; `this` is the caller's. */
  phone: z.enum(['none', 'this', 'other']),
  /** Null while it is not known. */
  inside: z.boolean().nullable(),
  reportedAt: dateTimeSchema.nullable(),
});
export type MemberPresence = z.infer<typeof memberPresenceSchema>;

const geofenceSchema = z.object({
  enabled: z.boolean(),
  location: locationSchema.nullable(),
  radiusM: z.int(),
  awayOnLastExit: z.boolean(),
  homeOnFirstEntry: z.boolean(),
  /** "Someone's home until…", as set by someone or by a party. */
  pausedUntil: dateTimeSchema.nullable(),
  /** The holiday that someone came home during, until "End holiday?" is answered. */
  earlyArrivalModeId: idSchema.nullable(),
  /** The caller is not counted and has not said no, as after joining or signing in again. */
  offerCounting: z.boolean().default(false),
  members: z.array(memberPresenceSchema),
});
export type Geofence = z.infer<typeof geofenceSchema>;

/** A circle for one phone to watch. Any change to it gives it a new id. */
const regionSchema = locationSchema.extend({ id: idSchema, radiusM: z.int() });
export type Region = z.infer<typeof regionSchema>;

const presenceReportSchema = z.object({
  regionId: idSchema,
  /** Null when the phone can no longer tell. */
  inside: z.boolean().nullable(),
  /** Grows with each observation on the phone. Only a higher one than the last counts. */
  sequence: z.int().min(1),
});
export type PresenceReport = z.infer<typeof presenceReportSchema>;

export const geofenceRoutes = defineRoutes({
  getGeofence: {
    method: 'get',
    path: '/homes/:id/geofence',
    access: 'household',
    summary: 'The geofencing settings, and who is home',
    response: geofenceSchema,
  },
  updateGeofence: {
    method: 'patch',
    path: '/homes/:id/geofence',
    access: 'owner',
    summary: 'Switch geofencing, or change its pin, radius or modes',
    body: geofenceSettingsSchema,
    response: geofenceSchema,
  },
  joinGeofence: {
    method: 'put',
    path: '/homes/:id/geofence/phone',
    access: 'household',
    summary: 'Opt in on this phone, in place of any other',
    response: geofenceSchema,
  },
  leaveGeofence: {
    method: 'delete',
    path: '/homes/:id/geofence/phone',
    access: 'household',
    summary: 'Opt out, whichever phone was opted in, and get no more offers to be counted',
    response: geofenceSchema,
  },
  pauseGeofence: {
    method: 'put',
    path: '/homes/:id/geofence/pause',
    access: 'household',
    summary: 'Say that someone is home for a while, which ends Away',
    body: geofencePauseSchema,
    response: geofenceSchema,
  },
  resumeGeofence: {
    method: 'delete',
    path: '/homes/:id/geofence/pause',
    access: 'household',
    summary: 'End the pause now',
    response: geofenceSchema,
  },
  keepHoliday: {
    method: 'delete',
    path: '/homes/:id/geofence/early-arrival',
    access: 'household',
    summary: 'Answer "End holiday?" with no',
    response: geofenceSchema,
  },
  reportPresence: {
    method: 'post',
    path: '/me/presence',
    access: 'signedIn',
    summary: 'Report inside or outside, and learn which circles this phone should watch',
    body: z.object({ reports: z.array(presenceReportSchema).max(LIMITS.homesPerUser) }),
    creates: false,
    response: z.object({ regions: z.array(regionSchema) }),
  },
});
