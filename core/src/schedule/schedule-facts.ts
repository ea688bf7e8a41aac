import type { ScheduleBlock, ScheduleException, ScheduleFacts, ScheduleTemps } from '../contract';

interface StoredSchedule extends ScheduleTemps {
  blocks: ScheduleBlock[];
  exceptions: ScheduleException[];
}

/** Replaces each exception's "follow that day" with the blocks which that day has now. */
export function scheduleFacts(
  schedule: StoredSchedule,
  homeSchedules: readonly { id: string; blocks: ScheduleBlock[] }[],
): ScheduleFacts {
  const { comfortHeat, ecoHeat, comfortCool, ecoCool, blocks } = schedule;
  const exceptions = schedule.exceptions.flatMap(({ from, to, weekday, scheduleId }) => {
    const followed =
      scheduleId === null ? schedule : homeSchedules.find(({ id }) => id === scheduleId);
    // Only an exception that is over can have lost the schedule that it followed.
    if (!followed) return [];
    const day = followed.blocks.filter((block) => block.weekday === weekday);
    return { from, to, blocks: day.map(({ start, end, level }) => ({ start, end, level })) };
  });
  return { comfortHeat, ecoHeat, comfortCool, ecoCool, blocks, exceptions };
}
