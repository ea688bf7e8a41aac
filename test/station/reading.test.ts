import { DAY, HOUR, MINUTE } from '@roomtide/core/time';
import { expect, test } from 'vitest';
import { START, heat, listOf, scriptedBridge } from './support/scripted-bridge';

const HOUSE = { sensor: 'SNZB-02D', window: 'MCCGQ11LM', relay: 'ZBMINIR2' };

test('reads sensors and contacts as Zigbee2MQTT publishes them', () => {
  const { driver, events, say } = scriptedBridge(HOUSE);
  expect(driver.list().map(({ id }) => driver.read(id).asleep)).toEqual([true, false, false]);
  say('sensor', { temperature: 20.46, humidity: 48, battery: 9, linkquality: 51 });
  say('window', { contact: false, temperature: 31 });
  say('window', { battery: 90 });

  expect(driver.read('sensor')).toMatchObject({
    online: true,
    asleep: false,
    temp: 20.46,
    humidity: 48,
    batteryPct: 9,
    batteryLow: true,
    signalPct: 20,
  });
  expect(driver.read('window')).toMatchObject({ contactOpen: true, temp: null });
  expect(events.slice(1)).toEqual([{ type: 'change', deviceId: 'window' }]);
});

test('a value repeated from the cache keeps a sensor alive, and is no new measurement', () => {
  const { driver, say, pass } = scriptedBridge(HOUSE);
  say('sensor', { temperature: 19 });
  for (let hour = 1; hour <= 24; hour++) {
    pass(HOUR, 5 * MINUTE);
    say('sensor', { humidity: 40 + hour });
  }
  expect(driver.read('sensor')).toMatchObject({
    temp: 19,
    measuredAt: START,
    lastSeen: START + DAY,
  });
  say('sensor', { temperature: 19.1 });
  expect(driver.read('sensor').measuredAt).toBe(START + DAY);
});

test('the same value was measured again if its message has no other news', () => {
  const { driver, say, pass } = scriptedBridge(HOUSE);
  say('sensor', { temperature: 21, humidity: 40, linkquality: 80 });
  pass(10 * MINUTE, MINUTE);
  say('sensor', { temperature: 21, linkquality: 76 });
  pass(10 * MINUTE, MINUTE);
  say('sensor', { humidity: 44 });
  expect(driver.read('sensor')).toMatchObject({ measuredAt: START, heldFor: 10 * MINUTE });
});

test('the cache that a starting bridge replays revives no dead sensor', () => {
  const { driver, say, publish, pass } = scriptedBridge(HOUSE);
  say('sensor', { temperature: 19, linkquality: 80 });
  pass(3 * HOUR, MINUTE);
  publish('bridge/state', { state: 'online' });
  publish('sensor', { temperature: 19.4 });
  expect(driver.read('sensor')).toMatchObject({ online: false, temp: null, lastSeen: START });
});

test('a retained message counts only with its true age, also if it comes before the list', () => {
  const { driver, publish } = scriptedBridge(null);
  driver.recallLowBattery('sensor');
  publish('sensor', { temperature: 19, last_seen: '2027-01-11T12:50:00.000+01:00' }, true);
  publish('window', { contact: false }, true);
  publish('relay/availability', { state: 'offline' }, true);
  publish('bridge/devices', listOf(HOUSE), true);

  expect(driver.read('sensor')).toMatchObject({
    temp: 19,
    measuredAt: START - 10 * MINUTE,
    batteryLow: true,
  });
  expect(driver.read('window').contactOpen).toBeNull();
  expect(driver.read('relay').online).toBe(false);
});

test('a device is lost by its availability, by silence or with the bridge', () => {
  const { driver, say, publish, pass } = scriptedBridge(HOUSE);
  const online = () => Object.keys(HOUSE).filter((id) => driver.read(id).online);
  say('sensor', { temperature: 20 });
  publish('relay/availability', { state: 'offline' });
  expect(online()).toEqual(['sensor', 'window']);
  publish('relay/availability', { state: 'online' });

  publish('bridge/state', { state: 'offline' });
  pass(2 * MINUTE);
  expect(online()).toEqual(['sensor', 'window', 'relay']);
  pass(2 * MINUTE);
  expect(online()).toEqual([]);
  publish('bridge/state', { state: 'online' });

  pass(3 * HOUR, MINUTE);
  expect(online()).toEqual(['window', 'relay']);
  pass(DAY, MINUTE);
  expect(online()).toEqual(['relay']);
});

test('setting the computer’s clock loses no sensor', () => {
  const { driver, say, pass } = scriptedBridge(HOUSE);
  say('sensor', { temperature: 20 });
  pass(2 * DAY, 2 * DAY);
  expect(driver.read('sensor')).toMatchObject({ online: true, measuredAt: START + 2 * DAY });
});

test('a battery that hovers around 15% stays low until it is replaced', () => {
  const { driver, say } = scriptedBridge(HOUSE);
  const lowAt = (battery) => {
    say('sensor', { battery });
    return driver.read('sensor').batteryLow;
  };
  expect([17, 15, 19, 14, 100].map(lowAt)).toEqual([false, true, true, true, false]);
});

test.each([
  ['TRVZB', { running_state: 'idle' }, { active: false, opening: null }],
  ['014G2461', { running_state: 'heat', pi_heating_demand: 35 }, { active: true, opening: 0.35 }],
  ['TRV-4-1-00', { pi_heating_demand: 0 }, { active: false, opening: 0 }],
  ['TV02-Zigbee', { local_temperature: 23 }, { active: null, likelyActive: false }],
  ['HT-10', { local_temperature: '19.5' }, { temp: 19.5, likelyActive: true }],
  ['SRTS-A01', { valve_alarm: true }, { alarm: true }],
])('%s that says %j is read so, whatever is wanted of it', (model, said, reading) => {
  const { driver, drive, say } = scriptedBridge({ valve: model });
  drive('valve', heat(21));
  say('valve', said);
  expect(driver.read('valve')).toMatchObject(reading);
});
