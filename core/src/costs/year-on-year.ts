import { LEAST_COVERAGE, type YearOnYear } from '../contract';
import { sumBy, unknowns } from '../insights/numbers';
import { dateAt, energyAsked, type SeasonStudy } from '../insights/study';
import { roundTo } from '../rounding';
import { sumBetween } from './daily-energy';
import { expectedKwh, type MeterFit } from './meter-fit';
import { spansOf, type Mark } from './meter-spans';
import type { Metering } from './metering';

const YEAR = 365;
const LEAST_DAYS = 20;
const STALE_AFTER_DAYS = 100;

/** Readings seldom fall on the same dates, so a span is shared out by how hard the home ran. */
function meteredBetween(fit: MeterFit, marks: Mark[], from: number, to: number): number {
  const parts = spansOf(marks).flatMap((span) => {
    const [start, end] = [Math.max(from, span.from.place), Math.min(to, span.to.place)];
    if (start >= end) return [];
    const expected = expectedKwh(fit, start, end);
    return {
      expected,
      kwh: (span.kwh * expected) / expectedKwh(fit, span.from.place, span.to.place),
    };
  });
  const covered = sumBy(parts, ({ expected }) => expected) / expectedKwh(fit, from, to);
  return covered >= LEAST_COVERAGE ? sumBy(parts, ({ kwh }) => kwh) / covered : NaN;
}

function askedByDay(study: SeasonStudy): Float32Array {
  return unknowns(study.length).map((_, day) =>
    study.rooms.some(({ days }) => days[day] && days[day].season !== study.season)
      ? 0
      : energyAsked(study, day),
  );
}

export function yearOnYear({ studies, fit, believed }: Metering): YearOnYear | null {
  const [study] = studies;
  const latest = spansOf(believed, LEAST_DAYS).at(-1);
  if (!fit || !latest || study.length - latest.to.place > STALE_AFTER_DAYS) return null;

  const [from, to] = [latest.from.place, latest.to.place];
  const lastYearKwh = meteredBetween(fit, believed, from - YEAR, to - YEAR);
  const weatherKwh = sumBy([...studies.entries()], ([index, season]) => {
    if (season.learned.length === 0) return 0;
    const asked = askedByDay(season);
    const more = sumBetween(asked, from, to) - sumBetween(asked, from - YEAR, to - YEAR);
    return (fit.loads[index]?.kwhPerUnit.value ?? 0) * more;
  });
  if (!(lastYearKwh + weatherKwh > 0)) return null;
  return {
    from: dateAt(study, Math.floor(from)),
    to: dateAt(study, Math.floor(to)),
    kwh: Math.round(latest.kwh),
    lastYearKwh: Math.round(lastYearKwh),
    weatherKwh: roundTo(weatherKwh, 0),
    percent: roundTo(100 * (1 - latest.kwh / (lastYearKwh + weatherKwh)), 1),
  };
}
