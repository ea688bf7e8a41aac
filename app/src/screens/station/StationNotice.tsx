import type { Home } from '@roomtide/core/contract';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import { Notice } from '../../components';
import { formatDayAt } from '../../format';
import { useNow } from '../../store/useNow';

export function StationNotice({ home }: { home: Home }): ReactNode {
  const now = useNow();
  const history = home.stationLastSeen
    ? `Last heard from ${formatDayAt(home.stationLastSeen, home.timezone, now)}. As long as it has power, it keeps following your schedules.`
    : 'It has not connected yet.';
  return (
    <>
      {!home.stationOnline && (
        <Notice
          tone="warning"
          icon={Unplug}
          title="Base station offline"
          message={`${history} Check its plug and its internet connection.`}
        />
      )}
      {home.waitingForStation && (
        <Notice
          icon={Hourglass}
          title="Waiting for the base station"
          message="Modes, schedules and settings are saved, and take effect as soon as it is back."
        />
      )}
    </>
  );
}
