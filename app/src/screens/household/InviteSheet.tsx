import { zodResolver } from '@hookform/resolvers/zod';
import { INVITATION_DAYS, inviteSchema, type Home } from '@roomtide/core/contract';
import Mail from 'lucide-react-native/icons/mail';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useInvite } from '../../api/household';
import { useOnline } from '../../api/useOnline';
import { Button, FormTextField, Sheet, toast } from '../../components';

export function InviteSheet({ home, onClose }: { home: Home; onClose: () => void }): ReactNode {
  const online = useOnline();
  const invitation = useInvite(home.id);
  const form = useForm({ resolver: zodResolver(inviteSchema), defaultValues: { email: '' } });
  const send = form.handleSubmit(({ email }) =>
    invitation.mutate(email, {
      onSuccess() {
        toast.success(`Invitation sent to ${email}`);
        onClose();
      },
      onError: ({ message }) => form.setError('email', { message }),
    }),
  );

  return (
    <Sheet icon={UserPlus} title="Invite someone" subtitle={`To ${home.name}`} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="email"
        label="Their e-mail address"
        hint={`They sign in with this address, and have ${INVITATION_DAYS} days to accept.`}
        icon={Mail}
        placeholder="name@example.com"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => invitation.isPending || send()}
      />
      <Button
        label="Send invitation"
        disabled={!online}
        loading={invitation.isPending}
        onPress={send}
      />
    </Sheet>
  );
}
