import type { ActiveState } from '@roomtide/core/contract';
import { HOUR, MINUTE } from '@roomtide/core/time';

const LARGEST_SHIFT = 10;
const AVERAGING = 1.5 * HOUR;
/** With the allowance that can be saved up, this leaves room for a day's changes of target. */
const CHANGE_EVERY = 40 * MINUTE;
const SAVED_CHANGES = 4;
const SHORTEST_PAUSE = 5 * MINUTE;

export interface Conditions {
  target: number;
  state: ActiveState;
  room: number;
  /** By the valve's own thermometer. */
  head: number;
  step: number;
}

/** How far a valve's setpoint stands from the target, since its head is warmer than the room. */
export class Shift {
  degrees = 0;
  private excess: number | null = null;
  private target: number | null = null;
  private allowance = SAVED_CHANGES;
  private changedAt = -Infinity;
  private updatedAt: number | null = null;

  update({ target, state, room, head, step }: Conditions, now: number): void {
    const elapsed = now - (this.updatedAt ?? now);
    this.updatedAt = now;
    this.allowance = Math.min(this.allowance + elapsed / CHANGE_EVERY, SAVED_CHANGES);
    const present = head - room;
    this.excess ??= present;
    this.excess += (present - this.excess) * Math.min(1, elapsed / AVERAGING);

    const error = target - room;
    let ideal = this.excess;
    if (error > 0.3 && state !== 'idle') ideal = Math.max(ideal, present);
    if (error < -0.3) ideal = Math.min(ideal, present);
    const isFree = target !== this.target;
    this.target = target;
    if (Math.abs(ideal - this.degrees) < (isFree ? 0.5 : 0.75) * step) return;
    if (!isFree && (this.allowance < 1 || now - this.changedAt < SHORTEST_PAUSE)) return;
    if (!isFree) this.allowance -= 1;
    this.changedAt = now;
    const degrees = Math.round((target + ideal) / step) * step - target;
    this.degrees = Math.min(Math.max(degrees, -LARGEST_SHIFT), LARGEST_SHIFT);
  }

  /** The dial must not move under the hand that has turned it to this target. */
  holdAt(target: number, now: number): void {
    this.target = target;
    this.changedAt = now;
  }
}
