import { describe, expect, it } from 'vitest';
import { scheduleDraftSchema } from '../contract';
import { DEFAULT_SCHEDULE, blocksOn } from '../schedule';
import { MINUTE, addDays, instantOf, weekdayOf } from '../time';
import { fillGaps } from './fill-gaps';
import {
  changeResult,
  chooseView,
  energyStarSavings,
  estimateDraft,
  isTooSmallToTell,
  periodReport,
  studySeason,
  suggest,
  summariseDays,
} from './index';

const TODAY = '2027-02-01';
const ROOM = '00000000-0000-4000-8000-000000000001';
const SCHEDULE = { ...DEFAULT_SCHEDULE, id: 's', revision: 1, exceptions: [], roomIds: [ROOM] };
const RADIATOR = {
  systemMode: 'heating',
  power: 20,
  massCoupling: 4,
  massHours: 3,
  emitterCoupling: 0,
  emitterHours: 0.2,
};
const hours = (at) => Array.from({ length: 24 }, (_, hour) => at(hour));
const withSetback = (hour) => (hour < 12 ? 17 : 21);

/** A room that runs 30 minutes per degree-day and gets 3° for free. Outside it averages 0°. */
function days(count, { indoor = withSetback, change = () => ({}) } = {}) {
  return Array.from({ length: count }, (_, index) => {
    const date = addDays(TODAY, index - count);
    const outdoor = (index % 5) * 2 - 4;
    const meanIndoor = hours(indoor).reduce((a, b) => a + b) / 24;
    return {
      date,
      season: 'heating',
      heatingMinutes: 30 * (meanIndoor - outdoor - 3),
      coolingMinutes: 0,
      indoor: hours(indoor),
      outdoor: hours(() => outdoor),
      target: hours(indoor),
      recordedMinutes: 1440,
      comfortMinutes: 720,
      onTargetMinutes: 648,
      dampMinutes: 0,
      airings: [],
      holds: [],
      ...change(date, index),
    };
  });
}

const room = (history, model = RADIATOR) => ({
  id: ROOM,
  days: history,
  thermal: { heating: model },
  minTarget: 5,
  maxTarget: 30,
  allowHeating: true,
  allowCooling: true,
});
const study = (...given) => studySeason([room(...given)], 'heating', TODAY);
const report = (history, period = 'month', energyUse = null) =>
  periodReport(study(history), period, energyUse);
const suggestionOf = (kind, ...given) =>
  suggest(study(...given), [SCHEDULE]).find(({ advice }) => advice.kind === kind);

describe('the savings method', () => {
  it('recovers a room that follows it exactly', () => {
    const { fit, baselineTemp, savingsPercent } = energyStarSavings(days(30), 'heating');
    expect(fit.offset).toBeCloseTo(3);
    expect(fit.minutesPerDegree).toBeCloseTo(30);
    expect(baselineTemp).toBe(21);
    expect(savingsPercent).toBeCloseTo((100 * 2) / 18);
  });

  it('measures cooling against the coolest tenth', () => {
    const summer = days(30, {
      indoor: (hour) => (hour < 12 ? 26 : 24),
      change: (_, index) => ({
        heatingMinutes: 0,
        coolingMinutes: 40 * (26 + (index % 5) + 4 - 25),
        outdoor: hours(() => 26 + (index % 5)),
      }),
    });
    const { baselineTemp, savingsPercent } = energyStarSavings(summer, 'cooling');
    expect(baselineTemp).toBe(24);
    expect(savingsPercent).toBeCloseTo(100 / 8);
  });

  it('fills one hour in from each side of a gap, also across midnight', () => {
    const [first, second] = days(2);
    first.indoor.splice(21, 3, 20, null, null);
    second.indoor.splice(0, 3, null, null, 15);
    const filled = fillGaps([first, second]).flatMap(({ indoor }) => indoor);
    expect(filled.slice(21, 27)).toEqual([20, 19, null, null, 16, 15]);
  });

  it('says what is missing instead of a number', () => {
    expect(report(days(13)).savings).toEqual({ status: 'fewDays', usableDays: 13 });
    expect(report(days(14)).savings.status).toBe('ready');
    const noWeather = days(30, { change: () => ({ outdoor: hours(() => null) }) });
    expect(report(noWeather).savings).toEqual({ status: 'noOutdoor' });
    const stove = days(30, { change: (_, index) => ({ heatingMinutes: index % 2 ? 40 : 900 }) });
    expect(report(stove).savings).toEqual({ status: 'poorFit' });
  });

  it('claims nothing for a room at one temperature, and can be negative', () => {
    expect(isTooSmallToTell(report(days(30, { indoor: () => 21 })).savings)).toBe(true);
    const overheated = days(30, { indoor: (hour) => (hour < 2 ? 29 : 20) });
    expect(report(overheated).savings.high).toBeLessThan(0);
  });

  it('fills nothing into a year of which two months are recorded', () => {
    const { bars, recordedDays, change } = report(days(60), 'year');
    expect(recordedDays).toBe(60);
    expect(bars.filter((bar) => bar.hours !== null)).toHaveLength(2);
    expect(bars.reduce((total, bar) => total + bar.hours, 0)).toBeCloseTo(60 * 8);
    expect(change).toBeNull();
  });

  it('shares the yearly bill out only when a year of runtime is known', () => {
    const bill = { yearlyKwh: 7300, pricePerKwh: 0.1, currency: 'EUR' };
    expect(report(days(365), 'month', bill).savedEnergy).toEqual({ kwh: 75, over: 'period' });
    expect(report(days(30), 'month', bill).savedEnergy).toEqual({ kwh: 911, over: 'year' });
  });

  it('shows the last heating season while cooling has no figure, unless asked otherwise', () => {
    const june = { systemMode: 'cooling', today: '2027-06-05' };
    expect(chooseView([room(days(60))], june, {})).toMatchObject({
      study: { season: 'heating' },
      period: 'year',
      seasons: ['heating', 'cooling'],
    });
    expect(chooseView([room(days(60))], june, { season: 'cooling' }).study.season).toBe('cooling');
  });
});

describe('daily summaries', () => {
  const readingsFrom = (start, count, change = () => ({})) =>
    Array.from({ length: count }, (_, index) => ({
      at: start + index * 5 * MINUTE,
      temp: 21,
      target: 21,
      humidity: 50,
      outdoor: 4,
      activeSeconds: 300,
      systemMode: 'heating',
      reason: 'comfort',
      ...change(index),
    }));
  const berlin = (date, time) => instantOf(date, time, 'Europe/Berlin');

  it('counts 25 hours on the day the clocks go back', () => {
    const readings = readingsFrom(berlin('2027-10-31', '00:00'), 300);
    expect(summariseDays(readings, 'Europe/Berlin')).toMatchObject([
      { date: '2027-10-31', heatingMinutes: 1500, indoor: hours(() => 21) },
    ]);
  });

  it('splits heating at midnight', () => {
    const summaries = summariseDays(
      readingsFrom(berlin('2027-01-13', '23:55'), 2),
      'Europe/Berlin',
    );
    expect(summaries.map(({ heatingMinutes }) => heatingMinutes)).toEqual([5, 5]);
  });

  it('keeps a hold whole through a window pause, whose 7° is nobody’s setting', () => {
    const readings = readingsFrom(berlin('2027-01-13', '14:00'), 12, (index) =>
      index >= 4 && index < 8
        ? { reason: 'window', target: 7, temp: 18 }
        : { reason: 'hold', target: 23 },
    );
    const [day] = summariseDays(readings, 'Europe/Berlin');
    expect(day.holds).toEqual([{ start: 840, end: 900, temp: 23 }]);
    expect(day.airings).toEqual([{ minutes: 20, fall: 3 }]);
    expect(day.target[14]).toBe(23);
  });
});

describe('suggestions', () => {
  const holdingOn = (dates, hold) =>
    days(60, { change: (date) => (dates(date) ? { holds: [hold] } : {}) });
  const tuesdays = (date) => weekdayOf(date) === 2;
  const timesOn = ({ schedule }, weekday) =>
    blocksOn(schedule.after.blocks, weekday).map(({ start, end }) => `${start}–${end}`);

  it('ranks by saving, and proposes only schedules that can be saved', () => {
    const suggestions = suggest(study(days(60)), [{ ...SCHEDULE, ecoHeat: 20.5 }]);
    expect(suggestions.map(({ advice }) => [advice.kind, advice.to])).toEqual([
      ['lowerComfort', 20],
      ['deepenEco', 18.5],
    ]);
    for (const { schedule } of suggestions) {
      expect(scheduleDraftSchema.safeParse(schedule.after).success).toBe(true);
    }
  });

  it('does not make a damp room colder', () => {
    const damp = days(60, { change: () => ({ dampMinutes: 600 }) });
    expect(report(damp).rooms[0].dampPercent).toBe(42);
    expect(suggest(study(damp), [SCHEDULE])).toEqual([]);
  });

  it('ends comfort earlier only where the room coasts', () => {
    const floor = { ...RADIATOR, massHours: 10, emitterHours: 3 };
    expect(suggestionOf('endEarlier', days(60))).toBeUndefined();
    const suggestion = suggestionOf('endEarlier', days(60), floor);
    expect(suggestion.advice.minutes).toBe(60);
    expect(suggestion.advice.coastMinutes).toBeGreaterThanOrEqual(60);
    expect(timesOn(suggestion, 1)).toEqual(['06:00–21:00']);
  });

  it('turns a weekly hold into comfort or eco time', () => {
    const late = holdingOn(tuesdays, { start: 1325, end: 1410, temp: 22 });
    expect(timesOn(suggestionOf('adoptHold', late), 2)).toEqual(['06:00–23:30']);
    const out = holdingOn(tuesdays, { start: 540, end: 1020, temp: 18 });
    expect(timesOn(suggestionOf('adoptHold', out), 2)).toEqual(['06:00–09:00', '17:00–22:00']);
  });

  it('takes two holds for no habit', () => {
    const twice = (date) => tuesdays(date) && date > '2027-01-15';
    const history = holdingOn(twice, { start: 540, end: 1020, temp: 18 });
    expect(suggestionOf('adoptHold', history)).toBeUndefined();
  });

  it('mentions long airings while they are a habit, and never short ones', () => {
    const airing = (minutes, until = TODAY) =>
      days(60, { change: (date) => (date < until ? { airings: [{ minutes, fall: 4 }] } : {}) });
    expect(suggestionOf('shortenAiring', airing(45))).toMatchObject({
      advice: { timesPerWeek: 7, typicalMinutes: 45 },
      schedule: null,
    });
    expect(suggestionOf('shortenAiring', airing(10))).toBeUndefined();
    expect(suggestionOf('shortenAiring', airing(45, '2027-01-01'))).toBeUndefined();
  });

  it('does not credit a holiday to the change before it', () => {
    const holiday = { heatingMinutes: 300, absentMinutes: 1440 };
    const { rooms, learned } = study(
      days(60, { change: (_, index) => (index > 54 ? holiday : {}) }),
    );
    const trial = { changedOn: addDays(TODAY, -15), today: TODAY, season: 'heating' };
    expect(Math.abs(changeResult(rooms, learned, trial).percent)).toBeLessThan(2);
  });

  it('estimates a draft in either direction, and nothing for a room that is not learned', () => {
    const estimate = (change, history = days(60)) =>
      estimateDraft(study(history), [SCHEDULE], { ...SCHEDULE, ...change });
    expect(estimate({}).percent).toBe(0);
    expect(estimate({ comfortHeat: 20 }).low).toBeGreaterThan(0);
    expect(estimate({ comfortHeat: 22 }).high).toBeLessThan(0);
    expect(estimate({ comfortHeat: 20 }, days(5))).toBeNull();
  });
});
