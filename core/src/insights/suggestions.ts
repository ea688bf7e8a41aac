import {
  MIN_USABLE_DAYS,
  type Advice,
  type Estimate,
  type Schedule,
  type Suggestion,
  type SystemMode,
} from '../contract';
import { adoptHold } from './advice/adopt-hold';
import { endEarlier } from './advice/end-earlier';
import { shortenAiring } from './advice/shorten-airing';
import { deepenEco, lowerComfort } from './advice/temperatures';
import { isTooSmallToTell, withRange } from './estimate';
import { PERIOD_DAYS, dampPercent, daysBefore, within } from './history';
import type { LearnedRoom } from './learned-room';
import { sumBy } from './numbers';
import type { SeasonStudy } from './study';
import { dailyMinutes, scheduledWeek, type WeekSchedule } from './what-if';

const MIN_SAVING_PERCENT = 0.5;
/** A weekly hold is worth adopting for the trouble it spares, unless that costs more than this. */
const MAX_CONVENIENCE_COST_PERCENT = 1;
/** How far off the model tends to be, as a share of what it estimates. */
const MODEL_ERROR: Record<Advice['kind'] | 'draft', number> = {
  lowerComfort: 0.2,
  deepenEco: 0.5,
  endEarlier: 0.35,
  adoptHold: 0.35,
  shortenAiring: 0.65,
  draft: 0.35,
};
/** Cooling follows the sun, which no reading shows, so its estimates are rougher. */
const SEASON_ERROR = { heating: { points: 0.2, factor: 1 }, cooling: { points: 3, factor: 1.3 } };

export type OpenSuggestion = Omit<Suggestion, 'dismissed'>;

function estimateOf(share: number, kind: keyof typeof MODEL_ERROR, season: SystemMode): Estimate {
  const { points, factor } = SEASON_ERROR[season];
  const percent = 100 * share;
  return withRange(percent, Math.hypot(points, factor * MODEL_ERROR[kind] * percent));
}

/** Judged on heated days only: in late summer every room is humid. */
function staysDamp({ seasonDays }: LearnedRoom, today: string): boolean {
  const lately = within(seasonDays, daysBefore(today, PERIOD_DAYS.month));
  return dampPercent(lately.length >= MIN_USABLE_DAYS ? lately : seasonDays) !== null;
}

function isWorthTrying({ advice, estimate }: OpenSuggestion): boolean {
  return advice.kind === 'adoptHold'
    ? estimate.percent >= -MAX_CONVENIENCE_COST_PERCENT
    : estimate.percent >= MIN_SAVING_PERCENT && !isTooSmallToTell(estimate);
}

function minutesOn({ room, model, weather }: LearnedRoom, schedule?: WeekSchedule): number {
  return dailyMinutes(model, scheduledWeek(room, schedule, model.systemMode), weather);
}

function minutesAsSet(learned: LearnedRoom, schedules: Schedule[]): number {
  const followed = schedules.find(({ roomIds }) => roomIds.includes(learned.room.id));
  return minutesOn(learned, followed);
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

/** Everything worth trying, largest saving first. */
export function suggest(study: SeasonStudy, schedules: Schedule[]): OpenSuggestion[] {
  const { learned, season, today } = study;
  const current = new Map(learned.map((room) => [room, minutesAsSet(room, schedules)]));
  // Rooms that are not learned save nothing here, but still count towards the home.
  const learnedShare =
    sumBy(study.year, ({ room, minutes }) =>
      learned.some((one) => one.room === room) ? minutes : 0,
    ) / sumBy(study.year, ({ minutes }) => minutes);
  const total = sumBy([...current.values()], Number) / learnedShare;
  if (!(total > 0)) return [];

  const forSchedules = schedules.flatMap((schedule) => {
    const { roomIds } = schedule;
    const rooms = learned.filter(({ room }) => roomIds.includes(room.id));
    if (rooms.length === 0) return [];
    const inUse = { schedule, rooms, season, today };
    // Cooler air is damper still.
    const mustStayWarm = season === 'heating' && rooms.some((room) => staysDamp(room, today));
    return [
      ...(mustStayWarm ? [] : [lowerComfort(inUse), deepenEco(inUse)]),
      endEarlier(inUse),
      ...rooms.map((room) => adoptHold(inUse, room)),
    ]
      .filter((idea) => idea !== null)
      .map(({ advice, after, replacedMinutes = 0 }) => ({
        advice,
        roomIds,
        schedule: { before: schedule, after },
        savedMinutes:
          replacedMinutes +
          sumBy(rooms, (room) => (current.get(room) ?? 0) - minutesOn(room, after)),
      }));
  });
  const forWindows = learned.flatMap((known) => {
    const idea = shortenAiring(known);
    return idea ? { ...idea, roomIds: [known.room.id], schedule: null } : [];
  });

  return [...forSchedules, ...forWindows]
    .map(({ savedMinutes, ...found }) => ({
      ...found,
      season,
      key: keyOf(found.advice, season, found.schedule),
      estimate: estimateOf(savedMinutes / total, found.advice.kind, season),
    }))
    .filter(isWorthTrying)
    .sort((a, b) => b.estimate.percent - a.estimate.percent);
}

/** What a draft would save in its rooms, against whatever each of them follows now. */
export function estimateDraft(
  { learned, season }: SeasonStudy,
  schedules: Schedule[],
  draft: WeekSchedule & { roomIds: string[] },
): Estimate | null {
  const rooms = learned.filter(({ room }) => draft.roomIds.includes(room.id));
  const before = sumBy(rooms, (room) => minutesAsSet(room, schedules));
  const after = sumBy(rooms, (room) => minutesOn(room, draft));
  return before > 0 ? estimateOf(1 - after / before, 'draft', season) : null;
}
