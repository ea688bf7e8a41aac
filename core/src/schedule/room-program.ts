import type { Reason, RoomFacts, RoomProgram, Segment, Stretch } from '../contract';
import { DAY, WEEK, zoneOffset } from '../time';
import { comfortPeriods } from './comfort-periods';
import { NO_EARLY_START } from './defaults';
import { modeRuns } from './overrides';
import { firstStretches, timeline } from './timeline';

const PLANNED_SPAN = 14 * DAY;

const SCHEDULED: readonly Reason[] = ['comfort', 'eco', 'manual', 'earlyStart', 'warmOnTime'];

/** A program reaches on to a later holiday only within this size, so a plan fits one message. */
const MAX_REACHING_SEGMENTS = 200;

/** The timeline to day 14, and on to the end of each timed mode that is under way or within reach. */
function plannedSpan(facts: RoomFacts, now: number): { stretches: Stretch[]; end: number } {
  let end = now + PLANNED_SPAN;
  const stretches = timeline(facts, now, end);
  for (const run of modeRuns(facts.modes)) {
    if (run.mode.endAt === null || run.end <= end) continue;
    const spare = run.start <= end ? Infinity : MAX_REACHING_SEGMENTS - stretches.length;
    const [, ...further] = firstStretches(facts, end - 1, run.end, spare + 1);
    if (further.length >= spare) break;
    stretches.push(...further);
    end = run.end;
  }
  return { stretches, end };
}

function toSegments(stretches: Stretch[], origin: number): Segment[] {
  return stretches.map(({ at, target, reason }) => [at - origin, target, reason]);
}

/** The plain week from `start`. It repeats for ever, so nothing dated may be part of it. */
function fallbackWeek(facts: RoomFacts, start: number): Segment[] {
  const lasting: RoomFacts = {
    ...facts,
    // The home's clock as it stands at `start`: a clock change in this week must not repeat.
    timezone: 'UTC',
    schedule: facts.schedule && { ...facts.schedule, exceptions: [] },
    modes: modeRuns(facts.modes)
      .filter((run) => run.mode.endAt === null && run.start <= start && start < run.end)
      .map(({ mode }) => ({ ...mode, startAt: 0 })),
    hold: null,
    windowOpenUntil: null,
    earlyStart: NO_EARLY_START,
  };
  const wallStart = start + zoneOffset(start, facts.timezone);
  return toSegments(timeline(lasting, wallStart, wallStart + WEEK), wallStart);
}

/** Whether a target with this reason says nothing of the schedule that runs beneath it. */
export function hidesSchedule(reason: Reason): boolean {
  return !SCHEDULED.includes(reason);
}

/** The schedule's changes of level during, and next after, the stretches that hide it. */
function hiddenChanges(facts: RoomFacts, stretches: Stretch[], now: number): number[] | undefined {
  const horizon = now + PLANNED_SPAN;
  const hidden = stretches
    .map(({ at, reason }, index) => ({
      start: at,
      end: stretches[index + 1]?.at ?? horizon,
      reason,
    }))
    .filter(({ reason }) => hidesSchedule(reason));
  const last = hidden.at(-1);
  if (!last) return undefined;
  const changes: number[] = [];
  for (const { start, end } of comfortPeriods(facts, now, horizon)) {
    changes.push(...[start, end].filter((at) => at > now && at < horizon));
    if (end >= last.end) break;
  }
  return changes.filter((at, index) =>
    hidden.some(({ start, end }) => start < at && (changes[index - 1] ?? now) < end),
  );
}

function beneathHold({ hold, ...facts }: RoomFacts, now: number): Segment[] | undefined {
  if (!hold || hold.until <= now) return undefined;
  return toSegments(timeline({ ...facts, hold: null }, now, hold.until), 0);
}

/** What a base station needs to run the room alone, knowing no rules and no time zones. */
export function roomProgram(facts: RoomFacts, now: number): RoomProgram {
  const { stretches, end } = plannedSpan(facts, now);
  return {
    segments: toSegments(stretches, 0),
    fallbackFrom: end,
    fallbackWeek: fallbackWeek(facts, end),
    turnEnds: hiddenChanges(facts, stretches, now),
    beneathHold: beneathHold(facts, now),
  };
}
