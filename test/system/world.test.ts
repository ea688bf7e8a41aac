import { DAY, HOUR } from '@roomtide/core/time';
import { World } from '@roomtide/dev/world/world';
import { createLog } from '@roomtide/server';
import { expect, it, onTestFinished } from 'vitest';
import { addHome, apiAs, startScratchWorld } from '../e2e/support/scratch-world';

async function start() {
  const { world, database, errors, discard } = await startScratchWorld();
  onTestFinished(async () => {
    await discard();
    expect(errors).toEqual([]);
  });
  async function restart() {
    await world.stop();
    const again = await World.start({ databaseUrl: database.url, log: createLog('error') });
    onTestFinished(() => again.stop());
    return again;
  }
  return { world, restart, home: await addHome(world) };
}

const count = async ({ db }, rows) =>
  (await db.$client.query(`select count(*)::int from ${rows}`)).rows[0].count;

it('warms the simulated room after its target is raised', async () => {
  const { world, home } = await start();
  const { id } = await home.room('Office');
  await home.owner.ok('setTarget', { params: { id }, body: { targetTemp: 25 } });
  await world.advance(HOUR);
  const room = await home.room('Office');
  expect(room.activeState).toBe('heating');
  expect(room.currentTemp).toBeGreaterThan(23);
});

it('keeps everything over a restart, and simulates the time in between', async () => {
  const { world, home, restart } = await start();
  await home.house.setFaults('Kitchen sensor', { batteryLow: true });
  await home.owner.ok('startMode', { params: home.params, body: { type: 'away' } });
  await world.save();
  const stoppedAt = world.clock.now();
  await world.db.$client.query(
    `update dev.world set saved = jsonb_set(saved::jsonb, '{offset}', $1)`,
    [stoppedAt + 2 * DAY - Date.now()],
  );

  const again = await restart();
  const owner = await apiAs(again, home.owner.user.email);
  const rooms = await owner.ok('listRooms', { params: home.params });
  const kitchen = rooms.find(({ name }) => name === 'Kitchen');
  expect(kitchen).toMatchObject({ targetTemp: 17, batteryLow: true, windowOpen: false });
  expect(kitchen.currentTemp).toBeLessThan(19);
  expect(await count(again, `readings where room_id = '${kitchen.id}'`)).toBe(2 * 288 + 1);
  expect(await count(again, "notifications where type = 'stationOffline'")).toBe(0);
});

it('starts afresh after a first start that was interrupted', async () => {
  const again = await (await start()).restart();
  expect(await count(again, 'stations')).toBe(0);
});

it('leaves alone a database that it did not set up', async () => {
  const { world, restart } = await start();
  await world.db.$client.query('drop schema dev cascade');
  await expect(restart()).rejects.toThrow('in real use');
});
