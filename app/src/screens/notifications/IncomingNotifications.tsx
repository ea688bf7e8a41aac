import type { Notification } from '@roomtide/core/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useHomes } from '../../api/homes';
import { cacheNotification, refreshInbox } from '../../api/notifications';
import { useCurrentHome } from '../../api/useCurrentHome';
import { toast } from '../../components';
import { navigationRef } from '../../navigation/navigation-ref';
import { useAppEvent } from '../../realtime/useAppEvent';
import { useServices } from '../../services';
import { KINDS, notificationSign } from './signs';
import { leadsSomewhere, useOpenNotification } from './useOpenNotification';

function isOnScreen({ type, roomId }: Notification): boolean {
  const { name, params = {} } = navigationRef.getCurrentRoute() ?? {};
  const inItsRoom = name === 'RoomDetail' && 'roomId' in params && params.roomId === roomId;
  const { shownOn } = KINDS[type];
  return name === 'Notifications' || (inItsRoom && (shownOn === 'room' || shownOn === 'health'));
}

/** Keeps the inbox and the bell current, and shows what the push gateway delivers as a banner. */
export function IncomingNotifications(): null {
  const { push } = useServices();
  const client = useQueryClient();
  const { data: homes } = useHomes();
  const currentId = useCurrentHome()?.id;
  const open = useOpenNotification();

  useAppEvent('notification.new', ({ notification }) => cacheNotification(client, notification));
  useAppEvent('inbox.changed', () => refreshInbox(client));

  const showBanner = useEffectEvent((notification: Notification) => {
    if (!navigationRef.isReady() || isOnScreen(notification)) return;
    const { type, title, body, homeId } = notification;
    const otherHome = homes?.find(({ id }) => id === homeId && id !== currentId);
    const onPress = (): void =>
      leadsSomewhere(notification) ? open(notification) : navigationRef.navigate('Notifications');
    toast.show({
      ...notificationSign(type),
      title,
      message: otherHome ? `${otherHome.name}: ${body}` : body,
      action: { label: 'View', onPress },
    });
  });
  useEffect(() => push.onMessage((notification) => showBanner(notification)), [push]);

  return null;
}
