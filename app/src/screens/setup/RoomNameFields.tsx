import type { RoomIcon } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FormTextField, Stack } from '../../components';
import { ROOM_ICONS } from '../../format';
import { RoomIconPicker } from './RoomIconPicker';
import type { RoomNamesForm } from './useRoomNamesForm';

interface RoomNameFieldsProps {
  form: RoomNamesForm;
  index: number;
  label: string;
  hint?: string;
}

export function RoomNameFields({ form, index, label, hint }: RoomNameFieldsProps): ReactNode {
  const namePath = `rooms.${index}.name` as const;
  const {
    field: { value: icon, onChange },
  } = useController({ control: form.control, name: `rooms.${index}.icon` });

  /** An icon also names the room, until the user has typed a name of their own. */
  function pick(picked: RoomIcon): void {
    const name = form.getValues(namePath);
    if (picked !== 'other' && (name === '' || name === ROOM_ICONS[icon].label)) {
      form.setValue(namePath, ROOM_ICONS[picked].label, {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
    onChange(picked);
  }

  return (
    <Stack>
      <FormTextField
        control={form.control}
        name={namePath}
        label={label}
        hint={hint}
        placeholder="Type a name or pick an icon"
        autoComplete="off"
      />
      <RoomIconPicker label={`${label}: icon`} value={icon} onChange={pick} />
    </Stack>
  );
}
