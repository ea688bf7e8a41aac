import { zodResolver } from '@hookform/resolvers/zod';
import { acceptGrantSchema } from '@roomtide/core/contract';
import Barcode from 'lucide-react-native/icons/barcode';
import Headset from 'lucide-react-native/icons/headset';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { showRefusal } from '../../../api/form-errors';
import { useEnterInstallerMode } from '../../../api/installer';
import { useOnline } from '../../../api/useOnline';
import { Button, FormCodeField, FormTextField, Notice } from '../../../components';
import { EntryFrame } from './EntryFrame';
import { useShowInstallerMode } from './useShowInstallerMode';

export function InstallerCodeScreen(): ReactNode {
  const online = useOnline();
  const entry = useEnterInstallerMode();
  const show = useShowInstallerMode();
  const form = useForm({
    resolver: zodResolver(acceptGrantSchema),
    defaultValues: { serial: '', code: '' },
  });
  const submit = form.handleSubmit((key) =>
    entry.mutate(key, { onSuccess: show, onError: (error) => showRefusal(form, error) }),
  );
  const refusal = form.formState.errors.root?.message;

  return (
    <EntryFrame
      icon={Headset}
      title="Connect to a home"
      message="Ask the owner for the serial and a support code. They find both under More, in Remote support."
    >
      <FormTextField
        control={form.control}
        name="serial"
        label="Base station serial"
        hint="12 letters and digits"
        icon={Barcode}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormCodeField control={form.control} name="code" label="Support code" />
      {refusal ? <Notice tone="danger" message={refusal} /> : null}
      <Button label="Connect" disabled={!online} loading={entry.isPending} onPress={submit} />
    </EntryFrame>
  );
}
