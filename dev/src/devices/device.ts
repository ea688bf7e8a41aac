import { HOUR, MINUTE } from '@roomtide/core/time';
import { randomAt, type Building } from '../house';
import { SOUND, type Faults } from './faults';
import type { Fitted } from './fittings';

export type Value = string | number | boolean;
export type Payload = Record<string, Value>;

export interface Model {
  /** Names its definition in zigbee-herdsman-converters. */
  model: string;
  /** Its settings as it comes out of the box. */
  factory: Payload;
  /** Its radio is off between its own reports. */
  sleeps?: boolean;
  /** Its converters publish nothing of their own, and it answers every command instead. */
  answersItself?: boolean;
}

/** A measured property, and what was last said of it. */
export interface Gauge {
  property: string;
  value: number;
  reported: number;
  dueAt: number;
}

/** Plain JSON, so that a device can be saved and resumed. */
export interface SavedDevice extends Fitted {
  /** `seeking`: its pairing button has been pressed, and it waits for an open network. */
  network: 'joined' | 'interview' | 'seeking' | 'none';
  faults: Faults;
  values: Payload;
  gauges: Record<string, Gauge>;
  /** What its firmware remembers between steps. */
  memory: Record<string, number>;
  /** What Zigbee2MQTT believes of it. */
  cache: Payload;
}

const SLOW_BY = 4 * MINUTE;
const LOW_BATTERY = 6;

export const isSetpoint = (property: string): boolean => property.endsWith('_setpoint');

export function newDevice(fitted: Fitted, network: SavedDevice['network'] = 'joined'): SavedDevice {
  return {
    ...fitted,
    network,
    faults: { ...SOUND },
    values: {},
    gauges: {},
    memory: {},
    cache: {},
  };
}

/** What all firmware shares: settings, reports on a change, and the ways to break. */
export abstract class SimulatedDevice {
  /** Set by the bridge. */
  transmit: (property: string, value: Value) => void = () => {};
  /** How often a command has changed a setpoint. */
  setpointChanges = 0;
  protected readonly seed: number;
  private readonly batteryGauge: Gauge | undefined;
  private later: { at: number; act(): void }[] = [];

  constructor(
    readonly saved: SavedDevice,
    readonly model: Model,
    protected readonly building: Building,
  ) {
    saved.values = { ...model.factory, ...saved.values };
    this.seed = parseInt(saved.address.slice(-7), 16);
    if ('battery' in model.factory) this.batteryGauge = this.gauge('battery');
  }

  get isReachable(): boolean {
    const { offline, powerless } = this.saved.faults;
    return !offline && !powerless;
  }

  get linkQuality(): number {
    const fading = randomAt(this.seed, Math.floor(this.now / (10 * MINUTE)));
    return Math.round(130 + 100 * randomAt(this.seed, -1) + 20 * fading);
  }

  step(seconds: number): void {
    while (this.later[0] && this.later[0].at <= this.now) this.later.shift()?.act();
    this.work(seconds);
    const { batteryGauge, saved } = this;
    if (!batteryGauge) return;
    const { batteryLow } = saved.faults;
    const level = batteryLow ? LOW_BATTERY : Math.round(55 + 45 * randomAt(this.seed, -2));
    // Out of step with the thermometer, so that the bridge repeats old temperatures as it really does.
    this.measure(batteryGauge, level, 10, 97 * MINUTE);
    if ('battery_low' in saved.values) this.update('battery_low', batteryLow);
  }

  read(property: string): Value | undefined {
    return this.saved.gauges[property]?.value ?? this.saved.values[property];
  }

  /** A command that has reached it, and that its definition accepts. */
  command(settings: Payload): void {
    const { faults } = this.saved;
    const missed = Object.keys(settings).filter(
      (key) =>
        faults.missesCommand &&
        (isSetpoint(key) || key.startsWith('state')) &&
        settings[key] !== this.read(key),
    );
    if (missed.length > 0) {
      faults.missesCommand = false;
      this.after(MINUTE, () => missed.forEach((property) => this.report(property)));
    } else if (faults.slow) this.after(SLOW_BY, () => this.obey(settings));
    else this.obey(settings);
  }

  /** Sends the true value of a property that it has. */
  report(property: string): void {
    const value = this.read(property);
    if (value !== undefined) this.send(property, value);
  }

  /** Every true value. */
  get state(): Payload {
    const { values, gauges } = this.saved;
    const measured = Object.values(gauges).map(({ property, value }) => [property, value]);
    return { ...values, ...Object.fromEntries(measured) };
  }

  forgetSettings(): void {
    this.saved.values = { ...this.model.factory };
    this.saved.memory = {};
  }

  protected get now(): number {
    return this.building.state.at;
  }

  /** Senses and acts. It is also called, with 0 seconds, as soon as a setting has changed. */
  protected abstract work(seconds: number): void;

  protected obey(settings: Payload): void {
    for (const [property, sent] of Object.entries(settings)) {
      const rounds = this.saved.faults.rounding && isSetpoint(property);
      const value = rounds ? Math.round(Number(sent)) : sent;
      const changed = value !== this.read(property);
      if (changed && isSetpoint(property)) this.setpointChanges++;
      this.saved.values[property] = value;
      const isReported = changed && (isSetpoint(property) || property.startsWith('state'));
      if (isReported || value !== sent || this.model.answersItself) this.send(property, value);
    }
    this.work(0);
  }

  protected gauge(property: string): Gauge {
    return (this.saved.gauges[property] ??= { property, value: 0, reported: 0, dueAt: 0 });
  }

  /** Reports a value that has moved by `step`, or that has gone unreported for too long. */
  protected measure(gauge: Gauge, value: number, step: number, atLeastEvery = HOUR): void {
    gauge.value = value;
    if (this.now < gauge.dueAt && Math.abs(value - gauge.reported) < step - 1e-6) return;
    gauge.reported = value;
    gauge.dueAt = this.now + atLeastEvery;
    this.send(gauge.property, value);
  }

  /** Like `measure`, but a lying thermometer reports every new lie. */
  protected measureTemp(gauge: Gauge, truth: number, step: number): void {
    const { falseTemp } = this.saved.faults;
    this.measure(gauge, falseTemp ?? truth, falseTemp === null ? step : 0.01);
  }

  /** Reports any change. */
  protected update(property: string, value: Value): void {
    const { values } = this.saved;
    if (values[property] === value) return;
    values[property] = value;
    this.send(property, value);
  }

  private send(property: string, value: Value): void {
    if (this.isReachable && this.saved.network === 'joined') this.transmit(property, value);
  }

  private after(delay: number, act: () => void): void {
    this.later = [...this.later, { at: this.now + delay, act }].sort((a, b) => a.at - b.at);
  }
}
