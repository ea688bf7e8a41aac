import { planSchema, type Plan, type RoomPlan, type RoomSample } from '@roomtide/core/contract';
import { MINUTE, SECOND } from '@roomtide/core/time';
import type { ChannelDevices } from './channel-devices';
import { DialTurns } from './dial-turns';
import type { Disk } from './disk';
import { KnownFaults } from './known-faults';
import { startingPlan } from './program';
import { AT_REST, regulate, type Regulation } from './regulator';
import type { ReportLog } from './report-log';
import { climateOf, senseChannels, statusOf, type Sensed } from './sensing';
import type { StationTime } from './station-time';

const PLAN_FILE = 'plan.json';
const REPORT_INTERVAL = MINUTE;

interface Parts {
  devices: ChannelDevices;
  disk: Disk;
  reports: ReportLog;
  time: StationTime;
  onClockJump(): void;
}

/** All that the station does without a server: it follows its plan, regulates and writes reports. */
export class Controller {
  /** The version that a restart would find. */
  savedVersion: number;
  private regulations = new Map<string, Regulation>();
  private reported: { at: number; rooms: RoomSample[] } | null = null;

  private constructor(
    private readonly parts: Parts,
    private readonly turns: DialTurns,
    private readonly faults: KnownFaults,
    private plan: Plan,
  ) {
    this.savedVersion = plan.version;
  }

  static async open(parts: Parts): Promise<Controller> {
    const plan = await parts.disk.load(PLAN_FILE, planSchema);
    const turns = await DialTurns.open(parts.disk);
    const faults = await KnownFaults.open(parts.disk, parts.devices);
    return new Controller(parts, turns, faults, plan ?? startingPlan(parts.devices.channels));
  }

  /** Moves the valves before it returns; resolves once a report that was due is written. */
  tick(mustReport = false): Promise<void> {
    const { devices, reports, time } = this.parts;
    const { now, jumped } = time.tick();
    if (jumped) {
      this.reported = null;
      this.parts.onClockJump();
    }

    const { systemMode } = this.plan;
    const channels = senseChannels(devices, time.offset);
    const rooms = this.plan.rooms.map((room) => this.regulateRoom(room, channels, now));
    for (const { number } of channels) {
      const room = rooms[this.plan.rooms.findIndex((plan) => plan.channels.includes(number))];
      const { state, target } = room ?? AT_REST;
      devices.drive(number, { state: state ?? 'idle', target, systemMode });
    }
    this.faults.note(rooms, channels);

    const due = !this.reported || now - this.reported.at >= REPORT_INTERVAL;
    if (!mustReport && !due && !rooms.some((room) => this.isNews(room))) return Promise.resolve();
    this.reported = { at: now, rooms };
    return reports.append({
      at: now,
      systemMode,
      // The server knows none of the starting plan's rooms.
      rooms: this.plan.version === 0 ? [] : rooms,
      channels: channels.map(statusOf),
    });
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
    return saved;
  }

  turnDial(channel: number, value: number): void {
    const room = this.plan.rooms.find(({ channels }) => channels.includes(channel));
    if (room) this.turns.add(room, value, this.parts.time.now(), this.nextSeq);
  }

  repeatTurnsAfter(heardSeq: number): void {
    this.turns.repeatUnheard(heardSeq, this.parts.time.now(), this.nextSeq);
  }

  /** A corrected clock is not time that has passed. */
  clockMoved(by: number): void {
    if (this.reported) this.reported.at += by;
  }

  private get nextSeq(): number {
    return this.parts.reports.lastSeq + 1;
  }

  private regulateRoom(room: RoomPlan, channels: Sensed[], now: number): RoomSample {
    const { roomId } = room;
    const ofRoom = channels.filter(({ number }) => room.channels.includes(number));
    const climate = climateOf(ofRoom, this.faults.isLost(roomId));
    const { target, reason } = this.turns.targetOf(room, now);
    const before = this.regulations.get(roomId) ?? AT_REST;
    const after = regulate(before, now, climate.temp, target, this.plan.systemMode);
    this.regulations.set(roomId, after);

    // Every move of a valve is reported, so it has stood as it was since the last report.
    const activeFrom = before.state === 'idle' ? now : (this.reported?.at ?? now);
    const activeSeconds = Math.round(now / SECOND) - Math.round(activeFrom / SECOND);
    const dial = this.turns.toReport(roomId, this.nextSeq);
    return {
      roomId,
      ...climate,
      target,
      reason,
      state: after.state,
      activeSeconds,
      estimated: true,
      dial,
    };
  }

  private isNews({ roomId, state, contactOpen, dial }: RoomSample): boolean {
    const last = this.reported?.rooms.find((room) => room.roomId === roomId);
    return dial !== undefined || state !== last?.state || contactOpen !== last.contactOpen;
  }
}
