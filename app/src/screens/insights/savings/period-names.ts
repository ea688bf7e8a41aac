import type { InsightPeriod } from '@roomtide/core/contract';

export const PERIOD_NAMES: Record<InsightPeriod, string> = { month: '30 days', year: '12 months' };
