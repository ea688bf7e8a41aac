import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Text } from '../../../components';

const HOURS = ['00', '06', '12', '18', '24'];
const LABEL_WIDTH = 20;

/** The hours of a day's bar, which starts `inset` from the left. */
export function HourAxis({ inset = 0 }: { inset?: number }): ReactNode {
  return (
    <Row
      aria-hidden
      justify="space-between"
      style={{ marginLeft: inset - LABEL_WIDTH / 2, marginRight: -LABEL_WIDTH / 2 }}
    >
      {HOURS.map((hour) => (
        <Text key={hour} variant="badge" tone="muted" allowFontScaling={false} style={styles.label}>
          {hour}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { width: LABEL_WIDTH, fontSize: 11, textAlign: 'center' },
});
