import { clamp } from '@roomtide/core/rounding';
import { HOUR } from '@roomtide/core/time';
import { type Building } from '../house';
import {
  SimulatedDevice,
  isSetpoint,
  type Model,
  type Payload,
  type SavedDevice,
  type Value,
} from './device';

/** A property, and the value that it has when something is so. */
export type Setting = [property: string, value: Value];

export interface DialModel extends Model {
  setpoint: string;
  dial: { min: number; max: number; step: number };
  /** It runs a schedule of its own, and moves its setpoint twice a day. */
  ownSchedule: Setting;
  childLock: Setting;
}

const OWN_SCHEDULE = { fromUtc: 5, untilUtc: 21, day: 21, night: 17 };

/** A device with a setpoint that a person can turn. */
export abstract class DialDevice<Traits extends DialModel = DialModel> extends SimulatedDevice {
  constructor(
    saved: SavedDevice,
    protected readonly traits: Traits,
    building: Building,
  ) {
    super(saved, traits, building);
  }

  get setpoint(): number {
    return Number(this.saved.values[this.setpointProperty]);
  }

  get range(): DialModel['dial'] {
    return this.traits.dial;
  }

  get isLocked(): boolean {
    return this.is(this.traits.childLock);
  }

  turnTo(setpoint: number): void {
    if (this.isLocked || this.saved.faults.powerless) return;
    this.moveSetpoint(clamp(setpoint, this.range.min, this.range.max), 'manual');
    this.work(0);
  }

  override step(seconds: number): void {
    if (this.is(this.traits.ownSchedule)) this.followOwnSchedule();
    super.step(seconds);
  }

  protected get setpointProperty(): string {
    return this.traits.setpoint;
  }

  protected is(setting: Setting | undefined): boolean {
    return setting !== undefined && this.saved.values[setting[0]] === setting[1];
  }

  protected override obey(settings: Payload): void {
    if (Object.keys(settings).some(isSetpoint)) this.noteSource('externally');
    super.obey(settings);
  }

  private followOwnSchedule(): void {
    const { fromUtc, untilUtc, day, night } = OWN_SCHEDULE;
    const hour = (this.now / HOUR) % 24;
    const due = hour >= fromUtc && hour < untilUtc ? day : night;
    const { memory } = this.saved;
    const before = memory.scheduled ?? due;
    memory.scheduled = due;
    if (due !== before) this.moveSetpoint(due, 'schedule');
  }

  private moveSetpoint(setpoint: number, source: string): void {
    this.noteSource(source);
    this.update(this.setpointProperty, setpoint);
  }

  private noteSource(source: string): void {
    if ('setpoint_change_source' in this.saved.values)
      this.update('setpoint_change_source', source);
  }
}
