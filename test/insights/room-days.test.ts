import { summariseDays } from '@roomtide/core/insights';
import { MINUTE, instantOf } from '@roomtide/core/time';
import { expect, it } from 'vitest';
import { ZONE, live } from './support/lived-room';
import { studyOf } from './support/study';

const [usual] = live({ fromDay: -1 });
const heatingFrom = (date, time, count) =>
  Array.from({ length: count }, (_, index) => ({
    ...usual,
    at: instantOf(date, time, ZONE) + index * 5 * MINUTE,
    activeSeconds: 300,
  }));

it('counts 25 hours on the day the clocks go back', () => {
  expect(summariseDays(heatingFrom('2027-10-31', '00:00', 300), ZONE)).toMatchObject([
    { date: '2027-10-31', heatingMinutes: 1500 },
  ]);
});

it('splits heating at midnight', () => {
  const days = summariseDays(heatingFrom('2027-01-13', '23:55', 2), ZONE);
  expect(days.map(({ heatingMinutes }) => heatingMinutes)).toEqual([5, 5]);
});

it('keeps a hold whole through a window pause, whose 7° is nobody’s setting', () => {
  const readings = heatingFrom('2027-01-12', '14:00', 24).map((reading, index) => ({
    ...reading,
    outdoor: -12.3,
    ...(index >= 4 && index < 8
      ? { reason: 'window', target: 7, temp: 18 }
      : { reason: 'hold', target: 23, temp: 21 }),
  }));
  const [{ room, hours }] = studyOf(readings).rooms;
  expect(room.days).toMatchObject([
    { holds: [{ start: 840, end: 960, temp: 23 }], airings: [{ minutes: 20, fall: 3 }] },
  ]);
  expect([...hours.target.slice(-10, -8)]).toEqual([NaN, 23]);
  expect([...hours.outdoor.slice(-11, -9)]).toEqual([NaN, expect.closeTo(-12.3)]);
});
