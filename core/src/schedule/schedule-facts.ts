import {
  wholeBlocks,
  type DayBlock,
  type ScheduleBlock,
  type ScheduleException,
  type ScheduleFacts,
  type ScheduleTemps,
} from '../contract';
import { sortBlocks } from './editing';

interface StoredSchedule extends ScheduleTemps {
  blocks: ScheduleBlock[];
  exceptions: ScheduleException[];
}

type HomeSchedules = readonly { id: string; blocks: ScheduleBlock[] }[];

/**
 * The whole blocks that an exception runs. One with a weekday runs on that day only. Undefined
 * where the followed schedule is gone, which only an exception that is over can meet.
 */
export function exceptionBlocks(
  { weekday: followedDay, scheduleId }: Pick<ScheduleException, 'weekday' | 'scheduleId'>,
  ownBlocks: ScheduleBlock[],
  homeSchedules: HomeSchedules,
): (DayBlock & { weekday?: number })[] | undefined {
  const week =
    scheduleId === null ? ownBlocks : homeSchedules.find(({ id }) => id === scheduleId)?.blocks;
  if (!week) return undefined;
  return sortBlocks(wholeBlocks(week)).flatMap(({ weekday, start, end, level, ...ownTemps }) => {
    // Another schedule lends its times, and none of its temperatures.
    const block = { start, end, level, ...(scheduleId === null && ownTemps) };
    if (followedDay === null) return { ...block, weekday };
    return weekday === followedDay ? block : [];
  });
}

/** Replaces each exception's "follow that day" with the blocks which that day has now. */
export function scheduleFacts(
  schedule: StoredSchedule,
  homeSchedules: HomeSchedules,
): ScheduleFacts {
  const { comfortHeat, ecoHeat, comfortCool, ecoCool, blocks } = schedule;
  const exceptions = schedule.exceptions.flatMap((exception) => {
    const followed = exceptionBlocks(exception, blocks, homeSchedules);
    return followed ? { from: exception.from, to: exception.to, blocks: followed } : [];
  });
  return { comfortHeat, ecoHeat, comfortCool, ecoCool, blocks, exceptions };
}
