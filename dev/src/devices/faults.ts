import { z } from 'zod';

export const faultsSchema = z.object({
  /** Out of radio range. It goes on doing what it was last told. */
  offline: z.boolean(),
  /** A flat battery or a blown fuse: a valve stays where it is, and a relay drops out. */
  powerless: z.boolean(),
  batteryLow: z.boolean(),
  /** It still reports, but every command fails. */
  rejecting: z.boolean(),
  /** It acknowledges the next change of setpoint or state, ignores it, and says so a minute later. */
  missesCommand: z.boolean(),
  /** It acknowledges a command at once, and acts on it only minutes later. */
  slow: z.boolean(),
  /** It keeps setpoints in whole degrees, whatever its definition says. */
  rounding: z.boolean(),
  /** It reports a fault of its own, if its model can. */
  alarm: z.boolean(),
  /** Its thermometer shows this instead of the truth. */
  falseTemp: z.number().nullable(),
});
export type Faults = z.infer<typeof faultsSchema>;

export const SOUND: Faults = {
  offline: false,
  powerless: false,
  batteryLow: false,
  rejecting: false,
  missesCommand: false,
  slow: false,
  rounding: false,
  alarm: false,
  falseTemp: null,
};
