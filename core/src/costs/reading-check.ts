import { expectedKwh, looksSlipped } from './meter-fit';
import { spanBetween, spansOf, type Mark, type MeterSpan, type StoredReading } from './meter-spans';
import type { Metering } from './metering';

/** A large house in a hard frost. */
const MOST_KWH_PER_DAY = 400;
/** Or this many times the most that the home has been seen to use, and a summer's is no guide. */
const SEEN = { times: 3, leastKwhPerDay: 60 };
const DECIMAL_SLIPS = [0.1, 0.01, 0.001];

export type ReadingProblem =
  /** A meter does not run backwards. */
  | { kind: 'belowEarlier' | 'aboveLater' | 'sameTime'; other: StoredReading }
  /** `meant` is the value with its decimal point moved, where that would fit. */
  | { kind: 'tooMuch' | 'tooLittle'; other: StoredReading; meant: number | undefined };

/** `others` are oldest first. */
export function orderProblem(
  others: StoredReading[],
  { at, value, newMeter }: StoredReading,
): ReadingProblem | null {
  const earlier = others.findLast((other) => other.at <= at);
  const later = others.find((other) => other.at > at);
  if (earlier?.at === at) return { kind: 'sameTime', other: earlier };
  if (earlier && !newMeter && value < earlier.value)
    return { kind: 'belowEarlier', other: earlier };
  if (later && !later.newMeter && value > later.value) return { kind: 'aboveLater', other: later };
  return null;
}

function mostPerDay(believed: Mark[]): number {
  const seen = spansOf(believed, 1).map(({ kwh, days }) => kwh / days);
  return seen.length > 0 ? SEEN.times * Math.max(SEEN.leastKwhPerDay, ...seen) : MOST_KWH_PER_DAY;
}

function judge(
  { fit, source, believed }: Metering,
  span: MeterSpan,
): 'tooMuch' | 'tooLittle' | null {
  const expected =
    fit && source === 'meter' ? expectedKwh(fit, span.from.place, span.to.place) : NaN;
  if (!fit || Number.isNaN(expected))
    return span.kwh > mostPerDay(believed) * Math.max(1, span.days) ? 'tooMuch' : null;
  if (!looksSlipped(fit, span)) return null;
  return span.kwh > expected ? 'tooMuch' : 'tooLittle';
}

/** Whether a reading that is in order is still hard to believe. `metering` is without it. */
export function sizeProblem(metering: Metering, reading: StoredReading): ReadingProblem | null {
  const { believed, markOf } = metering;
  const earlier = reading.newMeter ? undefined : believed.findLast(({ at }) => at < reading.at);
  const later = believed.find(({ at }) => at > reading.at);
  const other = earlier ?? (later?.newMeter ? undefined : later);
  if (!other) return null;
  const spanWith = (value: number): MeterSpan => {
    const mark = markOf({ ...reading, value });
    return earlier ? spanBetween(other, mark) : spanBetween(mark, other);
  };
  const kind = judge(metering, spanWith(reading.value));
  const meant = DECIMAL_SLIPS.map((factor) => factor * reading.value).find(
    (value) => spanWith(value).kwh >= 0 && !judge(metering, spanWith(value)),
  );
  return kind && { kind, other, meant };
}
