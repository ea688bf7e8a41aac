import { SECOND, type Clock } from '@roomtide/core/time';
import { z } from 'zod';
import type { BridgeDevice } from '../zigbee/definitions';
import { Accepted } from './accepted';
import type { Payload, SimulatedDevice } from './device';

type Listener = (topic: string, payload: unknown, retain: boolean) => void;

const INTERVIEW = 4 * SECOND;
const COORDINATOR = {
  ieee_address: '0x00124b0000000000',
  friendly_name: 'Coordinator',
  type: 'Coordinator',
  supported: true,
  disabled: false,
  interview_state: 'SUCCESSFUL',
};

const permitJoinSchema = z.object({ time: z.int().min(0).max(254) });
const removeSchema = z.object({ id: z.string(), force: z.boolean().default(false) });
const renameSchema = z.object({ from: z.string(), to: z.string().trim().min(1) });

/**
 * Zigbee2MQTT on its default options: every state message is the whole cache, none is retained,
 * and none carries a time or says that a device is gone. Topics lack the base topic.
 */
export class Bridge {
  readonly retained = new Map<string, unknown>();
  /** Whatever was sent that the device's definition does not accept. */
  readonly refused = new Set<string>();
  private readonly devices: SimulatedDevice[] = [];
  private readonly listeners = new Set<Listener>();
  private openUntil: number | undefined;
  private interviewsEndAt = 0;

  constructor(private readonly clock: Clock) {}

  add(device: SimulatedDevice): void {
    device.transmit = (property, value) => {
      device.saved.cache[property] = value;
      this.publishState(device);
    };
    this.devices.push(device);
  }

  /** Returns the function that stops listening. */
  listen(listener: Listener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** What Zigbee2MQTT says when it starts, cached states included. */
  start(): void {
    this.publish('bridge/state', { state: 'online' }, true);
    this.publishInfo();
    this.publishDevices();
    for (const device of this.listed) this.publishState(device);
  }

  step(): void {
    const now = this.clock.now();
    if (this.openUntil !== undefined && this.openUntil <= now) this.permitJoin(0);
    for (const device of this.devices) {
      const { network } = device.saved;
      if (network === 'seeking' && this.openUntil && device.isReachable) this.admit(device);
      else if (network === 'interview' && now >= this.interviewsEndAt) this.welcome(device);
    }
  }

  /** A device tells the network when it has got its power back. */
  announce(device: SimulatedDevice): void {
    if (device.saved.network !== 'joined' || !device.isReachable) return;
    this.publishEvent('device_announce', device);
    this.publishState(device, device.state);
  }

  receive(topic: string, payload: object): void {
    if (topic.startsWith('bridge/request/')) return this.answer(topic, payload);
    const isSet = topic.endsWith('/set');
    if (!isSet && !topic.endsWith('/get')) return;
    const name = topic.slice(0, topic.lastIndexOf('/'));
    const device = this.find(name);
    if (!device) this.logError(`Entity '${name}' is unknown`);
    else if (isSet) this.set(device, payload);
    else this.get(device, Object.keys(payload));
  }

  private get listed(): SimulatedDevice[] {
    return this.devices.filter(({ saved }) => ['joined', 'interview'].includes(saved.network));
  }

  private find(id: string): SimulatedDevice | undefined {
    return this.devices.find(
      ({ saved }) => (saved.name === id || saved.address === id) && saved.network === 'joined',
    );
  }

  private set(device: SimulatedDevice, payload: object): void {
    const accepted = Accepted.by(device.model.model);
    const settings: Payload = {};
    for (const [property, value] of Object.entries(payload)) {
      if (accepted.canSet(property, value)) settings[property] = value;
      else this.refuse(device, `set ${property} to ${JSON.stringify(value)}`);
    }
    const properties = Object.keys(settings);
    if (!this.reaches(device, 'set', properties)) return;
    // The converter for a timed ON returns no state, since it is about to change again.
    const isTimed = properties.some((property) => property.startsWith('on_time'));
    if (!device.model.answersItself && !isTimed) this.publishState(device, settings);
    device.command(settings);
  }

  private get(device: SimulatedDevice, properties: string[]): void {
    const accepted = Accepted.by(device.model.model);
    for (const property of properties) {
      if (!accepted.canGet(property)) this.refuse(device, `get ${property}`);
      else if (this.reaches(device, 'get', [property])) device.report(property);
    }
  }

  private reaches(device: SimulatedDevice, verb: 'set' | 'get', properties: string[]): boolean {
    const { name, faults } = device.saved;
    const isAwake = device.isReachable && !device.model.sleeps;
    if (isAwake && !(faults.rejecting && verb === 'set')) return properties.length > 0;
    const cause = isAwake ? "Status 'FAILURE'" : 'Timeout';
    for (const property of properties) {
      this.logError(`Publish '${verb}' '${property}' to '${name}' failed: 'Error: ${cause}'`);
    }
    return false;
  }

  private refuse({ saved }: SimulatedDevice, what: string): void {
    this.refused.add(`${saved.name}: ${what}`);
  }

  private answer(topic: string, request: object): void {
    const respond = (response: object): void => {
      const transaction = 'transaction' in request ? request.transaction : undefined;
      this.publish(topic.replace('request', 'response'), { ...response, transaction });
    };
    try {
      const data = this.carryOut(topic.replace('bridge/request/', ''), request);
      if (data) respond({ status: 'ok', data });
    } catch (error) {
      if (!(error instanceof RequestError || error instanceof z.ZodError)) throw error;
      respond({ status: 'error', data: {}, error: error.message });
    }
  }

  private carryOut(what: string, request: object): object | undefined {
    if (what === 'permit_join') return this.permitJoin(permitJoinSchema.parse(request).time);
    if (what === 'device/remove') return this.remove(removeSchema.parse(request));
    if (what === 'device/rename') return this.rename(renameSchema.parse(request));
    return undefined;
  }

  private require(id: string): SimulatedDevice {
    const device = this.find(id);
    if (!device) throw new RequestError(`Device '${id}' does not exist`);
    return device;
  }

  private permitJoin(time: number): object {
    this.openUntil = time > 0 ? this.clock.now() + time * SECOND : undefined;
    this.publishInfo();
    return { time };
  }

  private remove({ id, force }: z.infer<typeof removeSchema>): object {
    const device = this.require(id);
    const { saved } = device;
    const hears = device.isReachable && !device.model.sleeps;
    if (!force && !hears) {
      throw new RequestError(`Failed to remove device '${saved.name}' (Error: Timeout)`);
    }
    // By force it is only struck from the list, and goes on as it was.
    if (!force) device.forgetSettings();
    Object.assign(saved, { network: 'none', name: saved.address, cache: {} });
    this.publishDevices();
    return { id, force, block: false };
  }

  private rename({ from, to }: z.infer<typeof renameSchema>): object {
    const device = this.require(from);
    if (this.find(to)) throw new RequestError(`friendly_name '${to}' is already in use`);
    device.saved.name = to;
    this.publishDevices();
    this.publishState(device);
    return { from, to };
  }

  private admit(device: SimulatedDevice): void {
    device.saved.network = 'interview';
    this.interviewsEndAt = this.clock.now() + INTERVIEW;
    this.publishEvent('device_joined', device);
    this.publishEvent('device_interview', device, { status: 'started' });
  }

  private welcome(device: SimulatedDevice): void {
    device.saved.network = 'joined';
    this.publishEvent('device_interview', device, { status: 'successful', supported: true });
    this.publishState(device, device.state);
  }

  private publishEvent(type: string, { saved }: SimulatedDevice, more: object = {}): void {
    this.publishDevices();
    const data = { friendly_name: saved.name, ieee_address: saved.address, ...more };
    this.publish('bridge/event', { type, data });
  }

  private publishInfo(): void {
    const { openUntil } = this;
    this.publish('bridge/info', { permit_join: !!openUntil, permit_join_end: openUntil }, true);
  }

  private publishDevices(): void {
    this.publish('bridge/devices', [COORDINATOR, ...this.listed.map(listingOf)], true);
  }

  private publishState(device: SimulatedDevice, news?: Payload): void {
    const { name, cache } = device.saved;
    if (news) Object.assign(cache, news);
    cache.linkquality = device.linkQuality;
    this.publish(name, { ...cache });
  }

  private logError(message: string): void {
    this.publish('bridge/logging', { level: 'error', message: `z2m: ${message}` });
  }

  private publish(topic: string, payload: unknown, retain = false): void {
    if (retain) this.retained.set(topic, payload);
    for (const listener of this.listeners) listener(topic, payload, retain);
  }
}

class RequestError extends Error {}

function listingOf({ saved, model }: SimulatedDevice): BridgeDevice {
  const { definition, ...listing } = Accepted.by(model.model).listing;
  const named = { ...listing, ieee_address: saved.address, friendly_name: saved.name };
  return saved.network === 'joined'
    ? { ...named, definition }
    : { ...named, supported: false, interview_state: 'IN_PROGRESS' };
}
