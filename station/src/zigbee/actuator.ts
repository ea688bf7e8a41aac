import type { DeviceDemand, DeviceReading } from '@roomtide/core/contract';
import type { DeviceState } from './payloads';

/** Where the room's temperature comes from, as one valve sees it. */
export type TempSource = 'room' | 'itself' | 'none';

export type Doing = Pick<
  DeviceReading,
  'active' | 'likelyActive' | 'opening' | 'setpoint' | 'alarm' | 'unansweredSince'
>;

/** The part of a device that is told what to do. */
export interface Actuator {
  drive(demand: DeviceDemand, source: TempSource, now: number): void;
  /** Called in place of `drive` while nothing is asked of it. */
  release(now: number): void;
  /** Leaves it safe without a station. */
  stop(now: number): void;
  /** Returns the target that a person has turned it to, if any. */
  hear(state: DeviceState, now: number): number | null;
  /** The bridge is back. What it was handed from that time on may never have been sent. */
  reconnected(blamelessFrom: number): void;
  /** The device is back, and may have lost its state. */
  restarted(now: number): void;
  doing(now: number): Doing;
}
