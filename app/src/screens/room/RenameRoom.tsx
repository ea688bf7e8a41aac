import type { Room } from '@roomtide/core/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useNameRooms } from '../../api/rooms';
import { useOnline } from '../../api/useOnline';
import { IconButton, Sheet } from '../../components';
import { RoomLabelForm } from '../room-label/RoomLabelForm';

export function RenameRoom({ room }: { room: Room }): ReactNode {
  const [open, setOpen] = useState(false);
  const online = useOnline();
  const naming = useNameRooms(room.homeId);
  const close = (): void => setOpen(false);
  return (
    <>
      <IconButton
        icon={Pencil}
        label="Rename room"
        disabled={!online}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={close} title="Rename room">
        <RoomLabelForm
          initial={{ name: room.named ? room.name : '', icon: room.icon }}
          action="Save"
          save={(label) => naming.mutateAsync({ rooms: [{ ...label, id: room.id }] }).then(close)}
        />
      </Sheet>
    </>
  );
}
