import type { ActiveState, SystemMode, WiredChannel } from '@roomtide/core/contract';

/** What a channel last said. Times are by the clock handed to the station; null is "has none". */
export interface ChannelReading {
  online: boolean;
  batteryLow: boolean;
  /** 0–100. */
  signalPct: number;
  lastSeen: number | null;
  temp: number | null;
  measuredAt: number | null;
  humidity: number | null;
  contactOpen: boolean | null;
  /** A thermometer that has said nothing since the station started, and is not overdue yet. */
  asleep?: boolean;
}

export interface Demand {
  /** A valve or relay is open unless this is `idle`. */
  state: ActiveState;
  /** For a dial to show. Null is off. */
  target: number | null;
  systemMode: SystemMode;
}

export type ChannelEvent =
  | { type: 'contact'; channel: number }
  /** A person turned a dial. Never sent for a device's echo of a demand. */
  | { type: 'dial'; channel: number; target: number };

/** The sensors and valves of one house. */
export interface ChannelDevices {
  readonly channels: readonly WiredChannel[];
  read(channel: number): ChannelReading;
  /** For devices that are slow to speak after a start: this battery was low before it. */
  recallLowBattery?(channel: number): void;
  /** Called for every channel on every tick, also when nothing has changed. */
  drive(channel: number, demand: Demand): void;
  /** Returns the function that stops listening. */
  listen(listener: (event: ChannelEvent) => void): () => void;
}
