import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { size } from '../../theme';

/** The drawing area inside a chart's axes. */
export interface Plot {
  width: number;
  height: number;
  left: number;
  right: number;
  top: number;
  bottom: number;
  y: ScaleLinear<number, number>;
  yTicks: { y: number; label: string }[];
}

const MARGIN = { left: 10, right: 4, top: 10, bottom: 24 };
const TICK_SPACING = { usual: 44, least: 22 };
/** The page's margins and a card's padding, for drawing before the first layout. */
const USUAL_INSET = 62;

/** About how wide an axis label is. */
export const labelWidth = (label: string): number => label.length * 6.4;

/** Of the round axes whose labels have room, the one that leaves the least unused. */
function valueAxis(
  extent: [number, number],
  bottom: number,
  top: number,
): { y: Plot['y']; ticks: number[] } {
  const axisWith = (count: number): { y: Plot['y']; ticks: number[] } => {
    const y = scaleLinear(extent, [bottom, top]).nice(count);
    return { y, ticks: y.ticks(count) };
  };
  const span = ({ y }: Pick<Plot, 'y'>): number => y.invert(top) - y.invert(bottom);
  const usualCount = Math.max(2, Math.round((bottom - top) / TICK_SPACING.usual));
  return [usualCount + 1, usualCount + 2]
    .map(axisWith)
    .filter(({ ticks }) => (bottom - top) / (ticks.length - 1) >= TICK_SPACING.least)
    .reduce((best, finer) => (span(finer) < span(best) ? finer : best), axisWith(usualCount));
}

export function usePlot(
  height: number,
  extent: [number, number],
  formatAxis: (value: number) => string,
): [Plot, (event: LayoutChangeEvent) => void] {
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState(0);
  const width = measured || Math.min(window.width, size.content) - USUAL_INSET;

  const { top } = MARGIN;
  const bottom = height - MARGIN.bottom;
  const { y, ticks } = valueAxis(extent, bottom, top);
  const yTicks = ticks.map((value) => ({ y: y(value), label: formatAxis(value) }));
  const left = Math.max(...yTicks.map(({ label }) => labelWidth(label))) + MARGIN.left;
  const plot = { width, height, left, right: width - MARGIN.right, top, bottom, y, yTicks };

  return [plot, ({ nativeEvent }) => setMeasured(Math.round(nativeEvent.layout.width))];
}
