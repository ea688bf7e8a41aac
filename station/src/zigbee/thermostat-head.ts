import { clamp } from '@roomtide/core/rounding';
import { HOUR } from '@roomtide/core/time';
import type { Circumstances, Head } from './head';
import { WORTH_A_CHANGE } from './shift';
import type { Thermometer } from './thermometer';

const LARGEST_ERROR = 5;
const AVERAGING = 2 * HOUR;

/** People read a wall thermostat, so it is corrected only by the lasting error of its thermometer. */
export class ThermostatHead implements Head {
  private error: { degrees: number; at: number } | null = null;
  private offset = 0;

  constructor(private readonly thermometer: Thermometer) {}

  follow({ demand: { roomTemp, dialOnly }, source, now }: Circumstances): void {
    const own = this.felt(now);
    if (dialOnly || source === 'none' || roomTemp === null || own === null) {
      this.error = null;
      return;
    }
    const present = clamp(own - roomTemp, -LARGEST_ERROR, LARGEST_ERROR);
    const { degrees, at } = this.error ?? { degrees: present, at: now };
    // From itself it differs by the installer's offset, which holds at once.
    const weight = source === 'itself' ? 1 : Math.min(1, (now - at) / AVERAGING);
    this.error = { degrees: degrees + weight * (present - degrees), at: now };
  }

  offsetFor(_target: number, step: number): number {
    const error = this.error?.degrees ?? 0;
    if (Math.abs(error - this.offset) >= WORTH_A_CHANGE * step) {
      this.offset = Math.round(error / step) * step;
    }
    return this.offset;
  }

  felt(now: number): number | null {
    return this.thermometer.temp(now);
  }
}
