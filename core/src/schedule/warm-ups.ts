import type { EarlyStart, PlannedStart, Reason, RoomFacts } from '../contract';
import { DAY, HOUR, MINUTE } from '../time';
import { comfortPeriods, scheduledTemp } from './comfort-periods';
import { NO_EARLY_START } from './defaults';

/** So that a station that has lost its server still has its rooms warm on time. */
const REPEAT_DAYS = 6;
/** Stands in the plan until the room's own lead is worked out, a day before. */
const UNPLANNED_HOMECOMING_LEAD = 3 * HOUR;

interface WarmUp {
  start: number;
  target: number;
  reason: PlannedStart['reason'];
}

export function isWarmUp(reason: Reason): reason is PlannedStart['reason'] {
  return reason === 'earlyStart' || reason === 'warmOnTime';
}

/** The lead for cold weather is for heating alone. */
export function earlyStartOf({ systemMode, earlyStart }: RoomFacts): EarlyStart {
  if (systemMode === 'heating') return earlyStart;
  const planned = earlyStart.planned.filter(({ reason }) => reason === 'warmOnTime');
  return { ...NO_EARLY_START, planned };
}

export function longestLead({ coldLeadMinutes, planned }: EarlyStart): number {
  return planned.reduce(
    (longest, { startAt, comfortAt }) => Math.max(longest, comfortAt - startAt),
    coldLeadMinutes * MINUTE,
  );
}

/** The start that is planned for that time, or else an earlier day's at the nearest time of day. */
function plannedFor(planned: PlannedStart[], comfortAt: number): PlannedStart | undefined {
  let [nearest, least]: [PlannedStart | undefined, number] = [undefined, Infinity];
  for (const start of planned) {
    if (start.comfortAt === comfortAt) return start;
    const days = Math.round((comfortAt - start.comfortAt) / DAY);
    const distance = Math.abs(comfortAt - start.comfortAt - days * DAY);
    if (start.daily && days > 0 && days <= REPEAT_DAYS && distance < least)
      [nearest, least] = [start, distance];
  }
  return nearest;
}

export function earliestStart(earlyStart: EarlyStart, comfortAt: number): PlannedStart {
  const coldLead = comfortAt < earlyStart.coldLeadUntil ? earlyStart.coldLeadMinutes * MINUTE : 0;
  const planned = plannedFor(earlyStart.planned, comfortAt);
  const lead = planned ? planned.comfortAt - planned.startAt : 0;
  return planned && lead > coldLead
    ? { startAt: comfortAt - lead, comfortAt, reason: planned.reason }
    : { startAt: comfortAt - coldLead, comfortAt, reason: 'earlyStart' };
}

/** The warm-ups for comfort that are under way just before `end`. */
export function warmUpsBefore(facts: RoomFacts, end: number): WarmUp[] {
  const earlyStart = earlyStartOf(facts);
  return [...comfortPeriods(facts, end, end + longestLead(earlyStart))].flatMap(
    ({ start, temp }) => {
      const { startAt, reason } = earliestStart(earlyStart, start);
      return startAt < end && end <= start ? { start: startAt, target: temp, reason } : [];
    },
  );
}

/** To what the room is to be at the hour when the household is back. */
export function homecomingWarmUp(facts: RoomFacts, at: number): WarmUp {
  const planned = facts.earlyStart.planned.find(
    ({ comfortAt, reason }) => comfortAt === at && reason === 'warmOnTime',
  );
  return {
    start: planned?.startAt ?? at - UNPLANNED_HOMECOMING_LEAD,
    target: facts.schedule ? scheduledTemp(facts, at) : facts.manualTarget,
    reason: 'warmOnTime',
  };
}
