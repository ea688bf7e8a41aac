import { DAY, HOUR, MINUTE } from '@roomtide/core/time';
import { expect, it } from 'vitest';
import { RoomRun } from './room-run';
import { randomRoom } from './rooms';
import { createWeather } from './weather';

const from = Date.UTC(2026, 0, 5);
const room = randomRoom(7, 'living', { emitter: 'radiator' });
const start = (options = {}) => new RoomRun({ room, weather: createWeather(7), from, ...options });

it('follows the schedule, and its readings add up to the true runtime', () => {
  const run = start().runUntil(from + 7 * DAY);
  expect(run.readings).toHaveLength(7 * 288);
  expect(run.readings.reduce((sum, each) => sum + each.activeSeconds, 0)).toBe(run.activeSeconds);
  const at = (hours) => run.readings.find((each) => each.at === from + 3 * DAY + hours * HOUR);
  expect(at(3)).toMatchObject({ target: 17, reason: 'eco' });
  expect(at(3).temp).toBeLessThan(19.5);
  expect(Math.abs(at(14).temp - 21)).toBeLessThan(1);
});

it('repeats exactly, and meets the same weather and habits under other settings', () => {
  const lived = (facts) => {
    const seen = [];
    const onSample = ({ window, outdoor }) => seen.push(`${window} ${outdoor}`);
    return { seen, run: start({ facts, onSample }).runUntil(from + 7 * DAY) };
  };
  const [usual, warmer] = [lived({}), lived({ schedule: null, manualTarget: 23 })];
  expect(lived({}).run.readings).toEqual(usual.run.readings);
  expect(usual.seen.some((each) => each.startsWith('wide'))).toBe(true);
  expect(warmer.seen).toEqual(usual.seen);
  expect(warmer.run.activeSeconds).toBeGreaterThan(usual.run.activeSeconds);
});

it('acts on changed facts at once', () => {
  const run = start().runUntil(from + HOUR);
  run.change({ hold: { temp: 24, until: run.now + 10 * MINUTE } });
  const targets = run.runUntil(from + 75 * MINUTE).readings.map(({ target }) => target);
  expect(targets.slice(-4)).toEqual([17, 24, 24, 17]);
});
