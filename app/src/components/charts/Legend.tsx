import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Text } from '../display/Text';

export interface LegendEntry {
  label: string;
  color: string;
  mark: 'line' | 'dashes' | 'block';
}

export function Swatch({ color, mark }: Omit<LegendEntry, 'label'>): ReactNode {
  const piece = <View style={[styles[mark], { backgroundColor: color }]} />;
  return (
    <View style={styles.swatch}>
      {piece}
      {mark === 'dashes' && piece}
    </View>
  );
}

export function Legend({ entries }: { entries: readonly LegendEntry[] }): ReactNode {
  return (
    <View role="list" aria-label="Legend" style={styles.legend}>
      {entries.map(({ label, color, mark }, place) => (
        <View key={place} role="listitem" style={styles.entry}>
          <Swatch color={color} mark={mark} />
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%' },
  swatch: { flexDirection: 'row', justifyContent: 'center', width: 14, gap: 3 },
  line: { width: 14, height: 3, borderRadius: 1.5 },
  dashes: { width: 5.5, height: 2 },
  block: { width: 11, height: 11, borderRadius: 3 },
});
