import { MIN_USABLE_DAYS, type Savings, type SystemMode } from '../contract';
import { estimateOf } from './estimate';
import { sumBy, sumOfKnown } from './numbers';
import type { DayRange } from './room-hours';
import { comfortAllDay } from './settings';
import { stepwise, type Steps } from './steps';
import {
  learnedDuring,
  usedIn,
  type LearnedRoom,
  type SeasonStudy,
  type StudiedRoom,
} from './study';
import { extraByDay } from './what-if';

/** The baseline's walls get this long to warm through before counting starts. */
const RUN_IN_DAYS = 10;
/** Nine times in ten. */
const STANDARD_ERRORS = 1.65;
/** What the method misses however many days it has. */
export const METHOD_ERROR = {
  heating: { share: 0.15, points: 1.5 },
  cooling: { share: 0.3, points: 4 },
};
/**
 * The weather shows only what a room loses outdoors. It also loses to the ground and the
 * neighbours, and saves on that too. Those would take about this long to cool it.
 */
const UNSEEN_STORE_HOURS = 100;

export interface RoomSavings extends StudiedRoom {
  used: number;
  saved: number;
  /** By the day's place. Null for a room that is not learned, which counts as saving nothing. */
  savedByDay: Float32Array | null;
  learned: LearnedRoom | undefined;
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

export function* savingsByRoom(study: SeasonStudy, range: DayRange): Steps<RoomSavings[]> {
  const withRunIn = { ...range, from: Math.max(0, range.from - RUN_IN_DAYS) };
  return yield* stepwise(study.rooms, (studied) => {
    const learned = study.learned.find(({ room }) => room === studied.room);
    const savedByDay = learned
      ? extraByDay(learnedDuring(study, learned, range), comfortAllDay(learned.hours), withRunIn)
      : null;
    const saved = savedByDay ? sumOfKnown(savedByDay, range.from) : 0;
    return { ...studied, learned, used: usedIn(studied, range), saved, savedByDay };
  });
}

/** Rooms share their weather and the method's faults, so their errors add instead of cancelling. */
export function savingsOf(rooms: RoomSavings[], season: SystemMode): Savings {
  const { share, points } = METHOD_ERROR[season];
  const size = sumBy(rooms, ({ saved }) => Math.abs(saved)) || 1;
  const typical = (of: (learned: LearnedRoom) => number): number =>
    sumBy(rooms, ({ saved, learned }) => (learned ? Math.abs(saved) * of(learned) : 0)) / size;
  const less = Math.hypot(share, STANDARD_ERRORS * typical(({ balance }) => balance.lossError));
  const unseen = typical(({ response }) => response.storeHours / UNSEEN_STORE_HOURS);
  return {
    status: 'ready',
    ...estimateOf(
      sumBy(rooms, ({ saved }) => saved),
      sumBy(rooms, ({ used }) => used),
      { less, more: (1 + less) * (1 + unseen ** 2) - 1, points },
    ),
  };
}
