import type { RoomIcon } from '@roomtide/core/contract';
import { and, eq } from 'drizzle-orm';
import type { HomeChange } from '../../foundation/home-change';
import { requireOwnName, roomName } from '../../foundation/room-name';
import { channels, type RoomRow } from '../../models/rooms';
import { notFound } from '../../refusal';
import { addRoom } from '../rooms/add-room';
import { stepWindow } from '../windows/stored-watch';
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
  // The step from one thermometer to another must not look like an open window.
  for (const room of [from, to]) {
    if (room) await stepWindow(change, room, (window) => ({ ...window, recent: [], drift: null }));
  }
  return {
    title: `Channel ${channel.number} moved`,
    did: `moved the ${channel.type} on channel ${channel.number} from ${place(from)} to ${place(to)}.`,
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
