import type { Home } from '@roomtide/core/contract';
import { useRoom } from '../../api/rooms';
import { BackHeader, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { withHome } from '../no-home/withHome';
import { StationNotice } from '../station/StationNotice';
import { ComingDays } from './ComingDays';

export const ComingUpScreen = withHome(function ComingUp({
  home,
  route,
}: ScreenProps<'ComingUp'> & { home: Home }) {
  const { roomId } = route.params;
  const room = useRoom(home.id, roomId).data;
  return (
    <Screen header={<BackHeader eyebrow={room?.name} title="Coming up" />}>
      <StationNotice home={home} />
      <ComingDays home={home} roomId={roomId} />
    </Screen>
  );
});
