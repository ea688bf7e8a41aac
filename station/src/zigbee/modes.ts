import { HOUR } from '@roomtide/core/time';
import type { DeviceState } from './payloads';
import type { Assignment } from './profile';
import { Setting } from './setting';
import { PATIENCE, type Unit } from './unit';

/** These are written to flash, so one that never sticks is not tried often. */
const LONGEST_PAUSE = 6 * HOUR;

/** The switches and modes that the station keeps on one device, beside its setpoint. */
export class Modes {
  private readonly settings = new Map<string, Setting>();

  constructor(private readonly unit: Unit) {}

  /** Each goes in a message of its own: Tuya's converter drops all that follows a key it rejects. */
  keep([property, value]: Assignment, now: number): void {
    const { settings, unit } = this;
    const setting = settings.get(property) ?? new Setting(LONGEST_PAUSE);
    if (!settings.has(property)) {
      settings.set(property, setting);
      if (unit.state?.[property] === value) setting.adopt(value, now);
    }
    if (setting.want(value, now)) unit.set({ [property]: value }, now);
  }

  hear(state: DeviceState, now: number): void {
    for (const [property, setting] of this.settings) {
      // Some are never reported, and some in another letter case.
      const shown = state[property] ?? setting.wanted;
      setting.hear(shown === setting.wanted || shown === String(setting.wanted).toLowerCase(), now);
    }
  }

  /** Whether one of these has just changed or is about to, which can move the setpoint too. */
  areChanging(assignments: readonly Assignment[], now: number): boolean {
    return assignments.some(([property]) => {
      const setting = this.settings.get(property);
      if (!setting || setting.isSettled(now)) return false;
      const neverSticks = setting.metSince === null && setting.unansweredSince(now) !== null;
      return !neverSticks || now - setting.sentAt < PATIENCE;
    });
  }

  resend(): void {
    for (const setting of this.settings.values()) setting.resend();
  }
}
