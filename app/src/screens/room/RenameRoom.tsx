import type { Room } from '@roomtide/core/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useOnline } from '../../api/useOnline';
import { Button, FieldError, IconButton, Sheet } from '../../components';
import { RoomNameFields } from '../setup/RoomNameFields';
import { useRoomNamesForm } from '../setup/useRoomNamesForm';

export function RenameRoom({ room }: { room: Room }): ReactNode {
  const [open, setOpen] = useState(false);
  const online = useOnline();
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
        <RenameForm room={room} onSaved={close} />
      </Sheet>
    </>
  );
}

function RenameForm({ room, onSaved }: { room: Room; onSaved: () => void }): ReactNode {
  const { form, save, saving, refusal } = useRoomNamesForm(room.homeId, [room], onSaved);
  return (
    <>
      <RoomNameFields form={form} index={0} label="Room name" />
      <FieldError message={refusal} />
      <Button label="Save" loading={saving} onPress={save} />
    </>
  );
}
