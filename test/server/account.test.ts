import { CLOSE_CODES } from '@roomtide/core/contract';
import { MINUTE } from '@roomtide/core/time';
import { expect, test } from 'vitest';
import { tablesMentioning, tablesOutliving } from './support/tables';
import { startServer } from './support/test-server';

/** Leaves alert mail waiting in the outbox. */
const mailer = { send: () => Promise.reject(new Error('Mail server down')) };

test('a new name is cleaned, and reaches the household', async () => {
  const server = await startServer();
  const { owner, params, addMember } = await server.addHome();
  const ben = await addMember();
  const phone = await owner.listen();

  await ben.ok('updateProfile', { body: { displayName: '  Ben \n Berg ' } });

  await phone.next('home.changed', ({ topic }) => topic === 'household');
  expect((await owner.ok('getHousehold', { params })).members[1].displayName).toBe('Ben Berg');
  expect((await ben.call('updateProfile', { body: { displayName: ' ' } })).body.fields).toEqual({
    displayName: 'Enter a name',
  });
});

test('every table goes with its home, except those of accounts and stations', async () => {
  const { db } = await startServer();
  expect(await tablesOutliving(db, 'homes')).toEqual([
    'first_answers',
    'networks',
    'notifications',
    'rate_limits',
    'sessions',
    'sign_in_codes',
    'socket_tickets',
    'station_plans',
    'stations',
    'users',
    'voice_tickets',
  ]);
});

test('no row refers to a deleted home, and its station is claimed again with no history', async () => {
  const server = await startServer({ mailer });
  const { owner, home, params, room, rooms, station, addMember } = await server.addHome();
  await addMember();
  const invitee = await server.signIn();
  await owner.ok('invite', { params, body: { email: invitee.user.email } });
  await owner.ok('updateHome', { params, body: { location: { lat: 52.52, lon: 13.41 } } });
  await owner.ok('createGrant', { params, body: { hours: 2 } });
  await owner.ok('startMode', { params, body: { type: 'away' } });
  await owner.ok('setTarget', { params: { id: room.id }, body: { targetTemp: 23 } });
  for (const temp of [21, 19, 4, 4]) {
    await station.report({ [room.id]: { temp } });
    await server.advance(4 * MINUTE);
  }
  const unsent = station.makeReport({ [room.id]: { temp: 12 } });
  const traces = [home.id, home.name, ...rooms.map(({ id }) => id)];
  expect(await tablesMentioning(server.db, traces)).toEqual(
    expect.arrayContaining([
      'invitations',
      'mail_outbox',
      'notifications',
      'readings',
      'station_plans',
      'window_episodes',
    ]),
  );
  const inviteesPhone = await invitee.listen();

  await owner.ok('deleteHome', { params });

  const farewells = 'delete from notifications where home_id is null returning title';
  expect((await server.db.$client.query(farewells)).rows).toEqual([
    { title: 'Elm Street was deleted' },
  ]);
  expect(await tablesMentioning(server.db, traces)).toEqual([]);
  await inviteesPhone.next('access.changed');

  const buyer = await server.signIn();
  const { serial, pairingCode } = station.credentials;
  const claimed = await buyer.ok('claimHome', {
    body: { name: 'Ours now', serial, pairingCode, timezone: 'Europe/Berlin' },
  });
  await station.sendReports([unsent]);
  expect(claimed.rooms).toMatchObject(
    rooms.map(() => ({ currentTemp: null, targetTemp: 21, windowOpen: false })),
  );
  expect((await server.db.$client.query('select from readings')).rowCount).toBe(0);
  expect(await tablesMentioning(server.db, traces)).toEqual([]);
});

test('an account that owns homes cannot be deleted, and the answer names them', async () => {
  const server = await startServer();
  const { owner, params, addMember } = await server.addHome();
  const cabin = await server.addHome({ owner, name: 'Cabin' });
  expect(await owner.call('deleteAccount')).toMatchObject({
    status: 409,
    body: { message: 'First transfer or delete Cabin and Elm Street' },
  });

  const ben = await addMember();
  await owner.ok('transferHome', { params, body: { userId: ben.user.id } });
  await owner.ok('deleteHome', { params: cabin.params });
  await owner.ok('deleteAccount');
  expect(await ben.ok('listHomes')).toMatchObject([{ name: 'Elm Street', role: 'owner' }]);
});

test('a deleted account leaves no row, closes its sockets, and its hold runs on', async () => {
  const server = await startServer({ mailer });
  const { params, room, readRoom, station, addMember } = await server.addHome();
  const ben = await addMember('ben@example.com');
  const { id, email } = ben.user;
  const neighbours = await server.addHome({ name: 'Next door' });
  await neighbours.owner.ok('invite', { params: neighbours.params, body: { email } });
  await ben.ok('setTarget', { params: { id: room.id }, body: { targetTemp: 23 } });
  await ben.ok('startMode', { params, body: { type: 'away' } });
  await station.report({ [room.id]: { temp: 4 } });
  const otherPhone = await (await server.signIn(email)).listen();

  await ben.ok('deleteAccount');

  expect(await otherPhone.closed).toBe(CLOSE_CODES.unauthorized);
  expect((await ben.call('getMe')).status).toBe(401);
  // A confirmed command is kept for a moment, for the request that waits on it.
  await server.advance(5 * MINUTE);
  expect(await tablesMentioning(server.db, [id, email])).toEqual([]);
  expect((await readRoom()).targetTemp).toBe(23);
});

test("an installer's deleted account revokes their grant", async () => {
  const server = await startServer();
  const { owner, home, params } = await server.addHome();
  const { code } = await owner.ok('createGrant', { params, body: { hours: 2 } });
  const installer = await server.signIn();
  await installer.ok('acceptGrant', { body: { serial: home.stationSerial, code } });
  await installer.ok('deleteAccount');
  expect(await owner.ok('listGrants', { params })).toMatchObject([
    { state: 'revoked', installer: null },
  ]);
});
