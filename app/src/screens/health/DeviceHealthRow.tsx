import type { DeviceHealth } from '@roomtide/core/contract';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, IconTile, Row, Stack, Text } from '../../components';
import { formatAge } from '../../format';
import { batteryBadge, DEVICE_ICONS, signalBadge } from '../../format/devices';
import { useNow } from '../../store/useNow';
import { space } from '../../theme';
import { FAULT_SIGNS } from './fault-signs';

export const DeviceHealthRow = memo(function DeviceHealthRow({ device }: { device: DeviceHealth }) {
  const now = useNow();
  const { name, kind, place, lastSeen, faults } = device;
  const contact = lastSeen ? `seen ${formatAge(lastSeen, now)}` : 'not seen yet';
  const badges = [
    // The battery's own badge says so.
    ...faults
      .filter((fault) => fault.kind !== 'lowBattery')
      .map(({ kind, label }) => ({ ...FAULT_SIGNS[kind], label })),
    batteryBadge(device),
    signalBadge(device),
  ].filter((badge) => badge !== null);

  return (
    <Row
      accessible
      role="group"
      aria-label={[name, place, contact, ...badges.map(({ label }) => label)].join(', ')}
      gap="md"
      align="flex-start"
      style={styles.row}
    >
      <IconTile icon={DEVICE_ICONS[kind]} tone={faults.length > 0 ? 'warning' : 'primary'} />
      <Stack gap="none" grow>
        <Text variant="strong">{name}</Text>
        <Text variant="caption" tone="muted">
          {place} · {contact}
        </Text>
        {badges.length > 0 && (
          <Row gap="xs" wrap style={styles.badges}>
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </Row>
        )}
      </Stack>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: space.md },
  badges: { marginTop: 6 },
});
