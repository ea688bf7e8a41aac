import { describe, expect, it } from 'vitest';
import { DAY, HOUR } from '../time';
import { NO_EARLY_START, newRoomFacts, timeline } from './index';

const MIDNIGHT = Date.parse('2027-01-14T00:00Z');
const at = (hours) => MIDNIGHT + hours * HOUR;
const learned = (start, comfort, more) => ({
  ...NO_EARLY_START,
  planned: [{ startAt: at(start), comfortAt: at(comfort), reason: 'warmOnTime', ...more }],
});

/** On the default schedule: 21° from 06:00 to 22:00, and 17° otherwise. */
function hours(facts, from, to) {
  return timeline({ ...newRoomFacts('UTC'), ...facts }, at(from), at(to))
    .map((stretch) => `${(stretch.at - MIDNIGHT) / HOUR}h ${stretch.target} ${stretch.reason}`)
    .join(', ');
}

describe('a hold at night', () => {
  const hold = { temp: 17.5, until: at(6), kind: 'nextSchedule', setAt: at(-1) };
  const night = (changes, facts) =>
    hours({ hold: { ...hold, ...changes }, earlyStart: learned(3, 6), ...facts }, 0, 7);

  it('gives way to the warm-up for the block that ends it', () => {
    expect(night()).toBe('0h 17.5 hold, 3h 21 warmOnTime, 6h 21 comfort');
    const earlyStart = { coldLeadMinutes: 30, coldLeadUntil: at(24), planned: [] };
    expect(night({}, { earlyStart })).toBe('0h 17.5 hold, 5.5h 21 earlyStart, 6h 21 comfort');
    expect(night({ temp: 26.5 }, { systemMode: 'cooling' })).toBe(
      '0h 26.5 hold, 3h 24 warmOnTime, 6h 24 comfort',
    );
  });

  it.each([
    ['asks for as much', { temp: 21 }],
    ['is for a number of hours', { kind: 'hours' }],
    ['was set during the warm-up', { setAt: at(4) }],
  ])('stays if it %s', (_name, changes) => {
    expect(night(changes)).toBe(`0h ${changes.temp ?? 17.5} hold, 6h 21 comfort`);
  });

  it('is not cut short by a frost where it is comfort that ends', () => {
    const earlyStart = { coldLeadMinutes: 30, coldLeadUntil: at(24), planned: [] };
    const evening = { ...hold, temp: 15, until: at(22) };
    expect(hours({ hold: evening, earlyStart }, 20, 23)).toBe('20h 15 hold, 22h 17 eco');
  });

  it('stays under Away, and is not brought back by an Away that starts after it gave way', () => {
    const away = (start) => ({ modes: [{ type: 'away', startAt: at(start), endAt: null }] });
    expect(night({}, away(-2))).toBe('0h 17.5 hold, 6h 17 away');
    expect(night({}, away(4))).toBe('0h 17.5 hold, 3h 21 warmOnTime, 4h 17 away');
  });
});

describe("warm when we're back", () => {
  const holiday = {
    type: 'holiday',
    startAt: MIDNIGHT - 7 * DAY,
    endAt: at(18),
    setbackTemp: 12,
    warmOnReturn: true,
  };
  const lastDay = (changes, facts) =>
    hours({ modes: [{ ...holiday, ...changes }], ...facts }, 0, 19);

  it('starts 3 hours before, until the room has a lead of its own', () => {
    expect(lastDay()).toBe('0h 12 holiday, 15h 21 warmOnTime, 18h 21 comfort');
    expect(lastDay({}, { earlyStart: learned(2, 18) })).toBe(
      '0h 12 holiday, 2h 21 warmOnTime, 18h 21 comfort',
    );
    expect(lastDay({}, { earlyStart: learned(18, 18) })).toBe('0h 12 holiday, 18h 21 comfort');
  });

  it('aims at what the room is to be at that hour, and goes on to comfort that follows', () => {
    expect(lastDay({ endAt: at(5) }, { earlyStart: learned(4, 6) })).toBe(
      '0h 12 holiday, 2h 17 warmOnTime, 4h 21 warmOnTime, 6h 21 comfort',
    );
    expect(lastDay({}, { schedule: null, manualTarget: 19 })).toBe(
      '0h 12 holiday, 15h 19 warmOnTime, 18h 19 manual',
    );
    expect(lastDay({}, { schedule: null, manualTarget: 10 })).toBe('0h 12 holiday, 18h 10 manual');
  });

  it('takes at most half of a short Away', () => {
    expect(lastDay({ type: 'away', startAt: at(16) })).toContain('16h 17 away, 17h 21 warmOnTime');
  });

  it('does nothing when switched off, or when another holiday follows', () => {
    const earlyStart = learned(2, 18);
    expect(lastDay({ warmOnReturn: false }, { earlyStart })).toBe('0h 12 holiday, 18h 21 comfort');
    const modes = [holiday, { ...holiday, startAt: at(18), endAt: at(99) }];
    expect(lastDay({}, { modes, earlyStart })).toBe('0h 12 holiday');
  });
});

it('a daily lead also serves the next six days', () => {
  const facts = { earlyStart: learned(4, 6, { daily: true }) };
  expect(hours(facts, 144, 151)).toBe('144h 17 eco, 148h 21 warmOnTime, 150h 21 comfort');
  expect(hours(facts, 168, 175)).toBe('168h 17 eco, 174h 21 comfort');
});
