import type { Costs, Insights, Suggestion } from '@roomtide/core/contract';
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

export const someCosts = (overrides: Partial<Costs> = {}): Costs => ({
  season: 'heating',
  seasons: ['heating'],
  settings: {
    meter: 'gas',
    kwhPerM3: 10,
    yearlyKwh: null,
    tariff: { currency: 'EUR', prices: [{ from: '2026-01-01', pricePerKwh: 0.12 }] },
  },
  rate: { source: 'meter', hour: { kwh: 1.5, cost: 0.18 }, otherPerDay: { kwh: 7, cost: 0.84 } },
  month: {
    first: '2027-01-01',
    days: 31,
    daysSoFar: 6,
    unknownDays: 0,
    soFar: { kwh: 350, cost: 42 },
    likely: { kwh: 1750, cost: 210 },
    margin: { kwh: 400, cost: 48 },
    rooms: [
      { roomId: id(100), kwh: 250, cost: 30 },
      { roomId: id(101), kwh: 100, cost: 12 },
    ],
  },
  yearOnYear: {
    from: '2026-12-01',
    to: '2027-01-02',
    kwh: 1900,
    lastYearKwh: 1800,
    weatherKwh: 260,
    percent: 7.8,
  },
  readings: [
    {
      id: id(600),
      at: '2027-01-02T11:00:00.000Z',
      value: 12_300,
      newMeter: false,
      kwhPerDay: 59,
      doubtful: false,
    },
  ],
  roomSizes: roomIds.map((roomId) => ({ roomId, areaM2: null, usualM2: 14 })),
  ...overrides,
});
