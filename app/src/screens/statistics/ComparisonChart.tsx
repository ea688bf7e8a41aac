import type { Home, RoomHistory } from '@roomtide/core/contract';
import { spanOf, type CalendarPeriod } from '@roomtide/core/statistics';
import type { ReactNode } from 'react';
import { Text } from '../../components';
import { BarChart, TimeChart, type TimePoint, type TimeSeries } from '../../components/charts';
import { formatDate, formatHours, formatPercent } from '../../format';
import { useWindowBands } from '../windows/useWindowBands';
import {
  activeBars,
  activeBands,
  hasLine,
  pointsOf,
  dailyPointsOf,
  targetBeside,
  type Measure,
  type ChartedRoom,
} from './chart-data';
import type { Metric } from './metrics';

export const CHART_HEIGHT = 216;

interface ComparisonChartProps {
  rooms: ChartedRoom[];
  metric: Metric;
  period: CalendarPeriod;
  home: Home;
  withOutside: boolean;
}

const HUMIDITY_SCALE = { formatValue: formatPercent, formatAxis: formatPercent, minSpan: 10 };

export function ComparisonChart(props: ComparisonChartProps): ReactNode {
  const { rooms, metric, period, home, withOutside } = props;
  const { measure, title } = metric;
  const zone = home.timezone;
  // A room on its own leaves space for why its temperature moved.
  const alone = rooms.length === 1 && measure === 'temp' ? rooms[0]?.history : undefined;
  const byDay = period.range === 'month' || period.range === 'year';
  const windowBands = useWindowBands(
    home.id,
    byDay ? undefined : alone?.roomId,
    alone && Date.parse(alone.to),
  );
  if (measure === 'activeMinutes') return <ActiveChart {...props} />;

  // Several rooms' shades would run into one grey.
  const shaded = period.range === 'month' && rooms.length === 1;
  function points(history: RoomHistory, of: Measure): TimePoint[] {
    if (period.range !== 'month') return pointsOf(history, of);
    const days = dailyPointsOf(history, of, zone);
    return shaded ? days : days.map(({ at, value }) => ({ at, value }));
  }

  const series = rooms.map(({ label, color, history }): TimeSeries => ({
    label,
    color,
    points: points(history, measure),
    step: measure === 'target' && !byDay,
  }));
  if (alone && series[0]) series.push(targetBeside(series[0], points(alone, 'target'), !byDay));
  const outside = withOutside && rooms.find(({ history }) => hasLine(history, 'outdoorTemp'));
  if (outside) {
    series.push({
      label: 'Outside',
      tone: 'away',
      points: points(outside.history, 'outdoorTemp'),
    });
  }

  return (
    <>
      <TimeChart
        label={title}
        zone={zone}
        series={series}
        bands={alone && [...activeBands(alone), ...windowBands]}
        height={CHART_HEIGHT}
        formatInstant={byDay ? (at) => formatDate(at, zone) : undefined}
        {...spanOf(period, zone)}
        {...(measure === 'humidity' && HUMIDITY_SCALE)}
      />
      {byDay && (
        <Text variant="caption" tone="muted">
          {shaded ? 'Daily averages, with each day’s range shaded.' : 'Daily averages.'}
        </Text>
      )}
    </>
  );
}

function ActiveChart({ rooms, metric, period, home }: ComparisonChartProps): ReactNode {
  // The axis has round numbers only in the unit that the values are in.
  const [unit, minutesInUnit] = period.range === 'day' ? ['min', 1] : ['h', 60];
  const histories = rooms.map(({ history }) => history);
  return (
    <BarChart
      label={metric.title}
      series={rooms}
      bars={activeBars(histories, period, home.timezone).map((bar) => ({
        ...bar,
        values: bar.values.map((minutes) => minutes && minutes / minutesInUnit),
      }))}
      height={CHART_HEIGHT}
      formatValue={(value) => formatHours(value * minutesInUnit)}
      formatAxis={(value) => `${value} ${unit}`}
    />
  );
}
