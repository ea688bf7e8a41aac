import type { Home } from '@roomtide/core/contract';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactNode } from 'react';
import { useLeaveHome } from '../../api/household';
import { useOnline } from '../../api/useOnline';
import { confirm, ListRow, toast } from '../../components';

export function LeaveHomeRow({ home }: { home: Home }): ReactNode {
  const online = useOnline();
  const leaving = useLeaveHome(home.id);

  async function leave(): Promise<void> {
    const confirmed = await confirm({
      icon: DoorOpen,
      title: `Leave ${home.name}?`,
      message: 'You lose its rooms and notifications. To come back you need a new invitation.',
      confirmLabel: 'Leave home',
      destructive: true,
    });
    if (confirmed) await toast.outcome(leaving.mutateAsync());
  }

  return (
    <ListRow
      icon={DoorOpen}
      tone="danger"
      title="Leave this home"
      disabled={!online || leaving.isPending}
      onPress={leave}
    />
  );
}
