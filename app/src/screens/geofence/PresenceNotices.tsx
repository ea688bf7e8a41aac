import type { Home, Mode } from '@roomtide/core/contract';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import type { ReactNode } from 'react';
import { useGeofence, useKeepHoliday } from '../../api/geofence';
import { useCancelMode, useModes } from '../../api/modes';
import { useOnline } from '../../api/useOnline';
import { Button, ListGroup, Notice, Row, toast } from '../../components';
import { formatTemp } from '../../format';
import { usePresenceSync } from '../../presence/usePresenceSync';
import { CountingOffer } from './CountingOffer';
import { ObstacleNotice } from './ObstacleNotice';
import { PausedRow } from './PausedRow';

/** For Home: the question after an early return, a running pause, and a lost permission. */
export function PresenceNotices({ home }: { home: Home }): ReactNode {
  const { data: geofence } = useGeofence(home.id);
  const active = useModes(home.id).data?.active;
  const { data: obstacle } = usePresenceSync();
  if (!geofence) return null;
  const isCounted = geofence.members.some(({ phone }) => phone === 'this');
  return (
    <>
      {active && active.id === geofence.earlyArrivalModeId && <EarlyArrival holiday={active} />}
      <CountingOffer homeId={home.id} geofence={geofence} />
      {isCounted && obstacle && <ObstacleNotice obstacle={obstacle} />}
      {geofence.pausedUntil !== null && (
        <ListGroup>
          <PausedRow home={home} until={geofence.pausedUntil} />
        </ListGroup>
      )}
    </>
  );
}

function EarlyArrival({ holiday }: { holiday: Mode }): ReactNode {
  const online = useOnline();
  const end = useCancelMode(holiday.homeId);
  const keep = useKeepHoliday(holiday.homeId);
  const button = { grow: true, size: 'small', disabled: !online } as const;
  return (
    <Notice
      tone="holiday"
      icon={PlaneLanding}
      title="End holiday?"
      message={`Someone is back early. Rooms stay at ${formatTemp(holiday.setbackTemp)} until the holiday ends.`}
    >
      <Row>
        <Button
          {...button}
          label="Keep holiday"
          variant="outline"
          loading={keep.isPending}
          onPress={() => keep.mutate(undefined, { onError: toast.failure })}
        />
        <Button
          {...button}
          label="End holiday"
          tone="holiday"
          loading={end.isPending}
          onPress={() => end.mutate(holiday.id, { onError: toast.failure })}
        />
      </Row>
    </Notice>
  );
}
