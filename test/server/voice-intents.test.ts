import { DAY, HOUR, MINUTE, toIso } from '@roomtide/core/time';
import { DEFAULT_OPTIONS } from '@roomtide/server/config/options';
import { expect, test } from 'vitest';
import { homeWithAssistant } from './support/assistant';
import { limitedTo } from './support/test-server';

const SETPOINT = 'ThermostatTemperatureSetpoint';

async function linkedHome(options?) {
  const house = await homeWithAssistant(options);
  await house.station.report({ [house.room.id]: { temp: 19.5, state: 'heating' } });
  const voice = await house.link(await house.addMember('ben@example.com'));
  const { id } = house.room;
  return {
    ...house,
    voice,
    setTo: (temp, device = id) =>
      voice.execute(device, SETPOINT, { thermostatTemperatureSetpoint: temp }),
    nudge: (by, unit = 'Degree') =>
      voice.execute(id, 'TemperatureRelative', { [`thermostatTemperatureRelative${unit}`]: by }),
    setMode: (thermostatMode) => voice.execute(id, 'ThermostatSetMode', { thermostatMode }),
    scene: (type, deactivate = false) =>
      voice.execute(`mode-${type}`, 'ActivateScene', { deactivate }),
    activeMode: async () => (await house.owner.ok('getModes', { params: house.params })).active,
  };
}

const result = ({ states, errorCode }) => errorCode ?? states.thermostatTemperatureSetpoint;

test('rooms are thermostats and modes are scenes', async () => {
  const { voice, rooms } = await linkedHome();
  const { devices } = (await voice.ask('SYNC')).payload;
  expect(devices.map(({ type, name }) => `${type.split('.').at(-1)} ${name.name}`)).toEqual([
    'THERMOSTAT Room 1',
    'THERMOSTAT Room 2',
    'SCENE Home mode',
    'SCENE Away mode',
    'SCENE Party mode',
  ]);
  expect(await voice.query(rooms[0].id)).toEqual({
    online: true,
    status: 'SUCCESS',
    thermostatMode: 'heat',
    activeThermostatMode: 'heat',
    thermostatTemperatureSetpoint: 21,
    thermostatTemperatureAmbient: 19.5,
    thermostatHumidityAmbient: 45,
  });
  expect((await voice.query(rooms[1].id)).errorCode).toBe('deviceNotReady');
});

test('a spoken target is a confirmed hold, on the step and within the room’s limits', async () => {
  const { room, station, readRoom, setRoom, setTo, nudge, setMode } = await linkedHome();
  expect(result(await setTo(22.2))).toBe(22);
  expect(station.targetOf(room.id)).toBe(22);
  expect((await readRoom()).hold).toMatchObject({
    kind: 'nextSchedule',
    source: 'voice',
    author: 'Ben',
  });

  await setRoom(room.id, limitedTo(24));
  expect(result(await setTo(72))).toBe('valueOutOfRange');
  expect(result(await setTo(26))).toBe(24);
  expect(result(await nudge(1))).toBe('alreadyAtMax');
  expect(result(await nudge(-1.1))).toBe(23);
  expect(result(await nudge(-1, 'Weight'))).toBe(22.5);
  expect(result(await setMode('auto'))).toBe(21);
});

test('one request sets several rooms, and none of another home', async () => {
  const { server, station, voice, rooms } = await linkedHome();
  await station.report({ [rooms[1].id]: {} });
  const neighbour = await server.addHome();
  const devices = [...rooms, neighbour.room].map(({ id }) => ({ id }));
  const execution = [
    { command: 'action.devices.commands.ThermostatSetMode', params: { thermostatMode: 'heat' } },
    {
      command: `action.devices.commands.${SETPOINT}`,
      params: { thermostatTemperatureSetpoint: 18 },
    },
  ];
  const { payload } = await voice.ask('EXECUTE', { commands: [{ devices, execution }] });
  expect(payload.commands.map(result)).toEqual([18, 18, 'deviceNotFound']);
  expect((await voice.query(neighbour.room.id)).errorCode).toBe('deviceNotFound');
});

test('voice changes neither the season nor a room that is off', async () => {
  const { server, home, room, voice, setRoom, setTo, nudge, setMode } = await linkedHome();
  expect(result(await setMode('cool'))).toBe('actionNotAvailable');
  expect(result(await setTo(22, 'mode-away'))).toBe('functionNotSupported');

  await server.change(home.id, (change) => change.updateHome({ systemMode: 'cooling' }));
  await setRoom(room.id, { allowCooling: true });
  expect((await nudge(-1)).states).toMatchObject({
    thermostatMode: 'cool',
    thermostatTemperatureSetpoint: 23,
  });
  await setRoom(room.id, { allowCooling: false });
  expect((await voice.query(room.id)).thermostatMode).toBe('off');
  expect([await setTo(22), await nudge(1), await setMode('on')].map(result)).toEqual([
    'inOffMode',
    'inOffMode',
    'actionNotAvailable',
  ]);
});

test('"warmer" with a window open waits, and counts from the usual target', async () => {
  const { server, voice, room, readRoom, setRoom, nudge } = await linkedHome();
  await setRoom(room.id, { windowOpenUntil: server.clock.now() + 30 * MINUTE });
  const states = { thermostatTemperatureSetpoint: 22, exceptionCode: 'deviceOpen' };
  expect(await nudge(1)).toMatchObject({ status: 'SUCCESS', states });
  expect(await voice.query(room.id)).toMatchObject(states);
  expect(await readRoom()).toMatchObject({ targetTemp: 7, hold: { temp: 22, waiting: true } });
});

test('scenes start and end modes, and never replace a running holiday', async () => {
  const { server, owner, params, scene, activeMode } = await linkedHome();
  const now = server.clock.now();
  expect((await scene('party')).status).toBe('SUCCESS');
  expect(await activeMode()).toMatchObject({
    type: 'party',
    source: 'voice',
    author: 'Ben',
    endAt: toIso(now + 4 * HOUR),
  });
  expect(result(await scene('away', true))).toBe('alreadyOff');
  await scene('party', true);
  expect(await activeMode()).toBeNull();

  const body = { type: 'holiday', startAt: toIso(now), endAt: toIso(now + DAY), setbackTemp: 16 };
  await owner.ok('startMode', { params, body });
  expect(result(await scene('home'))).toBe('sceneCannotBeApplied');
  expect((await activeMode()).type).toBe('holiday');
});

test('what the station has not confirmed is never called a success', async () => {
  const { server, voice, room, station, readRoom, setTo, scene } = await linkedHome({
    commandTimeoutMs: HOUR,
    voiceTimeoutMs: 300,
  });
  expect(DEFAULT_OPTIONS.voiceTimeoutMs).toBeLessThan(5000);
  station.acknowledges = false;
  expect(result(await setTo(23))).toBe('transientError');
  expect((await readRoom()).targetTemp).toBe(21);

  await station.disconnect();
  await server.advance(11 * MINUTE);
  expect([(await setTo(23)).status, (await voice.query(room.id)).status]).toEqual([
    'OFFLINE',
    'OFFLINE',
  ]);
  expect((await scene('away')).status).toBe('PENDING');
});
