import {
  DEFAULT_WINDOW_PLAN,
  LIMITS,
  type FoundDevice,
  type Plan,
  type Segment,
} from '@roomtide/core/contract';

/** Between comfort and eco, since a station without a plan does not know the time of day. */
const TARGET_WITHOUT_PLAN = 19;

/** Keeps the rooms of the settings file warm until the first plan arrives. Its version is 0. */
export function startingPlan(found: readonly FoundDevice[]): Plan {
  const wiring = found.flatMap(({ wired }) => wired ?? []);
  const always: Segment[] = [[0, TARGET_WITHOUT_PLAN, 'manual']];
  const rooms = [...new Set(wiring.flatMap(({ room }) => room ?? []))].map((room) => ({
    roomId: `wired-${room}`,
    channels: wiring.filter((wired) => wired.room === room).map(({ channel }) => channel),
    minTarget: LIMITS.minTarget,
    maxTarget: LIMITS.maxTarget,
    window: DEFAULT_WINDOW_PLAN,
    segments: always,
    fallbackFrom: 0,
    fallbackWeek: always,
  }));
  return { version: 0, afterSeq: 0, systemMode: 'heating', rooms };
}
