import { area, curveLinear, curveMonotoneX, curveStepAfter, line } from 'd3-shape';
import { useId, type ReactNode } from 'react';
import { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';
import { colorOf } from './paint';
import type { TimePoint, TimeSeries } from './time-series';
import type { Plot } from './usePlot';

/** Denser lines look smooth already, and curves would triple their length. */
const MOST_POINTS_TO_SMOOTH = 100;

interface Scales {
  plot: Plot;
  x: (at: number) => number;
}

export function Curves({
  series,
  ...scales
}: Scales & { series: readonly TimeSeries[] }): ReactNode {
  const clipId = useId();
  const thin = series.filter(({ dashed }) => !dashed).length > 1;
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Rect width={scales.plot.width} height={scales.plot.bottom + 1} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        {series
          .map((one, place) => <Curve key={place} series={one} thin={thin} {...scales} />)
          .reverse()}
      </G>
    </>
  );
}

function Curve({
  series,
  thin,
  plot,
  x,
}: Scales & { series: TimeSeries; thin: boolean }): ReactNode {
  const color = colorOf(series, useTheme());
  const { points, step, dashed } = series;
  const sparse = points.length <= MOST_POINTS_TO_SMOOTH;
  const curve = step ? curveStepAfter : sparse ? curveMonotoneX : curveLinear;
  const across = (point: TimePoint): number => x(point.at);
  const up = (point: TimePoint): number => plot.y(point.value ?? 0);
  const edge = (end: 0 | 1) => (point: TimePoint) => plot.y(point.spread?.[end] ?? 0);
  const known = (point: TimePoint): boolean => point.value !== null;
  const shape = series.area
    ? area(across, plot.bottom, up).defined(known)
    : area(across, edge(0), edge(1)).defined((point) => !dashed && point.spread !== undefined);
  const shade = shape.curve(curve).digits(1)(points);
  return (
    <>
      {shade ? <Path d={shade} fill={color} fillOpacity={0.1} /> : null}
      <Path
        d={line(across, up).defined(known).curve(curve).digits(1)(points) ?? ''}
        fill="none"
        stroke={color}
        strokeWidth={dashed || (thin && !sparse) ? 1.4 : 2}
        strokeOpacity={dashed ? 0.75 : 1}
        strokeDasharray={dashed ? [4, 3] : undefined}
        strokeLinejoin="round"
        // A round cap also shows a lone reading between two gaps, as a dot.
        strokeLinecap={dashed ? 'butt' : 'round'}
      />
    </>
  );
}
