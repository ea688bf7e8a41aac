import type { Advice, Schedule, SystemMode } from '../../contract';
import type { LearnedRoom } from '../learned-room';

/** A schedule with those of its rooms that are learned. */
export interface ScheduleInUse {
  schedule: Schedule;
  rooms: LearnedRoom[];
  season: SystemMode;
  today: string;
}

/** A change to a schedule, before its saving is known. */
export interface Idea {
  advice: Advice;
  after: Schedule;
  /** Minutes a day that go on something outside the schedule, and would stop. */
  replacedMinutes?: number;
}
