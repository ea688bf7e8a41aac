import { useNavigation } from '@react-navigation/native';
import type { Fault } from '@roomtide/core/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Card, Icon, Text } from '../../components';
import { size, space } from '../../theme';
import { FAULT_SIGNS } from './fault-signs';

interface AttentionLineProps {
  faults: Fault[] | undefined;
  /** It opens the health screen unless given. */
  onPress?: () => void;
}

/** The most urgent fault, and how many more there are. */
export function AttentionLine({ faults = [], onPress }: AttentionLineProps): ReactNode {
  const navigation = useNavigation();
  const [worst, ...others] = faults;
  if (!worst) return null;
  const { icon, tone } = FAULT_SIGNS[worst.kind];
  const more = others.length > 0 ? `, and ${others.length} more` : '';
  return (
    <Card
      tone={tone}
      padded={false}
      aria-label={`Needs attention: ${worst.title}${more}`}
      onPress={onPress ?? (() => navigation.navigate('Health'))}
      style={styles.line}
    >
      <Icon icon={icon} tone={tone} size={18} />
      <Text variant="label" numberOfLines={2} grow>
        {worst.title}
      </Text>
      {others.length > 0 && <Badge tone={tone} label={`+${others.length}`} />}
      <Icon icon={ChevronRight} tone="muted" size={18} />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.touch,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
  },
});
