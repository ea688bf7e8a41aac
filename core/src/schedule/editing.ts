import { LIMITS, blockMinutes, nameKey, type ScheduleBlock } from '../contract';
import { MINUTES_PER_DAY, minutesOf, timeOf } from '../time';
import type { Period } from './comfort-calendar';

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

export interface PlacedBlock extends Period {
  block: ScheduleBlock;
}

/** The whole blocks of a weekday and the days beside it, in minutes from that weekday's start. */
export function placedAround(week: readonly ScheduleBlock[], weekday: number): PlacedBlock[] {
  return [-1, 0, 1].flatMap((days) =>
    blocksOn(week, (weekday + days + 7) % 7).map((block) => {
      const { start, end } = blockMinutes(block);
      return { block, start: start + days * MINUTES_PER_DAY, end: end + days * MINUTES_PER_DAY };
    }),
  );
}

/** Those that are on the weekday itself, starting with the night before's. */
export function placedOn(week: readonly ScheduleBlock[], weekday: number): PlacedBlock[] {
  return placedAround(week, weekday).filter(({ start, end }) => start < MINUTES_PER_DAY && end > 0);
}

/** Replaces the whole blocks that start on the other days. */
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
  const taken = placedAround(blocks, weekday).filter(({ end }) => end > 0);
  const gaps = [0, ...taken.map(({ end }) => end)]
    .map((start, index) => ({
      start,
      end: Math.min(taken[index]?.start ?? Infinity, MINUTES_PER_DAY),
    }))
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
  const used = new Set(taken.map(nameKey));
  for (let count = 1; ; count += 1) {
    const suffix = count === 1 ? '' : ` ${count}`;
    const stem = [...name].slice(0, LIMITS.nameLength - suffix.length).join('');
    const candidate = stem.trimEnd() + suffix;
    if (!used.has(nameKey(candidate))) return candidate;
  }
}
