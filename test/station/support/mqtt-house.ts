import { EventEmitter, once } from 'node:events';
import { MINUTE } from '@roomtide/core/time';
import {
  Installation,
  newInstallation,
  placesOf,
  startOnBroker,
} from '@roomtide/dev/devices/index';
import { randomHouse, steadyWeather } from '@roomtide/dev/house/index';
import { memoryStorage } from '@roomtide/dev/world/memory-storage';
import { registerStation } from '@roomtide/server';
import { createDriver, createStation } from '@roomtide/station';
import { connectMqtt } from '@roomtide/station/zigbee/mqtt-bus';
import { onTestFinished, vi } from 'vitest';
import { startBroker } from './broker';

/**
 * A living room (wall thermostat) and a kitchen (sensor) on a manifold, a bedroom with a sensor and
 * a radiator valve, a boiler and an outdoor sensor. Nobody lives there.
 */
export function threeRooms(
  at,
  { temp = 18, outdoor = 0, valve = 'sonoff', hasBoiler = true } = {},
) {
  const kinds = ['living', 'kitchen', 'bedroom'];
  const house = randomHouse(1, { emitter: 'radiator', kinds, valves: valve, sensorStep: 0.1 });
  house.plant.hasRelay = hasBoiler;
  house.rooms.forEach((room, index) => {
    Object.assign(room, {
      habits: [],
      hasContact: false,
      wallUnit: index ? 'sensor' : 'thermostat',
    });
    room.parameters.emitters.length = 1;
    if (index < 2) delete room.parameters.emitters[0].valve;
  });
  return new Installation(newInstallation(house, at, { temp }), steadyWeather(outdoor));
}

/** The real station and driver, which reach the installation's devices through a real broker. */
export async function runOnMqtt(
  installation,
  { clock, channels, storage = memoryStorage({}), ...identity },
) {
  const { bridge } = installation;
  const { url, publish } = await startBroker();
  // The bridge has started long before, so only what it retains reaches the station.
  bridge.start();
  for (const [topic, payload] of bridge.retained) await publish(topic, payload, { retain: true });
  bridge.start = () => {};
  // Aedes drops a retained message that a later one overtakes.
  const listen = bridge.listen.bind(bridge);
  bridge.listen = (listener) => listen((topic, payload) => listener(topic, payload, false));
  const leaveBroker = await startOnBroker(bridge, url);
  const log = { info: vi.fn(), warn: vi.fn(), error: vi.fn() };
  const mqtt = connectMqtt({ url, baseTopic: 'zigbee2mqtt' }, log);

  // Counts deliveries that are still owed. The station's own messages also come back to it.
  let underWay = bridge.retained.size;
  const progress = new EventEmitter();
  const counted =
    (deliver) =>
    (...message) => {
      deliver(...message);
      underWay--;
      progress.emit('step');
    };
  bridge.listen(() => underWay++);
  bridge.receive = counted(bridge.receive.bind(bridge));
  const bus = {
    publish(topic, payload) {
      underWay += 2;
      mqtt.publish(topic, payload);
    },
    subscribe: (listener) => mqtt.subscribe({ ...listener, message: counted(listener.message) }),
  };

  const devices = createDriver({ bus, clock, log, channels });
  const station = await createStation({ ...identity, devices, clock, storage, log });
  onTestFinished(async () => {
    await station.stop();
    await Promise.all([mqtt.close(), leaveBroker()]);
  });

  async function quiet() {
    while (underWay > 0) await once(progress, 'step');
  }

  /** Brings the house to the clock's time, and waits until every message has been dealt with. */
  async function settle() {
    installation.advanceTo(clock.now());
    await quiet();
    await station.tick();
    await quiet();
    await station.drained();
  }

  await quiet();
  for (const device of installation.devices) device.report(Object.keys(device.state)[0]);
  await settle();
  return { station, settle, log };
}

/** `threeRooms` as a home on the test's server, with every device in its place. */
export async function homeOnMqtt(server, options?) {
  const { clock } = server;
  const installation = threeRooms(clock.now(), options);
  const label = await registerStation(server.db);
  const running = await runOnMqtt(installation, { ...label, clock, serverUrl: server.url() });
  const owner = await server.signIn();
  const { home } = await owner.ok('claimHome', {
    body: { ...label, name: 'Elm Street', timezone: 'Europe/Berlin' },
  });
  const params = { id: home.id };

  /** Makes a change through the API, and waits until the station acts on it. */
  async function change(route, input) {
    await owner.ok(route, { params, ...input });
    await owner.ok('awaitDelivery', { params });
    await running.settle();
  }

  const places = [...placesOf(installation.saved.devices)];
  const idsAt = (place) => places.filter(([, at]) => at === place).map(([id]) => id);
  const rooms = installation.saved.house.rooms.map(({ name }, index) => ({
    name,
    icon: 'other',
    deviceIds: idsAt(index),
  }));
  await change('saveSetup', {
    body: { rooms, boilerId: idsAt('boiler')[0], outdoorId: idsAt('outdoor')[0] },
  });

  const room = async (name) =>
    (await owner.ok('listRooms', { params })).find((it) => it.name === name);
  return {
    ...running,
    installation,
    label,
    owner,
    params,
    change,
    room,
    home: async () => (await owner.ok('listHomes'))[0],
    async asInstaller(route, input) {
      await owner.ok('enterInstallerMode', { params, body: { pin: label.installerPin } });
      await change(route, input);
    },
    async pass(time, step = MINUTE) {
      for (let left = time; left > 0; left -= step) {
        clock.set(clock.now() + step);
        await running.settle();
      }
      await server.advance(0);
    },
    /** The room's stored 5-minute readings, oldest first. */
    async readings(name) {
      const text = 'select * from readings where room_id = $1 order by at';
      return (await server.db.$client.query(text, [(await room(name)).id])).rows;
    },
  };
}
