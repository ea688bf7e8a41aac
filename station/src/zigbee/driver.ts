import {
  MAX_PAIRING_SECONDS,
  unitOf,
  type DeviceDemand,
  type DeviceReading,
  type FoundDevice,
} from '@roomtide/core/contract';
import { MINUTE, SECOND, type Clock } from '@roomtide/core/time';
import type { Logger } from 'pino';
import type { z } from 'zod';
import type { DeviceEvent, Devices } from '../devices';
import type { ChannelSettings } from '../settings';
import { isClockJump, shiftInstant } from '../station-time';
import type { TempSource } from './actuator';
import type { MessageBus } from './bus';
import { Network } from './network';
import {
  announcementSchema,
  availabilitySchema,
  bridgeInfoSchema,
  failureSchema,
  groupNamesSchema,
  stateSchema,
  unitListSchema,
  type DeviceState,
} from './payloads';
import type { Unit } from './unit';

/** Lets the broker or Zigbee2MQTT restart without every room being called offline. */
const OUTAGE_GRACE = 3 * MINUTE;
const CACHE_REPLAY_TIME = MINUTE;
const MAX_EARLY_MESSAGES = 1000;
const AVAILABILITY = '/availability';

const SILENT: Omit<DeviceReading, 'id' | 'online' | 'asleep'> = {
  batteryPct: null,
  batteryLow: false,
  signalPct: null,
  lastSeen: null,
  temp: null,
  measuredAt: null,
  humidity: null,
  contactOpen: null,
  setpoint: null,
  active: null,
  likelyActive: null,
  opening: null,
  unansweredSince: null,
  alarm: false,
};

export interface DriverOptions {
  bus: MessageBus;
  clock: Clock;
  log: Pick<Logger, 'warn'>;
  /** Those of the settings file. */
  channels?: readonly ChannelSettings[];
}

/** Devices behind Zigbee2MQTT. It has no timers: all that is due happens in `drive`. */
export class Driver implements Devices {
  private readonly network: Network;
  private readonly listeners = new Set<(event: DeviceEvent) => void>();
  /** Retained messages can arrive before the list that says whose they are. */
  private readonly early = new Map<string, [payload: unknown, retained: boolean]>();
  private readonly lowBatteries = new Set<string>();
  private readonly removalsAskedAt = new Map<string, number>();
  /** Events of answers that arrive within `drive`, whose listeners would drive again. */
  private heldEvents: DeviceEvent[] | null = null;
  private lastClock: number;
  private clockShift = 0;
  private readonly startedAt: number;
  private downSince: number | null;
  private bridgeStartedAt = -Infinity;
  private openUntil: number | null = null;
  private askedOpenUntil = -Infinity;

  constructor(private readonly options: DriverOptions) {
    const { bus, clock, channels = [] } = options;
    this.startedAt = this.lastClock = this.downSince = clock.now();
    this.network = new Network(channels, bus, this.startedAt);
    bus.subscribe({
      connected: (up) => this.setUp(up),
      message: (topic, payload, retained) => this.hear(topic, payload, retained),
    });
  }

  list(): readonly FoundDevice[] {
    return this.network.found;
  }

  isListComplete(): boolean {
    return this.network.isListed;
  }

  read(id: string): DeviceReading {
    const now = this.now();
    const device = this.network.devices.get(id);
    if (!device) {
      const awaited = !this.network.isListed && now - this.startedAt <= OUTAGE_GRACE;
      return {
        ...SILENT,
        id,
        online: awaited,
        asleep: awaited,
        batteryLow: this.lowBatteries.has(id),
      };
    }
    const reading = device.read(now, now - (this.downSince ?? now) <= OUTAGE_GRACE);
    if (this.clockShift === 0) return reading;
    for (const time of ['lastSeen', 'measuredAt', 'unansweredSince'] as const) {
      reading[time] = shiftInstant(reading[time], this.clockShift);
    }
    return reading;
  }

  recallLowBattery(id: string): void {
    const unit = this.network.devices.get(id)?.unit;
    if (unit) unit.recallLowBattery();
    else if (!this.network.isListed) this.lowBatteries.add(id);
  }

  drive(demands: ReadonlyMap<string, DeviceDemand>): void {
    const now = this.now();
    // Nothing is queued: after an outage a device gets the current demand, not the missed ones.
    if (this.downSince !== null) return;
    const events: DeviceEvent[] = (this.heldEvents = []);
    for (const [id, { actuator }] of this.network.devices) {
      const demand = demands.get(id);
      if (demand) actuator?.drive(demand, this.sourceOf(demand, id), now);
      else actuator?.release(now);
    }
    this.heldEvents = null;
    events.forEach((event) => this.emit(event));
  }

  /** Shuts what the relays feed, and leaves valves to hold the target by their own thermometers. */
  stop(): void {
    if (this.downSince !== null) return;
    for (const { actuator } of this.network.devices.values()) actuator?.stop(this.now());
  }

  openNetwork(seconds: number): boolean {
    if (this.downSince !== null) return false;
    const time = Math.min(Math.max(Math.round(seconds), 0), MAX_PAIRING_SECONDS);
    this.askedOpenUntil = this.now() + time * SECOND;
    this.options.bus.publish('bridge/request/permit_join', { time });
    return true;
  }

  networkOpenUntil(): number | null {
    const isOpen = this.openUntil !== null && this.now() < this.openUntil;
    return isOpen ? shiftInstant(this.openUntil, this.clockShift) : null;
  }

  remove(id: string): boolean {
    const { network, removalsAskedAt } = this;
    const now = this.now();
    const address = unitOf(id);
    const unit = network.unitAt(address);
    if (!unit || this.downSince !== null) return false;
    if (now - (removalsAskedAt.get(address) ?? -Infinity) < MINUTE) return true;
    removalsAskedAt.set(address, now);
    for (const { actuator } of network.devicesOf(unit)) actuator?.release(now);
    this.options.bus.publish('bridge/request/device/remove', { id: address, transaction: address });
    return true;
  }

  listen(listener: (event: DeviceEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Leaves out the setting of the computer's clock, which would make every sensor long silent. */
  private now(): number {
    const step = this.options.clock.now() - this.lastClock;
    this.lastClock += step;
    if (isClockJump(step)) this.clockShift += step;
    return this.lastClock - this.clockShift;
  }

  private emit(event: DeviceEvent): void {
    if (this.heldEvents) this.heldEvents.push(event);
    else this.listeners.forEach((listener) => listener(event));
  }

  private sourceOf({ roomTemp, thermometer }: DeviceDemand, id: string): TempSource {
    if (roomTemp === null) return 'none';
    if (thermometer === id) return 'itself';
    return this.network.devices.get(thermometer ?? '')?.profile.kind === 'valve' ? 'none' : 'room';
  }

  private setUp(up: boolean): void {
    const now = this.now();
    const returned = up && this.downSince !== null;
    this.downSince = up ? null : (this.downSince ?? now);
    if (!returned) return;
    for (const { actuator } of this.network.devices.values()) actuator?.resend(false, now);
  }

  private hear(topic: string, payload: unknown, retained: boolean): void {
    const { network } = this;
    const on = <T>(schema: z.ZodType<T>, handle: (value: T) => void): void => {
      const { success, data } = schema.safeParse(payload);
      if (success) handle(data);
      else this.options.log.warn({ topic }, 'Ignored an MQTT message');
    };

    const speaker = network.unitNamed(topic);
    if (speaker) return on(stateSchema, (state) => this.hearState(speaker, state, retained));
    const unit =
      topic.endsWith(AVAILABILITY) && network.unitNamed(topic.slice(0, -AVAILABILITY.length));
    if (unit) {
      return on(availabilitySchema, (available) => {
        if (available && unit.available === false) this.restarted(unit);
        unit.available = available;
      });
    }

    switch (topic) {
      case 'bridge/state':
        return on(availabilitySchema, (up) => {
          if (up && !retained) this.bridgeStartedAt = this.now();
          this.setUp(up);
        });
      case 'bridge/devices':
        return on(unitListSchema, (listed) => this.hearList({ listed }));
      case 'bridge/groups':
        return on(groupNamesSchema, (groups) => this.hearList({ groups }));
      case 'bridge/info':
        return on(bridgeInfoSchema, (info) => this.hearPairing(info));
      case 'bridge/event':
        return this.restarted(network.unitAt(announcementSchema.safeParse(payload).data ?? ''));
      case 'bridge/response/device/remove':
        return this.forceRemoval(failureSchema.safeParse(payload).data ?? '');
    }
    if (!network.isListed && this.early.size < MAX_EARLY_MESSAGES) {
      this.early.set(topic, [payload, retained]);
    }
  }

  private hearState(unit: Unit, state: DeviceState, retained: boolean): void {
    const now = this.now();
    const { clockShift } = this;
    const afterBridgeStart = now - this.bridgeStartedAt < CACHE_REPLAY_TIME;
    const outages = unit.state?.power_outage_count;
    const wasGone = !unit.isOnline(now);
    if (!unit.hear(state, { now, retained, afterBridgeStart, clockShift })) return;
    if (unit.available === false && !retained) unit.available = true;
    if (wasGone || (state.power_outage_count ?? 0) > (outages ?? Infinity)) this.restarted(unit);
    const events = this.network.devicesOf(unit).flatMap((device) => device.hear(now));
    events.forEach((event) => this.emit(event));
  }

  private hearList(news: Parameters<Network['update']>[0]): void {
    const { network, early, lowBatteries } = this;
    const isFirst = !network.isListed && news.listed !== undefined;
    const changed = network.update(news, this.now());
    if (isFirst) {
      lowBatteries.forEach((id) => this.recallLowBattery(id));
      lowBatteries.clear();
    }
    if (changed || isFirst) this.emit({ type: 'network' });
    if (!isFirst) return;
    early.forEach(([payload, retained], topic) => this.hear(topic, payload, retained));
    early.clear();
  }

  private hearPairing(info: z.infer<typeof bridgeInfoSchema>): void {
    const now = this.now();
    const latest = now + MAX_PAIRING_SECONDS * SECOND;
    // Its own word is by another computer's clock, and is needed only if someone else has asked.
    const itsEnd = Math.min((info.permit_join_end ?? Infinity) - this.clockShift, latest);
    const end = this.askedOpenUntil > now ? this.askedOpenUntil : itsEnd;
    const until = info.permit_join ? end : null;
    if (until === this.openUntil) return;
    this.openUntil = until;
    this.emit({ type: 'network' });
  }

  private restarted(unit: Unit | undefined): void {
    if (!unit) return;
    for (const { actuator } of this.network.devicesOf(unit)) actuator?.resend(true, this.now());
  }

  /** A dead or sleeping unit cannot agree to leave, so it is struck off the list. */
  private forceRemoval(address: string): void {
    if (!this.removalsAskedAt.has(address) || !this.network.unitAt(address)) return;
    this.options.bus.publish('bridge/request/device/remove', { id: address, force: true });
  }
}

export function createDriver(options: DriverOptions): Driver {
  return new Driver(options);
}
