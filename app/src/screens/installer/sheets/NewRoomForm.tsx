import { zodResolver } from '@hookform/resolvers/zod';
import { routes, type Channel } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { request, type Body } from '../../../api/client';
import { useInstallerAction } from '../../../api/installer';
import { FormTextField } from '../../../components';
import { RoomIconPicker } from '../../setup/RoomIconPicker';
import { closeWith } from './close-with';
import { SaveButton } from './SaveButton';

export function NewRoomForm({
  channel,
  onClose,
}: {
  channel: Channel;
  onClose: () => void;
}): ReactNode {
  const id = channel.homeId;
  const addition = useInstallerAction(id, (body: Body<'addRoom'>) =>
    request('addRoom', { params: { id }, body }),
  );
  const { control, handleSubmit } = useForm<Body<'addRoom'>>({
    resolver: zodResolver(routes.addRoom.body),
    defaultValues: { name: '', icon: 'other', channelId: channel.id },
  });
  const save = handleSubmit((room) =>
    addition.mutate(room, closeWith(`${room.name} added`, onClose)),
  );

  return (
    <>
      <FormTextField control={control} name="name" label="Name of the room" autoComplete="off" />
      <Controller
        control={control}
        name="icon"
        render={({ field: { value, onChange } }) => (
          <RoomIconPicker label="Icon" value={value} onChange={onChange} />
        )}
      />
      <SaveButton action={addition} label="Add room" onPress={save} />
    </>
  );
}
