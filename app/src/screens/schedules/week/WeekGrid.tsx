import { storedBlocks, weekdayName } from '@roomtide/core/contract';
import { blocksOn } from '@roomtide/core/schedule';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Card, Text } from '../../../components';
import { size, space } from '../../../theme';
import { MONDAY_FIRST, describeDay } from '../wording';
import { DayBar, type DayBarProps } from './DayBar';
import { DraggableDay, type DayEditing } from './DraggableDay';
import { HourAxis } from './HourAxis';

const LABEL_WIDTH = 42;

interface WeekGridProps extends Omit<DayBarProps, 'width' | 'weekday'> {
  chosenDay: number;
  onChooseDay: (weekday: number) => void;
  /** Left out where the week is only shown. */
  editing?: DayEditing;
}

/** The week at a glance. The chosen day grows and shows its blocks' handles. */
export function WeekGrid({
  blocks,
  season,
  refused,
  chosenDay,
  onChooseDay,
  editing,
}: WeekGridProps): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <Card gap="none" style={styles.card}>
      <HourAxis inset={LABEL_WIDTH} />
      <View
        role="radiogroup"
        aria-label="Day of the week"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width - LABEL_WIDTH)}
      >
        {MONDAY_FIRST.map((weekday) => {
          const bar = { blocks, weekday, season, refused, width };
          const chosen = weekday === chosenDay;
          return (
            <Pressable
              key={weekday}
              role="radio"
              aria-label={`${weekdayName(weekday)}, ${describeDay(blocksOn(storedBlocks(blocks), weekday))}`}
              aria-checked={chosen}
              onPress={() => onChooseDay(weekday)}
              style={[styles.row, chosen && styles.chosenRow]}
            >
              <Text variant="badge" tone={chosen ? 'primary' : 'muted'} maxFontSizeMultiplier={1.3}>
                {weekdayName(weekday).slice(0, 3)}
              </Text>
              <View aria-hidden style={styles.bar}>
                {editing ? (
                  <DraggableDay {...bar} chosen={chosen} editing={editing} />
                ) : (
                  <DayBar {...bar} />
                )}
              </View>
            </Pressable>
          );
        })}
      </View>
      <Text variant="caption" tone="muted" align="center" style={styles.hint}>
        {editing
          ? 'Drag a block or its edges. The rest is eco.'
          : 'Time outside the blocks is eco.'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10, userSelect: 'none' },
  row: { height: size.touch, justifyContent: 'center' },
  chosenRow: { height: 58 },
  bar: { position: 'absolute', left: LABEL_WIDTH, right: 0, top: 0, bottom: 0 },
  hint: { marginTop: space.xs },
});
