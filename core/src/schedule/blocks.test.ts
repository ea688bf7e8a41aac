import { describe, expect, it } from 'vitest';
import { blockProblems, storedBlocks, wholeBlocks, type ScheduleBlock } from '../contract';
import { DAY, HOUR, instantOf, localTime } from '../time';
import {
  DEFAULT_SCHEDULE,
  WEEKDAYS,
  copyDay,
  newRoomFacts,
  nextLevelChange,
  scheduleFacts,
  sortBlocks,
  timeline,
} from '.';

const ZONE = 'Europe/Berlin';
const MONDAY = '2027-01-11';
const at = (time: string, date = MONDAY) => instantOf(date, time, ZONE);
const block = (weekday: number, start: string, end: string, temps = {}): ScheduleBlock => ({
  weekday,
  start,
  end,
  level: 'comfort',
  ...temps,
});
const night = (weekday: number) => block(weekday, '22:00', '06:00');

function room(blocks: ScheduleBlock[], exceptions: object[] = [], others: ScheduleBlock[] = []) {
  const schedule = {
    ...DEFAULT_SCHEDULE,
    blocks: storedBlocks(blocks),
    exceptions: exceptions.map((one) => ({
      from: MONDAY,
      to: MONDAY,
      weekday: 0,
      scheduleId: null,
      ...one,
    })),
  };
  const other = { id: 'other', blocks: storedBlocks(others) };
  return { ...newRoomFacts(ZONE), schedule: scheduleFacts(schedule, [other]) };
}

const fromMonday = (facts: Parameters<typeof timeline>[0], days = 1) =>
  timeline(facts, at('00:00'), at('00:00') + days * DAY)
    .map((stretch) => `${localTime(stretch.at, ZONE)} ${stretch.target}`)
    .join(', ');

describe('an overnight block', () => {
  it('is stored in halves and found again, also from Saturday to Sunday', () => {
    const stored = sortBlocks(storedBlocks([night(6)]));
    expect(stored).toEqual([block(0, '00:00', '06:00'), block(6, '22:00', '24:00')]);
    expect(wholeBlocks(stored)).toEqual([night(6)]);
  });

  it.each([
    ['whole days', [block(1, '00:00', '24:00'), block(2, '00:00', '24:00')]],
    ['a day or more', [block(1, '08:00', '24:00'), block(2, '00:00', '08:00')]],
    [
      'two temperatures',
      [block(1, '22:00', '24:00'), block(2, '00:00', '06:00', { comfortHeat: 19 })],
    ],
  ])('is not made of %s', (_, stored) => {
    expect(wholeBlocks(stored)).toEqual(stored);
  });

  it('is copied whole', () => {
    const copied = storedBlocks(copyDay([night(1)], 1, [0, 2, 3, 4, 5, 6]));
    expect(wholeBlocks(copied)).toEqual(WEEKDAYS.map(night));
  });

  it('overlaps the next morning by name', () => {
    expect(blockProblems([night(6), block(0, '05:00', '07:00')])).toEqual([
      { index: 1, message: 'Sunday: 05:00–07:00 overlaps Saturday’s 22:00–06:00' },
    ]);
    expect(blockProblems([night(6), block(0, '06:00', '07:00')])).toEqual([]);
  });

  it('runs to its end after an exception that follows it', () => {
    expect(fromMonday(room([night(3)], [{ weekday: 3 }]), 2)).toBe('00:00 17, 22:00 21, 06:00 17');
  });

  it('runs into a day off, which drops its own night whole', () => {
    const facts = room([night(0), night(1)], [{ weekday: 5 }]);
    expect(fromMonday(facts, 2)).toBe('00:00 21, 06:00 17');
  });

  it('gives way to the blocks of the exception that it runs into', () => {
    const facts = room(
      [night(0), block(5, '04:00', '08:00', { comfortHeat: 23 })],
      [{ weekday: 5 }],
    );
    expect(fromMonday(facts)).toBe('00:00 21, 04:00 23, 08:00 17');
  });
});

describe('a block’s own temperature', () => {
  const morning = block(1, '06:00', '08:00', { comfortHeat: 23 });
  const bathroom = room([morning, block(1, '19:00', '22:00', { comfortCool: 22 })]);
  const stepped = room([block(1, '02:00', '06:00'), morning, block(1, '08:00', '10:00')]);

  it('applies in its season only', () => {
    expect(fromMonday(bathroom)).toBe('00:00 17, 06:00 23, 08:00 17, 19:00 21, 22:00 17');
    expect(fromMonday({ ...bathroom, systemMode: 'cooling' })).toBe(
      '00:00 27, 06:00 24, 08:00 27, 19:00 22, 22:00 27',
    );
  });

  it('is warmed up for, also from a cooler block, and is not left early for one', () => {
    const earlyStart = { ...stepped.earlyStart, coldLeadMinutes: 30, coldLeadUntil: at('24:00') };
    expect(fromMonday({ ...stepped, earlyStart })).toBe(
      '00:00 17, 01:30 21, 02:00 21, 05:30 23, 06:00 23, 08:00 21, 10:00 17',
    );
  });

  it('ends an "until next schedule" hold where it changes', () => {
    expect(nextLevelChange(stepped, at('07:00'))).toBe(at('08:00'));
  });

  it('is not turned down by a party', () => {
    const party = { type: 'party', startAt: at('05:00'), setbackTemp: null } as const;
    const modes = [{ ...party, endAt: party.startAt + 4 * HOUR }];
    expect(fromMonday({ ...room([morning]), modes })).toBe(
      '00:00 17, 05:00 21, 06:00 23, 08:00 21, 09:00 17',
    );
  });

  it('is not taken from another schedule', () => {
    const facts = room([], [{ weekday: 1, scheduleId: 'other' }], [morning]);
    expect(fromMonday(facts)).toBe('00:00 17, 06:00 21, 08:00 17');
  });
});

it('follows a week of night shifts day by day', () => {
  const shifts = { to: '2027-01-17', weekday: null, scheduleId: 'other' };
  const facts = room(DEFAULT_SCHEDULE.blocks, [shifts], [1, 2, 3, 4, 5].map(night));
  expect(fromMonday(facts, 7)).toBe(`00:00 17${', 22:00 21, 06:00 17'.repeat(5)}`);
});
