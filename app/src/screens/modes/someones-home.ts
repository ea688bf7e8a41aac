import { formatWhen } from '../../format';

export function someonesHomeUntil(until: number | string, zone: string, now: number): string {
  return `Someone’s home until ${formatWhen(until, zone, now)}`;
}
