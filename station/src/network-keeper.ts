import {
  MAX_FOUND_DEVICES,
  type DeviceReading,
  type DeviceStatus,
  type NetworkMessage,
  type Plan,
} from '@roomtide/core/contract';
import { SECOND } from '@roomtide/core/time';
import type { Devices } from './devices';
import { shiftInstant, type StationTime } from './station-time';

/** The devices as the server sees them, by the corrected clock, and what a plan asks of their network. */
export class NetworkKeeper {
  private askedUntil = 0;

  constructor(
    private readonly devices: Devices,
    private readonly time: StationTime,
  ) {}

  readonly read = (deviceId: string): DeviceReading => {
    const reading = this.devices.read(deviceId);
    const { offset } = this.time;
    if (offset === 0) return reading;
    return {
      ...reading,
      lastSeen: shiftInstant(reading.lastSeen, offset),
      measuredAt: shiftInstant(reading.measuredAt, offset),
      unansweredSince: shiftInstant(reading.unansweredSince, offset),
    };
  };

  /** Nothing until the network has listed its devices, since a short list would mean that some left. */
  describe(): NetworkMessage | undefined {
    const { devices, time } = this;
    if (!devices.isListComplete()) return undefined;
    const pairingUntil = shiftInstant(devices.networkOpenUntil(), time.offset);
    return { type: 'devices', devices: [...devices.list()], pairingUntil };
  }

  /** Of every usable device, and of each one in the layout that the network does not list. */
  statuses({ layout = [] }: Plan): DeviceStatus[] {
    const usable = this.devices.list().filter(({ kind }) => kind !== 'unusable');
    const ids = new Set([...layout, ...usable].map(({ id }) => id));
    return [...ids].slice(0, MAX_FOUND_DEVICES).map((id) => {
      const { asleep, heldFor, likelyActive, ...status } = this.read(id);
      return status;
    });
  }

  follow({ pairingUntil, removeDevices = [] }: Plan, now: number): void {
    const { devices, askedUntil } = this;
    const until = pairingUntil ?? 0;
    const isDue = until !== askedUntil && Math.max(until, askedUntil) > now;
    if (isDue && devices.openNetwork(Math.max(0, until - now) / SECOND)) this.askedUntil = until;
    for (const deviceId of removeDevices) devices.remove(deviceId);
  }
}
