import type { ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { radius, useTheme } from '../../theme';

const PULSE = {
  animationName: css.keyframes({ from: { opacity: 1 }, to: { opacity: 0.45 } }),
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonProps {
  height?: number;
  width?: DimensionValue;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
}

/** Stands where a card will be once it has loaded. */
export function Skeleton({ height = 88, width, grow }: SkeletonProps): ReactNode {
  const { tint } = useTheme();
  return (
    <Animated.View
      style={[
        { height, width, borderRadius: radius.card, backgroundColor: tint('muted', 0.14) },
        grow && { flex: 1 },
        !useReducedMotion() && PULSE,
      ]}
    />
  );
}
