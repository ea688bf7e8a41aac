import { z } from 'zod';
import { daysBetween } from '../time';
import { scheduleBlocksSchema, weekdayName, weekdaySchema } from './blocks';
import { doneSchema, idSchema, localDateSchema, nameSchema, targetTempSchema } from './fields';
import { LIMITS } from './limits';
import { defineRoutes } from './route';
import { storedBlockSchema } from './timeline';

const MAX_EXCEPTIONS = 50;
const MAX_EXCEPTION_DAYS = 366;

export const TOO_MANY_SCHEDULES = `A home can have at most ${LIMITS.schedulesPerHome} schedules`;

/** On the local dates `from` to `to`, both included, follow the times of another day. */
const scheduleExceptionSchema = z
  .object({
    name: nameSchema.optional(),
    from: localDateSchema,
    to: localDateSchema,
    /** Null is each date's own weekday. */
    weekday: weekdaySchema.nullable(),
    /** The schedule whose `weekday` is followed; null is this one. Temperatures stay this one's. */
    scheduleId: idSchema.nullable(),
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'End on or after the first day' })
  .refine(({ from, to }) => daysBetween(from, to) < MAX_EXCEPTION_DAYS, {
    path: ['to'],
    error: `An exception lasts at most ${MAX_EXCEPTION_DAYS} days`,
    when: ({ issues }) => issues.length === 0,
  });
export type ScheduleException = z.infer<typeof scheduleExceptionSchema>;

/** Without the rules for input, which what is already stored need not meet. */
export const storedExceptionSchema = z.object({
  ...scheduleExceptionSchema.shape,
  name: z.string().optional(),
});

export const scheduleExceptionsSchema = z
  .array(scheduleExceptionSchema)
  .max(MAX_EXCEPTIONS, { error: `Use at most ${MAX_EXCEPTIONS} exceptions`, abort: true })
  .superRefine((exceptions, context) => {
    exceptions.forEach(({ from, to }, index) => {
      if (exceptions.slice(0, index).some((other) => other.from <= to && from <= other.to)) {
        const message = 'These dates overlap another exception';
        context.addIssue({ code: 'custom', path: [index], message });
      }
    });
  });

export const scheduleTempsSchema = z.object({
  comfortHeat: targetTempSchema,
  ecoHeat: targetTempSchema,
  comfortCool: targetTempSchema,
  ecoCool: targetTempSchema,
});
export type ScheduleTemps = z.infer<typeof scheduleTempsSchema>;

const contentSchema = scheduleTempsSchema.extend({
  name: nameSchema,
  blocks: scheduleBlocksSchema,
  exceptions: scheduleExceptionsSchema,
  /** Exactly these rooms follow it. */
  roomIds: z.array(idSchema, 'List the rooms').max(LIMITS.roomsPerHome),
});

/** Everything that the editor changes. App and server both check it with this. */
export const scheduleDraftSchema = contentSchema
  .refine(({ ecoHeat, comfortHeat }) => ecoHeat <= comfortHeat, {
    path: ['ecoHeat'],
    error: 'For heating, eco cannot be warmer than comfort',
  })
  .refine(({ ecoCool, comfortCool }) => ecoCool >= comfortCool, {
    path: ['ecoCool'],
    error: 'For cooling, eco cannot be cooler than comfort',
  })
  .superRefine(({ blocks, ecoHeat, ecoCool }, context) => {
    blocks.forEach(({ weekday, start, comfortHeat = ecoHeat, comfortCool = ecoCool }, index) => {
      const refuse = (field: string, rule: string): void => {
        const message = `${weekdayName(weekday)}: the block from ${start} cannot be ${rule}`;
        context.addIssue({ code: 'custom', path: ['blocks', index, field], message });
      };
      if (comfortHeat < ecoHeat) refuse('comfortHeat', 'cooler than eco for heating');
      if (comfortCool > ecoCool) refuse('comfortCool', 'warmer than eco for cooling');
    });
  });
export type ScheduleDraft = z.output<typeof scheduleDraftSchema>;

const revisionSchema = z.int('Give the revision that was edited').min(0);

const roomDestinationSchema = z.object({
  scheduleId: idSchema.nullable(),
  /** For a room with no schedule, in this season. Without it, the room keeps its scheduled target. */
  manualTarget: targetTempSchema.optional(),
});
export type RoomDestination = z.output<typeof roomDestinationSchema>;

export const saveScheduleSchema = scheduleDraftSchema.safeExtend({
  revision: revisionSchema,
  /** Where the rooms go that `roomIds` leaves out. One that is not listed gets no schedule. */
  leaving: z
    .array(roomDestinationSchema.extend({ roomId: idSchema }))
    .max(LIMITS.roomsPerHome)
    .optional(),
});
export type SaveSchedule = z.output<typeof saveScheduleSchema>;

export const scheduleSchema = contentSchema.extend({
  id: idSchema,
  homeId: idSchema,
  name: z.string(),
  blocks: z.array(storedBlockSchema),
  exceptions: z.array(storedExceptionSchema),
  /** Grows with every change, also of its rooms. */
  revision: revisionSchema,
});
export type Schedule = z.infer<typeof scheduleSchema>;

export const scheduleRoutes = defineRoutes({
  listSchedules: {
    method: 'get',
    path: '/homes/:id/schedules',
    access: 'household',
    summary: 'The schedules, each with the rooms that follow it',
    response: z.array(scheduleSchema),
  },
  createSchedule: {
    method: 'post',
    path: '/homes/:id/schedules',
    access: 'owner',
    summary: 'Add a schedule and move the listed rooms onto it',
    body: scheduleDraftSchema,
    response: scheduleSchema,
  },
  saveSchedule: {
    method: 'put',
    path: '/schedules/:id',
    access: 'owner',
    summary: 'Replace a schedule and its rooms. 409 if it has changed since `revision`',
    body: saveScheduleSchema,
    response: scheduleSchema,
  },
  deleteSchedule: {
    method: 'delete',
    path: '/schedules/:id',
    access: 'owner',
    summary: "Delete a schedule. 409 while a room or another schedule's exception follows it",
    response: doneSchema,
  },
  assignSchedule: {
    method: 'put',
    path: '/rooms/:id/schedule',
    access: 'owner',
    summary: 'Put a room on a schedule, or with null on a manual target',
    body: roomDestinationSchema,
    response: doneSchema,
  },
});
