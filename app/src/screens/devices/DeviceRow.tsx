import type { HomeDevice } from '@roomtide/core/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps, ReactNode } from 'react';
import { Badge, Icon, ListRow, Row, Stack, Text } from '../../components';
import { DEVICE_ICONS } from '../../format/devices';
import { kindOf, mainReading, silence } from './device-words';

interface DeviceRowProps {
  device: HomeDevice;
  /** Something that has just happened to it, or that needs attention. */
  badge?: ComponentProps<typeof Badge> | null;
  onPress: () => void;
}

export function DeviceRow({ device, badge, onPress }: DeviceRowProps): ReactNode {
  const reading = mainReading(device);
  const details = [kindOf(device), !reading && silence(device)].filter(Boolean);
  return (
    <ListRow
      aria-label={[device.name, ...details, reading, badge?.label].filter(Boolean).join(', ')}
      icon={DEVICE_ICONS[device.kind]}
      tone={device.status?.online ? 'primary' : 'muted'}
      title={device.name}
      subtitle={details.join(' · ')}
      right={
        <Row gap="xs">
          <Stack gap="xs" align="flex-end">
            {reading ? <Text variant="value">{reading}</Text> : null}
            {badge && <Badge {...badge} />}
          </Stack>
          <Icon icon={ChevronRight} tone="muted" size={18} />
        </Row>
      }
      onPress={onPress}
    />
  );
}
