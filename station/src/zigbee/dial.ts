import { HOUR, MINUTE } from '@roomtide/core/time';
import { Setting } from './setting';
import { PATIENCE } from './unit';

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

/** One occasion for the valve to show this value by itself. */
interface Leftover {
  value: number;
  until: number;
}

/**
 * A setpoint that a person can turn too. A value that has another explanation is doubted: the
 * command is sent once more, and whoever then turns to that value again is believed.
 */
export class Dial {
  readonly setting = new Setting();
  private heardAt = -Infinity;
  /** Each command that may yet arrive, and without an end, what it had before the newest. */
  private leftovers: Leftover[] = [];
  private doubted: number | null = null;
  private waryUntil = -Infinity;
  private keepsHalves = false;
  private isCacheInDoubt = false;
  /** Where it stopped short of a command, and on which side that lay. */
  private endStop: { value: number; side: number } | null = null;

  constructor(private shown: number | null) {}

  /** Whether the value has to be sent now. */
  want(value: number, now: number): boolean {
    if (value !== this.command) this.replaceCommand(now);
    if (!this.setting.want(value, now)) return false;
    this.endLeftovers(Infinity, now);
    this.leftovers.push({ value, until: now + LATEST_DELIVERY });
    return true;
  }

  /** The valve may have been reset, so its next surprise is no turn. */
  restarted(now: number): void {
    this.waryUntil = now + RESTART_TIME;
    this.setting.resend();
  }

  /** A bridge that has crashed repeats an older setpoint, until the command has reached it again. */
  reconnected(blamelessFrom: number): void {
    this.isCacheInDoubt = this.command !== null;
    this.setting.resend(blamelessFrom);
  }

  /** The valve was asked for its setpoint, and has not contradicted the command. */
  confirm(): void {
    this.leftovers = [];
    this.keepsHalves ||= !Number.isInteger(this.shown);
  }

  /**
   * The valve itself has said this value. Commands arrive in order, so neither the first one for
   * it nor any before that is still to come, once the valve has had time to take it back.
   */
  vouchFor(value: number, now: number): void {
    const { command, leftovers } = this;
    if (value !== command) return;
    const first = leftovers.findIndex((it) => now < it.until && this.answers(value, it.value));
    for (const done of leftovers.slice(0, first + 1))
      done.until = Math.min(done.until, now + PATIENCE);
  }

  /** Takes the value in a message, and tells whether a person has turned the dial to it. */
  hear(value: number, inManualMode: boolean, now: number): boolean {
    const { command, shown: before } = this;
    if (command !== null && before === null) this.keepLeftover(value);
    const isTurn =
      inManualMode &&
      !this.isCacheInDoubt &&
      command !== null &&
      before !== null &&
      value !== before &&
      !this.meets(value, command) &&
      !this.explain(value, before, command, now);
    this.shown = value;
    this.heardAt = now;
    if (isTurn) this.believe(value, now);
    else if (command !== null) this.setting.hear(this.meets(value, command), now);
    this.isCacheInDoubt &&= this.setting.metSince === null;
    return isTurn;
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

  /** Looks for another cause than a person, and uses it up. */
  private explain(value: number, before: number, command: number, now: number): boolean {
    const { setting, leftovers } = this;
    const leftover = leftovers.findIndex((it) => now < it.until && this.answers(value, it.value));
    const followsEcho = setting.isJustMet(now);
    // It rejects the command, or its reports trail behind.
    if (followsEcho && (leftover >= 0 || value === this.doubted)) return true;

    if (leftover >= 0 && setting.metSince === null) setting.catchUp();
    if (leftover >= 0) leftovers.splice(leftover, 1);
    else if (now < this.waryUntil) this.waryUntil = now;
    else if (followsEcho && this.fallsShort(value, command)) {
      this.endStop = { value, side: Math.sign(command - value) };
    } else if (value === this.doubted || !this.isFactoryLeap(value, before, now)) return false;
    this.doubted = value;
    return true;
  }

  /** Whether it has moved toward the command, but not all the way. */
  private fallsShort(value: number, command: number): boolean {
    return this.leftovers.some(
      (old) => old.until === Infinity && (value - old.value) * (command - value) > 0,
    );
  }

  /** Not every valve announces a change of batteries. */
  private isFactoryLeap(value: number, before: number, now: number): boolean {
    const wasSilent = now - this.heardAt >= BATTERY_CHANGE_TIME;
    return wasSilent && value === FACTORY_SETPOINT && Math.abs(value - before) >= FACTORY_LEAP;
  }

  private believe(value: number, now: number): void {
    // A command that is still on its way will overwrite the turn, which is then sent back.
    this.endLeftovers(this.setting.metSince === null ? now + LATEST_DELIVERY : now, now);
    this.keepsHalves ||= !Number.isInteger(value);
    this.doubted = null;
    this.endStop = null;
    this.setting.adopt(value, now);
  }

  private replaceCommand(now: number): void {
    this.endLeftovers(now + LATEST_DELIVERY, now);
    for (const old of [this.command, this.shown]) if (old !== null) this.keepLeftover(old);
    this.doubted = null;
  }

  private keepLeftover(value: number): void {
    const known = this.leftovers.findLast((it) => it.value === value);
    if (known) known.until = Infinity;
    else this.leftovers.push({ value, until: Infinity });
  }

  private endLeftovers(by: number, now: number): void {
    this.leftovers = this.leftovers
      .map(({ value, until }) => ({ value, until: Math.min(until, by) }))
      .filter(({ until }) => now < until);
  }
}
