import { priceOn, type Amount, type Tariff } from '../contract';
import type { DayRange } from './room-hours';
import { dateAt, type SeasonStudy } from './study';

/** What a study's energy is in kWh and money, as far as the household has told. */
export interface EnergyValue {
  kwhPerUnit: number | null;
  yearlyKwh: number | null;
  tariff: Tariff | null;
}

/** Each day is paid at its own price. */
export function amountOver(
  study: SeasonStudy,
  { from, until }: DayRange,
  tariff: Tariff | null,
  kwhOn: (day: number) => number,
): Amount {
  let [kwh, cost] = [0, 0];
  for (let day = from; day < until; day += 1) {
    const price = priceOn(tariff, dateAt(study, day));
    const used = kwhOn(day);
    kwh += used;
    cost += used * (price?.pricePerKwh ?? 0);
  }
  return { kwh, cost: tariff && cost };
}
