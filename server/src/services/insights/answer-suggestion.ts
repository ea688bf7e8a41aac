import { saveScheduleSchema, type Schedule, type SuggestionChoice } from '@roomtide/core/contract';
import { studySeason, suggest, undoneSchedule, type OpenSuggestion } from '@roomtide/core/insights';
import { and, eq } from 'drizzle-orm';
import { only } from '../../database/connection';
import type { Context } from '../../foundation/context';
import type { HomeChange } from '../../foundation/home-change';
import { inSlices } from '../../foundation/in-slices';
import { changeHome } from '../../foundation/run-change';
import { suggestionAnswers, type SuggestionAnswerRow } from '../../models/insights';
import { conflict, invalid, notFound } from '../../refusal';
import { saveSchedule } from '../schedules/save-schedule';
import { loadHistory, loadSchedules } from './home-history';

/** Worked out before the home is locked; the schedule's revision catches a change in between. */
async function findSuggestion(
  context: Context,
  homeId: string,
  { key, season }: SuggestionChoice,
): Promise<OpenSuggestion> {
  const { rooms, today, schedules } = await loadHistory(context, homeId);
  const study = await inSlices(studySeason(rooms, season, today));
  const found = (await inSlices(suggest(study, schedules))).find((one) => one.key === key);
  if (found) return found;
  throw conflict('suggestion_changed', 'This suggestion has changed. Please look at it again');
}

async function recordAnswer(
  change: HomeChange,
  answer: SuggestionAnswerRow['answer'],
  suggestion: OpenSuggestion,
): Promise<{ id: string }> {
  const row = { homeId: change.home.id, at: change.now, answer, suggestion };
  return only(
    await change.tx.insert(suggestionAnswers).values(row).returning({ id: suggestionAnswers.id }),
  );
}

function save(change: HomeChange, schedule: Schedule): Promise<Schedule> {
  return saveSchedule(change, schedule.id, saveScheduleSchema.parse(schedule));
}

export async function applySuggestion(
  context: Context,
  homeId: string,
  choice: SuggestionChoice,
): Promise<{ id: string }> {
  const suggestion = await findSuggestion(context, homeId, choice);
  const { schedule } = suggestion;
  if (!schedule) throw invalid({ key: 'This suggestion does not change a schedule' });
  return changeHome(context, homeId, async (change) => {
    await save(change, schedule.after);
    return recordAnswer(change, 'applied', suggestion);
  });
}

export async function dismissSuggestion(
  context: Context,
  homeId: string,
  choice: SuggestionChoice,
): Promise<void> {
  const suggestion = await findSuggestion(context, homeId, choice);
  await changeHome(context, homeId, (change) => recordAnswer(change, 'dismissed', suggestion));
}

export async function undoSuggestion(change: HomeChange, id: string): Promise<void> {
  const { homeId, answer } = suggestionAnswers;
  const [applied] = await change.tx
    .delete(suggestionAnswers)
    .where(and(eq(suggestionAnswers.id, id), eq(homeId, change.home.id), eq(answer, 'applied')))
    .returning();
  if (!applied) throw notFound('This change has been undone already');

  const undone = undoneSchedule(applied.suggestion, await loadSchedules(change));
  if (!undone) {
    throw conflict('schedule_changed', 'The schedule has been edited since, so change it there');
  }
  await save(change, undone);
}
