import { LIMITS } from '@roomtide/core/contract';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useServices } from '../../services';
import { radius, useTheme, type Tone } from '../../theme';
import { isStrayTap } from '../base/second-tap';
import { Row } from '../base/Stack';
import { IconButton } from '../controls/IconButton';
import { DialFace } from './DialFace';
import { DialReadout, type DialReading, type ShowDragged } from './DialReadout';
import { CENTRE, DIAL_SIZE, pointAt, RING_RADIUS, snap, tempAt } from './geometry';
import { useDialDrag } from './useDialDrag';

const GRIP_RADIUS = 30;

interface DialProps extends DialReading {
  /** Where − and + count from. */
  stepFrom: number;
  /** Marked on the ring. */
  measured: number | null;
  tone: Tone;
  onChange: (value: number) => void;
}

export function Dial(props: DialProps): ReactNode {
  const { value, stepFrom, min, max, measured, tone, disabled, onChange } = props;
  const { haptics } = useServices();
  const color = useTheme().colors[disabled ? 'muted' : tone];
  const [turning, setTurning] = useState(false);
  const showDragged = useRef<ShowDragged>(null);
  const position = useSharedValue(value ?? min);

  useEffect(() => {
    if (!turning) position.set(withTiming(value ?? min, { duration: 180 }));
  }, [min, position, turning, value]);

  const onNotch = useCallback(
    (temp: number) => {
      setTurning(true);
      showDragged.current?.(temp);
      if (temp === min || temp === max) haptics.limit();
      else haptics.step();
    },
    [haptics, max, min],
  );
  const onRelease = useCallback(
    (temp: number | null) => {
      setTurning(false);
      showDragged.current?.(null);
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
    .onStart(({ x, y, absoluteX, absoluteY }) => {
      const offRing = Math.abs(Math.hypot(x - CENTRE, y - CENTRE) - RING_RADIUS);
      const temp = tempAt({ x, y });
      if (offRing >= 22 || temp < LIMITS.minTarget || temp > LIMITS.maxTarget) return;
      if (!isStrayTap({ control: position, x: absoluteX, y: absoluteY })) jumpTo(temp);
    });

  const knobPlace = useAnimatedStyle(() => {
    const { x, y } = pointAt(position.get(), RING_RADIUS);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <View style={styles.dial}>
      <GestureDetector gesture={tapOnRing} touchAction="pan-y">
        <View collapsable={false}>
          <DialReadout {...props} ref={showDragged} onStep={step}>
            <DialFace position={position} min={min} max={max} measured={measured} color={color} />
          </DialReadout>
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
