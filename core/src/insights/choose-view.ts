import type { InsightPeriod, InsightsView, SystemMode } from '../contract';
import { PERIOD_DAYS, daysBefore, within, type RecordedRoom } from './history';
import { whatIsMissing } from './savings';
import { otherSeason, runtimeOf } from './season';
import type { Steps } from './steps';
import { rangeOf, studySeason, type SeasonStudy } from './study';

interface HomeToday {
  systemMode: SystemMode;
  today: string;
}

interface ChosenView {
  study: SeasonStudy;
  period: InsightPeriod;
  seasons: SystemMode[];
}

/** The current season, and the other one if it ran in the last 12 months. */
export function seasonsOf(rooms: RecordedRoom[], { systemMode, today }: HomeToday): SystemMode[] {
  const [year, other] = [daysBefore(today, PERIOD_DAYS.year), otherSeason(systemMode)];
  const otherRan = rooms.some(({ days }) =>
    within(days, year).some((day) => runtimeOf(day, other) > 0),
  );
  return otherRan ? ['heating', 'cooling'] : [systemMode];
}

/**
 * Settles what the caller left open. Between seasons the last 30 days say nothing, so this takes
 * the first with a figure of: this season's 30 days, its 12 months, then the other season's.
 */
export function* chooseView(
  rooms: RecordedRoom[],
  moment: HomeToday,
  asked: InsightsView,
): Steps<ChosenView> {
  const { systemMode, today } = moment;
  const seasons = seasonsOf(rooms, moment);
  const periods: InsightPeriod[] = asked.period ? [asked.period] : ['month', 'year'];
  const withFigure = (study: SeasonStudy): ChosenView | undefined => {
    const period = periods.find((one) => !whatIsMissing(study, rangeOf(study, one)));
    return period && { study, period, seasons };
  };

  const study = yield* studySeason(rooms, asked.season ?? systemMode, today);
  const found =
    withFigure(study) ??
    (seasons.length > 1 && !asked.season
      ? withFigure(yield* studySeason(rooms, otherSeason(systemMode), today))
      : undefined);
  return found ?? { study, period: asked.period ?? 'month', seasons };
}
