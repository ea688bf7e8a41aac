import type { MeterKind } from '../contract';
import { PERIOD_DAYS } from '../insights/history';
import { sumBy } from '../insights/numbers';
import { regress, type Belief } from '../insights/regression';
import { sumBetween } from './daily-energy';
import { spanBetween, spansOf, type Mark, type MeterSpan } from './meter-spans';

/** A week, give or take the time of day. */
const LEAST_SPAN_DAYS = 6;
/** The kWh a day that usually go on other things: hot water and cooking, or a whole household. */
const USUAL_OTHER: Record<MeterKind, Belief> = {
  gas: { value: 7, spread: 4 },
  heat: { value: 5, spread: 4 },
  electricity: { value: 9, spread: 6 },
};
const NO_OTHER: Belief = { value: 0, spread: 0.01 };
/** Anything from a heat pump under a floor to an oversized radiator. */
const ANY_RATE: Belief = { value: 0.08, spread: 0.5 };
/** How far a month's kWh a day tend to be from the fit. */
const MONTH_SCATTER = { share: 0.06, kwh: 1 };
/** Boilers and habits drift with the seasons, so a span this old counts half. */
const HALF_WEIGHT_DAYS = 60;
/** A slipped digit puts the meter further than this from what is expected. */
const SLIP = { share: 0.3, kwh: 100 };
const LEAST_SPANS_TO_DOUBT = 3;
const MOST_DOUBTS = 5;

/** `kWh = otherPerDay × days + Σ kwhPerUnit × energy`, over the seasons that share the meter. */
export interface MeterFit {
  otherPerDay: number;
  loads: { daily: Float32Array; kwhPerUnit: Belief }[];
}

export function expectedKwh({ otherPerDay, loads }: MeterFit, from: number, to: number): number {
  return (
    otherPerDay * (to - from) +
    sumBy(loads, ({ daily, kwhPerUnit }) => kwhPerUnit.value * sumBetween(daily, from, to))
  );
}

function missOf(fit: MeterFit, { from, to, kwh }: MeterSpan): number {
  return kwh - expectedKwh(fit, from.place, to.place);
}

export function looksSlipped(fit: MeterFit, span: MeterSpan): boolean {
  const miss = missOf(fit, span);
  return Math.abs(miss) > SLIP.kwh + SLIP.share * (span.kwh - miss);
}

function fitSpans(spans: MeterSpan[], energies: Float32Array[], meter: MeterKind): MeterFit | null {
  const latest = spans.at(-1)?.to.place ?? 0;
  const yearAgo = (energies[0]?.length ?? 0) - PERIOD_DAYS.year;
  const rows = spans
    .filter(({ from }) => from.place >= yearAgo)
    .map(({ from, to, days, kwh }) => {
      const weight = Math.min(1, days / 30) / (1 + (latest - to.place) / HALF_WEIGHT_DAYS);
      const trust = Math.sqrt(weight) / (MONTH_SCATTER.kwh + (MONTH_SCATTER.share * kwh) / days);
      const loads = energies.map((daily) => sumBetween(daily, from.place, to.place));
      return [days, ...loads, kwh].map((amount) => (trust * amount) / days);
    })
    .filter((row) => row.every(Number.isFinite));
  if (rows.length === 0) return null;

  const fitWith = (other: Belief): [Belief, ...Belief[]] =>
    regress(rows, [other, ...energies.map(() => ANY_RATE)], { scatter: 1, alike: 1 }).factors;
  const free = fitWith(USUAL_OTHER[meter]);
  const [other, ...rates] = free[0].value >= 0 ? free : fitWith(NO_OTHER);
  return {
    otherPerDay: Math.max(0, other.value),
    loads: energies.map((daily, index) => ({ daily, kwhPerUnit: rates[index] ?? ANY_RATE })),
  };
}

/** A wrong reading adds to the span on one side what it takes from the other. */
function likeliestSlip(fit: MeterFit, spans: MeterSpan[]): [MeterSpan, MeterSpan] | undefined {
  return spans
    .flatMap((before, index) => {
      const after = spans[index + 1];
      if (after?.from !== before.to) return [];
      const opposed = -missOf(fit, before) * missOf(fit, after);
      return opposed > 0 ? { sides: [before, after] as [MeterSpan, MeterSpan], opposed } : [];
    })
    .sort((a, b) => b.opposed - a.opposed)[0]?.sides;
}

/** Fits the meter to the home's energy, and says which readings it believed. */
export function fitMeter(
  marks: Mark[],
  energies: Float32Array[],
  meter: MeterKind,
): { fit: MeterFit | null; believed: Mark[] } {
  const fitOf = (some: Mark[]): MeterFit | null =>
    fitSpans(spansOf(some, LEAST_SPAN_DAYS), energies, meter);
  let best = { fit: fitOf(marks), believed: marks };
  while (best.fit && marks.length - best.believed.length < MOST_DOUBTS) {
    const spans = spansOf(best.believed, LEAST_SPAN_DAYS);
    const sides = spans.length >= LEAST_SPANS_TO_DOUBT && likeliestSlip(best.fit, spans);
    if (!sides) break;
    const believed = best.believed.filter((mark) => mark !== sides[0].to);
    const fit = fitOf(believed);
    const across = spanBetween(sides[0].from, sides[1].to);
    if (!fit || looksSlipped(fit, across) || !sides.every((side) => looksSlipped(fit, side))) break;
    best = { fit, believed };
  }
  return best;
}
