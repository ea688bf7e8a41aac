import type { Home, Room } from '@roomtide/core/contract';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ReactNode } from 'react';
import { useRoom } from '../../api/rooms';
import { BackHeader, EmptyState, QueryView, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { RoomFaults } from '../health/RoomFaults';
import { withHome } from '../no-home/withHome';
import { RoomSchedule } from '../schedules/RoomSchedule';
import { StationNotice } from '../station/StationNotice';
import { RoomDayChart } from '../statistics/RoomDayChart';
import { WarmOnTimeRow } from '../weather/WarmOnTimeRow';
import { AirRoomButton } from '../windows/AirRoomButton';
import { ThisAiring } from '../windows/ThisAiring';
import { WindowCard } from '../windows/WindowCard';
import { WindowHistoryLink } from '../windows/WindowHistoryLink';
import { RenameRoom } from './RenameRoom';
import { TargetPanel } from './TargetPanel';

function RoomDetail({ home, room }: { home: Home; room: Room }): ReactNode {
  return (
    <>
      <StationNotice home={home} />
      <RoomFaults home={home} room={room} />
      <WindowCard home={home} room={room} />
      <TargetPanel home={home} room={room}>
        <AirRoomButton home={home} room={room} />
      </TargetPanel>
      <ThisAiring home={home} room={room} />
      <RoomSchedule home={home} room={room} />
      <RoomDayChart home={home} room={room} />
      <WarmOnTimeRow home={home} room={room} />
      <WindowHistoryLink roomId={room.id} />
    </>
  );
}

export const RoomDetailScreen = withHome(function RoomDetailFrame({
  home,
  route,
}: ScreenProps<'RoomDetail'> & { home: Home }) {
  const query = useRoom(home.id, route.params.roomId);
  const rename = query.data && home.role === 'owner' && <RenameRoom room={query.data} />;
  return (
    <Screen header={<BackHeader title={query.data?.name ?? 'Room'} right={rename} />}>
      <QueryView query={query}>
        {(room) =>
          room ? (
            <RoomDetail key={room.id} home={home} room={room} />
          ) : (
            <EmptyState
              icon={DoorClosed}
              title="This room is no longer here"
              message={`Go back to see the rooms of ${home.name}.`}
            />
          )
        }
      </QueryView>
    </Screen>
  );
});
