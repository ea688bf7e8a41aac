import { Fragment, type ReactNode } from 'react';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';
import { fonts, useTheme } from '../../theme';
import type { Plot } from './usePlot';

const FONT_SIZE = 11;
const HALF_LETTER = 3.3;

interface AxesProps {
  plot: Plot;
  xTicks: readonly { x: number; label: string }[];
  formatAxis: (value: number) => string;
  children: ReactNode;
}

/** The drawing surface, with grid lines and both axes' labels under its children. */
export function Axes({ plot, xTicks, formatAxis, children }: AxesProps): ReactNode {
  const { colors } = useTheme();
  const { width, height, left, right, y, yTicks } = plot;
  const lettering = { fontFamily: fonts.medium, fontSize: FONT_SIZE, fill: colors.muted };
  return (
    <Svg width={width} height={height}>
      {yTicks.map((tick) => (
        <Fragment key={tick}>
          <Line x1={left} x2={right} y1={y(tick)} y2={y(tick)} stroke={colors.border} />
          <SvgText x={0} y={y(tick) + 4} {...lettering}>
            {formatAxis(tick)}
          </SvgText>
        </Fragment>
      ))}
      {xTicks.map(({ x, label }) => (
        <SvgText
          key={x}
          x={Math.min(x, width - label.length * HALF_LETTER)}
          y={height - 4}
          textAnchor="middle"
          {...lettering}
        >
          {label}
        </SvgText>
      ))}
      <G>{children}</G>
    </Svg>
  );
}
