import { useNavigation } from '@react-navigation/native';
import type { HomeDevice, RoomLabel, Setup } from '@roomtide/core/contract';
import { isInUse } from '@roomtide/core/layout';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { Button, Sheet, Text } from '../../components';
import { DEVICE_ICONS } from '../../format/devices';
import { scheduleNote, whatItIs } from '../devices/device-words';
import { IdentifyCard } from '../devices/IdentifyCard';
import { NEW_ROOM, PlaceChips } from '../devices/PlaceChips';
import { RoomLabelForm } from '../room-label/RoomLabelForm';
import type { Draft } from './draft';

interface SortSheetProps {
  setup: Setup;
  draft: Draft;
  device: HomeDevice;
  onPlace: (place: string | RoomLabel) => void;
  onClose: () => void;
}

export function SortSheet({ setup, draft, device, onPlace, onClose }: SortSheetProps): ReactNode {
  const navigation = useNavigation();
  const [naming, setNaming] = useState(false);

  return (
    <Sheet
      icon={DEVICE_ICONS[device.kind]}
      title={device.name}
      subtitle={whatItIs(device)}
      onClose={onClose}
    >
      {!naming && <IdentifyCard equipment={setup} device={device} />}
      {isInUse(device) ? (
        <>
          <Text variant="small" tone="muted">
            It is in use. To move, replace or remove it, you need the PIN on the base station.
          </Text>
          <Button
            label="Open installer mode"
            icon={KeyRound}
            variant="outline"
            onPress={() => navigation.navigate('InstallerPin')}
          />
        </>
      ) : (
        <PlaceChips
          device={device}
          rooms={draft.rooms.map((room) => ({ ...room, name: room.title }))}
          taken={setup.devices.filter(isInUse).map(({ role }) => role)}
          value={naming ? NEW_ROOM : draft.placeOf(device)}
          onChange={(place) => (place === NEW_ROOM ? setNaming(true) : onPlace(place))}
        />
      )}
      {naming && <RoomLabelForm hint={scheduleNote(setup)} action="Add room" save={onPlace} />}
    </Sheet>
  );
}
