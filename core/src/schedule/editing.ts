import { LIMITS, type ScheduleBlock } from '../contract';
import { minutesOf, timeOf } from '../time';

const PROPOSED_MINUTES = 120;
const PROPOSED_START = minutesOf('07:00');

export function sortBlocks(blocks: readonly ScheduleBlock[]): ScheduleBlock[] {
  return [...blocks].sort(
    (a, b) => a.weekday - b.weekday || minutesOf(a.start) - minutesOf(b.start),
  );
}

export function blocksOn(blocks: readonly ScheduleBlock[], weekday: number): ScheduleBlock[] {
  return sortBlocks(blocks.filter((block) => block.weekday === weekday));
}

/** 22:00–06:00 becomes 22:00–24:00 and 00:00–06:00 of the next day. */
export function splitOverMidnight(block: ScheduleBlock): ScheduleBlock[] {
  if (block.start < block.end) return [block];
  return [
    { ...block, end: '24:00' },
    { ...block, weekday: (block.weekday + 1) % 7, start: '00:00' },
  ].filter(({ start, end }) => start < end);
}

/** Replaces whatever the other days had. */
export function copyDay(
  blocks: readonly ScheduleBlock[],
  from: number,
  to: readonly number[],
): ScheduleBlock[] {
  const day = blocksOn(blocks, from);
  return sortBlocks([
    ...blocks.filter(({ weekday }) => !to.includes(weekday)),
    ...to.flatMap((weekday) => day.map((block) => ({ ...block, weekday }))),
  ]);
}

/** Times to propose for a new block: the first free two hours from `from` minutes, or else any gap. */
export function freeSlot(
  blocks: readonly ScheduleBlock[],
  weekday: number,
  from = PROPOSED_START,
): { start: string; end: string } | null {
  const day = blocksOn(blocks, weekday);
  const gaps = [0, ...day.map(({ end }) => minutesOf(end))]
    .map((start, index) => ({ start, end: minutesOf(day[index]?.start ?? '24:00') }))
    .filter(({ start, end }) => start < end);
  const gap =
    gaps
      .map(({ start, end }) => ({ start: Math.max(start, from), end }))
      .find(({ start, end }) => end - start >= PROPOSED_MINUTES) ?? gaps[0];
  if (!gap) return null;
  return { start: timeOf(gap.start), end: timeOf(Math.min(gap.end, gap.start + PROPOSED_MINUTES)) };
}

/** The name itself, or "Name 2" and so on where it is taken, within the length limit. */
export function unusedName(name: string, taken: readonly string[]): string {
  const used = new Set(taken.map((other) => other.toLowerCase()));
  for (let count = 1; ; count += 1) {
    const suffix = count === 1 ? '' : ` ${count}`;
    const stem = [...name].slice(0, LIMITS.nameLength - suffix.length).join('');
    const candidate = stem.trimEnd() + suffix;
    if (!used.has(candidate.toLowerCase())) return candidate;
  }
}
