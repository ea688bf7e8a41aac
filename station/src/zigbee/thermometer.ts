import { HOUR } from '@roomtide/core/time';
import type { DeviceState } from './payloads';
import type { Profile } from './profile';
import { numberWithin, temperatureIn } from './range';
import type { Unit } from './unit';

/** Thermometers speak about hourly even in a room that does not change. */
const LONGEST_SILENCE = 2.5 * HOUR;

/** What one device has measured. */
export class Thermometer {
  /** Every message repeats the cached value, so only a different one is known to be new. */
  measuredAt: number | null = null;
  private lastTemp: number | null = null;
  private lastHumidity: number | null = null;
  private heardAt: number | null = null;
  private mirrors = false;
  /** Whether the last value is only what the station has told the valve. */
  private isMirrored = false;

  constructor(
    private readonly properties: Pick<Profile, 'temperature' | 'humidity'>,
    private readonly unit: Unit,
  ) {}

  temp(now: number): number | null {
    return this.isOverdue(now) || this.isMirrored ? null : this.lastTemp;
  }

  humidity(now: number): number | null {
    return this.isOverdue(now) ? null : this.lastHumidity;
  }

  isOverdue(now: number): boolean {
    return now - (this.heardAt ?? this.unit.knownSince) >= LONGEST_SILENCE;
  }

  isAsleep(now: number): boolean {
    return Boolean(this.properties.temperature) && this.heardAt === null && !this.isOverdue(now);
  }

  /** A valve that is fed the room's temperature reports that as its own. */
  mirror(mirrors: boolean): void {
    this.mirrors = mirrors;
  }

  hear(state: DeviceState, at: number): void {
    const { temperature, humidity } = this.properties;
    this.lastHumidity = numberWithin(humidity && state[humidity], 0, 100) ?? this.lastHumidity;
    const temp = temperatureIn(temperature && state[temperature]);
    if (temp === null) return;
    this.heardAt = at;
    if (temp === this.lastTemp) return;
    this.lastTemp = temp;
    this.measuredAt = at;
    this.isMirrored = this.mirrors;
  }
}
