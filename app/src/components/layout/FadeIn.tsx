import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

const RISE = {
  animationName: css.keyframes({ from: { opacity: 0, transform: [{ translateY: 8 }] } }),
  animationDuration: 160,
  animationTimingFunction: 'ease-out',
} as const;

/** Fades and lifts its children in when they first appear. `Screen` does so for a whole page. */
export function FadeIn({ style, ...rest }: ViewProps): ReactNode {
  return <Animated.View style={[style, !useReducedMotion() && RISE]} {...rest} />;
}
