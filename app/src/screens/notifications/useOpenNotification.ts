import type { Notification } from '@roomtide/core/contract';
import { useCallback } from 'react';
import { useHomes } from '../../api/homes';
import { useMarkRead } from '../../api/notifications';
import { useCurrentHome } from '../../api/useCurrentHome';
import { useOnline } from '../../api/useOnline';
import { toast } from '../../components';
import { goHome, goToSavings, navigationRef } from '../../navigation/navigation-ref';
import { selectHome } from '../../store/preferences';
import { KINDS } from './signs';

export function leadsSomewhere({ roomId, type }: Notification): boolean {
  return roomId !== null || KINDS[type].shownOn !== undefined;
}

function showsScreenOfHome(): boolean {
  const names = navigationRef.getRootState()?.routes.map(({ name }) => name) ?? [];
  return names.some((name) => name !== 'Tabs' && name !== 'Notifications');
}

/** Marks a notification as read and shows its room or its home, switching homes if need be. */
export function useOpenNotification(): (notification: Notification) => void {
  const { data: homes } = useHomes();
  const currentId = useCurrentHome()?.id;
  const online = useOnline();
  const { mutate: markRead } = useMarkRead();

  return useCallback(
    (notification) => {
      const { id, read, homeId, roomId } = notification;
      if (!read && online) markRead({ id }, { onError: toast.failure });
      if (!leadsSomewhere(notification)) return;
      if (!homeId || !homes?.some((home) => home.id === homeId)) {
        return toast.error('You no longer belong to that home');
      }
      if (homeId !== currentId) {
        if (showsScreenOfHome()) goHome();
        // A screen with unsaved edits stays, and asks; switching homes under it would lose them.
        if (showsScreenOfHome()) return;
        selectHome(homeId);
      }
      const { shownOn } = KINDS[notification.type];
      if (roomId) navigationRef.navigate('RoomDetail', { roomId });
      else if (shownOn === 'support') navigationRef.navigate('RemoteSupport');
      else if (shownOn === 'insights') goToSavings();
      else if (shownOn === 'health') navigationRef.navigate('Health');
      else goHome();
    },
    [currentId, homes, markRead, online],
  );
}
