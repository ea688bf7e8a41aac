import { LIMITS } from '@roomtide/core/contract';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { formatTarget } from '../../format';
import { useServices } from '../../services';
import { radius, useTheme, type Tone } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { Row } from '../layout/Stack';
import { DialFace } from './DialFace';
import { CENTRE, DIAL_SIZE, pointAt, RING_RADIUS, snap, tempAt } from './geometry';
import { useDialDrag } from './useDialDrag';

const GRIP_RADIUS = 30;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface DialProps {
  /** Null is off. */
  value: number | null;
  /** Where − and + count from. */
  stepFrom: number;
  min: number;
  max: number;
  /** Marked on the ring. */
  measured: number | null;
  heading: string;
  caption: string;
  tone: Tone;
  disabled: boolean;
  onChange: (value: number) => void;
}

export function Dial(props: DialProps): ReactNode {
  const { value, stepFrom, min, max, measured, heading, caption, tone, disabled, onChange } = props;
  const { haptics } = useServices();
  const color = useTheme().colors[disabled ? 'muted' : tone];
  const [dragged, setDragged] = useState<number | null>(null);
  const position = useSharedValue(value ?? min);
  const shown = dragged ?? value;

  useEffect(() => {
    if (dragged === null) position.set(withTiming(value ?? min, { duration: 180 }));
  }, [dragged, min, position, value]);

  const onNotch = useCallback(
    (temp: number) => {
      setDragged(temp);
      if (temp === min || temp === max) haptics.limit();
      else haptics.step();
    },
    [haptics, max, min],
  );
  const onRelease = useCallback(
    (temp: number | null) => {
      setDragged(null);
      if (temp !== null) onChange(temp);
    },
    [onChange],
  );
  const drag = useDialDrag({ position, min, max, enabled: !disabled, onNotch, onRelease });

  function jumpTo(temp: number): void {
    const allowed = clamp(snap(temp), min, max);
    if (allowed === value) return haptics.limit();
    haptics.step();
    onChange(allowed);
  }
  const step = (direction: 1 | -1): void => jumpTo(stepFrom + direction * LIMITS.targetStep);
  const tapOnRing = Gesture.Tap()
    .enabled(!disabled)
    .maxDistance(8)
    .runOnJS(true)
    .onStart(({ x, y }) => {
      const offRing = Math.abs(Math.hypot(x - CENTRE, y - CENTRE) - RING_RADIUS);
      const temp = tempAt({ x, y });
      if (offRing < 22 && temp >= LIMITS.minTarget && temp <= LIMITS.maxTarget) jumpTo(temp);
    });

  const knobPlace = useAnimatedStyle(() => {
    const { x, y } = pointAt(position.get(), RING_RADIUS);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <View style={styles.dial}>
      <GestureDetector gesture={tapOnRing} touchAction="pan-y">
        <View
          accessible
          // Unlike role="slider", this gives VoiceOver its swipe up and down.
          accessibilityRole="adjustable"
          aria-label="Target temperature"
          aria-disabled={disabled}
          // Native views take only whole numbers here; the text is what is spoken.
          aria-valuemin={Math.floor(min)}
          aria-valuemax={Math.ceil(max)}
          aria-valuenow={Math.round(shown ?? min)}
          aria-valuetext={formatTarget(shown)}
          accessibilityHint={caption}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent: { actionName } }) => {
            if (!disabled) step(actionName === 'increment' ? 1 : -1);
          }}
        >
          <DialFace position={position} min={min} max={max} measured={measured} color={color} />
          <View style={[StyleSheet.absoluteFill, styles.centred, styles.readout]}>
            <Text variant="eyebrow" tone="muted" maxFontSizeMultiplier={1.3}>
              {dragged === min || dragged === max ? 'Room limit' : heading}
            </Text>
            <Text variant="display" maxFontSizeMultiplier={1.1}>
              {formatTarget(shown)}
            </Text>
            <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
              {caption}
            </Text>
          </View>
        </View>
      </GestureDetector>
      <GestureDetector gesture={drag}>
        <Animated.View testID="dial-knob" style={[styles.grip, styles.centred, knobPlace]}>
          <View style={[styles.knob, { borderColor: color }]} />
        </Animated.View>
      </GestureDetector>
      <Row gap="md" style={styles.steps}>
        <IconButton
          icon={Minus}
          label="Cooler"
          disabled={disabled || stepFrom <= min}
          onPress={() => step(-1)}
        />
        <IconButton
          icon={Plus}
          label="Warmer"
          disabled={disabled || stepFrom >= max}
          onPress={() => step(1)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // The ring is open at the bottom, so what follows may move up into its square.
  dial: { width: DIAL_SIZE, alignSelf: 'center', marginBottom: -30 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  readout: { paddingBottom: 14 },
  grip: {
    position: 'absolute',
    top: -GRIP_RADIUS,
    left: -GRIP_RADIUS,
    width: 2 * GRIP_RADIUS,
    height: 2 * GRIP_RADIUS,
  },
  knob: {
    width: 34,
    height: 34,
    borderRadius: radius.pill,
    borderWidth: 4,
    backgroundColor: 'white',
  },
  steps: { position: 'absolute', bottom: 36, alignSelf: 'center' },
});
