import type { Home } from '@roomtide/core/contract';
import { useQueryClient } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { useFaults } from '../../api/faults';
import { useRooms } from '../../api/rooms';
import { useCurrentHome } from '../../api/useCurrentHome';
import { BrandHeader, QueryView, Screen } from '../../components';
import { PresenceNotices } from '../geofence/PresenceNotices';
import { AttentionLine } from '../health/AttentionLine';
import { ReceivedInvitations } from '../invitations/ReceivedInvitations';
import { ModePanel } from '../modes/ModePanel';
import { NoHomeState } from '../no-home/NoHomeScreen';
import { NotificationBell } from '../notifications/NotificationBell';
import { StationNotice } from '../station/StationNotice';
import { WeatherCard } from '../weather/WeatherCard';
import { HomeSwitcher } from './HomeSwitcher';
import { RoomGrid } from './RoomGrid';

/** With no rooms to show, one message and one retry stand for all of Home's parts. */
function UnlessUnreachable({ home, children }: PropsWithChildren<{ home: Home }>): ReactNode {
  const rooms = useRooms(home.id);
  const unreachable = !rooms.data && (rooms.isError || rooms.isPaused);
  return unreachable ? <QueryView query={rooms}>{() => children}</QueryView> : children;
}

function Attention({ home }: { home: Home }): ReactNode {
  return <AttentionLine faults={useFaults(home.id).data} />;
}

function Overview({ home }: { home: Home }): ReactNode {
  return (
    <>
      <StationNotice home={home} />
      <UnlessUnreachable home={home}>
        <Attention home={home} />
        <ModePanel home={home} />
        {home.geofenceEnabled && <PresenceNotices home={home} />}
        <WeatherCard home={home} />
        <RoomGrid home={home} />
      </UnlessUnreachable>
    </>
  );
}

export function HomeScreen(): ReactNode {
  const home = useCurrentHome();
  const client = useQueryClient();
  return (
    <Screen
      header={
        <BrandHeader right={<NotificationBell />}>
          {home && <HomeSwitcher home={home} />}
        </BrandHeader>
      }
      onRefresh={() => client.invalidateQueries()}
    >
      <ReceivedInvitations />
      {home ? <Overview key={home.id} home={home} /> : <NoHomeState />}
    </Screen>
  );
}
