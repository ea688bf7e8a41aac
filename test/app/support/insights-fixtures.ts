import type { Insights, Suggestion } from '@roomtide/core/contract';
import { everyday, id } from './fixtures';

const roomIds = [id(100), id(101)];

export const suggestion: Suggestion = {
  key: 'lower-comfort',
  season: 'heating',
  advice: { kind: 'lowerComfort', from: 21, to: 20, hoursPerWeek: 112 },
  estimate: { percent: 6, low: 4.6, high: 7.4 },
  roomIds,
  schedule: { before: everyday, after: { ...everyday, comfortHeat: 20 } },
  dismissed: false,
};

export const someInsights = (overrides: Partial<Insights> = {}): Insights => ({
  period: 'month',
  season: 'heating',
  seasons: ['heating', 'cooling'],
  periodDays: 30,
  recordedDays: 30,
  savings: { status: 'ready', percent: 14, low: 11, high: 17 },
  bars: [{ date: '2027-01-06', hours: 30, savedHours: 5 }],
  kwhPerHour: null,
  unknownPercent: 0,
  estimatedPercent: 0,
  energyUse: null,
  savedEnergy: null,
  change: {
    hoursBefore: 380,
    totalHours: -38,
    weatherHours: -36,
    settingsHours: 0,
    otherHours: -2,
    outdoorChange: 3,
  },
  onTargetPercent: 94,
  windowPauseMinutes: 190,
  rooms: [
    {
      roomId: id(101),
      hours: 120,
      sharePercent: 100,
      savings: { status: 'ready', percent: -6, low: -9, high: -3 },
      baselineTemp: 21.5,
      driftPerHour: 0.6,
      dampPercent: 40,
    },
  ],
  suggestions: [suggestion],
  applied: [],
  ...overrides,
});
