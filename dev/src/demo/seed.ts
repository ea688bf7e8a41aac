import { randomUUID } from 'node:crypto';
import type { RoomIcon } from '@roomtide/core/contract';
import { DAY } from '@roomtide/core/time';
import { schedules } from '@roomtide/server/models/schedules';
import { changeHome } from '@roomtide/server/foundation/run-change';
import type { HomeChange } from '@roomtide/server/foundation/home-change';
import { eq } from 'drizzle-orm';
import { fillHistory } from '../world/history';
import type { House } from '../world/house';
import type { FittedRoom } from '../world/live-room';
import type { Diary } from '../world/past';
import type { World } from '../world/world';
import { elmStreetDiary, seasonAt } from './diary';
import { furnishHome } from './furnish';
import { ELM_STREET_ROOMS, SPARE_ROOMS } from './houses';
import { moveMember } from './member-phone';
import { recordPastChange, withWarmerPast } from './past-change';
import { DEMO_SCHEDULES } from './schedules';

/** Thirteen months, so that a month can be set beside the same one a year before. */
const DEMO_DAYS = 397;
const WARM_ON_TIME: RoomIcon[] = ['living', 'bathroom'];

interface SeededHome {
  id: string;
  house: House;
}

async function giveDemoSchedules(change: HomeChange): Promise<void> {
  const homeId = change.home.id;
  await change.tx.delete(schedules).where(eq(schedules.homeId, homeId));
  for (const { rooms, ...schedule } of DEMO_SCHEDULES) {
    const scheduleId = randomUUID();
    await change.tx.insert(schedules).values({ ...schedule, id: scheduleId, homeId });
    for (const room of change.rooms) {
      if (rooms.includes(room.name ?? '')) change.updateRoom(room, { scheduleId });
    }
  }
}

interface HomeSeed {
  rooms: FittedRoom[];
  historyDays: number;
  diary?: Diary;
  /** Settings that the home has had from the start. */
  setUp(change: HomeChange): void | Promise<void>;
}

export async function seedHome(world: World, seed: HomeSeed): Promise<SeededHome> {
  const built = await world.buildHouse(seed.rooms);
  const id = await furnishHome(world, built);
  const createdAt = world.clock.now() - seed.historyDays * DAY;
  await changeHome(world.context, id, async (change) => {
    change.updateHome({ createdAt });
    await seed.setUp(change);
  });
  // The server must not sum up a history that is only half there.
  await world.stopServer();
  await fillHistory(world, built, createdAt, seed.diary);
  await world.startServer();
  return { id, house: await world.switchOn(built) };
}

export async function seedDemoHome(
  world: World,
  historyDays: number = DEMO_DAYS,
): Promise<SeededHome> {
  const home = await seedHome(world, {
    rooms: ELM_STREET_ROOMS,
    historyDays,
    diary: withWarmerPast(elmStreetDiary, world.clock.now()),
    async setUp(change) {
      await giveDemoSchedules(change);
      for (const room of change.rooms) {
        change.updateRoom(room, { warmOnTime: WARM_ON_TIME.includes(room.icon) });
      }
      change.updateHome({
        systemMode: seasonAt(change.now),
        predictionEnabled: true,
        geofenceEnabled: true,
      });
    },
  });
  await moveMember(world, true);
  await recordPastChange(world, home.id);
  return home;
}

export async function addUnclaimedHouse(world: World): Promise<House> {
  return world.switchOn(await world.buildHouse(SPARE_ROOMS));
}
