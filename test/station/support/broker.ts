import { once } from 'node:events';
import { createServer } from 'node:net';
import { Aedes } from 'aedes';
import mqtt from 'mqtt';
import { onTestFinished } from 'vitest';

/** An MQTT broker on loopback, with a client that speaks for Zigbee2MQTT. */
export async function startBroker(port = 0) {
  const aedes = await Aedes.createBroker();
  const server = createServer({ noDelay: true }, aedes.handle).listen(port, '127.0.0.1');
  await once(server, 'listening');
  const url = `mqtt://127.0.0.1:${server.address().port}`;

  const bridge = await mqtt.connectAsync(url, { reconnectPeriod: 0 });
  const commands = [];
  bridge.on('message', (topic, payload) => {
    const device = /^zigbee2mqtt\/(.+)\/set$/.exec(topic)?.[1];
    if (device) commands.push([device, JSON.parse(String(payload))]);
  });
  await bridge.subscribeAsync('zigbee2mqtt/#');

  async function stop() {
    await bridge.endAsync(true);
    server.close();
    await new Promise((resolve) => aedes.close(resolve));
  }
  onTestFinished(stop);

  return {
    url,
    port: server.address().port,
    commands,
    stop,
    publish(topic, payload, { retain = false } = {}) {
      const body = Buffer.isBuffer(payload) ? payload : JSON.stringify(payload);
      return bridge.publishAsync(`zigbee2mqtt/${topic}`, body, { qos: 1, retain });
    },
  };
}
