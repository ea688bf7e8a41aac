import type {
  ActiveState,
  Restraint,
  Room,
  StationStatus,
  SystemMode,
} from '@roomtide/core/contract';
import Check from 'lucide-react-native/icons/check';
import CircleOff from 'lucide-react-native/icons/circle-off';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Droplet from 'lucide-react-native/icons/droplet';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Leaf from 'lucide-react-native/icons/leaf';
import Sun from 'lucide-react-native/icons/sun';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps } from 'react';
import type { Badge } from '../../components';
import { orGeneric, SEASONS } from '../../format';

export type RoomBadge = ComponentProps<typeof Badge>;
export type StationLink = Pick<StationStatus, 'stationOnline' | 'stationConnected'>;

const IDLE: RoomBadge = { label: 'Idle', icon: Check };
const OFFLINE: RoomBadge = { label: 'Offline', icon: WifiOff, tone: 'warning' };
const UNKNOWN: RoomBadge = { label: 'Not known', icon: CircleQuestionMark };

const STATES = orGeneric<ActiveState, RoomBadge>({ ...SEASONS, idle: IDLE }, UNKNOWN);

const RESTRAINTS = orGeneric<Restraint, { badge: RoomBadge; note: string | null }>(
  {
    coasting: {
      badge: { label: 'Coasting', icon: Leaf },
      note: 'It will stay comfortable until the target changes',
    },
    sun: {
      badge: { label: 'Waiting for sun', icon: Sun },
      note: 'The coming sunshine will warm it',
    },
    humid: {
      badge: { label: 'Too humid', icon: Droplet, tone: 'warning' },
      note: 'Cooling is paused until the air is drier, so that the floor does not sweat',
    },
    boiler: {
      badge: { label: 'Starting soon', icon: Hourglass },
      note: 'Waiting for the boiler or pump to start',
    },
  },
  { badge: IDLE, note: null },
);

const UNMEASURED = {
  heating: 'Until its sensor reports, it gets the heat that this target usually takes',
  cooling: 'Cooling waits until its sensor reports',
};

/** Lacking a valve is no fault in a room whose radiator rests through the cooling season. */
function heatsOnly({ allowHeating, faults }: Room): boolean {
  return allowHeating && !faults.some(({ kind }) => kind === 'noValve');
}

/** What the room is really doing, as far as anyone knows. */
export function activityBadge(room: Room, station: StationLink): RoomBadge {
  if (!station.stationOnline) return OFFLINE;
  if (room.noValve) {
    return { label: heatsOnly(room) ? 'Heats only' : 'No valve', icon: CircleOff };
  }
  if (!room.online) return OFFLINE;
  if (room.activity === 'unknown' || !station.stationConnected) return UNKNOWN;
  if (room.restraint) return RESTRAINTS[room.restraint].badge;
  const badge = STATES[room.activeState];
  const isEstimate = room.activity !== 'measured' && badge !== UNKNOWN;
  return isEstimate ? { ...badge, label: `Probably ${badge.label.toLowerCase()}` } : badge;
}

/** What the badge leaves unsaid. */
export function activityNote(
  room: Room,
  station: StationStatus,
  season: SystemMode,
): string | null {
  if (station.waitingForStation) return 'The base station may not have this yet';
  if (!station.stationOnline || !room.online) return null;
  if (!station.stationConnected) return 'The base station has lost its connection';
  if (room.noValve) return null;
  // A sensor that is lost or lacking is a fault, which has a notice of its own.
  if (room.currentTemp === null && room.faults.length === 0) return UNMEASURED[season];
  if (room.restraint) return RESTRAINTS[room.restraint].note;
  return room.activity === 'estimated' ? 'An estimate: the valve does not say if it is open' : null;
}
