import { zodResolver } from '@hookform/resolvers/zod';
import { areaSchema } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useSetRoomSizes } from '../../api/costs';
import { useRooms } from '../../api/rooms';
import { useOnline } from '../../api/useOnline';
import { Button, FormTextField, Notice, Text } from '../../components';
import { ROOM_ICONS } from '../../format';
import { useLeaveOnceSaved } from '../../navigation/useLeaveOnceSaved';
import { costsScreen, type CostsProps } from './costsScreen';
import { parseSmall } from './typed-amounts';

/** By room id. */
const sizesSchema = z.record(
  z.string(),
  z
    .string()
    .optional()
    .transform((text) => (text?.trim() ? parseSmall(text) : null))
    .pipe(areaSchema.nullable()),
);

function RoomSizes({ home, costs: { roomSizes } }: CostsProps): ReactNode {
  const online = useOnline();
  const rooms = useRooms(home.id).data ?? [];
  const saving = useSetRoomSizes(home.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(sizesSchema),
    defaultValues: Object.fromEntries(
      roomSizes.map(({ roomId, areaM2 }) => [roomId, String(areaM2 ?? '')]),
    ),
  });
  useLeaveOnceSaved(formState.isDirty, saving.isSuccess ? 'Room sizes saved' : undefined);

  return (
    <>
      <Text tone="muted">
        An hour in a large room costs more than in a small one. A rough size will do, and you can
        leave any of them empty.
      </Text>
      {roomSizes.map(({ roomId, usualM2 }) => {
        const room = rooms.find(({ id }) => id === roomId);
        return (
          room && (
            <FormTextField
              key={roomId}
              control={control}
              name={roomId}
              label={room.name}
              icon={ROOM_ICONS[room.icon].icon}
              placeholder={`Usually ${usualM2}`}
              suffix="m²"
              inputMode="decimal"
            />
          )
        );
      })}
      {saving.error && <Notice tone="danger" message={saving.error.message} />}
      <Button
        label="Save"
        disabled={!online}
        loading={saving.isPending}
        onPress={handleSubmit((sizes) =>
          saving.mutate({
            rooms: Object.entries(sizes).map(([roomId, areaM2]) => ({ roomId, areaM2 })),
          }),
        )}
      />
    </>
  );
}

export const RoomSizesScreen = costsScreen('Room sizes', RoomSizes);
