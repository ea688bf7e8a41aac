import { DAY, HOUR, MINUTE, toIso } from '@roomtide/core/time';
import { expect, test } from 'vitest';
import { startServer } from '../server/support/test-server';
import { linkedHome } from './support/linked-home';

/** In the order of their foreign keys. */
const TABLES =
  'stations station_plans networks homes memberships schedules rooms channels devices readings'.split(
    ' ',
  );

/** Returns the function that puts the database back as it is now. */
async function dump({ db }) {
  const columns = TABLES.map(
    (table) => `(select coalesce(json_agg(it), '[]')::text from ${table} it) as ${table}`,
  );
  const [saved] = (await db.$client.query(`select ${columns}`)).rows;
  return async () => {
    await db.$client.query('delete from homes; delete from stations');
    for (const table of TABLES) {
      await db.$client.query(
        `insert into ${table} select * from json_populate_recordset(null::${table}, $1)`,
        [saved[table]],
      );
    }
  };
}

/** Returns the function that puts the station's disk back as it is now. */
async function image(storage) {
  const names = await storage.names();
  const texts = await Promise.all(names.map(storage.read));
  return async () => {
    for (const name of await storage.names()) await storage.remove(name);
    for (const [index, name] of names.entries()) await storage.write(name, texts[index]);
  };
}

async function onHolidaySinceDump() {
  const home = await linkedHome(await startServer());
  const { server, owner, params } = home;
  await owner.ok('awaitDelivery', { params });
  const restore = await dump(server);
  const [startAt, endAt] = [0, 7 * DAY].map((ahead) => toIso(server.clock.now() + ahead));
  await owner.ok('startMode', {
    params,
    body: { type: 'holiday', startAt, endAt, setbackTemp: 8 },
  });
  await owner.ok('awaitDelivery', { params });
  await home.house.station.drained();
  expect(home.valveTarget()).toBe(8);
  return {
    ...home,
    restore,
    startAway: () => owner.ok('startMode', { params, body: { type: 'away' } }),
  };
}

test('a restored server’s next plan is not taken for the one that was lost', async () => {
  const { house, restore, startAway, reconnect, valveTarget } = await onHolidaySinceDump();
  house.station.disconnect();
  await restore();
  await startAway();
  await reconnect();
  await expect.poll(valveTarget).toBe(17);
});

test.each([
  ['the next change', ({ startAway }) => startAway(), 17],
  ['the next report', ({ pass }) => pass(MINUTE), 21],
])('a restore under a connected station is noticed with %s', async (_name, next, target) => {
  const home = await onHolidaySinceDump();
  await home.restore();
  await next(home);
  await expect.poll(home.valveTarget).toBe(target);
});

test('a restored database gets back the history that it lost, once', async () => {
  const { server, pass, history } = await linkedHome(await startServer());
  await pass(30 * MINUTE, 5 * MINUTE);
  const restore = await dump(server);
  await pass(4 * HOUR, 5 * MINUTE);
  const before = await history();
  await restore();
  await pass(5 * MINUTE, 5 * MINUTE);
  await expect
    .poll(history)
    .toEqual({ readings: 56, samples: before.samples + 1, activeMinutes: 275 });
});

test('a station on a restored disk is heard, although its report numbers were used before', async () => {
  const { house, pass, reconnect, history, readRoom } = await linkedHome(await startServer());
  await house.powerOff();
  const restore = await image(house.storage);
  await house.powerOn();
  await pass(HOUR, 5 * MINUTE);
  await house.powerOff();
  await restore();

  await house.powerOn({ offline: true });
  house.turnDial(24);
  await pass(30 * MINUTE, 5 * MINUTE);
  await reconnect();
  await expect.poll(history).toMatchObject({ readings: 19, activeMinutes: 90 });
  await expect.poll(readRoom).toMatchObject({ hold: { temp: 24 } });
});

test('an old disk that is put back does not tell its history twice', async () => {
  const { house, pass, history, valveTarget } = await linkedHome(await startServer());
  await pass(30 * MINUTE, 5 * MINUTE);
  await house.powerOff();
  const putBack = await image(house.storage);
  for (const name of await house.storage.names()) await house.storage.remove(name);
  await house.powerOn();
  await expect.poll(valveTarget).toBe(21);
  await pass(10 * MINUTE, 5 * MINUTE);
  const { samples } = await history();

  await house.powerOff();
  await putBack();
  await house.powerOn();
  expect((await history()).samples).toBe(samples + 1);
});
