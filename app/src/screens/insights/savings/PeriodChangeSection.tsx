import type { Insights } from '@roomtide/core/contract';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactNode } from 'react';
import { ListGroup, ListRow, Section, Text } from '../../../components';
import { formatNumber, formatTemp } from '../../../format';
import { PERIOD_NAMES } from './period-names';

function describeHours(hours: number): string {
  if (hours === 0) return 'The same';
  return `${formatNumber(Math.abs(hours))} h ${hours < 0 ? 'less' : 'more'}`;
}

function Hours({ hours }: { hours: number }): ReactNode {
  return (
    <Text variant="value" tone={hours === 0 ? 'muted' : 'text'}>
      {describeHours(hours)}
    </Text>
  );
}

export function PeriodChangeSection({ insights }: { insights: Insights }): ReactNode {
  const { change, period, season } = insights;
  if (!change) return null;
  const { outdoorChange } = change;
  return (
    <Section title="Weather or settings?">
      <ListGroup>
        <ListRow
          title={`${describeHours(change.totalHours)} ${season}`}
          subtitle={`Against the ${PERIOD_NAMES[period]} before, all rooms together`}
        />
        <ListRow
          icon={Thermometer}
          title="Weather"
          subtitle={`${formatTemp(Math.abs(outdoorChange))} ${outdoorChange < 0 ? 'colder' : 'warmer'} outside`}
          right={<Hours hours={change.weatherHours} />}
        />
        <ListRow
          icon={SlidersHorizontal}
          title="Your settings"
          subtitle="Schedules, holds and modes"
          right={<Hours hours={change.settingsHours} />}
        />
        <ListRow
          icon={Sun}
          title="Everything else"
          subtitle="Sun, airing and visitors"
          right={<Hours hours={change.otherHours} />}
        />
      </ListGroup>
    </Section>
  );
}
