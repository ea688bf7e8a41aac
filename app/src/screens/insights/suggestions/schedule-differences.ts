import { weekdayName, wholeBlocks, type Schedule, type SystemMode } from '@roomtide/core/contract';
import { COMFORT_FIELD, blocksOn, levelTemp } from '@roomtide/core/schedule';
import { capitalise, formatList, formatTemp, formatTempShort } from '../../../format';
import { MONDAY_FIRST, formatSpan } from '../../schedules/wording';

export interface ScheduleChange {
  before: Schedule;
  after: Schedule;
}

interface Difference {
  what: string;
  from: string;
  to: string;
}

function comfortTimes({ blocks }: Schedule, weekday: number, season: SystemMode): string {
  const times = blocksOn(wholeBlocks(blocks), weekday)
    .filter(({ level }) => level === 'comfort')
    .map((block) => {
      const own = block[COMFORT_FIELD[season]];
      return formatSpan(block) + (own === undefined ? '' : ` at ${formatTempShort(own)}`);
    });
  return times.join(', ') || 'Eco all day';
}

function nameDays(weekdays: number[]): string {
  if (weekdays.length === 7) return 'Every day';
  return weekdays.join('') === '12345' ? 'Monday to Friday' : formatList(weekdays.map(weekdayName));
}

/** Everything that a change alters, with days that change alike on one line. */
export function differencesOf({ before, after }: ScheduleChange, season: SystemMode): Difference[] {
  const temperatures = (['comfort', 'eco'] as const).map((level) => ({
    what: capitalise(level),
    from: formatTemp(levelTemp(before, season, level)),
    to: formatTemp(levelTemp(after, season, level)),
  }));
  const days: (Omit<Difference, 'what'> & { weekdays: number[] })[] = [];
  for (const weekday of MONDAY_FIRST) {
    const [from, to] = [
      comfortTimes(before, weekday, season),
      comfortTimes(after, weekday, season),
    ];
    const alike = days.find((other) => other.from === from && other.to === to);
    if (alike) alike.weekdays.push(weekday);
    else days.push({ from, to, weekdays: [weekday] });
  }
  const times = days.map(({ weekdays, ...change }) => ({ ...change, what: nameDays(weekdays) }));
  return [...temperatures, ...times].filter(({ from, to }) => from !== to);
}
