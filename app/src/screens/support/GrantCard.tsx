import type { Home, SupportGrant } from '@roomtide/core/contract';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useRevokeGrant } from '../../api/support';
import { useOnline } from '../../api/useOnline';
import {
  Avatar,
  Badge,
  Button,
  Card,
  confirm,
  ListRow,
  Row,
  Stack,
  Text,
  toast,
} from '../../components';
import { formatDate, formatTime, formatWhen, inGroups, zoneCity } from '../../format';
import { useServices } from '../../services';
import { useInstallerSecrets } from '../../store/installer-secrets';
import { useNow } from '../../store/useNow';
import { makeStyles, radius, space } from '../../theme';
import { timeLeft } from './grant-words';

function invitation({ stationSerial, timezone }: Home, expiresAt: string, code: string): string {
  return [
    'Open Roomtide, choose “I’m an installer” and enter:',
    `Serial: ${inGroups(stationSerial, 4)}`,
    `Support code: ${inGroups(code, 3)}`,
    `It works until ${formatDate(expiresAt, timezone)}, ${formatTime(expiresAt, timezone)} ${zoneCity(timezone)} time.`,
  ].join('\n');
}

export function GrantCard({ home, grant }: { home: Home; grant: SupportGrant }): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const online = useOnline();
  const { sharing } = useServices();
  const revocation = useRevokeGrant(grant);
  const code = useInstallerSecrets()?.codes.find(({ id }) => id === grant.id)?.code;
  const { installer, expiresAt } = grant;

  function share(known: string): void {
    sharing
      .shareText(invitation(home, expiresAt, known))
      .catch(() => toast.error('The code could not be shared. Read it out instead.'));
  }

  async function revoke(): Promise<void> {
    const sure = await confirm({
      icon: Ban,
      title: installer ? `End access for ${installer.displayName}?` : 'Revoke this code?',
      message: installer
        ? 'Their installer mode closes at once. The changes they made stay.'
        : 'It stops working at once.',
      confirmLabel: 'Revoke access',
      destructive: true,
    });
    if (sure) revocation.mutate(undefined, { onError: toast.failure });
  }

  return (
    <Card gap="md">
      <Row justify="space-between" wrap>
        {grant.state === 'accepted' ? (
          <Badge icon={CircleCheck} tone="success" label="Accepted" />
        ) : (
          <Badge icon={Hourglass} tone="warning" label="Not used yet" />
        )}
        <Text variant="label">{timeLeft(expiresAt, now)}</Text>
      </Row>
      {installer && (
        <ListRow
          left={<Avatar name={installer.displayName} />}
          title={installer.displayName}
          subtitle={installer.email}
        />
      )}
      <Stack gap="xs" align="center" style={styles.ticket}>
        {code ? (
          <>
            <Text variant="eyebrow" tone="primary">
              Support code
            </Text>
            <Text variant="figureLarge" selectable testID="support-code" style={styles.code}>
              {inGroups(code, 3)}
            </Text>
          </>
        ) : (
          <Text variant="small" align="center">
            The code shows only on the phone that created it.
          </Text>
        )}
        <Text variant="label" selectable align="center">
          Serial {inGroups(home.stationSerial, 4)}
        </Text>
        <Text variant="caption" tone="muted" align="center">
          Works until {formatWhen(expiresAt, home.timezone, now)}
        </Text>
      </Stack>
      <Row>
        {code ? (
          <Button grow size="small" icon={Share2} label="Share" onPress={() => share(code)} />
        ) : null}
        <Button
          grow
          size="small"
          variant="outline"
          tone="danger"
          icon={Ban}
          label="Revoke"
          disabled={!online}
          loading={revocation.isPending}
          onPress={revoke}
        />
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ tint }) => ({
  ticket: { padding: space.md, borderRadius: radius.tile, backgroundColor: tint('primary') },
  code: { letterSpacing: 2 },
}));
