import type { Equipment, HomeDevice } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import { Card, Row, Text } from '../../components';
import { formatPercent, formatTempShort } from '../../format';
import { mainReading, silence } from './device-words';
import { RelayTest } from './RelayTest';

function howToTell({ kind, channel, status }: HomeDevice): string {
  if (kind === 'relay') {
    const first = channel === null ? 'listen for the boiler' : 'see what moves';
    return `Switch it on and ${first}. On a manifold, the pin of one actuator takes 3 minutes to rise.`;
  }
  if (kind === 'contact') return 'Open its window, and watch the reading change.';
  return typeof status?.setpoint === 'number'
    ? 'Turn its dial, and watch the setting change here.'
    : 'Warm it in your hand, and watch the reading rise.';
}

function advice(device: HomeDevice): string {
  if (device.membership === 'missing') {
    return 'It is not in the base station’s network. Pair it again, and it returns to its place.';
  }
  if (device.status?.online === false) {
    return 'It is not answering. Check its battery or power, and that it is within range.';
  }
  return device.role === 'boiler'
    ? 'It switches on once a room needs heat and its valve is open. Turn a room up to try it.'
    : `Not sure which one this is? ${howToTell(device)}`;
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
