import { useLayoutEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Points from the middle of the map. */
export interface Point {
  x: number;
  y: number;
}

/** Moves the pin on the UI thread, no farther than `reach`. React hears only of the drop. */
export function usePinDrag(
  { x, y }: Point,
  reach: Point,
  onDrop: (point: Point) => void,
): { position: SharedValue<Point>; drag: PanGesture } {
  const position = useSharedValue({ x, y });
  const grip = useSharedValue({ x: 0, y: 0 });
  useLayoutEffect(() => position.set({ x, y }), [position, x, y]);

  const drag = Gesture.Pan()
    .withTestId('pin-drag')
    // Starting at once keeps the scroll view around the map from taking the touch.
    .minDistance(0)
    .onBegin(({ absoluteX, absoluteY }) => grip.set({ x: x - absoluteX, y: y - absoluteY }))
    .onUpdate(({ absoluteX, absoluteY }) =>
      position.set({
        x: clamp(absoluteX + grip.get().x, -reach.x, reach.x),
        y: clamp(absoluteY + grip.get().y, -reach.y, reach.y),
      }),
    )
    .onEnd(() => scheduleOnRN(onDrop, position.get()));

  return { position, drag };
}
