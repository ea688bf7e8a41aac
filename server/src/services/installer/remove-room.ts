import { and, eq } from 'drizzle-orm';
import type { HomeChange } from '../../foundation/home-change';
import { roomName } from '../../foundation/room-name';
import { notifications } from '../../models/notifications';
import { channels, commands, rooms } from '../../models/rooms';
import type { UserRow } from '../../models/users';
import { conflict } from '../../refusal';
import { notify } from '../notifications/notify';
import { withdrawCommands } from '../rooms/commands';

export async function removeRoom(
  change: HomeChange,
  roomId: string,
  owner: UserRow,
): Promise<void> {
  const { tx, home } = change;
  const room = change.room(roomId);
  if ((await tx.$count(channels, eq(channels.roomId, roomId))) > 0) {
    throw conflict('room_in_use', 'Move its channels out of this room first');
  }
  await withdrawCommands(change, eq(commands.roomId, roomId));
  await tx
    .update(notifications)
    .set({ roomId: null })
    .where(and(eq(notifications.homeId, home.id), eq(notifications.roomId, roomId)));
  await tx.delete(rooms).where(eq(rooms.id, roomId));
  change.rooms.splice(change.rooms.indexOf(room), 1);
  change.rooms.forEach((kept, index) => change.updateRoom(kept, { position: index + 1 }));

  await notify(change, {
    type: 'installerChange',
    to: 'owner',
    title: `${roomName(room)} removed`,
    body: `${owner.displayName} removed the room and its history.`,
  });
}
