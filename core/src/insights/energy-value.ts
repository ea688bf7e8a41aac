import type { Amount, Price, Tariff } from '../contract';
import type { DayRange } from './room-hours';
import { placeOf, type SeasonStudy } from './study';

/** What a study's energy is in kWh and money, as far as the household has told. */
export interface EnergyValue {
  kwhPerUnit: number | null;
  yearlyKwh: number | null;
  tariff: Tariff | null;
}

export const UNVALUED: EnergyValue = { kwhPerUnit: null, yearlyKwh: null, tariff: null };

export function priceOn(tariff: Tariff | null, date: string): Price | undefined {
  return tariff?.prices.findLast(({ from }) => from <= date) ?? tariff?.prices[0];
}

/** Each day is paid at its own price. */
export function amountOver(
  study: SeasonStudy,
  { from, until }: DayRange,
  tariff: Tariff | null,
  kwhOn: (day: number) => number,
): Amount {
  const starts = tariff?.prices.map((price) => ({ ...price, day: placeOf(study, price.from) }));
  let [kwh, cost] = [0, 0];
  for (let day = from; day < until; day += 1) {
    const price = starts?.findLast((start) => start.day <= day) ?? starts?.[0];
    const used = kwhOn(day);
    kwh += used;
    cost += used * (price?.pricePerKwh ?? 0);
  }
  return { kwh, cost: tariff && cost };
}
