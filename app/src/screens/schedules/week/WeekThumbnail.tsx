import { weekdayName, type ScheduleBlock } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row, Text } from '../../../components';
import { makeStyles } from '../../../theme';
import { MONDAY_FIRST } from '../wording';
import { placeOnDay } from './day-geometry';
import { HourAxis } from './HourAxis';

const INITIAL_WIDTH = 20;

export function WeekThumbnail({ blocks }: { blocks: readonly ScheduleBlock[] }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden>
      {MONDAY_FIRST.map((weekday) => (
        <Row key={weekday} gap="none">
          <Text variant="eyebrow" tone="muted" allowFontScaling={false} style={styles.initial}>
            {weekdayName(weekday).charAt(0)}
          </Text>
          <View style={styles.track}>
            {blocks
              .filter((block) => block.weekday === weekday && block.level === 'comfort')
              .map((block) => (
                <View key={block.start} style={[styles.comfort, placeOnDay(block)]} />
              ))}
          </View>
        </Row>
      ))}
      <HourAxis inset={INITIAL_WIDTH} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, tint }) => ({
  initial: { width: INITIAL_WIDTH, lineHeight: 13 },
  track: { flex: 1, height: 8, borderRadius: 4, backgroundColor: tint('primary', 0.11) },
  comfort: { borderRadius: 4, backgroundColor: colors.primary },
}));
