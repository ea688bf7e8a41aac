import type { AppliedSuggestion, Insights, InsightsView } from '@roomtide/core/contract';
import {
  changeResult,
  chooseView,
  periodReport,
  suggest,
  topicOf,
  undoneSchedule,
  type OpenSuggestion,
  type SeasonStudy,
} from '@roomtide/core/insights';
import { DAY, localDate, toIso } from '@roomtide/core/time';
import { desc, eq } from 'drizzle-orm';
import type { Context } from '../../foundation/context';
import { suggestionAnswers, type SuggestionAnswerRow } from '../../models/insights';
import { loadEnergyUse } from './energy-use';
import { addYearBefore, loadHistory, type HomeHistory } from './home-history';

/** Someone who has given up one degree is not asked for the next one in the same year. */
const ANSWER_LASTS = { dismissed: 60 * DAY, applied: 330 * DAY };
const MAX_CHANGES_SHOWN = 10;

function appliedView(
  { id, at, suggestion }: SuggestionAnswerRow,
  { rooms, learned, today }: SeasonStudy,
  { home, schedules }: HomeHistory,
): AppliedSuggestion {
  const { season, advice, estimate, roomIds } = suggestion;
  const changed = learned.filter(({ room }) => roomIds.includes(room.id));
  const changedOn = localDate(at, home.timezone);
  return {
    id,
    season,
    advice,
    estimate,
    roomIds,
    appliedAt: toIso(at),
    canUndo: undoneSchedule(suggestion, schedules) !== null,
    result: changeResult(rooms, changed, { changedOn, today, season }),
  };
}

export async function insightsView(
  context: Context,
  homeId: string,
  asked: InsightsView,
): Promise<Insights> {
  const [history, answers] = await Promise.all([
    loadHistory(context, homeId),
    context.db
      .select()
      .from(suggestionAnswers)
      .where(eq(suggestionAnswers.homeId, homeId))
      .orderBy(desc(suggestionAnswers.at)),
  ]);
  const { home, rooms, today, schedules } = history;
  const { study, period, seasons } = chooseView(
    rooms,
    { systemMode: home.systemMode, today },
    asked,
  );

  // Twelve months are compared with the twelve before.
  if (period === 'year') await addYearBefore(context, history);

  const lasting = (answer: SuggestionAnswerRow['answer']): SuggestionAnswerRow[] =>
    answers.filter(
      (row) =>
        row.answer === answer &&
        row.suggestion.season === study.season &&
        row.at + ANSWER_LASTS[answer] > context.clock.now(),
    );
  const [applied, dismissed] = [lasting('applied'), lasting('dismissed')];
  const isAmong = (rows: SuggestionAnswerRow[], suggestion: OpenSuggestion): boolean =>
    rows.some((row) => topicOf(row.suggestion) === topicOf(suggestion));

  return {
    ...periodReport(study, period, await loadEnergyUse(context.db, homeId, study.season)),
    seasons,
    suggestions: suggest(study, schedules)
      .filter(
        (suggestion) => suggestion.advice.kind === 'adoptHold' || !isAmong(applied, suggestion),
      )
      .map((suggestion) => ({ ...suggestion, dismissed: isAmong(dismissed, suggestion) })),
    applied: applied.slice(0, MAX_CHANGES_SHOWN).map((row) => appliedView(row, study, history)),
  };
}
