import { MINUTE } from '@roomtide/core/time';
import type { Modes } from './modes';
import type { RoomInputProfile } from './profile';
import { fit } from './range';
import type { Unit } from './unit';

/** Bosch and Danfoss go back to their own thermometer after 30 minutes. One message may be lost. */
const REFRESH = 14 * MINUTE;
/** Danfoss asks for this pause, which also spares any valve's battery. */
const SHORTEST_PAUSE = 5 * MINUTE;
/** A change that does not wait for the pause. */
const URGENT_CHANGE = 0.3;
const LONGEST_CHOOSING = 15 * MINUTE;

/** Tells a valve the room's temperature, to use in place of its own. */
export class RoomInput {
  private sent: { value: number; at: number } | null = null;
  /** Since when the valve has been asked in vain to use this input. */
  private unchosenSince: number | null = null;

  constructor(
    private readonly profile: RoomInputProfile,
    private readonly unit: Unit,
  ) {}

  /** What the valve was last told, in degrees. */
  get temp(): number | null {
    return this.sent && this.sent.value / this.profile.scale;
  }

  /** Older firmware lacks the input that its model's definition exposes. */
  isRefused(now: number): boolean {
    return now - (this.unchosenSince ?? now) >= LONGEST_CHOOSING;
  }

  /** Null gives the valve back to its own thermometer. */
  feed(temp: number | null, modes: Modes, now: number): void {
    const { profile, unit, sent } = this;
    const { property, source, scale, none } = profile;
    if (source) modes.keep([source.property, temp === null ? source.off : source.on], now);
    if (temp === null) {
      this.sent = this.unchosenSince = null;
      if (sent && none !== undefined) unit.set({ [property]: none }, now);
      return;
    }
    // Aqara's converter drops a temperature until the source shows as external.
    const isChosen = !source || unit.state?.[source.property] === source.on;
    if (isChosen && this.unchosenSince !== null) this.resend();
    this.unchosenSince = isChosen ? null : (this.unchosenSince ?? now);
    if (this.isRefused(now)) return;

    const value = fit(temp * scale, profile);
    const change = sent ? Math.abs(value - sent.value) / scale : Infinity;
    const pause = change === 0 ? REFRESH : change < URGENT_CHANGE ? SHORTEST_PAUSE : 0;
    if (sent && now - sent.at < pause) return;
    this.sent = { value, at: now };
    unit.set({ [property]: value }, now);
  }

  resend(): void {
    if (this.sent) this.sent.at = -Infinity;
  }
}
