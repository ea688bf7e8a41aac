import type { Channel, Installation, RoomLabel } from '@roomtide/core/contract';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useState, type ReactNode } from 'react';
import { request } from '../../../api/client';
import { useInstallerAction } from '../../../api/installer';
import { Chips, Notice, Sheet, Text } from '../../../components';
import { scheduleNote } from '../../devices/device-words';
import { NEW_ROOM, roomOptions } from '../../devices/PlaceChips';
import { RoomLabelForm } from '../../room-label/RoomLabelForm';
import { CHANNEL_TYPES, devicesOn, lossWithout } from '../channel-words';
import { closeWith } from './close-with';
import { SaveButton } from './SaveButton';

interface ChannelSheetProps {
  installation: Installation;
  channel: Channel;
  onClose: () => void;
}

export function ChannelSheet({ installation, channel, onClose }: ChannelSheetProps): ReactNode {
  const { homeId, rooms } = installation;
  const [roomId, setRoomId] = useState(channel.roomId);
  const move = useInstallerAction(homeId, () =>
    request('assignChannel', { params: { id: homeId, channelId: channel.id }, body: { roomId } }),
  );
  const addition = useInstallerAction(homeId, (label: RoomLabel) =>
    request('addRoom', { params: { id: homeId }, body: { ...label, channelId: channel.id } }),
  );

  const options = [...roomOptions(rooms), { value: null, label: 'No room', icon: CircleSlash }];
  const deviceCount = devicesOn(installation, channel).length;
  const what =
    deviceCount > 1
      ? `are its ${deviceCount} devices`
      : `is this ${CHANNEL_TYPES[channel.type].toLowerCase()}`;
  const title = `Channel ${channel.number}`;
  const moves = roomId !== channel.roomId;
  const loss = moves ? lossWithout(installation, channel) : null;

  return (
    <Sheet icon={RadioTower} title={title} subtitle={`Which room ${what} in?`} onClose={onClose}>
      <Chips wrap label="Room" options={options} value={roomId} onChange={setRoomId} />
      {loss && <Notice tone="warning" {...loss} />}
      {roomId === NEW_ROOM ? (
        <RoomLabelForm
          hint={scheduleNote(installation)}
          action="Add room"
          save={(label) => addition.mutateAsync(label, closeWith(`${label.name} added`, onClose))}
        />
      ) : (
        <>
          <Text variant="caption" tone="muted">
            Each room keeps its own history and schedule.
          </Text>
          <SaveButton
            action={move}
            label={loss ? 'Move anyway' : 'Move channel'}
            disabled={!moves}
            onPress={() => move.mutate(undefined, closeWith(`${title} moved`, onClose))}
          />
        </>
      )}
    </Sheet>
  );
}
