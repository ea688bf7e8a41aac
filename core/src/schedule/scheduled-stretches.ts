import type { PlannedStart, RoomFacts, Stretch } from '../contract';
import { MINUTE } from '../time';
import { comfortPeriods } from './comfort-periods';
import { NO_EARLY_START } from './defaults';
import { levelTemp } from './temperatures';

type EarlyStart = RoomFacts['earlyStart'];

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

/** What the room does while nothing outranks its schedule, before its limits are applied. */
export function* scheduledStretches(
  facts: RoomFacts,
  from: number,
  to: number,
): Generator<Stretch> {
  const { schedule, systemMode } = facts;
  if (!schedule) {
    yield { at: from, target: facts.manualTarget, reason: 'manual' };
    return;
  }
  const comfort = levelTemp(schedule, systemMode, 'comfort');
  const eco = levelTemp(schedule, systemMode, 'eco');
  const earlyStart = systemMode === 'heating' ? facts.earlyStart : NO_EARLY_START;

  let at = from;
  for (const { start, end } of comfortPeriods(facts, from, to + longestLead(earlyStart))) {
    const early = earliestStart(earlyStart, start);
    const phases = [
      { until: early.startAt, target: eco, reason: 'eco' },
      { until: start, target: comfort, reason: early.reason },
      { until: end, target: comfort, reason: 'comfort' },
    ] as const;
    for (const { until, target, reason } of phases) {
      if (until <= at) continue;
      yield { at, target, reason };
      if (until >= to) return;
      at = until;
    }
  }
  yield { at, target: eco, reason: 'eco' };
}
