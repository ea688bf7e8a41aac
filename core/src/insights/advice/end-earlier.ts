import { quantile } from 'simple-statistics';
import { ON_TARGET_DEGREES, SCHEDULE_STEP_MINUTES, type ScheduleBlock } from '../../contract';
import { blockMinutes, storedBlocks, wholeBlocks } from '../../contract';
import { placedAround, sortBlocks } from '../../schedule';
import { MINUTES_PER_DAY, timeOf } from '../../time';
import { degreesAsked } from '../heat-balance';
import type { LearnedRoom } from '../study';
import type { Idea, ScheduleInUse } from './idea';

const CUT_MINUTES = { least: 30, most: 90 };
const COAST_MINUTES = { step: 5, most: 180 };
const HARSHER_DAYS = 5 / 6;

/** How long the room stays on target after it is switched off, on the season's harsher days. */
function coastMinutesOf({ balance, response, hours }: LearnedRoom, days: number[]): number {
  const { quick, emitterHours, storeHours } = response;
  const held = quantile(
    days.map((day) => degreesAsked(balance, hours, day) || 0),
    HARSHER_DAYS,
  );
  const fallAfter = (minutes: number): number => {
    const faded = 1 - Math.exp(-minutes / 60 / emitterHours);
    return held * (quick * faded + (minutes / 60 - emitterHours * faded) / storeHours);
  };
  let minutes = COAST_MINUTES.most;
  while (fallAfter(minutes) > ON_TARGET_DEGREES) minutes -= COAST_MINUTES.step;
  return minutes;
}

function shortened(block: ScheduleBlock, week: ScheduleBlock[], minutes: number): ScheduleBlock {
  const { start, end } = blockMinutes(block);
  const next = placedAround(week, block.weekday).find((other) => other.start === end);
  // A short block has not warmed the walls enough to coast on them.
  const isLong = end - start >= 3 * minutes;
  if (!isLong || block.level !== 'comfort' || next?.block.level === 'comfort') return block;
  return { ...block, end: timeOf((end - minutes) % MINUTES_PER_DAY || MINUTES_PER_DAY) };
}

export function endEarlier({ schedule, rooms, study }: ScheduleInUse): Idea | null {
  const coastMinutes = Math.min(...rooms.map((room) => coastMinutesOf(room, study.activeDays)));
  const minutes = Math.min(CUT_MINUTES.most, coastMinutes - (coastMinutes % SCHEDULE_STEP_MINUTES));
  if (minutes < CUT_MINUTES.least) return null;

  const week = wholeBlocks(schedule.blocks);
  const blocks = sortBlocks(storedBlocks(week.map((block) => shortened(block, week, minutes))));
  return { advice: { kind: 'endEarlier', minutes, coastMinutes }, after: { ...schedule, blocks } };
}
