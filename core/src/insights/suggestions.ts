import {
  MIN_USABLE_DAYS,
  isTooSmallToTell,
  type Advice,
  type Estimate,
  type Schedule,
  type Suggestion,
  type SystemMode,
} from '../contract';
import { adoptHold } from './advice/adopt-hold';
import { endEarlier } from './advice/end-earlier';
import type { Idea, ScheduleInUse } from './advice/idea';
import { shortenAiring } from './advice/shorten-airing';
import { deepenEco, lowerComfort } from './advice/temperatures';
import { doubtAbout, estimateOf } from './estimate';
import { dampPercent } from './history';
import { sumBy } from './numbers';
import { daysOfSeason } from './season';
import { scheduledWeek, type WeekSchedule } from './settings';
import { stepwise, type Steps } from './steps';
import { daysIn, rangeOf, usedIn, type LearnedRoom, type SeasonStudy } from './study';
import { extraOver } from './what-if';

const MIN_SAVING_PERCENT = 0.5;
/** A weekly hold is worth adopting for the trouble it spares, unless that costs more than this. */
const MAX_CONVENIENCE_COST_PERCENT = 1;

export type OpenSuggestion = Omit<Suggestion, 'dismissed'>;

/** Judged on heated days only: in late summer every room is humid. */
function staysDamp(room: LearnedRoom, study: SeasonStudy): boolean {
  const lately = daysOfSeason(daysIn(room, rangeOf(study, 'month')), study.season);
  const all = daysOfSeason(daysIn(room, rangeOf(study, 'year')), study.season);
  return dampPercent(lately.length >= MIN_USABLE_DAYS ? lately : all) !== null;
}

function isWorthTrying({ advice, estimate }: OpenSuggestion): boolean {
  return advice.kind === 'adoptHold'
    ? estimate.percent >= -MAX_CONVENIENCE_COST_PERCENT
    : estimate.percent >= MIN_SAVING_PERCENT && !isTooSmallToTell(estimate);
}

/** What the last 12 months would have taken more, had every week been this schedule's. */
function extraOn(study: SeasonStudy, learned: LearnedRoom, schedule?: WeekSchedule): number {
  const week = scheduledWeek(learned.room, schedule, study.season);
  return extraOver(learned, week, rangeOf(study, 'year'));
}

function extraAsSet(study: SeasonStudy, learned: LearnedRoom, schedules: Schedule[]): number {
  const followed = schedules.find(({ roomIds }) => roomIds.includes(learned.room.id));
  return extraOn(study, learned, followed);
}

/** What a suggestion is about, whatever its figures are today. */
export function topicOf({
  advice,
  season,
  schedule,
}: Pick<Suggestion, 'advice' | 'season' | 'schedule'>): string {
  return `${season}:${advice.kind}:${'roomId' in advice ? advice.roomId : schedule?.before.id}`;
}

function keyOf(advice: Advice, season: SystemMode, schedule: Suggestion['schedule']): string {
  const proposal =
    advice.kind === 'adoptHold'
      ? advice.holds.map(({ weekday, start, end, level }) => weekday + start + end + level)
      : ['to' in advice ? advice.to : '', 'minutes' in advice ? advice.minutes : ''];
  return [topicOf({ advice, season, schedule }), schedule?.before.revision, ...proposal].join(':');
}

function* ideasFor(inUse: ScheduleInUse): Steps<Idea[]> {
  const { rooms, study } = inUse;
  if (rooms.length === 0) return [];
  // Cooler air is damper still.
  const mustStayWarm = study.season === 'heating' && rooms.some((room) => staysDamp(room, study));
  return [
    ...(mustStayWarm ? [] : [lowerComfort(inUse), deepenEco(inUse)]),
    endEarlier(inUse),
    ...(yield* stepwise(rooms, (room) => adoptHold(inUse, room))),
  ].filter((idea) => idea !== null);
}

/** Everything worth trying, largest saving first. */
export function* suggest(study: SeasonStudy, schedules: Schedule[]): Steps<OpenSuggestion[]> {
  const { learned, season } = study;
  const current = new Map(
    yield* stepwise(learned, (room) => [room, extraAsSet(study, room, schedules)] as const),
  );
  const total =
    sumBy(study.rooms, (room) => usedIn(room, rangeOf(study, 'year'))) +
    sumBy([...current.values()], Number);
  if (!(total > 0)) return [];

  const found: (Pick<Suggestion, 'advice' | 'roomIds' | 'schedule'> & { saved: number })[] =
    learned.flatMap((known) => {
      const idea = shortenAiring(known, study);
      return idea ? { ...idea, roomIds: [known.room.id], schedule: null } : [];
    });
  for (const schedule of schedules) {
    const { roomIds } = schedule;
    const rooms = learned.filter(({ room }) => roomIds.includes(room.id));
    for (const { advice, after, replaced = 0 } of yield* ideasFor({ schedule, rooms, study })) {
      const less = yield* stepwise(
        rooms,
        (room) => (current.get(room) ?? 0) - extraOn(study, room, after),
      );
      const saved = replaced + sumBy(less, Number);
      found.push({ advice, roomIds, schedule: { before: schedule, after }, saved });
    }
  }

  return found
    .map(({ saved, ...one }) => ({
      ...one,
      season,
      key: keyOf(one.advice, season, one.schedule),
      estimate: estimateOf(saved, total - saved, doubtAbout(one.advice.kind, season)),
    }))
    .filter(isWorthTrying)
    .sort((a, b) => b.estimate.percent - a.estimate.percent);
}

/** What a draft would save, as a share of what its rooms take on whatever each follows now. */
export function* estimateDraft(
  study: SeasonStudy,
  schedules: Schedule[],
  draft: WeekSchedule & { roomIds: string[] },
): Steps<Estimate | null> {
  const rooms = study.learned.filter(({ room }) => draft.roomIds.includes(room.id));
  const takes = yield* stepwise(rooms, (room) => {
    const used = usedIn(room, rangeOf(study, 'year'));
    return {
      before: used + extraAsSet(study, room, schedules),
      after: Math.max(0, used + extraOn(study, room, draft)),
    };
  });
  const [before, after] = [sumBy(takes, (one) => one.before), sumBy(takes, (one) => one.after)];
  return before > 0 ? estimateOf(before - after, after, doubtAbout('draft', study.season)) : null;
}
