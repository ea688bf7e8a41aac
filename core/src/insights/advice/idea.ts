import type { Advice, Schedule } from '../../contract';
import type { LearnedRoom, SeasonStudy } from '../study';

/** A schedule with those of its rooms that are learned. */
export interface ScheduleInUse {
  schedule: Schedule;
  rooms: LearnedRoom[];
  study: SeasonStudy;
}

/** A change to a schedule, before its saving is known. */
export interface Idea {
  advice: Advice;
  after: Schedule;
  /** A season's energy that goes on something outside the schedule, and would stop. */
  replaced?: number;
}
