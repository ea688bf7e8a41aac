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
import { daysOfSeason } from './season';
import type { WeekSchedule } from './target-series';
import { stepwise, type Steps } from './steps';
import { daysIn, rangeOf, usedOn, type LearnedRoom, type SeasonStudy } from './study';
import { ordinarySeason, weeksOn } from './ordinary-season';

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
  const ordinary = yield* ordinarySeason(study, schedules);
  if (!ordinary) return [];

  const used = usedOn(study.rooms, study.activeDays);
  const found: (Pick<Suggestion, 'advice' | 'roomIds' | 'schedule'> & { share: number })[] =
    learned.flatMap((known) => {
      const idea = shortenAiring(known, study);
      return idea
        ? {
            advice: idea.advice,
            share: idea.saved / used,
            roomIds: [known.room.id],
            schedule: null,
          }
        : [];
    });
  for (const schedule of schedules) {
    const { roomIds } = schedule;
    const rooms = learned.filter(({ room }) => roomIds.includes(room.id));
    for (const { advice, after, replaced } of yield* ideasFor({ schedule, rooms, study })) {
      let share = yield* ordinary.shareSavedBy(weeksOn(after, rooms, season));
      if (replaced)
        share -=
          replaced.share *
          (yield* ordinary.shareSavedBy(new Map([[replaced.room, replaced.week]])));
      found.push({ advice, roomIds, schedule: { before: schedule, after }, share });
    }
  }

  return found
    .map(({ share, ...one }) => ({
      ...one,
      season,
      key: keyOf(one.advice, season, one.schedule),
      estimate: estimateOf(share, 1 - share, doubtAbout(one.advice.kind, season)),
    }))
    .filter(isWorthTrying)
    .sort((a, b) => b.estimate.percent - a.estimate.percent);
}

/** What a draft would save the home, as a share of what its rooms take. */
export function* estimateDraft(
  study: SeasonStudy,
  schedules: Schedule[],
  draft: WeekSchedule & { roomIds: string[] },
): Steps<Estimate | null> {
  const rooms = study.learned.filter(({ room }) => draft.roomIds.includes(room.id));
  const ordinary = rooms.length > 0 ? yield* ordinarySeason(study, schedules) : null;
  if (!ordinary) return null;
  const theirs = usedOn(rooms, study.activeDays) / usedOn(study.rooms, study.activeDays);
  const saved = yield* ordinary.shareSavedBy(weeksOn(draft, rooms, study.season));
  return estimateOf(saved, Math.max(0, theirs - saved), doubtAbout('draft', study.season));
}
