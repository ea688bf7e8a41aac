import type { AppliedSuggestion, Insights, InsightsView } from '@roomtide/core/contract';
import { meteringOf } from '@roomtide/core/costs';
import {
  changeResult,
  chooseView,
  periodReport,
  undoneSchedule,
  type SeasonStudy,
} from '@roomtide/core/insights';
import { localDate, toIso } from '@roomtide/core/time';
import type { Context } from '../../foundation/context';
import { inSlices } from '../../foundation/in-slices';
import type { SuggestionAnswerRow } from '../../models/insights';
import { answeredSuggestions } from './answered';
import { BOTH_YEARS, loadHistory, type HomeHistory } from './home-history';
import { loadCostFacts } from './home-meter';

const MAX_CHANGES_SHOWN = 10;

async function appliedView(
  { id, at, suggestion }: SuggestionAnswerRow,
  study: SeasonStudy,
  { home, schedules }: HomeHistory,
): Promise<AppliedSuggestion> {
  const { season, advice, estimate, roomIds } = suggestion;
  return {
    id,
    season,
    advice,
    estimate,
    roomIds,
    appliedAt: toIso(at),
    canUndo: undoneSchedule(suggestion, schedules) !== null,
    result: await inSlices(changeResult(study, roomIds, localDate(at, home.timezone))),
  };
}

export async function insightsView(
  context: Context,
  homeId: string,
  asked: InsightsView,
): Promise<Insights> {
  const { db, clock } = context;
  const history = await loadHistory(
    context,
    homeId,
    asked.period === 'year' ? BOTH_YEARS : undefined,
  );
  const { home, rooms, today } = history;
  const { study, period, seasons } = await inSlices(
    chooseView(rooms, { systemMode: home.systemMode, today }, asked),
  );
  if (period === 'year' && !asked.period)
    return insightsView(context, homeId, { period, season: study.season });

  const metering = meteringOf(study, await loadCostFacts(db, history, study));
  const { suggestions, applied } = await answeredSuggestions(db, history, study, clock.now());
  return {
    ...(await inSlices(periodReport(study, period, metering))),
    seasons,
    suggestions,
    applied: await Promise.all(
      applied.slice(0, MAX_CHANGES_SHOWN).map((row) => appliedView(row, study, history)),
    ),
  };
}
