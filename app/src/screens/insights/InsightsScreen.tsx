import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { Home } from '@roomtide/core/contract';
import { Chips, Screen, TabHeader } from '../../components';
import type { TabParams } from '../../navigation/types';
import { CostsPanel } from '../costs/CostsPanel';
import { withHome } from '../no-home/withHome';
import { StatisticsPanel } from '../statistics/StatisticsPanel';
import { SavingsPanel } from './SavingsPanel';

const PANELS = [
  { value: 'savings', label: 'Savings', Panel: SavingsPanel },
  { value: 'costs', label: 'Costs', Panel: CostsPanel },
  { value: 'statistics', label: 'Statistics', Panel: StatisticsPanel },
] as const;

export const InsightsScreen = withHome(function Insights({
  home,
  route,
  navigation,
}: BottomTabScreenProps<TabParams, 'Insights'> & { home: Home }) {
  const { value, Panel } = PANELS.find((one) => one.value === route.params?.panel) ?? PANELS[0];
  return (
    <Screen header={<TabHeader eyebrow={home.name} title="Insights" />}>
      <Chips
        label="Insights"
        options={PANELS}
        value={value}
        onChange={(panel) => navigation.setParams({ panel })}
      />
      <Panel home={home} />
    </Screen>
  );
});
