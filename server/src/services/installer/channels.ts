import type { RoomIcon } from '@roomtide/core/contract';
import { formatList } from '@roomtide/core/words';
import { and, eq } from 'drizzle-orm';
import type { HomeChange } from '../../foundation/home-change';
import { requireOwnName, roomName } from '../../foundation/room-name';
import { channels, type RoomRow } from '../../models/rooms';
import { notFound } from '../../refusal';
import { addRoom } from '../devices/add-room';
import { inferSettings } from '../devices/place';
import { loadPlacedDevices } from '../devices/store';
import { forgetRecentTemps } from '../windows/watch';
import type { LogEntry } from './installer-change';

function place(room: RoomRow | null): string {
  return room ? roomName(room) : 'no room';
}

export async function assignChannel(
  change: HomeChange,
  channelId: string,
  roomId: string | null,
): Promise<LogEntry | null> {
  const { tx, home } = change;
  const isChannel = and(eq(channels.id, channelId), eq(channels.homeId, home.id));
  const [channel] = await tx.select().from(channels).where(isChannel);
  if (!channel) throw notFound('The base station no longer has this channel');
  const from = channel.roomId === null ? null : change.room(channel.roomId);
  const to = roomId === null ? null : change.room(roomId);
  if (from === to) return null;

  await tx.update(channels).set({ roomId }).where(isChannel);
  await inferSettings(change);
  await forgetRecentTemps(change, [channel.roomId, roomId]);
  const onIt = (await loadPlacedDevices(tx, home.id)).filter(
    (device) => device.channelId === channelId,
  );
  const moved = formatList(onIt.map(({ name }) => name)) || `the ${channel.type}`;
  return {
    title: `Channel ${channel.number} moved`,
    did: `moved ${moved} on channel ${channel.number} from ${place(from)} to ${place(to)}.`,
    roomId: (to ?? from)?.id,
  };
}

/** A room starts with a channel, since the station would report an empty one as offline. */
export async function addRoomWithChannel(
  change: HomeChange,
  { channelId, ...label }: { name: string; icon: RoomIcon; channelId: string },
): Promise<LogEntry | null> {
  const room = await addRoom(change, label);
  requireOwnName(change.rooms, room, 'name');
  const move = await assignChannel(change, channelId, room.id);
  return move && { ...move, title: `${label.name} added`, did: `added a room and ${move.did}` };
}
