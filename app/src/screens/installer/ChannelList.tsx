import type { Channel, HomeDevice } from '@roomtide/core/contract';
import { isInUse, isNew } from '@roomtide/core/layout';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, EmptyState, ListGroup, ListRow, Section, Stack, Text } from '../../components';
import { signalBadge } from '../../format/devices';
import { useNow } from '../../store/useNow';
import { makeStyles, radius, useTheme } from '../../theme';
import { ROLES } from '../devices/device-words';
import { DeviceRow } from '../devices/DeviceRow';
import { PairingCard } from '../devices/PairingCard';
import { UnusableDevices } from '../devices/UnusableDevices';
import { CHANNEL_TYPES, devicesOn, seenWords } from './channel-words';
import type { PartProps } from './InstallationPanel';
import { ChannelSheet } from './sheets/ChannelSheet';
import { DeviceSheet } from './sheets/DeviceSheet';
import { HOUSE_ROLES, RoleSheet, type HouseRole } from './sheets/RoleSheet';

const LOW_BATTERY = { icon: BatteryLow, tone: 'warning', label: 'Low' } as const;
const NO_BREAK = '\u00a0';
/** A phone shows no more channels than this until it is scrolled. The rest follow the first frame. */
const CHANNELS_AT_FIRST = 2;

export function ChannelList({ installation, onActivity }: PartProps): ReactNode {
  const { channels, devices, rooms, networkListed } = installation;
  /** A channel's id, a device's, or a role. */
  const [openId, setOpenId] = useState<string>();
  const drawn = useDeferredValue(Infinity, CHANNELS_AT_FIRST);
  const roles = Object.keys(HOUSE_ROLES) as HouseRole[];
  const [channel, device, role] = [
    channels.find(({ id }) => id === openId),
    devices.find(({ id }) => id === openId),
    roles.find((name) => name === openId),
  ];
  const sheet = { installation, onClose: () => setOpenId(undefined) };

  function open(id: string): void {
    setOpenId(id);
    onActivity();
  }

  const rowOf = (one: HomeDevice): ReactNode => (
    <DeviceRow
      key={one.id}
      device={one}
      badge={one.status?.batteryLow ? LOW_BATTERY : null}
      onPress={() => open(one.id)}
    />
  );
  const group = (title: string, members: HomeDevice[]): ReactNode =>
    members.length > 0 && (
      <Section title={title}>
        <ListGroup>{members.map(rowOf)}</ListGroup>
      </Section>
    );
  const idle = devices.filter((one) => one.kind !== 'unusable' && !one.channel && !isInUse(one));

  if (channels.length + devices.length === 0 && !networkListed) {
    return (
      <EmptyState
        icon={RadioTower}
        title="No channels yet"
        message="They appear here once the base station reports its devices."
      />
    );
  }
  return (
    <>
      <PairingCard equipment={installation} />
      {group('New devices', idle.filter(isNew))}
      {channels.length > 0 && (
        <Section title="In rooms">
          {channels.slice(0, drawn).map((one) => (
            <ListGroup key={one.id}>
              <ChannelRow
                channel={one}
                roomName={rooms.find(({ id }) => id === one.roomId)?.name ?? 'No room'}
                onPress={() => open(one.id)}
              />
              {devicesOn(installation, one).map(rowOf)}
            </ListGroup>
          ))}
        </Section>
      )}
      {networkListed &&
        roles.map((name) => {
          const holder = devices.find((one) => one.role === name);
          return (
            <Section key={name} title={ROLES[name].label}>
              <ListGroup>
                {holder ? (
                  rowOf(holder)
                ) : (
                  <ListRow
                    icon={ROLES[name].icon}
                    tone="muted"
                    title={HOUSE_ROLES[name].action}
                    subtitle={HOUSE_ROLES[name].without}
                    onPress={() => open(name)}
                  />
                )}
              </ListGroup>
            </Section>
          );
        })}
      {group(
        ROLES.unused.label,
        idle.filter((one) => !isNew(one)),
      )}
      <UnusableDevices devices={devices} onPress={open} />
      {channel && <ChannelSheet {...sheet} channel={channel} />}
      {device && <DeviceSheet {...sheet} device={device} />}
      {role && <RoleSheet {...sheet} role={role} />}
    </>
  );
}

interface ChannelRowProps {
  channel: Channel;
  roomName: string;
  onPress: () => void;
}

function ChannelRow({ channel, roomName, onPress }: ChannelRowProps): ReactNode {
  const styles = useStyles();
  const { foreground } = useTheme().fill('primary');
  const now = useNow();
  const { number, type, batteryLow } = channel;
  const signal = signalBadge(channel);
  const seen = seenWords(channel, now);
  const health = `${signal?.label}${batteryLow ? ', low battery' : ''}`;
  return (
    <ListRow
      aria-label={`Channel ${number}, ${roomName}, ${CHANNEL_TYPES[type]}, ${health}, ${seen}`}
      title={roomName}
      subtitle={`${CHANNEL_TYPES[type]}, ${seen.replaceAll(' ', NO_BREAK)}`}
      left={
        <View style={styles.number}>
          <Text variant="value" color={foreground} maxFontSizeMultiplier={1.4}>
            {number}
          </Text>
        </View>
      }
      right={
        <Stack gap="xs" align="flex-end">
          {signal && <Badge {...signal} />}
          {batteryLow && <Badge {...LOW_BATTERY} />}
        </Stack>
      }
      onPress={onPress}
    />
  );
}

const useStyles = makeStyles(({ fill }) => ({
  number: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: fill('primary').background,
  },
}));
