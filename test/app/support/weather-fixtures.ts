import type { Prediction } from '@roomtide/core/contract';
import { HOUR, MINUTE, toIso } from '@roomtide/core/time';
import { id, NOW } from './fixtures';

export const COMFORT_AT = Date.parse('2027-01-08T05:00:00Z');

const hours = Array.from({ length: 24 }, (_, ahead) => ({
  time: toIso(NOW - 45 * MINUTE + ahead * HOUR),
  tempC: Math.abs(ahead - 10) - 12,
}));

export const forecast = { fetchedAt: toIso(NOW), hours, low: hours[10], high: hours[0] };

const warmUp = (minutes, reason) => ({
  comfortAt: toIso(COMFORT_AT),
  startAt: toIso(COMFORT_AT - minutes * MINUTE),
  reason,
});

export const aPrediction = (overrides: Partial<Prediction> = {}): Prediction => ({
  enabled: true,
  status: 'ready',
  forecast,
  leadMinutes: 60,
  rooms: [
    { roomId: id(100), warmOnTime: true, learned: true, next: warmUp(135, 'warmOnTime') },
    { roomId: id(101), warmOnTime: true, learned: false, next: warmUp(60, 'earlyStart') },
  ],
  ...overrides,
});
