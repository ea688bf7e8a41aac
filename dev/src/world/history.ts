import { systemModeSchema } from '@roomtide/core/contract';
import { FIT_HISTORY, fitThermalModel } from '@roomtide/core/thermal';
import { DAY } from '@roomtide/core/time';
import type { Database } from '@roomtide/server';
import type { HomeRow } from '@roomtide/server/models/homes';
import { notifications } from '@roomtide/server/models/notifications';
import { rooms, type RoomRow } from '@roomtide/server/models/rooms';
import { thermalModels } from '@roomtide/server/models/weather';
import { windowEpisodes } from '@roomtide/server/models/windows';
import { loadMembers } from '@roomtide/server/foundation/members';
import { loadHomeFacts } from '@roomtide/server/foundation/snapshot';
import { closeFinishedDays } from '@roomtide/server/services/insights/room-days';
import { retentionStart } from '@roomtide/server/services/readings/partitions';
import { importReadings } from '@roomtide/server/services/readings/store';
import { roomFacts } from '@roomtide/server/foundation/room-facts';
import { roomName } from '@roomtide/server/foundation/room-name';
import { windowNotice } from '@roomtide/server/services/windows/notices';
import { watchOf } from '@roomtide/server/services/windows/stored-watch';
import { and, eq, gte } from 'drizzle-orm';
import { READING_STEP } from '../house';
import { findClaimedHome } from './claimed-home';
import type { SavedHouse } from './house';
import { relive, type Diary, type RoomPast } from './past';
import type { World } from './world';

const INBOX_SPAN = 3 * DAY;
const UNREAD_SPAN = DAY;

type RoomAlert = RoomPast['alerts'][number] & { room: RoomRow };

/** Leaves what fitting every night would have left: each season's last good model. */
async function storeModels(db: Database, roomId: string, past: RoomPast): Promise<void> {
  const span = FIT_HISTORY / READING_STEP;
  for (const systemMode of systemModeSchema.options) {
    const season = past.readings.filter((reading) => reading.systemMode === systemMode);
    for (let end = season.length; end >= span; end -= span) {
      const model = fitThermalModel(season.slice(end - span, end), systemMode);
      if (!model?.good) continue;
      await db.insert(thermalModels).values({ roomId, systemMode, model }).onConflictDoNothing();
      break;
    }
  }
}

async function storeWindows(db: Database, room: RoomRow, past: RoomPast): Promise<void> {
  const watch = { ...watchOf(room), window: past.state() };
  await db.update(rooms).set({ watch }).where(eq(rooms.id, room.id));
  const episodes = [...past.episodes.values()].map((episode) => ({ ...episode, roomId: room.id }));
  if (!episodes[0]) return;
  // The first may be one that was running when the world stopped.
  const since = gte(windowEpisodes.startAt, episodes[0].startAt);
  await db.delete(windowEpisodes).where(and(eq(windowEpisodes.roomId, room.id), since));
  await db.insert(windowEpisodes).values(episodes);
}

async function storeRoom(
  db: Database,
  home: HomeRow,
  room: RoomRow,
  past: RoomPast,
): Promise<void> {
  const readings = past.readings.map((reading) => ({ ...reading, roomId: room.id }));
  await importReadings(db, home.timezone, readings);
  await storeWindows(db, room, past);
  await storeModels(db, room.id, past);
}

async function storeInbox({ db, clock }: World, home: HomeRow, alerts: RoomAlert[]): Promise<void> {
  const members = await loadMembers(db, home.id);
  const rows = alerts
    .filter(({ at }) => at > clock.now() - INBOX_SPAN)
    .sort((a, b) => a.at - b.at)
    .flatMap(({ at, alert, episode, room }) =>
      members.map(({ user }) => ({
        ...windowNotice(alert, roomName(room), episode, home.systemMode),
        userId: user.id,
        homeId: home.id,
        roomId: room.id,
        createdAt: at,
        read: at < clock.now() - UNREAD_SPAN,
      })),
    );
  if (rows.length > 0) await db.insert(notifications).values(rows);
}

/** Gives a home the history from `since` until now that its station would have reported. */
export async function fillHistory(
  world: World,
  house: SavedHouse,
  since: number,
  diary?: Diary,
): Promise<void> {
  const { db, clock, sky } = world;
  const from =
    Math.ceil(Math.max(since, retentionStart(clock.now())) / READING_STEP) * READING_STEP;
  const to = Math.floor(clock.now() / READING_STEP) * READING_STEP;
  const claimed = await findClaimedHome(db, house);
  if (!claimed || from >= to) return;

  const { home } = claimed;
  const facts = await loadHomeFacts(db, home);
  const span = { from, to, weather: sky, predictionEnabled: home.predictionEnabled, diary };
  const alerts: RoomAlert[] = [];
  let storing = Promise.resolve();
  for (const [index, saved] of house.rooms.entries()) {
    const room = claimed.rooms[index];
    if (!room) continue;
    const { window, autoPause } = watchOf(room);
    const watch = { initial: window, autoPause, sensitivity: room.windowSensitivity };
    const [past] = await Promise.all([relive(saved, roomFacts(facts, room), watch, span), storing]);
    storing = storeRoom(db, home, room, past);
    alerts.push(...past.alerts.map((alert) => ({ ...alert, room })));
  }
  await storing;
  await closeFinishedDays(db, home);
  await storeInbox(world, home, alerts);
}
