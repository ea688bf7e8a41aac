import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useUnreadCount } from '../../api/notifications';
import { IconButton } from '../../components';

export function NotificationBell(): ReactNode {
  const navigation = useNavigation();
  const unread = useUnreadCount();
  return (
    <IconButton
      icon={Bell}
      label={unread > 0 ? `Notifications, ${unread} unread` : 'Notifications'}
      count={unread}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
