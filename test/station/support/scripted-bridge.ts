import { SECOND } from '@roomtide/core/time';
import { bridgeDevice } from '@roomtide/dev/zigbee/definitions';
import { createDriver } from '@roomtide/station';

export const START = Date.UTC(2027, 0, 11, 12);

export const heat = (target, more = {}) => ({
  systemMode: 'heating',
  target,
  state: 'heating',
  roomTemp: null,
  ...more,
});

/** Each is its own address too, unless it is given as `[model, address]`. */
export const listOf = (models) =>
  Object.entries(models).map(([name, entry]) => {
    const [model, address = name] = [entry].flat();
    return bridgeDevice(model, { address, name });
  });

/** The real driver on a bridge that caches and echoes as Zigbee2MQTT does. Devices say what they are told to. */
export function scriptedBridge(models, channels = []) {
  let now = START;
  let listener;
  const caches = {};
  const demands = new Map();
  const events = [];
  const sent = [];
  const unreachable = new Set();

  const publish = (topic, payload, retained = false) => listener.message(topic, payload, retained);
  const say = (name, news = {}) => publish(name, { ...Object.assign((caches[name] ??= {}), news) });
  const bus = {
    subscribe: (it) => (listener = it),
    publish(topic, payload) {
      sent.push([topic, payload]);
      const [, name, verb] = /^(.+)\/(set|get)$/.exec(topic) ?? [];
      if (name && !unreachable.has(name)) say(name, verb === 'set' ? payload : {});
    },
  };
  const driver = createDriver({ bus, clock: { now: () => now }, log: { warn() {} }, channels });
  driver.listen((event) => events.push(event));
  listener.connected(true);
  if (models) publish('bridge/devices', listOf(models), true);

  return {
    driver,
    events,
    sent,
    unreachable,
    publish,
    say,
    now: () => now,
    turns: () => events.flatMap(({ target }) => target ?? []),
    /** Returns what that sets on any device. Null drops the demand. */
    drive(id, demand) {
      const from = sent.length;
      if (demand) demands.set(id, demand);
      else demands.delete(id);
      driver.drive(demands);
      return setsIn(sent.slice(from));
    },
    /** Returns what was set meanwhile. */
    pass(time, step = 10 * SECOND) {
      const from = sent.length;
      for (const end = now + time; now < end; driver.drive(demands))
        now = Math.min(end, now + step);
      return setsIn(sent.slice(from));
    },
  };
}

function setsIn(messages) {
  return messages.filter(([topic]) => topic.endsWith('/set')).map(([, payload]) => payload);
}
