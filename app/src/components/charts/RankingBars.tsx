import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, useTheme } from '../../theme';
import { Row } from '../base/Stack';
import { Text } from '../display/Text';
import { colorOf, type Paint } from './paint';

interface RankingRow extends Paint {
  key: string;
  label: string;
  value: number;
  /** The value with its unit. */
  text: string;
  /** A muted remark after it, such as "−8%". */
  note?: string;
}

const FIGURE_WIDTH = 9;

/** One horizontal bar per row, in the order given, scaled to the largest. */
export function RankingBars({ rows }: { rows: readonly RankingRow[] }): ReactNode {
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const largest = Math.max(...rows.map((row) => row.value), 0) || 1;
  // Equal columns keep the bars on one scale.
  const columnFor = (part: 'text' | 'note'): { minWidth: number; flexShrink: number } => ({
    minWidth: Math.max(...rows.map((row) => row[part]?.length ?? 0)) * FIGURE_WIDTH * fontScale,
    flexShrink: 0,
  });
  const hasNotes = rows.some((row) => row.note);
  return (
    <View role="list">
      {rows.map((row) => (
        <Row key={row.key} accessible role="listitem" style={styles.row}>
          <Text variant="label" numberOfLines={2} style={styles.label}>
            {row.label}
          </Text>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                {
                  width: `${(Math.max(row.value, 0) / largest) * 100}%`,
                  backgroundColor: colorOf(row, theme),
                },
              ]}
            />
          </View>
          <Text variant="value" align="right" style={columnFor('text')}>
            {row.text}
          </Text>
          {hasNotes && (
            <Text variant="caption" tone="muted" align="right" style={columnFor('note')}>
              {row.note}
            </Text>
          )}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 38, paddingVertical: 5 },
  label: { width: '32%', flexShrink: 0 },
  track: { flex: 1 },
  bar: { height: 8, borderRadius: radius.pill },
});
