import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { useMemo, useState } from 'react';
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
  yTicks: number[];
}

const MARGIN = { left: 40, right: 4, top: 10, bottom: 24 };
const TICK_SPACING = 44;
/** The page's margins and a card's padding, for drawing before the first layout. */
const USUAL_INSET = 62;

export function usePlot(
  height: number,
  low: number,
  high: number,
): [Plot, (event: LayoutChangeEvent) => void] {
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState(0);
  const width = measured || Math.min(window.width, size.content) - USUAL_INSET;

  const plot = useMemo((): Plot => {
    const { left, top } = MARGIN;
    const bottom = height - MARGIN.bottom;
    const tickCount = Math.max(2, Math.round((bottom - top) / TICK_SPACING));
    const y = scaleLinear([low, high], [bottom, top]).nice(tickCount);
    const yTicks = y.ticks(tickCount);
    return { width, height, left, right: width - MARGIN.right, top, bottom, y, yTicks };
  }, [width, height, low, high]);

  return [plot, ({ nativeEvent }) => setMeasured(Math.round(nativeEvent.layout.width))];
}
