import type { MemberPresence } from '@roomtide/core/contract';
import { formatAge } from '../../format';

export function countedSides(members: MemberPresence[]): (boolean | null)[] {
  return members.filter(({ phone }) => phone !== 'none').map(({ inside }) => inside);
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
