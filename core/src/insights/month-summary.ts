import type { Amount, Insights } from '../contract';
import { amountOver, type EnergyValue } from './energy-value';
import type { DateSpan } from './history';
import { sumBy } from './numbers';
import { savedEnergyOf } from './period-report';
import { savingsDuring } from './savings';
import type { Steps } from './steps';
import { daysIn, hoursIn, placeOf, usedOn, type SeasonStudy } from './study';

export interface MonthSummary extends Pick<Insights, 'savings' | 'savedEnergy' | 'recordedDays'> {
  hours: number;
  /** Null until a meter or a bill has told what an hour takes. */
  used: Amount | null;
}

/** The tab's figures, for a calendar month that is over. */
export function* monthSummary(
  study: SeasonStudy,
  month: DateSpan,
  value: EnergyValue,
): Steps<MonthSummary> {
  const { kwhPerUnit, tariff } = value;
  const range = {
    from: Math.max(0, placeOf(study, month.from)),
    until: placeOf(study, month.until),
  };
  const { rooms } = study;
  const saved = yield* savingsDuring(study, range)(rooms);
  return {
    recordedDays: Math.max(0, ...rooms.map((room) => daysIn(room, range).length)),
    hours: sumBy(rooms, (room) => hoursIn(room, range, study.season)),
    used:
      kwhPerUnit === null
        ? null
        : amountOver(study, range, tariff, (day) => kwhPerUnit * usedOn(rooms, [day])),
    savings: saved.savings,
    savedEnergy: savedEnergyOf(study, range, saved, { ...value, yearlyKwh: null }),
  };
}
