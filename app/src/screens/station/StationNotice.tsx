import type { Home } from '@roomtide/core/contract';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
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
      {home.stationOutdated && (
        <Notice
          tone="warning"
          icon={CircleArrowUp}
          title="Update the base station"
          message="It keeps to the schedules that it has, but its program is too old to take changes. Ask whoever set it up to install the newest one."
        />
      )}
      {home.waitingForStation && !home.stationOutdated && (
        <Notice
          icon={Hourglass}
          title="Waiting for the base station"
          message="Your changes are saved, and take effect as soon as it is back."
        />
      )}
    </>
  );
}
