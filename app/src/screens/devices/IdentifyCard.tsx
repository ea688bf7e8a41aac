import type { DeviceKind, Equipment, HomeDevice } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import { Card, Row, Text } from '../../components';
import { formatPercent, formatTempShort } from '../../format';
import { mainReading, silence } from './device-words';
import { RelayTest } from './RelayTest';

const TURN_IT = 'Turn its dial, and watch the setting change here.';
const HOW_TO_TELL: Record<DeviceKind, string> = {
  valve: TURN_IT,
  thermostat: TURN_IT,
  sensor: 'Warm it in your hand, and watch the reading rise.',
  contact: 'Open its window, and watch the reading change.',
  relay:
    'Switch it on and see what moves. On a manifold, the pin of one actuator rises within 3 minutes.',
  unusable: '',
};

function advice({ kind, membership, role }: HomeDevice): string {
  if (membership === 'missing') {
    return 'It is not in the base station’s network. Pair it again, and it returns to its place.';
  }
  return role === 'boiler'
    ? 'It switches on once a room needs heat and its valve is open. Turn a room up to try it.'
    : `Not sure which one this is? ${HOW_TO_TELL[kind]}`;
}

/** A device's live reading, and how to make it show itself. */
export function IdentifyCard({
  equipment,
  device,
}: {
  equipment: Equipment;
  device: HomeDevice;
}): ReactNode {
  const { kind, role, membership, status } = device;
  const reading = mainReading(device);
  const { humidity = null, setpoint = null } = status?.online ? status : {};
  const extras = [
    setpoint !== null && `set to ${formatTempShort(setpoint)}`,
    humidity !== null && `${formatPercent(humidity)} humidity`,
  ];
  return (
    <Card>
      <Row wrap align="baseline" aria-live="polite">
        {reading ? (
          <Text variant="figure">{reading}</Text>
        ) : (
          <Text variant="heading" tone="muted">
            {silence(device)}
          </Text>
        )}
        <Text variant="label" tone="muted">
          {extras.filter(Boolean).join(' · ')}
        </Text>
      </Row>
      <Text variant="caption" tone="muted">
        {advice(device)}
      </Text>
      {kind === 'relay' && role !== 'boiler' && membership === 'joined' && (
        <RelayTest equipment={equipment} device={device} />
      )}
    </Card>
  );
}
