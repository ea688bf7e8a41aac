import type { DeviceReading } from '@roomtide/core/contract';
import type { DeviceEvent } from '../devices';
import type { Actuator } from './actuator';
import { Climate } from './climate';
import type { Profile } from './profile';
import { Relay } from './relay';
import { RoomInput } from './room-input';
import { Thermometer } from './thermometer';
import { ThermostatHead } from './thermostat-head';
import { PATIENCE, type Unit } from './unit';
import { ValveHead } from './valve-head';

/** One sensor, contact, relay, valve or thermostat of a unit. */
export class Device {
  readonly actuator: Actuator | null = null;
  private readonly thermometer: Thermometer;
  private contactOpen: boolean | null = null;
  private active: boolean | null = null;

  constructor(
    public profile: Profile,
    readonly unit: Unit,
    now: number,
  ) {
    const { kind, relay, climate, wired } = profile;
    this.thermometer = new Thermometer(profile, unit);
    if (relay) this.actuator = new Relay(relay, unit, wired?.normallyOpen ?? false);
    if (climate) {
      const input = climate.roomInput ? new RoomInput(climate.roomInput, unit) : null;
      const head =
        kind === 'valve'
          ? new ValveHead(this.thermometer, input)
          : new ThermostatHead(this.thermometer);
      this.actuator = new Climate(climate, unit, head);
    }
    this.hear(now);
  }

  /** Takes in its unit's newest state. */
  hear(now: number): DeviceEvent[] {
    const { state, lastSeen } = this.unit;
    if (!state) return [];
    const { id: deviceId, contact } = this.profile;
    this.thermometer.hear(state, lastSeen ?? now);
    const target = this.actuator?.hear(state, now) ?? null;

    const closed = contact && state[contact];
    const contactOpen = typeof closed === 'boolean' ? !closed : this.contactOpen;
    const doing = this.actuator?.doing(now);
    const active = doing?.active ?? doing?.likelyActive ?? null;
    const changed = contactOpen !== this.contactOpen || active !== this.active;
    this.contactOpen = contactOpen;
    this.active = active;
    if (target !== null) return [{ type: 'dial', deviceId, target }];
    return changed ? [{ type: 'change', deviceId }] : [];
  }

  read(now: number, reachable: boolean): DeviceReading {
    const { profile, unit, thermometer } = this;
    const doing = this.actuator?.doing(now);
    const believed = reachable && unit.isResponsive(now) ? doing : undefined;
    const since = doing ? Math.min(doing.unansweredSince ?? now, unit.awaitedSince ?? now) : now;
    const isMute = profile.kind === 'sensor' && thermometer.isOverdue(now);
    return {
      id: profile.id,
      online: reachable && unit.isOnline(now) && !isMute,
      batteryPct: unit.batteryPct,
      batteryLow: unit.batteryLow,
      signalPct: unit.signalPct,
      lastSeen: unit.lastSeen,
      temp: thermometer.temp(now),
      measuredAt: thermometer.measuredAt,
      heldFor: thermometer.heldFor,
      humidity: thermometer.humidity(now),
      asleep: thermometer.isAsleep(now),
      contactOpen: this.contactOpen,
      setpoint: doing?.setpoint ?? null,
      active: believed?.active ?? null,
      likelyActive: believed?.likelyActive ?? null,
      opening: believed?.opening ?? null,
      unansweredSince: now - since >= PATIENCE ? since : null,
      alarm: doing?.alarm ?? false,
    };
  }
}
