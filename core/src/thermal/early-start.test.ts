import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DEFAULT_SCHEDULE, NO_EARLY_START, currentAndNext } from '../schedule';
import { HOUR, MINUTE } from '../time';
import { FLOOR, RADIATOR } from './example-rooms';
import { describeWarmUp, outlookAt, planEarlyStart, settledState } from './index';

const COMFORT_AT = Date.parse('2027-01-14T05:00Z');
const MIDNIGHT = COMFORT_AT - 6 * HOUR;
const ROOM = {
  timezone: 'Europe/Berlin',
  systemMode: 'heating',
  minTarget: 5,
  maxTarget: 30,
  allowHeating: true,
  allowCooling: true,
  schedule: { ...DEFAULT_SCHEDULE, exceptions: [] },
  manualTarget: 21,
  modes: [],
  hold: null,
  windowOpenUntil: null,
  earlyStart: NO_EARLY_START,
};

function forecast(tempAt, length = 48) {
  const hourly = Array.from({ length }, (_, hour) => ({
    at: MIDNIGHT + hour * HOUR,
    tempC: tempAt(hour),
  }));
  return { fetchedAt: MIDNIGHT, hourly };
}

/** The facts after planning. `outdoor: null` is no forecast. */
function plan({ facts = ROOM, now = MIDNIGHT, outdoor = 5, model, temp = 19, ...rest }) {
  const earlyStart = planEarlyStart({
    facts,
    now,
    predictionEnabled: true,
    warmOnTime: true,
    outlook:
      outdoor === null
        ? null
        : outlookAt(
            forecast(() => outdoor),
            now,
          ),
    learned: model && {
      model,
      state: settledState(model, { at: now, temp, outdoor: outdoor ?? 0 }),
    },
    ...rest,
  });
  return { ...facts, earlyStart };
}

function lead(facts) {
  const { startAt, reason } = describeWarmUp(facts, MIDNIGHT);
  return [(COMFORT_AT - Date.parse(startAt)) / MINUTE, reason];
}

describe('the cold-weather lead', () => {
  it.each([
    [0, 0],
    [-0.1, 30],
    [-10, 30],
    [-10.1, 60],
  ])('for a low of %d °C is %d min', (outdoor, minutes) => {
    expect(lead(plan({ outdoor }))[0]).toBe(minutes);
  });

  it('looks 12 hours ahead and no further', () => {
    expect(
      outlookAt(
        forecast((hour) => -hour),
        MIDNIGHT + 59 * MINUTE,
      ).low.tempC,
    ).toBe(-12);
  });

  it('needs a forecast that is at most 6 hours old and covers those hours', () => {
    expect(
      outlookAt(
        forecast(() => 0),
        MIDNIGHT + 6 * HOUR,
      ).hours,
    ).toHaveLength(24);
    expect(
      outlookAt(
        forecast(() => 0),
        MIDNIGHT + 6 * HOUR + 1,
      ),
    ).toBeNull();
    expect(
      outlookAt(
        forecast(() => 0, 8),
        MIDNIGHT,
      ),
    ).toBeNull();
  });

  it.each([
    ['prediction off', { predictionEnabled: false }],
    ['cooling', { facts: { ...ROOM, systemMode: 'cooling' } }],
    ['no forecast', { outdoor: null }],
  ])('and the learned one are both off with %s', (_name, change) => {
    expect(plan({ outdoor: -12, model: FLOOR, ...change }).earlyStart).toEqual(NO_EARLY_START);
  });
});

describe('warm on time', () => {
  it('starts sooner for a slower room and for colder weather, up to 4 hours', () => {
    const [mild] = lead(plan({ model: RADIATOR, outdoor: 10 }));
    expect(mild).toBeGreaterThan(0);
    expect(lead(plan({ model: RADIATOR, outdoor: 0 }))[0]).toBeGreaterThan(mild);
    expect(lead(plan({ model: FLOOR, outdoor: 10 }))[0]).toBeGreaterThan(mild);
    expect(lead(plan({ model: FLOOR, outdoor: -15, temp: 17 }))).toEqual([240, 'warmOnTime']);
  });

  it('gives way to a longer cold-weather lead instead of adding to it', () => {
    expect(lead(plan({ model: { ...RADIATOR, power: 25 }, outdoor: -12 }))).toEqual([
      60,
      'earlyStart',
    ]);
  });

  it("aims at the room's maximum where that is below comfort", () => {
    const [limited] = lead(plan({ model: RADIATOR, facts: { ...ROOM, maxTarget: 19 } }));
    expect(limited).toBeLessThan(lead(plan({ model: RADIATOR }))[0]);
  });

  it.each([
    ['its switch off', { warmOnTime: false }],
    ['a poor fit', { model: { ...FLOOR, good: false } }],
    ['a room that stays warm', { temp: 24, outdoor: 15 }],
    ['a sensor that has long been silent', { learned: { model: FLOOR, state: FLOOR.state } }],
    ['Away', { facts: { ...ROOM, modes: [{ type: 'away', startAt: 0, endAt: null }] } }],
    ['a hold until comfort', { facts: { ...ROOM, hold: { temp: 16, until: COMFORT_AT } } }],
  ])('plans nothing with %s', (_name, change) => {
    expect(plan({ model: FLOOR, ...change }).earlyStart.planned).toEqual([]);
  });

  it('stops a warm-up when its switch is turned off', () => {
    const now = COMFORT_AT - HOUR;
    const facts = plan({ facts: plan({ model: FLOOR }), now, model: FLOOR });
    expect(currentAndNext(facts, now).current.reason).toBe('warmOnTime');
    expect(currentAndNext(plan({ facts, now, warmOnTime: false }), now).current.reason).toBe('eco');
  });
});

it('no run of forecasts, temperatures and airings undoes a start that has begun', () => {
  const revision = fc.record({
    outdoor: fc.option(fc.integer({ min: -20, max: 15 })),
    temp: fc.integer({ min: 15, max: 23 }),
    airing: fc.boolean(),
  });
  const model = fc.constantFrom(RADIATOR, FLOOR, undefined);
  fc.assert(
    fc.property(model, fc.array(revision, { minLength: 21, maxLength: 21 }), (model, revisions) => {
      let facts = ROOM;
      revisions.forEach(({ airing, ...inputs }, index) => {
        const now = MIDNIGHT + index * 17 * MINUTE;
        const target = () =>
          currentAndNext({ ...facts, windowOpenUntil: null }, now).current.target;
        const before = target();
        const windowOpenUntil = airing ? now + 30 * MINUTE : null;
        facts = plan({ facts: { ...facts, windowOpenUntil }, now, model, ...inputs });
        expect(target()).toBeGreaterThanOrEqual(before);
        if (now < COMFORT_AT - 4 * HOUR) expect(target()).toBe(17);
      });
    }),
    { seed: 11, numRuns: 60 },
  );
});
