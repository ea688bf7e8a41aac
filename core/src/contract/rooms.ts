import { z } from 'zod';
import { faultSchema } from './faults';
import {
  activeStateSchema,
  dateTimeSchema,
  idSchema,
  nameSchema,
  targetTempSchema,
} from './fields';
import { LIMITS } from './limits';
import { defineRoutes } from './route';
import { restraintSchema } from './station-report';
import { holdKindSchema, reasonSchema, roomFactsSchema } from './timeline';
import { roomWatchSchema, windowSensitivitySchema } from './windows';

export const roomIconSchema = z.enum(
  [
    'living',
    'bedroom',
    'kitchen',
    'bathroom',
    'office',
    'dining',
    'nursery',
    'hall',
    'laundry',
    'gym',
    'garage',
    'other',
  ],
  'Choose an icon',
);
export type RoomIcon = z.infer<typeof roomIconSchema>;

export const holdSchema = z.object({
  temp: z.number(),
  until: dateTimeSchema,
  kind: holdKindSchema,
  source: z.enum(['app', 'wallDial', 'voice']),
  author: z.string().nullable(),
  /** An open window outranks it for now. */
  waiting: z.boolean(),
});
export type Hold = z.infer<typeof holdSchema>;

export const roomSchema = z.object({
  id: idSchema,
  homeId: idSchema,
  /** "Room 1" and so on until `named`. */
  name: z.string(),
  named: z.boolean(),
  icon: roomIconSchema,
  currentTemp: z.number().nullable(),
  humidity: z.number().nullable(),
  /** Null while cooling is off. */
  targetTemp: z.number().nullable(),
  /** What a room with no schedule is kept at; null for one with a schedule. */
  manualTarget: z.number().nullable().default(null),
  /** The limits of the season that the home is in. */
  minTarget: z.number(),
  maxTarget: z.number(),
  allowHeating: z.boolean(),
  allowCooling: z.boolean(),
  /** What really happens, which is not always what is wanted. `idle` while that is unknown. */
  activeState: activeStateSchema,
  /** How `activeState` is known: by the devices' own word, by inference, or not at all. */
  activity: z.enum(['measured', 'estimated', 'unknown']).default('estimated'),
  restraint: restraintSchema.nullable().default(null),
  /** Nothing in the room can heat it, or cool it in that season. */
  noValve: z.boolean().default(false),
  /** Nothing in the room measures its temperature. */
  noSensor: z.boolean().default(false),
  windowOpen: z.boolean(),
  windowSensitivity: windowSensitivitySchema,
  scheduleId: idSchema.nullable(),
  holdUntil: dateTimeSchema.nullable(),
  online: z.boolean(),
  batteryLow: z.boolean(),
  lastSeen: dateTimeSchema.nullable(),
  warmOnTime: z.boolean(),
  hold: holdSchema.nullable(),
  /** Most urgent first. */
  faults: z.array(faultSchema).default([]),
  watch: roomWatchSchema,
  /** Why `targetTemp` is what it is. It lasts until `next.at`. */
  why: z.object({
    reason: reasonSchema,
    author: z.string().nullable(),
    source: z.enum(['app', 'wallDial', 'voice', 'geofence']).nullable(),
    limitedFrom: z.number().nullable(),
  }),
  next: z
    .object({ at: dateTimeSchema, target: z.number().nullable(), reason: reasonSchema })
    .nullable(),
});
export type Room = z.infer<typeof roomSchema>;

const HOLD_RANGE = `A hold lasts 1 to ${LIMITS.maxHoldHours} hours`;
export const setTargetSchema = z.object({
  targetTemp: targetTempSchema,
  /** Null holds until the next schedule change, or sets the target of a room with no schedule. */
  holdHours: z
    .int(HOLD_RANGE)
    .min(1, HOLD_RANGE)
    .max(LIMITS.maxHoldHours, HOLD_RANGE)
    .nullable()
    .default(null),
  /** Where a hold is running, changes only its temperature. */
  keepEnd: z.boolean().optional(),
});
export type SetTarget = z.output<typeof setTargetSchema>;

const commandQuerySchema = z.object({
  /** When the person asked, by the server's clock. The 15 s run from then, and a later change wins. */
  madeAt: dateTimeSchema.optional(),
});

export const roomLabelSchema = z.object({ name: nameSchema, icon: roomIconSchema });
export type RoomLabel = z.infer<typeof roomLabelSchema>;

export const roomRoutes = defineRoutes({
  listRooms: {
    method: 'get',
    path: '/homes/:id/rooms',
    access: 'household',
    summary: 'The rooms with their state',
    response: z.array(roomSchema),
  },
  nameRooms: {
    method: 'put',
    path: '/homes/:id/room-names',
    access: 'owner',
    summary: 'Set the name and icon of one or more rooms',
    body: z.object({
      rooms: z
        .array(roomLabelSchema.extend({ id: idSchema }))
        .min(1)
        .max(LIMITS.roomsPerHome),
    }),
    response: z.array(roomSchema),
  },
  orderRooms: {
    method: 'put',
    path: '/homes/:id/room-order',
    access: 'owner',
    summary: 'Put the rooms in this order. Those that are left out follow',
    body: z.object({ roomIds: z.array(idSchema, 'List the rooms').max(LIMITS.roomsPerHome) }),
    response: z.array(roomSchema),
  },
  setTarget: {
    method: 'put',
    path: '/rooms/:id/target',
    access: 'household',
    summary: 'Hold a target. Answers once the station confirms it, or 504 after 15 s',
    query: commandQuerySchema,
    body: setTargetSchema,
    response: roomSchema,
  },
  boostRoom: {
    method: 'post',
    path: '/rooms/:id/boost',
    access: 'household',
    summary: 'Hold 2 °C past comfort or the present target for an hour, confirmed like a target',
    query: commandQuerySchema,
    creates: false,
    response: roomSchema,
  },
  resumeSchedule: {
    method: 'delete',
    path: '/rooms/:id/hold',
    access: 'household',
    summary: 'End the hold, confirmed like a target',
    query: commandQuerySchema,
    response: roomSchema,
  },
  getRoomFacts: {
    method: 'get',
    path: '/rooms/:id/facts',
    access: 'household',
    summary: "What the room's coming targets are derived from",
    response: roomFactsSchema,
  },
});
