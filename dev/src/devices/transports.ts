import type { MessageBus } from '@roomtide/station/zigbee/bus';
import mqtt from 'mqtt';
import type { Bridge } from './bridge';

/** Carries the bridge's messages within the process, with no delay. */
export function localBus(bridge: Bridge): MessageBus {
  return {
    publish: (topic, payload) => bridge.receive(topic, payload),
    subscribe(listener) {
      bridge.listen((topic, payload) => listener.message(topic, payload, false));
      listener.connected(true);
      for (const [topic, payload] of bridge.retained) listener.message(topic, payload, true);
    },
  };
}

/** Starts the bridge on an MQTT broker. Returns the function that takes it off again. */
export async function startOnBroker(
  bridge: Bridge,
  url: string,
  baseTopic = 'zigbee2mqtt',
): Promise<() => Promise<void>> {
  const client = await mqtt.connectAsync(url);
  client.on('message', (topic, body) => {
    bridge.receive(topic.slice(baseTopic.length + 1), JSON.parse(String(body)));
  });
  await client.subscribeAsync(
    ['+/set', '+/get', 'bridge/request/#'].map((topic) => `${baseTopic}/${topic}`),
  );
  const stopListening = bridge.listen((topic, payload, retain) => {
    client.publish(`${baseTopic}/${topic}`, JSON.stringify(payload), { retain });
  });
  bridge.start();
  return () => {
    stopListening();
    return client.endAsync(true);
  };
}
