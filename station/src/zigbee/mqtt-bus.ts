import { LIMITS } from '@roomtide/core/contract';
import mqtt from 'mqtt';
import type { Logger } from 'pino';
import { z } from 'zod';
import { parseJson } from '../json';
import type { Settings } from '../settings';
import type { MessageBus } from './bus';

/** The list of a network takes 4 to 40 kB a device. */
const MAX_BRIDGE_BYTES = 16 * 1024 * 1024;
const anyJson = z.unknown();

interface MqttBus extends MessageBus {
  /** Waits for what has been published to leave. */
  close(): Promise<void>;
}

/** Connects in the background and keeps trying. */
export function connectMqtt(settings: Settings['mqtt'], log: Logger): MqttBus {
  const { url, baseTopic, username, password } = settings;
  // The library would not repeat a subscription that a drop had cut short.
  const client = mqtt.connect(url, {
    username,
    password,
    reconnectOnConnackError: true,
    resubscribe: false,
  });
  let lastError = '';
  client.on('connect', () => {
    lastError = '';
    client.subscribe(`${baseTopic}/#`, (err) => {
      if (err) log.error({ err }, 'Could not subscribe at the MQTT broker');
      else log.info('Connected to the MQTT broker');
    });
  });
  client.on('error', (err) => {
    if (String(err) !== lastError) log.error({ err }, 'Cannot reach the MQTT broker');
    lastError = String(err);
  });

  return {
    publish: (topic, payload) =>
      void client.publish(`${baseTopic}/${topic}`, JSON.stringify(payload)),
    subscribe(listener) {
      client.on('connect', () => listener.connected(true));
      client.on('close', () => listener.connected(false));
      client.on('message', (fullTopic, body, { retain }) => {
        const topic = fullTopic.slice(baseTopic.length + 1);
        if (body.length > (topic.startsWith('bridge/') ? MAX_BRIDGE_BYTES : LIMITS.messageBytes)) {
          return log.warn({ topic, bytes: body.length }, 'Ignored an oversized MQTT message');
        }
        const payload = parseJson(anyJson, String(body));
        if (payload !== null) listener.message(topic, payload, retain);
      });
    },
    close: () => client.endAsync(!client.connected),
  };
}
