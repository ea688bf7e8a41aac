import { zodResolver } from '@hookform/resolvers/zod';
import { roomLabelSchema, type RoomLabel } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '../../components';
import { RoomLabelFields } from './RoomLabelFields';

interface RoomLabelFormProps {
  initial?: RoomLabel;
  hint?: string;
  action: string;
  /** What it throws is shown beside the name. */
  save: (label: RoomLabel) => unknown;
}

export function RoomLabelForm({ initial, hint, action, save }: RoomLabelFormProps): ReactNode {
  const { control, handleSubmit, setError, formState } = useForm<RoomLabel>({
    resolver: zodResolver(roomLabelSchema),
    defaultValues: initial ?? { name: '', icon: 'other' },
  });
  const { field: name } = useController({ control, name: 'name' });
  const { field: icon } = useController({ control, name: 'icon' });
  const submit = handleSubmit(async (label) => {
    try {
      await save(label);
    } catch (error) {
      setError('name', { message: (error as Error).message });
    }
  });

  return (
    <>
      <RoomLabelFields
        label="Room name"
        hint={hint}
        error={formState.errors.name?.message}
        value={{ name: name.value, icon: icon.value }}
        onChange={(label) => {
          name.onChange(label.name);
          icon.onChange(label.icon);
        }}
      />
      <Button label={action} loading={formState.isSubmitting} onPress={submit} />
    </>
  );
}
