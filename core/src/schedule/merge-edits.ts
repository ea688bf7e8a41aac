import type { ScheduleBlock, ScheduleDraft, ScheduleException } from '../contract';
import { WEEKDAYS } from './defaults';
import { blocksOn } from './editing';

const VALUES = ['name', 'comfortHeat', 'ecoHeat', 'comfortCool', 'ecoCool'] as const;

function dayKey(blocks: ScheduleBlock[]): string {
  return blocks
    .map(({ start, end, level, comfortHeat, comfortCool }) => [
      start,
      end,
      level,
      comfortHeat,
      comfortCool,
    ])
    .join();
}

function exceptionKey({ from, to, weekday, scheduleId, name }: ScheduleException): string {
  return [from, to, weekday, scheduleId, name].join();
}

/** `newer` without what the edit took out of a list, and with what it put in. */
function mergeList<Item>(
  [before, after, newer]: [Item[], Item[], Item[]],
  keyOf: (item: Item) => string,
): Item[] {
  const isIn = (list: Item[], item: Item): boolean =>
    list.some((one) => keyOf(one) === keyOf(item));
  return [
    ...newer.filter((item) => isIn(after, item) || !isIn(before, item)),
    ...after.filter((item) => !isIn(before, item) && !isIn(newer, item)),
  ];
}

/**
 * Makes the edit from `before` to `after` again on a newer version. Each value, day, exception and
 * room is a part of its own, and parts that the edit left alone stay the newer one's. All three
 * have whole blocks.
 */
export function mergeEdits<Draft extends ScheduleDraft>(
  newer: Draft,
  { before, after }: { before: ScheduleDraft; after: ScheduleDraft },
): Draft {
  const exceptions = mergeList(
    [before.exceptions, after.exceptions, newer.exceptions],
    exceptionKey,
  );
  return VALUES.filter((value) => after[value] !== before[value]).reduce(
    (merged, value) => ({ ...merged, [value]: after[value] }),
    {
      ...newer,
      blocks: WEEKDAYS.flatMap((weekday) => {
        const edited = blocksOn(after.blocks, weekday);
        const untouched = dayKey(edited) === dayKey(blocksOn(before.blocks, weekday));
        return untouched ? blocksOn(newer.blocks, weekday) : edited;
      }),
      // Where both have one for the same dates, the edit's comes last and stays.
      exceptions: exceptions
        .filter(
          ({ from, to }, index) =>
            !exceptions.slice(index + 1).some((later) => later.from <= to && from <= later.to),
        )
        .sort((a, b) => (a.from < b.from ? -1 : 1)),
      roomIds: mergeList([before.roomIds, after.roomIds, newer.roomIds], String),
    },
  );
}
