import type { Schedule, Suggestion } from '@roomtide/core/contract';
import { suggest, topicOf, wasSetBack } from '@roomtide/core/insights';
import type { OpenSuggestion, SeasonStudy } from '@roomtide/core/insights';
import { DAY } from '@roomtide/core/time';
import { desc, eq, inArray } from 'drizzle-orm';
import type { Queries } from '../../database/connection';
import type { HomeChange } from '../../foundation/home-change';
import { inSlices } from '../../foundation/in-slices';
import { suggestionAnswers, type SuggestionAnswerRow } from '../../models/insights';
import { loadSchedules, type HomeHistory } from './home-history';

/** Someone who has given up one degree is not asked for the next one in the same year. */
const ANSWER_LASTS = { dismissed: 60 * DAY, applied: 330 * DAY };

/** Newest first. */
function loadAnswers(queries: Queries, homeId: string): Promise<SuggestionAnswerRow[]> {
  return queries
    .select()
    .from(suggestionAnswers)
    .where(eq(suggestionAnswers.homeId, homeId))
    .orderBy(desc(suggestionAnswers.at));
}

function stands(row: SuggestionAnswerRow, schedules: Schedule[], now: number): boolean {
  const isUndone = row.answer === 'applied' && wasSetBack(row.suggestion, schedules);
  return !isUndone && row.at + ANSWER_LASTS[row.answer] > now;
}

/** So that a change which was set back does not return with a later edit. */
export async function forgetLapsedSuggestions(change: HomeChange): Promise<void> {
  const answers = await loadAnswers(change.tx, change.home.id);
  if (answers.length === 0) return;
  const schedules = await loadSchedules(change);
  const ids = answers.filter((row) => !stands(row, schedules, change.now)).map(({ id }) => id);
  if (ids.length > 0)
    await change.tx.delete(suggestionAnswers).where(inArray(suggestionAnswers.id, ids));
}

/** A season's suggestions in the light of what the owner has answered. */
export async function answeredSuggestions(
  queries: Queries,
  { home, schedules }: HomeHistory,
  study: SeasonStudy,
  now: number,
): Promise<{ suggestions: Suggestion[]; applied: SuggestionAnswerRow[] }> {
  const answers = (await loadAnswers(queries, home.id)).filter(
    (row) => row.suggestion.season === study.season && stands(row, schedules, now),
  );
  const was = (answer: SuggestionAnswerRow['answer'], suggestion: OpenSuggestion): boolean =>
    answers.some((row) => row.answer === answer && topicOf(row.suggestion) === topicOf(suggestion));
  return {
    suggestions: (await inSlices(suggest(study, schedules)))
      .filter((suggestion) => suggestion.advice.kind === 'adoptHold' || !was('applied', suggestion))
      .map((suggestion) => ({ ...suggestion, dismissed: was('dismissed', suggestion) })),
    applied: answers.filter(({ answer }) => answer === 'applied'),
  };
}
