import type { Channel } from '@roomtide/core/contract';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Signal from 'lucide-react-native/icons/signal';
import SignalHigh from 'lucide-react-native/icons/signal-high';
import SignalMedium from 'lucide-react-native/icons/signal-medium';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, EmptyState, ListGroup, ListRow, Stack, Text } from '../../components';
import { formatAge, formatPercent } from '../../format';
import { useNow } from '../../store/useNow';
import { makeStyles, radius } from '../../theme';
import { CHANNEL_TYPES } from './channel-words';
import type { PartProps } from './InstallationPanel';
import { ChannelSheet } from './sheets/ChannelSheet';

const NO_BREAK = '\u00a0';
const WEAK_BELOW = 30;
const STRONG_FROM = 70;

function signalBadge({ online, signalPct }: Channel): ComponentProps<typeof Badge> {
  const label = formatPercent(signalPct);
  if (!online) return { icon: WifiOff, tone: 'danger', label: 'No signal' };
  if (signalPct < WEAK_BELOW)
    return { icon: SignalMedium, tone: 'warning', label: `${label} weak` };
  return { icon: signalPct < STRONG_FROM ? SignalHigh : Signal, tone: 'success', label };
}

export function ChannelList({ installation, onActivity }: PartProps): ReactNode {
  const { channels, rooms } = installation;
  const [openId, setOpenId] = useState<string>();
  const open = channels.find(({ id }) => id === openId);

  if (channels.length === 0) {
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
      <ListGroup>
        {channels.map((channel) => (
          <ChannelRow
            key={channel.id}
            channel={channel}
            roomName={rooms.find(({ id }) => id === channel.roomId)?.name ?? 'No room'}
            onPress={() => {
              setOpenId(channel.id);
              onActivity();
            }}
          />
        ))}
      </ListGroup>
      <Text variant="caption" tone="muted" align="center">
        Tap a channel to move it to another room, or to a new one.
      </Text>
      {open && (
        <ChannelSheet
          installation={installation}
          channel={open}
          onClose={() => setOpenId(undefined)}
        />
      )}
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
  const now = useNow();
  const { number, type, lastSeen, online, batteryLow } = channel;
  const signal = signalBadge(channel);
  const seen = lastSeen ? `seen ${formatAge(lastSeen, now)}` : 'never seen';
  const health = `${online ? 'signal ' : ''}${signal.label}${batteryLow ? ', low battery' : ''}`;
  return (
    <ListRow
      aria-label={`Channel ${number}, ${roomName}, ${CHANNEL_TYPES[type]}, ${health}, ${seen}`}
      title={roomName}
      subtitle={`${CHANNEL_TYPES[type]}, ${seen.replaceAll(' ', NO_BREAK)}`}
      left={
        <View style={styles.number}>
          <Text variant="value" tone="primary" maxFontSizeMultiplier={1.4}>
            {number}
          </Text>
        </View>
      }
      right={
        <Stack gap="xs" align="flex-end">
          <Badge {...signal} />
          {batteryLow && <Badge icon={BatteryLow} tone="warning" label="Low" />}
        </Stack>
      }
      onPress={onPress}
    />
  );
}

const useStyles = makeStyles(({ tint }) => ({
  number: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: tint('primary'),
  },
}));
