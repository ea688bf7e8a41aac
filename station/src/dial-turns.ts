import {
  LIMITS,
  type Plan,
  type RoomPlan,
  type RoomSample,
  type SystemMode,
} from '@roomtide/core/contract';
import { turnEnd } from '@roomtide/core/house';
import { clampTarget, roundTarget } from '@roomtide/core/schedule';
import { z } from 'zod';
import type { Disk } from './disk';

const FILE = 'dials.json';

const turnSchema = z.object({
  roomId: z.string(),
  target: z.number(),
  /** When it was made, which release 1.0 did not keep. */
  at: z.number().optional(),
  until: z.number(),
  /** The report that tells the server. */
  seq: z.int(),
});
type StoredTurn = z.infer<typeof turnSchema>;

/** Turns of wall dials, which stand over the plan until they end or it takes them into account. */
export class DialTurns {
  private constructor(
    private readonly disk: Disk,
    private turns: StoredTurn[],
  ) {}

  static async open(disk: Disk): Promise<DialTurns> {
    return new DialTurns(disk, (await disk.load(FILE, z.array(turnSchema))) ?? []);
  }

  get standing(): readonly StoredTurn[] {
    return this.turns;
  }

  /** The sample as the report with this number has to carry it. */
  addTo(sample: RoomSample, seq: number): RoomSample {
    const turn = this.turns.find((it) => it.roomId === sample.roomId && it.seq === seq);
    return turn ? { ...sample, dial: turn.target, dialAt: turn.at } : sample;
  }

  add(room: RoomPlan, systemMode: SystemMode, value: number, at: number, seq: number): void {
    const target = clampTarget(roundTarget(value), LIMITS);
    const until = turnEnd(room, systemMode, target, at);
    const others = this.turns.filter(({ roomId }) => roomId !== room.roomId);
    this.replace([...others, { roomId: room.roomId, target, at, until, seq }]);
  }

  /**
   * The server takes no turn from an old report, so one made offline has to be told again. Even one
   * that has run out has ended the hold before it, if it can be told with its time.
   */
  repeatUnheard(heardSeq: number, now: number, seq: number): void {
    const standing = this.turns.filter(({ at, until }) => at !== undefined || now < until);
    this.replace(standing.map((turn) => (turn.seq > heardSeq ? { ...turn, seq } : turn)));
  }

  /** A changeover ends every hold, also one that the server has not heard of. */
  giveWayTo(plan: Plan, changeover: boolean): void {
    this.replace(changeover ? [] : this.turns.filter(({ seq }) => seq > plan.afterSeq));
  }

  clockMoved(by: number): void {
    this.replace(this.turns.map((turn) => ({ ...turn, at: turn.at && Math.max(0, turn.at + by) })));
  }

  private replace(turns: StoredTurn[]): void {
    if (turns.length > 0 || this.turns.length > 0) void this.disk.save(FILE, turns);
    this.turns = turns;
  }
}
