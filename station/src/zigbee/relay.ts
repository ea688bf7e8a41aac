import type { DeviceDemand } from '@roomtide/core/contract';
import { MINUTE, SECOND } from '@roomtide/core/time';
import type { Actuator, Doing, TempSource } from './actuator';
import type { Value } from './exposes';
import type { DeviceState } from './payloads';
import type { RelayProfile } from './profile';
import { Setting } from './setting';
import type { Unit } from './unit';

/** How long an ON outlives the station. Two renewals may be lost without a break. */
const ON_TIME = 30 * MINUTE;
const RENEWAL = 9 * MINUTE;
const USUAL_SILENCE = 5 * MINUTE;

/** One output that switches an actuator, a pump or a boiler. */
export class Relay implements Actuator {
  private setting = new Setting(USUAL_SILENCE);
  private shown: Value | null = null;
  /** Where it is put once nothing is asked of it. Null while it is left alone. */
  private rest: Value | null = null;
  private timedAt = -Infinity;

  constructor(
    private readonly profile: RelayProfile,
    private readonly unit: Unit,
    private normallyOpen: boolean,
  ) {}

  drive(demand: DeviceDemand, _source: TempSource, now: number): void {
    const { profile, unit, setting } = this;
    const { property, gettable, timer, on } = profile;
    this.normallyOpen = demand.normallyOpen ?? this.normallyOpen;
    if (!demand.exercise) this.rest = this.position(false);
    // It may be a freezer's plug, so how it was found has to be known first.
    if (this.rest === null && this.shown === null && gettable) {
      if (unit.awaitedSince === null) unit.ask(property, now);
      if (this.shown === null) return;
    }
    this.rest ??= this.shown ?? this.position(false);

    const isWanted = profile.heatOnly ? demand.state === 'heating' : demand.state !== 'idle';
    const value = this.position(demand.exercise === true || isWanted);
    this.put(value, now);
    // A plain ON goes first, since a relay without a timer rejects the timed one.
    const mustExpire = value === on && this.rest !== on && setting.metSince !== null;
    if (timer && mustExpire && now - this.timedAt >= RENEWAL) {
      this.timedAt = now;
      unit.set({ [property]: on, [timer]: ON_TIME / SECOND }, now);
      // Zigbee2MQTT does not echo a timed ON.
      unit.ask(property, now);
    } else if (setting.isSettled(now)) {
      unit.probe([property, value], gettable, USUAL_SILENCE, now);
    }
  }

  release(now: number): void {
    if (this.rest === null) return;
    this.put(this.rest, now);
    if (!this.setting.isSettled(now)) return;
    this.rest = null;
    this.setting = new Setting(USUAL_SILENCE);
  }

  stop(now: number): void {
    this.release(now);
  }

  hear(state: DeviceState, now: number): null {
    const { property, on, off } = this.profile;
    const value = [on, off].find((it) => it === state[property]);
    if (value === undefined) return null;
    this.shown = value;
    this.setting.hear(value === this.setting.wanted, now);
    return null;
  }

  reconnected(blamelessFrom: number): void {
    this.setting.resend(blamelessFrom);
  }

  restarted(): void {
    this.setting.resend();
  }

  doing(now: number): Doing {
    return {
      active: this.shown === null ? null : this.shown === this.position(true),
      likelyActive: null,
      opening: null,
      setpoint: null,
      alarm: false,
      unansweredSince: this.setting.unansweredSince(now),
    };
  }

  private position(open: boolean): Value {
    return open === this.normallyOpen ? this.profile.off : this.profile.on;
  }

  private put(value: Value, now: number): void {
    if (!this.setting.want(value, now)) return;
    const { property, gettable } = this.profile;
    this.timedAt = -Infinity;
    this.unit.set({ [property]: value }, now);
    if (gettable && this.setting.isRepeat) this.unit.ask(property, now);
  }
}
