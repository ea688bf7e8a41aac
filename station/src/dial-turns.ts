import { LIMITS, type Plan, type Reason, type RoomPlan } from '@roomtide/core/contract';
import { clampTarget, roundTarget } from '@roomtide/core/schedule';
import { HOUR } from '@roomtide/core/time';
import { z } from 'zod';
import type { Disk } from './disk';
import { nextChange, segmentAt } from './program';

const FILE = 'dials.json';

const turnSchema = z.object({
  roomId: z.string(),
  target: z.number(),
  until: z.number(),
  /** The report that tells the server. */
  seq: z.int(),
});
type Turn = z.infer<typeof turnSchema>;

/** Turns of wall dials, which stand over the plan until it changes or takes them into account. */
export class DialTurns {
  private constructor(
    private readonly disk: Disk,
    private turns: Turn[],
  ) {}

  static async open(disk: Disk): Promise<DialTurns> {
    return new DialTurns(disk, (await disk.load(FILE, z.array(turnSchema))) ?? []);
  }

  targetOf(room: RoomPlan, now: number): { target: number | null; reason: Reason } {
    const [, target, reason] = segmentAt(room, now);
    const turn = this.turns.find(({ roomId, until }) => roomId === room.roomId && now < until);
    if (!turn || reason === 'window' || reason === 'off') return { target, reason };
    return { target: clampTarget(turn.target, room), reason: 'hold' };
  }

  /** The value that the report with this number has to carry. */
  toReport(roomId: string, seq: number): number | undefined {
    return this.turns.find((turn) => turn.roomId === roomId && turn.seq === seq)?.target;
  }

  add(room: RoomPlan, value: number, now: number, seq: number): void {
    const target = clampTarget(roundTarget(value), LIMITS);
    const waitsForWindow = segmentAt(room, now)[2] === 'window';
    const from = waitsForWindow ? (nextChange(room, now) ?? now) : now;
    const until = nextChange(room, from) ?? now + LIMITS.maxHoldHours * HOUR;
    const others = this.turns.filter(({ roomId }) => roomId !== room.roomId);
    this.replace([...others, { roomId: room.roomId, target, until, seq }]);
  }

  /** The server takes no turn from an old report, so one made offline has to be told again. */
  repeatUnheard(heardSeq: number, now: number, seq: number): void {
    const standing = this.turns.filter(({ until }) => now < until);
    this.replace(standing.map((turn) => (turn.seq > heardSeq ? { ...turn, seq } : turn)));
  }

  /** A changeover ends every hold, also one that the server has not heard of. */
  giveWayTo(plan: Plan, changeover: boolean): void {
    this.replace(changeover ? [] : this.turns.filter(({ seq }) => seq > plan.afterSeq));
  }

  private replace(turns: Turn[]): void {
    if (turns.length > 0 || this.turns.length > 0) void this.disk.save(FILE, turns);
    this.turns = turns;
  }
}
