import type { Insights } from '@roomtide/core/contract';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactNode } from 'react';
import { ListGroup, ListRow, Section, Text } from '../../../components';
import { formatPercent, formatTemp } from '../../../format';
import { PERIOD_NAMES } from './period-names';

function describeChange(percent: number): string {
  if (percent === 0) return 'The same';
  return `${formatPercent(Math.abs(percent))} ${percent < 0 ? 'less' : 'more'}`;
}

function Part({ percent }: { percent: number }): ReactNode {
  return (
    <Text variant="value" tone={percent === 0 ? 'muted' : 'text'}>
      {describeChange(percent)}
    </Text>
  );
}

export function PeriodChangeSection({ insights }: { insights: Insights }): ReactNode {
  const { change, period } = insights;
  if (!change?.hoursBefore) return null;
  const { outdoorChange, hoursBefore } = change;
  const percentOf = (hours: number): number => Math.round((100 * hours) / hoursBefore);
  const total = percentOf(change.totalHours);
  const [weather, settings] = [percentOf(change.weatherHours), percentOf(change.settingsHours)];
  return (
    <Section title="Weather or settings?">
      <ListGroup>
        <ListRow
          title={`${describeChange(total)} energy`}
          subtitle={`Against the ${PERIOD_NAMES[period]} before, all rooms together`}
        />
        <ListRow
          icon={Thermometer}
          title="Weather"
          subtitle={`${formatTemp(Math.abs(outdoorChange))} ${outdoorChange < 0 ? 'colder' : 'warmer'} outside`}
          right={<Part percent={weather} />}
        />
        <ListRow
          icon={SlidersHorizontal}
          title="Your settings"
          subtitle="Schedules, holds and modes"
          right={<Part percent={settings} />}
        />
        <ListRow
          icon={Sun}
          title="Everything else"
          subtitle="Airing, cooking and visitors"
          right={<Part percent={total - weather - settings} />}
        />
      </ListGroup>
    </Section>
  );
}
