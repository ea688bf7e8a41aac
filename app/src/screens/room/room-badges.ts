import type { Room } from '@roomtide/core/contract';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Check from 'lucide-react-native/icons/check';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Hand from 'lucide-react-native/icons/hand';
import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Zap from 'lucide-react-native/icons/zap';
import type { ComponentProps } from 'react';
import type { Badge } from '../../components';
import { SEASONS } from '../../format';

type RoomBadge = ComponentProps<typeof Badge>;

/** What the room is doing. Without word from its sensor or the station, that is not known. */
export function activityBadge(room: Room, stationOnline: boolean): RoomBadge {
  if (!room.online || !stationOnline) return { label: 'Offline', icon: WifiOff, tone: 'warning' };
  return room.activeState === 'idle' ? { label: 'Idle', icon: Check } : SEASONS[room.activeState];
}

function holdBadge({ hold }: Room): RoomBadge | false {
  if (!hold) return false;
  const [label, icon] = hold.kind === 'boost' ? ['Boost', Zap] : ['Hold', Hand];
  return { label: hold.waiting ? `${label} waiting` : label, icon, tone: 'primary' };
}

export function roomBadges(room: Room, stationOnline: boolean): RoomBadge[] {
  const { windowSuspected, frost, notWarming } = room.watch;
  const badges: (RoomBadge | false)[] = [
    activityBadge(room, stationOnline),
    room.windowOpen && { label: 'Window open', icon: Grid2x2, tone: 'window' },
    windowSuspected && { label: 'Window may be open', icon: Grid2x2, tone: 'window' },
    frost && { label: 'Frost risk', icon: ThermometerSnowflake, tone: 'danger' },
    notWarming && { label: 'Not warming', icon: TriangleAlert, tone: 'warning' },
    holdBadge(room),
    room.batteryLow && { label: 'Low battery', icon: BatteryLow, tone: 'warning' },
  ];
  // An open window says "idle" by itself.
  return badges.filter((badge) => badge !== false).filter(({ tone }) => tone || !room.windowOpen);
}
