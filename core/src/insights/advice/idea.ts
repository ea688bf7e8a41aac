import type { Advice, Schedule } from '../../contract';
import type { TargetSeries } from '../target-series';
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
  /** What a room is set to by hand in this share of the weeks, which would stop. */
  replaced?: { room: LearnedRoom; week: TargetSeries; share: number };
}
