import {
  LIMITS,
  type Reason,
  type RoomPlan,
  type RoomProgram,
  type Segment,
  type SystemMode,
} from '../contract';
import { asksMore, clampTarget, hidesSchedule, isWarmUp } from '../schedule';
import { DAY, HOUR, WEEK } from '../time';

/** A person's turn of a wall dial, which stands over the plan. */
export interface Turn {
  roomId: string;
  target: number;
  until: number;
}

/** What a room aims at from `from` until `until`, and the changes after that. */
export interface Aim {
  from: number;
  until: number;
  target: number | null;
  reason: Reason;
  coming: Segment[];
}

/** A command that the station never hears committed does not last. */
function programAt(room: RoomPlan, now: number): RoomProgram {
  return room.unlessCommitted && now >= room.unlessCommitted.at ? room.unlessCommitted : room;
}

/** The segment in force, then each change for at least a week. */
function segmentsFrom(program: RoomProgram, now: number): [Segment, ...Segment[]] {
  const { segments, fallbackFrom, fallbackWeek } = program;
  const weekStart = fallbackFrom + Math.max(0, Math.floor((now - fallbackFrom) / WEEK)) * WEEK;
  const repeated = [weekStart, weekStart + WEEK].flatMap((origin) =>
    fallbackWeek.map(([at, target, reason]): Segment => [origin + at, target, reason]),
  );
  const all = [...segments.filter(([at], index) => index === 0 || at < fallbackFrom), ...repeated];
  let last = all.reduce((current, segment) => (segment[0] <= now ? segment : current));
  const changes: [Segment, ...Segment[]] = [last];
  for (const segment of all) {
    if (segment[0] <= now || (segment[1] === last[1] && segment[2] === last[2])) continue;
    changes.push(segment);
    last = segment;
  }
  return changes;
}

function withoutHold({ beneathHold, ...program }: RoomProgram): RoomProgram {
  const last = beneathHold?.at(-1);
  if (!beneathHold || !last) return program;
  const later = program.segments.filter(([at, , reason]) => at > last[0] && reason !== 'hold');
  return { ...program, segments: [...beneathHold, ...later] };
}

export function aimOf(room: RoomPlan, turn: Turn | undefined, now: number): Aim {
  const program = turn ? withoutHold(programAt(room, now)) : programAt(room, now);
  const [[, target, reason], ...coming] = segmentsFrom(program, now);
  const ends = [coming[0]?.[0], turn?.until, room.unlessCommitted?.at];
  const until = Math.min(...ends.map((end = now) => (end > now ? end : now + DAY)));
  if (!turn || now >= turn.until || reason === 'window' || reason === 'off') {
    return { from: now, until, target, reason, coming };
  }
  const [[, ...resumed], ...later] = segmentsFrom(program, turn.until);
  return {
    from: now,
    until,
    target: clampTarget(turn.target, room),
    reason: 'hold',
    coming: [[turn.until, ...resumed], ...later],
  };
}

/** A turn ends as the server would have it: at the schedule's next change, or the warm-up for it. */
export function turnEnd(
  room: RoomPlan,
  systemMode: SystemMode,
  target: number,
  now: number,
): number {
  const program = withoutHold(programAt(room, now));
  const [current, ...coming] = segmentsFrom(program, now);
  const hidden = hidesSchedule(current[2]);
  const told = hidden ? program.turnEnds?.find((at) => at > now) : undefined;
  // The end of a pause that the turn waits for, or of what it outranks, is not its own.
  const changes = hidden
    ? coming.filter(([, , reason]) => !hidesSchedule(reason)).slice(1)
    : coming;
  const shown = changes.find(
    ([, next, reason]) => !isWarmUp(reason) || asksMore(systemMode, next ?? target, target),
  )?.[0];
  const end = Math.min(told ?? Infinity, shown ?? Infinity);
  return end <= now + WEEK ? end : now + LIMITS.maxHoldHours * HOUR;
}
