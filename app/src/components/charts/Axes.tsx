import { Fragment, type ReactNode } from 'react';
import Svg, { Line, Text as SvgText } from 'react-native-svg';
import { fonts, useTheme } from '../../theme';
import { labelWidth, type Plot } from './usePlot';

const FONT_SIZE = 11;

interface AxesProps {
  plot: Plot;
  xTicks: readonly { x: number; label: string }[];
  children: ReactNode;
}

/** The drawing surface, with grid lines and both axes' labels under its children. */
export function Axes({ plot, xTicks, children }: AxesProps): ReactNode {
  const { colors } = useTheme();
  const { width, height, left, right, yTicks } = plot;
  const lettering = { fontFamily: fonts.medium, fontSize: FONT_SIZE, fill: colors.muted };
  return (
    <Svg width={width} height={height}>
      {yTicks.map(({ y, label }) => (
        <Fragment key={y}>
          <Line x1={left} x2={right} y1={y} y2={y} stroke={colors.border} />
          <SvgText x={0} y={y + 4} {...lettering}>
            {label}
          </SvgText>
        </Fragment>
      ))}
      {xTicks.map(({ x, label }) => (
        <SvgText
          key={x}
          x={Math.min(x, width - labelWidth(label) / 2)}
          y={height - 4}
          textAnchor="middle"
          {...lettering}
        >
          {label}
        </SvgText>
      ))}
      {children}
    </Svg>
  );
}
