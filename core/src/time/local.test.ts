import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  HOUR,
  MINUTE,
  addDays,
  daysBetween,
  instantOf,
  localDate,
  localTime,
  timeOf,
  weekdayOf,
} from '.';

const ZONES = [
  'Europe/Berlin',
  'America/Santiago',
  'America/Havana',
  'America/Nuuk',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
  'Africa/Casablanca',
  'Antarctica/Troll',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
];

describe('instantOf', () => {
  it.each([
    ['an ordinary time', 'Europe/Berlin', '2027-01-07', '06:00', '2027-01-07T05:00Z'],
    ['the end of a day', 'Europe/Berlin', '2027-01-07', '24:00', '2027-01-07T23:00Z'],
    ['a skipped time', 'Europe/Berlin', '2027-03-28', '02:30', '2027-03-28T01:00Z'],
    ['a time after the jump', 'Europe/Berlin', '2027-03-28', '03:15', '2027-03-28T01:15Z'],
    ['a repeated time', 'Europe/Berlin', '2027-10-31', '02:30', '2027-10-31T00:30Z'],
    ['the end of a repeated hour', 'Europe/Berlin', '2027-10-31', '03:00', '2027-10-31T02:00Z'],
    ['a skipped midnight', 'America/Santiago', '2025-09-07', '00:00', '2025-09-07T04:00Z'],
    ['a skipped half hour', 'Australia/Lord_Howe', '2025-10-05', '02:15', '2025-10-04T15:30Z'],
    ['a skipped day', 'Pacific/Apia', '2011-12-30', '12:00', '2011-12-30T10:00Z'],
  ])('places %s', (_, zone, date, time, expected) => {
    expect(instantOf(date, time, zone)).toBe(Date.parse(expected));
  });

  it.each([
    ['2027-03-28', 23],
    ['2027-06-01', 24],
    ['2027-10-31', 25],
  ])('gives %s %i hours in Berlin', (date, hours) => {
    const [start, end] = ['00:00', '24:00'].map((time) => instantOf(date, time, 'Europe/Berlin'));
    expect(end! - start!).toBe(hours * HOUR);
  });
});

it.each(ZONES)('reads the clock of %s as Intl does', (timeZone) => {
  const intl = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  fc.assert(
    fc.property(fc.nat(3 * 365), fc.nat(1439), (days, minutes) => {
      const [date, time] = [addDays('2025-01-01', days), timeOf(minutes)];
      const at = instantOf(date, time, timeZone);
      expect(`${localDate(at, timeZone)} ${localTime(at, timeZone)}`).toBe(intl.format(at));
      expect(weekdayOf(localDate(at, timeZone))).toBe(
        new Date(localDate(at, timeZone)).getUTCDay(),
      );
      expect(intl.format(at) >= `${date} ${time}`).toBe(true);
      expect(intl.format(at - MINUTE) < `${date} ${time}`).toBe(true);
    }),
    { seed: 1, numRuns: 200 },
  );
});

it('counts calendar days across months, years and leap days', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
  expect(daysBetween('2027-03-27', '2027-03-29')).toBe(2);
  expect(weekdayOf('2027-01-10')).toBe(0);
});

it.each([
  ['Europe/Kyiv', '14:00'],
  ['Asia/Kolkata', '17:30'],
  ['America/Nuuk', '10:00'],
  ['Pacific/Kanton', '01:00'],
])('reads the clock of %s under its former name', (zone, time) => {
  expect(localTime(Date.parse('2027-01-07T12:00Z'), zone)).toBe(time);
});
