import { useState, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { FirstFrameContext } from '../base/first-frame';

const RISE = {
  animationName: css.keyframes({ from: { opacity: 0, transform: [{ translateY: 8 }] } }),
  animationDuration: 160,
  animationTimingFunction: 'ease-out',
} as const;

/** Fades and lifts its children in when they first appear. `Screen` does so for a whole page. */
export function FadeIn({ style, ...rest }: Omit<ViewProps, 'onLayout'>): ReactNode {
  const [isFirstFrame, setFirstFrame] = useState(true);
  return (
    <FirstFrameContext value={isFirstFrame}>
      <Animated.View
        style={[style, !useReducedMotion() && RISE]}
        onLayout={() => setFirstFrame(false)}
        {...rest}
      />
    </FirstFrameContext>
  );
}
