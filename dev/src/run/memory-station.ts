import type { FoundDevice, Plan, Report } from '@roomtide/core/contract';
import { HouseControl, type HouseMemory } from '@roomtide/core/house';
import type { Devices } from '@roomtide/station';

/** The station's part in heating a house, without its disk and its link. */
export class MemoryStation {
  /** What the driver took for turns of a dial. They make no hold here. */
  readonly turns: { deviceId: string; target: number }[] = [];
  private readonly control: HouseControl;
  private found: readonly FoundDevice[];
  private hasChanged = false;
  private seq = 0;

  constructor(
    private readonly devices: Pick<Devices, 'list' | 'read' | 'drive' | 'listen'>,
    private plan: Plan,
    memory?: HouseMemory,
  ) {
    this.found = devices.list();
    this.control = new HouseControl(plan, this.found, memory);
    devices.listen((event) => {
      if (event.type === 'dial') this.turns.push(event);
      this.hasChanged = true;
    });
  }

  /** All that it has learned. */
  get memory(): HouseMemory {
    return this.control.memory;
  }

  tick(plan: Plan, now: number): Report {
    const { control, devices } = this;
    const found = devices.list();
    if (plan !== this.plan || found !== this.found) control.follow(plan, found);
    [this.plan, this.found] = [plan, found];
    do {
      this.hasChanged = false;
      devices.drive(control.step(now, this.read));
    } while (this.hasChanged);
    return { ...control.report(), seq: ++this.seq, channels: [] };
  }

  private readonly read: Devices['read'] = (id) => this.devices.read(id);
}
