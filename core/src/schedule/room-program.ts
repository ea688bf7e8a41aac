import type { RoomFacts, RoomProgram, Segment, Stretch } from '../contract';
import { DAY, WEEK, zoneOffset } from '../time';
import { NO_EARLY_START } from './defaults';
import { modeRuns } from './overrides';
import { firstStretches, timeline } from './timeline';

const PLANNED_SPAN = 14 * DAY;

/** A program reaches on to a later holiday only within this size, so a plan fits one message. */
const MAX_REACHING_SEGMENTS = 200;

/** Day 14, or the end of the last timed mode that has started by then or is within reach. */
function programEnd(facts: RoomFacts, now: number): number {
  let end = now + PLANNED_SPAN;
  for (const run of modeRuns(facts.modes)) {
    if (run.mode.endAt === null || run.end <= end) continue;
    const outOfReach =
      run.start > end &&
      firstStretches(facts, now, run.start, MAX_REACHING_SEGMENTS).length === MAX_REACHING_SEGMENTS;
    if (outOfReach) break;
    end = run.end;
  }
  return end;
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

/** What a base station needs to run the room alone, knowing no rules and no time zones. */
export function roomProgram(facts: RoomFacts, now: number): RoomProgram {
  const fallbackFrom = programEnd(facts, now);
  return {
    segments: toSegments(timeline(facts, now, fallbackFrom), 0),
    fallbackFrom,
    fallbackWeek: fallbackWeek(facts, fallbackFrom),
  };
}
