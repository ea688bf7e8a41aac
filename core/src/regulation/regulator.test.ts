import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY, HOUR, MINUTE } from '../time';
import { AT_REST, regulate, regulationSchema } from './index';

const START = Date.parse('2027-01-04T00:00Z');
const USUAL = {
  now: START,
  systemMode: 'heating',
  temp: 19,
  thermometer: 'wall',
  target: 21,
  coming: [],
  windowOpen: false,
  delivered: 0,
  outdoor: null,
  outlook: [],
  emitter: null,
  othersCalling: false,
};
const step = (previous, changes) => regulate(previous, { ...USUAL, ...changes });

/** Whether it runs in each minute, with a valve that obeys at once. */
function minutes(count, changesAt) {
  let regulation = AT_REST;
  return Array.from({ length: count }, (_, minute) => {
    const delivered = Number(regulation.demand !== 'idle');
    regulation = step(regulation, {
      now: START + minute * MINUTE,
      delivered,
      ...changesAt(minute),
    });
    return regulation.demand !== 'idle';
  });
}

it('acts at once on a new target, off, a changeover and a clock set back', () => {
  const heating = step(AT_REST);
  const then = (changes) => step(heating, { now: START + 1, ...changes }).demand;
  expect(then({})).toBe('heating');
  expect(then({ target: 18 })).toBe('idle');
  expect(then({ target: null })).toBe('idle');
  expect(then({ systemMode: 'cooling' })).toBe('idle');
  expect(then({ systemMode: 'cooling', target: 18 })).toBe('cooling');
  expect(then({ now: START - DAY, temp: 22 })).toBe('idle');
});

it('moves a valve at most every five minutes, however noisy the sensor', () => {
  const temps = fc.array(fc.double({ min: 18, max: 24, noNaN: true }), { minLength: 90 });
  fc.assert(
    fc.property(temps, (noise) => {
      const moves = minutes(noise.length, (minute) => ({ temp: noise[minute] })).flatMap(
        (runs, minute, all) => (runs === (all[minute - 1] ?? false) ? [] : minute),
      );
      return moves.every((minute, index) => index === 0 || minute - moves[index - 1] >= 5);
    }),
    { seed: 1, numRuns: 30 },
  );
});

it('does not start early for a higher target by itself', () => {
  const coming = [[START + 10 * MINUTE, 21]];
  expect(step(AT_REST, { temp: 18, target: 17, coming }).demand).toBe('idle');
});

it('keeps what it learned of a season through a changeover, and learns nothing from another thermometer', () => {
  const traits = ({ model }) => model.course.weights.slice(2, 14);
  const winter = step(step(AT_REST), { now: START + 30 * MINUTE, temp: 22, delivered: 1 });
  expect(traits(winter)).not.toEqual(traits(step(AT_REST)));
  const summer = step(winter, { now: START + 150 * DAY, systemMode: 'cooling', temp: 27 });
  expect(traits(step(summer, { now: START + 280 * DAY }))).toEqual(traits(winter));
  const swapped = step(winter, { now: START + 31 * MINUTE, temp: 26, thermometer: 'valve' });
  expect(traits(swapped)).toEqual(traits(winter));
});

describe('without a sensor', () => {
  const daily = (changes) =>
    minutes(1440, () => ({ temp: null, ...changes })).filter(Boolean).length;

  it('heats more for a higher target and in colder weather, and not at all when it is mild', () => {
    const [eco, comfort, cold] = [
      [17, 5],
      [21, 5],
      [21, -10],
    ].map(([target, outdoor]) => daily({ target, outdoor }));
    expect(eco).toBeGreaterThan(200);
    expect(comfort).toBeGreaterThan(1.3 * eco);
    expect(cold).toBeGreaterThan(1.8 * comfort);
    expect(daily({ target: 21, outdoor: 19 })).toBe(0);
  });

  it('gives a 7° target no more than protection from frost', () => {
    expect(daily({ target: 7, outdoor: 8 })).toBe(0);
    expect(daily({ target: 7, outdoor: -10 })).toBeGreaterThan(400);
    expect(daily({ target: 7 })).toBeGreaterThan(30);
    expect(daily({ target: 7 })).toBeLessThan(90);
  });

  it('never cools, and stays off when off', () => {
    expect(daily({ systemMode: 'cooling', outdoor: 35 })).toBe(0);
    expect(daily({ target: null })).toBe(0);
  });
});

it('leaves its input alone, survives JSON, and heats a cold room whatever it has been through', () => {
  const event = fc.record({
    after: fc.constantFrom(-HOUR, 0, 1, MINUTE, 5 * MINUTE, 20 * MINUTE, 3 * DAY),
    systemMode: fc.constantFrom('heating', 'heating', 'cooling'),
    temp: fc.option(fc.integer({ min: -40, max: 80 })),
    target: fc.option(fc.integer({ min: 5, max: 30 })),
    delivered: fc.constantFrom(null, 0, 0.3, 1, 1, 1),
    outdoor: fc.option(fc.integer({ min: -40, max: 50 })),
  });
  fc.assert(
    fc.property(fc.array(event, { minLength: 40 }), (events) => {
      let [regulation, now] = [AT_REST, START];
      for (const { after, ...changes } of events) {
        const [previous, saved] = [regulation, JSON.stringify(regulation)];
        regulation = step(previous, { now: (now += after), ...changes });
        expect(JSON.stringify(previous)).toBe(saved);
      }
      const restored = regulationSchema.parse(JSON.parse(JSON.stringify(regulation)));
      expect(step(restored, { now: now + 30 * MINUTE, temp: 15.5 }).demand).toBe('heating');
      expect(step(restored, { now: now + 30 * MINUTE, temp: 25.5 }).demand).toBe('idle');
    }),
    { seed: 2, numRuns: 40 },
  );
});
