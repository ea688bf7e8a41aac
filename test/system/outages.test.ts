import { connectDatabase, createSmtpMailer } from '@roomtide/server';
import { sendSignals } from '@roomtide/server/signals/signal';
import { expect, onTestFinished, test } from 'vitest';
import { startServer, testDatabaseUrl } from '../server/support/test-server';
import { databaseRelay, serveTcp } from './support/tcp';

test('while the database is cut off requests get a clear 503, and all recovers by itself', async () => {
  const relay = await databaseRelay(testDatabaseUrl());
  const db = connectDatabase(relay.url);
  onTestFinished(() => db.$client.end());
  const server = await startServer({ db });
  const { owner, params, station, room, readRoom } = await server.addHome();
  const phone = await owner.listen();
  const readiness = async () => (await fetch(`${server.url()}/ready`)).status;

  relay.cut();
  const { status, body } = await owner.call('listRooms', { params });
  expect([status, body.code, await readiness()]).toEqual([503, 'unavailable', 503]);
  const report = station.makeReport({ [room.id]: { temp: 18.5 } });
  await expect(station.sendReports([report])).rejects.toThrow('Closed with 1013');
  expect(await phone.closed).toBe(1013);

  await relay.restore();
  await expect.poll(readiness).toBe(200);
  await station.connect();
  await station.sendReports([report]);
  await owner.ok('setTarget', { params: { id: room.id }, body: { targetTemp: 23 } });
  expect(await readRoom()).toMatchObject({ currentTemp: 18.5, targetTemp: 23 });
});

test.each([
  ['hangs up', (socket) => socket.destroy()],
  ['never answers', () => undefined],
  ['answers rubbish', (socket) => socket.write('HTTP/1.1 400 \u0000 what\r\n')],
])('a mail server that %s gives a clear message and leaves heating alone', async (_, behave) => {
  const { port } = await serveTcp(behave);
  const server = await startServer({
    mailer: createSmtpMailer(`smtp://127.0.0.1:${port}`, 'hello@example.com', 300),
  });
  const { owner, room } = await server.addHome();

  const [refused, confirmed] = await Promise.all([
    server.guest.call('requestCode', { body: { email: 'anna@example.com' } }),
    owner.ok('setTarget', { params: { id: room.id }, body: { targetTemp: 23 } }),
  ]);

  expect([refused.status, refused.body.message]).toEqual([
    503,
    'We could not send the mail. Try again in a few minutes.',
  ]);
  expect(confirmed.targetTemp).toBe(23);
  expect(server.takeErrors()).toEqual([expect.stringContaining('sign-in code not mailed')]);
});

test('a phone and a station that go silent without closing are dropped', async () => {
  const server = await startServer({ options: { heartbeatMs: 1000 } });
  const { owner, station } = await server.addHome();
  const [silent, lively] = [await owner.listen(), await owner.listen()];
  await expect.poll(server.connectionCount).toBe(3);

  silent.socket.pause();
  station.link.socket.pause();

  await expect.poll(server.connectionCount).toBe(1);
  expect(lively.socket.readyState).toBe(lively.socket.OPEN);
});

test('a phone that never reads is dropped before its events pile up', async () => {
  const server = await startServer({ options: { heartbeatMs: 600_000 } });
  const { owner, home, rooms, station } = await server.addHome({ roomCount: 12 });
  await station.disconnect();
  (await owner.listen()).socket.pause();
  const everyRoom = { kind: 'rooms', homeId: home.id, roomIds: rooms.map(({ id }) => id) };

  await expect
    .poll(
      async () => {
        await Promise.all(Array.from({ length: 10 }, () => sendSignals(server.db, [everyRoom])));
        return server.connectionCount();
      },
      { timeout: 50_000 },
    )
    .toBe(0);
});
