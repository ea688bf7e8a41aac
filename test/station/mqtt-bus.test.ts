import { LIMITS } from '@roomtide/core/contract';
import { createDriver } from '@roomtide/station';
import { connectMqtt } from '@roomtide/station/zigbee/mqtt-bus';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startBroker } from './support/broker';
import { START, heat, listOf } from './support/scripted-bridge';

const HOUSE = { sensor: 'SNZB-02D', window: 'MCCGQ11LM', relay: 'ZBMINIR2', valve: 'TRVZB' };

async function connect(broker, models = HOUSE) {
  let marker = 0;
  const log = { info: vi.fn(), warn: vi.fn(), error: vi.fn() };
  await broker.publish('bridge/devices', listOf({ ...models, marker: 'SNZB-02D' }), {
    retain: true,
  });
  const bus = connectMqtt({ url: broker.url, baseTopic: 'zigbee2mqtt' }, log);
  onTestFinished(() => bus.close());
  const driver = createDriver({ bus, clock: { now: () => START }, log });
  await expect.poll(() => driver.isListComplete()).toBe(true);

  /** Publishes, and waits for a later message to show that this one has been handled. */
  async function say(topic, payload, via = broker) {
    await via.publish(topic, payload);
    await via.publish('marker', { temperature: ++marker });
    await expect.poll(() => driver.read('marker').temp, { interval: 2 }).toBe(marker);
  }
  return { driver, log, say };
}

test('takes the list of a large network', async () => {
  const valves = Object.fromEntries(
    Array.from({ length: 64 }, (_, n) => [`valve${n}`, '014G2461']),
  );
  expect(JSON.stringify(listOf(valves)).length).toBeGreaterThan(2 * LIMITS.messageBytes);
  const { driver } = await connect(await startBroker(), valves);
  expect(driver.list().filter(({ kind }) => kind === 'valve')).toHaveLength(64);
});

test('after the broker restarts it listens again and sends only the current demand', async () => {
  const first = await startBroker();
  const { driver, log, say } = await connect(first);
  await first.stop();
  await expect.poll(() => log.error).toHaveBeenCalled();
  driver.drive(new Map([['relay', heat(21)]]));

  const second = await startBroker(first.port);
  await expect.poll(() => log.info).toHaveBeenCalledTimes(2);
  driver.drive(new Map([['relay', heat(17, { state: 'idle' })]]));
  await say('sensor', { temperature: 20 }, second);
  expect(driver.read('sensor').temp).toBe(20);
  await expect.poll(() => second.commands).toEqual([['relay', { state: 'OFF' }]]);
});

test('malformed and oversized messages change nothing', async () => {
  const broker = await startBroker();
  const { driver, say } = await connect(broker);
  const names = Object.keys(HOUSE);
  const sound = {
    temperature: 20,
    humidity: 50,
    battery: 80,
    linkquality: 100,
    occupied_heating_setpoint: 21,
  };
  for (const name of names) await say(name, sound);
  const everything = () => [driver.list(), names.map((name) => driver.read(name))];
  const before = everything();
  const events = [];
  driver.listen((event) => events.push(event));

  const wrong = fc.constantFrom(null, '', 'ajar', -273, 1e308, [], [21], { toString: 21 });
  const fields = [
    ...Object.keys(sound),
    'local_temperature',
    'running_state',
    'contact',
    'state',
    '__proto__',
  ];
  const rubbish = fc.oneof(
    fc.uint8Array().map((bytes) => Buffer.from(bytes)),
    fc.jsonValue().filter((value) => JSON.stringify(value) !== '[]'),
    fc.dictionary(fc.constantFrom(...fields), wrong),
    fc.nat(40).map((end) => Buffer.from(JSON.stringify(sound).slice(0, end))),
  );
  const topics = [
    ...names.flatMap((name) => [name, `${name}/availability`]),
    ...['state', 'devices', 'groups', 'info', 'event', 'response/device/remove'].map(
      (it) => `bridge/${it}`,
    ),
  ];
  const oversized = { temperature: 30, contact: false, padding: 'x'.repeat(LIMITS.messageBytes) };
  const messages = [
    ...fc.sample(fc.tuple(fc.constantFrom(...topics), rubbish), { seed: 8, numRuns: 600 }),
    ...topics.map((topic) => [topic, oversized]),
    ...topics.map((topic) => [topic, Buffer.from('['.repeat(100_000))]),
    ['valve', { running_state: { toString: 21 } }],
  ];
  await Promise.all(messages.map(([topic, payload]) => broker.publish(topic, payload)));
  await say('unknown device', sound);

  expect(everything()).toEqual(before);
  expect(events).toEqual([]);
});
