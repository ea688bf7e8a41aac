import type { Home } from '@roomtide/core/contract';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactNode } from 'react';
import { ListGroup, SwitchRow } from '../../components';
import { useNow } from '../../store/useNow';
import { someonesHomeUntil } from './someones-home';

interface PartyPauseProps {
  home: Home;
  until: number;
  value: boolean;
  onChange: (pausing: boolean) => void;
}

/** Offers to pause geofencing for as long as the party lasts. */
export function PartyPause({ home, until, ...control }: PartyPauseProps): ReactNode {
  const now = useNow();
  if (!home.geofenceEnabled) return null;
  return (
    <ListGroup>
      <SwitchRow
        icon={UserRoundCheck}
        title={someonesHomeUntil(until, home.timezone, now)}
        subtitle="Pauses geofencing, so coming and going won’t end the party"
        {...control}
      />
    </ListGroup>
  );
}
