import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow, type ListRowProps } from '../display/ListRow';
import { Text } from '../display/Text';
import { Row } from '../layout/Stack';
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
  return (
    <ListRow
      title={label}
      right={
        <Row gap="xs">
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
      }
      {...row}
    />
  );
}

const styles = StyleSheet.create({ value: { minWidth: 60, fontVariant: ['tabular-nums'] } });
