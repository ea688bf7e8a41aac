import { deviceRoleSchema, type DeviceEdit } from '@roomtide/core/contract';
import { useState, type ReactNode } from 'react';
import { useChangeDevice } from '../../../api/installer';
import { Notice } from '../../../components';
import { scheduleNote } from '../../devices/device-words';
import { NEW_ROOM, PlaceChips } from '../../devices/PlaceChips';
import { RoomLabelForm } from '../../room-label/RoomLabelForm';
import { lossWithout } from '../channel-words';
import { closeWith } from './close-with';
import type { DeviceFormProps } from './DeviceSheet';
import { SaveButton } from './SaveButton';

export function PlaceForm({ installation, device, onClose }: DeviceFormProps): ReactNode {
  const present = device.roomId ?? device.role ?? '';
  const [chosen, setChosen] = useState(present);
  const change = useChangeDevice(installation.homeId);
  const role = deviceRoleSchema.safeParse(chosen).data;
  const moves = chosen !== present;
  const loss = moves ? lossWithout(installation, device) : null;
  const ousted =
    moves && role !== 'unused' && installation.devices.find((other) => other.role === role);
  const to = (place: DeviceEdit['place']): Parameters<typeof change.mutate> => [
    { deviceId: device.id, place },
    closeWith(`${device.name} moved`, onClose),
  ];

  return (
    <>
      <PlaceChips device={device} rooms={installation.rooms} value={chosen} onChange={setChosen} />
      {loss && <Notice tone="warning" {...loss} />}
      {ousted && <Notice message={`It takes the place of ${ousted.name}.`} />}
      {chosen === NEW_ROOM ? (
        <RoomLabelForm
          hint={scheduleNote(installation)}
          action="Add room"
          save={(newRoom) => change.mutateAsync(...to({ newRoom }))}
        />
      ) : (
        <SaveButton
          action={change}
          label={loss ? 'Move anyway' : 'Move device'}
          disabled={!moves}
          onPress={() => change.mutate(...to(role ? { role } : { roomId: chosen }))}
        />
      )}
    </>
  );
}
