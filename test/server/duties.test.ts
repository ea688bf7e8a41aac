import { DAY, HOUR, MINUTE, SECOND } from '@roomtide/core/time';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from './support/test-server';

/** Makes every query of a table fail, until the returned function is called. */
async function breakTable({ db }, table) {
  const rename = (from, to) => db.$client.query(`alter table if exists ${from} rename to ${to}`);
  const mend = async () => void (await rename('broken', table));
  onTestFinished(mend);
  await rename(table, 'broken');
  return mend;
}

test('while the daily summary fails, the plan is still renewed and a silent station announced', async () => {
  const server = await startServer();
  const { owner, station } = await server.addHome();
  const firstHorizon = station.plan.rooms[0].fallbackFrom;
  const mend = await breakTable(server, 'room_days');

  await server.advance(DAY);
  expect(server.takeErrors().length).toBeGreaterThan(0);
  expect((await owner.ok('listNotifications')).items).toMatchObject([{ type: 'stationOffline' }]);
  await expect.poll(() => station.plan.rooms[0].fallbackFrom).toBeGreaterThan(firstHorizon);

  await server.advance(10 * MINUTE);
  expect(server.takeErrors()).toHaveLength(1);
  await mend();
  await server.advance(10 * MINUTE);
});

test('a home that cannot be settled is tried ever more slowly, and then catches up once', async () => {
  const server = await startServer();
  const { owner, params } = await server.addHome();
  await owner.ok('startMode', { params, body: { type: 'party', durationMinutes: 1 } });
  await server.advance(0);
  const mend = await breakTable(server, 'modes');

  const tries = [];
  for (const seconds of [60, 5, 5, 5]) {
    await server.advance(seconds * SECOND);
    tries.push(server.takeErrors().length);
  }
  await mend();
  await server.advance(HOUR);

  expect(tries).toEqual([1, 1, 0, 1]);
  const { items } = await owner.ok('listNotifications');
  expect(items.filter(({ type }) => type === 'modeEnded')).toHaveLength(1);
});
