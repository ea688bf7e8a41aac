import { expect, it } from 'vitest';
import type { ScheduleDraft } from '../contract';
import { DEFAULT_SCHEDULE, mergeEdits } from '.';

const daysOff = (from: string, to: string) => ({ from, to, weekday: 0, scheduleId: null });
const easter = daysOff('2027-03-26', '2027-03-29');
const before: ScheduleDraft = { ...DEFAULT_SCHEDULE, exceptions: [easter], roomIds: ['a', 'b'] };
const endingAt = (ends: Record<number, string>) =>
  before.blocks.map((block) => ({ ...block, end: ends[block.weekday] ?? block.end }));
const merge = (mine: Partial<ScheduleDraft>, theirs: Partial<ScheduleDraft>) =>
  mergeEdits({ ...before, ...theirs }, { before, after: { ...before, ...mine } });

it('keeps my Monday and their Saturday', () => {
  expect(
    merge(
      { blocks: endingAt({ 1: '20:00' }), ecoHeat: 16 },
      { blocks: endingAt({ 6: '01:00' }), name: 'Ours' },
    ),
  ).toEqual({ ...before, blocks: endingAt({ 1: '20:00', 6: '01:00' }), ecoHeat: 16, name: 'Ours' });
});

it('takes my version of a day that both changed', () => {
  const mine = { blocks: endingAt({ 1: '20:00' }) };
  expect(merge(mine, { blocks: endingAt({ 1: '23:00' }) }).blocks).toEqual(mine.blocks);
});

it('keeps the rooms and exceptions that each added or took out', () => {
  const [may, june] = [daysOff('2027-05-01', '2027-05-03'), daysOff('2027-06-01', '2027-06-01')];
  expect(
    merge(
      { roomIds: ['b', 'c'], exceptions: [may] },
      { roomIds: ['a', 'b', 'd'], exceptions: [easter, june] },
    ),
  ).toMatchObject({ roomIds: ['b', 'd', 'c'], exceptions: [may, june] });
});

it('takes my version of an exception that both extended', () => {
  const mine = { exceptions: [{ ...easter, to: '2027-03-31' }] };
  const theirs = { exceptions: [{ ...easter, to: '2027-03-30' }] };
  expect(merge(mine, theirs).exceptions).toEqual(mine.exceptions);
});
