import { registerStation } from '@roomtide/server';
import { expect, test } from 'vitest';
import { ScriptedStation } from './support/scripted-station';
import { startServer } from './support/test-server';

const claim = (phone, { serial, pairingCode }, details = {}) =>
  phone.call('claimHome', {
    body: { name: 'Elm Street', timezone: 'Europe/Berlin', serial, pairingCode, ...details },
  });

test('a claim, typed loosely, lists the reported rooms unnamed and on the default schedule', async () => {
  const server = await startServer();
  const { serial, pairingCode } = (await server.addStation(3)).credentials;
  const loosely = (code) => ` ${code.toLowerCase().replace(/(.{4})(?=.)/g, '$1-')} `;

  const { body } = await claim(
    await server.signIn(),
    { serial: loosely(serial), pairingCode: loosely(pairingCode) },
    { name: '  Elm   Street ' },
  );

  expect(body.home).toMatchObject({
    name: 'Elm Street',
    stationSerial: serial,
    role: 'owner',
    stationOnline: true,
  });
  expect(body.rooms).toMatchObject(
    [1, 2, 3].map((n) => ({ name: `Room ${n}`, named: false, targetTemp: 21 })),
  );
});

test('a wrong pairing code looks like an unknown serial; only the right one learns of a claim', async () => {
  const server = await startServer();
  const { credentials } = (await server.addHome()).station;
  const stranger = await server.signIn();
  const answer = async (changes) => {
    const { status, body } = await claim(stranger, { ...credentials, ...changes });
    return [status, body.message];
  };

  expect(await answer({ serial: 'AAAA00001111' })).toEqual([404, 'Serial not found']);
  expect(await answer({ pairingCode: '00001111' })).toEqual([404, 'Serial not found']);
  expect(await answer({})).toEqual([409, 'Already claimed by another account']);
});

test('of two claims at once, one wins', async () => {
  const server = await startServer();
  const { credentials } = await server.addStation();
  const phones = [await server.signIn(), await server.signIn()];
  const answers = await Promise.all(phones.map((phone) => claim(phone, credentials)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('each bad field of a claim is named', async () => {
  const server = await startServer();
  const { status, body } = await claim(
    await server.signIn(),
    { serial: 'ABCDE12345', pairingCode: '' },
    { name: 'x'.repeat(61), timezone: 'Mars/Base' },
  );
  expect(status).toBe(400);
  expect(body.fields).toEqual({
    name: 'Use at most 60 characters',
    serial: 'The serial has 12 letters and digits',
    pairingCode: 'The pairing code has 8 letters and digits',
    timezone: 'Choose a time zone like Europe/Berlin',
  });
});

test('a station claimed before it was ever plugged in brings its rooms when it connects', async () => {
  const server = await startServer();
  const owner = await server.signIn();
  const station = new ScriptedStation(
    server.url,
    server.clock,
    await registerStation(server.db),
    2,
  );
  const { body } = await claim(owner, station.credentials);
  expect(body).toMatchObject({ rooms: [], home: { stationOnline: false } });
  const phone = await owner.listen();

  await station.connect();

  await phone.next('home.changed', ({ topic }) => topic === 'rooms');
  expect(await owner.ok('listRooms', { params: { id: body.home.id } })).toHaveLength(2);
});

test('a deleted home leaves its station on the default schedule, with a higher plan version', async () => {
  const server = await startServer();
  const { owner, params, station } = await server.addHome();
  await owner.ok('startMode', { params, body: { type: 'away' } });
  const { plan: away } = await station.link.next(
    'plan',
    ({ plan }) => plan.rooms[0].segments[0][2] === 'away',
  );

  await owner.ok('deleteHome', { params });

  const { plan } = await station.link.next('plan', ({ plan }) => plan.version > away.version);
  expect(station.targetOf(plan.rooms[0].roomId)).toBe(21);
  expect(station.targetOf(plan.rooms[0].roomId, Date.parse('2027-01-13T21:00:00Z'))).toBe(17);
});

test("a new time zone moves the station's plan", async () => {
  const server = await startServer();
  const { owner, params, station, room } = await server.addHome();
  await owner.ok('updateHome', { params, body: { timezone: 'Pacific/Auckland' } });
  await expect.poll(() => station.targetOf(room.id)).toBe(17);
});

test('two rooms cannot share a name, but they can swap theirs', async () => {
  const server = await startServer();
  const owner = await server.signIn();
  const { home, rooms } = (await claim(owner, (await server.addStation(2)).credentials)).body;
  const params = { id: home.id };
  const name = (...names) =>
    owner.call('nameRooms', {
      params,
      body: { rooms: names.map((name, index) => ({ id: rooms[index].id, name, icon: 'other' })) },
    });
  const taken = 'Another room has this name';

  expect((await name('Bedroom', ' bedroom')).body.fields).toEqual({ 'rooms.1.name': taken });
  await name('Bedroom', 'Office');
  await name('Office', 'Bedroom');
  expect((await name('Bedroom')).body.fields).toEqual({ 'rooms.0.name': taken });
  expect(await owner.ok('listRooms', { params })).toMatchObject([
    { name: 'Office' },
    { name: 'Bedroom' },
  ]);
});
