import type { InsightPeriod, InsightsView, SystemMode } from '../contract';
import { runtimeOf } from './demand';
import { PERIOD_DAYS, daysBefore, within, type RoomHistory } from './history';
import { homeSavings } from './savings';
import { studySeason, type SeasonStudy } from './study';

interface ChosenView {
  study: SeasonStudy;
  period: InsightPeriod;
  seasons: SystemMode[];
}

/**
 * Settles what the caller left open. Between seasons the last 30 days say nothing, so this takes
 * the first with a figure of: this season's 30 days, its 12 months, then the other season's.
 */
export function chooseView(
  rooms: RoomHistory[],
  { systemMode, today }: { systemMode: SystemMode; today: string },
  asked: InsightsView,
): ChosenView {
  const other = systemMode === 'heating' ? 'cooling' : 'heating';
  const otherRan = rooms.some(({ days }) =>
    within(days, daysBefore(today, PERIOD_DAYS.year)).some((day) => runtimeOf(day, other) > 0),
  );
  const seasons: SystemMode[] = otherRan ? ['heating', 'cooling'] : [systemMode];
  const periods: InsightPeriod[] = asked.period ? [asked.period] : ['month', 'year'];
  const withFigure = (study: SeasonStudy): ChosenView | undefined => {
    const period = periods.find((one) => homeSavings(study[one], study.season).status === 'ready');
    return period && { study, period, seasons };
  };

  const study = studySeason(rooms, asked.season ?? systemMode, today);
  const found =
    withFigure(study) ??
    (otherRan && !asked.season ? withFigure(studySeason(rooms, other, today)) : undefined);
  return found ?? { study, period: asked.period ?? 'month', seasons };
}
