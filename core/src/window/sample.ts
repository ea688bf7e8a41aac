import type { RoomSample, SystemMode, WindowSensitivity } from '../contract';

/** What the rules read of one room in a station's report, made at `at`. */
export type WatchSample = { at: number } & Pick<
  RoomSample,
  | 'temp'
  | 'measuredAt'
  | 'heldFor'
  | 'thermometer'
  | 'offset'
  | 'expectedRate'
  | 'humidity'
  | 'contactOpen'
  | 'target'
  | 'reason'
  | 'pause'
>;

export interface WindowContext {
  systemMode: SystemMode;
  sensitivity: WindowSensitivity;
  /** Whether "Window may be open" pauses the room by itself. */
  autoPause: boolean;
  outdoor: number | null;
}

/** Temperatures are compared as integers, because 16.4 − 14.9 is under 1.5 in floating point. */
export function toHundredths(degrees: number): number {
  // Adding 0 turns −0 into the 0 that JSON would give back.
  return Math.round(degrees * 100) + 0;
}

/** The way that outside air moves a room's temperature in this season. */
export function seasonDirection(systemMode: SystemMode): -1 | 1 {
  return systemMode === 'heating' ? -1 : 1;
}
