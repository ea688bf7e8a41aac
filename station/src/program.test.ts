import { DAY, HOUR, WEEK } from '@roomtide/core/time';
import { expect, test } from 'vitest';
import { nextChange, segmentAt } from './program';

const program = {
  segments: [
    [HOUR, 23, 'hold'],
    [5 * HOUR, 17, 'eco'],
  ],
  fallbackFrom: DAY,
  fallbackWeek: [
    [0, 17, 'eco'],
    [6 * HOUR, 21, 'comfort'],
    [22 * HOUR, 17, 'eco'],
  ],
};

test.each([
  ['before the first segment', 0, 23, 5 * HOUR],
  ['just before a change', 5 * HOUR - 1, 23, 5 * HOUR],
  ['at a change, looking past the start of the fallback', 5 * HOUR, 17, DAY + 6 * HOUR],
  ['in the first fallback week', DAY + 7 * HOUR, 21, DAY + 22 * HOUR],
  ['across the end of a week', 3 * DAY, 17, DAY + WEEK + 6 * HOUR],
  ['a year on', DAY + 52 * WEEK + 6 * HOUR, 21, DAY + 52 * WEEK + 22 * HOUR],
])('%s', (_name, now, target, change) => {
  expect(segmentAt(program, now)[1]).toBe(target);
  expect(nextChange(program, now)).toBe(change);
});

test('a constant program has no next change', () => {
  const always = [[0, 20, 'manual']];
  expect(nextChange({ segments: always, fallbackFrom: DAY, fallbackWeek: always }, 0)).toBeNull();
});
