import { ON_TARGET_DEGREES, SCHEDULE_STEP_MINUTES, type ScheduleBlock } from '../../contract';
import { levelTemp } from '../../schedule';
import { simulateRoom, settledState } from '../../thermal';
import { MINUTE, minutesOf, timeOf } from '../../time';
import { energySign } from '../demand';
import type { LearnedRoom } from '../learned-room';
import { meanOfKnown } from '../numbers';
import { READING_MINUTES } from '../room-day';
import type { Idea, ScheduleInUse } from './idea';

const CUT_MINUTES = { least: 30, most: 90 };
const LONGEST_COAST_MINUTES = 180;

/** How long the room stays on target after it is switched off, on the season's harsher days. */
function coastMinutesOf({ model, weather }: LearnedRoom, temp: number): number {
  const outdoor = meanOfKnown(weather.at(model.systemMode === 'heating' ? 0 : -1) ?? []) ?? temp;
  const sign = energySign(model.systemMode);
  const { temps } = simulateRoom(model, {
    from: 0,
    to: LONGEST_COAST_MINUTES * MINUTE,
    timeline: [{ at: 0, target: null }],
    outdoor: [{ at: 0, tempC: outdoor }],
    start: settledState(model, { at: 0, temp, outdoor }),
  });
  const steps = temps.findIndex((later) => sign * (temp - later) > ON_TARGET_DEGREES);
  return steps < 0 ? LONGEST_COAST_MINUTES : (steps - 1) * READING_MINUTES;
}

function endsComfort({ weekday, end, level }: ScheduleBlock, blocks: ScheduleBlock[]): boolean {
  const [nextDay, nextStart] = end === '24:00' ? [(weekday + 1) % 7, '00:00'] : [weekday, end];
  const next = blocks.find((block) => block.weekday === nextDay && block.start === nextStart);
  return level === 'comfort' && next?.level !== 'comfort';
}

export function endEarlier({ schedule, rooms, season }: ScheduleInUse): Idea | null {
  const comfort = levelTemp(schedule, season, 'comfort');
  const coastMinutes = Math.min(...rooms.map((room) => coastMinutesOf(room, comfort)));
  const minutes = Math.min(CUT_MINUTES.most, coastMinutes - (coastMinutes % SCHEDULE_STEP_MINUTES));
  if (minutes < CUT_MINUTES.least) return null;

  const blocks = schedule.blocks.map((block) => {
    // A short block has not warmed the walls enough to coast on them.
    const isLong = minutesOf(block.end) - minutesOf(block.start) >= 3 * minutes;
    return isLong && endsComfort(block, schedule.blocks)
      ? { ...block, end: timeOf(minutesOf(block.end) - minutes) }
      : block;
  });
  return { advice: { kind: 'endEarlier', minutes, coastMinutes }, after: { ...schedule, blocks } };
}
