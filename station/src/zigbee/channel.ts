import { LIMITS } from '@roomtide/core/contract';
import { HOUR } from '@roomtide/core/time';
import type { ChannelReading, Demand, ChannelEvent } from '../channel-devices';
import type { ChannelSettings } from '../settings';
import { shiftInstant } from '../station-time';
import { Output, type OutputValue } from './output';
import { setpointSchema, switchSchema, type DeviceState } from './payloads';

/** Thermometers speak about hourly even in a room that does not change. */
const THERMOMETER_SILENCE = 2.5 * HOUR;
/** What Zigbee2MQTT allows a battery device; used where its availability feature is off. */
const DEVICE_SILENCE = 25 * HOUR;
const LOW_BATTERY_PCT = 15;
/** A weak battery recovers a little in a warm room, and must not be announced at every dip. */
const NEW_BATTERY_PCT = 40;

/** What the station knows of one Zigbee device, and what it has to tell it. */
export class ZigbeeChannel {
  private readonly output = new Output();
  private readonly last: Omit<ChannelReading, 'online'> = {
    batteryLow: false,
    signalPct: 0,
    lastSeen: null,
    temp: null,
    measuredAt: null,
    humidity: null,
    contactOpen: null,
  };
  private available: boolean | null = null;
  /** The newest `last_seen`, which is by Zigbee2MQTT's clock. */
  private stamp: number | null = null;
  private parked = false;
  private hasBattery = false;

  constructor(
    readonly settings: ChannelSettings,
    private startedAt: number,
  ) {}

  read(now: number): ChannelReading {
    const { last, available, startedAt } = this;
    const measuring = now - (last.measuredAt ?? startedAt) < THERMOMETER_SILENCE;
    const reachable = available ?? now - (last.lastSeen ?? startedAt) < DEVICE_SILENCE;
    const online = reachable && (measuring || this.settings.kind !== 'sensor');
    if (!measuring) return { ...last, online, temp: null, humidity: null };
    return { ...last, online, asleep: this.measuresRoom && last.temp === null };
  }

  /** The payload for the device's `set` topic, if one is due. */
  drive(demand: Demand, now: number): Record<string, OutputValue> | null {
    const { settings } = this;
    if (!('property' in settings)) return null;
    let value: OutputValue;
    if (settings.kind === 'relay') {
      value = (demand.state === 'idle') === settings.normallyOpen ? 'ON' : 'OFF';
    } else {
      // A radiator cannot cool: it would sweat.
      this.parked = settings.kind === 'valve' && demand.systemMode === 'cooling';
      // The lowest value turns a heating setpoint off, and a cooling setpoint full on.
      const off = settings.property.includes('cooling') ? LIMITS.maxTarget : LIMITS.minTarget;
      const target = (this.parked ? null : demand.target) ?? off;
      value = Math.round(target / settings.step) * settings.step;
    }
    return this.output.set(value, now) ? { [settings.property]: value } : null;
  }

  recallLowBattery(): void {
    if (!this.hasBattery) this.last.batteryLow = true;
  }

  resend(): void {
    this.output.resend();
  }

  clockMoved(by: number): void {
    this.startedAt += by;
    this.last.lastSeen = shiftInstant(this.last.lastSeen, by);
    this.last.measuredAt = shiftInstant(this.last.measuredAt, by);
  }

  hearAvailability(available: boolean): void {
    if (available && this.available === false) this.resend();
    this.available = available;
  }

  hearState(state: DeviceState, retained: boolean, now: number): ChannelEvent[] {
    // Without `last_seen`, a retained message may be from last winter.
    if (retained && state.last_seen === undefined) return [];
    const { settings, last } = this;
    const channel = settings.number;
    const events: ChannelEvent[] = [];

    const seenAt = this.timeOf(state, retained, now);
    if (seenAt !== null) this.measure(state, seenAt);
    if (state.contact !== undefined && !state.contact !== last.contactOpen) {
      last.contactOpen = !state.contact;
      events.push({ type: 'contact', channel });
    }
    if ('property' in settings && !retained) {
      const schema = settings.kind === 'relay' ? switchSchema : setpointSchema;
      const { data: value } = schema.safeParse(state[settings.property]);
      const byPerson = value !== undefined && this.output.hear(value, now);
      if (byPerson && typeof value === 'number' && !this.parked) {
        events.push({ type: 'dial', channel, target: value });
      }
    }
    return events;
  }

  /** When the device spoke, or null for a repeat of Zigbee2MQTT's cache, as at each of its starts. */
  private timeOf({ last_seen: stamp }: DeviceState, retained: boolean, now: number): number | null {
    if (stamp === undefined) return now;
    if (stamp === this.stamp) return null;
    // A stamp seen moving is fresh, whatever the two computers' clocks say.
    const fresh = this.stamp !== null && !retained;
    this.stamp = stamp;
    return fresh ? now : Math.min(stamp, now);
  }

  /** On a relay or a contact, `temperature` is that of its own chip. */
  private get measuresRoom(): boolean {
    return this.settings.kind !== 'relay' && this.settings.kind !== 'contact';
  }

  private measure(state: DeviceState, at: number): void {
    const { last, measuresRoom } = this;
    const { battery, battery_low: batteryLow, linkquality } = state;
    const temp = state.local_temperature ?? state.temperature;

    last.lastSeen = at;
    if (linkquality !== undefined) last.signalPct = Math.round((linkquality / 255) * 100);
    if (battery !== undefined || batteryLow !== undefined) {
      const limit = last.batteryLow ? NEW_BATTERY_PCT : LOW_BATTERY_PCT;
      last.batteryLow = batteryLow === true || (battery ?? 100) <= limit;
      this.hasBattery = true;
    } else if (!this.hasBattery && at - this.startedAt > DEVICE_SILENCE) {
      // A recalled low battery was that of a device which this one has replaced.
      last.batteryLow = false;
    }
    if (measuresRoom) last.humidity = state.humidity ?? last.humidity;
    if (measuresRoom && temp !== undefined) {
      last.temp = temp;
      last.measuredAt = at;
    }
  }
}
