import { MINUTE } from '@roomtide/core/time';
import { formatDuration } from '../../format';

/** "1 h 59 min left". */
export function timeLeft(expiresAt: string, now: number): string {
  return `${formatDuration(Math.max(1, Math.floor((Date.parse(expiresAt) - now) / MINUTE)))} left`;
}

/** "123 456", which is easier to read out than "123456". */
export function inGroups(code: string, size: number): string {
  return code.replace(new RegExp(`.{${size}}(?=.)`, 'g'), '$& ');
}
