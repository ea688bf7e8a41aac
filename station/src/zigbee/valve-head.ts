import type { DeviceDemand } from '@roomtide/core/contract';
import { roundTo } from '@roomtide/core/rounding';
import type { Circumstances, Head } from './head';
import type { Modes } from './modes';
import type { RoomInput } from './room-input';
import { Shift } from './shift';
import type { Thermometer } from './thermometer';

/** So far over its setpoint a valve shuts, whatever its firmware. */
const SHUTTING_SURPLUS = 2;

/** A valve is shut through its input, so that its dial goes on showing the target. */
function tempToTell({ roomTemp, target, easing, exercise }: DeviceDemand): number | null {
  if (roomTemp === null || target === null || !easing || exercise) return roomTemp;
  return Math.max(roomTemp, target + SHUTTING_SURPLUS);
}

/** Makes a radiator valve follow the room, and not the thermometer that its radiator warms. */
export class ValveHead implements Head {
  private shift: Shift | null = null;

  constructor(
    private readonly thermometer: Thermometer,
    private readonly input: RoomInput | null,
  ) {}

  follow({ demand, source, now }: Circumstances, modes: Modes): void {
    const { input } = this;
    this.thermometer.isFed = source === 'room';
    input?.feed(source === 'room' ? tempToTell(demand) : null, modes, now);
    if (source === 'room' && (!input || input.isRefused(now))) this.shift ??= new Shift();
    else this.shift = null;
  }

  offsetFor(target: number, step: number, circumstances: Circumstances): number {
    const { shift } = this;
    const { demand, source, activity, now } = circumstances;
    const { roomTemp: room, easing = false } = demand;
    const head = this.thermometer.temp(now);
    if (room !== null && head !== null) {
      // The two then differ by the offset that the installer has given its thermometer.
      if (source === 'itself') return roundTo(head - room, 1);
      const isShut = !(activity.active ?? head < target + (shift?.degrees ?? 0));
      const isWideOpen = activity.opening === 1;
      shift?.update({ target, room, head, step, isShut, isWideOpen, easing }, now);
    }
    return shift?.degrees ?? 0;
  }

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
