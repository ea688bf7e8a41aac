import { isDeepStrictEqual } from 'node:util';
import { HOUR, MINUTE, SECOND } from '@roomtide/core/time';
import type { MessageBus } from './bus';
import type { Value } from './exposes';
import { hasNews, type DeviceState } from './payloads';
import type { Assignment } from './profile';
import { Retries } from './retries';

/** What Zigbee2MQTT allows a battery device; used where its availability feature is off. */
const LONGEST_SILENCE = 25 * HOUR;
/** A command that is younger than this is merely on its way. */
export const PATIENCE = 2 * MINUTE;
/** By then a command has been sent four times. */
const GIVEN_UP = 10 * MINUTE;
/** The echoes of messages that were sent closer together cannot be told apart. */
const ECHO_TIME = 30 * SECOND;
const LOW_BATTERY_PCT = 15;
/** A weak battery recovers a little in a warm room, and must not be announced at every dip. */
const NEW_BATTERY_PCT = 40;

interface Delivery {
  now: number;
  retained: boolean;
  /** Zigbee2MQTT has just started, and replays its cache. */
  afterBridgeStart: boolean;
  /** How far the computer's clock has been set since the station started. */
  clockShift: number;
}

/** One member of the Zigbee network. It has one topic and one battery, and may hold several devices. */
export class Unit {
  state: DeviceState | null = null;
  lastSeen: number | null = null;
  batteryPct: number | null = null;
  batteryLow = false;
  signalPct: number | null = null;
  /** Null where Zigbee2MQTT's availability feature is off. */
  available: boolean | null = null;
  /** When it was first spoken to since it last spoke. */
  awaitedSince: number | null = null;
  hasEndpointTopics = false;
  private hasBattery = false;
  private stateBefore: DeviceState | null = null;
  private lastSent = { at: -Infinity, alone: false };
  private readonly probes = new Retries();

  constructor(
    public name: string,
    readonly knownSince: number,
    private readonly bus: MessageBus,
  ) {}

  set(values: Record<string, Value>, now: number): void {
    this.send('set', values, now);
  }

  ask(property: string, now: number): void {
    this.send('get', { [property]: '' }, now);
  }

  isOnline(now: number): boolean {
    if (this.awaitedSince !== null && now - this.awaitedSince >= GIVEN_UP) return false;
    return this.available ?? this.silence(now) < LONGEST_SILENCE;
  }

  /** Whether what it last said of its doings can still be believed. */
  isResponsive(now: number): boolean {
    return this.isOnline(now) && now - (this.awaitedSince ?? now) < PATIENCE;
  }

  silence(now: number): number {
    return now - (this.lastSeen ?? this.knownSince);
  }

  /** Whether its newest message repeats the one before, with only the command of `sentAt` to cause it. */
  hasAnsweredAgain(sentAt: number): boolean {
    const { state, stateBefore, lastSent } = this;
    if (!state || !stateBefore || lastSent.at !== sentAt || !lastSent.alone) return false;
    return !hasNews(state, stateBefore);
  }

  /** Makes it speak if it has been silent. On default options nothing else shows that it has died. */
  probe([property, value]: Assignment, gettable: boolean, usualSilence: number, now: number): void {
    const isRetry = this.awaitedSince !== null;
    if (isRetry ? !this.probes.take(now) : this.silence(now) < usualSilence) return;
    if (gettable) this.ask(property, now);
    // Some definitions say that they can be asked, and cannot.
    if (isRetry || !gettable) this.set({ [property]: value }, now);
  }

  recallLowBattery(): void {
    if (!this.hasBattery) this.batteryLow = true;
  }

  /** False for a message that only replays Zigbee2MQTT's cache. */
  hear(state: DeviceState, delivery: Delivery): boolean {
    const at = this.timeOf(state, delivery);
    if (at === null) return false;
    this.stateBefore = this.state;
    this.state = state;
    this.lastSeen = at;
    if (!delivery.retained) this.awaitedSince = null;

    const { battery, battery_low: isLow, battery_state: level, linkquality } = state;
    if (linkquality !== undefined) this.signalPct = Math.round((linkquality / 255) * 100);
    if (battery !== undefined) this.batteryPct = Math.round(battery);
    if ((battery ?? isLow ?? level) !== undefined) {
      const limit = this.batteryLow ? NEW_BATTERY_PCT : LOW_BATTERY_PCT;
      this.batteryLow = isLow === true || level === 'low' || (battery ?? 100) <= limit;
      this.hasBattery = true;
    } else if (!this.hasBattery && at - this.knownSince > LONGEST_SILENCE) {
      // A recalled low battery was that of a device which this one has replaced.
      this.batteryLow = false;
    }
    return true;
  }

  private timeOf(state: DeviceState, delivery: Delivery): number | null {
    const { now, retained, afterBridgeStart, clockShift } = delivery;
    const before = this.state;
    if (state.last_seen !== undefined) {
      if (state.last_seen === before?.last_seen) {
        return isDeepStrictEqual(state, before) || afterBridgeStart ? null : this.lastSeen;
      }
      // A stamp seen moving is fresh, whatever the two computers' clocks say.
      const isFresh = before?.last_seen !== undefined && !retained;
      return isFresh ? now : Math.min(state.last_seen - clockShift, now);
    }
    // Without `last_seen`, a retained message may be from last winter.
    if (retained) return null;
    if (!afterBridgeStart || !before) return now;
    // The cache keeps no link quality.
    const lacksLink = state.linkquality === undefined && before.linkquality !== undefined;
    return lacksLink || isDeepStrictEqual(state, before) ? null : now;
  }

  private send(verb: 'set' | 'get', payload: object, now: number): void {
    this.lastSent = { at: now, alone: now - this.lastSent.at >= ECHO_TIME };
    if (this.awaitedSince === null) {
      this.awaitedSince = now;
      this.probes.reset();
      this.probes.take(now);
    }
    if (!this.hasEndpointTopics) return this.bus.publish(`${this.name}/${verb}`, payload);
    for (const [property, value] of Object.entries(payload)) {
      const cut = property.lastIndexOf('_');
      const topic = `${this.name}/${property.slice(cut + 1)}/${verb}`;
      this.bus.publish(topic, { [property.slice(0, cut)]: value });
    }
  }
}
