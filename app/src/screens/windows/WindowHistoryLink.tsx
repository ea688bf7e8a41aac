import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListRow } from '../../components';
import { NOTIFICATION_SIGNS } from '../notifications/signs';

/** A row for a `ListGroup`. */
export function WindowHistoryLink({ roomId }: { roomId: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      {...NOTIFICATION_SIGNS.windowOpen}
      title="Windows"
      subtitle="Past airings and automatic pause"
      onPress={() => navigation.navigate('WindowHistory', { roomId })}
    />
  );
}
