import type { RoomSettings } from '@roomtide/core/contract';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import { useState, type ReactNode } from 'react';
import { EmptyState, ListGroup, ListRow, Text } from '../../components';
import { formatTemp, formatTempShort, ROOM_ICONS } from '../../format';
import { channelsOf } from './channel-words';
import type { PartProps } from './InstallationPanel';
import { RoomSettingsSheet } from './sheets/RoomSettingsSheet';

const HOW_TO_ADD =
  'To add a room, move its first device: tap it under Channels and choose “New room”.';

function summary({ allowHeating, allowCooling, minTarget, maxTarget }: RoomSettings): string {
  const range = `${formatTempShort(minTarget)} to ${formatTempShort(maxTarget)}`;
  if (allowHeating !== allowCooling) return `${allowHeating ? 'Heats' : 'Cools'} only, ${range}`;
  return allowHeating ? `Targets ${range}` : 'Frost protection only';
}

export function RoomList({ installation, onActivity }: PartProps): ReactNode {
  const { rooms } = installation;
  const [openId, setOpenId] = useState<string>();
  const open = rooms.find(({ id }) => id === openId);

  if (rooms.length === 0)
    return <EmptyState icon={DoorClosed} title="No rooms yet" message={HOW_TO_ADD} />;
  return (
    <>
      <ListGroup>
        {rooms.map((room) => (
          <ListRow
            key={room.id}
            icon={ROOM_ICONS[room.icon].icon}
            title={room.name}
            subtitle={`${channelsOf(installation, room.id)}\n${summary(room)}`}
            value={formatTemp(room.currentTemp)}
            onPress={() => {
              setOpenId(room.id);
              onActivity();
            }}
          />
        ))}
      </ListGroup>
      <Text variant="caption" tone="muted" align="center">
        {HOW_TO_ADD}
      </Text>
      {open && (
        <RoomSettingsSheet
          installation={installation}
          room={open}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
}
