import { zodResolver } from '@hookform/resolvers/zod';
import { nameSchema } from '@roomtide/core/contract';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useOnline } from '../../api/useOnline';
import { Button, FormTextField, ListRow, Sheet, toast } from '../../components';

const formSchema = z.object({ name: nameSchema });

interface NameProps {
  label: string;
  name: string;
  hint: string;
  save: (name: string) => Promise<unknown>;
}

/** Shows a name, and opens a sheet to change it. */
export function NameRow({
  icon,
  readOnly,
  ...form
}: NameProps & { icon: LucideIcon; readOnly?: boolean }): ReactNode {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={form.label}
        subtitle={form.name}
        onPress={readOnly ? undefined : () => setOpen(true)}
      />
      <Sheet open={open} onClose={close} icon={icon} title="Change name">
        <NameForm {...form} onSaved={close} />
      </Sheet>
    </>
  );
}

function NameForm({
  label,
  name,
  hint,
  save,
  onSaved,
}: NameProps & { onSaved: () => void }): ReactNode {
  const online = useOnline();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { name } });
  const { isSubmitting } = form.formState;
  const submit = form.handleSubmit((typed) =>
    save(typed.name).then(
      () => {
        toast.success('Name saved');
        onSaved();
      },
      ({ message }: Error) => form.setError('name', { message }),
    ),
  );
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={label}
        hint={hint}
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => isSubmitting || submit()}
      />
      <Button label="Save" disabled={!online} loading={isSubmitting} onPress={submit} />
    </>
  );
}
