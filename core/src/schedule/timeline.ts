import type { RoomFacts, Stretch } from '../contract';
import { overridesOf } from './overrides';
import { scheduledStretches } from './scheduled-stretches';
import { clampTarget } from './temperatures';

function* byPriority(facts: RoomFacts, from: number, to: number): Generator<Stretch> {
  const overrides = overridesOf(facts);
  let reached = from;
  do {
    const at = reached;
    const nextStart = Math.min(to, ...overrides.map(({ start }) => (start > at ? start : to)));
    const ruling = overrides.find(({ start, end }) => start <= at && at < end);
    if (ruling) yield { at, target: ruling.target, reason: ruling.reason };
    else yield* scheduledStretches(facts, at, nextStart);
    reached = Math.min(nextStart, ruling?.end ?? Infinity);
  } while (reached < to);
}

function withinLimits(stretch: Stretch, facts: RoomFacts): Stretch {
  const { at, target: asked, reason } = stretch;
  if (asked === null) return stretch;
  const target = clampTarget(asked, facts);
  return target === asked ? stretch : { at, target, reason, limitedFrom: asked };
}

/** The start of a timeline. Only what is returned is worked out, so `to` may be Infinity. */
export function firstStretches(
  facts: RoomFacts,
  from: number,
  to: number,
  count: number,
): Stretch[] {
  const stretches: Stretch[] = [];
  let previous: Stretch | undefined;
  for (const stretch of byPriority(facts, from, to)) {
    if (stretch.target === previous?.target && stretch.reason === previous.reason) continue;
    previous = stretch;
    if (stretches.push(withinLimits(stretch, facts)) >= count) break;
  }
  return stretches;
}

/**
 * A room's targets: the one in force at `from`, then each change of value or reason before `to`.
 * Every target in the product comes from here.
 */
export function timeline(facts: RoomFacts, from: number, to: number): Stretch[] {
  return firstStretches(facts, from, to, Infinity);
}

/** `next` is null only where nothing will ever change by itself. */
export function currentAndNext(
  facts: RoomFacts,
  now: number,
): { current: Stretch; next: Stretch | null } {
  const [current, next = null] = firstStretches(facts, now, Infinity, 2);
  if (!current) throw new Error('A timeline always has a first stretch');
  return { current, next };
}
