import type { Home } from '@roomtide/core/contract';
import { BackHeader, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { withHome } from '../no-home/withHome';
import { StatisticsPanel } from './StatisticsPanel';

export const StatisticsScreen = withHome(function Statistics({
  home,
  route,
}: ScreenProps<'Statistics'> & { home: Home }) {
  return (
    <Screen header={<BackHeader eyebrow={home.name} title="Statistics" />}>
      <StatisticsPanel home={home} roomId={route.params?.roomId} />
    </Screen>
  );
});
