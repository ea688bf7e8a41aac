import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../theme';
import { Row } from '../base/Stack';
import { useChangeAnnouncement } from '../base/useAnnouncement';
import { ListRow, type ListRowProps } from '../display/ListRow';
import { Text } from '../display/Text';
import { IconButton } from './IconButton';

interface StepperProps extends Pick<ListRowProps, 'subtitle' | 'icon' | 'tone'> {
  label: string;
  /** Names the buttons ("Increase …") where `label` alone would be ambiguous. */
  spokenLabel?: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
  disabled?: boolean;
}

/** With larger text, the label would be left so little room that its words break. */
const LARGEST_SCALE_IN_ONE_ROW = 1.3;

/** A row with a value between − and +. */
export function Stepper({
  label,
  spokenLabel = label,
  value,
  onChange,
  min,
  max,
  step = 1,
  format = String,
  disabled,
  ...row
}: StepperProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  useChangeAnnouncement(format(value));

  const buttons = (
    <Row gap="xs" justify="flex-end">
      <IconButton
        icon={Minus}
        label={`Decrease ${spokenLabel}`}
        disabled={disabled || value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text variant="heading" align="center" aria-live="polite" style={styles.value}>
        {format(value)}
      </Text>
      <IconButton
        icon={Plus}
        label={`Increase ${spokenLabel}`}
        disabled={disabled || value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );

  if (fontScale <= LARGEST_SCALE_IN_ONE_ROW)
    return <ListRow title={label} right={buttons} {...row} />;
  return (
    <View style={styles.twoRows}>
      <ListRow title={label} {...row} />
      {buttons}
    </View>
  );
}

const styles = StyleSheet.create({
  twoRows: { paddingBottom: space.md },
  value: { minWidth: 60, fontVariant: ['tabular-nums'] },
});
