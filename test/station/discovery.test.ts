import { MAX_FOUND_DEVICES, foundDeviceSchema } from '@roomtide/core/contract';
import { MINUTE, SECOND } from '@roomtide/core/time';
import { expect, test } from 'vitest';
import { START, heat, listOf, scriptedBridge } from './support/scripted-bridge';

const summary = (driver) =>
  driver.list().map(({ id, kind, unusableReason }) => `${id} ${unusableReason ?? kind}`);

test('finds what each device is, and says why it cannot use the others', () => {
  const { driver, publish } = scriptedBridge(null);
  const [lamp, ...known] = listOf({
    lamp: 'LED1545G12',
    ally: '014G2461',
    wall: 'BTH-RM230Z',
    manifold: 'SIN-4-2-20',
    sensor: 'SNZB-02D',
    window: 'MCCGQ11LM',
    neverUnder20: 'XZ-AKT101',
  });
  const like = (name, changes) => ({
    ...lamp,
    ieee_address: name,
    friendly_name: name,
    ...changes,
  });
  expect(driver.isListComplete()).toBe(false);
  publish('bridge/devices', [
    like('stick', { type: 'Coordinator' }),
    lamp,
    like('joining', { definition: undefined, interview_state: 'IN_PROGRESS' }),
    like('failed', { definition: null, interview_state: 'FAILED' }),
    like('novelty', { supported: false }),
    like('shelved', { disabled: true }),
    { rubbish: true },
    ...known,
  ]);

  expect(driver.isListComplete()).toBe(true);
  expect(summary(driver)).toEqual([
    'ally valve',
    'wall thermostat',
    'manifold:l1 relay',
    'manifold:l2 relay',
    'sensor sensor',
    'window contact',
    'lamp not_climate',
    'joining pairing',
    'failed pairing_failed',
    'novelty unknown_model',
    'shelved disabled',
    'neverUnder20 no_setpoint',
  ]);
});

test('a crowded network and a long name still make a list that the server takes', () => {
  const { driver, publish } = scriptedBridge(null);
  const [lamp, valve] = listOf({ lamp: 'LED1545G12', ['🔥'.repeat(300)]: ['TRVZB', 'valve'] });
  const lamps = Array.from({ length: 300 }, (_, n) => ({
    ...lamp,
    ieee_address: `0x${n}`,
    friendly_name: `${n}`,
  }));
  publish('bridge/devices', [...lamps, valve]);
  const list = foundDeviceSchema.array().length(MAX_FOUND_DEVICES).parse(driver.list());
  expect(list[0].id).toBe('valve');
});

test('a rename changes only the name and the topic', () => {
  const { driver, events, sent, drive, say, publish } = scriptedBridge({ old: ['TRVZB', '0x1'] });
  say('old', { local_temperature: 19 });
  drive('0x1', heat(21));
  const before = driver.list();
  publish('bridge/devices', listOf({ old: ['TRVZB', '0x1'] }));
  expect(driver.list()).toBe(before);

  publish('bridge/devices', listOf({ 'Küche/valve': ['TRVZB', '0x1'] }));
  expect(events.filter(({ type }) => type === 'network')).toHaveLength(2);
  expect(driver.list()).toEqual([{ ...before[0], name: 'Küche/valve' }]);
  expect(driver.read('0x1').temp).toBe(19);
  expect(drive('0x1', heat(21))).toEqual([]);
  drive('0x1', heat(17));
  expect(sent.at(-1)).toEqual(['Küche/valve/set', { occupied_heating_setpoint: 17 }]);
});

test('the network counts as open only once the bridge says so', () => {
  const { driver, sent, publish, pass } = scriptedBridge({});
  expect(driver.openNetwork(600)).toBe(true);
  expect(sent).toEqual([['bridge/request/permit_join', { time: 254 }]]);
  expect(driver.networkOpenUntil()).toBeNull();

  publish('bridge/info', { permit_join: true, permit_join_end: 5 });
  expect(driver.networkOpenUntil()).toBe(START + 254 * SECOND);
  pass(5 * MINUTE);
  expect(driver.networkOpenUntil()).toBeNull();
  publish('bridge/state', { state: 'offline' });
  expect(driver.openNetwork(60)).toBe(false);
});

test('a unit is shut before it is removed, and removed by force if it cannot leave', () => {
  const { driver, sent, drive, publish } = scriptedBridge({ manifold: 'SIN-4-2-20' });
  drive('manifold:l2', heat(21));
  sent.length = 0;
  expect([driver.remove('manifold:l1'), driver.remove('manifold:l2')]).toEqual([true, true]);
  publish('bridge/response/device/remove', { status: 'error', transaction: 'manifold' });
  publish('bridge/response/device/remove', { status: 'error', transaction: 'not ours' });
  expect(sent).toEqual([
    ['manifold/set', { state_l2: 'OFF' }],
    ['bridge/request/device/remove', { id: 'manifold', transaction: 'manifold' }],
    ['bridge/request/device/remove', { id: 'manifold', force: true }],
  ]);
  publish('bridge/devices', []);
  expect(driver.read('manifold:l2').online).toBe(false);
});

const CHANNELS = [
  { kind: 'relay', device: 'Manifold', property: 'state_l2', normallyOpen: true },
  { kind: 'valve', device: 'Radiator', property: 'current_heating_setpoint', step: 1 },
  { kind: 'thermostat', device: 'Dial', property: 'occupied_cooling_setpoint', step: 0.5 },
  { kind: 'sensor', device: 'Hall' },
  { kind: 'relay', device: 'Upstairs', property: 'state', normallyOpen: false },
  { kind: 'contact', device: 'Renamed since' },
].map((channel, index) => ({ ...channel, number: index + 1, room: 1 }));

const WIRED = {
  Manifold: 'SIN-4-2-20',
  Radiator: 'TV02-Zigbee',
  Dial: 'BTH-RM230Z',
  Hall: 'BTH-RM',
};

test('the channels of a settings file are driven with their options before any list comes', () => {
  const { driver, drive, say } = scriptedBridge(null, CHANNELS);
  say('Hall', { local_temperature: 19.5 });
  expect(driver.read('channel-4').temp).toBe(19.5);
  expect(drive('channel-1', heat(21))).toEqual([{ state_l2: 'OFF' }]);
  expect(drive('channel-2', heat(21.5))).toEqual([{ current_heating_setpoint: 22 }]);
  expect(drive('channel-3', heat(7))).toEqual([{ occupied_heating_setpoint: 7 }]);
  expect(drive('channel-3', heat(28, { systemMode: 'cooling' }))).toEqual([
    { occupied_cooling_setpoint: 28 },
  ]);
});

test('they become the listed devices, and keep their names, options and readings', () => {
  const { driver, sent, drive, say, publish, pass } = scriptedBridge(null, CHANNELS);
  const names = driver.list().map(({ name }) => name);
  say('Hall', { local_temperature: 19.5 });
  drive('channel-1', heat(21));
  sent.length = 0;
  publish('bridge/devices', listOf(WIRED), true);
  publish('bridge/groups', [{ friendly_name: 'Upstairs' }], true);
  expect(pass(MINUTE)).toEqual([]);

  const wired = driver.list().filter((it) => it.wired);
  expect(wired.map(({ name }) => name)).toEqual(names.slice(0, 5));
  expect(wired.map(({ id, kind, wired }) => [wired.channel, id, kind])).toEqual([
    [1, 'Manifold:l2', 'relay'],
    [2, 'Radiator', 'valve'],
    [3, 'Dial', 'thermostat'],
    [4, 'Hall:channel-4', 'sensor'],
    [5, 'channel-5', 'relay'],
  ]);
  expect(driver.read('Hall:channel-4').temp).toBe(19.5);
  expect(drive('Manifold:l2', heat(21, { state: 'idle' }))).toEqual([{ state_l2: 'ON' }]);
  expect(drive('Radiator', heat(21.5)).at(-1)).toEqual({ current_heating_setpoint: 22 });
  expect(drive('channel-5', heat(21))).toEqual([{ state: 'ON' }]);
});
