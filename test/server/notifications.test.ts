import { HOUR, MINUTE } from '@roomtide/core/time';
import { notify } from '@roomtide/server/services/notifications/notify';
import { expect, test } from 'vitest';
import { startServer } from './support/test-server';

const typesOf = async (phone) =>
  (await phone.ok('listNotifications')).items.map(({ type }) => type);

test('a silent station is announced after 10 minutes, once per outage, also by mail', async () => {
  const server = await startServer();
  const { owner, station } = await server.addHome({ name: '<b>Elm</b> & Oak' });
  const phone = await owner.listen();

  await server.advance(10 * MINUTE - 1);
  expect(await typesOf(owner)).toEqual([]);
  await server.advance(1);
  await phone.next('station.status', ({ status }) => !status.stationOnline);
  await server.advance(HOUR);
  expect(await typesOf(owner)).toEqual(['stationOffline']);
  expect(server.mails).toMatchObject([
    { to: owner.user.email, html: expect.stringContaining('&lt;b&gt;Elm&lt;/b&gt; &amp; Oak') },
  ]);

  await station.report();
  await server.advance(10 * MINUTE);
  expect(await typesOf(owner)).toEqual(['stationOffline', 'stationOffline']);
});

test('a server outage of an hour mails no household', async () => {
  const server = await startServer();
  const { owner, station } = await server.addHome();
  await server.stop();
  await server.advance(HOUR);

  await server.start();
  await server.advance(MINUTE);
  await station.connect();
  await server.advance(5 * MINUTE);

  expect([await typesOf(owner), server.mails]).toEqual([[], []]);
});

test('an alert mail that fails is sent again later, and then no more', async () => {
  const attempts = [];
  const send = async (mail) => {
    if (attempts.push(mail) === 1) throw new Error('421 try later');
  };
  const server = await startServer({ mailer: { send } });
  await server.addHome();

  for (const minutes of [10, 1, 120]) await server.advance(minutes * MINUTE);
  expect(attempts).toHaveLength(2);
});

test('a lost sensor and a low battery each notify once, and not who muted them', async () => {
  const server = await startServer();
  const { owner, station, room, readRoom, addMember } = await server.addHome();
  const member = await addMember();
  await member.ok('setNotificationSetting', { body: { type: 'lowBattery', enabled: false } });
  await station.report({ [room.id]: { temp: 19 } });

  const failing = { [room.id]: { temp: null, sensorLost: true, batteryLow: true } };
  await station.report(failing);
  await station.report(failing);

  expect(await readRoom()).toMatchObject({ online: false, batteryLow: true, currentTemp: 19 });
  expect(await typesOf(owner)).toEqual(['lowBattery', 'roomOffline']);
  expect(await typesOf(member)).toEqual(['roomOffline']);
});

test('a room that was left without channels has no battery to check', async () => {
  const server = await startServer();
  const { owner, station, rooms, readRoom } = await server.addHome();
  station.channels.pop();
  await station.connect();

  await station.report({ [rooms[1].id]: { temp: null, sensorLost: true } });

  expect((await readRoom(rooms[1].id)).faults).toMatchObject([{ label: 'No sensor' }]);
  expect(await typesOf(owner)).toEqual([]);
});

test("the inbox pages without repeats, and one member's reading and deleting leave another's", async () => {
  const server = await startServer();
  const { owner, home, addMember } = await server.addHome();
  const member = await addMember();
  const raise = (title) =>
    server.change(home.id, (change) => notify(change, { type: 'modeEnded', title, body: '' }));
  for (const title of 'abcde') await raise(title);

  const first = await owner.ok('listNotifications', { query: { limit: 3 } });
  await raise('f');
  const second = await owner.ok('listNotifications', {
    query: { limit: 3, before: first.nextCursor },
  });
  expect([...first.items, ...second.items].map(({ title }) => title).join('')).toBe('edcba');
  expect(second.nextCursor).toBeNull();

  const [{ id: newest }, { id: older }] = first.items;
  expect((await member.call('deleteNotification', { params: { id: newest } })).status).toBe(404);
  await owner.ok('deleteNotification', { params: { id: newest } });
  await owner.ok('markRead', { body: { id: older } });
  expect(await owner.ok('countUnread')).toEqual({ count: 4 });
  await owner.ok('markRead', { body: {} });
  expect([await owner.ok('countUnread'), await member.ok('countUnread')]).toEqual([
    { count: 0 },
    { count: 6 },
  ]);

  await member.call('restoreNotification', { params: { id: newest } }).expect(404);
  await owner.ok('restoreNotification', { params: { id: newest } });
  expect((await owner.ok('listNotifications')).items[1]).toEqual(first.items[0]);
});
