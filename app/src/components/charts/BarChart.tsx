import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from '../../theme';
import { Axes } from './Axes';
import { ChartFrame, type Readout } from './ChartFrame';
import type { LegendEntry } from './Legend';
import { colorOf, type Paint } from './paint';
import { labelWidth, usePlot } from './usePlot';

export interface Bar {
  /** Names the bar under the finger: "Tue 12 Dec". */
  label: string;
  /** A shorter name for the axis, which shows as many as fit. */
  axisLabel?: string;
  /** One per series, stacked. Null is "no data", which is not zero. */
  values: readonly (number | null)[];
  /** Drawn paler, behind. */
  baseline?: number | null;
}

interface BarChartProps {
  /** What the chart shows; it opens the spoken summary. */
  label: string;
  series: readonly (Paint & { label: string })[];
  bars: readonly Bar[];
  baselineLabel?: string;
  formatValue: (value: number) => string;
  formatAxis?: (value: number) => string;
  height?: number;
}

const BAR_SHARE = 0.72;
const WIDEST_BAR = 32;
/** A label takes this many times its width, with the space around it. */
const LABEL_ROOM = 1.5;

const total = (values: Bar['values']): number =>
  values.reduce<number>((sum, value) => sum + (value ?? 0), 0);

export function BarChart({
  label,
  series,
  bars,
  baselineLabel,
  formatValue,
  formatAxis = formatValue,
  height = 140,
}: BarChartProps): ReactNode {
  const theme = useTheme();
  const highest = Math.max(0, ...bars.flatMap((bar) => [total(bar.values), bar.baseline ?? 0]));
  const [plot, onLayout] = usePlot(height, [0, highest || 1], formatAxis);
  const slot = (plot.right - plot.left) / bars.length;
  const width = Math.min(slot * BAR_SHARE, WIDEST_BAR);
  const centre = (place: number): number => plot.left + (place + 0.5) * slot;

  function outline(place: number, from: number, to: number, rounded: boolean): string {
    if (to <= from) return '';
    const [left, top, bottom] = [centre(place) - width / 2, plot.y(to), plot.y(from)];
    const r = rounded ? Math.min(3, width / 2, bottom - top) : 0;
    return `M${left} ${bottom}V${top + r}q0 ${-r} ${r} ${-r}h${width - 2 * r}q${r} 0 ${r} ${r}V${bottom}Z`;
  }

  function layerOutline(layer: number): string {
    const pieces = bars.map(({ values }, place) => {
      const top = total(values.slice(0, layer + 1));
      return outline(place, total(values.slice(0, layer)), top, top === total(values));
    });
    return pieces.join('');
  }

  const layers = series.map((one): LegendEntry => ({
    label: one.label,
    color: colorOf(one, theme),
    mark: 'block',
  }));
  const baselineColor = theme.tint(series[0]?.tone ?? 'primary', 0.32);
  const legend: LegendEntry[] = baselineLabel
    ? [...layers, { label: baselineLabel, color: baselineColor, mark: 'block' }]
    : layers;

  function readoutAt(x: number): Readout | null {
    const place = Math.min(Math.floor((x - plot.left) / slot), bars.length - 1);
    const bar = bars[place];
    if (!bar) return null;
    const rows = legend.map((entry, layer) => {
      const value = (layer < layers.length ? bar.values[layer] : bar.baseline) ?? null;
      return { ...entry, value: value === null ? 'No data' : formatValue(value) };
    });
    return { x: centre(place), title: bar.label, rows };
  }

  const [tallest] = [...bars].sort((a, b) => total(b.values) - total(a.values));
  const spoken = tallest
    ? `Highest: ${tallest.label}, ${formatValue(total(tallest.values))}.`
    : 'No data.';

  const ticks = bars.map((bar, place) => ({ x: centre(place), label: bar.axisLabel ?? bar.label }));
  const widest = Math.max(1, ...ticks.map((tick) => labelWidth(tick.label)));
  const every = Math.ceil((widest * LABEL_ROOM) / slot);

  return (
    <ChartFrame
      plot={plot}
      onLayout={onLayout}
      summary={`${label}. ${spoken}`}
      legend={legend}
      readoutAt={readoutAt}
    >
      <Axes plot={plot} xTicks={ticks.filter((_, place) => place % every === 0)}>
        <Path
          d={bars.map((bar, place) => outline(place, 0, bar.baseline ?? 0, true)).join('')}
          fill={baselineColor}
        />
        {layers.map(({ color }, layer) => (
          <Path key={layer} d={layerOutline(layer)} fill={color} />
        ))}
      </Axes>
    </ChartFrame>
  );
}
