import type { Geofence, Home, MemberPresence } from '@roomtide/core/contract';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useMe } from '../../api/auth';
import { useCountMe, useUpdateGeofence } from '../../api/geofence';
import { useOnline } from '../../api/useOnline';
import { Button, confirm, ListGroup, Notice, SwitchRow, toast } from '../../components';
import { usePresenceSync } from '../../presence/usePresenceSync';
import { useServices } from '../../services';
import { ObstacleNotice } from './ObstacleNotice';
import { wouldStartAway } from './presence-words';
import { useOptIn } from './useOptIn';

const PHONE_WORDS: Record<MemberPresence['phone'], string> = {
  none: 'Or Away may start while you’re in',
  this: 'Using this phone’s location',
  other: 'Using another of your phones',
};

/** The owner's switch for the home, and everyone's for themselves. Either asks for permission. */
export function GeofenceSwitches({
  home,
  geofence,
}: {
  home: Home;
  geofence: Geofence;
}): ReactNode {
  const { geofencing } = useServices();
  const online = useOnline();
  const sync = usePresenceSync();
  const update = useUpdateGeofence(home.id);
  const countMe = useCountMe(home.id);
  const myId = useMe()?.id;
  const me = geofence.members.find(({ userId }) => userId === myId);
  const phone = me?.phone ?? 'none';
  const { enabled } = geofence;
  const optIn = useOptIn(home.id, enabled);

  async function optOut(): Promise<void> {
    const confirmed =
      !wouldStartAway(geofence, me) ||
      (await confirm({
        title: 'Stop counting you?',
        message: 'Everyone else is out, so your home will count as empty.',
        confirmLabel: 'Stop counting me',
      }));
    if (confirmed) countMe.mutate(false, { onError: toast.failure });
  }

  const disabled = !online || update.isPending || countMe.isPending;
  const isReporting = enabled && phone === 'this';
  const obstacle = isReporting ? sync.data : optIn.obstacle;
  const isOwner = home.role === 'owner';

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon={LocateFixed}
          title="Geofencing"
          subtitle={
            enabled || isOwner
              ? 'Save energy when nobody’s home'
              : 'The home’s owner can turn it on'
          }
          value={enabled || optIn.underWay}
          readOnly={!isOwner}
          disabled={disabled}
          onChange={(on) =>
            on && geofencing.available
              ? optIn.begin()
              : update.mutate({ enabled: on }, { onError: toast.failure })
          }
        />
        {(enabled || (phone !== 'none' && !isOwner)) && (
          <SwitchRow
            icon={Smartphone}
            title="Count me in"
            subtitle={enabled ? PHONE_WORDS[phone] : 'Once geofencing is on again'}
            value={phone !== 'none' || optIn.underWay}
            disabled={disabled || (phone === 'none' && !geofencing.available)}
            onChange={(on) => (on ? optIn.begin() : void optOut())}
          />
        )}
      </ListGroup>
      {enabled && phone === 'other' && geofencing.available && (
        <Button
          label="Use this phone instead"
          variant="outline"
          size="small"
          disabled={disabled}
          onPress={optIn.begin}
        />
      )}
      {obstacle && !optIn.underWay && (
        <ObstacleNotice obstacle={obstacle} onOpenSettings={optIn.forgetObstacle} />
      )}
      {isReporting && online && sync.isError && (
        <Notice
          tone="warning"
          title="This phone could not report"
          message="Your home goes by what it last heard. Roomtide keeps trying."
        />
      )}
      {optIn.explainer}
    </>
  );
}
