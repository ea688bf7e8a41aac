import type { Installation } from '@roomtide/core/contract';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Router from 'lucide-react-native/icons/router';
import Timer from 'lucide-react-native/icons/timer';
import Unplug from 'lucide-react-native/icons/unplug';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { Badge, Card, IconTile, Notice, Row, Stack, Text } from '../../components';
import { formatAge, inGroups, SEASONS } from '../../format';
import { useNow } from '../../store/useNow';
import { useIsLive } from '../station/useIsLive';
import { timeLeft } from '../support/grant-words';

export function StationCard({ installation }: { installation: Installation }): ReactNode {
  const now = useNow();
  const isLive = useIsLive(installation);
  const { stationSerial, stationOnline, stationLastSeen, systemMode, grant } = installation;
  return (
    <>
      <Card gap="md">
        <Row gap="md">
          <IconTile icon={Router} size={44} />
          <Stack gap="none" grow>
            <Text variant="caption" tone="muted">
              Base station
            </Text>
            <Text variant="heading">{inGroups(stationSerial, 4)}</Text>
          </Stack>
        </Row>
        <Row wrap gap="xs">
          {isLive && <Badge icon={Wifi} tone="success" label="Online" />}
          <Badge {...SEASONS[systemMode]} />
          {grant && <Badge icon={Timer} label={timeLeft(grant.expiresAt, now)} />}
        </Row>
      </Card>
      {!stationOnline && (
        <Notice
          tone="warning"
          icon={Unplug}
          title="Base station offline"
          message={
            stationLastSeen
              ? `Signals and temperatures are as it last reported them, ${formatAge(stationLastSeen, now)}.`
              : 'It has not connected yet.'
          }
        />
      )}
      {installation.waitingForStation && (
        <Notice
          icon={Hourglass}
          title="Waiting for the base station"
          message="Saved changes take effect once it has received them."
        />
      )}
    </>
  );
}
