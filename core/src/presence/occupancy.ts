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
  paused: boolean;
  /** The latest event was `lastExit`. */
  leftEmpty: boolean;
}

/** `standDown`: the home no longer counts as empty, though nobody was seen to arrive. */
export type PresenceEvent = 'lastExit' | 'firstEntry' | 'standDown';

/** What has just happened to the home, if anything. Asking again gives nothing more. */
export function presenceEvent({
  phones,
  entered,
  paused,
  leftEmpty,
}: PresenceFacts): PresenceEvent | null {
  const occupancy = occupancyOf(phones);
  if (paused || occupancy === 'unwatched') return leftEmpty ? 'standDown' : null;
  if (occupancy === 'empty') return leftEmpty ? null : 'lastExit';
  if (occupancy === 'unknown') return null;
  // A phone's first word from the sofa is no arrival, unless the home was thought to be empty.
  const enteredAlone = entered && phones.filter(Boolean).length === 1;
  return leftEmpty || enteredAlone ? 'firstEntry' : null;
}
