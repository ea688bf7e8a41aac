import type { Home } from '@roomtide/core/contract';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactNode } from 'react';
import { usePauseGeofence } from '../../api/geofence';
import { useOnline } from '../../api/useOnline';
import { Button, ListRow, toast } from '../../components';
import { useNow } from '../../store/useNow';
import { someonesHomeUntil } from '../modes/someones-home';

export function PausedRow({ home, until }: { home: Home; until: string }): ReactNode {
  const now = useNow();
  const online = useOnline();
  const pause = usePauseGeofence(home.id);
  return (
    <ListRow
      icon={UserRoundCheck}
      title={someonesHomeUntil(until, home.timezone, now)}
      subtitle="Geofencing is paused"
      right={
        <Button
          label="End"
          aria-label="End the pause"
          variant="ghost"
          size="small"
          disabled={!online}
          loading={pause.isPending}
          onPress={() => pause.mutate(null, { onError: toast.failure })}
        />
      }
    />
  );
}
