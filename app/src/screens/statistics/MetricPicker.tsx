import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CheckRow, Icon, ListGroup, Sheet, Text, Touchable } from '../../components';
import { size, space } from '../../theme';
import { METRICS, type Metric } from './metrics';

interface MetricPickerProps {
  value: Metric;
  onChange: (metric: Metric) => void;
}

export function MetricPicker({ value, onChange }: MetricPickerProps): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${value.title}, change what the chart shows`}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <Text variant="strong">{value.title}</Text>
        <Icon icon={ChevronDown} size={18} />
      </Touchable>
      <Sheet open={open} onClose={() => setOpen(false)} title="Show in the chart">
        <ListGroup>
          {METRICS.map((metric) => (
            <CheckRow
              key={metric.measure}
              role="radio"
              icon={metric.icon}
              title={metric.title}
              subtitle={metric.subtitle}
              checked={metric === value}
              onPress={() => {
                onChange(metric);
                setOpen(false);
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: size.touch },
});
