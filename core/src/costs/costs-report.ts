import type { Amount, Costs, MeterReading, MonthCost } from '../contract';
import { amountOver } from '../insights/energy-value';
import { sumBy } from '../insights/numbers';
import { hoursIn, placeOf, placesIn, rangeOf, usedIn, usedOn } from '../insights/study';
import { roundTo } from '../rounding';
import { periodAround } from '../statistics';
import { toIso } from '../time';
import { likelyEnergy } from './forecast';
import { spansOf, type StoredReading } from './meter-spans';
import type { Metering } from './metering';
import { yearOnYear } from './year-on-year';

/** Between readings closer than this, a day's use cannot be told. */
const HALF_A_DAY = 0.5;

/** Eight months in ten end within these shares of the whole, and of the part that is not known yet. */
const MARGIN = { whole: 0.04, unknown: 0.28 };

function rounded({ kwh, cost }: Amount): Amount {
  return { kwh: roundTo(kwh, 2), cost: cost === null ? null : roundTo(cost, 2) };
}

function rateOf({ studies: [study], kwhPerUnit, source, fit, tariff }: Metering): Costs['rate'] {
  const year = rangeOf(study, 'year');
  const hours = sumBy(study.rooms, (room) => hoursIn(room, year, study.season));
  if (kwhPerUnit === null || hours === 0) return null;
  const today = { from: study.length, until: study.length + 1 };
  const priced = (kwh: number): Amount => rounded(amountOver(study, today, tariff, () => kwh));
  return {
    source,
    hour: priced((kwhPerUnit * sumBy(study.rooms, (room) => usedIn(room, year))) / hours),
    otherPerDay: fit && source === 'meter' ? priced(fit.otherPerDay) : null,
  };
}

function monthOf(metering: Metering): MonthCost | null {
  const { studies, kwhPerUnit, tariff, daily } = metering;
  if (kwhPerUnit === null) return null;
  const [study] = studies;
  const { first, last } = periodAround('month', study.today);
  const soFar = { from: placeOf(study, first), until: study.length };
  const whole = { ...soFar, until: placeOf(study, last) + 1 };
  const usedBy = (rooms: typeof study.rooms): Amount =>
    rounded(amountOver(study, soFar, tariff, (day) => kwhPerUnit * usedOn(rooms, [day])));
  const energyOn = likelyEnergy(metering);
  const shareOfMonth = (share: number): Amount =>
    rounded(amountOver(study, whole, tariff, (day) => share * kwhPerUnit * energyOn(day)));
  const [known, likely] = [usedBy(study.rooms), shareOfMonth(1)];
  const unknownShare = 1 - known.kwh / likely.kwh || 0;
  return {
    first,
    days: whole.until - whole.from,
    daysSoFar: soFar.until - soFar.from,
    unknownDays: placesIn(soFar).filter((day) => Number.isNaN(daily[day] ?? NaN)).length,
    soFar: known,
    likely,
    margin: shareOfMonth(Math.hypot(MARGIN.whole, MARGIN.unknown * unknownShare)),
    rooms: study.rooms
      .map((one) => ({ roomId: one.room.id, ...usedBy([one]) }))
      .sort((a, b) => b.kwh - a.kwh),
  };
}

function readingViews({ believed }: Metering, readings: StoredReading[]): MeterReading[] {
  const believedIds = new Set(believed.map(({ id }) => id));
  const rates = new Map(
    spansOf(believed)
      .filter(({ days }) => days >= HALF_A_DAY)
      .map(({ to, kwh, days }) => [to.id, roundTo(kwh / days, 1)]),
  );
  return readings.toReversed().map(({ id, at, value, newMeter }) => ({
    id,
    at: toIso(at),
    value,
    newMeter,
    kwhPerDay: rates.get(id) ?? null,
    doubtful: !believedIds.has(id),
  }));
}

export function costsReport(
  metering: Metering,
  readings: StoredReading[],
): Pick<Costs, 'rate' | 'month' | 'yearOnYear' | 'readings'> {
  return {
    rate: rateOf(metering),
    month: monthOf(metering),
    yearOnYear: yearOnYear(metering),
    readings: readingViews(metering, readings),
  };
}
