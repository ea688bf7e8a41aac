import { wiredDeviceId, type DeviceStatus } from '@roomtide/core/contract';
import { houseMemorySchema, type HouseMemory } from '@roomtide/core/house';
import { HOUR } from '@roomtide/core/time';
import { z } from 'zod';
import type { Devices } from './devices';
import type { Disk } from './disk';

export const MEMORY_FILE = 'memory.json';
const memorySchema = houseMemorySchema.extend({ lowBatteries: z.array(z.string()).default([]) });

/** Where release 1.0 kept its share of this. */
const FAULTS_FILE = 'faults.json';
const faultsSchema = z
  .object({ lostRooms: z.array(z.string()), lowBatteries: z.array(z.int()) })
  .transform(({ lostRooms, lowBatteries }) =>
    memorySchema.parse({
      rooms: Object.fromEntries(lostRooms.map((roomId) => [roomId, { sensorLost: true }])),
      lowBatteries: lowBatteries.map(wiredDeviceId),
    }),
  );

/**
 * What the rooms have learned, the boiler's rest, and faults: a restart that took silent devices
 * for mended would have them announced again.
 */
export class Memory {
  private savedFacts = '';

  private constructor(
    private readonly disk: Disk,
    readonly house: HouseMemory,
    private readonly lowBatteries: Set<string>,
  ) {}

  static async open(disk: Disk): Promise<Memory> {
    const { lowBatteries, ...house } =
      (await disk.load(MEMORY_FILE, memorySchema)) ??
      (await disk.load(FAULTS_FILE, faultsSchema)) ??
      memorySchema.parse({});
    return new Memory(disk, house, new Set(lowBatteries));
  }

  recallBatteries(devices: Devices): void {
    for (const { id, wired } of devices.list()) {
      const wasLow = [id, wired && wiredDeviceId(wired.channel)].some(
        (it) => it && this.lowBatteries.has(it),
      );
      if (wasLow) devices.recallLowBattery(id);
    }
  }

  noteBatteries(statuses: DeviceStatus[]): void {
    this.lowBatteries.clear();
    for (const { id, batteryLow } of statuses) if (batteryLow) this.lowBatteries.add(id);
  }

  /** Learning moves at every step and is written hourly, to spare the card. The rest goes at once. */
  saveIfDue(now: number): void {
    const { rooms, firing } = this.house;
    const facts = JSON.stringify([
      Math.floor(now / HOUR),
      firing,
      [...this.lowBatteries],
      Object.values(rooms).map(({ sensorLost, humid, window: { episode, tap } }) => [
        sensorLost,
        humid,
        episode?.until,
        episode?.endAt,
        tap,
      ]),
    ]);
    if (facts !== this.savedFacts) this.save();
    this.savedFacts = facts;
  }

  save(): void {
    void this.disk.save(MEMORY_FILE, { ...this.house, lowBatteries: [...this.lowBatteries] });
  }
}
