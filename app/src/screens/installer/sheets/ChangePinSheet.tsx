import { zodResolver } from '@hookform/resolvers/zod';
import { routes } from '@roomtide/core/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { request } from '../../../api/client';
import { useInstallerAction } from '../../../api/installer';
import { FormCodeField, Sheet } from '../../../components';
import { closeWith } from './close-with';
import { SaveButton } from './SaveButton';

const typedTwiceSchema = routes.changeInstallerPin.body
  .extend({ again: z.string() })
  .refine(({ pin, again }) => pin === again, { path: ['again'], error: 'The two PINs differ' });

export function ChangePinSheet({
  homeId,
  onClose,
}: {
  homeId: string;
  onClose: () => void;
}): ReactNode {
  const change = useInstallerAction(homeId, (pin: string) =>
    request('changeInstallerPin', { params: { id: homeId }, body: { pin } }),
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(typedTwiceSchema),
    defaultValues: { pin: '', again: '' },
  });
  const save = handleSubmit(({ pin }) => change.mutate(pin, closeWith('PIN changed', onClose)));

  return (
    <Sheet
      icon={KeyRound}
      title="Change the PIN"
      subtitle="The printed PIN stops working."
      onClose={onClose}
    >
      <FormCodeField secret control={control} name="pin" label="New PIN" />
      <FormCodeField secret control={control} name="again" label="Repeat it" />
      <SaveButton action={change} label="Save PIN" onPress={save} />
    </Sheet>
  );
}
