import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListGroup, ListRow } from '../../components';
import { NOTIFICATION_SIGNS } from '../notifications/signs';

export function WindowHistoryLink({ roomId }: { roomId: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        {...NOTIFICATION_SIGNS.windowOpen}
        title="Windows"
        subtitle="Past airings and detection"
        onPress={() => navigation.navigate('WindowHistory', { roomId })}
      />
    </ListGroup>
  );
}
