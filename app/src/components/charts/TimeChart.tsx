import { DAY } from '@roomtide/core/time';
import type { ReactNode } from 'react';
import { interpolate } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { formatDate, formatTemp, formatTempShort, formatTime } from '../../format';
import { useTheme } from '../../theme';
import { Axes } from './Axes';
import { ChartFrame, type Readout } from './ChartFrame';
import { Curves } from './Curves';
import type { LegendEntry } from './Legend';
import { colorOf } from './paint';
import { axisExtent, extentOf, nearestInstant, valueAt } from './time-series';
import type { TimeBand, TimeSeries } from './time-series';
import { timeTicks } from './time-ticks';
import { usePlot } from './usePlot';

interface TimeChartProps {
  /** What the chart shows; it opens the spoken summary. */
  label: string;
  zone: string;
  from: number;
  to: number;
  /** The first is drawn on top. */
  series: readonly TimeSeries[];
  bands?: readonly TimeBand[];
  height?: number;
  /** The least that the value axis spans, so that sensor noise does not look like a storm. */
  minSpan?: number;
  /** The next two are for temperatures unless given. */
  formatValue?: (value: number) => string;
  formatAxis?: (value: number) => string;
  /** The title of the values under the finger. */
  formatInstant?: (at: number) => string;
}

const BAND_OPACITY = { light: 0.13, dark: 0.22 };
/** Keeps a short airing visible in a week. */
const THINNEST_BAND = 3;

export function TimeChart({
  label,
  zone,
  from,
  to,
  series,
  bands = [],
  height = 150,
  minSpan = 2,
  formatValue = formatTemp,
  formatAxis = formatTempShort,
  formatInstant = (at) =>
    `${formatDate(at, zone, to - from > 2 * DAY ? undefined : 'EEE')}, ${formatTime(at, zone)}`,
}: TimeChartProps): ReactNode {
  const theme = useTheme();
  const [low, high] = axisExtent(series);
  const padding = Math.max(0, minSpan - (high - low)) / 2;
  const [plot, onLayout] = usePlot(height, [low - padding, high + padding], formatAxis);
  const x = (at: number): number => interpolate(at, [from, to], [plot.left, plot.right], 'clamp');

  const visibleBands = bands.filter((band) => band.to > from && band.from < to);
  const bandKinds = [...new Map(visibleBands.map((band) => [band.label, band])).values()];
  const bandEntry = (band: TimeBand): LegendEntry => ({
    label: band.label,
    color: theme.tint(band.tone, 0.35),
    mark: 'block',
  });
  const bandOutline = (band: TimeBand): string =>
    `M${x(band.from)} ${plot.top}V${plot.bottom}h${Math.max(x(band.to) - x(band.from), THINNEST_BAND)}V${plot.top}Z`;
  const lineEntry = (one: TimeSeries): LegendEntry => ({
    label: one.label,
    color: colorOf(one, theme),
    mark: one.dashed ? 'dashes' : 'line',
  });

  function readoutAt(fingerX: number): Readout | null {
    const touched = interpolate(fingerX, [plot.left, plot.right], [from, to], 'clamp');
    const at = series.every(({ step }) => step) ? touched : nearestInstant(series, touched);
    if (at === null) return null;
    const values = series.map((one) => {
      const value = valueAt(one, at);
      return value === null
        ? { ...lineEntry(one), value: 'No data' }
        : { ...lineEntry(one), value: formatValue(value), y: plot.y(value) };
    });
    const inside = visibleBands.filter((band) => band.from <= at && at < band.to);
    return { x: x(at), title: formatInstant(at), rows: [...values, ...inside.map(bandEntry)] };
  }

  const spoken = series.map((one) => {
    const extent = extentOf(one);
    return extent
      ? `${one.label}: lowest ${formatValue(extent[0])}, highest ${formatValue(extent[1])}.`
      : `${one.label}: no data.`;
  });
  const ticks = timeTicks(from, to, zone, plot.right - plot.left);

  return (
    <ChartFrame
      plot={plot}
      onLayout={onLayout}
      summary={`${label}. ${spoken.join(' ')}`}
      legend={[...series.map(lineEntry), ...bandKinds.map(bandEntry)]}
      readoutAt={readoutAt}
    >
      <Axes plot={plot} xTicks={ticks.map((tick) => ({ x: x(tick.at), label: tick.label }))}>
        {bandKinds.map((kind) => (
          <Path
            key={kind.label}
            d={visibleBands
              .filter((band) => band.label === kind.label)
              .map(bandOutline)
              .join('')}
            fill={theme.colors[kind.tone]}
            fillOpacity={BAND_OPACITY[theme.scheme]}
          />
        ))}
        <Curves series={series} plot={plot} x={x} />
      </Axes>
    </ChartFrame>
  );
}
