import type { RoomSettings, SystemMode } from '@roomtide/core/contract';
import { mayRun } from '@roomtide/core/schedule';
import { formatList } from '@roomtide/core/words';
import { eq } from 'drizzle-orm';
import type { HomeChange } from '../../foundation/home-change';
import { roomName } from '../../foundation/room-name';
import { commands, type RoomRow } from '../../models/rooms';
import { invalid } from '../../refusal';
import { withdrawCommands } from '../rooms/commands';
import { endHolds } from '../rooms/holds';
import type { LogEntry } from './installer-change';

type Value = RoomSettings[keyof RoomSettings];

const allowed = (value: Value): string => (value ? 'allowed' : 'off');
const degrees = (value: Value): string => `${value} °C`;

const LABELS: [keyof RoomSettings, string, (value: Value) => string][] = [
  ['allowHeating', 'heating', allowed],
  ['allowCooling', 'cooling', allowed],
  ['minTarget', 'the minimum', degrees],
  ['maxTarget', 'the maximum', degrees],
  ['windowSensitivity', 'window sensitivity', String],
  ['childLock', 'the child lock', (value) => (value ? 'on' : 'off')],
  ['emitter', 'what heats it', (value) => (value ? `a ${value}` : 'unknown')],
  ['humidityLimit', 'the humidity limit', (value) => `${value}%`],
];

export function settingsOf(room: RoomRow, season: SystemMode): RoomSettings {
  const { allowHeating, allowCooling, windowSensitivity, emitter, humidityLimit } = room;
  const childLock = room.childLock ?? false;
  return {
    allowHeating,
    allowCooling,
    ...room.limits[season],
    windowSensitivity,
    childLock,
    emitter,
    humidityLimit,
  };
}

export async function setRoomSettings(
  change: HomeChange,
  roomId: string,
  settings: Partial<RoomSettings>,
): Promise<LogEntry | null> {
  const room = change.room(roomId);
  const season = change.home.systemMode;
  const before = settingsOf(room, season);
  const after = { ...before, ...settings };
  if (after.minTarget > after.maxTarget) {
    const field = settings.minTarget === undefined ? 'maxTarget' : 'minTarget';
    throw invalid({
      [field]: `The minimum (${degrees(after.minTarget)}) cannot be above the maximum (${degrees(after.maxTarget)})`,
    });
  }
  const differences = LABELS.filter(([key]) => after[key] !== before[key]).map(
    ([key, label, inWords]) => `${label} from ${inWords(before[key])} to ${inWords(after[key])}`,
  );
  if (differences.length === 0) return null;

  const { minTarget = before.minTarget, maxTarget = before.maxTarget, ...others } = settings;
  change.updateRoom(room, {
    ...others,
    limits: { ...room.limits, [season]: { minTarget, maxTarget } },
  });
  if (!mayRun(room, season)) {
    await withdrawCommands(change, eq(commands.roomId, roomId));
    endHolds(change, [room]);
  }
  return {
    title: `Settings of ${roomName(room)} changed`,
    did: `changed ${formatList(differences)}.`,
    roomId,
  };
}
