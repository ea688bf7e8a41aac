import { HOUR } from '@roomtide/core/time';
import { describe, expect, it } from 'vitest';
import { measureHumidity, settledRoom, stepRoom } from './physics';
import { randomRoom } from './rooms';
import { createWeather, steadyWeather } from './weather';

const NEW_YEAR = Date.UTC(2026, 0, 1);
const EMPTY = { heat: 0, moisture: 0, window: 'closed' };
const mean = (values) => values.reduce((sum, value) => sum + value) / values.length;

function after(minutes, room, drive, outdoor, activity = {}) {
  const state = settledRoom(room.parameters, 20);
  const outdoors = steadyWeather(outdoor).at(0);
  for (let minute = 0; minute < minutes; minute++)
    stepRoom(room.parameters, state, 60, [drive], outdoors, { ...EMPTY, ...activity });
  return state;
}

describe('a simulated room', () => {
  it('ends at the outdoor temperature when left alone', () => {
    expect(after(60 * 24 * 40, randomRoom(2), 0, 3).air).toBeCloseTo(3, 1);
  });

  it('answers a radiator far sooner than a floor', () => {
    const rise = (emitter) => after(30, randomRoom(3, 'living', { emitter }), 1, 20).air - 20;
    expect(rise('radiator')).toBeGreaterThan(1);
    expect(rise('floor')).toBeLessThan(0.5);
  });

  it('cools faster through a wide window than a tilted one', () => {
    const drop = (window) => 20 - after(10, randomRoom(4), 0, 0, { window }).sensor;
    expect(drop('wide')).toBeGreaterThan(2 * drop('tilted'));
    expect(drop('tilted')).toBeGreaterThan(drop('closed') + 0.3);
  });

  it('steams up in a shower', () => {
    const bathroom = randomRoom(5, 'bathroom');
    expect(measureHumidity(after(12, bathroom, 0, 5, { moisture: 800 }))).toBeGreaterThan(70);
  });
});

describe('the simulated weather', () => {
  const years = Array.from({ length: 20 }, (_, seed) => createWeather(seed));
  const temps = (month) =>
    years.flatMap((weather) =>
      Array.from({ length: 720 }, (_, hour) => weather.at(Date.UTC(2026, month, 1, hour)).temp),
    );

  it('has cold spells in winter and hot days in summer', () => {
    expect(Math.abs(mean(temps(0)) - 0.7)).toBeLessThan(1.5);
    expect(Math.min(...temps(0))).toBeLessThan(-10);
    expect(Math.abs(mean(temps(6)) - 20)).toBeLessThan(1.5);
    expect(Math.max(...temps(6))).toBeGreaterThan(30);
  });

  it('forecasts the next hours better than tomorrow', () => {
    const error = (ahead) =>
      mean(
        years.map((weather) => {
          const actual = weather.at(NEW_YEAR + ahead * HOUR).temp;
          return Math.abs(weather.forecast(NEW_YEAR)[ahead].tempC - actual);
        }),
      );
    expect(error(1)).toBeLessThan(0.4);
    expect(error(24)).toBeGreaterThan(0.5);
  });
});
