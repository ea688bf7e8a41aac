import { HOUR } from '@roomtide/core/time';
import type { HomeChange } from '../home/home-change';
import type { HomeFacts } from '../home/snapshot';

/** Runs before every plan is built. */
export async function reviseEarlyStarts(_change: HomeChange, _facts: HomeFacts): Promise<void> {}

export async function locationChanged(change: HomeChange): Promise<void> {
  change.wake('weather', change.now);
}

/** The outdoor temperature for reports made from `_since` on. */
export async function outdoorLookup(
  { home }: HomeChange,
  _since: number,
): Promise<(instant: number) => number | null> {
  return (instant) =>
    home.outdoor.find(({ at }) => Math.abs(at - instant) <= HOUR / 2)?.tempC ?? null;
}
