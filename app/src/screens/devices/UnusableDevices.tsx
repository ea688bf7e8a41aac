import type { HomeDevice } from '@roomtide/core/contract';
import Ban from 'lucide-react-native/icons/ban';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { ListGroup, ListRow, Section } from '../../components';
import { formatNames, plural } from '../../format';
import { UNUSABLE_REASONS } from './device-words';

interface UnusableDevicesProps {
  devices: HomeDevice[];
  onPress?: (deviceId: string) => void;
}

export function UnusableDevices({ devices, onPress }: UnusableDevicesProps): ReactNode {
  const others = devices.filter(({ unusableReason }) => unusableReason === 'not_climate');
  if (devices.every(({ kind }) => kind !== 'unusable')) return null;
  return (
    <Section title="Roomtide cannot use">
      <ListGroup>
        {devices.map(
          ({ id, name, unusableReason: reason }) =>
            reason &&
            reason !== 'not_climate' && (
              <ListRow
                key={id}
                icon={Ban}
                tone="warning"
                title={name}
                subtitle={UNUSABLE_REASONS[reason]}
                onPress={onPress && (() => onPress(id))}
              />
            ),
        )}
        {others.length > 0 && (
          <ListRow
            icon={Lightbulb}
            tone="muted"
            title={`${plural(others.length, 'device')} for other things`}
            subtitle={formatNames(others.map(({ name }) => name))}
          />
        )}
      </ListGroup>
    </Section>
  );
}
