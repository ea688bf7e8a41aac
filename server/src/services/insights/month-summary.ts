import type { SystemMode } from '@roomtide/core/contract';
import { meteringOf } from '@roomtide/core/costs';
import { monthSummary, studySeason, type OpenSuggestion } from '@roomtide/core/insights';
import { periodAround, periodBefore } from '@roomtide/core/statistics';
import { addDays, daysBetween, localDate } from '@roomtide/core/time';
import { and, between, eq, inArray, max, sum } from 'drizzle-orm';
import type { HomeChange } from '../../foundation/home-change';
import { inSlices } from '../../foundation/in-slices';
import { roomName } from '../../foundation/room-name';
import { monthSummaries, roomDays } from '../../models/insights';
import { notify } from '../notifications/notify';
import { answeredSuggestions } from './answered';
import { BOTH_YEARS, loadRecordedRooms, loadSchedules } from './home-history';
import { loadCostFacts } from './home-meter';
import { summaryNotice } from './summary-words';

/** All rooms together. A month with less is not worth a notice. */
const LEAST_MINUTES = 10 * 60;
/** As long as a station keeps its reports. */
const WAIT_DAYS = 7;

interface Month {
  first: string;
  last: string;
}

/** Undefined while the month's last day may still come in, and null if hardly anything ran. */
async function mainSeasonOf(
  { tx, rooms }: HomeChange,
  { first, last }: Month,
  today: string,
): Promise<SystemMode | null | undefined> {
  const { roomId, date, heatingMinutes, coolingMinutes } = roomDays;
  const [ran] = await tx
    .select({ lastDay: max(date), heating: sum(heatingMinutes), cooling: sum(coolingMinutes) })
    .from(roomDays)
    .where(
      and(
        inArray(
          roomId,
          rooms.map(({ id }) => id),
        ),
        between(date, first, last),
      ),
    );
  if (ran?.lastDay !== last && daysBetween(last, today) <= WAIT_DAYS) return undefined;
  const [heating, cooling] = [Number(ran?.heating), Number(ran?.cooling)];
  if (!(Math.max(heating, cooling) >= LEAST_MINUTES)) return null;
  return heating >= cooling ? 'heating' : 'cooling';
}

function placeOf(change: HomeChange, { advice, schedule }: OpenSuggestion): string {
  return 'roomId' in advice ? roomName(change.room(advice.roomId)) : (schedule?.before.name ?? '');
}

async function tellHousehold(
  change: HomeChange,
  { first, last }: Month,
  season: SystemMode,
  today: string,
): Promise<void> {
  const { tx, home, now } = change;
  const rooms = await loadRecordedRooms(tx, change.rooms, today, BOTH_YEARS);
  const history = { home, today, rooms, schedules: await loadSchedules(change) };
  const study = await inSlices(studySeason(rooms, season, today));
  const facts = await loadCostFacts(tx, history, study);
  const span = { from: first, until: addDays(last, 1) };
  const figures = await inSlices(monthSummary(study, span, meteringOf(study, facts)));
  const { suggestions } = await answeredSuggestions(tx, history, study, now);
  const suggestion = suggestions.find(({ dismissed }) => !dismissed);
  const summary = {
    ...figures,
    season,
    facts,
    month: { first, days: daysBetween(span.from, span.until) },
    best: suggestion && { suggestion, where: placeOf(change, suggestion) },
  };
  await notify(change, { type: 'monthlySummary', ...summaryNotice(summary, now) });
}

/** Once, when the month before is all in. */
export async function sendMonthSummary(change: HomeChange): Promise<void> {
  const { tx, home, now } = change;
  const today = localDate(now, home.timezone);
  const month = periodBefore(periodAround('month', today));
  const [sent] = await tx.select().from(monthSummaries).where(eq(monthSummaries.homeId, home.id));
  if (sent && sent.month >= month.first) return;

  const season = await mainSeasonOf(change, month, today);
  if (season === undefined) return;
  const row = { homeId: home.id, month: month.first };
  await tx
    .insert(monthSummaries)
    .values(row)
    .onConflictDoUpdate({ target: monthSummaries.homeId, set: row });
  if (season) await tellHousehold(change, month, season, today);
}
