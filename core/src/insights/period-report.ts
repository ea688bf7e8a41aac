import type { EnergyUse, InsightPeriod, Insights, RoomInsight, Savings } from '../contract';
import { coolingHours } from '../thermal';
import { addDays } from '../time';
import { runtimeOf } from './demand';
import { comparePeriods } from './compare-periods';
import { isTooSmallToTell } from './estimate';
import { PERIOD_DAYS, dampPercent, daysBefore } from './history';
import { roundTo } from '../rounding';
import { sumBy } from './numbers';
import { homeSavings, savedByDay } from './savings';
import type { RoomPeriod, SeasonStudy } from './study';

const DRIFT_DIFFERENCE = 15;
/** With this much of a year recorded, its runtime can stand for the yearly bill. */
const NEARLY_A_YEAR = 330;

type Bars = Insights['bars'];
type PeriodReport = Omit<Insights, 'seasons' | 'suggestions' | 'applied'>;

function recordedDaysOf(periods: RoomPeriod[]): number {
  return Math.max(0, ...periods.map(({ days }) => days.length));
}

function barsOf(study: SeasonStudy, period: InsightPeriod): Bars {
  const barDate = (date: string): string => (period === 'year' ? `${date.slice(0, 7)}-01` : date);
  const bars = new Map<string, Bars[number]>();
  for (let ago = PERIOD_DAYS[period]; ago > 0; ago -= 1) {
    const date = barDate(addDays(study.today, -ago));
    bars.set(date, { date, hours: null, savedHours: 0 });
  }
  for (const { days, result } of study[period]) {
    for (const day of days) {
      const bar = bars.get(barDate(day.date));
      if (bar) bar.hours = (bar.hours ?? 0) + runtimeOf(day, study.season) / 60;
    }
    for (const { date, minutes } of result ? savedByDay(result, study.season) : []) {
      const bar = bars.get(barDate(date));
      if (bar) bar.savedHours += minutes / 60;
    }
  }
  return [...bars.values()].map(({ date, hours, savedHours }) => ({
    date,
    hours: hours === null ? null : roundTo(hours, 2),
    savedHours: roundTo(savedHours, 2),
  }));
}

function savedEnergyOf(
  { year }: SeasonStudy,
  savings: Savings,
  bars: Bars,
  { yearlyKwh }: EnergyUse,
): Insights['savedEnergy'] {
  if (savings.status !== 'ready' || isTooSmallToTell(savings)) return null;
  if (recordedDaysOf(year) < NEARLY_A_YEAR) {
    // The bill is what was used, which is the baseline less the savings.
    return {
      kwh: Math.round((yearlyKwh * savings.percent) / (100 - savings.percent)),
      over: 'year',
    };
  }
  const kwhPerHour = yearlyKwh / (sumBy(year, (room) => room.minutes) / 60);
  return { kwh: Math.round(kwhPerHour * sumBy(bars, (bar) => bar.savedHours)), over: 'period' };
}

function rankedRooms({ learned }: SeasonStudy, periods: RoomPeriod[]): RoomInsight[] {
  const total = sumBy(periods, ({ minutes }) => minutes);
  return periods
    .map(({ room, days, minutes, savings, result }) => {
      const model = learned.find((known) => known.room === room)?.model;
      return {
        roomId: room.id,
        hours: roundTo(minutes / 60, 1),
        sharePercent: total > 0 ? roundTo((100 * minutes) / total, 1) : 0,
        savings,
        baselineTemp: result && roundTo(result.baselineTemp, 1),
        driftPerHour: model ? roundTo(DRIFT_DIFFERENCE / coolingHours(model), 2) : null,
        dampPercent: dampPercent(days),
      };
    })
    .sort((a, b) => b.hours - a.hours);
}

export function periodReport(
  study: SeasonStudy,
  period: InsightPeriod,
  energyUse: EnergyUse | null,
): PeriodReport {
  const { season, today, rooms, learned } = study;
  const savings = homeSavings(study[period], season);
  const bars = barsOf(study, period);
  const days = study[period].flatMap((room) => room.days).filter((day) => day.season === season);
  const comfortMinutes = sumBy(days, (day) => day.comfortMinutes);
  const onTargetMinutes = sumBy(days, (day) => day.onTargetMinutes);
  return {
    period,
    season,
    periodDays: PERIOD_DAYS[period],
    recordedDays: recordedDaysOf(study[period]),
    savings,
    bars,
    energyUse,
    savedEnergy: energyUse && savedEnergyOf(study, savings, bars, energyUse),
    change: comparePeriods(rooms, learned, daysBefore(today, PERIOD_DAYS[period]), season),
    onTargetPercent:
      comfortMinutes > 0 ? Math.round((100 * onTargetMinutes) / comfortMinutes) : null,
    windowPauseMinutes: sumBy(days, ({ airings }) => sumBy(airings, ({ minutes }) => minutes)),
    rooms: rankedRooms(study, study[period]),
  };
}
