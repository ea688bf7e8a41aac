import { LIMITS } from '@roomtide/core/contract';
import { DAY, HOUR, MINUTE } from '@roomtide/core/time';
import { createZigbeeDevices } from '@roomtide/station/zigbee/zigbee-devices';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startBroker } from './support/broker';

const START = Date.UTC(2027, 0, 11, 12);
const [SENSOR, CONTACT, RELAY, OPEN_RELAY, VALVE, MARKER] = [1, 2, 3, 4, 5, 6];
const SETPOINT = 'occupied_heating_setpoint';
const channels = [
  { number: SENSOR, kind: 'sensor', device: 'Küche/climate' },
  { number: CONTACT, kind: 'contact', device: 'window' },
  { number: RELAY, kind: 'relay', device: 'manifold', property: 'state_l1', normallyOpen: false },
  {
    number: OPEN_RELAY,
    kind: 'relay',
    device: 'manifold',
    property: 'state_l2',
    normallyOpen: true,
  },
  { number: VALVE, kind: 'valve', device: 'radiator', property: SETPOINT, step: 0.5 },
  { number: MARKER, kind: 'sensor', device: 'marker' },
].map((channel) => ({ ...channel, room: 1 }));

const heat = (target, state = 'heating') => ({ state, target, systemMode: 'heating' });

async function connect(broker) {
  let now = START;
  let marker = 0;
  const log = { info: vi.fn(), warn: vi.fn(), error: vi.fn() };
  const mqtt = { url: broker.url, baseTopic: 'zigbee2mqtt' };
  const devices = createZigbeeDevices({ mqtt, channels }, { now: () => now }, log);
  onTestFinished(() => devices.close());
  const events = [];
  devices.listen((event) => events.push(event));
  await expect.poll(() => log.info).toHaveBeenCalled();

  return {
    devices,
    events,
    log,
    /** Publishes, and waits for a later message to show that this one has been handled. */
    async say(topic, payload, via = broker) {
      await via.publish(topic, payload);
      await via.publish('marker', { humidity: ++marker });
      await expect.poll(() => devices.read(MARKER).humidity, { interval: 2 }).toBe(marker);
    },
    pass(time, step = MINUTE) {
      for (const end = now + time; now < end; devices.read(SENSOR)) now += step;
    },
  };
}

test('reads sensors and contacts as Zigbee2MQTT publishes them', async () => {
  const { devices, events, say } = await connect(await startBroker());
  await say('Küche/climate', { temperature: 20.46, humidity: 48, battery: 9, linkquality: 51 });
  await say('manifold', { state_l1: 'OFF', temperature: 44, linkquality: 255 });
  await say('radiator', { local_temperature: 23.5, battery_low: true, [SETPOINT]: 20 });
  await say('window', { contact: true });

  expect(devices.read(SENSOR)).toEqual({
    online: true,
    temp: 20.46,
    humidity: 48,
    batteryLow: true,
    signalPct: 20,
    lastSeen: START,
    measuredAt: START,
    contactOpen: null,
    asleep: false,
  });
  expect(devices.read(OPEN_RELAY)).toMatchObject({ temp: null, signalPct: 100 });
  expect(devices.read(VALVE)).toMatchObject({ temp: 23.5, batteryLow: true });
  expect(devices.read(CONTACT).contactOpen).toBe(false);

  await say('window', { contact: false });
  await say('window', { contact: false, battery: 90 });
  expect(devices.read(CONTACT).contactOpen).toBe(true);
  expect(events).toEqual(Array(2).fill({ type: 'contact', channel: CONTACT }));
});

test('takes a retained or repeated message only with its true age', async () => {
  const broker = await startBroker();
  const cached = { temperature: 19, last_seen: '2027-01-11T12:50:00.000+01:00' };
  await broker.publish('Küche/climate', cached, { retain: true });
  await broker.publish('window', { contact: false }, { retain: true });
  await broker.publish(
    'radiator',
    { local_temperature: 9, last_seen: START - DAY },
    { retain: true },
  );
  const { devices, events, say } = await connect(broker);

  await expect.poll(() => devices.read(VALVE)).toMatchObject({ lastSeen: START - DAY, temp: null });
  await say('Küche/climate', cached);
  expect(devices.read(SENSOR)).toMatchObject({ temp: 19, measuredAt: START - 10 * MINUTE });
  expect(devices.read(CONTACT).contactOpen).toBeNull();
  expect(events).toEqual([]);
});

test('a device is lost by its availability, by silence or with the bridge', async () => {
  const { devices, say, pass } = await connect(await startBroker());
  const online = () => [SENSOR, CONTACT, RELAY].filter((number) => devices.read(number).online);
  await say('Küche/climate', { temperature: 20 });
  await say('manifold/availability', { state: 'offline' });
  expect(online()).toEqual([SENSOR, CONTACT]);
  await say('manifold/availability', { state: 'online' });

  await say('bridge/state', { state: 'offline' });
  pass(2 * MINUTE);
  expect(online()).toEqual([SENSOR, CONTACT, RELAY]);
  pass(2 * MINUTE);
  expect(online()).toEqual([]);
  await say('bridge/state', { state: 'online' });

  pass(3 * HOUR);
  expect(online()).toEqual([CONTACT, RELAY]);
  pass(DAY);
  expect(online()).toEqual([RELAY]);
});

test('setting the computer’s clock loses no sensor', async () => {
  const { devices, say, pass } = await connect(await startBroker());
  await say('Küche/climate', { temperature: 20 });
  pass(2 * DAY, 2 * DAY);
  expect(devices.read(SENSOR)).toMatchObject({ online: true, measuredAt: START + 2 * DAY });
});

test('sends each demand once, shuts radiators in cooling and relays on stopping', async () => {
  const broker = await startBroker();
  const { devices } = await connect(broker);
  for (const { number } of [...channels, ...channels]) devices.drive(number, heat(21.5));
  devices.drive(VALVE, { state: 'cooling', target: 24, systemMode: 'cooling' });
  await devices.close();

  await expect
    .poll(() => broker.commands)
    .toEqual([
      ['manifold', { state_l1: 'ON' }],
      ['manifold', { state_l2: 'OFF' }],
      ['radiator', { [SETPOINT]: 21.5 }],
      ['radiator', { [SETPOINT]: 5 }],
      ['manifold', { state_l1: 'OFF' }],
      ['manifold', { state_l2: 'ON' }],
    ]);
});

test('a sleeping valve’s late echo is not a turn, and a turn is', async () => {
  const { devices, events, say, pass } = await connect(await startBroker());
  await say('radiator', { [SETPOINT]: 21 });
  devices.drive(VALVE, heat(17));
  devices.drive(VALVE, heat(19));
  pass(10 * MINUTE);
  for (const value of [21, 17, 19, 23]) await say('radiator', { [SETPOINT]: value });
  expect(events).toEqual([{ type: 'dial', channel: VALVE, target: 23 }]);
});

test('after the broker restarts it listens again and sends only the current demand', async () => {
  const first = await startBroker();
  const { devices, log, say } = await connect(first);
  await first.stop();
  await expect.poll(() => log.error).toHaveBeenCalled();
  devices.drive(VALVE, heat(25));

  const second = await startBroker(first.port);
  await expect.poll(() => log.info).toHaveBeenCalledTimes(2);
  devices.drive(VALVE, heat(18));
  await say('Küche/climate', { temperature: 20 }, second);
  expect(devices.read(SENSOR).temp).toBe(20);
  await expect.poll(() => second.commands).toEqual([['radiator', { [SETPOINT]: 18 }]]);
});

test('malformed and oversized messages change nothing', async () => {
  const broker = await startBroker();
  const { devices, events, say } = await connect(broker);
  const names = ['Küche/climate', 'window', 'manifold', 'radiator'];
  const sound = { temperature: 20, humidity: 50, battery: 80, linkquality: 100, [SETPOINT]: 21 };
  for (const name of names) await say(name, sound);
  const readAll = () => [SENSOR, CONTACT, RELAY, VALVE].map((number) => devices.read(number));
  const before = readAll();

  const wrong = fc.constantFrom(null, '', 'open', '21', -273, 1e308, [], [21], { value: 21 });
  const fields = [...Object.keys(sound), 'local_temperature', 'contact', 'state', '__proto__'];
  const rubbish = fc.oneof(
    fc.uint8Array().map((bytes) => Buffer.from(bytes)),
    fc.jsonValue(),
    fc.dictionary(fc.constantFrom(...fields), wrong),
    fc.nat(40).map((end) => Buffer.from(JSON.stringify(sound).slice(0, end))),
  );
  const topics = [...names, ...names.map((name) => `${name}/availability`), 'bridge/state'];
  const oversized = {
    temperature: 30,
    contact: false,
    state: 'offline',
    padding: 'x'.repeat(LIMITS.messageBytes),
  };
  const messages = [
    ...fc.sample(fc.tuple(fc.constantFrom(...topics), rubbish), { seed: 8, numRuns: 600 }),
    ...topics.map((topic) => [topic, oversized]),
    ...topics.map((topic) => [topic, Buffer.from('['.repeat(100_000))]),
  ];
  await Promise.all(messages.map(([topic, payload]) => broker.publish(topic, payload)));
  await say('unknown device', sound);

  expect(readAll()).toEqual(before);
  expect(events).toEqual([]);
});
