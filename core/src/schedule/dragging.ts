import { SCHEDULE_STEP_MINUTES, blockMinutes, isOvernight, type ScheduleBlock } from '../contract';
import { MINUTES_PER_DAY, timeOf } from '../time';
import type { Period } from './comfort-calendar';
import { placedAround, placedOn } from './editing';

export interface Grip {
  block: ScheduleBlock;
  part: 'start' | 'end' | 'whole';
}

export function nearestStep(minutes: number): number {
  return Math.round(minutes / SCHEDULE_STEP_MINUTES) * SCHEDULE_STEP_MINUTES;
}

/**
 * What a finger at minute `at` of a weekday takes hold of, which may be the night before's block.
 * An edge is caught from up to `reach` minutes outside its block, so that the middle of even a
 * short block is left for moving it.
 */
export function gripAt(
  week: readonly ScheduleBlock[],
  weekday: number,
  at: number,
  reach: number,
): Grip | null {
  const distance = ({ start, end }: Period): number => Math.max(start - at, at - end, 0);
  const [nearest] = placedOn(week, weekday).sort((a, b) => distance(a) - distance(b));
  if (!nearest || distance(nearest) > reach) return null;

  const { block, start, end } = nearest;
  const inside = Math.min(reach, (end - start) / 4);
  if (start >= 0 && at <= start + inside) return { block, part: 'start' };
  return { block, part: end <= MINUTES_PER_DAY && at >= end - inside ? 'end' : 'whole' };
}

/**
 * The block after a drag by `minutes`: in whole steps, and stopped by its neighbours. No edge
 * crosses midnight, where it would leave the bar that the finger is on.
 */
export function dragBlock(
  week: readonly ScheduleBlock[],
  { block, part }: Grip,
  minutes: number,
): ScheduleBlock {
  const { start, end } = blockMinutes(block);
  const others = placedAround(week, block.weekday);
  const endsBefore = others.map((other) => other.end).filter((edge) => edge <= start);
  const startsAfter = others.map((other) => other.start).filter((edge) => edge >= end);
  const lastStep = MINUTES_PER_DAY - SCHEDULE_STEP_MINUTES;
  const endDay = isOvernight(block) ? MINUTES_PER_DAY : 0;
  const [shrink, grow] = [
    end - start - SCHEDULE_STEP_MINUTES,
    endDay ? lastStep - (end - start) : Infinity,
  ];

  const startRoom = { least: Math.max(0, ...endsBefore) - start, most: lastStep - start };
  const endRoom = {
    least: endDay - end,
    most: Math.min(endDay + MINUTES_PER_DAY, ...startsAfter) - end,
  };
  const shift = {
    start: [startRoom, { least: -grow, most: shrink }],
    end: [endRoom, { least: -shrink, most: grow }],
    whole: [startRoom, endRoom],
  }[part].reduce(
    (asked, { least, most }) => Math.max(least, Math.min(most, asked)),
    nearestStep(minutes),
  );

  const newEnd = part === 'start' ? end : end + shift;
  return {
    ...block,
    start: timeOf(part === 'end' ? start : start + shift),
    end: timeOf(newEnd > MINUTES_PER_DAY ? newEnd - MINUTES_PER_DAY : newEnd),
  };
}
