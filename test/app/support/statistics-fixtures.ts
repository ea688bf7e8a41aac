import { HOUR, toIso } from '@roomtide/core/time';
import { id, NOW } from './fixtures';

export const MONDAY = Date.parse('2027-01-04T00:00+01:00');

export const aReading = (at, overrides = {}) => ({
  at: toIso(at),
  temp: 20,
  target: 21,
  humidity: 45,
  outdoorTemp: -4,
  activeMinutes: 5,
  activity: 'measured',
  systemMode: 'heating',
  ...overrides,
});

export const aHistory = (overrides = {}) => ({
  roomId: id(100),
  from: toIso(MONDAY),
  to: toIso(NOW),
  step: 'hour',
  readings: [aReading(MONDAY, { temp: 18.4, humidity: 58 }), aReading(MONDAY + HOUR)],
  total: { heatingMinutes: 23 * 60, coolingMinutes: 0, coverage: 1 },
  previous: { heatingMinutes: 25 * 60, coolingMinutes: 0, coverage: 1 },
  ...overrides,
});
