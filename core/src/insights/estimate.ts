import type { Estimate } from '../contract';
import { roundTo } from './numbers';

export function withRange(percent: number, halfWidth: number): Estimate {
  return {
    percent: roundTo(percent, 1),
    low: roundTo(percent - halfWidth, 1),
    high: roundTo(Math.min(100, percent + halfWidth), 1),
  };
}

export function isTooSmallToTell({ low, high }: Estimate): boolean {
  return low <= 0 && high >= 0;
}
