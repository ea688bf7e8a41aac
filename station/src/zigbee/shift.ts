import { clamp } from '@roomtide/core/rounding';
import { HOUR, MINUTE } from '@roomtide/core/time';

const LARGEST_SHIFT = 10;
const AVERAGING = HOUR;
/** Further off its target than this, a room does not wait for the average to catch up. */
const FAR_OFF = 0.5;
/** Degrees of setpoint for each degree that the room is off, and the most of them. */
const PUSH = { gain: 2, most: 2 };
/** Many valves open only well below their setpoint. How far is learned while the room is near it. */
const DROOP = { learningTime: 8 * HOUR, within: 1, least: -1, most: 3 };
/** A day earns 36 changes. With those saved and those borrowed for new targets, that makes 48. */
const CHANGES = { every: 40 * MINUTE, saved: 4, borrowed: 8 };
/** This far under the target a valve shuts, and stays shut as its head cools. */
const EASED = -1;
const SHORTEST_PAUSE = 5 * MINUTE;
/** In steps. It is over a half, so that the setpoint does not flutter between two. */
export const WORTH_A_CHANGE = 0.75;

interface Conditions {
  target: number;
  room: number;
  /** By the valve's own thermometer. */
  head: number;
  step: number;
  isShut: boolean;
  isWideOpen: boolean;
  easing: boolean;
}

/** How far a valve's setpoint stands from the target, since its head is warmer than the room. */
export class Shift {
  degrees = 0;
  private excess: number | null = null;
  private droop = 0;
  private target: number | null = null;
  private allowance = CHANGES.saved;
  private openAt = -Infinity;
  private changedAt = -Infinity;
  private updatedAt = Infinity;

  update(conditions: Conditions, now: number): void {
    const { target, step, easing } = conditions;
    // Nothing is learned of a time without a sensor or a target.
    const elapsed = clamp(now - this.updatedAt, 0, 2 * SHORTEST_PAUSE);
    this.updatedAt = now;
    this.allowance = Math.min(this.allowance + elapsed / CHANGES.every, CHANGES.saved);
    const ideal = clamp(this.ideal(conditions, elapsed, now), -LARGEST_SHIFT, LARGEST_SHIFT);

    // Easing off keeps a change in hand for coming back.
    const mayChange = this.allowance >= (easing ? 2 : 1) && now - this.changedAt >= SHORTEST_PAUSE;
    const isWorthIt = Math.abs(ideal - this.degrees) >= WORTH_A_CHANGE * step;
    if (target === this.target && !(mayChange && isWorthIt)) return;
    this.allowance = Math.max(this.allowance - 1, -CHANGES.borrowed);
    this.degrees = Math.round((target + ideal) / step) * step - target;
    this.holdAt(target, now);
  }

  /** Keeps the shift for a while, so that a dial does not move under the hand that has turned it. */
  holdAt(target: number, now: number): void {
    this.target = target;
    this.changedAt = now;
  }

  private ideal(conditions: Conditions, elapsed: number, now: number): number {
    const { target, room, head, isShut, isWideOpen, easing } = conditions;
    const shortfall = target - room;
    const present = head - room;
    this.excess ??= present;
    this.excess += ((present - this.excess) * elapsed) / AVERAGING;
    if (easing) return isShut ? this.degrees : Math.min(0, present) + EASED;

    if (!isShut) this.openAt = now;
    const isItsDoing = shortfall > 0 ? !isWideOpen : now - this.openAt <= AVERAGING;
    if (isItsDoing && Math.abs(shortfall) <= DROOP.within) {
      const droop = this.droop + (shortfall * elapsed) / DROOP.learningTime;
      this.droop = clamp(droop, DROOP.least, DROOP.most);
    }

    const averageLags = Math.abs(shortfall) > FAR_OFF && shortfall * (present - this.excess) > 0;
    const push = clamp(PUSH.gain * shortfall, -PUSH.most, PUSH.most);
    return (averageLags ? present : this.excess) + this.droop + push;
  }
}
