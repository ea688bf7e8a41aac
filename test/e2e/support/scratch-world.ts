import { MINUTE } from '@roomtide/core/time';
import { ELM_STREET_HOUSE } from '@roomtide/dev/demo/houses';
import { MEMBER, OWNER } from '@roomtide/dev/demo/people';
import { seedDemoHome, seedHome } from '@roomtide/dev/demo/seed';
import { createScratchDatabase } from '@roomtide/dev/world/database';
import { World } from '@roomtide/dev/world/world';
import { createLog } from '@roomtide/server';
import { openSession } from '@roomtide/server/services/auth/sessions';
import { changeHome } from '@roomtide/server/foundation/run-change';
import { apiClient } from '../../server/support/api';

/** A Wednesday, 12:00 in Berlin. */
export const DEFAULT_START = '2027-01-13T11:00:00Z';

/** Its windows stay shut unless a test opens them. */
const QUIET_HOUSE = {
  ...ELM_STREET_HOUSE,
  rooms: ELM_STREET_HOUSE.rooms.map((room) => ({
    ...room,
    habits: room.habits.filter((habit) => !habit.window),
  })),
};

/** A world on a database of its own. `errors` collects what its server and stations log as such. */
export async function startScratchWorld({ at = DEFAULT_START, ...options } = {}) {
  const database = await createScratchDatabase();
  const errors = [];
  const log = createLog('error', { write: (line) => errors.push(line) });
  const world = await World.start({
    ...options,
    databaseUrl: database.url,
    at: Date.parse(at),
    log,
  });
  return { world, database, errors, discard: () => world.stop().finally(database.drop) };
}

/** Calls the API as that user, without a browser. */
export async function apiAs(world, email) {
  const { token, user } = await openSession(world, email);
  return { ...apiClient(() => world.url, token), user };
}

/**
 * Elm Street. Unless `demo` is set, every room is on the default schedule (comfort 06:00–22:00,
 * 21 °C and 17 °C) and prediction is off.
 */
export async function addHome(
  world,
  {
    demo = false,
    historyDays = 0,
    systemMode = 'heating',
    design = demo ? ELM_STREET_HOUSE : QUIET_HOUSE,
  } = {},
) {
  const setUp = (change) => change.updateHome({ systemMode });
  const { id, house } = demo
    ? await seedDemoHome(world, historyDays, design)
    : await seedHome(world, { house: design, historyDays, setUp });
  const owner = await apiAs(world, OWNER.email);
  const params = { id };

  const home = {
    id,
    /** For routes under /homes/:id. */
    params,
    house,
    owner,
    member: await apiAs(world, MEMBER.email),
    /** The room as the API has it now. */
    room: async (name) =>
      (await owner.ok('listRooms', { params })).find((room) => room.name === name),
    async change(apply) {
      await changeHome(world.context, id, async (change) => {
        await apply(change);
      });
      await world.settle();
    },
    /** Sets columns of the room's row, such as its limits. */
    async configureRoom(name, patch) {
      const room = await home.room(name);
      await home.change((change) => change.updateRoom(change.room(room.id), patch));
    },
    /** The sensor shows `temp` from now on. Moves the clock a minute, to the report that carries it. */
    async feedTemp(name, temp) {
      house.room(name).devices[0].saved.faults.falseTemp = temp;
      await world.advance(MINUTE);
    },
  };
  return home;
}
