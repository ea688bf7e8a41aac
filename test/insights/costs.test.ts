import { costsReport, meteringOf, orderProblem, sizeProblem } from '@roomtide/core/costs';
import { studySeason } from '@roomtide/core/insights';
import { DAY } from '@roomtide/core/time';
import { atOnce } from '@roomtide/dev/run/at-once';
import { describe, expect, it } from 'vitest';
import { KILOWATTS, LAST_MIDNIGHT, TODAY, ZONE, kwhOf, live } from './support/lived-room';
import { roomsOf, studyOf } from './support/study';

const HOT_WATER = 11;
const seasons = (day) => 10 - 9 * Math.cos((2 * Math.PI * (day - 5)) / 365);
/** This winter is 3° colder than the last, and comfort went down by 1° in the summer between. */
const LIVED = live({
  fromDay: -420,
  outdoorOn: (day) => seasons(day) - (day > -100 ? 3 : 0),
  comfortOn: (day) => (day < -180 ? 22 : 21),
});
const STUDY = studyOf(LIVED);
const TARIFF = { currency: 'EUR', prices: [{ from: '2020-01-01', pricePerKwh: 0.1 }] };

const readOn = (day) => ({
  id: `${day}`,
  at: LAST_MIDNIGHT + day * DAY,
  value: 5000 + (kwhOf(LIVED, -420, day) + HOT_WATER * (day + 420)) / 10,
  newMeter: false,
});
const MONTHLY = Array.from({ length: 14 }, (_, month) => readOn(-402 + 30 * month));
const metering = (readings, settings = {}, study = STUDY, sharing?) =>
  meteringOf(study, {
    readings,
    sharing,
    timezone: ZONE,
    lat: 52,
    settings: { meter: 'gas', kwhPerM3: 10, yearlyKwh: null, tariff: TARIFF, ...settings },
  });
const costs = (readings, ...rest) => costsReport(metering(readings, ...rest), readings);
const expectWithin = (percent, value, truth) =>
  expect(100 * Math.abs(value / truth - 1)).toBeLessThan(percent);

describe('a meter', () => {
  it('tells heating from hot water, and what an hour takes', () => {
    const { rate, month } = costs(MONTHLY);
    expectWithin(3, rate.otherPerDay.kwh, HOT_WATER);
    expectWithin(3, rate.hour.kwh, KILOWATTS);
    expectWithin(1, month.soFar.cost, 0.1 * kwhOf(LIVED, -12));
    expect(month).toMatchObject({ first: '2027-01-01', days: 31, daysSoFar: 12, unknownDays: 0 });
  });

  it('needs two readings a week apart, and some heating between them', () => {
    expect(costs([readOn(-5), readOn(-1)]).month).toBeNull();
    expect(costs([readOn(-179), readOn(-172)]).month).toBeNull();
    expectWithin(10, costs([readOn(-8), readOn(-1)]).month.soFar.kwh, kwhOf(LIVED, -12));
  });

  it('leaves out a reading with a slipped digit, and marks it', () => {
    const slipped = MONTHLY.map((one, index) =>
      index === 11 ? { ...one, value: one.value + 70 } : one,
    );
    const { readings, rate } = costs(slipped);
    expect(readings.filter(({ doubtful }) => doubtful).map(({ id }) => id)).toEqual([
      MONTHLY[11].id,
    ]);
    expectWithin(1, rate.hour.kwh, costs(MONTHLY).rate.hour.kwh);
  });

  it('counts nothing across its replacement', () => {
    const replaced = MONTHLY.map((one, index) =>
      index < 12 ? one : { ...one, value: one.value - MONTHLY[12].value, newMeter: index === 12 },
    );
    const { readings, rate } = costs(replaced);
    expect(readings.slice(0, 3).map(({ kwhPerDay }) => kwhPerDay === null)).toEqual([
      false,
      true,
      false,
    ]);
    expectWithin(1, rate.hour.kwh, costs(MONTHLY).rate.hour.kwh);
  });

  it('credits the household, not the weather, against last year', () => {
    const { kwh, lastYearKwh, percent } = costs(MONTHLY).yearOnYear;
    const asLastYear = live({ outdoorOn: (day) => seasons(day) - 3, comfortOn: () => 22 });
    const truth = 100 * (1 - kwh / (kwhOf(asLastYear, -42, -12) + 30 * HOT_WATER));
    expect(kwh).toBeGreaterThan(lastYearKwh);
    expect(Math.abs(percent - truth)).toBeLessThan(1);
    expect(costs(MONTHLY.slice(4)).yearOnYear).toBeNull();
  });

  it('does not take a heat pump’s cooling for hot water', () => {
    const summer = live({
      fromDay: -220,
      untilDay: -130,
      systemMode: 'cooling',
      outdoorOn: () => 28,
      comfortOn: () => 24,
      eco: 27,
    });
    const year = [...LIVED.slice(0, 200 * 288), ...summer, ...LIVED.slice(290 * 288)];
    const [heating, cooling] = ['heating', 'cooling'].map((season) =>
      atOnce(studySeason(roomsOf(year), season, TODAY)),
    );
    const readings = MONTHLY.map((one) => ({
      ...one,
      value: kwhOf(year, -420, +one.id) + HOT_WATER * (+one.id + 420),
    }));
    expectWithin(
      10,
      costs(readings, { meter: 'electricity' }, heating, cooling).rate.otherPerDay.kwh,
      HOT_WATER,
    );
  });
});

describe('a new reading', () => {
  const honest = readOn(0);
  const typed = (value) => ({ ...honest, value });

  it('may not run backwards, unless the meter is new', () => {
    expect(orderProblem(MONTHLY, typed(12))).toEqual({
      kind: 'belowEarlier',
      other: MONTHLY.at(-1),
    });
    expect(orderProblem(MONTHLY, { ...typed(12), newMeter: true })).toBeNull();
    expect(orderProblem(MONTHLY, { ...honest, at: readOn(-20).at }).kind).toBe('aboveLater');
  });

  it('is questioned when a digit or the decimal point has slipped', () => {
    const problem = (value, readings = MONTHLY) => sizeProblem(metering(readings), typed(value));
    expect(problem(honest.value)).toBeNull();
    expect(problem(honest.value + 90)).toMatchObject({ kind: 'tooMuch', meant: undefined });
    expect(problem(MONTHLY.at(-1).value + 1).kind).toBe('tooLittle');
    expect(problem(10 * honest.value, MONTHLY.slice(-1)).meant).toBeCloseTo(honest.value);
  });
});

describe('this month', () => {
  it('pays each day at its own price, also one that is still to come', () => {
    const from = (date) => ({
      tariff: { ...TARIFF, prices: [...TARIFF.prices, { from: date, pricePerKwh: 0.2 }] },
    });
    expectWithin(
      1,
      costs(MONTHLY, from('2027-01-08')).month.soFar.cost,
      0.1 * kwhOf(LIVED, -12, -5) + 0.2 * kwhOf(LIVED, -5),
    );
    const { soFar, likely } = costs(MONTHLY, from(TODAY)).month;
    expectWithin(0.1, likely.cost, soFar.cost + 0.2 * (likely.kwh - soFar.kwh));
  });

  it('is shared out by room size', () => {
    const rooms = roomsOf(LIVED.slice(-9000), LIVED.slice(-9000)).map((room, index) => ({
      ...room,
      areaM2: [6, 30][index],
    }));
    const { month } = costs(
      MONTHLY,
      { yearlyKwh: 9000 },
      atOnce(studySeason(rooms, 'heating', TODAY)),
    );
    expect(month.rooms.map(({ cost }) => cost / month.soFar.cost)).toEqual([
      expect.closeTo(5 / 6),
      expect.closeTo(1 / 6),
    ]);
  });

  it('comes from the yearly figure until the meter has told, also after a few weeks', () => {
    const yearlyKwh = kwhOf(LIVED, -365);
    const fullYear = costs([], { meter: null, yearlyKwh });
    expect(fullYear.rate).toMatchObject({ source: 'yearly', otherPerDay: null });
    expectWithin(1, fullYear.month.soFar.kwh, kwhOf(LIVED, -12));
    expectWithin(
      20,
      costs([], { meter: null, yearlyKwh }, studyOf(LIVED.slice(-30 * 288))).month.soFar.kwh,
      kwhOf(LIVED, -12),
    );
  });
});
