import { isTooSmallToTell } from '@roomtide/core/contract';
import type { Estimate, Home, Insights, InsightsView } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import { Card, EmptyState, Row, Stack, Text } from '../../../components';
import { BarChart } from '../../../components/charts';
import {
  SEASONS,
  describeEstimate,
  describeRange,
  directionOf,
  formatHours,
  formatKwh,
  formatLocalDate,
  formatMoney,
  formatPercent,
  roughly,
  sizeOf,
} from '../../../format';
import { NoFigure } from './NoFigure';
import { PERIOD_NAMES } from './period-names';
import { ViewPicker } from './ViewPicker';

interface SavingsCardProps {
  home: Home;
  insights: Insights;
  onView: (view: InsightsView) => void;
}

/** Days were recorded, but nothing ran on any of them. */
export function wasIdle({ recordedDays, rooms, unknownPercent }: Insights): boolean {
  return recordedDays > 0 && unknownPercent < 100 && rooms.every(({ hours }) => hours === 0);
}

function describeGaps(insights: Insights): string {
  const { recordedDays, periodDays, unknownPercent, estimatedPercent, season } = insights;
  const estimated = estimatedPercent < 100 ? `${formatPercent(estimatedPercent)} of the` : 'The';
  return [
    recordedDays > 0 &&
      recordedDays < periodDays &&
      `Recorded on ${recordedDays} of ${periodDays} days.`,
    unknownPercent > 0 &&
      `${SEASONS[season].label} is not known for ${formatPercent(unknownPercent)} of the time, which is left out.`,
    estimatedPercent > 0 && `${estimated} ${season} time is estimated.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function SavingsCard({ home, insights, onView }: SavingsCardProps): ReactNode {
  const { savings, season, period } = insights;
  if (wasIdle(insights)) {
    return (
      <Card>
        <ViewPicker insights={insights} onView={onView} />
        <EmptyState
          icon={SEASONS[season].icon}
          tone={season}
          title={`No ${season} in the last ${PERIOD_NAMES[period]}`}
          message={`Savings appear after two weeks of ${season}. You can choose another period above.`}
        />
      </Card>
    );
  }
  const gaps = describeGaps(insights);
  return (
    <Card>
      <ViewPicker insights={insights} onView={onView} />
      {savings.status === 'ready' ? (
        <Figure estimate={savings} />
      ) : (
        <NoFigure home={home} savings={savings} season={season} />
      )}
      <SavedEnergy insights={insights} />
      {insights.bars.some(({ hours }) => hours) && <EnergyChart insights={insights} />}
      {gaps ? (
        <Text variant="caption" tone="muted">
          {gaps}
        </Text>
      ) : null}
    </Card>
  );
}

function Figure({ estimate }: { estimate: Estimate }): ReactNode {
  return (
    <Stack gap="none">
      {isTooSmallToTell(estimate) ? (
        <Text variant="title">{describeEstimate(estimate)}</Text>
      ) : (
        <Row accessible wrap align="baseline">
          <Text variant="figureLarge">{sizeOf(estimate)}</Text>
          <Text variant="strong">{directionOf(estimate)} energy</Text>
        </Row>
      )}
      <Text variant="small" tone="muted">
        {describeRange(estimate)}, against keeping each room at its comfort setting all day.
      </Text>
    </Stack>
  );
}

function SavedEnergy({ insights: { savedEnergy } }: { insights: Insights }): ReactNode {
  if (!savedEnergy) return null;
  const { kwh, money, over } = savedEnergy;
  return (
    <Text variant="label">
      An estimated {formatKwh(roughly(Math.abs(kwh)))}
      {money && ` and ${formatMoney(roughly(Math.abs(money.cost)), money.currency)}`}
      {kwh < 0 ? ' more' : ' saved'}
      {over === 'year' && ' in a year at this rate'}
    </Text>
  );
}

const BAR_DATES = {
  month: { each: 'day', label: 'EEE d MMM', axis: 'd MMM' },
  year: { each: 'month', label: 'MMMM yyyy', axis: 'MMM' },
};

function EnergyChart({
  insights: { bars, period, season, savings, kwhPerHour },
}: {
  insights: Insights;
}): ReactNode {
  const dates = BAR_DATES[period];
  const hasBaseline = savings.status === 'ready';
  const scale = kwhPerHour ?? 1;
  return (
    <BarChart
      label={`${kwhPerHour ? 'Energy for' : 'Hours of'} ${season} each ${dates.each}, all rooms together`}
      series={[{ label: SEASONS[season].label }]}
      baselineLabel={hasBaseline ? 'At comfort all day' : undefined}
      bars={bars.map(({ date, hours, savedHours }) => ({
        label: formatLocalDate(date, dates.label),
        axisLabel: formatLocalDate(date, dates.axis),
        values: [hours && scale * hours],
        baseline: hasBaseline && hours !== null ? scale * (hours + savedHours) : null,
      }))}
      formatValue={kwhPerHour ? formatKwh : (hours) => formatHours(hours * 60)}
      formatAxis={kwhPerHour ? formatKwh : (hours) => `${hours} h`}
      height={144}
    />
  );
}
