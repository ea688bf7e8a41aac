import type { ReactNode } from 'react';
import { Row, Text } from '../../../components';

/** The outer labels get half a slot, so that the inner ones are centred on their hours. */
const HOURS = [
  { label: '00', flex: 1, textAlign: 'left' },
  { label: '06', flex: 2, textAlign: 'center' },
  { label: '12', flex: 2, textAlign: 'center' },
  { label: '18', flex: 2, textAlign: 'center' },
  { label: '24', flex: 1, textAlign: 'right' },
] as const;

/** The hours of a day's bar, which starts `inset` from the left. */
export function HourAxis({ inset = 0 }: { inset?: number }): ReactNode {
  return (
    <Row aria-hidden gap="none" style={{ marginLeft: inset }}>
      {HOURS.map(({ label, ...slot }) => (
        <Text key={label} variant="badge" tone="muted" allowFontScaling={false} style={slot}>
          {label}
        </Text>
      ))}
    </Row>
  );
}
