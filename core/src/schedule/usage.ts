import type { Schedule, ScheduleException } from '../contract';

/** The exceptions that are not over on the local date `today`, soonest first. */
export function comingExceptions(
  exceptions: readonly ScheduleException[],
  today: string,
): ScheduleException[] {
  return exceptions.filter(({ to }) => to >= today).sort((a, b) => (a.from < b.from ? -1 : 1));
}

/** Why the schedule cannot be deleted, in words for its owner; null where it can. */
export function deletionObstacle(
  { id, roomIds }: Pick<Schedule, 'id' | 'roomIds'>,
  homeSchedules: readonly Pick<Schedule, 'name' | 'exceptions'>[],
  today: string,
): string | null {
  if (roomIds.length > 0) return 'This schedule can be deleted once no room uses it';
  const borrower = homeSchedules.find(({ exceptions }) =>
    comingExceptions(exceptions, today).some(({ scheduleId }) => scheduleId === id),
  );
  if (!borrower) return null;
  return `This schedule can be deleted once no exception in ${borrower.name} follows it`;
}
