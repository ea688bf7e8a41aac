import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme, type Tone } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
}

export function Badge({ label, icon, tone = 'muted' }: BadgeProps): ReactNode {
  const { tint } = useTheme();
  return (
    <View style={styles.hug}>
      <View style={[styles.pill, { backgroundColor: tint(tone) }]}>
        {icon && <Icon icon={icon} tone={tone} size={13} />}
        <Text variant="badge" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill as narrow as its label in a column, and centred in a row.
  hug: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
});
