import { HOUR, MINUTE, SECOND } from '@roomtide/core/time';

const FIRST_RETRY = MINUTE;
const SLOWEST_RETRY = 30 * MINUTE;
/** How long a command may wait for a sleeping valve and still be carried out. */
const LATEST_ECHO = HOUR;
/** Zigbee2MQTT announces a command as done, and the valve's own report may trail behind that. */
const SETTLING = 20 * SECOND;

export type OutputValue = number | string;

/** A valve that knows only whole degrees answers 21.5 with 21 or 22. */
function answers(value: OutputValue, command: OutputValue): boolean {
  if (typeof value !== 'number' || typeof command !== 'number') return value === command;
  return value === command || (Number.isInteger(value) && Math.abs(value - command) < 1);
}

/** One value that the station sets on a device: repeated until it is taken, and told from a person's change. */
export class Output {
  private shown: OutputValue | null = null;
  private command: { value: OutputValue; sentAt: number; retryAfter: number } | null = null;
  /** Oldest first: values that the device may report without anyone having touched it. */
  private echoes: { value: OutputValue; until: number; heard: boolean }[] = [];

  /** Whether the value has to be sent now. */
  set(value: OutputValue, now: number): boolean {
    const repeated = this.command?.value === value ? this.command : null;
    if (repeated && this.shown === value) return false;
    if (repeated && Math.abs(now - repeated.sentAt) < repeated.retryAfter) return false;

    const retryAfter = repeated ? Math.min(2 * repeated.retryAfter, SLOWEST_RETRY) : FIRST_RETRY;
    this.command = { value, sentAt: now, retryAfter };
    this.echoes = this.echoes.filter((echo) => now < echo.until && echo.value !== value);
    this.echoes.push({ value, until: now + LATEST_ECHO, heard: false });
    return true;
  }

  /** Takes the value in a device's message, and tells whether a person has changed it. */
  hear(value: OutputValue, now: number): boolean {
    const before = this.shown;
    this.shown = value;
    const index = this.echoes.findLastIndex(
      (echo) =>
        now < echo.until && (echo.heard ? value === echo.value : answers(value, echo.value)),
    );
    if (index >= 0) {
      // Any message repeats the cached value, which does not answer a command for a new one.
      const isAnswer = value !== before || value === this.echoes[index]?.value;
      if (isAnswer && !this.echoes[index]?.heard) this.settle(index, before, now);
      return false;
    }
    if (before === null || before === value) return false;
    this.command = { value, sentAt: now, retryAfter: FIRST_RETRY };
    return true;
  }

  /** The device may have missed commands or lost its state. */
  resend(): void {
    this.command = null;
  }

  private settle(lastAnswered: number, before: OutputValue | null, now: number): void {
    const until = now + SETTLING;
    for (const echo of this.echoes.slice(0, lastAnswered + 1)) {
      echo.until = Math.min(echo.until, until);
      echo.heard = true;
    }
    if (before !== null) this.echoes.unshift({ value: before, until, heard: true });
  }
}
