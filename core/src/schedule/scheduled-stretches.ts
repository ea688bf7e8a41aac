import type { PlannedStart, RoomFacts, Stretch } from '../contract';
import { MINUTE } from '../time';
import type { ComfortPeriod } from './comfort-calendar';
import { comfortPeriods, scheduledTemp } from './comfort-periods';
import { NO_EARLY_START } from './defaults';
import { asksMore, levelTemp } from './temperatures';

type EarlyStart = RoomFacts['earlyStart'];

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

function earliestStart(earlyStart: EarlyStart, comfortAt: number): PlannedStart {
  const coldLead = comfortAt < earlyStart.coldLeadUntil ? earlyStart.coldLeadMinutes * MINUTE : 0;
  return earlyStart.planned.reduce(
    (earliest, planned) =>
      planned.comfortAt === comfortAt && planned.startAt < earliest.startAt ? planned : earliest,
    { startAt: comfortAt - coldLead, comfortAt, reason: 'earlyStart' },
  );
}

interface WarmUp {
  start: number;
  target: number;
  reason: PlannedStart['reason'];
}

/** The warm-ups that are under way just before `end`: for that very time, or for comfort after it. */
export function warmUpsBefore(facts: RoomFacts, end: number): WarmUp[] {
  const earlyStart = earlyStartOf(facts);
  const temp = facts.schedule ? scheduledTemp(facts, end) : facts.manualTarget;
  return [
    { start: end, temp },
    ...comfortPeriods(facts, end, end + longestLead(earlyStart)),
  ].flatMap(({ start, temp }) => {
    const { startAt, reason } = earliestStart(earlyStart, start);
    return start >= end && startAt < end ? { start: startAt, target: temp, reason } : [];
  });
}

type Phase = Omit<Stretch, 'at'> & { until: number };

/** The schedule's phases in order. One that ends no later than the one before it does not happen. */
function* phases(facts: RoomFacts, from: number, to: number): Generator<Phase> {
  const { schedule, systemMode } = facts;
  const eco = { target: levelTemp(schedule, systemMode, 'eco'), reason: 'eco' } as const;
  const earlyStart = earlyStartOf(facts);

  let before: ComfortPeriod | undefined;
  for (const period of comfortPeriods(facts, from, to + longestLead(earlyStart))) {
    const early = earliestStart(earlyStart, period.start);
    if (before) {
      // A warm-up cuts into the comfort before it only to ask for more.
      const cutAt = asksMore(systemMode, period.temp, before.temp) ? early.startAt : Infinity;
      yield { until: Math.min(before.end, cutAt), target: before.temp, reason: 'comfort' };
    }
    yield { until: early.startAt, ...eco };
    yield { until: period.start, target: period.temp, reason: early.reason };
    before = period;
  }
  if (before) yield { until: before.end, target: before.temp, reason: 'comfort' };
  yield { until: Infinity, ...eco };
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
