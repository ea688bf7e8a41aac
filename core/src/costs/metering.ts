import type { CostSettings } from '../contract';
import type { EnergyValue } from '../insights/energy-value';
import { sumBy } from '../insights/numbers';
import { placesIn, rangeOf, type SeasonStudy } from '../insights/study';
import { dailyEnergy } from './daily-energy';
import { fitMeter, type MeterFit } from './meter-fit';
import { placeAt, type Mark, type StoredReading } from './meter-spans';
import { usualShares } from './usual-year';

/** A summer's readings say what hot water takes, but not yet what heating does. */
const MAX_RATE_ERROR = 0.35;
/** The yearly figure is shared out once this much of a usual year's need is recorded. */
const LEAST_SHARE_OF_YEAR = 0.03;

/** What the household has told about one season's energy. */
export interface CostFacts {
  settings: CostSettings;
  /** Those of the season's meter, oldest first. */
  readings: StoredReading[];
  timezone: string;
  lat: number | null;
  /** The other season, where it goes through the same meter. */
  sharing?: SeasonStudy;
}

/** A season's energy set beside its meter. */
export interface Metering extends EnergyValue {
  /** The season's own comes first, as its load does in `fit`. */
  studies: [SeasonStudy, ...SeasonStudy[]];
  daily: Float32Array;
  usualShare: (day: number) => number;
  markOf: (reading: StoredReading) => Mark;
  /** The readings without the doubtful ones. */
  believed: Mark[];
  fit: MeterFit | null;
  source: 'meter' | 'yearly';
}

export function meteringOf(study: SeasonStudy, facts: CostFacts): Metering {
  const { meter, kwhPerM3, yearlyKwh, tariff } = facts.settings;
  const others = facts.sharing ? [facts.sharing] : [];
  const daily = dailyEnergy(study);
  const usualShare = usualShares(study, facts.lat);
  const markOf = (reading: StoredReading): Mark => ({
    ...reading,
    place: placeAt(study, reading.at, facts.timezone),
    kwh: reading.value * (meter === 'gas' ? kwhPerM3 : 1),
  });
  const { fit, believed } = meter
    ? fitMeter(facts.readings.map(markOf), [daily, ...others.map(dailyEnergy)], meter)
    : { fit: null, believed: [] };

  const rate = fit?.loads[0]?.kwhPerUnit;
  const byMeter = rate && rate.spread < MAX_RATE_ERROR * rate.value ? rate.value : null;
  const known = placesIn(rangeOf(study, 'year')).filter((day) => !Number.isNaN(daily[day]));
  const [share, energy] = [sumBy(known, usualShare), sumBy(known, (day) => daily[day] ?? 0)];
  const byBill =
    yearlyKwh && energy > 0 && share >= LEAST_SHARE_OF_YEAR ? (yearlyKwh * share) / energy : null;
  return {
    studies: [study, ...others],
    daily,
    usualShare,
    markOf,
    believed,
    fit,
    source: byMeter ? 'meter' : 'yearly',
    kwhPerUnit: byMeter ?? byBill,
    yearlyKwh,
    tariff,
  };
}
