import type { EnergyValue } from '@roomtide/core/insights';

/** A household that has told neither a meter nor a bill. */
export const UNVALUED: EnergyValue = { kwhPerUnit: null, yearlyKwh: null, tariff: null };
