import { LIMITS } from '@roomtide/core/contract';
import { memo } from 'react';
import {
  createAnimatedComponent,
  useAnimatedProps,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../theme';
import { arcPath, DIAL_SIZE, lengthTo, pointAt, RING_RADIUS, ticksPath } from './geometry';

const AnimatedPath = createAnimatedComponent(Path);
const WHOLE_ARC = arcPath(LIMITS.minTarget, LIMITS.maxTarget);
const WHOLE_LENGTH = lengthTo(LIMITS.maxTarget);

interface DialFaceProps {
  position: SharedValue<number>;
  min: number;
  max: number;
  measured: number | null;
  color: string;
}

export const DialFace = memo(function DialFace({
  position,
  min,
  max,
  measured,
  color,
}: DialFaceProps) {
  const { colors } = useTheme();
  const filled = useAnimatedProps(() => ({
    strokeDashoffset: WHOLE_LENGTH - lengthTo(position.get()),
  }));
  const mark = measured === null ? null : pointAt(measured, RING_RADIUS);

  return (
    <Svg width={DIAL_SIZE} height={DIAL_SIZE}>
      <G fill="none" strokeWidth={16} strokeLinecap="round">
        <Path d={WHOLE_ARC} stroke={colors.border} strokeWidth={4} />
        <Path d={arcPath(min, max)} stroke={colors.border} />
        <AnimatedPath
          d={WHOLE_ARC}
          stroke={color}
          strokeDasharray={[WHOLE_LENGTH, 2 * WHOLE_LENGTH]}
          animatedProps={filled}
        />
      </G>
      <Path d={ticksPath(min, max)} stroke={colors.muted} strokeOpacity={0.55} />
      {mark && (
        <Circle
          cx={mark.x}
          cy={mark.y}
          r={4}
          fill={colors.text}
          stroke={colors.page}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
});
