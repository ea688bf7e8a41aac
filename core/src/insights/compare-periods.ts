import { LEAST_COVERAGE, type InsightPeriod, type PeriodChange } from '../contract';
import { roundTo } from '../rounding';
import { energySign } from '../schedule';
import { degreesAsked } from './heat-balance';
import { PERIOD_DAYS } from './history';
import { meanBy, sumBy } from './numbers';
import type { DayRange } from './room-hours';
import { livedWeek, type TargetSeries } from './target-series';
import { stepwise, type Steps } from './steps';
import {
  placesIn,
  rangeOf,
  seasonDays,
  type LearnedRoom,
  type SeasonStudy,
  type StudiedRoom,
} from './study';
import { extraOver } from './what-if';

function knownDays({ hours: { daily } }: StudiedRoom, range: DayRange): number[] {
  return placesIn(range).filter(
    (day) => !Number.isNaN((daily.output[day] ?? NaN) + (daily.outdoor[day] ?? NaN)),
  );
}

/**
 * Splits the difference from the period before. Settings are judged by targets, not by indoor
 * temperatures: a mild month leaves rooms warmer though nobody touched a thing.
 */
export function* comparePeriods(
  study: SeasonStudy,
  period: InsightPeriod,
  hoursPerUnit: number,
): Steps<PeriodChange | null> {
  const length = PERIOD_DAYS[period];
  const range = rangeOf(study, period);
  const weeks = new Map<LearnedRoom, Record<'now' | 'before', TargetSeries>>();
  const byRoom = yield* stepwise(study.rooms, (studied) => {
    const now = knownDays(studied, range);
    const before = knownDays(studied, { from: range.from - length, until: range.from });
    if (Math.min(now.length, before.length) < LEAST_COVERAGE * length) return null;

    const { room, hours, power } = studied;
    const energy = (days: number[], outputOn: (day: number) => number): number =>
      24 * length * power * meanBy(days, outputOn);
    const output = (day: number): number => hours.daily.output[day] ?? 0;
    const outdoor = (day: number): number => hours.daily.outdoor[day] ?? 0;
    const learned = study.learned.find((one) => one.room === room);
    const asked = (day: number): number =>
      learned ? learned.balance.loss * degreesAsked(learned.balance, hours, day) : 0;
    if (learned)
      weeks.set(learned, { now: livedWeek(hours, now), before: livedWeek(hours, before) });
    return {
      before: energy(before, output),
      now: energy(now, output),
      weather: energy(now, asked) - energy(before, asked),
      warmer: energySign(study.season) * (meanBy(now, outdoor) - meanBy(before, outdoor)),
    };
  });
  const compared = byRoom.filter((room) => room !== null);
  const [sample] = compared;
  if (!sample || study.learned.length === 0) return null;

  const withSettings = (when: 'now' | 'before'): Steps<number> =>
    extraOver(
      study.plant,
      [...weeks].map(([room, week]) => [room, week[when]]),
      seasonDays(study, range),
    );
  const settings = (yield* withSettings('now')) - (yield* withSettings('before'));
  const hours = (part: keyof typeof sample): number =>
    roundTo(hoursPerUnit * sumBy(compared, (room) => room[part]), 0);
  const totalHours = hours('now') - hours('before');
  const [weatherHours, settingsHours] = [hours('weather'), roundTo(hoursPerUnit * settings, 0)];
  return {
    hoursBefore: hours('before'),
    totalHours,
    weatherHours,
    settingsHours,
    otherHours: totalHours - weatherHours - settingsHours,
    outdoorChange: roundTo(sample.warmer, 1),
  };
}
