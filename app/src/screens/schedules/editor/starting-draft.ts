import type { ScheduleDraft } from '@roomtide/core/contract';
import { SCHEDULE_TEMPLATES, unusedName } from '@roomtide/core/schedule';
import type { StackParams } from '../../../navigation/types';
import type { SchedulesAndRooms } from '../useSchedulesAndRooms';

/** What the editor opens on. Undefined where the schedule to edit or copy is gone. */
export function startingDraft(
  { scheduleId, copyOf, template = 'blank', roomId }: StackParams['ScheduleEditor'],
  { schedules, rooms }: SchedulesAndRooms,
): ScheduleDraft | undefined {
  if (scheduleId) return schedules.find(({ id }) => id === scheduleId);

  const source = copyOf
    ? schedules.find(({ id }) => id === copyOf)
    : { ...SCHEDULE_TEMPLATES[template], exceptions: [] };
  if (!source) return undefined;
  const room = rooms.find(({ id }) => id === roomId);
  const taken = schedules.map(({ name }) => name);
  return {
    ...source,
    name: unusedName(room?.name ?? source.name, taken),
    roomIds: room ? [room.id] : [],
  };
}
