import { MINUTE } from '../time';

/** After a return the next exit waits this long, since a phone on the circle's edge flickers. */
export const SETTLING_TIME = 5 * MINUTE;

/** What each opted-in phone last said: inside, outside, or null for not known. */
type Phones = readonly (boolean | null)[];

export type Occupancy = 'occupied' | 'empty' | 'unknown' | 'unwatched';

export function occupancyOf(phones: Phones): Occupancy {
  if (phones.length === 0) return 'unwatched';
  if (phones.includes(true)) return 'occupied';
  return phones.includes(null) ? 'unknown' : 'empty';
}

interface PresenceFacts {
  phones: Phones;
  /** One of them has just gone from outside to inside. */
  entered: boolean;
  /** One of them has just said that it can no longer tell. */
  lostTrack?: boolean;
  paused: boolean;
  /** The latest event was `lastExit`. */
  leftEmpty: boolean;
  /** A `firstEntry` is under `SETTLING_TIME` old. */
  justReturned: boolean;
}

/** `standDown`: the home no longer counts as empty, though nobody was seen to arrive. */
export type PresenceEvent = 'lastExit' | 'firstEntry' | 'standDown';

/** What has just happened to the home, if anything. Asking again gives nothing more. */
export function presenceEvent({
  phones,
  entered,
  lostTrack,
  paused,
  leftEmpty,
  justReturned,
}: PresenceFacts): PresenceEvent | null {
  const occupancy = occupancyOf(phones);
  if (occupancy === 'occupied') {
    // A phone's first word from the sofa is no arrival, unless the home was thought to be empty.
    const enteredAlone = entered && phones.filter(Boolean).length === 1;
    return leftEmpty || enteredAlone ? 'firstEntry' : null;
  }
  if (paused || lostTrack || occupancy === 'unwatched') return leftEmpty ? 'standDown' : null;
  return occupancy === 'empty' && !leftEmpty && !justReturned ? 'lastExit' : null;
}
