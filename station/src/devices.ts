import type { DeviceDemand, DeviceReading, FoundDevice } from '@roomtide/core/contract';

export type DeviceEvent =
  /** The list, or `networkOpenUntil`, has changed. */
  | { type: 'network' }
  /** A contact has moved, or an actuator says that it has opened or shut. */
  | { type: 'change'; deviceId: string }
  /** A person turned a dial, and wants this of the room. */
  | { type: 'dial'; deviceId: string; target: number };

/** The sensors and valves of one house. Times are by the clock handed to the station. */
export interface Devices {
  /** The same array until something in it changes. */
  list(): readonly FoundDevice[];
  /** Until the network has listed its devices, `list` holds only those of the settings file. */
  isListComplete(): boolean;
  /** Any id can be read. One that a complete list lacks is offline. */
  read(deviceId: string): DeviceReading;
  /** For devices that are slow to speak after a start: this battery was low before it. */
  recallLowBattery(deviceId: string): void;
  /**
   * Called on every tick, also when nothing has changed. A device that drops out of the demands is
   * shut once and then left alone, as is any that was never in them.
   */
  drive(demands: ReadonlyMap<string, DeviceDemand>): void;
  /** Lets new devices join; 0 seconds closes the network. False if it cannot be reached. */
  openNetwork(seconds: number): boolean;
  /** As the network has confirmed it. Null while it is closed. */
  networkOpenUntil(): number | null;
  /** Takes the device's whole unit off the network. False if the network cannot be reached. */
  remove(deviceId: string): boolean;
  /** Returns the function that stops listening. */
  listen(listener: (event: DeviceEvent) => void): () => void;
}
