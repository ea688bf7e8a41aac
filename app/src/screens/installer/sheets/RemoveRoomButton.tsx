import type { InstalledRoom } from '@roomtide/core/contract';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { request } from '../../../api/client';
import { useInstallerAction } from '../../../api/installer';
import { confirm } from '../../../components';
import { SaveButton } from './SaveButton';

export function RemoveRoomButton({
  homeId,
  room,
}: {
  homeId: string;
  room: InstalledRoom;
}): ReactNode {
  const removal = useInstallerAction(homeId, () =>
    request('removeRoom', { params: { id: room.id } }),
  );

  async function remove(): Promise<void> {
    const sure = await confirm({
      icon: Trash,
      title: `Remove ${room.name}?`,
      message: 'Its history is deleted for good.',
      confirmLabel: 'Remove with its history',
      destructive: true,
    });
    if (sure) removal.mutate();
  }

  return (
    <SaveButton
      action={removal}
      variant="outline"
      tone="danger"
      icon={Trash}
      label="Remove room"
      onPress={remove}
    />
  );
}
