import { DEFAULT_SCHEDULE } from '@roomtide/core/schedule';
import { expect, it } from 'vitest';
import { replaySchedule } from './schedule';

const line = (changes = {}) =>
  JSON.stringify({
    timezone: 'Europe/Berlin',
    systemMode: 'heating',
    from: '2027-01-07T00:00:00Z',
    to: '2027-01-07T12:00:00Z',
    room: { minTarget: 5, maxTarget: 30 },
    schedule: DEFAULT_SCHEDULE,
    ...changes,
  });

it('lists changes of value, and not those of reason alone', () => {
  expect(replaySchedule(`${line({ earlyStartMinutes: 30 })}\r\n\r\n`)).toEqual([
    [
      { at: '2027-01-07T00:00:00.000Z', target: 17 },
      { at: '2027-01-07T04:30:00.000Z', target: 21 },
    ],
  ]);
});

it.each([
  ['the file is empty', '\n'],
  ['line 2 is not JSON', `${line()}\n{"cut off`],
  ['line 1: timezone: Choose a time zone', line({ timezone: 'Europe/Atlantis' })],
  ['line 1: to: Must be after', line({ to: '2026-01-01T00:00:00Z' })],
])('refuses a bad file with "%s"', (message, text) => {
  expect(() => replaySchedule(text)).toThrow(message);
});
