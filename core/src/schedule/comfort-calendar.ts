import {
  blockMinutes,
  wholeBlocks,
  type DayBlock,
  type ScheduleBlock,
  type ScheduleFacts,
  type SystemMode,
} from '../contract';
import { MINUTES_PER_DAY, dayNumber, weekdayOfDayNumber } from '../time';
import { WEEKDAYS } from './defaults';
import { blockTemp } from './temperatures';

export interface Period {
  start: number;
  end: number;
}

export interface ComfortPeriod extends Period {
  temp: number;
}

/** A schedule with its exceptions, by day number. */
interface ComfortCalendar {
  /** A day's comfort in order, in minutes after midnight. */
  minutesOn(day: number): ComfortPeriod[];
  /** Tomorrow, unless the days before a later one (or Infinity) are as even as this one. */
  nextDayToLookAt(day: number): number;
}

type BlockPeriod = ComfortPeriod & Pick<DayBlock, 'level'>;

function around(span: BlockPeriod, hole: Period): BlockPeriod[] {
  return [
    { ...span, end: Math.min(span.end, hole.start) },
    { ...span, start: Math.max(span.start, hole.end) },
  ].filter(({ start, end }) => start < end);
}

/** Only at an exception's edge can last night's block meet the day's own, which then come first. */
function comfortOf(today: BlockPeriod[], yesterday: BlockPeriod[]): ComfortPeriod[] {
  const lastNight = yesterday
    .filter(({ end }) => end > MINUTES_PER_DAY)
    .map((span) => ({ ...span, start: 0, end: span.end - MINUTES_PER_DAY }));
  return lastNight
    .flatMap((night) =>
      today.reduce((rest, own) => rest.flatMap((span) => around(span, own)), [night]),
    )
    .concat(today)
    .filter(({ level }) => level === 'comfort')
    .map(({ start, end, temp }) => ({ start, end: Math.min(end, MINUTES_PER_DAY), temp }))
    .sort((a, b) => a.start - b.start);
}

/** What a day is at throughout: a comfort temperature or eco. Undefined where it changes. */
function evenAt(day: ComfortPeriod[]): number | 'eco' | undefined {
  const [first] = day;
  if (!first) return 'eco';
  const minutes = day.reduce(
    (sum, { start, end, temp }) => sum + (temp === first.temp ? end - start : 0),
    0,
  );
  return minutes === MINUTES_PER_DAY ? first.temp : undefined;
}

export function comfortCalendar(schedule: ScheduleFacts, season: SystemMode): ComfortCalendar {
  const spansOn = (blocks: (DayBlock & { weekday?: number })[], weekday: number): BlockPeriod[] =>
    blocks
      .filter((block) => (block.weekday ?? weekday) === weekday)
      .map((block) => {
        const { start, end } = blockMinutes(block);
        return { start, end, level: block.level, temp: blockTemp(schedule, season, block) };
      });
  // Most questions are about today, so each weekday is worked out when it is first asked for.
  const week: ComfortPeriod[][] = [];
  const usual = (weekday: number): ComfortPeriod[] =>
    (week[weekday] ??= comfortOf(spansOn(schedule.blocks, weekday), []));
  function weekIsEven(weekday: number): boolean {
    const level = evenAt(usual(weekday));
    return level !== undefined && WEEKDAYS.every((other) => evenAt(usual(other)) === level);
  }

  const exceptions = schedule.exceptions.map(({ from, to, blocks }) => ({
    first: dayNumber(from),
    last: dayNumber(to),
    blocks,
  }));
  const exceptionOn = (day: number): (typeof exceptions)[number] | undefined =>
    exceptions.find(({ first, last }) => first <= day && day <= last);
  const isUsual = (day: number): boolean => !exceptionOn(day) && !exceptionOn(day - 1);
  let whole: ScheduleBlock[] | undefined;
  // An overnight block belongs to the day on which it starts.
  const startingOn = (day: number): BlockPeriod[] =>
    spansOn(
      exceptionOn(day)?.blocks ?? (whole ??= wholeBlocks(schedule.blocks)),
      weekdayOfDayNumber(day),
    );

  return {
    minutesOn: (day) =>
      isUsual(day)
        ? usual(weekdayOfDayNumber(day))
        : comfortOf(startingOn(day), startingOn(day - 1)),
    nextDayToLookAt: (day) =>
      weekIsEven(weekdayOfDayNumber(day)) && isUsual(day)
        ? Math.min(...exceptions.map(({ first }) => first).filter((first) => first > day))
        : day + 1,
  };
}
