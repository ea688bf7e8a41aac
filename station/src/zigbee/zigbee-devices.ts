import { LIMITS, type ChannelType } from '@roomtide/core/contract';
import { MINUTE, type Clock } from '@roomtide/core/time';
import mqtt from 'mqtt';
import type { Logger } from 'pino';
import type { Demand, ChannelEvent, ChannelDevices } from '../channel-devices';
import { parseJson } from '../json';
import type { ChannelSettings, Settings } from '../settings';
import { isClockJump, shiftInstant } from '../station-time';
import { ZigbeeChannel } from './channel';
import { availabilitySchema, stateSchema } from './payloads';

/** Lets the broker or Zigbee2MQTT restart without every room being called offline. */
const OUTAGE_GRACE = 3 * MINUTE;

const CHANNEL_TYPES: Record<ChannelSettings['kind'], ChannelType> = {
  sensor: 'sensor',
  contact: 'sensor',
  thermostat: 'thermostat',
  relay: 'actuator',
  valve: 'actuator',
};

export interface ZigbeeDevices extends ChannelDevices {
  /** Closes what the relays feed, since nothing would regulate it any more. */
  close(): Promise<void>;
}

/** Devices behind Zigbee2MQTT. It connects in the background and keeps trying. */
export function createZigbeeDevices(
  settings: Pick<Settings, 'mqtt' | 'channels'>,
  clock: Clock,
  log: Logger,
): ZigbeeDevices {
  const { url, baseTopic, username, password } = settings.mqtt;
  const channels = settings.channels.map((channel) => new ZigbeeChannel(channel, clock.now()));
  const listeners = new Set<(event: ChannelEvent) => void>();
  const bridgeTopic = `${baseTopic}/bridge/state`;
  const stateTopic = (channel: ZigbeeChannel): string => `${baseTopic}/${channel.settings.device}`;
  const availabilityTopic = (channel: ZigbeeChannel): string =>
    `${stateTopic(channel)}/availability`;
  let downSince: number | null = clock.now();
  let lastNow = clock.now();
  let lastError = '';

  const topics = [bridgeTopic, ...channels.map(availabilityTopic), ...channels.map(stateTopic)];
  // The library would not repeat a subscription that a drop had cut short.
  const client = mqtt.connect(url, {
    username,
    password,
    reconnectOnConnackError: true,
    resubscribe: false,
  });
  client.on('connect', () => {
    client.subscribe([...new Set(topics)], (err) => {
      if (err) log.error({ err }, 'Could not subscribe at the MQTT broker');
      else log.info('Connected to the MQTT broker');
    });
    lastError = '';
    setUp(true);
  });
  client.on('close', () => setUp(false));
  client.on('error', (err) => {
    if (String(err) !== lastError) log.error({ err }, 'Cannot reach the MQTT broker');
    lastError = String(err);
  });
  client.on('message', (topic, payload, { retain }) => {
    const understood = payload.length <= LIMITS.messageBytes && hear(topic, `${payload}`, retain);
    if (!understood) log.warn({ topic, bytes: payload.length }, 'Ignored an MQTT message');
  });

  /** A computer that sets its clock after booting must not take every sensor for long silent. */
  function now(): number {
    const step = clock.now() - lastNow;
    lastNow += step;
    if (isClockJump(step)) {
      channels.forEach((channel) => channel.clockMoved(step));
      downSince = shiftInstant(downSince, step);
    }
    return lastNow;
  }

  function setUp(up: boolean): void {
    downSince = up ? null : (downSince ?? now());
    if (up) channels.forEach((channel) => channel.resend());
  }

  function hear(topic: string, text: string, retained: boolean): boolean {
    const addressed = channels.filter((channel) => stateTopic(channel) === topic);
    if (addressed.length > 0) {
      const state = parseJson(stateSchema, text);
      if (!state) return false;
      for (const event of addressed.flatMap((it) => it.hearState(state, retained, now()))) {
        listeners.forEach((listener) => listener(event));
      }
      return true;
    }

    const available = parseJson(availabilitySchema, text);
    if (available === null) return false;
    if (topic === bridgeTopic) setUp(available);
    for (const channel of channels) {
      if (availabilityTopic(channel) === topic) channel.hearAvailability(available);
    }
    return true;
  }

  function channelAt(number: number): ZigbeeChannel {
    const channel = channels.find((it) => it.settings.number === number);
    if (!channel) throw new Error(`Channel ${number} is not in the settings`);
    return channel;
  }

  function drive(number: number, demand: Demand): void {
    // Nothing is queued: after an outage a device gets the current demand, not the missed ones.
    if (downSince !== null) return;
    const channel = channelAt(number);
    const command = channel.drive(demand, now());
    if (command) client.publish(`${stateTopic(channel)}/set`, JSON.stringify(command));
  }

  return {
    channels: settings.channels.map(({ number, kind, room }) => ({
      number,
      room,
      type: CHANNEL_TYPES[kind],
    })),
    drive,
    read(number) {
      const reading = channelAt(number).read(now());
      const cutOff = downSince !== null && now() - downSince > OUTAGE_GRACE;
      return cutOff ? { ...reading, online: false } : reading;
    },
    recallLowBattery: (number) => channelAt(number).recallLowBattery(),
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async close() {
      for (const { number, kind } of settings.channels) {
        if (kind === 'relay') drive(number, { state: 'idle', target: null, systemMode: 'heating' });
      }
      await client.endAsync(!client.connected);
    },
  };
}
