import type { Home, SentInvitation } from '@roomtide/core/contract';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { useInvite, useWithdrawInvitation } from '../../api/household';
import { useOnline } from '../../api/useOnline';
import { Button, ListRow, Sheet, Text, toast } from '../../components';
import { formatDay } from '../../format';

interface Props {
  home: Home;
  invitation: SentInvitation;
  now: number;
}

export function InvitationRow({
  home,
  invitation: { id, email, expiresAt },
  now,
}: Props): ReactNode {
  const online = useOnline();
  const [open, setOpen] = useState(false);
  const renewal = useInvite(home.id);
  const withdrawal = useWithdrawInvitation(home.id);
  const expired = Date.parse(expiresAt) <= now;
  const status = `${expired ? 'Expired' : 'Can accept until'} ${formatDay(expiresAt, home.timezone, now)}`;

  async function finish(change: Promise<unknown>, success: string): Promise<void> {
    if (await toast.outcome(change, success)) setOpen(false);
  }

  return (
    <>
      <ListRow
        icon={expired ? MailX : Mail}
        tone={expired ? 'warning' : 'muted'}
        title={email}
        subtitle={status}
        onPress={home.role === 'owner' ? () => setOpen(true) : undefined}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        icon={Mail}
        title="Invitation"
        subtitle={email}
      >
        <Text tone="muted">{status}</Text>
        <Button
          label="Send again"
          icon={Send}
          disabled={!online || withdrawal.isPending}
          loading={renewal.isPending}
          onPress={() => finish(renewal.mutateAsync(email), `Invitation sent to ${email}`)}
        />
        <Button
          label="Withdraw invitation"
          icon={MailX}
          variant="outline"
          tone="danger"
          disabled={!online || renewal.isPending}
          loading={withdrawal.isPending}
          onPress={() => finish(withdrawal.mutateAsync(id), 'Invitation withdrawn')}
        />
      </Sheet>
    </>
  );
}
