import { scheduleDraftSchema, type Schedule, type Suggestion } from '../contract';
import { sortBlocks } from '../schedule';

const PARTS = ['comfortHeat', 'ecoHeat', 'comfortCool', 'ecoCool', 'blocks'] as const;
type Part = (typeof PARTS)[number];

function valueOf(schedule: Schedule, part: Part): number | string {
  if (part !== 'blocks') return schedule[part];
  return sortBlocks(schedule.blocks)
    .map(({ weekday, start, end, level }) => weekday + start + end + level)
    .join();
}

/**
 * The schedule with only the suggestion's parts put back, so later edits to other parts survive.
 * Null if that would overwrite a later edit, or leave eco using more energy than comfort.
 */
export function undoneSchedule(
  { schedule: change }: Pick<Suggestion, 'schedule'>,
  schedules: Schedule[],
): Schedule | null {
  const current = schedules.find(({ id }) => id === change?.before.id);
  if (!change || !current) return null;
  const { before, after } = change;
  const changed = PARTS.filter((part) => valueOf(before, part) !== valueOf(after, part));
  if (changed.some((part) => valueOf(current, part) !== valueOf(after, part))) return null;
  const undone = changed.reduce(
    (schedule, part) => ({ ...schedule, [part]: before[part] }),
    current,
  );
  return scheduleDraftSchema.safeParse(undone).success ? undone : null;
}
