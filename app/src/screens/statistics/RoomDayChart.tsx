import { useNavigation } from '@react-navigation/native';
import type { Home, Room, RoomHistory } from '@roomtide/core/contract';
import { memo, type ReactNode } from 'react';
import { useLastDay } from '../../api/readings';
import { Card, QueryView, Section, Skeleton } from '../../components';
import { TimeChart } from '../../components/charts';
import { useWindowBands } from '../windows/useWindowBands';
import { activeBands, hasLine, pointsOf, targetBeside } from './chart-data';
import { NotEnoughData } from './NotEnoughData';

export function RoomDayChart({ home, room }: { home: Home; room: Room }): ReactNode {
  const navigation = useNavigation();
  const lastDay = useLastDay(home, room.id);
  const openStatistics = (): void => navigation.navigate('Statistics', { roomId: room.id });
  return (
    <Section title="Last 24 hours" action={{ label: 'Statistics', onPress: openStatistics }}>
      <Card>
        <QueryView query={lastDay} skeleton={<Skeleton height={175} />}>
          {(history) => <Chart history={history} home={home} />}
        </QueryView>
      </Card>
    </Section>
  );
}

/** Not redrawn while the dial above it turns. */
const Chart = memo(function Chart({ history, home }: { history: RoomHistory; home: Home }) {
  const windowBands = useWindowBands(home.id, history.roomId);
  if (!hasLine(history, 'temp')) return <NotEnoughData />;
  const room = { label: 'Room', points: pointsOf(history, 'temp') };
  return (
    <TimeChart
      label="The last 24 hours"
      zone={home.timezone}
      from={Date.parse(history.from)}
      to={Date.parse(history.to)}
      series={[room, targetBeside(room, pointsOf(history, 'target'), true)]}
      bands={[...activeBands(history), ...windowBands]}
    />
  );
});
