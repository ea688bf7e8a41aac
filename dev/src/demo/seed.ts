import { randomUUID } from 'node:crypto';
import type { RoomIcon } from '@roomtide/core/contract';
import { DAY } from '@roomtide/core/time';
import { memberships } from '@roomtide/server/models/homes';
import { schedules } from '@roomtide/server/models/schedules';
import { changeHome } from '@roomtide/server/foundation/run-change';
import type { HomeChange } from '@roomtide/server/foundation/home-change';
import { eq } from 'drizzle-orm';
import { newInstallation } from '../devices';
import type { SimulatedHouse } from '../house';
import { fillHistory } from '../world/history';
import type { House } from '../world/house';
import type { Diary, MeterState } from '../world/past';
import type { World } from '../world/world';
import { elmStreetDiary, seasonAt } from './diary';
import { furnishHome } from './furnish';
import { ELM_STREET_HOUSE, SPARE_HOUSE } from './houses';
import { moveMember } from './member-phone';
import { recordMeters, summariseAgain } from './meter-readings';
import { recordPastChange, withWarmerPast } from './past-change';
import { DEMO_SCHEDULES } from './schedules';
import { SPARE_FITTINGS } from './spare-fittings';

/** Thirteen months, so that a month can be set beside the same one a year before. */
const DEMO_DAYS = 397;
const WARM_ON_TIME: RoomIcon[] = ['living', 'bathroom', 'kitchen'];

interface SeededHome {
  id: string;
  house: House;
  meter: MeterState[];
}

async function giveDemoSchedules(change: HomeChange): Promise<void> {
  const homeId = change.home.id;
  await change.tx.delete(schedules).where(eq(schedules.homeId, homeId));
  for (const [index, { rooms, ...schedule }] of DEMO_SCHEDULES.entries()) {
    const scheduleId = randomUUID();
    await change.tx.insert(schedules).values({ ...schedule, id: scheduleId, homeId });
    for (const room of change.rooms) {
      // The first is also for any room that no other names.
      if (index === 0 || rooms.includes(room.name ?? '')) change.updateRoom(room, { scheduleId });
    }
  }
}

interface HomeSeed {
  house: SimulatedHouse;
  historyDays: number;
  diary?: Diary;
  /** Settings that the home has had from the start. */
  setUp(change: HomeChange): void | Promise<void>;
}

export async function seedHome(world: World, seed: HomeSeed): Promise<SeededHome> {
  const createdAt = world.clock.now() - seed.historyDays * DAY;
  const built = await world.buildHouse(newInstallation(seed.house, createdAt, { temp: 21 }));
  const id = await furnishHome(world, built);
  await changeHome(world.context, id, async (change) => {
    change.updateHome({ createdAt });
    await seed.setUp(change);
  });
  // The server must not sum up a history that is only half there.
  await world.stopServer();
  const { meter, handOver } = await fillHistory(world, built, seed.diary);
  await world.startServer();
  await handOver?.();
  return { id, house: await world.switchOn(built), meter };
}

export async function seedDemoHome(
  world: World,
  historyDays: number = DEMO_DAYS,
  house: SimulatedHouse = ELM_STREET_HOUSE,
): Promise<SeededHome> {
  const home = await seedHome(world, {
    house,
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
      // Or Home would open on the offer to be counted.
      await change.tx
        .update(memberships)
        .set({ declinedGeofence: true })
        .where(eq(memberships.homeId, change.home.id));
    },
  });
  await moveMember(world, true);
  await recordMeters(world, home.id, home.meter);
  await recordPastChange(world, home.id);
  await changeHome(world.context, home.id, summariseAgain);
  return home;
}

export async function addUnclaimedHouse(world: World): Promise<House> {
  const installation = newInstallation(SPARE_HOUSE, world.clock.now(), {
    fittings: SPARE_FITTINGS,
  });
  const house = await world.switchOn(await world.buildHouse(installation));
  house.installation.bridge.receive('Freezer/set', { state: 'ON' });
  // It joins as soon as someone opens the network.
  house.installation.fit({ kind: 'contact', room: house.room('Bedroom').index });
  return house;
}
