import type { ReceivedInvitation } from '@roomtide/core/contract';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { PropsWithChildren, ReactNode } from 'react';
import {
  useAcceptInvitation,
  useDeclineInvitation,
  useReceivedInvitations,
} from '../../api/household';
import { useOnline } from '../../api/useOnline';
import { Button, Card, confirm, IconTile, Row, Stack, Text, toast } from '../../components';
import { navigationRef } from '../../navigation/navigation-ref';

/** The invitations that await an answer, followed by `children`. Nothing while there are none. */
export function ReceivedInvitations({ children }: PropsWithChildren): ReactNode {
  const invitations = useReceivedInvitations();
  if (invitations.length === 0) return null;
  return (
    <>
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} {...invitation} />
      ))}
      {children}
    </>
  );
}

function InvitationCard({ id, homeName, owner }: ReceivedInvitation): ReactNode {
  const online = useOnline();
  const acceptance = useAcceptInvitation(id);
  const refusal = useDeclineInvitation(id);

  async function accept(): Promise<void> {
    if (await toast.outcome(acceptance.mutateAsync(), `You joined ${homeName}`)) {
      navigationRef.reset({ routes: [{ name: 'Tabs' }] });
    }
  }

  async function decline(): Promise<void> {
    const confirmed = await confirm({
      title: 'Decline the invitation?',
      message: `${owner.displayName} will be told. To join ${homeName} later you need a new one.`,
      confirmLabel: 'Decline invitation',
      destructive: true,
    });
    if (confirmed) await toast.outcome(refusal.mutateAsync(), 'Invitation declined');
  }

  return (
    <Card tone="primary" gap="md">
      <Row gap="md">
        <IconTile icon={MailOpen} size={44} />
        <Stack gap="none" grow>
          <Text variant="eyebrow" tone="primary">
            Invitation
          </Text>
          <Text variant="heading">Join {homeName}</Text>
          <Text variant="caption" tone="muted">
            From {owner.displayName}, {owner.email}
          </Text>
        </Stack>
      </Row>
      <Row>
        <Button
          label="Decline"
          aria-label={`Decline the invitation to ${homeName}`}
          variant="outline"
          size="small"
          grow
          disabled={!online || acceptance.isPending}
          loading={refusal.isPending}
          onPress={decline}
        />
        <Button
          label="Accept"
          aria-label={`Accept the invitation to ${homeName}`}
          size="small"
          grow
          disabled={!online || refusal.isPending}
          loading={acceptance.isPending}
          onPress={accept}
        />
      </Row>
    </Card>
  );
}
