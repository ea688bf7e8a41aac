import type { Home } from '@roomtide/core/contract';
import { useState } from 'react';
import { Chips, Screen, TabHeader } from '../../components';
import { withHome } from '../no-home/withHome';
import { StatisticsPanel } from '../statistics/StatisticsPanel';
import { SavingsPanel } from './SavingsPanel';

const PANELS = [
  { value: 'savings', label: 'Savings' },
  { value: 'statistics', label: 'Statistics' },
] as const;

export const InsightsScreen = withHome(function Insights({ home }: { home: Home }) {
  const [panel, setPanel] = useState<(typeof PANELS)[number]['value']>('savings');
  return (
    <Screen header={<TabHeader eyebrow={home.name} title="Insights" />}>
      <Chips label="Insights" options={PANELS} value={panel} onChange={setPanel} />
      {panel === 'savings' ? <SavingsPanel home={home} /> : <StatisticsPanel home={home} />}
    </Screen>
  );
});
