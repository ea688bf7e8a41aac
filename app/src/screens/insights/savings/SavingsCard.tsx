import { useNavigation } from '@react-navigation/native';
import {
  MIN_USABLE_DAYS,
  type Estimate,
  type Home,
  type Insights,
  type InsightsView,
  type Savings,
  type SystemMode,
} from '@roomtide/core/contract';
import { isTooSmallToTell } from '@roomtide/core/insights';
import type { ReactNode } from 'react';
import { Button, Card, Row, Stack, Text } from '../../../components';
import { BarChart } from '../../../components/charts';
import { SEASONS, formatHours, formatLocalDate, formatNumber } from '../../../format';
import { TOO_SMALL, directionOf, rangeOf, sizeOf } from '../../estimates/estimate-words';
import { ViewPicker } from './ViewPicker';

interface SavingsCardProps {
  home: Home;
  insights: Insights;
  onView: (view: InsightsView) => void;
}

export function SavingsCard({ home, insights, onView }: SavingsCardProps): ReactNode {
  const { savings, season, recordedDays, periodDays } = insights;
  return (
    <Card>
      <ViewPicker insights={insights} onView={onView} />
      {savings.status === 'ready' ? (
        <Figure estimate={savings} season={season} />
      ) : (
        <Missing home={home} savings={savings} season={season} />
      )}
      <SavedEnergy insights={insights} />
      {insights.bars.some(({ hours }) => hours) && <RuntimeChart insights={insights} />}
      {recordedDays > 0 && recordedDays < periodDays && (
        <Text variant="caption" tone="muted">
          Recorded on {recordedDays} of {periodDays} days.
        </Text>
      )}
    </Card>
  );
}

function Figure({ estimate, season }: { estimate: Estimate; season: SystemMode }): ReactNode {
  return (
    <Stack gap="none">
      {isTooSmallToTell(estimate) ? (
        <Text variant="title">{TOO_SMALL}</Text>
      ) : (
        <Row accessible wrap align="baseline">
          <Text variant="figureLarge">{sizeOf(estimate)}</Text>
          <Text variant="strong">
            {directionOf(estimate)} {season}
          </Text>
        </Row>
      )}
      <Text variant="small" tone="muted">
        Likely {rangeOf(estimate)}, against keeping each room at its comfort temperature all day.
      </Text>
    </Stack>
  );
}

type NoFigure = Exclude<Savings, { status: 'ready' }>;

function whatIsMissing(savings: NoFigure, season: SystemMode, home: Home): [string, string] {
  if (home.lat === null) {
    return [
      'Savings need the weather',
      `Once ${home.role === 'owner' ? 'you have' : 'the owner has'} set the home’s location, a figure follows after ${MIN_USABLE_DAYS} days of ${season}.`,
    ];
  }
  switch (savings.status) {
    case 'fewDays':
      return [
        'Not enough data yet',
        `Savings need ${MIN_USABLE_DAYS} days with at least half an hour of ${season}. This period has ${savings.usableDays || 'none'}.`,
      ];
    case 'noOutdoor':
      return [
        'Weather unavailable',
        'Savings need the outdoor temperature, which is not coming in. Days count again once it does.',
      ];
    case 'poorFit':
      return [
        'No reliable figure',
        `Your ${season} did not follow the weather closely enough in this period. Strong sun, a stove or doors left open can do that.`,
      ];
  }
}

function Missing({
  home,
  savings,
  season,
}: {
  home: Home;
  savings: NoFigure;
  season: SystemMode;
}): ReactNode {
  const navigation = useNavigation();
  const [title, message] = whatIsMissing(savings, season, home);
  return (
    <>
      <Text variant="title">{title}</Text>
      <Text variant="small" tone="muted">
        {message}
      </Text>
      {home.lat === null && home.role === 'owner' && (
        <Button
          size="small"
          label="Set location"
          onPress={() => navigation.navigate('HomeLocation')}
        />
      )}
    </>
  );
}

function SavedEnergy({ insights: { savedEnergy, energyUse } }: { insights: Insights }): ReactNode {
  if (!savedEnergy || !energyUse) return null;
  const roughly = (value: number): number => Math.abs(Number(value.toPrecision(2)));
  const cost = roughly(savedEnergy.kwh * energyUse.pricePerKwh);
  const decimals = cost < 10 ? 2 : 0;
  const money = new Intl.NumberFormat('en-GB', {
    style: 'currency',
    currency: energyUse.currency,
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  }).format(cost);
  return (
    <Text variant="label">
      An estimated {formatNumber(roughly(savedEnergy.kwh))} kWh and {money}
      {savedEnergy.kwh < 0 ? ' more' : ' saved'}
      {savedEnergy.over === 'year' && ' in a year at this rate'}
    </Text>
  );
}

const BAR_DATES = {
  month: { each: 'day', label: 'EEE d MMM', axis: 'd MMM' },
  year: { each: 'month', label: 'MMMM yyyy', axis: 'MMM' },
};

function RuntimeChart({
  insights: { bars, period, season, savings },
}: {
  insights: Insights;
}): ReactNode {
  const dates = BAR_DATES[period];
  const hasBaseline = savings.status === 'ready';
  return (
    <BarChart
      label={`Hours of ${season} each ${dates.each}, all rooms together`}
      series={[{ label: SEASONS[season].label }]}
      baselineLabel={hasBaseline ? 'At comfort all day' : undefined}
      bars={bars.map(({ date, hours, savedHours }) => ({
        label: formatLocalDate(date, dates.label),
        axisLabel: formatLocalDate(date, dates.axis),
        values: [hours],
        baseline: hasBaseline && hours !== null ? hours + savedHours : null,
      }))}
      formatValue={(hours) => formatHours(hours * 60)}
      formatAxis={(hours) => `${hours} h`}
      height={144}
    />
  );
}
