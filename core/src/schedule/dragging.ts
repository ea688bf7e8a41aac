import { SCHEDULE_STEP_MINUTES, type ScheduleBlock } from '../contract';
import { MINUTES_PER_DAY, minutesOf, timeOf } from '../time';

export interface Grip {
  block: ScheduleBlock;
  part: 'start' | 'end' | 'whole';
}

export function nearestStep(minutes: number): number {
  return Math.round(minutes / SCHEDULE_STEP_MINUTES) * SCHEDULE_STEP_MINUTES;
}

/**
 * What a finger at minute `at` of the day takes hold of. An edge is caught from up to `reach`
 * minutes outside its block, so that the middle of even a short block is left for moving it.
 */
export function gripAt(day: readonly ScheduleBlock[], at: number, reach: number): Grip | null {
  const distance = ({ start, end }: ScheduleBlock): number =>
    Math.max(minutesOf(start) - at, at - minutesOf(end), 0);
  const [block] = [...day].sort((a, b) => distance(a) - distance(b));
  if (!block || distance(block) > reach) return null;

  const [start, end] = [minutesOf(block.start), minutesOf(block.end)];
  const inside = Math.min(reach, (end - start) / 4);
  if (at <= start + inside) return { block, part: 'start' };
  return { block, part: at >= end - inside ? 'end' : 'whole' };
}

/** The block after a drag by `minutes`: in whole steps, stopped by its neighbours and midnight. */
export function dragBlock(
  day: readonly ScheduleBlock[],
  { block, part }: Grip,
  minutes: number,
): ScheduleBlock {
  const [start, end] = [minutesOf(block.start), minutesOf(block.end)];
  const endsBefore = day.map((other) => minutesOf(other.end)).filter((edge) => edge <= start);
  const startsAfter = day.map((other) => minutesOf(other.start)).filter((edge) => edge >= end);
  const spare = end - start - SCHEDULE_STEP_MINUTES;
  const least = part === 'end' ? -spare : Math.max(0, ...endsBefore) - start;
  const most = part === 'start' ? spare : Math.min(MINUTES_PER_DAY, ...startsAfter) - end;
  const shift = Math.max(least, Math.min(most, nearestStep(minutes)));
  return {
    ...block,
    start: timeOf(part === 'end' ? start : start + shift),
    end: timeOf(part === 'start' ? end : end + shift),
  };
}
