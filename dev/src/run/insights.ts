import type { EnergyValue, Steps } from '@roomtide/core/insights';

/** A household that has told neither a meter nor a bill. */
export const UNVALUED: EnergyValue = { kwhPerUnit: null, yearlyKwh: null, tariff: null };

export function atOnce<Result>(steps: Steps<Result>): Result {
  for (let step = steps.next(); ; step = steps.next()) if (step.done) return step.value;
}
