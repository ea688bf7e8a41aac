import { isTooSmallToTell, priceOn } from '../contract';
import type { InsightPeriod, Insights, RoomInsight, Savings } from '../contract';
import { roundTo } from '../rounding';
import { comparePeriods } from './compare-periods';
import { amountOver, type EnergyValue } from './energy-value';
import { PERIOD_DAYS, dampPercent } from './history';
import { sumBy } from './numbers';
import type { RoomDay } from './room-day';
import type { DayRange } from './room-hours';
import { savingsDuring, type Saved } from './savings';
import type { Steps } from './steps';
import {
  dateAt,
  daysIn,
  hoursIn,
  rangeOf,
  usedIn,
  usedOn,
  type SeasonStudy,
  type StudiedRoom,
} from './study';

const DRIFT_DIFFERENCE = 15;
/** Every fifth hour comes round to each time of day. */
const SAMPLED_HOURS = 5;

type Bars = Insights['bars'];
type PeriodReport = Omit<Insights, 'seasons' | 'suggestions' | 'applied'>;

function barsOf(
  study: SeasonStudy,
  period: InsightPeriod,
  { byDay }: Saved,
  hoursPerUnit: number,
): Bars {
  const { rooms } = study;
  const bars = new Map<string, Bars[number]>();
  for (let day = study.length - PERIOD_DAYS[period]; day < study.length; day += 1) {
    const date = period === 'year' ? `${dateAt(study, day).slice(0, 7)}-01` : dateAt(study, day);
    const bar = bars.get(date) ?? { date, hours: null, savedHours: 0 };
    bars.set(date, bar);
    if (!rooms.some(({ days: { [day]: own } }) => own && own.unknownMinutes < own.recordedMinutes))
      continue;
    bar.hours = (bar.hours ?? 0) + usedOn(rooms, [day]);
    bar.savedHours += byDay[day] ?? 0;
  }
  return [...bars.values()].map(({ date, hours, savedHours }) => ({
    date,
    hours: hours === null ? null : roundTo(hours * hoursPerUnit, 2),
    savedHours: roundTo(savedHours * hoursPerUnit, 2),
  }));
}

export function savedEnergyOf(
  study: SeasonStudy,
  range: DayRange,
  { savings, byDay }: Saved,
  { kwhPerUnit, yearlyKwh, tariff }: EnergyValue,
): Insights['savedEnergy'] {
  if (savings.status !== 'ready' || isTooSmallToTell(savings)) return null;
  const rounded = (
    kwh: number,
    cost: number,
    over: 'period' | 'year',
  ): Insights['savedEnergy'] => ({
    kwh: Math.round(kwh),
    over,
    money: tariff && { cost: roundTo(cost, 2), currency: tariff.currency },
  });
  if (kwhPerUnit !== null) {
    const { kwh, cost } = amountOver(study, range, tariff, (day) => kwhPerUnit * (byDay[day] ?? 0));
    return rounded(kwh, cost ?? 0, 'period');
  }
  if (yearlyKwh === null) return null;
  // The bill is what was used, which is the baseline less the savings.
  const kwh = (yearlyKwh * savings.percent) / (100 - savings.percent);
  return rounded(kwh, kwh * (priceOn(tariff, study.today)?.pricePerKwh ?? 0), 'year');
}

function commonestComfort({ hours }: StudiedRoom, { from, until }: DayRange): number | null {
  const counts = new Uint16Array(100);
  for (let hour = 24 * from; hour < 24 * until; hour += SAMPLED_HOURS) {
    const halves = Math.round(2 * Math.abs(hours.comfort[hour] || 0));
    counts[halves] = (counts[halves] ?? 0) + 1;
  }
  counts[0] = 0;
  return counts.indexOf(Math.max(...counts)) / 2 || null;
}

function roomInsight(
  study: SeasonStudy,
  range: DayRange,
  one: StudiedRoom,
  { savings, homeUsed }: { savings: Savings; homeUsed: number },
): RoomInsight {
  const { season } = study;
  const learned = study.learned.find(({ room }) => room === one.room);
  return {
    roomId: one.room.id,
    hours: roundTo(hoursIn(one, range, season), 1),
    sharePercent: homeUsed > 0 ? roundTo((100 * usedIn(one, range)) / homeUsed, 1) : 0,
    savings,
    baselineTemp: commonestComfort(one, range),
    driftPerHour: learned ? roundTo(DRIFT_DIFFERENCE / learned.response.storeHours, 2) : null,
    dampPercent: dampPercent(daysIn(one, range).filter((day) => day.season === season)),
  };
}

export function* periodReport(
  study: SeasonStudy,
  period: InsightPeriod,
  value: EnergyValue,
): Steps<PeriodReport> {
  const { season, today, rooms } = study;
  const { kwhPerUnit, yearlyKwh, tariff } = value;
  const range = rangeOf(study, period);
  const savedBy = savingsDuring(study, range);
  const saved = yield* savedBy(rooms);
  const used = sumBy(rooms, (room) => usedIn(room, range));
  const ranked: RoomInsight[] = [];
  for (const room of rooms) {
    const { savings } = yield* savedBy([room]);
    ranked.push(roomInsight(study, range, room, { savings, homeUsed: used }));
  }
  const hoursPerUnit = used > 0 ? sumBy(rooms, (room) => hoursIn(room, range, season)) / used : 0;
  const days = rooms.flatMap((room) => daysIn(room, range)).filter((day) => day.season === season);
  const percent = (part: keyof RoomDay & `${string}Minutes`, whole: typeof part): number =>
    Math.round((100 * sumBy(days, (day) => day[part])) / sumBy(days, (day) => day[whole]));
  const onTargetPercent = percent('onTargetMinutes', 'comfortMinutes');
  const price = priceOn(tariff, today);
  return {
    period,
    season,
    periodDays: PERIOD_DAYS[period],
    recordedDays: Math.max(0, ...rooms.map((room) => daysIn(room, range).length)),
    savings: saved.savings,
    bars: barsOf(study, period, saved, hoursPerUnit),
    kwhPerHour: kwhPerUnit && hoursPerUnit ? roundTo(kwhPerUnit / hoursPerUnit, 4) : null,
    unknownPercent: percent('unknownMinutes', 'recordedMinutes') || 0,
    estimatedPercent: Math.min(100, percent('estimatedMinutes', `${season}Minutes`) || 0),
    energyUse:
      yearlyKwh && tariff && price
        ? { yearlyKwh, pricePerKwh: price.pricePerKwh, currency: tariff.currency }
        : null,
    savedEnergy: savedEnergyOf(study, range, saved, value),
    change: hoursPerUnit > 0 ? yield* comparePeriods(study, period, hoursPerUnit) : null,
    onTargetPercent: Number.isNaN(onTargetPercent) ? null : onTargetPercent,
    windowPauseMinutes: sumBy(days, ({ airings }) => sumBy(airings, ({ minutes }) => minutes)),
    rooms: ranked.sort((a, b) => b.sharePercent - a.sharePercent),
  };
}
