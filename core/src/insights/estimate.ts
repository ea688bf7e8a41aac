import type { Estimate } from '../contract';
import { roundTo } from '../rounding';

export function withRange(percent: number, below: number, above = below): Estimate {
  return {
    percent: roundTo(percent, 1),
    low: roundTo(percent - below, 1),
    high: roundTo(Math.min(100, percent + above), 1),
  };
}

export function isTooSmallToTell({ low, high }: Estimate): boolean {
  return low <= 0 && high >= 0;
}
