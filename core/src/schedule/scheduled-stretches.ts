import type { RoomFacts, Stretch } from '../contract';
import type { ComfortPeriod } from './comfort-calendar';
import { comfortPeriods } from './comfort-periods';
import { asksMore, levelTemp } from './temperatures';
import { earliestStart, earlyStartOf, longestLead } from './warm-ups';

type ScheduledPhase = Omit<Stretch, 'at'> & { until: number };

/** The schedule's phases in order. One that ends no later than the one before it does not happen. */
function* phases(facts: RoomFacts, from: number, to: number): Generator<ScheduledPhase> {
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
