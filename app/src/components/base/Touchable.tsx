import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  feedback?: 'shrink' | 'dim';
}

/** The base of everything that can be pressed: it shows presses, and fades while disabled. */
export function Touchable({ style, feedback = 'shrink', ...rest }: TouchableProps): ReactNode {
  const shrinks = !useReducedMotion() && feedback === 'shrink';
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        pressed && styles.dimmed,
        pressed && shrinks && styles.shrunk,
        rest.disabled && !rest['aria-busy'] && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.72 },
  shrunk: { opacity: 0.88, transform: [{ scale: 0.975 }] },
  disabled: { opacity: 0.45 },
});
