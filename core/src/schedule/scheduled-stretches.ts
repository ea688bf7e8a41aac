import type { PlannedStart, RoomFacts, Stretch } from '../contract';
import { DAY, HOUR, MINUTE } from '../time';
import type { ComfortPeriod } from './comfort-calendar';
import { comfortPeriods, scheduledTemp } from './comfort-periods';
import { NO_EARLY_START } from './defaults';
import { asksMore, levelTemp } from './temperatures';

type EarlyStart = RoomFacts['earlyStart'];

/** So that a station that has lost its server still has its rooms warm on time. */
const REPEAT = { days: 6, within: 2 * HOUR };

/** The lead for cold weather is for heating alone. */
function earlyStartOf({ systemMode, earlyStart }: RoomFacts): EarlyStart {
  if (systemMode === 'heating') return earlyStart;
  const planned = earlyStart.planned.filter(({ reason }) => reason === 'warmOnTime');
  return { ...NO_EARLY_START, planned };
}

function longestLead({ coldLeadMinutes, planned }: EarlyStart): number {
  return planned.reduce(
    (longest, { startAt, comfortAt }) => Math.max(longest, comfortAt - startAt),
    coldLeadMinutes * MINUTE,
  );
}

function isSameTimeOfALaterDay(at: number, than: number): boolean {
  const days = Math.round((at - than) / DAY);
  return days > 0 && days <= REPEAT.days && Math.abs(at - than - days * DAY) <= REPEAT.within;
}

function earliestStart(earlyStart: EarlyStart, comfortAt: number, unplannedLead = 0): PlannedStart {
  const { planned, coldLeadUntil, coldLeadMinutes } = earlyStart;
  const coldLead = comfortAt < coldLeadUntil ? coldLeadMinutes * MINUTE : 0;
  const known =
    planned.find((start) => start.comfortAt === comfortAt) ??
    planned.find(
      (start) =>
        unplannedLead === 0 && start.daily && isSameTimeOfALaterDay(comfortAt, start.comfortAt),
    );
  const lead = known ? known.comfortAt - known.startAt : unplannedLead;
  const reason = lead > coldLead ? (known?.reason ?? 'warmOnTime') : 'earlyStart';
  return { startAt: comfortAt - Math.max(lead, coldLead), comfortAt, reason };
}

interface WarmUp {
  start: number;
  target: number;
  reason: PlannedStart['reason'];
}

/** The warm-ups that are under way just before `end`: for that very time, or for comfort after it. */
export function warmUpsBefore(facts: RoomFacts, end: number, unplannedLead = 0): WarmUp[] {
  const earlyStart = earlyStartOf(facts);
  const later = [...comfortPeriods(facts, end, end + longestLead(earlyStart))].filter(
    ({ start }) => start > end,
  );
  const then = facts.schedule ? scheduledTemp(facts, end) : facts.manualTarget;
  return [{ start: end, temp: then }, ...later].flatMap(({ start, temp }) => {
    const { startAt, reason } = earliestStart(earlyStart, start, start === end ? unplannedLead : 0);
    return startAt < end ? { start: startAt, target: temp, reason } : [];
  });
}

type Phase = Omit<Stretch, 'at'> & { until: number };

/** The schedule's phases in order. One that ends no later than the one before it does not happen. */
function* phases(facts: RoomFacts, from: number, to: number): Generator<Phase> {
  const { schedule, systemMode } = facts;
  const eco = levelTemp(schedule, systemMode, 'eco');
  const earlyStart = earlyStartOf(facts);

  let before: ComfortPeriod | undefined;
  for (const period of comfortPeriods(facts, from, to + longestLead(earlyStart))) {
    const early = earliestStart(earlyStart, period.start);
    if (before) {
      // A warm-up cuts into the comfort before it only to ask for more.
      const cutAt = asksMore(systemMode, period.temp, before.temp) ? early.startAt : Infinity;
      yield { until: Math.min(before.end, cutAt), target: before.temp, reason: 'comfort' };
    }
    yield { until: early.startAt, target: eco, reason: 'eco' };
    yield { until: period.start, target: period.temp, reason: early.reason };
    before = period;
  }
  if (before) yield { until: before.end, target: before.temp, reason: 'comfort' };
  yield { until: Infinity, target: eco, reason: 'eco' };
}

/** What the room does while nothing outranks its schedule, before its limits are applied. */
export function* scheduledStretches(
  facts: RoomFacts,
  from: number,
  to: number,
): Generator<Stretch> {
  if (!facts.schedule) {
    yield { at: from, target: facts.manualTarget, reason: 'manual' };
    return;
  }
  let at = from;
  for (const { until, target, reason } of phases(facts, from, to)) {
    if (until <= at) continue;
    yield { at, target, reason };
    if (until >= to) return;
    at = until;
  }
}
