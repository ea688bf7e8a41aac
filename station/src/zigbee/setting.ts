import { SECOND } from '@roomtide/core/time';
import type { Value } from './exposes';
import { Retries } from './retries';

/** Zigbee2MQTT echoes a command on delivery. The device's own answer follows within this. */
const ANSWER_TIME = 5 * SECOND;

/** One value that the station keeps on a device, and repeats until the device shows it. */
export class Setting {
  wanted: Value | null = null;
  /** Since when the device has shown what is wanted. */
  metSince: number | null = null;
  sentAt = -Infinity;
  private firstSentAt: number | null = null;
  private readonly retries: Retries;

  constructor(longestPause?: number) {
    this.retries = new Retries(longestPause);
  }

  /** Whether the value has to be sent now. */
  want(value: Value, now: number): boolean {
    this.settle(now);
    if (value !== this.wanted) {
      this.wanted = value;
      this.resend();
    }
    if (this.metSince !== null || !this.retries.take(now)) return false;
    this.sentAt = now;
    this.firstSentAt ??= now;
    return true;
  }

  /** A converter may echo nothing, and a device that had the value anyway then reports nothing. */
  get isRepeat(): boolean {
    return this.firstSentAt !== null && this.firstSentAt < this.sentAt;
  }

  /** Takes as wanted what the device shows anyway. */
  adopt(value: Value, now: number): void {
    this.wanted = value;
    this.metSince = now - ANSWER_TIME;
    this.settle(now);
  }

  hear(isMet: boolean, now: number): void {
    this.settle(now);
    this.metSince = isMet ? (this.metSince ?? now) : null;
  }

  /** The device has carried out an earlier command, so it is slow and not deaf. */
  catchUp(): void {
    this.firstSentAt &&= this.sentAt;
  }

  /** The device may have missed commands or lost its state. */
  resend(blamelessFrom = Infinity): void {
    if ((this.firstSentAt ?? -Infinity) >= blamelessFrom) this.firstSentAt = null;
    this.metSince = null;
    this.retries.reset();
  }

  /** Whether the device has shown it for too long to be about to reject it. */
  isSettled(now: number): boolean {
    return this.metSince !== null && now - this.metSince >= ANSWER_TIME;
  }

  /** Whether it has only just been shown, perhaps by an echo. */
  isJustMet(now: number): boolean {
    return this.metSince !== null && !this.isSettled(now);
  }

  unansweredSince(now: number): number | null {
    return this.isSettled(now) ? null : this.firstSentAt;
  }

  private settle(now: number): void {
    if (!this.isSettled(now)) return;
    this.firstSentAt = null;
    this.retries.reset();
  }
}
