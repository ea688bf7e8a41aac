import type { SystemMode } from '../contract';

/** A sample of a room whose temperature is known. */
export interface Moment {
  at: number;
  /** The time since the one before. Null after a gap, which may have been a power cut. */
  elapsed: number | null;
  systemMode: SystemMode;
  temp: number;
  target: number | null;
  /** The room calls for heat or cold. */
  wanted: boolean;
}
