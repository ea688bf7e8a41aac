import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { FirstFrameContext } from '../base/first-frame';

const RISE = {
  animationName: css.keyframes({ from: { opacity: 0, transform: [{ translateY: 8 }] } }),
  animationDuration: 160,
  animationTimingFunction: 'ease-out',
} as const;

/** Fades and lifts its children in when they first appear. `Screen` does so for a whole page. */
export function FadeIn({ style, ...rest }: ViewProps): ReactNode {
  return (
    <FirstFrame>
      <Animated.View style={[style, !useReducedMotion() && RISE]} {...rest} />
    </FirstFrame>
  );
}

function FirstFrame({ children }: PropsWithChildren): ReactNode {
  return <FirstFrameContext value={useDeferredValue(false, true)}>{children}</FirstFrameContext>;
}
