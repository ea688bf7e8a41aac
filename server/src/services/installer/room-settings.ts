import type { RoomSettings } from '@roomtide/core/contract';
import { mayRun } from '@roomtide/core/schedule';
import { eq } from 'drizzle-orm';
import type { HomeChange } from '../../foundation/home-change';
import { roomName } from '../../foundation/room-name';
import { commands } from '../../models/rooms';
import { invalid } from '../../refusal';
import { withdrawCommands } from '../rooms/commands';
import { endHolds } from '../rooms/holds';
import type { LogEntry } from './installer-change';

const LABELS: [keyof RoomSettings, string][] = [
  ['allowHeating', 'heating'],
  ['allowCooling', 'cooling'],
  ['minTarget', 'the minimum'],
  ['maxTarget', 'the maximum'],
  ['windowSensitivity', 'window sensitivity'],
];

function inWords(value: RoomSettings[keyof RoomSettings]): string {
  if (typeof value === 'boolean') return value ? 'allowed' : 'off';
  return typeof value === 'number' ? `${value} °C` : value;
}

export async function setRoomSettings(
  change: HomeChange,
  roomId: string,
  settings: Partial<RoomSettings>,
): Promise<LogEntry | null> {
  const room = change.room(roomId);
  const season = change.home.systemMode;
  const before = { ...room, ...room.limits[season] };
  const after = { ...before, ...settings };
  if (after.minTarget > after.maxTarget) {
    const field = settings.minTarget === undefined ? 'maxTarget' : 'minTarget';
    throw invalid({
      [field]: `The minimum (${inWords(after.minTarget)}) cannot be above the maximum (${inWords(after.maxTarget)})`,
    });
  }
  const differences = LABELS.filter(([key]) => after[key] !== before[key]).map(
    ([key, label]) => `${label} from ${inWords(before[key])} to ${inWords(after[key])}`,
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
    did: `changed ${new Intl.ListFormat('en-GB').format(differences)}.`,
    roomId,
  };
}
