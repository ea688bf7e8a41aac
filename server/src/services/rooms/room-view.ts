import type { Reason, Room } from '@roomtide/core/contract';
import { clampTarget, currentAndNext, holdEnd } from '@roomtide/core/schedule';
import { toIso } from '@roomtide/core/time';
import type { Context } from '../../foundation/context';
import { roomFacts } from '../../foundation/room-facts';
import { roomName } from '../../foundation/room-name';
import { type HomeSnapshot, requireSnapshot, roomIn } from '../../foundation/snapshot';
import type { RoomRow } from '../../models/rooms';
import { faultsWhere, hasFault } from '../../foundation/fault-view';
import { watchView } from '../windows/watch-view';

function origin(
  snapshot: HomeSnapshot,
  room: RoomRow,
  reason: Reason,
): Pick<Room['why'], 'author' | 'source'> {
  const mode = snapshot.modes.find(({ type }) => type === reason);
  const [userId, source] =
    reason === 'hold' ? [room.hold?.authorId, room.hold?.source] : [mode?.createdBy, mode?.source];
  return { author: snapshot.memberNames[userId ?? ''] ?? null, source: source ?? null };
}

function activityOf(live: RoomRow['live']): Room['activity'] {
  if (!live?.state) return 'unknown';
  return live.estimated ? 'estimated' : 'measured';
}

export function roomView(snapshot: HomeSnapshot, room: RoomRow, now: number): Room {
  const facts = roomFacts(snapshot, room);
  const { current, next } = currentAndNext(facts, now);
  const { live } = room;
  const until = holdEnd(facts);
  const hold = room.hold && until > now ? { ...room.hold, until } : null;
  const faults = faultsWhere(snapshot, ({ roomId }) => roomId === room.id);
  const { windowOpen, ...watch } = watchView(room, facts, now);
  return {
    id: room.id,
    homeId: room.homeId,
    name: roomName(room),
    named: room.name !== null,
    icon: room.icon,
    currentTemp: live?.temp ?? null,
    humidity: live?.humidity ?? null,
    targetTemp: current.target,
    manualTarget: facts.schedule ? null : clampTarget(facts.manualTarget, facts),
    minTarget: facts.minTarget,
    maxTarget: facts.maxTarget,
    allowHeating: room.allowHeating,
    allowCooling: room.allowCooling,
    activeState: live?.state ?? 'idle',
    activity: activityOf(live),
    restraint: live?.restraint ?? null,
    noValve: live?.noValve ?? false,
    noSensor: live?.noSensor ?? false,
    windowSensitivity: room.windowSensitivity,
    scheduleId: room.scheduleId,
    holdUntil: hold && toIso(hold.until),
    online: !live?.sensorLost,
    batteryLow: live?.batteryLow ?? false,
    lastSeen: toIso(live?.measuredAt ?? null),
    warmOnTime: room.warmOnTime,
    hold: hold && {
      temp: hold.temp,
      until: toIso(hold.until),
      kind: hold.kind,
      source: hold.source,
      author: origin(snapshot, room, 'hold').author,
      waiting: current.reason === 'window',
    },
    why: {
      reason: current.reason,
      limitedFrom: current.limitedFrom ?? null,
      ...origin(snapshot, room, current.reason),
    },
    next: next && { at: toIso(next.at), target: next.target, reason: next.reason },
    faults,
    windowOpen,
    watch: {
      ...watch,
      frost: hasFault(faults, 'frost'),
      notWarming: hasFault(faults, 'notWarming'),
    },
  };
}

export async function listRooms({ db, clock }: Context, homeId: string): Promise<Room[]> {
  const snapshot = await requireSnapshot(db, homeId);
  return snapshot.rooms.map((room) => roomView(snapshot, room, clock.now()));
}

export async function loadRoomView(
  { db, clock }: Context,
  homeId: string,
  roomId: string,
): Promise<Room> {
  const snapshot = await requireSnapshot(db, homeId);
  return roomView(snapshot, roomIn(snapshot, roomId), clock.now());
}
