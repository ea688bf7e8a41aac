import { useNavigation } from '@react-navigation/native';
import type { Home, Room } from '@roomtide/core/contract';
import Droplet from 'lucide-react-native/icons/droplet';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Card, FittedText, Icon, IconTile, Row, Stack, Text } from '../../components';
import { formatPercent, formatTemp, formatWhen, ROOM_ICONS } from '../../format';
import { useNow } from '../../store/useNow';
import { roomBadges } from '../room/room-badges';
import { targetSummary } from '../room/room-status';

interface RoomCardProps extends Pick<
  Home,
  'timezone' | 'systemMode' | 'stationOnline' | 'stationConnected'
> {
  room: Room;
  /** Has a row of the grid to itself. */
  wide: boolean;
}

/** The cache keeps unchanged rooms as they are, so one room's update redraws one card. */
export const RoomCard = memo(function RoomCard({
  room,
  wide,
  timezone,
  systemMode,
  stationOnline,
  stationConnected,
}: RoomCardProps) {
  const navigation = useNavigation();
  const now = useNow();
  const badges = roomBadges(room, { stationOnline, stationConnected });
  const target = targetSummary(room, systemMode, timezone, now);
  const lastSeen = room.online && stationOnline && stationConnected ? null : room.lastSeen;
  const spoken = [
    room.name,
    room.currentTemp === null ? 'no reading' : formatTemp(room.currentTemp),
    room.humidity !== null && `humidity ${formatPercent(room.humidity)}`,
    target,
    ...badges.map(({ label }) => label),
  ];

  const temperature = (
    <Text variant="figure" tone={lastSeen ? 'muted' : 'text'} style={styles.whole}>
      {formatTemp(room.currentTemp)}
    </Text>
  );
  const humidity = room.humidity !== null && (
    <Row style={styles.humidity}>
      <Icon icon={Droplet} tone="muted" size={12} />
      <Text variant="caption" tone="muted">
        {formatPercent(room.humidity)}
      </Text>
    </Row>
  );
  const outlook = (
    <Stack gap="none" style={styles.outlook}>
      <Text variant="caption" tone="muted">
        {target}
      </Text>
      {lastSeen ? (
        <Text variant="caption" tone="muted">
          Last seen {formatWhen(lastSeen, timezone, now)}
        </Text>
      ) : null}
    </Stack>
  );
  const signs = badges.map((badge) => <Badge key={badge.label} {...badge} />);

  return (
    <Card
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('RoomDetail', { roomId: room.id })}
      style={styles.card}
    >
      <Row>
        <IconTile icon={ROOM_ICONS[room.icon].icon} size={32} />
        <FittedText variant="strong" numberOfLines={2} grow style={styles.name}>
          {room.name}
        </FittedText>
        {wide && temperature}
      </Row>
      {wide ? (
        <Row align="flex-start">
          <Row grow wrap>
            {signs}
            {outlook}
          </Row>
          {humidity}
        </Row>
      ) : (
        <>
          <Stack gap="none">
            <Row justify="space-between" gap="xs" wrap>
              {temperature}
              {humidity}
            </Row>
            {outlook}
          </Stack>
          <Row gap="xs" wrap>
            {signs}
          </Row>
        </>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  // A second line then leaves the temperature level with the next card's.
  name: { marginVertical: -4 },
  whole: { flexShrink: 0 },
  outlook: { maxWidth: '100%' },
  humidity: { gap: 2, paddingVertical: 2.5 },
});
