import { roundTo } from '@roomtide/core/rounding';
import type { Activity } from './activity';
import type { TempSource } from './actuator';
import type { Modes } from './modes';
import type { RoomInput } from './room-input';
import { Shift } from './shift';
import type { Thermometer } from './thermometer';

/** Makes a radiator valve follow the room, and not the thermometer that its radiator warms. */
export class ValveHead {
  private shift: Shift | null = null;
  private room: number | null = null;
  private source: TempSource = 'none';

  constructor(
    private readonly thermometer: Thermometer,
    private readonly input: RoomInput | null,
  ) {}

  /** Comes first at each step. */
  follow(room: number | null, source: TempSource, modes: Modes, now: number): void {
    const { input } = this;
    this.room = room;
    this.source = source;
    this.thermometer.isFed = source === 'room';
    input?.feed(source === 'room' ? room : null, modes, now);
    if (source === 'room' && (!input || input.isRefused(now))) this.shift ??= new Shift();
    else this.shift = null;
  }

  /** What has to be added to the target for the room to reach it. */
  offsetFor(target: number, step: number, { active, opening }: Activity, now: number): number {
    const { shift, room } = this;
    const head = this.thermometer.temp(now);
    if (room !== null && head !== null) {
      // The two then differ by the offset that the installer has given its thermometer.
      if (this.source === 'itself') return roundTo(head - room, 1);
      const isShut = !(active ?? head < target + (shift?.degrees ?? 0));
      shift?.update({ target, room, head, step, isShut, isWideOpen: opening === 1 }, now);
    }
    return shift?.degrees ?? 0;
  }

  /** What it compares its setpoint with. */
  felt(now: number): number | null {
    return (this.shift ? null : this.input?.temp) ?? this.thermometer.temp(now);
  }

  turnedTo(target: number, now: number): void {
    this.shift?.holdAt(target, now);
  }

  resend(): void {
    this.input?.resend();
  }
}
