import {
  weekdayName,
  type DayBlock,
  type Room,
  type Schedule,
  type SystemMode,
} from '@roomtide/core/contract';
import { blockTemp, levelTemp } from '@roomtide/core/schedule';
import { formatList, formatNames, formatTempShort } from '../../format';

export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

export const WEEKDAY_CHIPS = MONDAY_FIRST.map((value) => ({
  value,
  label: weekdayName(value).slice(0, 3),
  spokenLabel: weekdayName(value),
}));

export function formatSpan({ start, end }: Pick<DayBlock, 'start' | 'end'>): string {
  return `${start} – ${end}`;
}

/** A day's bar, for screen readers. */
export function describeDay(blocks: readonly DayBlock[]): string {
  const parts = blocks.map(({ level, start, end }) => `${level} ${start} to ${end}`);
  return formatList(parts) || 'eco all day';
}

/** "21° from 06:00 to 22:00, otherwise 17°". Null unless all days are alike. */
export function describeEveryDay(schedule: Schedule, season: SystemMode): string | null {
  const [day, otherDay] = new Set(
    MONDAY_FIRST.map((weekday) =>
      formatList(
        schedule.blocks
          .filter((block) => block.weekday === weekday)
          .map(
            (block) =>
              `${formatTempShort(blockTemp(schedule, season, block))} from ${block.start} to ${block.end}`,
          ),
      ),
    ),
  );
  if (!day || otherDay !== undefined) return null;
  return `${day}, otherwise ${formatTempShort(levelTemp(schedule, season, 'eco'))}`;
}

export function describeUse(roomIds: readonly string[], rooms: readonly Room[]): string {
  const names = rooms.filter(({ id }) => roomIds.includes(id)).map(({ name }) => name);
  return names.length > 0 ? `Used by ${formatNames(names)}` : 'Not used by any room';
}
