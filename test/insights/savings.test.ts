import { isTooSmallToTell } from '@roomtide/core/contract';
import { chooseView, periodReport } from '@roomtide/core/insights';
import { describeEstimate } from '@roomtide/core/words';
import { atOnce } from '@roomtide/dev/run/at-once';
import { UNVALUED } from '@roomtide/dev/run/insights';
import { describe, expect, it } from 'vitest';
import { live, percentSaved } from './support/lived-room';
import { roomsOf, studyOf } from './support/study';

const STEADY = live();
const report = (readings, period = 'month', value = UNVALUED) =>
  atOnce(periodReport(studyOf(readings), period, value));
const changed = (readings, change) =>
  readings.map((one, index) => ({ ...one, ...change(one, index) }));
const total = (items, field) => items.reduce((sum, item) => sum + item[field], 0);

describe('the figure', () => {
  it.each([
    ['a night setback', {}],
    ['a light room with a deep setback', { storeHours: 12, eco: 14 }],
    ['mild weather', { outdoorOn: () => 12 }],
    [
      'ten days away',
      { set: (day) => (day > -20 && day < -9 ? { target: 12, reason: 'holiday' } : {}) },
    ],
    [
      'a room often held warmer',
      { set: (_, hour) => (hour > 9 ? { target: 24, reason: 'hold' } : {}) },
    ],
  ])('is within a point and a half of living the days at comfort, for %s', (_, options) => {
    const lived = live(options);
    const truth = percentSaved(lived, live({ ...options, eco: 21, set: undefined }), -30);
    const { percent, low, high } = report(lived).savings;
    expect(Math.abs(percent - truth)).toBeLessThan(1.5);
    expect([low < truth, truth < high]).toEqual([true, true]);
  });

  it('measures cooling against the comfort setting, however cool the nights left the room', () => {
    const summer = { systemMode: 'cooling', outdoorOn: () => 23, comfortOn: () => 24 };
    const lived = live({ ...summer, eco: 27 });
    const { savings, rooms } = report(lived);
    expect(rooms[0].baselineTemp).toBe(24);
    expect(
      Math.abs(savings.percent - percentSaved(lived, live({ ...summer, eco: 24 }), -30)),
    ).toBeLessThan(2);
  });

  it('is not misled by earlier months whose valve time was counted otherwise', () => {
    const doubled = changed(STEADY, ({ activeSeconds }, index) =>
      index < 30 * 288 ? {} : { activeSeconds: activeSeconds / 2 },
    );
    expect(report(doubled).savings.percent).toBeCloseTo(report(STEADY).savings.percent, -0.3);
  });

  it('claims nothing for hours that were too humid to cool', () => {
    const summer = { systemMode: 'cooling', outdoorOn: () => 23, comfortOn: () => 24, eco: 30 };
    const muggyNights = live({
      ...summer,
      set: (_, hour) => (hour < 6 || hour >= 22 ? { humidity: 80 } : {}),
    });
    expect(report(muggyNights).savings.percent).toBe(0);
  });

  it('is nothing for a room that is at comfort all day', () => {
    const { savings } = report(live({ eco: 21 }));
    expect([savings.percent, isTooSmallToTell(savings)]).toEqual([0, true]);
  });

  it('claims nothing for days on which the room could not be heated', () => {
    const coldBoiler = changed(STEADY, (_, index) =>
      index >= 55 * 288 ? { activeSeconds: 0, temp: 12 } : {},
    );
    expect(total(report(coldBoiler).bars.slice(-5), 'savedHours')).toBe(0);
  });

  it('comes after 14 days, with a wider range where the heating is erratic', () => {
    expect(report(live({ fromDay: -13 })).savings).toEqual({ status: 'fewDays', usableDays: 13 });
    const fortnight = live({ fromDay: -14, storeHours: 12 });
    const stove = changed(fortnight, ({ activeSeconds }, index) => ({
      activeSeconds: Math.floor(index / 288) % 2 ? activeSeconds / 4 : activeSeconds,
    }));
    const [calm, erratic] = [fortnight, stove].map((readings) => report(readings).savings);
    expect((erratic.high - erratic.low) / erratic.percent).toBeGreaterThan(
      (calm.high - calm.low) / calm.percent,
    );
  });

  it('says what is missing instead of a number', () => {
    expect(report(changed(STEADY, () => ({ outdoor: null }))).savings).toEqual({
      status: 'noOutdoor',
    });
    expect(report(changed(STEADY, () => ({ temp: null }))).savings).toEqual({ status: 'poorFit' });
  });

  it.each([
    [{ percent: 1.4, low: -0.1, high: 3 }, 'Up to 3% less energy'],
    [{ percent: -1.4, low: -3, high: 0.2 }, 'Up to 3% more energy'],
    [{ percent: 0.2, low: -1.3, high: 1.7 }, 'About the same energy'],
    [{ percent: 0.8, low: 0.3, high: 1.4 }, 'About 0.8% less energy'],
  ])('is put in plain words: %j', (estimate, words) => {
    expect(describeEstimate(estimate)).toBe(words);
  });
});

describe('the report', () => {
  it('has one saving in percent, kWh, money and chart, also beside a room without a sensor', () => {
    const blind = changed(STEADY, () => ({ temp: null }));
    const tariff = { currency: 'EUR', prices: [{ from: '2020-01-01', pricePerKwh: 0.12 }] };
    const { savings, bars, kwhPerHour, savedEnergy } = atOnce(
      periodReport(studyOf(STEADY, blind, live({ storeHours: 12, eco: 14 })), 'month', {
        kwhPerUnit: 0.5,
        yearlyKwh: null,
        tariff,
      }),
    );
    const [used, saved] = [total(bars, 'hours'), total(bars, 'savedHours')];
    expect((100 * saved) / (used + saved)).toBeCloseTo(savings.percent, 0.5);
    expect(savedEnergy.kwh / (saved * kwhPerHour)).toBeCloseTo(1);
    expect(savedEnergy.money.cost / savedEnergy.kwh).toBeCloseTo(0.12, 3);
  });

  it('leaves unknown time as a gap, and says how much is estimated', () => {
    const { bars, savings, unknownPercent, estimatedPercent } = report(
      changed(STEADY, (_, index) =>
        index >= 57 * 288 ? { activeSeconds: null } : { estimated: true },
      ),
    );
    expect(bars.slice(-4).map(({ hours }) => hours === null)).toEqual([false, true, true, true]);
    expect([unknownPercent, estimatedPercent]).toEqual([10, 100]);
    expect(savings.percent).toBeCloseTo(report(STEADY).savings.percent, 0);
  });

  it('follows how far a valve was open, and not for how long', () => {
    const trickling = changed(STEADY, ({ activeSeconds }) => ({
      activeSeconds: activeSeconds > 0 ? 300 : 0,
      openSeconds: activeSeconds,
    }));
    expect(report(trickling).savings).toEqual(report(STEADY).savings);
  });

  it('fills nothing into a year of which two months are recorded', () => {
    const { bars, recordedDays, change } = report(STEADY, 'year');
    expect([recordedDays, change]).toEqual([60, null]);
    expect(bars.filter((bar) => bar.hours !== null)).toHaveLength(3);
    expect(total(bars, 'hours')).toBeCloseTo(total(STEADY, 'activeSeconds') / 3600, 0);
  });

  it('shows the last heating season while cooling has no figure, unless asked otherwise', () => {
    const june = { systemMode: 'cooling', today: '2027-06-05' };
    const choose = (asked) => atOnce(chooseView(roomsOf(STEADY), june, asked));
    const { study, period, seasons } = choose({});
    expect([study.season, period, seasons]).toEqual(['heating', 'year', ['heating', 'cooling']]);
    expect(choose({ season: 'cooling' }).study.season).toBe('cooling');
  });
});
