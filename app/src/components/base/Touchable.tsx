import { useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { isStrayTap } from './second-tap';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn'> {
  style?: StyleProp<ViewStyle>;
  feedback?: 'shrink' | 'dim';
}

/** The base of everything that can be pressed: it shows presses, and fades while disabled. */
export function Touchable({
  style,
  feedback = 'shrink',
  onPress,
  ...rest
}: TouchableProps): ReactNode {
  const shrinks = !useReducedMotion() && feedback === 'shrink';
  const stray = useRef(false);
  return (
    <Pressable
      role="button"
      onPressIn={({ nativeEvent: { pageX: x, pageY: y, timestamp: at } }) => {
        stray.current = isStrayTap({ control: stray, x, y }, at);
      }}
      onPress={(event) => {
        if (!stray.current) onPress?.(event);
        stray.current = false;
      }}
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
