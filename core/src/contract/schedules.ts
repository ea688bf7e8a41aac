import { z } from 'zod';
import { daysBetween } from '../time';
import { doneSchema, idSchema, localDateSchema, nameSchema, targetTempSchema } from './fields';
import { LIMITS } from './limits';
import { defineRoutes } from './route';
import type { ScheduleBlock } from './timeline';

export const SCHEDULE_STEP_MINUTES = 15;
/** Keeps the plan of a full home within one message to its station. */
export const MAX_BLOCKS_PER_DAY = 10;
const MAX_EXCEPTIONS = 50;
const MAX_EXCEPTION_DAYS = 366;

export const TOO_MANY_SCHEDULES = `A home can have at most ${LIMITS.schedulesPerHome} schedules`;

const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

export function weekdayName(weekday: number): string {
  return WEEKDAY_NAMES[weekday] ?? '';
}

const WEEKDAY = 'Choose a day of the week';
const weekdaySchema = z.int(WEEKDAY).min(0, WEEKDAY).max(6, WEEKDAY);

const TIME = 'Enter a time like 06:30';
const blockTimeSchema = z
  .string(TIME)
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, { error: TIME, abort: true })
  .regex(/(00|15|30|45)$/, `Use steps of ${SCHEDULE_STEP_MINUTES} minutes`);

export const scheduleBlockSchema = z
  .object({
    weekday: weekdaySchema,
    start: blockTimeSchema,
    end: blockTimeSchema,
    level: z.enum(['comfort', 'eco'], 'Choose comfort or eco'),
  })
  .refine(({ start, end }) => start < end, { path: ['end'], error: 'End after the start' });

export interface BlockProblem {
  /** The block that cannot stay as it is. */
  index: number;
  message: string;
}

/** What is wrong between the blocks of a week: overlaps, and days with too many. */
export function blockProblems(blocks: readonly ScheduleBlock[]): BlockProblem[] {
  return blocks.flatMap(({ weekday, start, end }, index) => {
    const day = weekdayName(weekday);
    const earlier = blocks.slice(0, index).filter((other) => other.weekday === weekday);
    const hit = earlier.find((other) => other.start < end && start < other.end);
    if (hit) {
      return { index, message: `${day}: ${start}–${end} overlaps ${hit.start}–${hit.end}` };
    }
    return earlier.length === MAX_BLOCKS_PER_DAY
      ? { index, message: `${day}: use at most ${MAX_BLOCKS_PER_DAY} blocks a day` }
      : [];
  });
}

const blocksSchema = z
  .array(scheduleBlockSchema, 'List the blocks')
  .max(7 * MAX_BLOCKS_PER_DAY, {
    error: `Use at most ${MAX_BLOCKS_PER_DAY} blocks a day`,
    abort: true,
  })
  .superRefine((blocks, context) => {
    for (const { index, message } of blockProblems(blocks)) {
      context.addIssue({ code: 'custom', path: [index], message });
    }
  });

/** On the local dates `from` to `to`, both included, follow the times of another day. */
const scheduleExceptionSchema = z
  .object({
    name: nameSchema.optional(),
    from: localDateSchema,
    to: localDateSchema,
    weekday: weekdaySchema,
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
  blocks: blocksSchema,
  exceptions: scheduleExceptionsSchema,
  /** Exactly these rooms follow it. One that is left out keeps its target as a manual one. */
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
  });
export type ScheduleDraft = z.output<typeof scheduleDraftSchema>;

const revisionSchema = z.int('Give the revision that was edited').min(0);

export const saveScheduleSchema = scheduleDraftSchema.safeExtend({ revision: revisionSchema });
export type SaveSchedule = z.output<typeof saveScheduleSchema>;

export const scheduleSchema = contentSchema.extend({
  id: idSchema,
  homeId: idSchema,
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
    body: z.object({ scheduleId: idSchema.nullable() }),
    response: doneSchema,
  },
});
