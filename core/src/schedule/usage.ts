import type { Schedule, ScheduleException } from '../contract';

/** The exceptions that are not over on the local date `today`, soonest first. */
export function comingExceptions(
  exceptions: readonly ScheduleException[],
  today: string,
): ScheduleException[] {
  return exceptions.filter(({ to }) => to >= today).sort((a, b) => (a.from < b.from ? -1 : 1));
}

/** The schedules with a coming exception that follows a day of this one. They block deleting it. */
export function borrowersOf<Other extends Pick<Schedule, 'exceptions'>>(
  id: string,
  schedules: readonly Other[],
  today: string,
): Other[] {
  return schedules.filter(({ exceptions }) =>
    comingExceptions(exceptions, today).some(({ scheduleId }) => scheduleId === id),
  );
}
