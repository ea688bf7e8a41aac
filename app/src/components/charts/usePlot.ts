import { nice, ticks } from 'd3-array';
import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { interpolate } from 'react-native-reanimated';
import { size } from '../../theme';

/** The drawing area inside a chart's axes. */
export interface Plot {
  width: number;
  height: number;
  left: number;
  right: number;
  top: number;
  bottom: number;
  y: (value: number) => number;
  yTicks: { y: number; label: string }[];
}

const MARGIN = { left: 10, right: 4, top: 10, bottom: 24 };
const TICK_SPACING = 44;
/** The page's margins and a card's padding, for drawing before the first layout. */
const USUAL_INSET = 62;

/** About how wide an axis label is. */
export const labelWidth = (label: string): number => label.length * 6.4;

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
  const tickCount = Math.max(3, Math.round((bottom - top) / TICK_SPACING));
  // Rounded more finely than it is labelled, so that a value of 61 does not take it up to 100.
  const axis = nice(...extent, 10);
  const y = (value: number): number => interpolate(value, axis, [bottom, top]);
  const yTicks = ticks(...axis, tickCount).map((value) => ({
    y: y(value),
    label: formatAxis(value),
  }));
  const left = Math.max(...yTicks.map(({ label }) => labelWidth(label))) + MARGIN.left;
  const plot = { width, height, left, right: width - MARGIN.right, top, bottom, y, yTicks };

  return [plot, ({ nativeEvent }) => setMeasured(Math.round(nativeEvent.layout.width))];
}
