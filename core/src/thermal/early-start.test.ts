import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DEFAULT_SCHEDULE, NO_EARLY_START, currentAndNext } from '../schedule';
import { DAY, HOUR, MINUTE } from '../time';
import {
  describeWarmUp,
  learnFromReadings,
  nextReplanAt,
  outlookAt,
  planEarlyStart,
} from './index';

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

/** The facts after planning for a room that has had one reading. `outdoor: null` is no forecast. */
function plan({ facts = ROOM, now = MIDNIGHT, outdoor = 5, emitter, temp = 19, reading, ...rest }) {
  const { systemMode } = facts;
  const last = { at: now - 5 * MINUTE, temp, outdoor, activeSeconds: 0, systemMode, ...reading };
  const earlyStart = planEarlyStart({
    facts,
    now,
    predictionEnabled: true,
    warmOnTime: true,
    forecast: outdoor === null ? null : forecast(() => outdoor),
    model: emitter ? learnFromReadings(null, [last], { systemMode, emitter }).next().value : null,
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
  ])('is off with %s', (_name, change) => {
    expect(plan({ outdoor: -12, ...change }).earlyStart).toEqual(NO_EARLY_START);
  });

  it('applies at every hour of the day to the next start that the room names', () => {
    for (let now = MIDNIGHT; now < MIDNIGHT + DAY; now += HOUR) {
      const facts = plan({ now, forecast: { ...forecast(() => -3), fetchedAt: now } });
      const { startAt, comfortAt } = describeWarmUp(facts, now + 59 * MINUTE);
      expect(Date.parse(comfortAt) - Date.parse(startAt)).toBe(30 * MINUTE);
    }
  });
});

describe('warm on time', () => {
  const minutes = (options) => lead(plan({ emitter: 'radiator', ...options }))[0];

  it('starts sooner for a slower room and for colder weather', () => {
    const mild = minutes({ outdoor: 10 });
    expect(mild).toBeGreaterThan(0);
    expect(minutes({ outdoor: 0 })).toBeGreaterThan(mild);
    expect(minutes({ outdoor: 10, emitter: 'floor' })).toBeGreaterThan(mild);
  });

  it('needs neither prediction nor a forecast, and then goes by the last outdoor temperature', () => {
    const blind = (outdoor) =>
      minutes({ predictionEnabled: false, outdoor: null, reading: { outdoor } });
    expect([blind(10), blind(-5)]).toEqual([minutes({ outdoor: 10 }), minutes({ outdoor: -5 })]);
    expect(blind(null)).toBeGreaterThan(0);
  });

  it('starts at once, and promises nothing, when even that is too late', () => {
    const facts = plan({ emitter: 'floor', outdoor: -15, temp: 15 });
    expect(lead(facts)).toEqual([360, 'warmOnTime']);
    expect(describeWarmUp(facts, MIDNIGHT).late).toBe(true);
  });

  it('gives way to a longer cold-weather lead instead of adding to it', () => {
    expect(lead(plan({ emitter: 'radiator', temp: 25.5, outdoor: -12 }))).toEqual([
      60,
      'earlyStart',
    ]);
  });

  it("aims at the room's maximum where that is below comfort", () => {
    expect(minutes({ facts: { ...ROOM, maxTarget: 19 } })).toBeLessThan(minutes());
  });

  it("aims at a block's own temperature", () => {
    const blocks = ROOM.schedule.blocks.map((block) => ({ ...block, comfortHeat: 22 }));
    expect(minutes({ facts: { ...ROOM, schedule: { ...ROOM.schedule, blocks } } })).toBeGreaterThan(
      minutes(),
    );
  });

  it('leaves a new hold its first half hour', () => {
    const hold = { temp: 17.5, until: COMFORT_AT, kind: 'nextSchedule', setAt: MIDNIGHT };
    expect(minutes({ emitter: 'floor', temp: 15, facts: { ...ROOM, hold } })).toBe(330);
  });

  it.each([
    ['its switch off', { warmOnTime: false }],
    ['a room that stays warm', { temp: 24, outdoor: 15 }],
    ['a sensor that has long been silent', { reading: { at: MIDNIGHT - 7 * HOUR } }],
    ['Away', { facts: { ...ROOM, modes: [{ type: 'away', startAt: 0, endAt: null }] } }],
    ['a timed hold', { facts: { ...ROOM, hold: { temp: 16, until: COMFORT_AT, kind: 'hours' } } }],
  ])('starts nothing early with %s', (_name, change) => {
    const { planned } = plan({ emitter: 'floor', ...change }).earlyStart;
    expect(planned.filter(({ startAt, comfortAt }) => startAt < comfortAt)).toEqual([]);
  });

  it('stops a warm-up when its switch is turned off', () => {
    const now = COMFORT_AT - HOUR;
    const facts = plan({ facts: plan({ emitter: 'floor' }), now, emitter: 'floor' });
    expect(currentAndNext(facts, now).current.reason).toBe('warmOnTime');
    expect(currentAndNext(plan({ facts, now, warmOnTime: false }), now).current.reason).toBe('eco');
  });

  it('is planned for a homecoming a day ahead, with every switch off', () => {
    const modes = [
      {
        type: 'holiday',
        startAt: 0,
        endAt: MIDNIGHT + 18 * HOUR,
        setbackTemp: 16,
        warmOnReturn: true,
      },
    ];
    const off = { facts: { ...ROOM, modes }, warmOnTime: false, predictionEnabled: false };
    expect(nextReplanAt({ ...off, now: MIDNIGHT - 3 * DAY }, NO_EARLY_START)).toBe(
      MIDNIGHT - 6 * HOUR,
    );
    const [{ startAt, comfortAt }] = plan({ ...off, emitter: 'floor', temp: 16 }).earlyStart
      .planned;
    expect(comfortAt - startAt).toBeGreaterThan(6 * HOUR);
  });
});

it('no run of forecasts, temperatures and airings undoes a start that has begun', () => {
  const revision = fc.record({
    outdoor: fc.option(fc.integer({ min: -20, max: 15 })),
    temp: fc.integer({ min: 15, max: 23 }),
    airing: fc.boolean(),
  });
  const emitters = fc.constantFrom('radiator', 'floor', undefined);
  fc.assert(
    fc.property(
      emitters,
      fc.array(revision, { minLength: 21, maxLength: 21 }),
      (emitter, revisions) => {
        let facts = ROOM;
        revisions.forEach(({ airing, ...inputs }, index) => {
          const now = MIDNIGHT + index * 17 * MINUTE;
          const target = () =>
            currentAndNext({ ...facts, windowOpenUntil: null }, now).current.target;
          const before = target();
          const windowOpenUntil = airing ? now + 30 * MINUTE : null;
          facts = plan({ facts: { ...facts, windowOpenUntil }, now, emitter, ...inputs });
          expect(target()).toBeGreaterThanOrEqual(before);
        });
      },
    ),
    { seed: 11, numRuns: 30 },
  );
});
