import type { Estimate, SystemMode } from '@roomtide/core/contract';
import { isTooSmallToTell } from '@roomtide/core/insights';
import { formatNumber } from '../../format';

export const TOO_SMALL = 'Too small to tell';

/** Whole percents, except where that would round a small figure away. */
function amount(percent: number): string {
  const size = Math.abs(percent);
  return formatNumber(size, size < 2 ? 1 : 0).replace(/\.0$/, '');
}

export function sizeOf({ percent }: Estimate): string {
  return `${amount(percent)}%`;
}

export function directionOf({ percent }: Estimate): 'less' | 'more' {
  return percent < 0 ? 'more' : 'less';
}

/** "11–17%", or "between 2% more and 4% less". */
export function rangeOf(estimate: Estimate): string {
  const { low, high } = estimate;
  if (isTooSmallToTell(estimate)) return `between ${amount(low)}% more and ${amount(high)}% less`;
  return low > 0 ? `${amount(low)}–${amount(high)}%` : `${amount(high)}–${amount(low)}%`;
}

/** "About 2% less heating time". */
export function describeEstimate(estimate: Estimate, season: SystemMode): string {
  return isTooSmallToTell(estimate)
    ? `About the same ${season} time`
    : `About ${sizeOf(estimate)} ${directionOf(estimate)} ${season} time`;
}
