import { isTooSmallToTell, type Estimate } from '../contract';
import { formatNumber } from './numbers';

/** Whole percents, except where that would round a small figure away. */
function amount(percent: number): string {
  const size = Math.abs(percent);
  return formatNumber(size, size < 2 ? 1 : 0).replace(/\.0$/, '');
}

export function sizeOf({ percent }: Pick<Estimate, 'percent'>): string {
  return `${amount(percent)}%`;
}

export function directionOf({ percent }: Pick<Estimate, 'percent'>): 'less' | 'more' {
  return percent < 0 ? 'more' : 'less';
}

/** "3% less", for a range around zero that lies mostly on one side of it. */
function leaningOf({ low, high }: Estimate): string | null {
  const [near, percent] = high >= -low ? [low, high] : [high, low];
  const leans = Math.abs(percent) >= Math.max(1, 2 * Math.abs(near));
  return leans ? `${sizeOf({ percent })} ${directionOf({ percent })}` : null;
}

/** "About 2% less energy", "Up to 3% less energy" or "About the same energy". */
export function describeEstimate(estimate: Estimate): string {
  if (!isTooSmallToTell(estimate))
    return `About ${sizeOf(estimate)} ${directionOf(estimate)} energy`;
  const leaning = leaningOf(estimate);
  return leaning ? `Up to ${leaning} energy` : 'About the same energy';
}

/** To stand under `describeEstimate`: "Likely 11–17%". */
export function describeRange(estimate: Estimate): string {
  const { low, high } = estimate;
  if (isTooSmallToTell(estimate)) return 'Too small to be sure of';
  return `Likely ${low > 0 ? `${amount(low)}–${amount(high)}` : `${amount(high)}–${amount(low)}`}%`;
}
