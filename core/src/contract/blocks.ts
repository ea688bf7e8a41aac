import { z } from 'zod';
import { MINUTES_PER_DAY, minutesOf } from '../time';
import { targetTempSchema } from './fields';
import type { DayBlock, ScheduleBlock } from './timeline';

export const SCHEDULE_STEP_MINUTES = 15;
/** Keeps the plan of a full home within one message to its station. */
export const MAX_BLOCKS_PER_DAY = 10;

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

export function weekdayAfter(weekday: number): number {
  return (weekday + 1) % 7;
}

const WEEKDAY = 'Choose a day of the week';
export const weekdaySchema = z.int(WEEKDAY).min(0, WEEKDAY).max(6, WEEKDAY);

const TIME = 'Enter a time like 06:30';
const blockTimeSchema = z
  .string(TIME)
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, { error: TIME, abort: true })
  .regex(/(00|15|30|45)$/, `Use steps of ${SCHEDULE_STEP_MINUTES} minutes`);

/** A block as it is sent and stored: within one day. */
export const scheduleBlockSchema = z
  .object({
    weekday: weekdaySchema,
    start: blockTimeSchema,
    end: blockTimeSchema,
    level: z.enum(['comfort', 'eco'], 'Choose comfort or eco'),
    /** In place of the schedule's. */
    comfortHeat: targetTempSchema.optional(),
    comfortCool: targetTempSchema.optional(),
  })
  .refine(({ start, end }) => start < end, { path: ['end'], error: 'End after the start' })
  .refine(
    ({ level, comfortHeat, comfortCool }) => level === 'comfort' || !(comfortHeat ?? comfortCool),
    {
      path: ['level'],
      error: 'Only a comfort block can have its own temperature',
    },
  );

type Times = Pick<DayBlock, 'start' | 'end'>;

export function isOvernight({ start, end }: Times): boolean {
  return end < start;
}

/** Minutes from the midnight before the block's start, so an overnight block ends past 1440. */
export function blockMinutes(block: Times): { start: number; end: number } {
  const end = minutesOf(block.end) + (isOvernight(block) ? MINUTES_PER_DAY : 0);
  return { start: minutesOf(block.start), end };
}

function continues(evening: ScheduleBlock, morning: ScheduleBlock): boolean {
  return (
    morning.weekday === weekdayAfter(evening.weekday) &&
    morning.start === '00:00' &&
    morning.end < evening.start &&
    morning.level === evening.level &&
    morning.comfortHeat === evening.comfortHeat &&
    morning.comfortCool === evening.comfortCool
  );
}

/**
 * The blocks as people think of them: Monday 22:00–24:00 and Tuesday 00:00–06:00 become Monday's
 * 22:00–06:00. Halves that would last a day or more together stay apart.
 */
export function wholeBlocks(stored: readonly ScheduleBlock[]): ScheduleBlock[] {
  const whole = new Map(stored.map((block, index) => [index, block]));
  for (const [index, evening] of whole) {
    if (evening.end !== '24:00') continue;
    const [other, morning] = [...whole].find(([, block]) => continues(evening, block)) ?? [];
    if (other === undefined || !morning) continue;
    whole.set(index, { ...evening, end: morning.end });
    whole.delete(other);
  }
  return [...whole.values()];
}

/** The reverse of `wholeBlocks`. */
export function storedBlocks(whole: readonly ScheduleBlock[]): ScheduleBlock[] {
  return whole.flatMap((block) => {
    if (!isOvernight(block)) return block;
    const morning = { ...block, weekday: weekdayAfter(block.weekday), start: '00:00' };
    return [{ ...block, end: '24:00' }, morning];
  });
}

function overlap(one: ScheduleBlock, other: ScheduleBlock): boolean {
  const [a, b] = [blockMinutes(one), blockMinutes(other)];
  const daysApart = ((other.weekday - one.weekday + 10) % 7) - 3;
  const shift = daysApart * MINUTES_PER_DAY;
  return b.start + shift < a.end && a.start < b.end + shift;
}

export interface BlockProblem {
  /** The block that cannot stay as it is. */
  index: number;
  message: string;
}

/** What is wrong between the whole blocks of a week: overlaps, and days with too many. */
export function blockProblems(blocks: readonly ScheduleBlock[]): BlockProblem[] {
  return blocks.flatMap((block, index) => {
    const { weekday, start, end } = block;
    const day = weekdayName(weekday);
    const earlier = blocks.slice(0, index);
    const hit = earlier.find((other) => overlap(block, other));
    if (hit) {
      const whose = hit.weekday === weekday ? '' : `${weekdayName(hit.weekday)}’s `;
      return { index, message: `${day}: ${start}–${end} overlaps ${whose}${hit.start}–${hit.end}` };
    }
    return earlier.filter((other) => other.weekday === weekday).length === MAX_BLOCKS_PER_DAY
      ? { index, message: `${day}: use at most ${MAX_BLOCKS_PER_DAY} blocks a day` }
      : [];
  });
}

export const scheduleBlocksSchema = z
  .array(scheduleBlockSchema, 'List the blocks')
  // Each day may also have the rest of the night before.
  .max(7 * (MAX_BLOCKS_PER_DAY + 1), {
    error: `Use at most ${MAX_BLOCKS_PER_DAY} blocks a day`,
    abort: true,
  })
  .superRefine((blocks, context) => {
    const whole = wholeBlocks(blocks);
    const starts = blocks.map(({ weekday, start }) => weekday + start);
    for (const { index, message } of blockProblems(whole)) {
      const path = [starts.lastIndexOf(`${whole[index]?.weekday}${whole[index]?.start}`)];
      context.addIssue({ code: 'custom', path, message });
    }
  });
