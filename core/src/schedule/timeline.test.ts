import { describe, expect, it } from 'vitest';
import {
  LIMITS,
  MAX_BLOCKS_PER_DAY,
  type ModeType,
  type RoomFacts,
  type RoomProgram,
  type ScheduleBlock,
  type ScheduleFacts,
} from '../contract';
import { DAY, HOUR, MINUTE, SECOND, WEEK, instantOf, localTime, timeOf } from '../time';
import {
  DEFAULT_SCHEDULE,
  NO_EARLY_START,
  WEEKDAYS,
  comfortStarts,
  currentAndNext,
  nextLevelChange,
  roomProgram,
  scheduleFacts,
  timeline,
} from '.';

const ZONE = 'Europe/Berlin';
const utc = Date.parse;
const berlin = (text: string) => instantOf(text.slice(0, 10), text.slice(11), ZONE);
/** A Thursday. */
const NOON = berlin('2027-01-07 12:00');

const comfort = (weekday: number, start: string, end: string): ScheduleBlock => ({
  weekday,
  start,
  end,
  level: 'comfort',
});
const daily = (start: string, end: string) => WEEKDAYS.map((day) => comfort(day, start, end));
const week = (blocks: ScheduleBlock[], exceptions: ScheduleFacts['exceptions'] = []) => ({
  schedule: { ...DEFAULT_SCHEDULE, blocks, exceptions },
});
const mode = (type: ModeType, startAt: number, endAt: number | null) => ({
  type,
  startAt,
  endAt,
  setbackTemp: type === 'holiday' ? 16 : null,
});
const cold = (minutes: number, planned: RoomFacts['earlyStart']['planned'] = []) => ({
  earlyStart: { coldLeadMinutes: minutes, coldLeadUntil: NOON + 30 * DAY, planned },
});

function room(changes: Partial<RoomFacts> = {}): RoomFacts {
  return {
    timezone: ZONE,
    systemMode: 'heating',
    minTarget: 5,
    maxTarget: 30,
    allowHeating: true,
    allowCooling: true,
    ...week(DEFAULT_SCHEDULE.blocks),
    manualTarget: 19,
    modes: [],
    hold: null,
    windowOpenUntil: null,
    earlyStart: NO_EARLY_START,
    ...changes,
  };
}

const oneDay = (facts: RoomFacts, from = NOON) =>
  timeline(facts, from, from + DAY).map((s) => `${localTime(s.at, ZONE)} ${s.target} ${s.reason}`);

describe('priority', () => {
  const window = { windowOpenUntil: NOON + HOUR };
  const hold = { hold: { temp: 23, until: NOON + 2 * HOUR } };
  const during = (type: ModeType) => ({ modes: [mode(type, NOON, NOON + 3 * HOUR)] });
  const cooling = { systemMode: 'cooling' } as const;

  it.each<[string, Partial<RoomFacts>, number | null, string]>([
    ['the schedule', {}, 21, 'comfort'],
    ['the schedule in cooling', cooling, 24, 'comfort'],
    ['Home', during('home'), 21, 'comfort'],
    ['Away', during('away'), 17, 'away'],
    ['Away in cooling', { ...during('away'), ...cooling }, 27, 'away'],
    ['Party over eco', { ...during('party'), ...week([]) }, 21, 'party'],
    ['no schedule', { schedule: null }, 19, 'manual'],
    ['Away with no schedule', { ...during('away'), schedule: null }, 17, 'away'],
    ['a window in cooling', { ...window, ...hold, ...cooling }, null, 'window'],
    ['a room that may not heat', { ...hold, allowHeating: false }, 7, 'off'],
    ['a room that may not cool', { ...hold, ...cooling, allowCooling: false }, null, 'off'],
  ])('follows %s', (_, changes, target, reason) => {
    expect(currentAndNext(room(changes), NOON).current).toEqual({ at: NOON, target, reason });
  });

  it('falls through window, hold and holiday to the schedule', () => {
    expect(oneDay(room({ ...window, ...hold, ...during('holiday') }))).toEqual([
      '12:00 7 window',
      '13:00 23 hold',
      '14:00 16 holiday',
      '15:00 21 comfort',
      '22:00 17 eco',
      '06:00 21 comfort',
    ]);
  });

  it('never resumes a mode that a later one cancelled', () => {
    const modes = [mode('holiday', NOON + HOUR, NOON + 2 * HOUR), mode('away', NOON - DAY, null)];
    expect(oneDay(room({ modes })).slice(0, 3)).toEqual([
      '12:00 17 away',
      '13:00 16 holiday',
      '14:00 21 comfort',
    ]);
  });

  it('limits even the frost floor, and says so', () => {
    const { current } = currentAndNext(room({ ...window, minTarget: 10 }), NOON);
    expect(current).toMatchObject({ target: 10, limitedFrom: 7 });
  });
});

describe('the next change', () => {
  it('keeps 07:00 on the clock when the clocks go forward', () => {
    const facts = room(week(daily('07:00', '22:00')));
    const { next } = currentAndNext(facts, berlin('2027-03-28 00:00'));
    expect(next?.at).toBe(utc('2027-03-28T05:00Z'));
  });

  it.each([
    ['2027-03-28', '2027-03-28T01:00Z'],
    ['2027-10-31', '2027-10-31T00:30Z'],
  ])('starts comfort from 02:30 once on %s', (date, expected) => {
    const facts = room(week(daily('02:30', '08:00')));
    const starts = comfortStarts(facts, berlin(`${date} 00:00`), berlin(`${date} 24:00`));
    expect(starts).toEqual([utc(expected)]);
  });

  it('passes over midnight between touching blocks', () => {
    const facts = room(week([comfort(0, '22:00', '24:00'), comfort(1, '00:00', '06:00')]));
    const now = berlin('2027-01-10 23:00');
    expect(currentAndNext(facts, now).next?.at).toBe(berlin('2027-01-11 06:00'));
    expect(nextLevelChange(facts, now)).toBe(berlin('2027-01-11 06:00'));
    expect(comfortStarts(facts, berlin('2027-01-11 00:00'), now + DAY)).toEqual([]);
  });

  it('ends a hold set at 00:51 at 07:30, not at an early start', () => {
    const facts = room({ ...week(daily('07:30', '16:30')), ...cold(60) });
    expect(nextLevelChange(facts, berlin('2027-01-08 00:51'))).toBe(berlin('2027-01-08 07:30'));
    expect(nextLevelChange(facts, berlin('2027-01-08 07:30'))).toBe(berlin('2027-01-08 16:30'));
  });

  it('resumes the schedule to the second at which the latest hold ends', () => {
    const hold = { temp: 23, until: NOON + 25 * SECOND + HOUR };
    expect(currentAndNext(room({ hold }), NOON + HOUR)).toMatchObject({
      current: { reason: 'hold' },
      next: { at: hold.until, reason: 'comfort' },
    });
  });

  it.each([week([]), week(daily('00:00', '24:00')), { schedule: null }])(
    'is none, and a hold lasts 24 h, where the level never changes (%#)',
    (changes) => {
      expect(currentAndNext(room(changes), NOON).next).toBeNull();
      expect(nextLevelChange(room(changes), NOON)).toBe(NOON + DAY);
    },
  );

  it('sees the end of a 365-day holiday', () => {
    const facts = room({ modes: [mode('holiday', NOON, NOON + 365 * DAY)] });
    expect(currentAndNext(facts, NOON).next).toMatchObject({ at: NOON + 365 * DAY, target: 21 });
  });

  it('sees an exception years ahead, without letting a hold wait for it', () => {
    const dayOff = { from: '2150-06-01', to: '2150-06-01', blocks: [] };
    const facts = room(week(daily('00:00', '24:00'), [dayOff]));
    expect(currentAndNext(facts, NOON).next?.at).toBe(berlin('2150-06-01 00:00'));
    expect(nextLevelChange(facts, NOON)).toBe(NOON + DAY);
  });
});

describe('early start', () => {
  const comfortAt = berlin('2027-01-08 06:00');
  const learned = (minutes: number, at = comfortAt) => [
    { startAt: at - minutes * MINUTE, comfortAt: at, reason: 'warmOnTime' as const },
  ];

  it.each<[string, Partial<RoomFacts>, string]>([
    ['takes a longer learned lead', cold(30, learned(90)), '04:30 21 warmOnTime'],
    ['takes a longer cold lead', cold(60, learned(45)), '05:00 21 earlyStart'],
    ['drops a start that has moved', cold(0, learned(90, comfortAt + HOUR)), '06:00 21 comfort'],
    ['does not cool early', { ...cold(60), systemMode: 'cooling' }, '06:00 24 comfort'],
  ])('%s', (_, changes, expected) => {
    expect(oneDay(room(changes))[2]).toBe(expected);
  });

  it('crosses midnight and leaves the end alone', () => {
    expect(oneDay(room({ ...week(daily('00:15', '02:00')), ...cold(60) }))).toEqual([
      '12:00 17 eco',
      '23:15 21 earlyStart',
      '00:15 21 comfort',
      '02:00 17 eco',
    ]);
  });
});

describe('dated exceptions', () => {
  const own = [comfort(5, '06:00', '08:00'), comfort(0, '09:00', '23:00')];
  const shifts = { id: 'shifts', blocks: [comfort(0, '04:00', '05:00')] };

  it.each([
    [null, ['00:00 17 eco', '09:00 21 comfort', '23:00 17 eco']],
    ['shifts', ['00:00 17 eco', '04:00 21 comfort', '05:00 17 eco']],
  ])('follow the Sunday of schedule %s on their dates only', (scheduleId, expected) => {
    const exceptions = [{ from: '2027-01-08', to: '2027-01-08', weekday: 0, scheduleId }];
    const schedule = scheduleFacts({ ...DEFAULT_SCHEDULE, blocks: own, exceptions }, [shifts]);
    expect(oneDay(room({ schedule }), berlin('2027-01-08 00:00'))).toEqual(expected);
    expect(oneDay(room({ schedule }), berlin('2027-01-15 00:00'))[1]).toBe('06:00 21 comfort');
  });
});

describe("a room's program", () => {
  function stationTarget({ segments, fallbackFrom, fallbackWeek }: RoomProgram, at: number) {
    const [list, time] =
      at < fallbackFrom ? [segments, at] : [fallbackWeek, (at - fallbackFrom) % WEEK];
    return list.findLast(([start]) => start <= time)?.[1];
  }
  const atNoonOf = (facts: RoomFacts, days: number[]) =>
    days.map((day) => stationTarget(roomProgram(facts, NOON), NOON + day * DAY));
  const holiday = (from: number, to: number) => mode('holiday', NOON + from * DAY, NOON + to * DAY);

  it('repeats the limited week after 14 days', () => {
    const program = roomProgram(room({ maxTarget: 20 }), NOON);
    expect(program.fallbackFrom).toBe(NOON + 14 * DAY);
    expect(stationTarget(program, berlin('2027-02-20 05:59'))).toBe(17);
    expect(stationTarget(program, berlin('2027-02-20 06:00'))).toBe(20);
  });

  it('runs a 365-day holiday to its end, and no further', () => {
    expect(atNoonOf(room({ modes: [holiday(1, 366)] }), [0, 365, 366])).toEqual([21, 16, 21]);
  });

  it('reaches a holiday that starts after day 14', () => {
    const facts = room({ modes: [mode('away', NOON, null), holiday(18, 25)] });
    expect(atNoonOf(facts, [17, 18, 24, 25, 32])).toEqual([17, 16, 16, 21, 21]);
  });

  it('leaves a distant holiday to a later plan', () => {
    const facts = room({ modes: [holiday(300, 310)] });
    expect(roomProgram(facts, NOON)).toEqual(roomProgram(room(), NOON));
  });

  it('keeps an open-ended mode for ever, and a timed one until its end', () => {
    expect(atNoonOf(room({ modes: [mode('away', NOON, null)] }), [500])).toEqual([17]);
    const timed = room({ modes: [mode('away', NOON, NOON + 30 * DAY)] });
    expect(atNoonOf(timed, [29, 30])).toEqual([17, 21]);
  });

  it('does not repeat a clock change that falls in the fallback week', () => {
    const { fallbackWeek } = roomProgram(room(), berlin('2027-03-11 12:00'));
    expect(fallbackWeek).toEqual(roomProgram(room(), NOON).fallbackWeek);
  });

  it('fits one message for a full home on the busiest schedule', () => {
    const blocks = Array.from({ length: MAX_BLOCKS_PER_DAY }, (_, index) =>
      daily(timeOf(index * 120), timeOf(index * 120 + 30)),
    ).flat();
    const schedule = { ...week(blocks).schedule, comfortHeat: 21.5, ecoHeat: 17.5 };
    const bytes = JSON.stringify(roomProgram(room({ schedule, ...cold(30) }), NOON)).length;
    expect(bytes * LIMITS.roomsPerHome).toBeLessThan(LIMITS.messageBytes * 0.9);
  });
});
