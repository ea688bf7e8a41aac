import type { DeviceDemand } from '@roomtide/core/contract';
import type { Activity } from './activity';
import type { TempSource } from './actuator';
import type { Modes } from './modes';

/** What a head goes by at one step. */
export interface Circumstances {
  demand: DeviceDemand;
  source: TempSource;
  activity: Activity;
  now: number;
}

/** Makes a valve or thermostat follow the room, and not its own thermometer. */
export interface Head {
  /** Comes first at each step. */
  follow(circumstances: Circumstances, modes: Modes): void;
  /** What has to be added to the target for the room to reach it. */
  offsetFor(target: number, step: number, circumstances: Circumstances): number;
  /** What it compares its setpoint with. */
  felt(now: number): number | null;
  turnedTo?(target: number, now: number): void;
  resend?(): void;
}
