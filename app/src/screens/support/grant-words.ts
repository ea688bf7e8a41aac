import { MINUTE } from '@roomtide/core/time';
import { formatDuration } from '../../format';

/** "1 h 59 min left". */
export function timeLeft(expiresAt: string, now: number): string {
  return `${formatDuration(Math.max(1, Math.floor((Date.parse(expiresAt) - now) / MINUTE)))} left`;
}
