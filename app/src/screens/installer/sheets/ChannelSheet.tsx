import { LIMITS, type Channel, type Installation } from '@roomtide/core/contract';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Plus from 'lucide-react-native/icons/plus';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useState, type ReactNode } from 'react';
import { request } from '../../../api/client';
import { useInstallerAction } from '../../../api/installer';
import { Chips, Notice, Sheet, Text, type ChipOption } from '../../../components';
import { ROOM_ICONS } from '../../../format';
import { CHANNEL_TYPES, lossWithout } from '../channel-words';
import { closeWith } from './close-with';
import { NewRoomForm } from './NewRoomForm';
import { SaveButton } from './SaveButton';

const NEW_ROOM = 'new';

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

  const options: ChipOption<string | null>[] = [
    ...rooms.map(({ id, name, icon }) => ({ value: id, label: name, icon: ROOM_ICONS[icon].icon })),
    { value: null, label: 'No room', icon: CircleSlash },
    {
      value: NEW_ROOM,
      label: 'New room',
      icon: Plus,
      disabled: rooms.length >= LIMITS.roomsPerHome,
    },
  ];
  const title = `Channel ${channel.number}`;
  const moves = roomId !== channel.roomId;
  const loss = moves ? lossWithout(installation, channel) : null;

  return (
    <Sheet
      icon={RadioTower}
      title={title}
      subtitle={`Which room is this ${CHANNEL_TYPES[channel.type].toLowerCase()} in?`}
      onClose={onClose}
    >
      <Chips wrap label="Room" options={options} value={roomId} onChange={setRoomId} />
      {loss && <Notice tone="warning" {...loss} />}
      {roomId === NEW_ROOM ? (
        <NewRoomForm channel={channel} onClose={onClose} />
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
