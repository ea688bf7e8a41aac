import type { SystemMode } from '@roomtide/core/contract';
import type { CostFacts } from '@roomtide/core/costs';
import type { MonthSummary, OpenSuggestion } from '@roomtide/core/insights';
import { DAY } from '@roomtide/core/time';
import {
  describeEstimate,
  formatHours,
  formatKwh,
  formatMoney,
  nameAdvice,
  roughly,
} from '@roomtide/core/words';

const JUST_READ = 3 * DAY;
const MONTH_NAMES = new Intl.DateTimeFormat('en-GB', { month: 'long', timeZone: 'UTC' });

interface Summarised extends MonthSummary {
  season: SystemMode;
  month: { first: string; days: number };
  facts: CostFacts;
  best: { suggestion: OpenSuggestion; where: string } | undefined;
}

function usedWords({ used, hours, facts, season, recordedDays, month }: Summarised): string {
  const part = recordedDays < month.days ? ` on the ${recordedDays} days that were recorded` : '';
  if (!used) return `Your rooms had ${formatHours(60 * hours)} of ${season} in all${part}.`;
  const { tariff } = facts.settings;
  const cost = tariff && used.cost !== null ? ` (${formatMoney(used.cost, tariff.currency)})` : '';
  return `You used about ${formatKwh(roughly(used.kwh, 3))}${cost}${part}.`;
}

function savedWords({ savings, savedEnergy }: Summarised): string | null {
  if (savings.status !== 'ready') return null;
  const money = savedEnergy?.money;
  const worth = money ? `, or ${formatMoney(roughly(Math.abs(money.cost)), money.currency)}` : '';
  return `Against comfort all day, that is ${describeEstimate(savings).toLowerCase()}${worth}.`;
}

function tryWords({ best, season }: Summarised): string | null {
  if (!best) return null;
  const { advice, estimate } = best.suggestion;
  return `Worth trying: ${nameAdvice(advice, season).title} in “${best.where}”, for ${describeEstimate(estimate).toLowerCase()}.`;
}

function meterWords({ facts }: Summarised, now: number): string | null {
  const last = facts.readings.at(-1);
  if (!last)
    return 'Read your meter today and again in a month, to learn what an hour really costs.';
  return now - last.at < JUST_READ ? null : 'Today is a good day to read the meter.';
}

export function summaryNotice(summary: Summarised, now: number): { title: string; body: string } {
  return {
    title: `Your ${summary.season} in ${MONTH_NAMES.format(new Date(summary.month.first))}`,
    body: [usedWords(summary), savedWords(summary), tryWords(summary), meterWords(summary, now)]
      .filter(Boolean)
      .join(' '),
  };
}
