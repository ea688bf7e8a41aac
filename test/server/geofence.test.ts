import { DAY, HOUR, MINUTE, toIso } from '@roomtide/core/time';
import { startMode } from '@roomtide/server/services/modes/start-mode';
import { expect, test } from 'vitest';
import { startServer } from './support/test-server';

const location = { lat: 52.52, lon: 13.405 };
const party = { type: 'party', durationMinutes: 240 };

function phoneOf(client) {
  let count = 0;
  const send = async (...reports) =>
    (await client.ok('reportPresence', { body: { reports } })).regions;
  async function report(inside, sequence = ++count) {
    await send(...(await send()).map(({ id }) => ({ regionId: id, inside, sequence })));
  }
  return { ...client, send, report, enter: () => report(true), exit: () => report(false) };
}

/** Anna and Ben have opted in, and are at home. */
async function household() {
  const server = await startServer();
  const house = await server.addHome({ owner: await server.signIn('anna@example.com') });
  const { params } = house;
  const [anna, ben] = [house.owner, await house.addMember('ben@example.com')].map(phoneOf);
  const call = (name, body?) => anna.ok(name, { params, body });
  await call('updateGeofence', { enabled: true, location });
  for (const phone of [anna, ben]) {
    await phone.ok('joinGeofence', { params });
    await phone.enter();
  }
  const inDays = (days) => toIso(server.clock.now() + days * DAY);
  return {
    ...house,
    server,
    anna,
    ben,
    call,
    mode: async () => (await call('getModes')).active?.type ?? 'none',
    sides: async () => (await call('getGeofence')).members.map(({ inside }) => inside),
    allLeave: () => Promise.all([anna.exit(), ben.exit()]),
    holiday: (from, to) =>
      call('startMode', {
        type: 'holiday',
        startAt: inDays(from),
        endAt: inDays(to),
        setbackTemp: 16,
      }),
  };
}

test('the last exit starts Away and the first entry Home, naming nobody', async () => {
  const { anna, ben, call, mode, readRoom } = await household();
  await anna.exit();
  expect(await mode()).toBe('none');
  await ben.exit();
  expect((await call('getModes')).active).toMatchObject({
    type: 'away',
    source: 'geofence',
    createdBy: null,
  });
  expect((await readRoom()).targetTemp).toBe(17);
  await anna.enter();
  expect((await call('getModes')).active).toMatchObject({ type: 'home', source: 'geofence' });
  expect((await readRoom()).targetTemp).toBe(21);
});

test('Party stays through a repeated enter, a second arrival and a fresh opt-in', async () => {
  const { anna, ben, call, mode } = await household();
  await ben.exit();
  await call('startMode', party);
  await anna.enter();
  await call('joinGeofence');
  await anna.enter();
  await ben.enter();
  expect(await mode()).toBe('party');
});

test('a repeated exit does not undo Home chosen on the way back', async () => {
  const { allLeave, call, mode } = await household();
  await allLeave();
  await call('startMode', { type: 'home' });
  await allLeave();
  expect(await mode()).toBe('home');
});

test('with nobody opted in it is never Away', async () => {
  const { anna, ben, params, allLeave, mode } = await household();
  await allLeave();
  const [region] = await ben.send();
  for (const phone of [anna, ben]) await phone.ok('leaveGeofence', { params });
  expect(await mode()).toBe('none');
  expect(await ben.send({ regionId: region.id, inside: false, sequence: 99 })).toEqual([]);
  expect(await mode()).toBe('none');
});

test('unknown is not outside', async () => {
  const { anna, ben, mode } = await household();
  await ben.report(null);
  await anna.exit();
  expect(await mode()).toBe('none');
});

test('a phone that would miss its return ends the Away of geofencing, and no other', async () => {
  const { ben, call, mode, allLeave } = await household();
  await allLeave();
  await ben.report(null);
  expect(await mode()).toBe('none');
  await ben.exit();
  expect(await mode()).toBe('away');

  await call('startMode', { type: 'away', durationMinutes: null });
  await ben.report(null);
  expect(await mode()).toBe('away');
});

test('an exit that arrives after a newer enter is ignored', async () => {
  const { anna, ben, mode, sides } = await household();
  await ben.exit();
  await anna.report(true, 1_800_000_000_010);
  await anna.report(false, 1_800_000_000_009);
  expect([await mode(), await sides()]).toEqual(['none', [true, false]]);
});

test('a holiday stays when everyone leaves and returns, and the first one back is asked', async () => {
  const { anna, ben, call, mode, allLeave, holiday } = await household();
  const titles = async (phone) =>
    (await phone.ok('listNotifications')).items.map(({ title }) => title);
  const { id } = await holiday(0, 7);
  await allLeave();
  expect(await mode()).toBe('holiday');
  await ben.enter();
  await ben.enter();
  await anna.enter();

  expect([await titles(anna), await titles(ben)]).toEqual([[], ['End holiday?']]);
  expect((await call('getGeofence')).earlyArrivalModeId).toBe(id);
  expect((await call('keepHoliday')).earlyArrivalModeId).toBeNull();
  expect(await mode()).toBe('holiday');
});

test('geofencing works until a booked holiday starts, and leaves it booked', async () => {
  const { server, anna, mode, allLeave, holiday } = await household();
  await holiday(1, 7);
  await allLeave();
  expect(await mode()).toBe('away');
  await anna.enter();
  await server.advance(DAY);
  expect(await mode()).toBe('holiday');
});

test('a pause lifts the Away of an empty home, which returns on time', async () => {
  const { server, call, mode, allLeave } = await household();
  await allLeave();
  await call('pauseGeofence', { durationMinutes: 30 });
  await call('pauseGeofence', { durationMinutes: 60 });
  await server.advance(59 * MINUTE);
  expect(await mode()).toBe('none');
  await server.advance(MINUTE);
  expect([await mode(), (await call('getGeofence')).pausedUntil]).toEqual(['away', null]);
});

test('a party started while out outlasts coming and going, and its pause ends with it', async () => {
  const { server, anna, params, call, mode, allLeave } = await household();
  await allLeave();
  const { id: modeId, endAt } = await call('startMode', party);
  await anna.enter();
  await server.advance(HOUR);
  await anna.exit();
  expect([await mode(), (await call('getGeofence')).pausedUntil]).toEqual(['party', endAt]);

  await anna.ok('cancelMode', { params: { ...params, modeId } });
  expect([await mode(), (await call('getGeofence')).pausedUntil]).toEqual(['away', null]);
});

test('a party started by voice pauses geofencing too', async () => {
  const { server, params, mode, allLeave } = await household();
  await server.change(params.id, (change) =>
    startMode(change, party, { source: 'voice', createdBy: null }),
  );
  await allLeave();
  expect(await mode()).toBe('party');
});

test('a party shortens no pause, and can do without its own', async () => {
  const { server, anna, call, mode, allLeave } = await household();
  await call('pauseGeofence', { durationMinutes: 300 });
  await call('startMode', party);
  await allLeave();
  await server.advance(4 * HOUR);
  expect(await mode()).toBe('none');

  await call('startMode', party);
  await call('resumeGeofence');
  expect(await mode()).toBe('away');
  await call('startMode', { ...party, pauseGeofence: false });
  await anna.enter();
  expect(await mode()).toBe('home');
});

test.each([
  ['away', 'Away carries on'],
  ['party', 'Party ended'],
  ['home', 'Home ended'],
])('a timed %s that ends with everyone out is followed by Away', async (type, title) => {
  const { server, anna, call, mode, allLeave } = await household();
  await allLeave();
  await call('startMode', { type, durationMinutes: 60 });
  await server.advance(HOUR);
  expect(await mode()).toBe('away');
  expect((await anna.ok('listNotifications')).items.map((notice) => notice.title)).toContain(title);
  await anna.enter();
  expect(await mode()).toBe('home');
});

test('"Someone’s home" ends an Away that a person started, and so does a return meanwhile', async () => {
  const { anna, call, mode, allLeave } = await household();
  await call('startMode', { type: 'away' });
  await allLeave();
  await call('pauseGeofence', { durationMinutes: 60 });
  expect(await mode()).toBe('none');
  await call('startMode', { type: 'away' });
  await anna.enter();
  expect(await mode()).toBe('home');
});

test('twenty crossings in two minutes switch twice, and staying out still starts Away', async () => {
  const { server, anna, ben, mode } = await household();
  await ben.exit();
  const seen = [];
  for (let crossing = 0; crossing <= 20; crossing += 1) {
    await anna.report(crossing % 2 === 1);
    seen.push(await mode());
    await server.advance(6000);
  }
  expect(seen).toEqual(['away', ...Array(20).fill('home')]);
  await server.advance(5 * MINUTE);
  expect(await mode()).toBe('away');
  await anna.enter();
  expect(await mode()).toBe('home');
});

test('a new member, and one who signed out, are offered to be counted until they answer', async () => {
  const { server, anna, ben, params, addMember } = await household();
  const offered = async (phone) => (await phone.ok('getGeofence', { params })).offerCounting;
  await ben.ok('signOut');
  const phones = [anna, await server.signIn('ben@example.com'), await addMember()];
  expect(await Promise.all(phones.map(offered))).toEqual([false, true, true]);

  await phones[1].ok('joinGeofence', { params });
  await phones[2].ok('leaveGeofence', { params });
  expect(await Promise.all(phones.map(offered))).toEqual([false, false, false]);
});

test('each of the two modes can be switched off', async () => {
  const { anna, call, mode, allLeave } = await household();
  await call('updateGeofence', { awayOnLastExit: false });
  await call('updateGeofence', { homeOnFirstEntry: false });
  await allLeave();
  expect(await mode()).toBe('none');
  await call('startMode', { type: 'away' });
  await anna.enter();
  expect(await mode()).toBe('away');
});

test('turning geofencing off ends its Away, also one that a return left on', async () => {
  const { anna, call, mode, allLeave } = await household();
  await call('updateGeofence', { homeOnFirstEntry: false });
  await allLeave();
  await anna.enter();
  expect(await mode()).toBe('away');
  await call('updateGeofence', { enabled: false });
  expect(await mode()).toBe('none');
});

test('only the phone that opted in last speaks for a member', async () => {
  const { server, ben, params, sides } = await household();
  const tablet = phoneOf(await server.signIn('ben@example.com'));
  await tablet.ok('joinGeofence', { params });
  const [region] = await tablet.send();
  expect(await ben.send({ regionId: region.id, inside: false, sequence: 99 })).toEqual([]);
  expect(await sides()).toEqual([true, null]);
});

test.each([
  ['signs out', ({ ben }) => ben.ok('signOut')],
  ['opts out', ({ ben, params }) => ben.ok('leaveGeofence', { params })],
  [
    'is removed',
    ({ anna, ben, params }) =>
      anna.ok('removeMember', { params: { ...params, userId: ben.user.id } }),
  ],
])('Away starts when the last person inside %s', async (_, go) => {
  const home = await household();
  await home.anna.exit();
  await go(home);
  expect(await home.mode()).toBe('away');
});

test.each([
  ['updateGeofence', { radiusM: 5000 }],
  ['updateHome', { location: { lat: 48.1, lon: 11.6 } }],
])('after %s changes the circle, being outside the old one counts no more', async (name, body) => {
  const { anna, ben, call, mode } = await household();
  const [old] = await ben.send();
  await ben.exit();
  await call(name, body);
  const regions = await ben.send({ regionId: old.id, inside: false, sequence: 99 });
  await anna.exit();
  expect(regions).toMatchObject([body.location ?? body]);
  expect(await mode()).toBe('none');
  await ben.exit();
  expect(await mode()).toBe('away');
});

test('removing the location stops geofencing, and the Away that it started', async () => {
  const { anna, params, call, mode, sides, allLeave } = await household();
  await allLeave();
  expect((await call('updateHome', { location: null })).geofenceEnabled).toBe(false);
  expect([await mode(), await sides(), await anna.send()]).toEqual(['none', [null, null], []]);
  const refused = await anna.call('updateGeofence', { params, body: { enabled: true } });
  expect(refused.body.code).toBe('no_location');
});

test('one phone is inside one home and outside another', async () => {
  const { server, anna, mode } = await household();
  const { params } = await server.addHome({ owner: anna, name: 'Cabin' });
  await anna.ok('updateGeofence', {
    params,
    body: { enabled: true, location: { lat: 54, lon: 12 } },
  });
  await anna.ok('joinGeofence', { params });
  const regions = await anna.send();
  await anna.send(
    ...regions.map(({ id, lat }) => ({ regionId: id, inside: lat !== 54, sequence: 9 })),
  );
  expect([await mode(), (await anna.ok('getModes', { params })).active.type]).toEqual([
    'none',
    'away',
  ]);
});

test('a radius outside 200–5000 m is refused', async () => {
  const { anna, params } = await household();
  for (const radiusM of [199, 5001]) {
    const { body } = await anna.call('updateGeofence', { params, body: { radiusM } });
    expect(body.fields).toEqual({ radiusM: 'Choose a radius between 200 and 5000 m' });
  }
});
