import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { thermalModelSchema } from '../contract';
import { DAY, HOUR } from '../time';
import { FLOOR, RADIATOR, START, record } from './example-rooms';
import { coolingHours, fitThermalModel, simulateRoom } from './index';

const COOLED = { ...RADIATOR, systemMode: 'cooling', power: -3 };

function hoursAt(model, target) {
  const outdoor = [{ at: START, tempC: model.systemMode === 'heating' ? 0 : 30 }];
  const timeline = [{ at: START, target }];
  return simulateRoom(model, { from: START, to: START + 20 * DAY, timeline, outdoor }).activeHours;
}

describe.each([
  ['a radiator', RADIATOR, 20],
  ['a floor', FLOOR, 20],
  ['cooling', COOLED, 25],
])('a room with %s', (_name, room, target) => {
  it('is recovered from noisy readings with gaps and airings', () => {
    const readings = record(room, 14)
      .filter((_, index) => index % 700 >= 20)
      .map((reading) =>
        reading.at % (31 * HOUR) < HOUR / 4
          ? { ...reading, temp: reading.temp - 5, reason: 'window' }
          : reading,
      );
    const model = fitThermalModel(readings, room.systemMode);

    expect(model.good).toBe(true);
    expect(hoursAt(model, target) / hoursAt(room, target)).toBeCloseTo(1, 1);
    expect(Math.abs(coolingHours(model) / coolingHours(room) - 1)).toBeLessThan(0.15);
  });
});

describe('the verdict is not good', () => {
  const week = record(RADIATOR, 7);
  const changed = (change) =>
    week.map((reading, index) => ({ ...reading, ...change(reading, index) }));

  it.each([
    ['no readings', []],
    ['two days', record(RADIATOR, 2)],
    ['no outdoor temperatures', changed(() => ({ outdoor: null }))],
    ['a valve that never opened', changed(() => ({ activeSeconds: 0 }))],
    ['a valve that never closed', changed(() => ({ activeSeconds: 300 }))],
    ['a stuck sensor', changed(() => ({ temp: 20 }))],
    ['a wild sensor', changed(({ temp }, index) => ({ temp: temp + 2 * Math.sin(index ** 2) }))],
    ['the other season', changed(() => ({ systemMode: 'cooling' }))],
  ])('with %s', (_name, readings) => {
    expect(fitThermalModel(readings, 'heating')?.good).not.toBe(true);
  });
});

it('any stretch of readings gives no model, or one that survives JSON', () => {
  const readings = record(FLOOR, 6);
  const index = fc.nat(readings.length);
  fc.assert(
    fc.property(index, index, (from, to) => {
      const model = fitThermalModel(
        readings.filter((_, at) => at < from || at > to),
        'heating',
      );
      expect(thermalModelSchema.nullable().parse(JSON.parse(JSON.stringify(model)))).toEqual(model);
    }),
    { seed: 7, numRuns: 25 },
  );
});

it('a simulated room uses what it loses, more for a higher target, and nothing when off', () => {
  const room = { ...RADIATOR, gains: [0] };
  expect(hoursAt(room, 21) / (20 * 24)).toBeCloseTo((room.loss * 21) / room.power, 1);
  expect(hoursAt(room, 21.5)).toBeGreaterThan(hoursAt(room, 21));
  expect(hoursAt(COOLED, null)).toBe(0);
});
