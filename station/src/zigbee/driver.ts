import {
  unitOf,
  type DeviceDemand,
  type DeviceReading,
  type FoundDevice,
} from '@roomtide/core/contract';
import { MINUTE, type Clock } from '@roomtide/core/time';
import type { Logger } from 'pino';
import { ZodError } from 'zod';
import type { DeviceEvent, Devices } from '../devices';
import type { ChannelSettings } from '../settings';
import { isClockJump, shiftInstant } from '../station-time';
import type { TempSource } from './actuator';
import type { MessageBus } from './bus';
import { Membership } from './membership';
import { Network } from './network';
import {
  announcementSchema,
  availabilitySchema,
  groupNamesSchema,
  stateSchema,
  unitListSchema,
  type DeviceState,
} from './payloads';
import { PATIENCE, type Unit } from './unit';

/** Lets the broker or Zigbee2MQTT restart without every room being called offline. */
const OUTAGE_GRACE = 3 * MINUTE;
const CACHE_REPLAY_TIME = MINUTE;
const MAX_EARLY_MESSAGES = 1000;

export const NOTHING_HEARD: Omit<DeviceReading, 'id' | 'online' | 'asleep'> = {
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
  private readonly membership: Membership;
  private readonly listeners = new Set<(event: DeviceEvent) => void>();
  /** Retained messages can arrive before the list that says whose they are. */
  private readonly early = new Map<string, [payload: unknown, retained: boolean]>();
  private readonly lowBatteries = new Set<string>();
  /** Events of answers that arrive within `drive`, whose listeners would drive again. */
  private heldEvents: DeviceEvent[] | null = null;
  private lastClock: number;
  private clockShift = 0;
  private readonly startedAt: number;
  private downSince: number | null;
  private bridgeStartedAt = -Infinity;

  constructor(private readonly options: DriverOptions) {
    const { bus, clock, channels = [] } = options;
    this.startedAt = this.lastClock = this.downSince = clock.now();
    this.network = new Network(channels, bus, this.startedAt);
    this.membership = new Membership(bus);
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
        ...NOTHING_HEARD,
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
    if (this.downSince === null) this.membership.open(seconds, this.now());
    return this.downSince === null;
  }

  networkOpenUntil(): number | null {
    return shiftInstant(this.membership.openUntil(this.now()), this.clockShift);
  }

  remove(id: string): boolean {
    const now = this.now();
    const unit = this.network.unitAt(unitOf(id));
    if (!unit || this.downSince !== null) return false;
    for (const { actuator } of this.network.devicesOf(unit)) actuator?.release(now);
    this.membership.remove(unitOf(id), now);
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
    const { downSince } = this;
    this.downSince = up ? null : (downSince ?? this.now());
    if (!up || downSince === null) return;
    // It takes a while to notice that the bridge or the broker is gone.
    const blamelessFrom = downSince - PATIENCE;
    for (const { unit, actuator } of this.network.devices.values()) {
      if ((unit.awaitedSince ?? -Infinity) >= blamelessFrom) unit.awaitedSince = null;
      actuator?.reconnected(blamelessFrom);
    }
  }

  private hear(topic: string, payload: unknown, retained: boolean): void {
    try {
      this.route(topic, payload, retained);
    } catch (error) {
      if (!(error instanceof ZodError)) throw error;
      this.options.log.warn({ topic }, 'Ignored an MQTT message');
    }
  }

  private route(topic: string, payload: unknown, retained: boolean): void {
    const { network, membership } = this;
    const speaker = network.unitNamed(topic);
    if (speaker) return this.hearState(speaker, stateSchema.parse(payload), retained);
    const unit = network.unitNamed(topic.replace(/\/availability$/, ''));
    if (unit) return this.hearAvailability(unit, availabilitySchema.parse(payload));

    switch (topic) {
      case 'bridge/state':
        return this.hearBridge(availabilitySchema.parse(payload), retained);
      case 'bridge/devices':
        return this.hearList({ listed: unitListSchema.parse(payload) });
      case 'bridge/groups':
        return this.hearList({ groups: groupNamesSchema.parse(payload) });
      case 'bridge/event':
        return this.restarted(network.unitAt(announcementSchema.safeParse(payload).data ?? ''));
      case 'bridge/response/device/remove':
        return membership.hearRemoval(payload);
      case 'bridge/info':
        if (membership.hearInfo(payload, this.now(), this.clockShift))
          this.emit({ type: 'network' });
        return;
    }
    if (!network.isListed && this.early.size < MAX_EARLY_MESSAGES) {
      this.early.set(topic, [payload, retained]);
    }
  }

  private hearBridge(up: boolean, retained: boolean): void {
    if (up && !retained) this.bridgeStartedAt = this.now();
    this.setUp(up);
  }

  private hearAvailability(unit: Unit, available: boolean): void {
    if (available && unit.available === false) this.restarted(unit);
    unit.available = available;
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

  private restarted(unit: Unit | undefined): void {
    if (!unit) return;
    for (const { actuator } of this.network.devicesOf(unit)) actuator?.restarted(this.now());
  }
}

export function createDriver(options: DriverOptions): Driver {
  return new Driver(options);
}
