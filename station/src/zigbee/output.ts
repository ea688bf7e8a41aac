import { HOUR, MINUTE, SECOND } from '@roomtide/core/time';

const FIRST_RETRY = MINUTE;
const SLOWEST_RETRY = 30 * MINUTE;
/** How long a command may wait for a sleeping valve and still be carried out. */
const LATEST_ECHO = HOUR;
/** Zigbee2MQTT announces a command as done, and the valve's own report may trail behind that. */
const SETTLING = 20 * SECOND;

export type OutputValue = number | string;

interface Echo {
  value: OutputValue;
  until: number;
  heard: boolean;
}

function settle(echoes: Echo[], now: number): void {
  for (const echo of echoes) {
    echo.until = Math.min(echo.until, now + SETTLING);
    echo.heard = true;
  }
}

/** A valve that knows only whole degrees answers 21.5 with 21 or 22. */
function answers(value: OutputValue, command: OutputValue): boolean {
  if (typeof value !== 'number' || typeof command !== 'number') return value === command;
  return value === command || (Number.isInteger(value) && Math.abs(value - command) < 1);
}

/** One value that the station sets on a device, and repeats until the device shows it. */
export class Output {
  private shown: OutputValue | null = null;
  private command: { value: OutputValue; sentAt: number; retryAfter: number } | null = null;
  /** Oldest first: values that the device may report without anyone having touched it. */
  private echoes: Echo[] = [];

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
    const echo = this.echoes[index];
    if (echo) {
      // Any message repeats the cached value, which says nothing of commands for other values.
      if (value === before && value === echo.value) settle([echo], now);
      if (value !== before && !echo.heard) {
        settle(this.echoes.slice(0, index + 1), now);
        if (before !== null)
          this.echoes.unshift({ value: before, until: now + SETTLING, heard: true });
      }
      return false;
    }
    if (before === null || value === before || value === this.command?.value) return false;
    this.command = { value, sentAt: now, retryAfter: FIRST_RETRY };
    this.echoes = this.echoes.filter(({ heard }) => !heard);
    return true;
  }

  /** The device may have missed commands or lost its state. */
  resend(): void {
    this.command = null;
  }
}
