import { dateOfDayNumber, dayNumber, minutesOf, timeOf } from './calendar';
import { DAY, HOUR, MINUTE } from './units';
import { instantOfWallTime, zoneOffset } from './zone';

/** Days since 1970-01-01 on the zone's calendar. Cheaper than `localDate` in a loop. */
export function localDayNumber(instant: number, zone: string): number {
  return Math.floor((instant + zoneOffset(instant, zone)) / DAY);
}

/** "YYYY-MM-DD". */
export function localDate(instant: number, zone: string): string {
  return dateOfDayNumber(localDayNumber(instant, zone));
}

/** Whole minutes after midnight, as the zone's clocks show them. */
export function localMinutes(instant: number, zone: string): number {
  const wallTime = instant + zoneOffset(instant, zone);
  return Math.floor((wallTime - Math.floor(wallTime / DAY) * DAY) / MINUTE);
}

/** "HH:mm". */
export function localTime(instant: number, zone: string): string {
  return timeOf(localMinutes(instant, zone));
}

/** When the zone's clocks last showed a full hour. In India that is at half past in UTC. */
export function localHourStart(instant: number, zone: string): number {
  return instant - ((instant + zoneOffset(instant, zone)) % HOUR);
}

export function instantOnDay(day: number, minutes: number, zone: string): number {
  return instantOfWallTime(day * DAY + minutes * MINUTE, zone);
}

/**
 * When "HH:mm" or "24:00" comes on a local date. A time that the clocks skip takes effect at the
 * jump (date libraries move it an hour on), and one that they repeat counts once, the first time.
 */
export function instantOf(date: string, time: string, zone: string): number {
  return instantOnDay(dayNumber(date), minutesOf(time), zone);
}
