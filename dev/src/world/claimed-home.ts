import type { Database } from '@roomtide/server';
import { homes, type HomeRow } from '@roomtide/server/models/homes';
import { channels, rooms, type RoomRow } from '@roomtide/server/models/rooms';
import { eq } from 'drizzle-orm';
import type { SavedHouse } from './house';
import { wallChannel } from './house-devices';

interface ClaimedHome {
  home: HomeRow;
  /** For each simulated room, the app's room that its wall unit is assigned to. */
  rooms: (RoomRow | undefined)[];
}

/** What the server has made of a house. Nothing, while its station is unclaimed. */
export async function findClaimedHome(
  db: Database,
  house: SavedHouse,
): Promise<ClaimedHome | undefined> {
  const [home] = await db.select().from(homes).where(eq(homes.stationSerial, house.label.serial));
  if (!home) return undefined;
  const assigned = await db
    .select({ channel: channels.number, room: rooms })
    .from(channels)
    .innerJoin(rooms, eq(rooms.id, channels.roomId))
    .where(eq(channels.homeId, home.id));
  return {
    home,
    rooms: house.rooms.map(
      (_, index) => assigned.find(({ channel }) => channel === wallChannel(index))?.room,
    ),
  };
}
