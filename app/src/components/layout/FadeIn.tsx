import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

const RISE = css.keyframes({ from: { opacity: 0, transform: [{ translateY: 10 }] } });
const STAGGER_MS = 35;
const LAST_STAGGERED = 6;

interface FadeInProps extends ViewProps {
  /** The place in a list; later ones follow a moment after. */
  index?: number;
}

/** Fades and lifts its children in when they first appear. */
export function FadeIn({ index = 0, style, ...rest }: FadeInProps): ReactNode {
  const rise = {
    animationName: RISE,
    animationDuration: 220,
    animationDelay: Math.min(index, LAST_STAGGERED) * STAGGER_MS,
    animationFillMode: 'backwards',
    animationTimingFunction: 'ease-out',
  } as const;
  return <Animated.View style={[style, !useReducedMotion() && rise]} {...rest} />;
}
