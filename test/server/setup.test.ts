import { MINUTE, toIso } from '@roomtide/core/time';
import { describe, expect, test } from 'vitest';
import { aDevice, claimedWith, fitter, sortedWith } from './support/equipped-home';

const valve = aDevice('valve', 'Bedroom valve');
const sensor = aDevice('sensor', 'Bedroom sensor');
const floor = aDevice('relay', 'Kitchen floor', { id: '0x00124b0001a2b3c4:l1' });
const spareOutput = aDevice('relay', 'Manifold l2', { id: '0x00124b0001a2b3c4:l2' });
const boiler = aDevice('relay', 'Boiler');
const plug = aDevice('relay', 'Freezer plug');
const nameless = aDevice('sensor', '0x00158d0001234f2a', { id: '0x00158d0001234f2a' });
const lamp = aDevice('unusable', 'Hall lamp');
const NETWORK = [valve, sensor, floor, spareOutput, boiler, plug, nameless, lamp];

const room = (name, ...devices) => ({
  name,
  icon: 'other',
  deviceIds: devices.map(({ id }) => id),
});
const logOf = async (owner) =>
  (await owner.ok('listNotifications')).items
    .filter(({ type }) => type === 'installerChange')
    .map(({ body }) => body)
    .reverse();

describe('set-up', () => {
  test('nothing is driven until the proposal is accepted, and accepting twice adds nothing', async () => {
    const { station, readSetup, save, places } = await claimedWith(NETWORK);
    await station.reportDevices({ [nameless.id]: { temp: 24.6 } });
    const { proposal, rooms, devices, newRoomSchedule } = await readSetup();
    expect([rooms, station.places(), newRoomSchedule]).toEqual([[], {}, 'Everyday']);
    expect(devices[0]).toMatchObject({ name: 'Aqara sensor 4F2A', status: { temp: 24.6 } });

    await save(proposal).expect(200);
    const [bedroom, kitchen, ...twins] = (await save(proposal).expect(200)).body.rooms;

    expect(twins).toEqual([]);
    expect(await places()).toMatchObject({ 'Bedroom valve': 'Bedroom', 'Freezer plug': 'unused' });
    await expect
      .poll(() => station.places())
      .toEqual({
        [valve.id]: bedroom.id,
        [sensor.id]: bedroom.id,
        [floor.id]: kitchen.id,
        [boiler.id]: 'boiler',
      });
    expect(station.targetOf(kitchen.id)).toBe(21);
    expect(station.plan.rooms.map(({ emitter }) => emitter)).toEqual(['radiator', 'floor']);
  });

  test('a sorting that cannot be is refused with its cause, and stores nothing', async () => {
    const { save, readSetup } = await claimedWith(NETWORK);
    const refusal = async (body) =>
      (await save({ rooms: [room('Study', valve)], ...body })).body.message;

    expect(await refusal({ boilerId: sensor.id })).toBe(
      'The boiler needs a relay, and Bedroom sensor is not one',
    );
    expect(await refusal({ outdoorId: plug.id })).toBe(
      'Outdoors needs a thermometer, and Freezer plug is not one',
    );
    expect(await refusal({ unusedIds: [valve.id] })).toBe('Bedroom valve can be in one place only');
    expect(await refusal({ unusedIds: ['0xdead'] })).toBe(
      'The base station no longer has this device',
    );
    expect(await refusal({ rooms: [room('Hall', lamp)] })).toBe('Roomtide cannot use Hall lamp');
    expect(await refusal({ rooms: [room('Den', valve), room(' den', floor)] })).toBe(
      'Another room has this name',
    );
    expect((await readSetup()).rooms).toEqual([]);
  });

  test('without the PIN, the owner adds devices and takes none away', async () => {
    const { save, places } = await claimedWith(NETWORK);
    await save({ rooms: [room('Study', valve)], boilerId: boiler.id, unusedIds: [sensor.id] });

    for (const body of [
      { rooms: [room('Loft', valve)] },
      { unusedIds: [boiler.id] },
      { boilerId: plug.id },
    ]) {
      expect((await save(body)).body.code).toBe('device_in_use');
    }
    await save({ rooms: [room('study', sensor)] }).expect(200);
    expect(await places()).toMatchObject({
      'Bedroom valve': 'Study',
      'Bedroom sensor': 'Study',
      Boiler: 'boiler',
    });
  });

  test('whoever claims the station of a deleted home finds its rooms, unnamed and still heated', async () => {
    const { server, owner, params, station, change } = await sortedWith(NETWORK);
    await change(floor, { normallyOpen: true, name: 'Anna’s loop' });
    await owner.ok('deleteHome', { params });

    const buyer = await server.signIn();
    const { home, rooms } = await buyer.ok('claimHome', {
      body: { ...station.credentials, name: 'Ours', timezone: 'Europe/Berlin' },
    });

    expect(rooms).toMatchObject([{ named: false }, { named: false }]);
    expect(await fitter(buyer, { id: home.id }).places()).toMatchObject({
      'Bedroom valve': 'Room 1',
      'Kitchen floor': 'Room 2',
      Boiler: 'boiler',
    });
    await expect.poll(() => station.places()[floor.id]).toBe(rooms[1].id);
    expect(station.plan.layout[0]).toMatchObject({ id: floor.id, normallyOpen: true });
  });

  test('twelve rooms hold 64 devices, and no more', async () => {
    const many = Array.from({ length: 65 }, (_, n) =>
      aDevice('valve', `Flat ${n % 12} valve ${n}`),
    );
    const { station, save, readSetup } = await sortedWith(many);
    await expect.poll(() => Object.keys(station.places())).toHaveLength(64);
    const left = (await readSetup()).devices.find(({ roomId }) => !roomId);
    expect((await save({ rooms: [room('Flat 1', left)] })).body.message).toBe(
      'A home can use at most 64 devices',
    );
  });

  test('pairing counts as open once the station says so, and ends by itself', async () => {
    const { server, owner, params, station, readSetup } = await claimedWith([]);
    const until = server.clock.now() + 4 * MINUTE;
    await owner.ok('setPairing', { params, body: { open: true } });
    await expect.poll(() => station.plan.pairingUntil).toBe(until);
    expect((await readSetup()).pairing).toEqual({ until: toIso(until), open: false });

    const phone = await owner.listen();
    await station.list([valve], until);
    await phone.next('home.changed', ({ topic }) => topic === 'installer');
    expect(await readSetup()).toMatchObject({
      pairing: { open: true },
      devices: [{ id: valve.id }],
    });

    await server.advance(15 * MINUTE);
    expect((await readSetup()).pairing).toBeNull();
    expect((await owner.call('setPairing', { params, body: { open: true } })).body.code).toBe(
      'station_offline',
    );
  });

  test("a relay's test is brief while it may be the boiler's, and ends once it is", async () => {
    const { server, owner, params, station, save } = await claimedWith(NETWORK);
    const tryOut = ({ id }, more?) =>
      owner.call('testRelay', { params, body: { deviceId: id, ...more } });
    await tryOut(valve).expect(409);
    await tryOut(floor, { notBoiler: true }).expect(200);
    await expect
      .poll(() => station.plan.test)
      .toEqual({ deviceId: floor.id, until: server.clock.now() + 10 * MINUTE });
    await tryOut(boiler).expect(200);
    await expect
      .poll(() => station.plan.test)
      .toEqual({ deviceId: boiler.id, until: server.clock.now() + MINUTE / 2 });

    await save({ boilerId: boiler.id }).expect(200);
    await expect.poll(() => station.plan.test).toBeNull();
    await tryOut(boiler).expect(409);
  });
});

describe('devices in installer mode', () => {
  test('moves and settings reach the station and the log', async () => {
    const { owner, station, roomIds, change } = await sortedWith(NETWORK);
    await change(sensor, { place: { roomId: roomIds.Kitchen }, offset: -0.7 }).expect(200);
    await change(floor, { normallyOpen: true, name: ' Loop  1 ' }).expect(200);
    await change(plug, { place: { role: 'boiler' } }).expect(200);
    await change(floor, { offset: 1 }).expect(409);
    await change(sensor, { offset: 5.1 }).expect(400);
    const settings = { childLock: true, emitter: 'radiator', humidityLimit: 65 };
    await owner.ok('setRoomSettings', { params: { id: roomIds.Kitchen }, body: settings });

    await expect.poll(() => station.plan.rooms[1]).toMatchObject(settings);
    expect(station.plan.rooms[0].childLock).toBeUndefined();
    expect(station.plan.layout).toEqual([
      { id: floor.id, place: 2, offset: 0, normallyOpen: true },
      { id: valve.id, place: 1, offset: 0, normallyOpen: false },
      { id: sensor.id, place: 2, offset: -0.7, normallyOpen: false },
      { id: plug.id, place: 'boiler', offset: 0, normallyOpen: false },
    ]);
    expect(await logOf(owner)).toEqual([
      'Anna changed Bedroom sensor: its offset from 0 °C to -0.7 °C and its place from Bedroom to Kitchen.',
      'Anna changed Kitchen floor: its name to Loop 1 and its actuator from normally closed to normally open.',
      'Anna changed Freezer plug: its place from no room to the boiler, in place of Boiler.',
      'Anna changed the child lock from off to on, what heats it from a floor to a radiator and the humidity limit from 75% to 65%.',
    ]);
  });

  test('a relay that was normally open is not inverted as the boiler’s', async () => {
    const { station, change } = await sortedWith(NETWORK);
    await change(floor, { normallyOpen: true }).expect(200);
    await change(floor, { place: { role: 'boiler' } }).expect(200);
    await expect
      .poll(() => station.plan.layout?.[0])
      .toMatchObject({ place: 'boiler', normallyOpen: false });
  });

  test('an installer sees no target on a dial, and no door that is not in use', async () => {
    const door = aDevice('contact', 'Front door');
    const { server, owner, params, station, save } = await sortedWith([valve, door]);
    await save({ unusedIds: [door.id] });
    await station.reportDevices({
      [valve.id]: { setpoint: 16, temp: 18 },
      [door.id]: { contactOpen: true },
    });
    const { code } = await owner.ok('createGrant', { params, body: { hours: 2 } });
    const body = { serial: station.credentials.serial, code };
    expect((await (await server.signIn()).ok('acceptGrant', { body })).devices).toMatchObject([
      { status: { setpoint: null, temp: 18 } },
      { status: { contactOpen: null } },
    ]);
  });

  test('a channel shows the weakest of its devices', async () => {
    const { server, owner, params, station } = await sortedWith(NETWORK);
    const lastSeen = server.clock.now() - 20 * MINUTE;
    await station.reportDevices({
      [valve.id]: { signalPct: 21 },
      [sensor.id]: { batteryLow: true, lastSeen },
    });
    expect((await owner.ok('getInstallation', { params })).channels).toMatchObject([
      {
        number: 1,
        type: 'thermostat',
        online: true,
        signalPct: 21,
        batteryLow: true,
        lastSeen: toIso(lastSeen),
      },
      { number: 2, type: 'actuator', online: false, lastSeen: null },
    ]);
  });

  test('a replacement takes the room with its history, and no offset or open window comes of it', async () => {
    const { server, owner, params, station, roomIds, change, replace, places } =
      await sortedWith(NETWORK);
    const id = roomIds.Bedroom;
    await change(sensor, { offset: 2 });
    await station.report({ [id]: { temp: 22, thermometer: sensor.id } });
    await station.list(NETWORK.filter((device) => device !== sensor));
    const history = () => owner.ok('getReadings', { params: { id }, query: { range: 'last24h' } });
    const before = await history();

    await replace(sensor, plug).expect(409);
    await replace(sensor, nameless).expect(200);

    expect(await history()).toEqual(before);
    expect(await places()).toMatchObject({ 'Aqara sensor 4F2A': 'Bedroom' });
    expect(await places()).not.toHaveProperty(sensor.name);
    await expect
      .poll(() => station.plan.layout)
      .toContainEqual({ id: nameless.id, place: 1, offset: 0, normallyOpen: false });
    await server.advance(MINUTE);
    await station.report({ [id]: { temp: 18, thermometer: nameless.id } });
    expect((await owner.ok('listRooms', { params }))[0]).toMatchObject({
      currentTemp: 18,
      windowOpen: false,
    });
  });

  test('a device goes by its address: a new name changes nothing, and a namesake inherits nothing', async () => {
    const { station, readSetup, places } = await sortedWith([valve, sensor]);
    const namesake = aDevice('valve', valve.name);
    await station.list([namesake, { ...sensor, name: 'Kitchen sensor' }]);

    const { devices, rooms } = await readSetup();
    const shown = ({ id }) => devices.find((device) => device.id === id);
    expect(shown(namesake)).toMatchObject({ roomId: null, membership: 'joined' });
    expect(shown(valve)).toMatchObject({
      roomId: rooms[0].id,
      membership: 'missing',
      name: valve.name,
    });
    expect(await places()).toMatchObject({ 'Kitchen sensor': 'Bedroom' });
  });

  test('a removed device leaves the network once, and its number carries no room', async () => {
    const { station, roomIds, remove, change, places } = await sortedWith(NETWORK);
    expect((await remove(spareOutput)).body.message).toBe(
      'Kitchen floor is part of the same unit, and is in use',
    );
    await remove(lamp).expect(409);
    await remove(floor).expect(200);
    await expect.poll(() => station.plan.removeDevices).toEqual([floor.id]);

    await station.list([valve, sensor, nameless]);
    await expect.poll(() => station.plan.removeDevices).toEqual([]);
    await station.list(NETWORK);
    const toLoft = () =>
      change(nameless, { place: { newRoom: { name: 'Loft', icon: 'other' } } }).expect(200);
    await toLoft();
    const { channels, rooms } = (await toLoft()).body;

    expect(rooms.map(({ name }) => name)).toEqual(['Bedroom', 'Kitchen', 'Loft']);
    expect(channels).toMatchObject([
      { number: 1, roomId: roomIds.Bedroom },
      { number: 2, roomId: rooms[2].id },
    ]);
    expect(await places()).toMatchObject({ 'Kitchen floor': null });
  });
});
