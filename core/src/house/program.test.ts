import { expect, test } from 'vitest';
import { newRoomFacts, roomProgram } from '../schedule';
import { DAY, HOUR, WEEK } from '../time';
import { aimOf, turnEnd } from './program';

const program = {
  minTarget: 5,
  maxTarget: 24,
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
])('the target and its next change %s', (_name, now, target, change) => {
  const aim = aimOf(program, undefined, now);
  expect([aim.target, aim.coming[0][0]]).toEqual([target, change]);
});

test('a turn is clamped, and hides the changes that come before its end', () => {
  const aim = aimOf(program, { target: 28, until: DAY + 6 * HOUR }, 2 * HOUR);
  expect([aim.target, aim.reason, aim.coming[0]]).toEqual([
    24,
    'hold',
    [DAY + 6 * HOUR, 21, 'comfort'],
  ]);
});

const MIDNIGHT = Date.UTC(2027, 0, 13);
const at = (hours) => MIDNIGHT + hours * HOUR;
const frost = { earlyStart: { coldLeadMinutes: 60, coldLeadUntil: at(36), planned: [] } };

test.each([
  ['on the schedule', {}, 12, 25, 22],
  ['during a Boost', { hold: { temp: 23, until: at(13), kind: 'boost' } }, 12, 25, 22],
  [
    'during a hold that outlasts comfort',
    { hold: { temp: 23, until: at(33), kind: 'hours' } },
    12,
    25,
    22,
  ],
  ['with a window open', { windowOpenUntil: at(12.5) }, 12, 25, 22],
  ['on the third day of Away', { modes: [{ type: 'away', startAt: 0, endAt: null }] }, 71, 25, 78],
  ['to less than the warm-up asks', frost, 23, 18, 29],
  ['to more than the warm-up asks', frost, 23, 25, 30],
  ['without a schedule', { schedule: null }, 12, 25, 36],
  [
    'during a hold without a schedule',
    { schedule: null, hold: { temp: 23, until: at(13), kind: 'hours' } },
    12,
    25,
    36,
  ],
])('a turn %s ends as it would on the server', (_name, facts, hour, target, end) => {
  const room = roomProgram({ ...newRoomFacts('UTC'), ...facts }, at(12));
  expect(turnEnd(room, 'heating', target, at(hour))).toBe(at(end));
});

test('in a plan of release 1.0, too, a turn outlasts the hold that it replaces', () => {
  expect(turnEnd(program, 'heating', 25, 2 * HOUR)).toBe(DAY + 6 * HOUR);
});
