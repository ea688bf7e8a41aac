import { HOUR, MINUTE } from '@roomtide/core/time';
import { expect, test } from 'vitest';
import { startServer } from '../server/support/test-server';
import { homeOnMqtt } from './support/mqtt-house';

const start = async (options?) => homeOnMqtt(await startServer(), options);
const seconds = (readings) => readings.map((reading) => reading.active_seconds);
const minutes = (readings) => seconds(readings).reduce((sum, each) => sum + each, 0) / 60;

function takeOutOfRoom(house, name, output = '') {
  const deviceId = house.installation.device(name).saved.address + output;
  return house.asInstaller('changeDevice', {
    params: { ...house.params, deviceId },
    body: { place: { role: 'unused' } },
  });
}

test('the boiler fires once valves are open, and heating time is the time that water ran', async () => {
  const house = await start();
  const { rooms, state } = house.installation.building;
  expect(await house.home()).toMatchObject({ boiler: 'waiting' });
  expect(await house.room('Kitchen')).toMatchObject({ activeState: 'idle', restraint: 'boiler' });

  await house.pass(5 * MINUTE);
  expect(await house.home()).toMatchObject({ boiler: 'running' });
  expect(await house.room('Kitchen')).toMatchObject({
    activeState: 'heating',
    activity: 'measured',
  });

  await house.pass(15 * MINUTE);
  await house.change('startMode', { body: { type: 'away' } });
  await house.pass(20 * MINUTE);
  expect(await house.home()).toMatchObject({ boiler: 'off' });
  expect(state.plant).toMatchObject({ starts: 1, blockedSeconds: 0 });
  for (const { design, state: truth } of rooms) {
    expect(
      Math.abs(minutes(await house.readings(design.name)) - truth.flowSeconds / 60),
    ).toBeLessThanOrEqual(1);
  }
});

test('the boiler goes out by itself when the station dies', async () => {
  const { pass, station, installation } = await start();
  await pass(10 * MINUTE);
  await station.stop();
  expect(installation.building.state.boilerCalled).toBe(true);
  installation.advanceTo(installation.now + 31 * MINUTE);
  expect(installation.building.state.boilerCalled).toBe(false);
});

test('a relay that is offline when heat is wanted leaves a gap, and no heating time', async () => {
  const house = await start({ hasBoiler: false, temp: 24 });
  house.installation.setFaults('Manifold', { offline: true });
  await house.change('setTarget', {
    params: await house.room('Kitchen'),
    body: { targetTemp: 29 },
  });
  await house.pass(20 * MINUTE);

  expect(await house.room('Kitchen')).toMatchObject({
    online: true,
    activeState: 'idle',
    activity: 'unknown',
  });
  const readings = await house.readings('Kitchen');
  expect(seconds(readings)).toEqual([0, null, null, null, null]);
  expect(readings.every(({ temp }) => temp > 20)).toBe(true);
});

test('a relay that dies while it is on is found out within ten minutes, and the boiler stops', async () => {
  const house = await start();
  await house.change('setTarget', {
    params: await house.room('Bedroom'),
    body: { targetTemp: 10 },
  });
  await house.pass(10 * MINUTE);
  house.installation.setFaults('Manifold', { powerless: true });
  await house.pass(20 * MINUTE);
  expect(await house.home()).toMatchObject({ boiler: 'off' });
  expect(seconds(await house.readings('Kitchen')).slice(4)).toEqual([0, 0, 0]);
});

test.each([
  ['rejects every command', 'sonoff', { rejecting: true }],
  ['reports valve_alarm', 'aqara', { alarm: true }],
])('a valve that %s is not said to heat', async (_name, valve, faults) => {
  const house = await start({ valve, hasBoiler: false, temp: 24 });
  await house.pass(4 * MINUTE);
  house.installation.setFaults('Bedroom valve', faults);
  await house.change('setTarget', {
    params: await house.room('Bedroom'),
    body: { targetTemp: 29 },
  });
  await house.pass(20 * MINUTE);

  expect(await house.room('Bedroom')).toMatchObject({ activeState: 'idle', activity: 'unknown' });
  const readings = await house.readings('Bedroom');
  expect([minutes(readings), seconds(readings).at(-1)]).toEqual([0, null]);
});

test('a valve that cannot tell gets an estimate, marked as one down to the hour', async () => {
  const server = await startServer();
  const house = await homeOnMqtt(server, { valve: 'aqara', hasBoiler: false, temp: 15 });
  await house.pass(14 * MINUTE);
  const room = await house.room('Bedroom');
  expect(room).toMatchObject({ activeState: 'heating', activity: 'estimated' });
  house.installation.setFaults('Bedroom valve', { alarm: true });
  await house.pass(5 * MINUTE);

  const hourOf = async ({ id }) =>
    (await server.db.$client.query('select * from hourly_readings where room_id = $1', [id])).rows;
  expect(await hourOf(room)).toMatchObject([
    { reading_count: 4, measured_count: 0, unknown_count: 1 },
  ]);
  expect(await hourOf(await house.room('Kitchen'))).toMatchObject([
    { reading_count: 4, measured_count: 4, unknown_count: 0, heating_seconds: 19 * 60 },
  ]);
});

test('a valve that says how far it is open has its time weighted by that', async () => {
  const house = await start({ valve: 'danfoss', hasBoiler: false, temp: 20.7 });
  await house.pass(20 * MINUTE);
  const { active_seconds, open_seconds } = (await house.readings('Bedroom')).at(-2);
  expect(active_seconds).toBe(300);
  expect(open_seconds / 300).toBeCloseTo(house.installation.building.rooms[2].state.openings[0], 1);
});

test('a room whose only actuator is moved away has no valve, no heating time and no boiler', async () => {
  const house = await start({ temp: 24 });
  await takeOutOfRoom(house, 'Manifold', ':l1');
  await house.change('setTarget', {
    params: await house.room('Living room'),
    body: { targetTemp: 29 },
  });
  await house.pass(30 * MINUTE, 5 * MINUTE);
  expect(await house.room('Living room')).toMatchObject({ noValve: true, activeState: 'idle' });
  expect(new Set(seconds(await house.readings('Living room')))).toEqual(new Set([0]));
  expect(house.installation.building.state.plant.starts).toBe(0);
});

test('a room whose thermostat is moved away has no sensor, and gets heat by its target', async () => {
  const house = await start({ hasBoiler: false, outdoor: 8 });
  await takeOutOfRoom(house, 'Living room thermostat');
  await takeOutOfRoom(house, 'Kitchen sensor');
  await house.change('setTarget', { params: await house.room('Kitchen'), body: { targetTemp: 7 } });
  await house.pass(2 * HOUR, 5 * MINUTE);
  expect(await house.room('Living room')).toMatchObject({
    noSensor: true,
    online: true,
    currentTemp: null,
  });
  expect(minutes(await house.readings('Living room'))).toBeGreaterThan(10);
  expect(minutes(await house.readings('Kitchen'))).toBe(0);
});

test('a humid floor is not cooled, and its room says why', async () => {
  const house = await start({ temp: 28, outdoor: 30 });
  const { state, rooms } = house.installation.building;
  state.plant.season = 'cooling';
  rooms[1].state.moisture = 26;
  await house.pass(10 * MINUTE);
  await house.asInstaller('changeOver', { body: { systemMode: 'cooling' } });
  await house.pass(5 * MINUTE);
  const kitchen = await house.room('Kitchen');
  expect(kitchen).toMatchObject({ activeState: 'idle', restraint: 'humid', targetTemp: 24 });
  expect(await house.room('Living room')).toMatchObject({ activeState: 'cooling' });
  expect(rooms.map((room) => room.state.openings[0])).toEqual([1, 0, 0]);

  await house.asInstaller('setRoomSettings', {
    params: kitchen,
    body: { ...kitchen, humidityLimit: 90 },
  });
  expect(await house.room('Kitchen')).toMatchObject({ activeState: 'cooling', restraint: null });
});

test('a station whose home was deleted keeps its season, also when it is claimed again', async () => {
  const house = await start({ outdoor: 28 });
  const { rooms } = house.installation.building;
  await house.asInstaller('setRoomSettings', {
    params: await house.room('Kitchen'),
    body: { ...(await house.room('Kitchen')), allowCooling: false },
  });
  await house.asInstaller('changeOver', { body: { systemMode: 'cooling' } });
  await house.change('startMode', { body: { type: 'away' } });
  await house.owner.ok('deleteHome', { params: house.params });
  await house.pass(10 * MINUTE);
  expect(rooms.map((room) => room.state.openings[0])).toEqual([0, 0, 0]);

  // Warmer than the default schedule's 24°, and cooler than Away's 27°.
  for (const { state } of rooms) Object.assign(state, { air: 26, mass: 26.5 });
  await house.pass(15 * MINUTE);
  expect(rooms.map((room) => room.state.openings[0])).toEqual([1, 0, 0]);

  const { home } = await house.owner.ok('claimHome', {
    body: { ...house.label, name: 'Again', timezone: 'UTC' },
  });
  expect(home.systemMode).toBe('cooling');
});

test('an outdoor sensor stands in for a weather feed', async () => {
  const house = await start({ outdoor: -6 });
  await house.pass(10 * MINUTE);
  expect((await house.home()).outdoorTemp).toBeCloseTo(-6, 0);
  expect((await house.readings('Kitchen')).map(({ outdoor }) => Math.round(outdoor))).toEqual([
    -6, -6, -6,
  ]);
});
