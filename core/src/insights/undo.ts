import { scheduleDraftSchema, storedBlocks, wholeBlocks } from '../contract';
import type { Schedule, Suggestion } from '../contract';
import { asksMore, levelTemp, mergeEdits, sortBlocks } from '../schedule';

type Applied = Pick<Suggestion, 'schedule' | 'advice' | 'season'>;

const whole = (schedule: Schedule): Schedule => ({
  ...schedule,
  blocks: wholeBlocks(schedule.blocks),
});

/** Only the values and days in which `from` and `to` differ are touched. */
function edited(current: Schedule, from: Schedule, to: Schedule): Schedule {
  const merged = mergeEdits(whole(current), { before: whole(from), after: whole(to) });
  return { ...merged, blocks: sortBlocks(storedBlocks(merged.blocks)) };
}

function contentOf({ comfortHeat, ecoHeat, comfortCool, ecoCool, blocks }: Schedule): string {
  const days = sortBlocks(blocks).map((block) => [
    block.weekday + block.start + block.end + block.level,
    block.comfortHeat,
    block.comfortCool,
  ]);
  return [comfortHeat, ecoHeat, comfortCool, ecoCool, days].join();
}

function hasEdit(current: Schedule, from: Schedule, to: Schedule): boolean {
  return contentOf(edited(current, from, to)) === contentOf(current);
}

/**
 * The schedule with only the suggestion's parts put back, so later edits to other parts survive.
 * Null if that would overwrite a later edit, or leave a schedule that cannot be saved.
 */
export function undoneSchedule({ schedule }: Applied, schedules: Schedule[]): Schedule | null {
  const current = schedules.find(({ id }) => id === schedule?.before.id);
  if (!schedule || !current || !hasEdit(current, schedule.before, schedule.after)) return null;
  const undone = edited(current, schedule.after, schedule.before);
  return scheduleDraftSchema.safeParse(undone).success ? undone : null;
}

/** Whether someone has put back by hand what the suggestion changed, or gone further the other way. */
export function wasSetBack({ schedule, advice, season }: Applied, schedules: Schedule[]): boolean {
  const current = schedules.find(({ id }) => id === schedule?.before.id);
  if (!schedule || !current) return false;
  if (!('from' in advice)) return hasEdit(current, schedule.after, schedule.before);
  const level = advice.kind === 'deepenEco' ? 'eco' : 'comfort';
  return !asksMore(season, advice.from, levelTemp(current, season, level));
}
