import type { Schedule, SystemMode } from '../contract';
import { scheduledWeek, type TargetSeries, type WeekSchedule } from './target-series';
import type { Steps } from './steps';
import { usedOn, type LearnedRoom, type SeasonStudy } from './study';
import { extraOver } from './what-if';

/** Spread over the season, this many weeks stand for all of it. */
const SAMPLED_WEEKS = 8;

type Weeks = Map<LearnedRoom, TargetSeries>;

/** The last 12 months as they would have been had every week followed today's schedules. */
interface OrdinarySeason {
  /** The share of the home's energy that other weeks in some rooms would save. */
  shareSavedBy(changed: Weeks): Steps<number>;
}

export function weeksOn(schedule: WeekSchedule, rooms: LearnedRoom[], season: SystemMode): Weeks {
  return new Map(rooms.map((one) => [one, scheduledWeek(one.room, schedule, season)]));
}

export function* ordinarySeason(
  study: SeasonStudy,
  schedules: Schedule[],
): Steps<OrdinarySeason | null> {
  const { learned, activeDays, season, plant } = study;
  if (learned.length === 0) return null;
  const stride = Math.ceil(activeDays.length / 7 / SAMPLED_WEEKS);
  const days = activeDays.filter((_, index) => Math.floor(index / 7) % stride === 0);
  const asSet: Weeks = new Map(
    learned.map((one) => {
      const followed = schedules.find(({ roomIds }) => roomIds.includes(one.room.id));
      return [one, scheduledWeek(one.room, followed, season)];
    }),
  );
  const extra = yield* extraOver(plant, asSet, days);
  const total = usedOn(study.rooms, days) + extra;
  if (!(total > 0)) return null;
  return {
    *shareSavedBy(changed) {
      return (extra - (yield* extraOver(plant, new Map([...asSet, ...changed]), days))) / total;
    },
  };
}
