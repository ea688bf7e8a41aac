import { HOUR, MINUTE } from '@roomtide/core/time';
import { expect, test } from 'vitest';
import { START, heat, scriptedBridge } from './support/scripted-bridge';

const merged = (sets) => Object.assign({}, ...sets);
const idle = (target, more) => heat(target, { state: 'idle', ...more });
const cooling = (target) => idle(target, { systemMode: 'cooling' });

test('a thermostat gets the property and the mode of the season', () => {
  const { drive } = scriptedBridge({ both: 'BTH-RM230Z' });
  expect(merged(drive('both', idle(7)))).toEqual({
    window_detection: 'OFF',
    system_mode: 'heat',
    operating_mode: 'manual',
    occupied_heating_setpoint: 7,
  });
  expect(drive('both', cooling(28))).toEqual([
    { system_mode: 'cool' },
    { occupied_cooling_setpoint: 28 },
  ]);
  expect(merged(drive('both', cooling(null))).system_mode).toBe('off');
});

test.each(['TRVZB', 'RDZ101ZB'])(
  '%s cannot cool, so it is parked and its dial is not heeded',
  (model) => {
    const { drive, say, pass, turns } = scriptedBridge({ it: model });
    expect(drive('it', cooling(28)).at(-1)).toEqual({ occupied_heating_setpoint: 5 });
    pass(MINUTE);
    say('it', { occupied_heating_setpoint: 22 });
    expect(pass(MINUTE)).toEqual([{ occupied_heating_setpoint: 5 }]);
    expect(turns()).toEqual([]);
  },
);

test('a setpoint stays inside the range, the step and a limit set on the device', () => {
  const { drive, say } = scriptedBridge({ comet: 'COZB0001', moes: 'BRT-100-TRV' });
  expect(drive('comet', idle(7)).at(-1)).toEqual({ occupied_heating_setpoint: 8 });
  expect(drive('comet', heat(30))).toEqual([{ occupied_heating_setpoint: 28 }]);
  expect(drive('moes', heat(21.5)).at(-1)).toEqual({ current_heating_setpoint: 22 });
  say('moes', { max_temperature: 25 });
  expect(drive('moes', heat(27))).toEqual([{ current_heating_setpoint: 25 }]);
});

test('a valve is put into manual heating, and put back once someone switches it off', () => {
  const { drive, say, pass } = scriptedBridge({ valve: 'SRTS-A01' });
  say('valve', { system_mode: 'off', preset: 'auto', schedule: false, sensor: 'internal' });
  expect(drive('valve', heat(21, { childLock: true }))).toEqual([
    { window_detection: false },
    { system_mode: 'heat' },
    { preset: 'manual' },
    { child_lock: 'LOCK' },
    { occupied_heating_setpoint: 21 },
  ]);
  expect(pass(5 * HOUR, MINUTE)).toEqual([]);
  say('valve', { system_mode: 'off' });
  expect(pass(MINUTE)).toEqual([{ system_mode: 'heat' }]);
});

test.each([
  ['014G2461', { radiator_covered: true, external_measured_room_sensor: 1840 }],
  ['TRVZB', { temperature_sensor_select: 'external', external_temperature_input: 18.4 }],
  ['SRTS-A01', { sensor: 'external', external_temperature_input: 18.4 }],
  ['BTH-RA', { remote_temperature: 18.4 }],
])('%s is told the room’s temperature in its unit, twice within its time-out', (model, fed) => {
  const { drive, pass } = scriptedBridge({ valve: model });
  expect(merged(drive('valve', heat(21, { roomTemp: 18.43 })))).toMatchObject({
    ...fed,
    occupied_heating_setpoint: 21,
  });
  const refresh = Object.fromEntries(Object.entries(fed).slice(-1));
  expect(pass(29 * MINUTE)).toEqual([refresh, refresh]);
});

test('a fed valve is no thermometer, and goes back to its own when the sensor is lost', () => {
  const { driver, drive, say } = scriptedBridge({ valve: 'TRVZB' });
  drive('valve', heat(21, { roomTemp: 18.4 }));
  say('valve', { local_temperature: 18.4 });
  expect(drive('valve', heat(21))).toEqual([{ temperature_sensor_select: 'internal' }]);
  expect(driver.read('valve').temp).toBeNull();
  say('valve', { local_temperature: 23 });
  expect(driver.read('valve').temp).toBe(23);
  expect(drive('valve', heat(21, { roomTemp: 23, thermometer: 'valve' }))).toEqual([]);
  expect(drive('valve', heat(21, { roomTemp: 21, thermometer: 'valve' }))).toEqual([
    { occupied_heating_setpoint: 23 },
  ]);
});

test('what an earlier run fed a valve is not taken for its measurement', () => {
  const { driver, say } = scriptedBridge({ valve: 'SRTS-A01' });
  say('valve', { sensor: 'external', local_temperature: 18.4 });
  expect(driver.read('valve').temp).toBeNull();
});

test('a valve whose firmware lacks the input is shifted instead', () => {
  const { driver, unreachable, drive, say, pass } = scriptedBridge({ valve: 'TRVZB' });
  say('valve', { temperature_sensor_select: 'internal', local_temperature: 25 });
  unreachable.add('valve');
  drive('valve', heat(21, { roomTemp: 21 }));
  expect(merged(pass(16 * MINUTE)).occupied_heating_setpoint).toBe(25);
  expect(driver.read('valve').temp).toBe(25);
});

test('a shifted setpoint changes at most 48 times a day, however the head and the target jump', () => {
  const { drive, say, pass } = scriptedBridge({ valve: 'TV02-Zigbee' });
  const sets = Array.from({ length: 288 }, (_, step) => {
    say('valve', { local_temperature: 20 + ((step * 7) % 9) });
    const target = Math.floor(step / 24) % 2 ? 17 : 22;
    return [...drive('valve', heat(target, { roomTemp: 20 })), ...pass(5 * MINUTE, MINUTE)];
  }).flat();
  const changes = sets.filter((it) => 'current_heating_setpoint' in it).length;
  expect(changes).toBeGreaterThan(24);
  expect(changes).toBeLessThanOrEqual(48);
});

test('a room that eases off shuts its valves, and gets them back', () => {
  const { drive, say, pass } = scriptedBridge({ fed: 'BTH-RA', shifted: 'TV02-Zigbee' });
  say('shifted', { local_temperature: 24.8 });
  const sentFor = (demand) =>
    merged([...drive('fed', demand), ...drive('shifted', demand), ...pass(10 * MINUTE)]);
  const usual = { remote_temperature: 20.8, current_heating_setpoint: 25.5 };
  expect(sentFor(heat(21, { roomTemp: 20.8 }))).toMatchObject(usual);
  expect(sentFor(idle(21, { roomTemp: 20.8, easing: true }))).toEqual({
    remote_temperature: 23,
    current_heating_setpoint: 20,
  });
  expect(sentFor(heat(21, { roomTemp: 20.8 }))).toEqual(usual);
});

test.each([
  ['reads 2° over the room’s sensor', { roomTemp: 19 }, 23],
  ['has an offset of −1.5°', { roomTemp: 19.5, thermometer: 'wall' }, 22.5],
  ['nearly agrees with the sensor', { roomTemp: 20.7 }, 21],
  ['switches nothing', { roomTemp: 19, dialOnly: true }, 21],
])('a wall thermostat that %s', (_name, more, shown) => {
  const { drive, say, pass, turns } = scriptedBridge({ wall: 'BTH-RM230Z' });
  say('wall', { local_temperature: 21 });
  expect(drive('wall', heat(21, more)).at(-1)).toEqual({ occupied_heating_setpoint: shown });
  expect(pass(HOUR)).toEqual([]);
  say('wall', { occupied_heating_setpoint: shown + 1 });
  expect(turns()).toEqual([22]);
});

test('a valve that says “shut” in a cold room is asked, or else is taken for open', () => {
  const { driver, sent, drive, say, pass } = scriptedBridge({
    sonoff: 'TRVZB',
    moes: 'BRT-100-TRV',
  });
  for (const id of ['sonoff', 'moes']) {
    say(id, { running_state: 'idle', local_temperature: 17 });
    drive(id, heat(21));
  }
  pass(6 * MINUTE);
  expect(sent).toContainEqual(['sonoff/get', { running_state: '' }]);
  expect(driver.read('moes').active).toBe(false);
  expect(pass(25 * MINUTE)).toEqual([{ current_heating_setpoint: 21 }]);
  expect(driver.read('sonoff').active).toBe(false);
  expect(driver.read('moes')).toMatchObject({ active: null, likelyActive: true });
  say('moes', { running_state: 'heat' });
  pass(MINUTE);
  expect(driver.read('moes').active).toBe(true);
});

test('a Danfoss is woken from its summer rest', () => {
  const { drive, say } = scriptedBridge({ valve: '014G2461' });
  say('valve', { heat_available: false });
  expect(drive('valve', heat(21))).toContainEqual({ heat_available: true });
});

test('a child lock set on the valve itself stays, and one set by the station is lifted', () => {
  const { drive, say } = scriptedBridge({ valve: 'TRVZB' });
  say('valve', { child_lock: 'LOCK' });
  expect(merged(drive('valve', heat(21, { childLock: false }))).child_lock).toBeUndefined();
  drive('valve', heat(21, { childLock: true }));
  expect(drive('valve', heat(21, { childLock: false }))).toEqual([{ child_lock: 'UNLOCK' }]);
});

test('a stopping station shuts relays, and leaves valves on the plain target by themselves', () => {
  const { driver, sent, drive, say } = scriptedBridge({
    fed: 'TRVZB',
    shifted: 'TV02-Zigbee',
    relay: 'ZBMINIR2',
  });
  say('shifted', { local_temperature: 25 });
  for (const id of ['fed', 'shifted', 'relay']) drive(id, heat(21, { roomTemp: 21 }));
  expect(driver.read('shifted').setpoint).toBe(25);
  sent.length = 0;
  driver.stop();
  expect(sent).toEqual([
    ['fed/set', { temperature_sensor_select: 'internal' }],
    ['shifted/set', { current_heating_setpoint: 21 }],
    ['relay/set', { state: 'OFF' }],
  ]);
});

test.each([
  ['ZBMINIR2', 'relay', 'state', 'on_time'],
  ['SIN-4-2-20', 'relay:l2', 'state_l2', 'on_time_l2'],
  ['AUT000069', 'relay:l2', 'state_l2', 'countdown_l2'],
])('the ON of %s expires, and is renewed long before', (model, id, state, timer) => {
  const { drive, pass } = scriptedBridge({ relay: model });
  const timed = { [state]: 'ON', [timer]: 1800 };
  expect(drive(id, heat(21))).toEqual([{ [state]: 'ON' }, timed]);
  expect(pass(29 * MINUTE)).toEqual([timed, timed, timed]);
  expect(drive(id, idle(21))).toEqual([{ [state]: 'OFF' }]);
});

test('a device is shut once when it leaves the demands, and is then left alone', () => {
  const { sent, drive, say, pass } = scriptedBridge({
    relay: 'ZBMINIR2',
    valve: 'TRVZB',
    freezer: 'S26R2ZB',
  });
  drive('relay', heat(21));
  drive('valve', heat(21, { childLock: true }));
  expect(drive('relay', null)).toEqual([{ state: 'OFF' }]);
  expect(drive('valve', null)).toEqual([
    { child_lock: 'UNLOCK' },
    { occupied_heating_setpoint: 5 },
  ]);
  pass(MINUTE);
  say('relay', { state: 'ON' });
  say('valve', { occupied_heating_setpoint: 22 });
  expect(pass(HOUR)).toEqual([]);
  expect(sent.filter(([topic]) => topic.startsWith('freezer'))).toEqual([]);
});

test.each(['ON', 'OFF'])('a relay that is only tried out is put back to %s', (state) => {
  const { drive, say, pass } = scriptedBridge({ plug: 'S26R2ZB' });
  expect(drive('plug', idle(null, { exercise: true }))).toEqual([]);
  say('plug', { state });
  const sets = [...pass(MINUTE), ...drive('plug', null), ...pass(MINUTE)];
  expect(sets[0]).toEqual({ state: 'ON' });
  expect(sets.at(-1)).toEqual({ state });
});

test('exercising opens a valve fully, also in cooling', () => {
  const { drive } = scriptedBridge({ valve: 'TRVZB' });
  drive('valve', cooling(24));
  expect(drive('valve', { ...cooling(24), exercise: true })).toEqual([
    { occupied_heating_setpoint: 35 },
  ]);
  expect(drive('valve', cooling(24))).toEqual([{ occupied_heating_setpoint: 5 }]);
});

test('an unanswered command is repeated ever more slowly, and nothing is believed meanwhile', () => {
  const { driver, unreachable, drive, pass } = scriptedBridge({ relay: 'ZBMINIR2' });
  drive('relay', heat(21));
  pass(MINUTE);
  unreachable.add('relay');
  drive('relay', idle(21));
  const repeatedAt = Array.from({ length: 25 }, (_, at) => at + 1).filter(
    () => pass(MINUTE).length,
  );
  expect(repeatedAt).toEqual([1, 3, 7, 12, 17, 22]);
  drive('relay', heat(21));
  expect(driver.read('relay')).toMatchObject({
    online: false,
    active: null,
    unansweredSince: START + MINUTE,
  });

  unreachable.clear();
  pass(2 * MINUTE);
  expect(driver.read('relay')).toMatchObject({ online: true, active: true, unansweredSince: null });
});

test.each([
  ['ZBMINIR2', heat(21), 7],
  ['ZBMINIR2', idle(21), 7],
  ['TRVZB', heat(21), 32],
  ['TV02-Zigbee', heat(21), 122],
])('%s is missed although nothing new is asked of it', (model, demand, minutes) => {
  const { driver, unreachable, drive, pass } = scriptedBridge({ it: model });
  drive('it', demand);
  pass(3 * HOUR, MINUTE);
  expect(driver.read('it').unansweredSince).toBeNull();
  unreachable.add('it');
  pass(minutes * MINUTE);
  expect(driver.read('it').unansweredSince).not.toBeNull();
});

test('an outage of the bridge blames no device, and only the current demand follows it', () => {
  const { driver, unreachable, drive, publish, pass } = scriptedBridge({ valve: 'TRVZB' });
  drive('valve', heat(21));
  pass(MINUTE);
  unreachable.add('valve');
  drive('valve', heat(22));
  publish('bridge/state', { state: 'offline' });
  expect([...drive('valve', heat(25)), ...pass(HOUR), ...drive('valve', heat(18))]).toEqual([]);
  publish('bridge/state', { state: 'online' });
  expect(driver.read('valve')).toMatchObject({ online: true, unansweredSince: null });
  unreachable.clear();
  expect(pass(MINUTE)).toEqual([{ occupied_heating_setpoint: 18 }]);
});
