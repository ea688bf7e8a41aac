import { sumBy } from '../insights/numbers';
import { placesIn } from '../insights/study';
import type { Metering } from './metering';
import { DAYS_PER_YEAR } from './usual-year';

/** A cold or mild spell goes on for a few days, and then the time of year takes over. */
const SPELL = { seenDays: 2, fadesOverDays: 6 };
/** Days this close to the same date, in this year or an earlier one, are the time of year. */
const TIME_OF_YEAR_DAYS = 45;

/** The home's energy on any day of the month: as it was where that is known, and otherwise as is likely. */
export function likelyEnergy({ daily, usualShare }: Metering): (day: number) => number {
  const today = daily.length;
  const known = placesIn({ from: 0, until: today }).filter((day) => !Number.isNaN(daily[day]));
  const yearAtRateOf = (days: number[]): number =>
    sumBy(days, (day) => daily[day] ?? 0) / sumBy(days, usualShare);
  const isTimeOfYear = (day: number): boolean =>
    (today - day + TIME_OF_YEAR_DAYS) % DAYS_PER_YEAR <= 2 * TIME_OF_YEAR_DAYS;

  const spell = yearAtRateOf(known.slice(-SPELL.seenDays)) || 0;
  const alike = known.filter(isTimeOfYear);
  const usual = alike.length > 0 ? yearAtRateOf(alike) : spell;
  const lastKnown = known.at(-1) ?? today;
  return (day) => {
    const lasting = Math.exp(-Math.abs(day - lastKnown) / SPELL.fadesOverDays);
    const recorded = daily[day] ?? NaN;
    return Number.isNaN(recorded)
      ? usualShare(day) * (usual + lasting * (spell - usual))
      : recorded;
  };
}
