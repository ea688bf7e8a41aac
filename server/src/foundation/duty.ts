import type { DutyName } from '../models/homes';
import type { HomeChange } from './home-change';

/** Work that a home owes at a deadline. `HomeChange.wake` sets the deadline. */
export interface Duty {
  /** Does whatever is due at `change.now`, and returns its next deadline if it has one. */
  settle(change: HomeChange): Promise<number | null> | number | null;
  /** Slow or optional work, which only the ticker runs: never a request or a report. */
  background?: boolean;
}

export function earliest(instants: (number | null | undefined)[]): number | null {
  const known = instants.filter((instant) => typeof instant === 'number');
  return known.length > 0 ? Math.min(...known) : null;
}

/** The next of a home's own moments, one per `period`, so that homes do not all fall due together. */
export function nextStaggered(homeId: string, period: number, now: number): number {
  const offset = Number.parseInt(homeId.slice(-12), 16) % period;
  return (Math.floor((now - offset) / period) + 1) * period + offset;
}

export function dueDuties(
  { context, home, now }: HomeChange,
  kind: 'foreground' | 'background',
): DutyName[] {
  const all = context.rules.duties;
  return (Object.keys(all) as DutyName[])
    .filter((name) => (home.deadlines[name] ?? Infinity) <= now)
    .filter((name) => Boolean(all[name].background) === (kind === 'background'));
}

export async function settleDuty(change: HomeChange, name: DutyName): Promise<void> {
  const { planIsAwaited } = change;
  change.setDeadline(name, null);
  const next = await change.context.rules.duties[name].settle(change);
  // A deadline that is already due again would spin the ticker.
  if (next !== null) change.wake(name, Math.max(next, change.now + 1));
  // What falls due is nobody's change: the station's plan foresaw it.
  change.planIsAwaited = planIsAwaited;
}
