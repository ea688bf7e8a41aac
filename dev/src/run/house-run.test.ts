import { DAY, HOUR, MINUTE } from '@roomtide/core/time';
import { expect, it } from 'vitest';
import { createWeather, randomHouse } from '../house';
import { HouseRun } from './house-run';

const from = Date.UTC(2026, 0, 5);
const house = randomHouse(7, {
  emitter: 'radiator',
  valves: 'actuators',
  kinds: ['living', 'bedroom'],
});
const start = (options = {}) =>
  new HouseRun({ house, weather: createWeather(7), from, ...options });

it('follows the schedule, and its readings add up to about the true runtime', () => {
  const { real, known } = start()
    .runUntil(from + 2 * DAY)
    .room('living');
  expect(known.readings).toHaveLength(2 * 288);
  const recorded = known.readings.reduce((sum, each) => sum + each.activeSeconds, 0);
  expect(Math.abs(recorded / real.state.flowSeconds - 1)).toBeLessThan(0.15);
  const at = (hours) => known.readings.find((each) => each.at === from + DAY + hours * HOUR);
  expect(at(3)).toMatchObject({ target: 17, reason: 'eco' });
  expect(at(3).temp).toBeLessThan(19.5);
  expect(Math.abs(at(14).temp - 21)).toBeLessThan(1.5);
});

it('repeats exactly, and meets the same weather and habits under other settings', () => {
  const lived = (facts) => start({ settings: () => ({ facts }) }).runUntil(from + DAY);
  const [usual, warmer] = [lived({}), lived({ schedule: null, manualTarget: 23 })];
  expect(lived({}).rooms[0].known.readings).toEqual(usual.rooms[0].known.readings);
  expect(warmer.rooms[0].real.state.gained).toBe(usual.rooms[0].real.state.gained);
  expect(warmer.plant.used.hotWater).toBe(usual.plant.used.hotWater);
  expect(warmer.plant.used.heating).toBeGreaterThan(1.1 * usual.plant.used.heating);
});

it('acts on changed facts within a minute', () => {
  const run = start().runUntil(from + 59 * MINUTE);
  run.change({ hold: { temp: 24, until: from + 70 * MINUTE } }).runUntil(from + 75 * MINUTE);
  const targets = run.rooms[0].known.readings.map(({ target }) => target);
  expect(targets.slice(-4)).toEqual([17, 24, 24, 17]);
});

it('heats through all five makes of valve, found as they come out of the box', () => {
  const run = start({ house: randomHouse(7, { emitter: 'radiator' }) }).runUntil(from + 40 * HOUR);
  for (const { real } of run.rooms) expect(Math.abs(real.state.air - 21)).toBeLessThan(1.5);
  expect(run.installation.bridge.refused).toEqual(new Set());
  expect(run.station.turns).toEqual([]);
});
