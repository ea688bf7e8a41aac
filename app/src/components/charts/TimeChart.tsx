import { DAY } from '@roomtide/core/time';
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { area, curveLinear, curveMonotoneX, curveStepAfter, line } from 'd3-shape';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { formatDate, formatTemp, formatTempShort, formatTime } from '../../format';
import { useTheme } from '../../theme';
import { Axes } from './Axes';
import { ChartFrame, type Readout } from './ChartFrame';
import type { LegendEntry } from './Legend';
import { colorOf } from './paint';
import { extentOf, nearestInstant, valueAt } from './time-series';
import type { TimeBand, TimePoint, TimeSeries } from './time-series';
import { timeTicks } from './time-ticks';
import { usePlot, type Plot } from './usePlot';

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

const BAND_OPACITY = { light: 0.11, dark: 0.2 };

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
  const [low, high] = extentOf(series) ?? [0, 0];
  const padding = Math.max(0, minSpan - (high - low)) / 2;
  const [plot, onLayout] = usePlot(height, low - padding, high + padding);
  const x = scaleLinear([from, to], [plot.left, plot.right]).clamp(true);

  const visibleBands = bands.filter((band) => band.to > from && band.from < to);
  const bandKinds = [...new Map(visibleBands.map((band) => [band.label, band])).values()];
  const bandEntry = (band: TimeBand): LegendEntry => ({
    label: band.label,
    color: theme.tint(band.tone, 0.35),
    mark: 'block',
  });
  const lineEntry = (one: TimeSeries): LegendEntry => ({
    label: one.label,
    color: colorOf(one, theme),
    mark: one.dashed ? 'dashes' : 'line',
  });

  function readoutAt(fingerX: number): Readout | null {
    const touched = x.invert(fingerX);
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
    const extent = extentOf([one]);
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
      <Axes
        plot={plot}
        xTicks={ticks.map((tick) => ({ x: x(tick.at), label: tick.label }))}
        formatAxis={formatAxis}
      >
        {bandKinds.map((kind) => (
          <Path
            key={kind.label}
            d={visibleBands
              .filter((band) => band.label === kind.label)
              .map(
                (band) => `M${x(band.from)} ${plot.top}V${plot.bottom}H${x(band.to)}V${plot.top}Z`,
              )
              .join('')}
            fill={theme.colors[kind.tone]}
            fillOpacity={BAND_OPACITY[theme.scheme]}
          />
        ))}
        {series.map((one, place) => <Curve key={place} series={one} plot={plot} x={x} />).reverse()}
      </Axes>
    </ChartFrame>
  );
}

/** Denser lines look smooth already, and curves would triple their length. */
const MOST_POINTS_TO_SMOOTH = 100;

interface CurveProps {
  series: TimeSeries;
  plot: Plot;
  x: ScaleLinear<number, number>;
}

function Curve({ series, plot, x }: CurveProps): ReactNode {
  const color = colorOf(series, useTheme());
  const { points, step, dashed } = series;
  const sparse = points.length <= MOST_POINTS_TO_SMOOTH;
  const curve = step ? curveStepAfter : sparse ? curveMonotoneX : curveLinear;
  const across = (point: TimePoint): number => x(point.at);
  const up = (point: TimePoint): number => plot.y(point.value ?? 0);
  const known = (point: TimePoint): boolean => point.value !== null;
  return (
    <>
      {series.area && (
        <Path
          d={area(across, plot.bottom, up).defined(known).curve(curve).digits(1)(points) ?? ''}
          fill={color}
          fillOpacity={0.1}
        />
      )}
      <Path
        d={line(across, up).defined(known).curve(curve).digits(1)(points) ?? ''}
        fill="none"
        stroke={color}
        strokeWidth={dashed ? 1.4 : 2}
        strokeDasharray={dashed ? [4, 3] : undefined}
        strokeLinejoin="round"
        // A round cap also shows a lone reading between two gaps, as a dot.
        strokeLinecap={dashed ? 'butt' : 'round'}
      />
    </>
  );
}
