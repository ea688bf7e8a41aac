import { expect, test } from 'vitest';
import { HOUR } from '../time';
import { outlookAt } from './outdoor';

test("an evening's outlook has tomorrow's high, and only the next 12 hours' low", () => {
  const unusual = { 9: 14, 19: 31, 23: 12 };
  const hourly = Array.from({ length: 24 }, (_, hour) => ({
    at: hour * HOUR,
    tempC: unusual[hour] ?? 20,
  }));
  expect(outlookAt({ fetchedAt: 0, hourly }, 0)).toMatchObject({
    low: { tempC: 14 },
    high: { tempC: 31 },
  });
});
