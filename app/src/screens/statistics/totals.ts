import { LEAST_COVERAGE } from '@roomtide/core/contract';
import type { ActiveTotal, ReadingRange, RoomHistory, SystemMode } from '@roomtide/core/contract';
import { formatHours, formatNames, formatPercentChange } from '../../format';
import type { ChartedRoom } from './chart-data';

export const activeMinutes = (total: ActiveTotal): number =>
  total.heatingMinutes + total.coolingMinutes;

/** Names the hours by what really ran, since a past period may be from the other season. */
export function totalsTitle(histories: RoomHistory[], season: SystemMode): string {
  const heated = histories.some(({ total }) => total.heatingMinutes > 0);
  const cooled = histories.some(({ total }) => total.coolingMinutes > 0);
  if (heated && cooled) return 'Active hours';
  return cooled || (!heated && season === 'cooling') ? 'Cooling hours' : 'Heating hours';
}

/** Against less than this, a few minutes would read as hundreds of per cent. */
const LEAST_MINUTES_FOR_PERCENT = 60;

export function changeNote({ total, previous }: RoomHistory): string | undefined {
  if (!previous) return undefined;
  const before = activeMinutes(previous);
  const change = activeMinutes(total) - before;
  if (change === 0) return 'Same';
  if (before >= LEAST_MINUTES_FOR_PERCENT) return formatPercentChange((100 * change) / before);
  return `${change > 0 ? '+' : '−'}${formatHours(Math.abs(change))}`;
}

/** The sum, what it is compared with or why it is not, and how much of the time it covers. */
export function totalsSummary(
  histories: RoomHistory[],
  range: ReadingRange,
  running: boolean,
): string {
  const sum = (totals: ActiveTotal[]): string =>
    formatHours(totals.reduce((minutes, total) => minutes + activeMinutes(total), 0));
  const totals = histories.map(({ total }) => total);
  const earlier = histories.flatMap(({ previous }) => previous ?? []);
  const coverages = totals.map(({ coverage }) => Math.floor(coverage * 100));
  const least = Math.min(...coverages);
  const most = Math.max(...coverages);
  const share = least < most ? `${least}–${most}%` : least < 1 ? 'under 1%' : `${least}%`;
  const covered = `These hours cover ${share} of this ${range}${running ? ' so far' : ''}`;
  const gaps = least < 98 ? ` ${covered}.` : '';
  const some = earlier.length > 0 ? ' every room' : '';

  if (earlier.length === totals.length) {
    const lastOne = range === 'day' ? 'yesterday' : `last ${range}`;
    const when = running ? `by this time ${lastOne}` : `the ${range} before`;
    return `${sum(totals)} in all, against ${sum(earlier)} ${when}.${gaps}`;
  }
  return least < LEAST_COVERAGE * 100
    ? `${sum(totals)} in all. ${covered}, too little to compare${some}.`
    : `${sum(totals)} in all. The ${range} before has too few readings to compare${some}.${gaps}`;
}

export function estimateNote(rooms: ChartedRoom[]): string {
  const names = rooms.filter(({ history }) => history.total.estimated).map(({ label }) => label);
  if (names.length === 0) return '';
  return names.length === rooms.length
    ? ' The hours include estimates.'
    : ` The hours of ${formatNames(names)} include estimates.`;
}
