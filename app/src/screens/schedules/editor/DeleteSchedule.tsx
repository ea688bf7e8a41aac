import type { Schedule } from '@roomtide/core/contract';
import { deletionObstacle } from '@roomtide/core/schedule';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { useDeleteSchedule } from '../../../api/schedules';
import { useOnline } from '../../../api/useOnline';
import { Button, Stack, Text, confirm, toast } from '../../../components';

interface DeleteScheduleProps {
  schedule: Schedule;
  schedules: Schedule[];
  today: string;
  remove: ReturnType<typeof useDeleteSchedule>;
}

export function DeleteSchedule({
  schedule,
  schedules,
  today,
  remove,
}: DeleteScheduleProps): ReactNode {
  const online = useOnline();
  const obstacle = deletionObstacle(schedule, schedules, today);

  async function askAndDelete(): Promise<void> {
    const confirmed = await confirm({
      title: `Delete ${schedule.name}?`,
      message: 'This cannot be undone.',
      confirmLabel: 'Delete for good',
      icon: Trash,
      destructive: true,
    });
    if (!confirmed) return;
    await toast.outcome(remove.mutateAsync(schedule.id), 'Schedule deleted');
  }

  return (
    <Stack gap="xs">
      <Button
        label="Delete schedule"
        icon={Trash}
        variant="outline"
        tone="danger"
        disabled={!online || obstacle !== null}
        loading={remove.isPending}
        onPress={askAndDelete}
      />
      {obstacle && (
        <Text variant="caption" tone="muted" align="center">
          {obstacle}
        </Text>
      )}
    </Stack>
  );
}
