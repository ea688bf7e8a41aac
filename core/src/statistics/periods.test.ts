import { expect, test } from 'vitest';
import { periodAfter, periodAround, periodBefore, sameStretchBefore } from './periods';

test.each([
  ['day', '2028-03-01', '2028-03-01', '2028-03-01', '2028-02-29'],
  ['week', '2027-01-03', '2026-12-28', '2027-01-03', '2026-12-21'],
  ['week', '2027-01-04', '2027-01-04', '2027-01-10', '2026-12-28'],
  ['month', '2028-02-10', '2028-02-01', '2028-02-29', '2028-01-01'],
  ['month', '2027-03-31', '2027-03-01', '2027-03-31', '2027-02-01'],
  ['month', '2026-12-31', '2026-12-01', '2026-12-31', '2026-11-01'],
  ['year', '2027-12-04', '2027-01-01', '2027-12-31', '2026-01-01'],
  ['year', '2028-02-04', '2027-03-01', '2028-02-29', '2026-03-01'],
] as const)('the %s around %s is %s to %s', (range, date, first, last, firstBefore) => {
  const period = periodAround(range, date);
  expect(period).toEqual({ range, first, last });
  expect(periodBefore(period).first).toBe(firstBefore);
  expect(periodAfter(periodBefore(period))).toEqual(period);
});

test.each([
  ['month', '2027-03-28T19:00+02:00', '2027-02-28T19:00+01:00'],
  ['month', '2027-03-30T08:00+02:00', '2027-03-01T00:00+01:00'],
  ['month', '2027-02-28T19:00+01:00', '2027-01-28T19:00+01:00'],
  ['day', '2027-03-28T19:00+02:00', '2027-03-27T19:00+01:00'],
  ['week', '2027-10-31T12:00+01:00', '2027-10-24T12:00+02:00'],
  ['year', '2028-02-29T10:00+01:00', '2027-03-01T00:00+01:00'],
  ['year', '2028-07-04T10:00+02:00', '2027-07-04T10:00+02:00'],
] as const)('a %s that has reached %s is compared up to %s', (range, now, to) => {
  const period = periodAround(range, now.slice(0, 10));
  expect(sameStretchBefore(period, Date.parse(now), 'Europe/Berlin').to).toBe(Date.parse(to));
});
