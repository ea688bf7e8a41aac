import type { Emitter, SystemMode } from '../contract';
import type { OutsideHours } from '../room-model';

/** All that a room's regulator is told at one step. */
export interface Situation {
  now: number;
  systemMode: SystemMode;
  /** The last reading, however old. Null without a thermometer that can be believed. */
  temp: number | null;
  /** Names the thermometer, since a change to another one is no change of the room. */
  thermometer: string | null;
  /** Null is off. */
  target: number | null;
  /** The changes of target, oldest first. Those that are past are ignored. */
  coming: readonly (readonly [at: number, target: number | null, ...rest: unknown[]])[];
  /** Nothing is learned while it is, or for a while after. */
  windowOpen: boolean;
  /** The share of full flow that the room really got since the last step. Null where unknown. */
  delivered: number | null;
  /** From the house's own sensor. Without it the outlook stands in, and then the last known value. */
  outdoor: number | null;
  /** The hourly forecast, oldest first. It may be empty or have run out. */
  outlook: OutsideHours;
  /** The first guess at the room's lag, where the household has said which it has. */
  emitter: Emitter | null;
  /** Another room called for the boiler at the last step, so one that is nearly due joins that run. */
  othersCalling: boolean;
}
