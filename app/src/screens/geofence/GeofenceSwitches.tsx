import type { Geofence, Home, MemberPresence } from '@roomtide/core/contract';
import { occupancyOf } from '@roomtide/core/presence';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { useMe } from '../../api/auth';
import { useCountMe, useUpdateGeofence } from '../../api/geofence';
import { useOnline } from '../../api/useOnline';
import { Button, confirm, ListGroup, Notice, SwitchRow, toast } from '../../components';
import { usePresenceSync } from '../../presence/usePresenceSync';
import { useServices } from '../../services';
import { PermissionExplainer } from '../location/PermissionExplainer';
import { ObstacleNotice } from './ObstacleNotice';
import { PERMISSION_STORY } from './permission-story';
import { countedSides } from './presence-words';

const PHONE_WORDS: Record<MemberPresence['phone'], string> = {
  none: 'Or Away may start while you’re in',
  this: 'Using this phone’s location',
  other: 'Using another of your phones',
};

function wouldStartAway(
  { members, awayOnLastExit, pausedUntil }: Geofence,
  me?: MemberPresence,
): boolean {
  const others = countedSides(members.filter((member) => member !== me));
  return awayOnLastExit && !pausedUntil && me?.inside !== false && occupancyOf(others) === 'empty';
}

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
  const [explaining, setExplaining] = useState(false);
  const myId = useMe()?.id;
  const me = geofence.members.find(({ userId }) => userId === myId);
  const phone = me?.phone ?? 'none';
  const { enabled } = geofence;

  const optIn = useMutation({
    async mutationFn() {
      await geofencing.requestPermission();
      const obstacle = await geofencing.obstacle();
      if (obstacle) return obstacle;
      if (!enabled) await update.mutateAsync({ enabled: true });
      await countMe.mutateAsync(true);
      await sync.refetch();
      return null;
    },
    onError: toast.failure,
    onSettled: () => setExplaining(false),
  });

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
  const obstacle = isReporting ? sync.data : optIn.data;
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
          value={enabled || explaining}
          readOnly={!isOwner}
          disabled={disabled}
          onChange={(on) =>
            on && geofencing.available
              ? setExplaining(true)
              : update.mutate({ enabled: on }, { onError: toast.failure })
          }
        />
        {(enabled || (phone !== 'none' && !isOwner)) && (
          <SwitchRow
            icon={Smartphone}
            title="Count me in"
            subtitle={enabled ? PHONE_WORDS[phone] : 'Once geofencing is on again'}
            value={phone !== 'none' || explaining}
            disabled={disabled || (phone === 'none' && !geofencing.available)}
            onChange={(on) => (on ? setExplaining(true) : void optOut())}
          />
        )}
      </ListGroup>
      {!geofencing.available && (
        <Notice
          icon={Smartphone}
          title="Geofencing needs the phone app"
          message="A browser cannot tell when you leave or come home. To be counted, turn on Count me in with the Roomtide app on your phone."
        />
      )}
      {enabled && phone === 'other' && geofencing.available && (
        <Button
          label="Use this phone instead"
          variant="outline"
          size="small"
          disabled={disabled}
          onPress={() => setExplaining(true)}
        />
      )}
      {obstacle && !explaining && (
        <ObstacleNotice obstacle={obstacle} onOpenSettings={optIn.reset} />
      )}
      {isReporting && online && sync.isError && (
        <Notice
          tone="warning"
          title="This phone could not report"
          message="Your home goes by what it last heard. Roomtide keeps trying."
        />
      )}
      <PermissionExplainer
        {...PERMISSION_STORY}
        open={explaining}
        asking={optIn.isPending}
        onContinue={() => optIn.mutate()}
        onClose={() => setExplaining(false)}
      />
    </>
  );
}
