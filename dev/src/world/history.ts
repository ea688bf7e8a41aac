import { READING_SPAN, planSchema } from '@roomtide/core/contract';
import { DAY } from '@roomtide/core/time';
import type { Database } from '@roomtide/server';
import { only } from '@roomtide/server/database/connection';
import type { HomeRow } from '@roomtide/server/models/homes';
import { notifications } from '@roomtide/server/models/notifications';
import { rooms, type RoomRow } from '@roomtide/server/models/rooms';
import { stationPlans } from '@roomtide/server/models/stations';
import { windowEpisodes } from '@roomtide/server/models/windows';
import { loadMembers } from '@roomtide/server/foundation/members';
import { changeHome } from '@roomtide/server/foundation/run-change';
import { loadHomeFacts } from '@roomtide/server/foundation/snapshot';
import { closeFinishedDays } from '@roomtide/server/services/insights/room-days';
import { retentionStart } from '@roomtide/server/services/readings/partitions';
import { roomFacts } from '@roomtide/server/foundation/room-facts';
import { roomName } from '@roomtide/server/foundation/room-name';
import { windowNotice } from '@roomtide/server/services/windows/notices';
import { watchOf } from '@roomtide/server/services/windows/stored-watch';
import { and, eq, gte } from 'drizzle-orm';
import { MemoryServer, type RoomSetup } from '../run';
import type { WindowWatch } from '../run/window-watch';
import { findClaimedHome } from './claimed-home';
import type { SavedHouse } from './house';
import { importReadings } from './import-readings';
import { relive, type Diary, type MeterState } from './past';
import type { World } from './world';

const INBOX_SPAN = 3 * DAY;
const UNREAD_SPAN = DAY;

type RoomAlert = WindowWatch['alerts'][number] & { room: RoomRow };

async function storeWindows(db: Database, room: RoomRow, past: WindowWatch): Promise<void> {
  const watch = { ...watchOf(room), window: past.state };
  await db.update(rooms).set({ watch }).where(eq(rooms.id, room.id));
  const episodes = [...past.episodes.values()].map((episode) => ({ ...episode, roomId: room.id }));
  if (!episodes[0]) return;
  // The first may be one that was running when the world stopped.
  const since = gte(windowEpisodes.startAt, episodes[0].startAt);
  await db.delete(windowEpisodes).where(and(eq(windowEpisodes.roomId, room.id), since));
  await db.insert(windowEpisodes).values(episodes);
}

async function storeInbox({ db, clock }: World, home: HomeRow, alerts: RoomAlert[]): Promise<void> {
  const members = await loadMembers(db, home.id);
  const rows = alerts
    .filter(({ at }) => at > clock.now() - INBOX_SPAN)
    .sort((a, b) => a.at - b.at)
    .flatMap(({ at, alert, state, room }) =>
      members.map(({ user }) => ({
        ...windowNotice(alert, state, room, home.systemMode),
        userId: user.id,
        homeId: home.id,
        roomId: room.id,
        createdAt: at,
        read: at < clock.now() - UNREAD_SPAN,
      })),
    );
  if (rows.length > 0) await db.insert(notifications).values(rows);
}

/** The home as the server has it: its last plan's layout, and its rooms' facts. */
async function serverInMemory(
  db: Database,
  home: HomeRow,
  roomRows: RoomRow[],
): Promise<MemoryServer> {
  const { message } = only(
    await db.select().from(stationPlans).where(eq(stationPlans.serial, home.stationSerial)),
  );
  const plan = planSchema.parse(JSON.parse(message).plan);
  const facts = await loadHomeFacts(db, home);
  const setups = plan.rooms.map(({ unlessCommitted, ...roomPlan }): RoomSetup => {
    const room = only(roomRows.filter(({ id }) => id === roomPlan.roomId));
    const { window, autoPause } = watchOf(room);
    const windows = { initial: window, autoPause, sensitivity: room.windowSensitivity };
    return { plan: roomPlan, facts: roomFacts(facts, room), warmOnTime: room.warmOnTime, windows };
  });
  return new MemoryServer({
    rooms: setups,
    layout: plan.layout,
    predictionEnabled: home.predictionEnabled,
  });
}

/** A pause or a warm-up that is under way when the history ends goes on. */
function handOver({ context }: World, homeId: string, past: MemoryServer): Promise<void> {
  return changeHome(context, homeId, async (change) => {
    for (const { id, facts } of past.rooms) {
      const { windowOpenUntil, earlyStart } = facts;
      change.updateRoom(change.room(id), { windowOpenUntil, plannedStarts: earlyStart.planned });
    }
  });
}

interface History {
  /** What the house's meter showed at each midnight, by UTC. */
  meter: MeterState[];
  /** To be called once the server runs. */
  handOver?(): Promise<void>;
}

/** Gives a home the history that its station would have reported since the house stood still. */
export async function fillHistory(
  world: World,
  house: SavedHouse,
  diary?: Diary,
): Promise<History> {
  const { db, clock, sky } = world;
  const { building } = house.installation;
  const to = Math.floor(clock.now() / READING_SPAN) * READING_SPAN;
  const home = await findClaimedHome(db, house);
  building.at = Math.max(building.at, home ? retentionStart(clock.now()) : to);
  if (!home || building.at >= to) return { meter: [] };

  const roomRows = await db.select().from(rooms).where(eq(rooms.homeId, home.id));
  const rowOf = (roomId: string): RoomRow => only(roomRows.filter(({ id }) => id === roomId));
  const server = await serverInMemory(db, home, roomRows);
  const meter = await relive(house, server, {
    to,
    weather: sky,
    changesAt:
      diary && ((roomId, at, facts) => diary({ name: roomName(rowOf(roomId)) }, at, facts)),
    store: (readings) => importReadings(db, home.timezone, readings),
  });

  for (const { id, windows } of server.rooms) await storeWindows(db, rowOf(id), windows);
  await closeFinishedDays(db, home);
  await storeInbox(
    world,
    home,
    server.rooms.flatMap(({ id, windows }) =>
      windows.alerts.map((alert) => ({ ...alert, room: rowOf(id) })),
    ),
  );
  return { meter, handOver: () => handOver(world, home.id, server) };
}
