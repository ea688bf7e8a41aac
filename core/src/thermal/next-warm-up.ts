import type { PlannedStart, Reason, RoomFacts, RoomPrediction, Stretch } from '../contract';
import { asksMore, isWarmUp, timeline } from '../schedule';
import { DAY, toIso } from '../time';

/** A coming step up in a room's target. Without an early start, `startAt` is `comfortAt`. */
interface WarmUpTime extends Omit<PlannedStart, 'reason'> {
  reason: PlannedStart['reason'] | null;
}

const WARMED_FOR: Reason[] = ['comfort', 'eco', 'manual'];

export function isStepUp({ systemMode }: RoomFacts, before: Stretch, after: Stretch): boolean {
  return (
    before.target !== null &&
    after.target !== null &&
    asksMore(systemMode, after.target, before.target)
  );
}

/** The room's next or running warm-up within a day, as it will really happen. */
export function nextWarmUp(facts: RoomFacts, now: number): WarmUpTime | null {
  // Looking back as well finds the start of one that is running.
  const stretches = timeline(facts, now - DAY, now + DAY);
  for (const [index, stretch] of stretches.entries()) {
    const { at, reason } = stretch;
    const before = stretches[index - 1];
    if (at <= now || !before || !WARMED_FOR.includes(reason)) continue;
    if (isWarmUp(before.reason)) {
      return { startAt: before.at, comfortAt: at, reason: before.reason };
    }
    const fromLess =
      before.reason === 'eco' || (before.reason === 'comfort' && isStepUp(facts, before, stretch));
    if (reason === 'comfort' && fromLess) return { startAt: at, comfortAt: at, reason: null };
  }
  return null;
}

export function describeWarmUp(facts: RoomFacts, now: number): RoomPrediction['next'] {
  const next = nextWarmUp(facts, now);
  if (!next) return null;
  const { startAt, comfortAt, reason } = next;
  const late = facts.earlyStart.planned.find((start) => start.comfortAt === comfortAt)?.late;
  return { startAt: toIso(startAt), comfortAt: toIso(comfortAt), reason, late };
}
