import type { Geofence, MemberPresence } from '@roomtide/core/contract';
import { occupancyOf } from '@roomtide/core/presence';
import { formatAge, formatNames } from '../../format';

function countedSides(members: MemberPresence[]): (boolean | null)[] {
  return members.filter(({ phone }) => phone !== 'none').map(({ inside }) => inside);
}

/** Whether the home would count as empty without this member's phone. */
export function wouldStartAway(
  { members, awayOnLastExit, pausedUntil }: Geofence,
  me?: MemberPresence,
): boolean {
  const others = countedSides(members.filter((member) => member !== me));
  return awayOnLastExit && !pausedUntil && me?.inside !== false && occupancyOf(others) === 'empty';
}

/** What signing out does to the homes that count this phone; null where none does. */
export function signOutWarning(homes: { name: string; geofence: Geofence }[]): string | null {
  const counting = homes.flatMap(({ name, geofence }) => {
    const me = geofence.members.find(({ phone }) => phone === 'this');
    return me ? { name, empties: wouldStartAway(geofence, me) } : [];
  });
  if (counting.length === 0) return null;
  const emptied = counting.filter(({ empties }) => empties).map(({ name }) => name);
  return emptied.length > 0
    ? `Geofencing stops counting you. Everyone else is out, so ${formatNames(emptied)} will switch to Away.`
    : 'Geofencing stops counting you, so it won’t notice when you leave or come home.';
}

export function lastHeard({ phone, inside, reportedAt }: MemberPresence, now: number): string {
  if (phone === 'none') return 'Not counted';
  if (inside === null || reportedAt === null) return 'Waiting for the phone';
  return `Updated ${formatAge(reportedAt, now)}`;
}

/** "750 m" or "1.25 km". */
export function formatDistance(metres: number): string {
  return metres < 1000 ? `${metres} m` : `${metres / 1000} km`;
}
