import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListGroup, ListRow } from '../../components';
import { notificationSign } from '../notifications/signs';

export function WindowHistoryLink({ roomId }: { roomId: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        {...notificationSign('windowOpen')}
        title="Windows"
        subtitle="Past airings and detection"
        onPress={() => navigation.navigate('WindowHistory', { roomId })}
      />
    </ListGroup>
  );
}
