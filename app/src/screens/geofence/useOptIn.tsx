import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useCountMe, useUpdateGeofence } from '../../api/geofence';
import { toast } from '../../components';
import { usePresenceSync } from '../../presence/usePresenceSync';
import { useServices } from '../../services';
import type { Obstacle } from '../../services/geofencing';
import { PermissionExplainer } from '../location/PermissionExplainer';
import { PERMISSION_STORY } from './permission-story';

interface OptIn {
  begin: () => void;
  underWay: boolean;
  /** To be rendered: it explains the permission before the system asks. */
  explainer: ReactNode;
  /** What kept the last try from working. */
  obstacle: Obstacle | null | undefined;
  forgetObstacle: () => void;
}

/** Asks for permission and counts this phone, turning the home's geofencing on where it is off. */
export function useOptIn(homeId: string, enabled: boolean): OptIn {
  const { geofencing } = useServices();
  const sync = usePresenceSync();
  const update = useUpdateGeofence(homeId);
  const countMe = useCountMe(homeId);
  const [explaining, setExplaining] = useState(false);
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

  return {
    begin: () => setExplaining(true),
    underWay: explaining,
    obstacle: optIn.data,
    forgetObstacle: optIn.reset,
    explainer: (
      <PermissionExplainer
        {...PERMISSION_STORY}
        open={explaining}
        asking={optIn.isPending}
        onContinue={() => optIn.mutate()}
        onClose={() => setExplaining(false)}
      />
    ),
  };
}
