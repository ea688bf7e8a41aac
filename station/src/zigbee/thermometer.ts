import { HOUR } from '@roomtide/core/time';
import { hasNews, type DeviceState } from './payloads';
import type { Profile } from './profile';
import { numberWithin } from './range';
import type { Unit } from './unit';

/** Thermometers speak about hourly even in a room that does not change. */
const LONGEST_SILENCE = 2.5 * HOUR;

/** What one device has measured. */
export class Thermometer {
  /** Every message repeats the cached value, so only a different one is known to be new. */
  measuredAt: number | null = null;
  /** How long after that it last sent the same for no other reason, as it does in a still room. */
  heldFor: number | undefined;
  /** Whether its valve is being told the room's temperature. */
  isFed = false;
  private lastState: Partial<DeviceState> = {};
  private lastTemp: number | null = null;
  private lastHumidity: number | null = null;
  private heardAt: number | null = null;
  /** Whether the last value is only what the station has told the valve. */
  private isMirrored = false;

  constructor(
    private readonly properties: Pick<Profile, 'temperature' | 'humidity' | 'climate'>,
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

  hear(state: DeviceState, at: number): void {
    const { temperature = [], humidity, climate } = this.properties;
    this.lastHumidity = numberWithin(humidity && state[humidity], 0, 100) ?? this.lastHumidity;
    const temp = temperature.reduce<number | null>(
      (first, it) => first ?? numberWithin(state[it], -40, 80),
      null,
    );
    if (temp === null) return;
    this.heardAt = at;
    const { lastState } = this;
    this.lastState = state;
    if (temp === this.lastTemp) {
      // A message that is about something else only repeats the temperature from the cache.
      if (!hasNews(state, lastState)) this.heldFor = Math.max(0, at - (this.measuredAt ?? at));
      return;
    }
    this.heldFor = undefined;
    this.lastTemp = temp;
    this.measuredAt = at;
    const { isMirrored = false, source } = climate?.roomInput ?? {};
    this.isMirrored = isMirrored && (source ? state[source.property] === source.on : this.isFed);
  }
}
