import { planSchema, type DeviceStatus, type Plan } from '@roomtide/core/contract';
import { HouseControl } from '@roomtide/core/house';
import { MINUTE, SECOND } from '@roomtide/core/time';
import type { Devices } from './devices';
import { DialTurns } from './dial-turns';
import type { Disk } from './disk';
import { Memory } from './memory';
import type { NetworkKeeper } from './network-keeper';
import type { ReportLog } from './report-log';
import { startingPlan } from './starting-plan';
import type { StationTime } from './station-time';

const PLAN_FILE = 'plan.json';
const REPORT_INTERVAL = MINUTE;
/** How soon someone who is sorting devices sees the one in their hand answer. */
const SORTING_INTERVAL = 3 * SECOND;

interface Parts {
  devices: Devices;
  network: NetworkKeeper;
  disk: Disk;
  reports: ReportLog;
  time: StationTime;
  onClockJump(): void;
}

/** All that the station does without a server: it runs the house by its plan, and writes reports. */
export class Controller {
  /** The version that a restart would find. */
  savedVersion: number;
  private readonly house: HouseControl;
  private reported = { at: -Infinity, unplaced: '' };

  private constructor(
    private readonly parts: Parts,
    private readonly turns: DialTurns,
    private readonly memory: Memory,
    private plan: Plan,
  ) {
    this.savedVersion = plan.version;
    this.house = new HouseControl(plan, parts.devices.list(), memory.house);
  }

  static async open(parts: Parts): Promise<Controller> {
    const plan = await parts.disk.load(PLAN_FILE, planSchema);
    const turns = await DialTurns.open(parts.disk);
    const memory = await Memory.open(parts.disk);
    memory.recallBatteries(parts.devices);
    return new Controller(parts, turns, memory, plan ?? startingPlan(parts.devices.list()));
  }

  /** Moves the valves before it returns; resolves once a report that was due is written. */
  tick(mustReport = false): Promise<void> {
    const { devices, network, time } = this.parts;
    const { now, jumped } = time.tick();
    if (jumped) {
      this.reported.at = -Infinity;
      this.parts.onClockJump();
    }
    devices.drive(this.house.step(now, network.read, this.turns.standing));
    network.follow(this.plan, now);
    const written = mustReport || this.isReportDue(now) ? this.report() : Promise.resolve();
    this.memory.saveIfDue(now);
    return written;
  }

  /** Follows the plan from the next tick on, even if it could not be saved. Tells whether it was. */
  async adopt(plan: Plan): Promise<boolean> {
    const saved = await this.parts.disk.save(PLAN_FILE, plan);
    if (saved) this.savedVersion = plan.version;
    const changeover = plan.systemMode !== this.plan.systemMode;
    // The seconds run so far belong to the old season.
    if (changeover) void this.tick(true);
    this.turns.giveWayTo(plan, changeover);
    this.plan = plan;
    this.house.follow(plan, this.parts.devices.list());
    return saved;
  }

  devicesChanged(): void {
    this.memory.recallBatteries(this.parts.devices);
    this.house.follow(this.plan, this.parts.devices.list());
  }

  statuses(): DeviceStatus[] {
    return this.parts.network.statuses(this.plan);
  }

  turnDial(deviceId: string, value: number): void {
    const room = this.house.roomOf(deviceId);
    if (room)
      this.turns.add(room, this.plan.systemMode, value, this.parts.time.now(), this.nextSeq);
  }

  repeatTurnsAfter(heardSeq: number): void {
    this.turns.repeatUnheard(heardSeq, this.parts.time.now(), this.nextSeq);
  }

  /** A corrected clock is not time that has passed. */
  clockMoved(by: number): void {
    this.reported.at += by;
    this.house.clockMoved(by);
    this.turns.clockMoved(by);
  }

  stop(): void {
    this.memory.save();
  }

  private get nextSeq(): number {
    return this.parts.reports.lastSeq + 1;
  }

  private isReportDue(now: number): boolean {
    const waited = now - this.reported.at;
    return (
      waited >= REPORT_INTERVAL ||
      this.house.hasNews ||
      this.turns.standing.some(({ seq }) => seq === this.nextSeq) ||
      (waited >= SORTING_INTERVAL && this.unplaced(this.statuses()) !== this.reported.unplaced)
    );
  }

  /** What a person can change of the devices that have no place yet, for comparing. */
  private unplaced(statuses: DeviceStatus[]): string {
    return statuses
      .filter(({ id }) => !this.house.isPlaced(id))
      .map(({ temp, contactOpen, setpoint, active }) => [temp, contactOpen, setpoint, active])
      .join();
  }

  private report(): Promise<void> {
    const { rooms, ...report } = this.house.report();
    const statuses = this.statuses();
    this.reported = { at: report.at, unplaced: this.unplaced(statuses) };
    if (this.parts.devices.isListComplete()) this.memory.noteBatteries(statuses);
    // The server knows none of the starting plan's rooms.
    const known = this.plan.version === 0 ? [] : rooms;
    return this.parts.reports.append({
      ...report,
      rooms: known.map((sample) => this.turns.addTo(sample, this.nextSeq)),
      channels: [],
    });
  }
}
