import type { Geofence } from '@roomtide/core/contract';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useCountMe } from '../../api/geofence';
import { useOnline } from '../../api/useOnline';
import { Button, Notice, Row, toast } from '../../components';
import { useServices } from '../../services';
import { ObstacleNotice } from './ObstacleNotice';
import { useOptIn } from './useOptIn';

/** Asks a new member, or one who has signed in again, whether geofencing should count them. */
export function CountingOffer({
  homeId,
  geofence,
}: {
  homeId: string;
  geofence: Geofence;
}): ReactNode {
  const { geofencing } = useServices();
  const online = useOnline();
  const optIn = useOptIn(homeId, geofence.enabled);
  const countMe = useCountMe(homeId);
  if (!geofence.offerCounting || !geofencing.available) return null;

  const button = { grow: true, size: 'small', disabled: !online } as const;
  return (
    <>
      <Notice
        icon={LocateFixed}
        title="Should geofencing count you?"
        message="It doesn’t yet, so Away may start while you’re at home."
      >
        <Row>
          <Button
            {...button}
            label="No thanks"
            variant="outline"
            loading={countMe.isPending}
            onPress={() => countMe.mutate(false, { onError: toast.failure })}
          />
          <Button {...button} label="Count me" onPress={optIn.begin} />
        </Row>
      </Notice>
      {optIn.obstacle && (
        <ObstacleNotice obstacle={optIn.obstacle} onOpenSettings={optIn.forgetObstacle} />
      )}
      {optIn.explainer}
    </>
  );
}
