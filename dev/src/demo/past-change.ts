import { studySeason, suggest } from '@roomtide/core/insights';
import { DAY } from '@roomtide/core/time';
import { suggestionAnswers } from '@roomtide/server/models/insights';
import { loadHistory } from '@roomtide/server/services/insights/home-history';
import { atOnce } from '../run/at-once';
import type { Diary } from '../world/past';
import type { World } from '../world/world';
import { DEMO_SCHEDULES } from './schedules';

/** A suggestion that the household took long enough ago for Insights to show its result. */
const CHANGE = { scheduleName: 'Bedrooms', degrees: 1, age: 20 * DAY };

export function withWarmerPast(diary: Diary, now: number): Diary {
  const today = DEMO_SCHEDULES.find(({ name }) => name === CHANGE.scheduleName);
  return (room, at, facts) => {
    const entry = diary(room, at, facts);
    if (!facts.schedule || !today?.rooms.includes(room.name)) return entry;
    const comfortHeat = today.comfortHeat + (at < now - CHANGE.age ? CHANGE.degrees : 0);
    return { ...entry, schedule: { ...facts.schedule, comfortHeat } };
  };
}

export async function recordPastChange(
  { context, db, clock }: World,
  homeId: string,
): Promise<void> {
  const { rooms, today, schedules } = await loadHistory(context, homeId);
  const before = schedules.map((schedule) =>
    schedule.name === CHANGE.scheduleName
      ? { ...schedule, comfortHeat: schedule.comfortHeat + CHANGE.degrees }
      : schedule,
  );
  const study = atOnce(studySeason(rooms, 'heating', today));
  const suggestion = atOnce(suggest(study, before)).find(
    ({ advice, schedule }) =>
      advice.kind === 'lowerComfort' && schedule?.before.name === CHANGE.scheduleName,
  );
  // A short history has no suggestions yet.
  if (!suggestion) return;
  const at = clock.now() - CHANGE.age;
  await db.insert(suggestionAnswers).values({ homeId, answer: 'applied', at, suggestion });
}
