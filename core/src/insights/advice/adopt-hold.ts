import { median } from 'simple-statistics';
import {
  LIMITS,
  SCHEDULE_STEP_MINUTES,
  blockProblems,
  wholeBlocks,
  type ScheduleBlock,
  type WeeklyHold,
} from '../../contract';
import { energySign, WEEKDAYS, clampTarget, levelTemp } from '../../schedule';
import { timeOf, weekdayOf } from '../../time';
import { daysBefore, within } from '../history';
import { sumBy } from '../numbers';
import type { HeldSpan, RoomDay } from '../room-day';
import { scheduledWeek, slotOf } from '../target-series';
import type { LearnedRoom } from '../study';
import type { Idea, ScheduleInUse } from './idea';

const WEEKS = { watched: 4, needed: 3 };
const ALIKE = { minutes: 60, degrees: 1.5 };
const MIN_HOLD_MINUTES = 45;

function isAlike(one: HeldSpan, other: HeldSpan): boolean {
  return (
    Math.abs(one.start - other.start) <= ALIKE.minutes &&
    Math.abs(one.temp - other.temp) <= ALIKE.degrees
  );
}

/** The usual form of each hold that comes back on these days, which share a weekday. */
function repeatedHolds(days: RoomDay[]): (HeldSpan & { weeks: number })[] {
  const taken = new Set<HeldSpan>();
  return days
    .flatMap(({ holds }) => holds)
    .flatMap((hold) => {
      const repeats = days.flatMap(
        ({ holds }) => holds.find((other) => !taken.has(other) && isAlike(hold, other)) ?? [],
      );
      if (repeats.length < WEEKS.needed) return [];
      for (const repeat of repeats) taken.add(repeat);
      const usual = (field: keyof HeldSpan, step: number): number =>
        Math.round(median(repeats.map((repeat) => repeat[field])) / step) * step;
      return {
        start: usual('start', SCHEDULE_STEP_MINUTES),
        end: usual('end', SCHEDULE_STEP_MINUTES),
        temp: usual('temp', LIMITS.targetStep),
        weeks: repeats.length,
      };
    })
    .filter(({ start, end }) => end - start >= MIN_HOLD_MINUTES);
}

/** Lays a block over the week. Comfort joins the plain comfort that it touches; eco needs no block. */
function painted(blocks: ScheduleBlock[], paint: ScheduleBlock): ScheduleBlock[] {
  const { weekday, level } = paint;
  let { start, end } = paint;
  const rest = blocks.flatMap((block) => {
    if (block.weekday !== weekday || block.end < paint.start || block.start > paint.end)
      return block;
    const isPlain = block.comfortHeat === undefined && block.comfortCool === undefined;
    if (level === 'comfort' && block.level === 'comfort' && isPlain) {
      if (block.start < start) start = block.start;
      if (block.end > end) end = block.end;
      return [];
    }
    const sides = [
      { ...block, end: paint.start },
      { ...block, start: paint.end },
    ];
    return sides.filter((side) => side.start < side.end);
  });
  return level === 'comfort' ? [...rest, { weekday, start, end, level }] : rest;
}

export function adoptHold({ schedule, study }: ScheduleInUse, learned: LearnedRoom): Idea | null {
  const { season, today } = study;
  const { room } = learned;
  const sign = energySign(season);
  const watched = within(room.days, daysBefore(today, 7 * WEEKS.watched)).filter(
    (day) => day.season === season && day.holds.length > 0,
  );
  const week = scheduledWeek(room, schedule, season);
  const comfort = clampTarget(levelTemp(schedule, season, 'comfort'), room.limits[season]);
  const eco = clampTarget(levelTemp(schedule, season, 'eco'), room.limits[season]);

  const holds = WEEKDAYS.flatMap((weekday) =>
    repeatedHolds(watched.filter(({ date }) => weekdayOf(date) === weekday)).map(
      ({ start, end, temp, weeks }): WeeklyHold => {
        const level = Math.abs(temp - comfort) <= Math.abs(temp - eco) ? 'comfort' : 'eco';
        return { weekday, start: timeOf(start), end: timeOf(end), temp, level, weeks };
      },
    ),
  ).filter(({ weekday, start, end, level }) =>
    week.targets
      .subarray(slotOf(weekday, start), slotOf(weekday, end))
      .some((target) => target !== sign * { comfort, eco }[level]),
  );
  const blocks = holds.reduce(painted, schedule.blocks);
  if (holds.length === 0 || blockProblems(wholeBlocks(blocks)).length > 0) return null;

  const held = { ...week, targets: week.targets.slice() };
  for (const { weekday, start, end, temp } of holds) {
    held.targets.fill(sign * temp, slotOf(weekday, start), slotOf(weekday, end));
  }
  const share = sumBy(holds, ({ weeks }) => weeks) / holds.length / WEEKS.watched;
  return {
    advice: { kind: 'adoptHold', roomId: room.id, holds },
    after: { ...schedule, blocks },
    replaced: { room: learned, week: held, share },
  };
}
