import {
  LIMITS,
  type Plan,
  type RoomProgram,
  type Segment,
  type WiredChannel,
} from '@roomtide/core/contract';
import { WEEK } from '@roomtide/core/time';

/** Between comfort and eco, since a station without a plan does not know the time of day. */
const TARGET_WITHOUT_PLAN = 19;

function weekStart({ fallbackFrom }: RoomProgram, now: number): number {
  return fallbackFrom + Math.max(0, Math.floor((now - fallbackFrom) / WEEK)) * WEEK;
}

/** The segment in force, with its start as an instant. */
export function segmentAt(program: RoomProgram, now: number): Segment {
  const inFallback = now >= program.fallbackFrom;
  const origin = inFallback ? weekStart(program, now) : 0;
  const segments = inFallback ? program.fallbackWeek : program.segments;
  const [at, target, reason] = segments.reduce((current, segment) =>
    origin + segment[0] <= now ? segment : current,
  );
  return [origin + at, target, reason];
}

/** When the target or its reason next changes, if ever. */
export function nextChange(program: RoomProgram, now: number): number | null {
  const [, target, reason] = segmentAt(program, now);
  const start = weekStart(program, now);
  const dated = program.segments.filter(([at]) => at < program.fallbackFrom);
  const repeated = [start, start + WEEK].flatMap((origin) =>
    program.fallbackWeek.map(([at, ...rest]): Segment => [origin + at, ...rest]),
  );
  const change = [...dated, ...repeated].find(
    (segment) => segment[0] > now && (segment[1] !== target || segment[2] !== reason),
  );
  return change?.[0] ?? null;
}

/** Keeps the wired rooms warm until the first plan arrives. Its version is 0. */
export function startingPlan(channels: readonly WiredChannel[]): Plan {
  const always: Segment[] = [[0, TARGET_WITHOUT_PLAN, 'manual']];
  const rooms = [...new Set(channels.flatMap(({ room }) => room ?? []))].map((room) => ({
    roomId: `wired-${room}`,
    channels: channels.filter((channel) => channel.room === room).map(({ number }) => number),
    minTarget: LIMITS.minTarget,
    maxTarget: LIMITS.maxTarget,
    segments: always,
    fallbackFrom: 0,
    fallbackWeek: always,
  }));
  return { version: 0, afterSeq: 0, systemMode: 'heating', rooms };
}
