import { describe, expect, it } from 'vitest';
import { fieldErrors, scheduleDraftSchema, type ScheduleBlock } from '../contract';
import { timeOf } from '../time';
import {
  DEFAULT_SCHEDULE,
  SCHEDULE_TEMPLATES,
  copyDay,
  dragBlock,
  freeSlot,
  gripAt,
  unusedName,
  withLevelTemp,
} from '.';

const block = (weekday: number, start: string, end: string): ScheduleBlock => ({
  weekday,
  start,
  end,
  level: 'comfort',
});

it('replaces the days that a day is copied to, and no others', () => {
  const blocks = [
    block(1, '06:00', '08:00'),
    block(2, '10:00', '12:00'),
    block(4, '01:00', '02:00'),
  ];
  expect(copyDay(blocks, 1, [2, 3])).toEqual([
    ...[1, 2, 3].map((weekday) => block(weekday, '06:00', '08:00')),
    blocks[2],
  ]);
  expect(copyDay(blocks, 0, [1, 2])).toEqual([blocks[2]]);
});

it.each([
  [[], { start: '07:00', end: '09:00' }],
  [[block(1, '06:00', '22:00')], { start: '22:00', end: '24:00' }],
  [[block(1, '00:30', '24:00')], { start: '00:00', end: '00:30' }],
  [[block(1, '00:00', '24:00')], null],
  [[block(0, '22:00', '08:00')], { start: '08:00', end: '10:00' }],
  [[block(0, '22:00', '08:00'), block(1, '08:00', '01:00')], null],
])('proposes free time for a new block (%#)', (blocks, expected) => {
  expect(freeSlot(blocks, 1)).toEqual(expected);
});

it('finds a name that is free and short enough', () => {
  expect(unusedName('Bedroom', ['Everyday'])).toBe('Bedroom');
  expect(unusedName('Bedroom', ['bedroom', 'Bedroom 2'])).toBe('Bedroom 3');
  expect(unusedName('🛁'.repeat(60), ['🛁'.repeat(60)])).toBe(`${'🛁'.repeat(58)} 2`);
});

it.each([
  ['the middle moves the block', 7, 50, '06:45–08:45'],
  ['just outside an edge moves that edge', 5, -60, '05:00–08:00'],
  ['an edge stops at the next block', 8, 600, '06:00–12:00'],
  ['a block stops at midnight', 7, -900, '00:00–02:00'],
  ['an edge leaves one step', 8, -600, '06:00–06:15'],
  ['of two touching blocks, the one under the finger gives way', 14.1, 60, '15:00–18:00'],
  ['an end reaches 24:00', 18, 900, '14:00–24:00'],
  ['empty time moves nothing', 2, 60, null],
])('dragging: %s', (_, hour, minutes, expected) => {
  const day = [block(1, '06:00', '08:00'), block(1, '12:00', '14:00'), block(1, '14:00', '18:00')];
  const grip = gripAt(day, 1, hour * 60, 90);
  const moved = grip && dragBlock(day, grip, minutes);
  expect(moved && `${moved.start}–${moved.end}`).toBe(expected);
});

it.each([
  ['the evening moves the whole night', 1, 22.5, -60, '20:00–05:00'],
  ['the morning moves the whole night', 2, 3, 60, '22:00–07:00'],
  ['the end stops at the next day’s block', 2, 6, 600, '21:00–09:00'],
  ['the end comes back as far as midnight', 2, 6, -600, '21:00–24:00'],
  ['the start stays on its day', 1, 21, 600, '23:45–06:00'],
  ['it never lasts a whole day', 1, 21, -1200, '06:15–06:00'],
])('dragging overnight: %s', (_, weekday, hour, minutes, expected) => {
  const week = [block(1, '21:00', '06:00'), block(2, '09:00', '10:00')];
  const grip = gripAt(week, weekday, hour * 60, 60);
  const moved = grip && dragBlock(week, grip, minutes);
  expect(`${moved?.start}–${moved?.end}`).toBe(expected);
});

it.each([
  ['heating', 'comfort', 16, { comfortHeat: 16, ecoHeat: 16 }],
  ['heating', 'eco', 18, { comfortHeat: 21, ecoHeat: 18 }],
  ['cooling', 'comfort', 28, { comfortCool: 28, ecoCool: 28 }],
  ['cooling', 'eco', 23, { comfortCool: 23, ecoCool: 23 }],
] as const)('keeps eco the thriftier when %s %s becomes %d', (season, level, temp, expected) => {
  expect(withLevelTemp(DEFAULT_SCHEDULE, season, level, temp)).toEqual(expected);
});

describe('a draft', () => {
  function errorsOf(changes: object) {
    const draft = { ...DEFAULT_SCHEDULE, exceptions: [], roomIds: [], ...changes };
    const { error } = scheduleDraftSchema.safeParse(draft);
    return error ? fieldErrors(error) : {};
  }
  const blocks = (...list: unknown[]) => ({ blocks: list });
  const dates = (...ranges: string[][]) => ({
    exceptions: ranges.map(([from, to]) => ({ from, to, weekday: 0, scheduleId: null })),
  });
  const hourly = Array.from({ length: 11 }, (_, h) =>
    block(1, timeOf(h * 60), timeOf(h * 60 + 30)),
  );

  it.each(Object.values(SCHEDULE_TEMPLATES))('from the template $name is valid', (template) => {
    expect(errorsOf(template)).toEqual({});
  });

  it('may have touching blocks, and one that ends at 24:00', () => {
    expect(errorsOf(blocks(block(1, '07:00', '09:00'), block(1, '09:00', '24:00')))).toEqual({});
  });

  it.each([
    [
      'Monday: 08:00–10:00 overlaps 07:00–09:00',
      'blocks.1',
      blocks(block(1, '07:00', '09:00'), block(1, '08:00', '10:00')),
    ],
    ['Use steps of 15 minutes', 'blocks.0.start', blocks(block(1, '07:10', '09:00'))],
    ['Enter a time like 06:30', 'blocks.0.end', blocks(block(1, '07:00', '24:15'))],
    ['End after the start', 'blocks.0.end', blocks(block(1, '09:00', '09:00'))],
    ['Choose a day of the week', 'blocks.0.weekday', blocks(block(7, '07:00', '09:00'))],
    ['Monday: use at most 10 blocks a day', 'blocks.10', blocks(...hourly)],
    ['Use at most 10 blocks a day', 'blocks', blocks(...Array(3000).fill(hourly[0]))],
    ['For heating, eco cannot be warmer than comfort', 'ecoHeat', { ecoHeat: 22 }],
    ['For cooling, eco cannot be cooler than comfort', 'ecoCool', { ecoCool: 23 }],
    [
      'Monday: the block from 07:00 cannot be cooler than eco for heating',
      'blocks.0.comfortHeat',
      blocks({ ...block(1, '07:00', '09:00'), comfortHeat: 16 }),
    ],
    [
      'Monday: the block from 07:00 cannot be warmer than eco for cooling',
      'blocks.0.comfortCool',
      blocks({ ...block(1, '07:00', '09:00'), comfortCool: 28 }),
    ],
    [
      'Only a comfort block can have its own temperature',
      'blocks.0.level',
      blocks({ ...block(1, '07:00', '09:00'), level: 'eco', comfortHeat: 22 }),
    ],
    ['Use steps of 0.5 °C', 'comfortHeat', { comfortHeat: 21.3 }],
    ['End on or after the first day', 'exceptions.0.to', dates(['2027-02-02', '2027-02-01'])],
    ['Enter a date', 'exceptions.0.from', dates(['2027-02-30', '2027-03-05'])],
    ['An exception lasts at most 366 days', 'exceptions.0.to', dates(['2027-01-01', '2028-01-02'])],
    [
      'These dates overlap another exception',
      'exceptions.1',
      dates(['2027-02-01', '2027-02-05'], ['2027-02-05', '2027-02-06']),
    ],
  ])('is refused with "%s"', (message, field, changes) => {
    expect(errorsOf(changes)).toEqual({ [field]: message });
  });
});
