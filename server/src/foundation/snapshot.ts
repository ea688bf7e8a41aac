import { and, eq, sql } from 'drizzle-orm';
import { prepared, type Queries } from '../database/connection';
import { type HomeRow, homes } from '../models/homes';
import { type ModeRow, modes } from '../models/modes';
import { type RoomRow, rooms } from '../models/rooms';
import { type ScheduleRow, schedules } from '../models/schedules';
import { stations } from '../models/stations';
import { homeGone, notFound } from '../refusal';

const homeId = sql.placeholder('homeId');

/** What the targets of all of a home's rooms depend on, beside each room's own row. */
export interface HomeFacts {
  home: HomeRow;
  schedules: ScheduleRow[];
  /** The active mode and booked holidays, by start. */
  modes: ModeRow[];
}

/** A home as the household sees it. */
export interface HomeSnapshot extends HomeFacts {
  rooms: RoomRow[];
  memberNames: Record<string, string>;
  stationLastSeen: number | null;
}

const roomsOfHome = prepared((queries) =>
  queries
    .select()
    .from(rooms)
    .where(eq(rooms.homeId, homeId))
    .orderBy(rooms.position)
    .prepare('rooms_of_home'),
);

const schedulesOfHome = prepared((queries) =>
  queries.select().from(schedules).where(eq(schedules.homeId, homeId)).prepare('schedules_of_home'),
);

const modesOfHome = prepared((queries) =>
  queries
    .select()
    .from(modes)
    .where(and(eq(modes.homeId, homeId), sql`${modes.state} in ('active', 'scheduled')`))
    .orderBy(modes.startAt)
    .prepare('modes_of_home'),
);

const homeWithMembers = prepared((queries) =>
  queries
    .select({
      home: homes,
      stationLastSeen: stations.lastSeen,
      memberNames: sql<Record<string, string>>`(
        select json_object_agg(users.id, users.display_name)
        from memberships join users on users.id = memberships.user_id
        where memberships.home_id = homes.id)`,
    })
    .from(homes)
    .innerJoin(stations, eq(stations.serial, homes.stationSerial))
    .where(eq(homes.id, homeId))
    .prepare('home_with_members'),
);

export function loadRooms(queries: Queries, homeId: string): Promise<RoomRow[]> {
  return roomsOfHome(queries).execute({ homeId });
}

export function loadOpenModes(queries: Queries, homeId: string): Promise<ModeRow[]> {
  return modesOfHome(queries).execute({ homeId });
}

export async function loadHomeFacts(queries: Queries, home: HomeRow): Promise<HomeFacts> {
  return {
    home,
    schedules: await schedulesOfHome(queries).execute({ homeId: home.id }),
    modes: await loadOpenModes(queries, home.id),
  };
}

/** Reads committed rows: inside a `HomeChange`, use its rows and `loadHomeFacts` instead. */
export async function loadSnapshot(
  queries: Queries,
  homeId: string,
): Promise<HomeSnapshot | undefined> {
  const [[found], rooms, schedules, modes] = await Promise.all([
    homeWithMembers(queries).execute({ homeId }),
    loadRooms(queries, homeId),
    schedulesOfHome(queries).execute({ homeId }),
    loadOpenModes(queries, homeId),
  ]);
  return found && { ...found, rooms, schedules, modes };
}

export async function requireSnapshot(queries: Queries, homeId: string): Promise<HomeSnapshot> {
  const snapshot = await loadSnapshot(queries, homeId);
  if (!snapshot) throw homeGone();
  return snapshot;
}

export function roomIn({ rooms }: { rooms: RoomRow[] }, roomId: string): RoomRow {
  const room = rooms.find(({ id }) => id === roomId);
  if (!room) throw notFound('This room no longer exists');
  return room;
}
