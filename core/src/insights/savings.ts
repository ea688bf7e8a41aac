import { MIN_USABLE_DAYS, type Savings } from '../contract';
import { estimateOf } from './estimate';
import { meanBy, sumBy, sumOfKnown } from './numbers';
import type { DayRange } from './room-hours';
import { comfortAllDay } from './target-series';
import type { Steps } from './steps';
import {
  learnedDuring,
  rangeOf,
  seasonDays,
  usedIn,
  type SeasonStudy,
  type StudiedRoom,
} from './study';
import { extraByDay } from './what-if';

/** The baseline's walls get this long to warm through before counting starts. */
const RUN_IN_DAYS = 10;
/** Nine times in ten. */
const STANDARD_ERRORS = 1.65;
/** What the method misses however many days it has. */
const METHOD_ERROR = {
  heating: { share: 0.2, points: 1.5 },
  cooling: { share: 0.6, points: 4.5 },
};
/**
 * The weather shows only what a room loses outdoors. One that cools very slowly has mostly other
 * walls, to neighbours and the ground, and saves on those too: up to this share more, and as much
 * again at the top of the range.
 */
const UNSEEN = { share: 0.5, fromStoreHours: 100 };

export interface Saved {
  savings: Savings;
  /** By the day's place. */
  byDay: Float32Array;
}

type NoFigure = Exclude<Savings, { status: 'ready' }>;

/** Why a period has no figure, or null if it has one. */
export function whatIsMissing(study: SeasonStudy, { from, until }: DayRange): NoFigure | null {
  const hasOutdoor = (day: number): boolean =>
    study.rooms.some(({ hours }) => !Number.isNaN(hours.daily.outdoor[day]));
  const active = study.activeDays.filter((day) => from <= day && day < until);
  const usableDays = active.filter(hasOutdoor).length;
  if (usableDays >= MIN_USABLE_DAYS) return study.learned.length > 0 ? null : { status: 'poorFit' };
  const latest = active.at(-1);
  return latest === undefined || hasOutdoor(latest)
    ? { status: 'fewDays', usableDays }
    : { status: 'noOutdoor' };
}

/**
 * Gives what the home saved by not keeping some rooms at comfort all day, set against what those
 * rooms used. A room that is not learned counts as saving nothing.
 */
export function savingsDuring(
  study: SeasonStudy,
  range: DayRange,
): (rooms: StudiedRoom[]) => Steps<Saved> {
  const missing = whatIsMissing(study, range);
  const learned = learnedDuring(study, range);
  const days = seasonDays(study, {
    ...range,
    from: Math.max(rangeOf(study, 'year').from, range.from - RUN_IN_DAYS),
  });
  const { share, points } = METHOD_ERROR[study.season];

  return function* (rooms) {
    const changed = learned.filter(({ room }) => rooms.some((one) => one.room === room));
    const used = sumBy(rooms, (room) => usedIn(room, range));
    const without = (savings: NoFigure): Saved => ({ savings, byDay: new Float32Array() });
    if (missing || used === 0) return without(missing ?? { status: 'fewDays', usableDays: 0 });
    // Much of a room's cooling comes through its walls from the others, so its own part cannot be told.
    const isEntangled = study.season === 'cooling' && changed.length < learned.length;
    if (changed.length === 0 || isEntangled) return without({ status: 'poorFit' });

    const seen = yield* extraByDay(
      study.plant,
      changed.map((room) => [room, comfortAllDay(room.hours)]),
      days,
    );
    // Rooms share their weather and the method's faults, so their errors add instead of cancelling.
    const less = Math.hypot(
      share,
      STANDARD_ERRORS * meanBy(changed, ({ balance }) => balance.lossError),
    );
    const slowness = meanBy(changed, ({ response }) => response.storeHours) / UNSEEN.fromStoreHours;
    const withUnseen = 1 + UNSEEN.share * Math.min(1, slowness) ** 3;
    const byDay = seen.map((energy) => withUnseen * energy);
    const doubt = { less, more: (1 + less) * withUnseen - 1, points };
    return {
      byDay,
      savings: { status: 'ready', ...estimateOf(sumOfKnown(byDay, range.from), used, doubt) },
    };
  };
}
