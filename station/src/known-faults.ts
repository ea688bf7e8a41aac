import { isDeepStrictEqual } from 'node:util';
import type { RoomSample } from '@roomtide/core/contract';
import { z } from 'zod';
import type { ChannelDevices } from './channel-devices';
import type { Disk } from './disk';
import type { Sensed } from './sensing';

const FAULTS_FILE = 'faults.json';

const faultsSchema = z.object({ lostRooms: z.array(z.string()), lowBatteries: z.array(z.int()) });
type Faults = z.infer<typeof faultsSchema>;

/** Kept on disk: a restart that took silent devices for mended would have them announced again. */
export class KnownFaults {
  private constructor(
    private readonly disk: Disk,
    private faults: Faults,
  ) {}

  static async open(disk: Disk, devices: ChannelDevices): Promise<KnownFaults> {
    const stored = await disk.load(FAULTS_FILE, faultsSchema);
    for (const { number } of devices.channels) {
      if (stored?.lowBatteries.includes(number)) devices.recallLowBattery?.(number);
    }
    return new KnownFaults(disk, stored ?? { lostRooms: [], lowBatteries: [] });
  }

  isLost(roomId: string): boolean {
    return this.faults.lostRooms.includes(roomId);
  }

  note(rooms: RoomSample[], channels: Sensed[]): void {
    const faults = {
      lostRooms: rooms.filter(({ sensorLost }) => sensorLost).map(({ roomId }) => roomId),
      lowBatteries: channels.filter(({ batteryLow }) => batteryLow).map(({ number }) => number),
    };
    if (isDeepStrictEqual(faults, this.faults)) return;
    this.faults = faults;
    void this.disk.save(FAULTS_FILE, faults);
  }
}
