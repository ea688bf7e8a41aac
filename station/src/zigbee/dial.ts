import { HOUR, MINUTE } from '@roomtide/core/time';
import { Setting } from './setting';

/** How long a command may wait for a sleeping valve and still be carried out. */
const LATEST_DELIVERY = HOUR;
/** A valve that was without power first finds its end stops, and only then reports. */
const RESTART_TIME = 15 * MINUTE;
/** Zigbee's default, which a valve that has lost its memory starts from. */
const FACTORY_SETPOINT = 20;
const FACTORY_LEAP = 5;
const BATTERY_CHANGE_TIME = 10 * MINUTE;

/** A valve that knows only whole degrees answers 21.5 with 21 or 22. */
function isRounded(value: number, command: number): boolean {
  return Number.isInteger(value) && Math.abs(value - command) < 1;
}

/**
 * A setpoint that a person can turn too. A value that has another explanation is doubted: the
 * command is sent once more, and whoever then turns to that value again is believed.
 */
export class Dial {
  readonly setting = new Setting();
  shown: number | null = null;
  private heardAt = -Infinity;
  /** Until when the valve may show each of these by itself: what it had, and what it was sent. */
  private readonly leftovers = new Map<number, number>();
  private doubted: number | null = null;
  private waryUntil = -Infinity;
  private keepsHalves = false;
  /** Where it stopped short of a command, and on which side that lay. */
  private endStop: { value: number; side: number } | null = null;

  /** Whether the value has to be sent now. */
  want(value: number, now: number): boolean {
    const { command } = this;
    if (value !== command) {
      this.forgetLeftovers(now + LATEST_DELIVERY, now);
      for (const old of [command, this.shown]) if (old !== null) this.leftovers.set(old, Infinity);
      this.doubted = null;
    }
    return this.setting.want(value, now);
  }

  /** The valve may have been reset, so its next surprise is no turn. */
  restarted(now: number): void {
    this.waryUntil = now + RESTART_TIME;
    this.doubted = null;
  }

  /** The valve was asked for its setpoint, and has not contradicted the command. */
  confirm(now: number): void {
    this.forgetLeftovers(now, now);
    this.keepsHalves ||= !Number.isInteger(this.shown);
  }

  /** Takes the value in a message, and tells whether a person has turned the dial to it. */
  hear(value: number, inManualMode: boolean, now: number): boolean {
    const { command, setting, shown: before, heardAt } = this;
    this.shown = value;
    this.heardAt = now;
    if (command === null) return false;

    if (before === null) this.leftovers.set(value, Infinity);
    const isAnswer = setting.metSince !== null && !setting.isSettled(now);
    const isSurprise = before !== null && value !== before && !this.meets(value, command);
    if (isSurprise && inManualMode) {
      const isLeftover = this.isLeftover(value, now);
      const leapt =
        value === FACTORY_SETPOINT &&
        Math.abs(value - before) >= FACTORY_LEAP &&
        now - heardAt >= BATTERY_CHANGE_TIME;
      const isDoubtful = isLeftover || leapt || now < this.waryUntil;
      if (isAnswer && !isDoubtful && this.fallsShort(value, command)) {
        this.endStop = { value, side: Math.sign(command - value) };
      } else if (!isDoubtful || (value === this.doubted && setting.isSettled(now))) {
        this.believe(value, now);
        return true;
      } else {
        this.doubted = value;
        this.leftovers.set(value, Infinity);
        if (!isLeftover) this.waryUntil = now;
      }
    }
    setting.hear(this.meets(value, command), now);
    return false;
  }

  private get command(): number | null {
    return typeof this.setting.wanted === 'number' ? this.setting.wanted : null;
  }

  private answers(value: number, command: number): boolean {
    return value === command || (!this.keepsHalves && isRounded(value, command));
  }

  private meets(value: number, command: number): boolean {
    const { endStop } = this;
    const isStopped = value === endStop?.value && Math.sign(command - value) === endStop.side;
    return isStopped || this.answers(value, command);
  }

  private isLeftover(value: number, now: number): boolean {
    return [...this.leftovers].some(([old, until]) => now < until && this.answers(value, old));
  }

  /** Whether it has moved toward the command, but not all the way. */
  private fallsShort(value: number, command: number): boolean {
    return [...this.leftovers].some(
      ([old, until]) => until === Infinity && (value - old) * (command - value) > 0,
    );
  }

  private believe(value: number, now: number): void {
    const { command, setting } = this;
    this.leftovers.clear();
    // A command that is still on its way will overwrite the turn, which is then sent back.
    if (command !== null && setting.metSince === null) {
      this.leftovers.set(command, now + LATEST_DELIVERY);
    }
    this.keepsHalves ||= !Number.isInteger(value);
    this.doubted = null;
    this.endStop = null;
    this.waryUntil = now;
    setting.adopt(value, now);
  }

  private forgetLeftovers(by: number, now: number): void {
    for (const [old, until] of this.leftovers) {
      if (Math.min(until, by) <= now) this.leftovers.delete(old);
      else this.leftovers.set(old, Math.min(until, by));
    }
  }
}
