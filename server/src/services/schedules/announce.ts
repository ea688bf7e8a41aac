import type { HomeChange } from '../../foundation/home-change';

export function announceSchedules(change: HomeChange): void {
  change.announce('schedules');
  // A suggestion holds for one revision of a schedule.
  change.announce('insights');
}
