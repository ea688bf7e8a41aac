import { zodResolver } from '@hookform/resolvers/zod';
import { routes, type Room } from '@roomtide/core/contract';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Body } from '../../api/client';
import { showRefusal } from '../../api/form-errors';
import { useNameRooms } from '../../api/rooms';

export type RoomNamesForm = UseFormReturn<Body<'nameRooms'>>;

interface RoomNaming {
  form: RoomNamesForm;
  save: () => void;
  saving: boolean;
  refusal: string | undefined;
}

export function useRoomNamesForm(homeId: string, rooms: Room[], onSaved: () => void): RoomNaming {
  const nameRooms = useNameRooms(homeId);
  const form = useForm({
    resolver: zodResolver(routes.nameRooms.body),
    values: {
      rooms: rooms.map(({ id, icon, name, named }) => ({ id, icon, name: named ? name : '' })),
    },
    // The station may report one more room while the first ones are being named.
    resetOptions: { keepDirtyValues: true },
  });
  const save = form.handleSubmit((names) =>
    nameRooms.mutate(names, { onSuccess: onSaved, onError: (error) => showRefusal(form, error) }),
  );
  return { form, save, saving: nameRooms.isPending, refusal: form.formState.errors.root?.message };
}
