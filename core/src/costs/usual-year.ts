import type { SeasonStudy } from '../insights/study';
import { dayNumber } from '../time';

export const DAYS_PER_YEAR = 365.25;
const COLDEST_DAY = dayNumber('2001-01-15');
/** No day is ruled out: some homes heat in June. */
const LEAST = 0.03;

/** The share of a year's heating or cooling that usually falls on each of the study's days. */
export function usualShares(
  { season, today, length }: SeasonStudy,
  lat: number | null,
): (day: number) => number {
  const first = dayNumber(today) - length;
  const north = (lat ?? 0) < 0 ? -1 : 1;
  return (day) => {
    const winter = north * Math.cos((2 * Math.PI * (first + day - COLDEST_DAY)) / DAYS_PER_YEAR);
    // Each curve averages 1 over a year.
    const need =
      season === 'heating' ? 1.64 * Math.max(0, 0.5 + winter) : 6.4 * Math.min(0, winter) ** 6;
    return (LEAST + (1 - LEAST) * need) / DAYS_PER_YEAR;
  };
}
