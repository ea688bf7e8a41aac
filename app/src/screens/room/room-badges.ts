import type { Room } from '@roomtide/core/contract';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import { holdSign } from '../../format/reasons';
import { FAULT_SIGNS } from '../health/fault-signs';
import { activityBadge, type RoomBadge, type StationLink } from './activity';

const MOST_FAULTS = 2;

function holdBadge({ hold }: Room): RoomBadge | false {
  if (!hold) return false;
  const { label, icon } = holdSign(hold.kind);
  return { label: hold.waiting ? `${label} waiting` : label, icon, tone: 'primary' };
}

export function roomBadges(room: Room, station: StationLink): RoomBadge[] {
  const activity = activityBadge(room, station);
  const isAtFault = room.faults.some(({ kind }) => kind !== 'lowBattery');
  // An open window says "idle" by itself, and a tick has no place beside a fault.
  const isImplied = !activity.tone && (room.windowOpen || isAtFault);
  const badges: (RoomBadge | false)[] = [
    !isImplied && activity,
    room.windowOpen && { label: 'Window open', icon: Grid2x2, tone: 'window' },
    room.watch.windowSuspected && { label: 'Window may be open', icon: Grid2x2, tone: 'window' },
    ...room.faults
      .slice(0, MOST_FAULTS)
      .map(({ kind, label }) => ({ ...FAULT_SIGNS[kind], label })),
    holdBadge(room),
  ];
  const byLabel = badges.filter((badge) => badge !== false).map((one) => [one.label, one] as const);
  return [...new Map(byLabel).values()];
}
