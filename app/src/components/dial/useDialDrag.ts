import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { pointAt, RING_RADIUS, snap, tempAt } from './geometry';

interface DialDrag {
  position: SharedValue<number>;
  min: number;
  max: number;
  enabled: boolean;
  onNotch: (temp: number) => void;
  /** Null when the knob was only touched, or the system took the touch away. */
  onRelease: (temp: number | null) => void;
}

/** Moves the knob on the UI thread. React hears only of each new notch, and of the release. */
export function useDialDrag({
  position,
  min,
  max,
  enabled,
  onNotch,
  onRelease,
}: DialDrag): PanGesture {
  /** Added to a finger's place on the screen, this gives the knob's on the dial. */
  const grip = useSharedValue({ x: 0, y: 0 });
  const pointedAt = useSharedValue(0);
  const turned = useSharedValue(false);

  return useMemo(
    () =>
      Gesture.Pan()
        .withTestId('dial-drag')
        .enabled(enabled)
        // Starting at once keeps the scroll view around the dial from taking the touch.
        .minDistance(0)
        .onBegin(({ absoluteX, absoluteY }) => {
          const knob = pointAt(position.get(), RING_RADIUS);
          grip.set({ x: knob.x - absoluteX, y: knob.y - absoluteY });
          pointedAt.set(position.get());
          turned.set(false);
        })
        .onUpdate(({ absoluteX, absoluteY }) => {
          const finger = { x: absoluteX + grip.get().x, y: absoluteY + grip.get().y };
          pointedAt.set(tempAt(finger, pointedAt.get()));
          const temp = clamp(pointedAt.get(), min, max);
          if (snap(temp) !== snap(position.get())) {
            turned.set(true);
            scheduleOnRN(onNotch, snap(temp));
          }
          position.set(temp);
        })
        .onEnd((_, completed) => {
          const temp = snap(position.get());
          position.set(temp);
          scheduleOnRN(onRelease, completed && turned.get() ? temp : null);
        }),
    [enabled, grip, max, min, onNotch, onRelease, pointedAt, position, turned],
  );
}
