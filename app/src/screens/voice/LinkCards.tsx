import type { Home, VoiceStatus } from '@roomtide/core/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Link from 'lucide-react-native/icons/link';
import Mic from 'lucide-react-native/icons/mic';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useOnline } from '../../api/useOnline';
import { useLinkVoice, useUnlinkVoice, type LinkOutcome } from '../../api/voice';
import {
  Badge,
  Button,
  Card,
  confirm,
  FieldError,
  IconTile,
  Notice,
  Row,
  Stack,
  Text,
} from '../../components';

const PROBLEMS: Partial<Record<LinkOutcome, string>> = {
  unfinished: 'Linking didn’t finish. The assistant’s page was closed or couldn’t be reached.',
  notSetUp: 'Voice control is still not set up.',
};

interface StatusCardProps {
  title: string;
  linked: boolean;
  message: string;
  children: ReactNode;
}

function StatusCard({ title, linked, message, children }: StatusCardProps): ReactNode {
  return (
    <Card gap="md" tone={linked ? 'success' : undefined}>
      <Row gap="md">
        <IconTile icon={Mic} size={56} tone={linked ? 'success' : 'primary'} />
        <Stack gap="xs" grow>
          <Text variant="heading">{title}</Text>
          {linked ? (
            <Badge icon={CircleCheck} tone="success" label="Linked" />
          ) : (
            <Badge icon={Unlink} label="Not linked" />
          )}
        </Stack>
      </Row>
      <Text variant="small" tone="muted">
        {message}
      </Text>
      {children}
    </Card>
  );
}

export function UnlinkedCard({ home, status }: { home: Home; status: VoiceStatus }): ReactNode {
  const name = status.assistant?.name;
  const online = useOnline();
  const link = useLinkVoice(home.id);
  const problem = link.error?.message ?? (link.data && PROBLEMS[link.data]);
  const action =
    problem || !name ? { label: 'Try again', icon: RotateCw } : { label: 'Link', icon: Link };
  return (
    <StatusCard
      title={name ?? 'No assistant yet'}
      linked={false}
      message={
        name
          ? `Change temperatures and modes in ${home.name} by speaking. Linking opens the assistant’s page, where you sign in and allow it.`
          : 'Your Roomtide provider hasn’t set up voice control. Once they have, you can link it here.'
      }
    >
      {name && status.elsewhere.length > 0 && (
        <Notice
          icon={Link}
          title={`Linked to ${status.elsewhere.map(({ homeName }) => homeName).join(', ')}`}
          message={`An assistant controls one home. To move it here, link it again and choose ${home.name}.`}
        />
      )}
      <FieldError message={problem} />
      <Button {...action} loading={link.isPending} disabled={!online} onPress={link.mutate} />
    </StatusCard>
  );
}

export function LinkedCard({ home, name }: { home: Home; name: string }): ReactNode {
  const online = useOnline();
  const unlink = useUnlinkVoice(home.id);

  async function askToUnlink(): Promise<void> {
    const confirmed = await confirm({
      title: 'Unlink your assistant?',
      message: `${name} will stop controlling ${home.name} for you. You can link it again at any time.`,
      confirmLabel: 'Unlink assistant',
      icon: Unlink,
      destructive: true,
    });
    if (confirmed) unlink.mutate();
  }

  return (
    <StatusCard
      title={name}
      linked
      message={`It can read and change temperatures and modes in ${home.name}. It never ends a holiday.`}
    >
      <FieldError message={unlink.error?.message} />
      <Button
        label="Unlink"
        icon={Unlink}
        variant="outline"
        tone="danger"
        loading={unlink.isPending}
        disabled={!online}
        onPress={askToUnlink}
      />
    </StatusCard>
  );
}
