import {
  DAY,
  daysBetween,
  HOUR,
  localDate,
  localTime,
  MINUTE,
  zoneOffset,
} from '@roomtide/core/time';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { plural } from './words';

/** Epoch milliseconds, or an ISO date and time as the API sends it. */
type Moment = number | string;

const instant = (at: Moment): number => (typeof at === 'number' ? at : Date.parse(at));

/** A "YYYY-MM-DD" date as "Thu 14 Jan", or in another date-fns pattern. */
export function formatLocalDate(date: string, pattern = 'EEE d MMM'): string {
  return format(parseISO(date), pattern);
}

/** "8–14 Jan" or "28 Dec – 3 Jan". Both "YYYY-MM-DD" dates are included. */
export function formatDateRange(from: string, to: string): string {
  if (from === to) return formatLocalDate(from);
  const pattern = daysBetween(from, to) > 300 ? 'd MMM yyyy' : 'd MMM';
  const last = formatLocalDate(to, pattern);
  return from.slice(0, 7) === to.slice(0, 7)
    ? `${formatLocalDate(from, 'd')}–${last}`
    : `${formatLocalDate(from, pattern)} – ${last}`;
}

/** "18:30" on the home's clock. */
export function formatTime(at: Moment, zone: string): string {
  return localTime(instant(at), zone);
}

/** "Thu 14 Jan" on the home's calendar, or another date-fns pattern. */
export function formatDate(at: Moment, zone: string, pattern?: string): string {
  return formatLocalDate(localDate(instant(at), zone), pattern);
}

const NEAR_DAYS: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };
const DAYS_WITHOUT_YEAR = 180;

/** "today", "tomorrow", "yesterday" or "Thu 14 Jan", with the year once it is far off. */
export function formatDay(at: Moment, zone: string, now: number): string {
  const days = daysBetween(localDate(now, zone), localDate(instant(at), zone));
  const pattern = Math.abs(days) > DAYS_WITHOUT_YEAR ? 'd MMM yyyy' : undefined;
  return NEAR_DAYS[days] ?? formatDate(at, zone, pattern);
}

/** To follow "until" or "since": "22:00", "tomorrow, 06:00" or "Thu 14 Jan, 18:00". */
export function formatWhen(at: Moment, zone: string, now: number): string {
  const day = formatDay(at, zone, now);
  return day === 'today' ? formatTime(at, zone) : `${day}, ${formatTime(at, zone)}`;
}

/** To follow a verb: "today at 22:00", "tomorrow at 06:00" or "on Thu 14 Jan at 18:00". */
export function formatDayAt(at: Moment, zone: string, now: number): string {
  const day = formatDay(at, zone, now);
  const near = Object.values(NEAR_DAYS).includes(day);
  return `${near ? day : `on ${day}`} at ${formatTime(at, zone)}`;
}

/** "just now", "5 min ago", "3 h ago", "2 days ago" or "4 months ago". */
export function formatAge(at: Moment, now: number): string {
  const age = now - instant(at);
  if (age < MINUTE) return 'just now';
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
  if (age < DAY) return `${Math.floor(age / HOUR)} h ago`;
  if (age < 60 * DAY) return `${plural(Math.floor(age / DAY), 'day')} ago`;
  return `${Math.round(age / (30.4 * DAY))} months ago`;
}

/** "New York" for "America/New_York". */
export function zoneCity(zone: string): string {
  return zone.slice(zone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** "Berlin time" where the phone's clock differs from the home's at that moment; otherwise null. */
export function zoneLabel(zone: string, at: Moment): string | null {
  const phoneOffset = -new Date(at).getTimezoneOffset() * MINUTE;
  return zoneOffset(instant(at), zone) === phoneOffset ? null : `${zoneCity(zone)} time`;
}
