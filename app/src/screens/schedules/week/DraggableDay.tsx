import type { ScheduleBlock } from '@roomtide/core/contract';
import { dragBlock, gripAt, nearestStep } from '@roomtide/core/schedule';
import { MINUTES_PER_DAY } from '@roomtide/core/time';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Text } from '../../../components';
import { useServices } from '../../../services';
import { makeStyles, radius, size, space } from '../../../theme';
import { formatSpan } from '../wording';
import { DayBar, type DayBarProps } from './DayBar';

export interface DayEditing {
  onMove: (block: ScheduleBlock, moved: ScheduleBlock, draggedOn: number) => void;
  onOpen: (block: ScheduleBlock) => void;
  onAddAt: (minutes: number) => void;
}

interface DraggableDayProps extends DayBarProps {
  chosen: boolean;
  editing: DayEditing;
}

interface Drag {
  block: ScheduleBlock;
  moved: ScheduleBlock;
}

/** Kept outside the gesture, which is built anew if the screen redraws during a drag. */
interface Touch {
  /** An event's own translation leaves out the way that the finger went before the drag began. */
  downAt: number;
  shown: string;
}

/** Runs in JavaScript: a drag moves in steps, and each step redraws only one block and its label. */
function dayGesture(
  { blocks, weekday, width, chosen, editing }: DraggableDayProps,
  touch: Touch,
  show: (drag: Drag | null) => void,
): ReturnType<typeof Gesture.Race> {
  const toMinutes = (points: number): number => (points / width) * MINUTES_PER_DAY;

  function dragTo(x: number): Drag | null {
    const grip = gripAt(blocks, weekday, toMinutes(touch.downAt), toMinutes(size.touch / 2));
    return (
      grip && { block: grip.block, moved: dragBlock(blocks, grip, toMinutes(x - touch.downAt)) }
    );
  }

  const pan = Gesture.Pan()
    .withTestId(chosen ? 'chosen-day' : 'day')
    .runOnJS(true)
    .maxPointers(1)
    // Sideways drags a block; up and down is left to the page.
    .activeOffsetX([-3, 3])
    .failOffsetY([-6, 6])
    .onBegin(({ x }) => {
      touch.downAt = x;
      touch.shown = '';
    })
    .onUpdate(({ x }) => {
      const drag = dragTo(x);
      if (!drag || formatSpan(drag.moved) === touch.shown) return;
      touch.shown = formatSpan(drag.moved);
      show(drag);
    })
    .onEnd(({ x }, completed) => {
      const drag = completed && dragTo(x);
      if (drag) editing.onMove(drag.block, drag.moved, weekday);
    })
    .onFinalize(() => show(null));

  const tap = Gesture.Tap()
    // A tap on another day only chooses it.
    .enabled(chosen)
    .runOnJS(true)
    .maxDistance(6)
    .onEnd(({ x }, completed) => {
      if (!completed) return;
      const grip = gripAt(blocks, weekday, toMinutes(x), toMinutes(space.md));
      if (grip) editing.onOpen(grip.block);
      else editing.onAddAt(nearestStep(toMinutes(x)));
    });

  return Gesture.Race(pan, tap);
}

export function DraggableDay(props: DraggableDayProps): ReactNode {
  const { blocks, weekday, season, refused, width, chosen } = props;
  const styles = useStyles();
  const { haptics } = useServices();
  const [drag, setDrag] = useState<Drag | null>(null);
  const [touch] = useState<Touch>({ downAt: 0, shown: '' });
  const gesture = useMemo(() => dayGesture(props, touch, setDrag), [props, touch]);

  useEffect(() => {
    if (drag) haptics.step();
  }, [drag, haptics]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} testID={chosen ? 'chosen-day' : undefined} style={styles.day}>
        <DayBar
          weekday={weekday}
          season={season}
          refused={refused}
          width={width}
          blocks={blocks.map((block) => (block === drag?.block ? drag.moved : block))}
          handles={chosen || drag !== null}
        />
        {drag && (
          <View style={styles.bubble}>
            <Text variant="value" tone="card" allowFontScaling={false}>
              {formatSpan(drag.moved)}
            </Text>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  day: { flex: 1 },
  bubble: {
    position: 'absolute',
    top: -32,
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
}));
